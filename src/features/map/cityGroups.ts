import { type City, type Overlap } from '../../api/types';
import { MAX_PIN_AVATAR_COUNT, type MapPinProps } from '../../components/MapPin';
import { type DateRange, hasSharedDate } from '../../utils/dates';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { getOverlapRange, type OverlapIndex } from '../overlaps/overlapIndex';
import { getOwner, isOwnTrip, type Trip } from '../trips/localTrips';

/** The filtered trips to one city, and the overlaps between them. */
export interface CityGroup {
  city: City;
  trips: Trip[];
  overlaps: Overlap[];
}

/** Returns the groups in the order of their first trip. Overlaps outside `range` are left out. */
export function groupTripsByCity(trips: Trip[], overlapIndex: OverlapIndex, range: DateRange): CityGroup[] {
  const groupsByCityId = new Map<string, CityGroup>();
  for (const trip of trips) {
    const group = groupsByCityId.get(trip.cityId) ?? { city: trip.city, trips: [], overlaps: [] };
    groupsByCityId.set(trip.cityId, group);
    group.trips.push(trip);
    const overlaps = overlapIndex.overlapsByTripId.get(trip.id);
    if (overlaps && !isOwnTrip(trip)) {
      group.overlaps.push(...overlaps.filter((overlap) => hasSharedDate(getOverlapRange(overlap), range)));
    }
  }
  return [...groupsByCityId.values()];
}

export function hasOverlap(group: CityGroup): boolean {
  return group.overlaps.length > 0;
}

/** Moves the groups that match `predicate` to the front, and otherwise keeps the order. */
export function prioritizeGroups(groups: CityGroup[], predicate: (group: CityGroup) => boolean): CityGroup[] {
  return [...groups.filter(predicate), ...groups.filter((group) => !predicate(group))];
}

/** Returns the full-size pin. Its avatars start with the user and the friends who overlap with them. */
export function getPinProps(group: CityGroup): MapPinProps {
  const trips = [
    ...group.trips.filter(isOwnTrip),
    ...group.overlaps.map((overlap) => overlap.friendTrip),
    ...group.trips,
  ];
  return {
    people: removeDuplicateIds(trips.map(getOwner)).slice(0, MAX_PIN_AVATAR_COUNT),
    label: group.city.name,
    hasOverlap: hasOverlap(group),
  };
}
