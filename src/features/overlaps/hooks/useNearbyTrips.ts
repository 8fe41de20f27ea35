import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { type LocalTrip } from '../../trips/localTrips';

/** Waits until `trip` is synced, because the server would answer for its old city and dates. */
export function useNearbyTrips(trip: LocalTrip): Schemas['NearbyTrip'][] {
  const isSynced = trip.syncState === undefined;
  const { data } = useQuery({
    queryKey: ['trips', 'nearby', trip.id, trip.cityId, trip.startDate, trip.endDate],
    queryFn: () =>
      unwrapResponse(api.GET('/trips/{trip_id}/nearby', { params: { path: { trip_id: trip.id } } })),
    enabled: isSynced,
  });
  return data ?? [];
}
