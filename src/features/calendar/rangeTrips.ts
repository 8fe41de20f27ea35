import { findOverlaps } from './findOverlaps';
import { type SharedTrip } from '../../api/types';
import { compareStartDates, type DateRange, hasSharedDate } from '../../utils/dates';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { buildOverlapIndex, type OverlapIndex } from '../overlaps/overlapIndex';
import { type Trip } from '../trips/localTrips';

/** Every trip that the Calendar has loaded, and the visits among them. */
export interface LoadedTrips {
  trips: Trip[];
  visits: SharedTrip[];
}

export interface RangeTrips {
  /** Sorted by start date. */
  trips: Trip[];
  /** Includes the past overlaps of the range. */
  overlapIndex: OverlapIndex;
}

/** Returns the trips that have a day in `range`, with their overlaps. */
export function selectRangeTrips(loadedTrips: LoadedTrips, range: DateRange): RangeTrips {
  const trips = removeDuplicateIds(loadedTrips.trips.filter((trip) => hasSharedDate(trip, range))).sort(
    compareStartDates,
  );
  const overlapIndex = buildOverlapIndex({
    overlaps: findOverlaps(trips),
    visits: loadedTrips.visits,
    // The index drops what ended before this date.
    today: range.startDate,
  });
  return { trips, overlapIndex };
}
