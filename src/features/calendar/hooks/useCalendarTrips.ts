import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useToday } from '../../../hooks/useToday';
import { useAccount } from '../../../sync/AccountContext';
import { fetchFriendTrips, getFriendTripsStartDate } from '../../../sync/offlineQueries';
import { addDays, type DateRange } from '../../../utils/dates';
import { useOverlaps } from '../../overlaps/hooks/useOverlaps';
import { type TripsResult, useAllTrips } from '../../trips/hooks/useTrips';
import { type Trip } from '../../trips/localTrips';
import { type LoadedTrips, type RangeTrips, selectRangeTrips } from '../rangeTrips';

export interface CalendarTrips extends TripsResult<Trip>, RangeTrips {
  loadedTrips: LoadedTrips;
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

  const loadedTrips = useMemo(
    () => ({ trips: [...(earlierTrips ?? []), ...cached.trips], visits }),
    [earlierTrips, cached.trips, visits],
  );
  const rangeTrips = useMemo(() => selectRangeTrips(loadedTrips, range), [loadedTrips, range]);

  return {
    ...rangeTrips,
    loadedTrips,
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
