import { type Overlap, type OwnTrip, type SharedTrip } from '../../api/types';
import { type DateRange } from '../../utils/dates';

export interface OverlapIndex {
  /** Sorted by first shared date. */
  overlaps: Overlap[];
  /** Keyed by the user's trip id and by the friend's trip id. */
  overlapsByTripId: Map<string, Overlap[]>;
  /** Friends' trips to the user's home city, sorted by start date. */
  visits: SharedTrip[];
  visitTripIds: Set<string>;
}

interface OverlapSources {
  overlaps: Overlap[];
  visits: SharedTrip[];
  ownTrips: OwnTrip[];
  today: string;
}

export function getOverlapRange(overlap: Overlap): DateRange {
  return { startDate: overlap.fromDate, endDate: overlap.toDate };
}

/** Indexes the server's lists, without the items that ended before `today` or that a pending edit invalidates. */
export function buildOverlapIndex(sources: OverlapSources): OverlapIndex {
  const ownTripsById = new Map(sources.ownTrips.map((trip) => [trip.id, trip]));
  const overlaps = sources.overlaps.filter(
    (overlap) => overlap.toDate >= sources.today && isWithinTrip(overlap, ownTripsById.get(overlap.tripId)),
  );
  const overlapsByTripId = new Map<string, Overlap[]>();
  for (const overlap of overlaps) {
    for (const tripId of [overlap.tripId, overlap.friendTrip.id]) {
      overlapsByTripId.set(tripId, [...(overlapsByTripId.get(tripId) ?? []), overlap]);
    }
  }
  const visits = sources.visits.filter((trip) => trip.endDate >= sources.today);
  return { overlaps, overlapsByTripId, visits, visitTripIds: new Set(visits.map((trip) => trip.id)) };
}

export function isWithinTrip(overlap: Overlap, trip: OwnTrip | undefined): boolean {
  return (
    trip?.cityId === overlap.cityId && trip.startDate <= overlap.fromDate && overlap.toDate <= trip.endDate
  );
}
