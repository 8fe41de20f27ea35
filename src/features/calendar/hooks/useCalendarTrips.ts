import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useToday } from '../../../hooks/useToday';
import { useAccount } from '../../../sync/AccountContext';
import { fetchFriendTrips, getFriendTripsStartDate } from '../../../sync/offlineQueries';
import { addDays, compareStartDates, type DateRange, hasSharedDate } from '../../../utils/dates';
import { removeDuplicateIds } from '../../../utils/removeDuplicateIds';
import { useOverlaps } from '../../overlaps/hooks/useOverlaps';
import { buildOverlapIndex, type OverlapIndex } from '../../overlaps/overlapIndex';
import { type TripsResult, useAllTrips } from '../../trips/hooks/useTrips';
import { isOwnTrip, type Trip } from '../../trips/localTrips';
import { findOverlaps } from '../findOverlaps';

export interface CalendarTrips extends TripsResult<Trip> {
  /** Includes the past overlaps of the range. */
  overlapIndex: OverlapIndex;
  /** Friends' trips before the cached dates failed to load, so `trips` lacks them. */
  isIncomplete: boolean;
}

/** Returns the trips that have a day in `range`, which must be memoized. */
export function useCalendarTrips(range: DateRange): CalendarTrips {
  const { userId } = useAccount();
  const cached = useAllTrips();
  const { visits } = useOverlaps();
  const cacheStartDate = getFriendTripsStartDate(useToday());

  const needsEarlierTrips = range.startDate < cacheStartDate;
  // Starting on 1 January lets one request serve every month of that year.
  const earlierDates = { from: `${range.startDate.slice(0, 4)}-01-01`, to: addDays(cacheStartDate, -1) };
  const earlierQuery = useQuery({
    queryKey: ['trips', 'earlier', earlierDates],
    queryFn: () => fetchFriendTrips(userId, earlierDates),
    enabled: needsEarlierTrips,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const earlierTrips = needsEarlierTrips ? earlierQuery.data : undefined;

  const trips = useMemo(() => {
    const tripsInRange = [...(earlierTrips ?? []), ...cached.trips].filter((trip) =>
      hasSharedDate(trip, range),
    );
    return removeDuplicateIds(tripsInRange).sort(compareStartDates);
  }, [earlierTrips, cached.trips, range]);
  const overlapIndex = useMemo(
    () =>
      buildOverlapIndex({
        overlaps: findOverlaps(trips),
        visits,
        ownTrips: trips.filter(isOwnTrip),
        // The index drops what ended before this date.
        today: range.startDate,
      }),
    [trips, visits, range],
  );

  return {
    trips,
    overlapIndex,
    isLoading:
      cached.isLoading || (needsEarlierTrips && (earlierQuery.isPending || earlierQuery.isPlaceholderData)),
    error: cached.error,
    isIncomplete: needsEarlierTrips && earlierQuery.isLoadingError,
    refetch() {
      cached.refetch();
      if (needsEarlierTrips) void earlierQuery.refetch();
    },
  };
}
