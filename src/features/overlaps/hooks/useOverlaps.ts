import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type Overlap, type OwnTrip } from '../../../api/types';
import { useToday } from '../../../hooks/useToday';
import { offlineQueries } from '../../../sync/offlineQueries';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { buildOverlapIndex, filterValidOverlaps, isWithinTrip, type OverlapIndex } from '../overlapIndex';

/** Returns the current and upcoming overlaps and home-city visits. Call it once per screen, not per row. */
export function useOverlaps(): OverlapIndex {
  const today = useToday();
  const { trips: ownTrips } = useOwnTrips();
  // A selected value keeps its identity while its content is equal, so an unrelated trip leaves the index as it is.
  const { data: overlaps } = useQuery({
    ...offlineQueries.overlaps,
    select: (allOverlaps) => filterValidOverlaps(allOverlaps, ownTrips),
  });
  const { data: visits } = useQuery(offlineQueries.visits);
  return useMemo(
    () => buildOverlapIndex({ overlaps: overlaps ?? [], visits: visits ?? [], today }),
    [overlaps, visits, today],
  );
}

/** Returns the overlaps of `trip` that ended before today, which `useOverlaps` leaves out. */
export function usePastOverlaps(trip: OwnTrip): Overlap[] {
  const today = useToday();
  const { data } = useQuery({
    queryKey: ['trips', 'pastOverlaps', trip.startDate],
    queryFn: () => unwrapResponse(api.GET('/overlaps', { params: { query: { from: trip.startDate } } })),
    enabled: trip.startDate < today,
  });
  return useMemo(
    () =>
      (data ?? []).filter(
        (overlap) => overlap.tripId === trip.id && overlap.toDate < today && isWithinTrip(overlap, trip),
      ),
    [data, today, trip],
  );
}
