import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type Overlap, type OwnTrip } from '../../../api/types';
import { useToday } from '../../../hooks/useToday';
import { offlineQueries } from '../../../sync/offlineQueries';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { buildOverlapIndex, isWithinTrip, type OverlapIndex } from '../overlapIndex';

/** Returns the current and upcoming overlaps and home-city visits. Call it once per screen, not per row. */
export function useOverlaps(): OverlapIndex {
  const today = useToday();
  const { trips: ownTrips } = useOwnTrips();
  const { data: overlaps } = useQuery(offlineQueries.overlaps);
  const { data: visits } = useQuery(offlineQueries.visits);
  return useMemo(
    () => buildOverlapIndex({ overlaps: overlaps ?? [], visits: visits ?? [], ownTrips, today }),
    [overlaps, visits, ownTrips, today],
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
