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
  today: string;
}

export function getOverlapRange(overlap: Overlap): DateRange {
  return { startDate: overlap.fromDate, endDate: overlap.toDate };
}

/** Returns the server's `overlaps` without those that a pending edit of `ownTrips` invalidates. */
export function filterValidOverlaps(overlaps: Overlap[], ownTrips: OwnTrip[]): Overlap[] {
  const ownTripsById = new Map(ownTrips.map((trip) => [trip.id, trip]));
  return overlaps.filter((overlap) => isWithinTrip(overlap, ownTripsById.get(overlap.tripId)));
}

/** Indexes the lists, without the items that ended before `today`. */
export function buildOverlapIndex(sources: OverlapSources): OverlapIndex {
  const overlaps = sources.overlaps.filter((overlap) => overlap.toDate >= sources.today);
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
