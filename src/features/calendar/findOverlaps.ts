import { type Overlap } from '../../api/types';
import { hasSharedDate } from '../../utils/dates';
import { isOwnTrip, type Trip } from '../trips/localTrips';

/**
 * Derives overlaps from `trips`, sorted by first shared date. Unlike the server's cached list, the result
 * covers past dates and trips that are waiting to sync, so it always agrees with the bars on screen.
 */
export function findOverlaps(trips: Trip[]): Overlap[] {
  const ownTripsByCityId = new Map<string, Trip[]>();
  for (const trip of trips.filter(isOwnTrip)) {
    ownTripsByCityId.set(trip.cityId, [...(ownTripsByCityId.get(trip.cityId) ?? []), trip]);
  }

  const overlaps: Overlap[] = [];
  for (const friendTrip of trips.filter((trip) => !isOwnTrip(trip))) {
    for (const ownTrip of ownTripsByCityId.get(friendTrip.cityId) ?? []) {
      if (hasSharedDate(ownTrip, friendTrip)) overlaps.push(createOverlap(ownTrip, friendTrip));
    }
  }
  return overlaps.sort((first, second) => Date.parse(first.fromDate) - Date.parse(second.fromDate));
}

function createOverlap(ownTrip: Trip, friendTrip: Trip): Overlap {
  return {
    tripId: ownTrip.id,
    friendTrip,
    cityId: ownTrip.cityId,
    fromDate: ownTrip.startDate > friendTrip.startDate ? ownTrip.startDate : friendTrip.startDate,
    toDate: ownTrip.endDate < friendTrip.endDate ? ownTrip.endDate : friendTrip.endDate,
  };
}
