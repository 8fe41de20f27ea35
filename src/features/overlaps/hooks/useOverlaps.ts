import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type Overlap, type OwnTrip } from '../../../api/types';
import { useToday } from '../../../hooks/useToday';
import { PERSISTED_QUERY } from '../../../sync/queryClient';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { buildOverlapIndex, type OverlapIndex } from '../overlapIndex';

/** Returns the current and upcoming overlaps and home-city visits. Call it once per screen, not per row. */
export function useOverlaps(): OverlapIndex {
  const today = useToday();
  const { trips: ownTrips } = useOwnTrips();
  const { data: overlaps } = useQuery({
    queryKey: ['trips', 'overlaps'],
    queryFn: () => unwrapResponse(api.GET('/overlaps')),
    ...PERSISTED_QUERY,
  });
  const { data: visits } = useQuery({
    queryKey: ['trips', 'visits'],
    queryFn: () => unwrapResponse(api.GET('/visits')),
    ...PERSISTED_QUERY,
  });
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
    () => (data ?? []).filter((overlap) => overlap.tripId === trip.id && overlap.toDate < today),
    [data, today, trip.id],
  );
}
