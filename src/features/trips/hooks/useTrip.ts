import { useQuery } from '@tanstack/react-query';

import { hasStatus } from '../../../api/ApiError';
import { api, unwrapResponse } from '../../../api/client';
import { usePendingMutations } from '../../../sync/useQueueEntries';
import { type Trip } from '../localTrips';
import { useFriendTrips, useOwnTrips } from './useTrips';

type TripResult =
  | { status: 'found'; trip: Trip }
  | { status: 'unavailable' }
  | { status: 'notLoaded'; error: Error | null; refetch: () => void };

/** Resolves to null for a deleted or hidden trip, which replaces an earlier response in the cache. */
async function fetchTrip(tripId: string): Promise<Trip | null> {
  try {
    return await unwrapResponse(api.GET('/trips/{trip_id}', { params: { path: { trip_id: tripId } } }));
  } catch (error) {
    // The server returns 422 for a link whose tripId is not a UUID.
    if (hasStatus(error, 404) || hasStatus(error, 422)) return null;
    throw error;
  }
}

/** Reads the cached lists, and asks the server only for a trip outside them, such as a friend's past trip. */
export function useTrip(tripId: string): TripResult {
  const ownTrips = useOwnTrips().trips;
  const friendTrips = useFriendTrips().trips;
  const isDeleted = usePendingMutations().some(
    (mutation) => mutation.kind === 'deleteTrip' && mutation.tripId === tripId,
  );
  const cachedTrip = ownTrips.find(({ id }) => id === tripId) ?? friendTrips.find(({ id }) => id === tripId);
  const query = useQuery({
    // The flag keeps an earlier response from reappearing after the trip has left the cached lists.
    queryKey: ['trips', 'detail', tripId, { isCached: Boolean(cachedTrip) }],
    queryFn: () => fetchTrip(tripId),
    enabled: !cachedTrip && !isDeleted,
    gcTime: 0,
  });

  if (cachedTrip) return { status: 'found', trip: cachedTrip };
  if (isDeleted || query.data === null) return { status: 'unavailable' };
  if (query.data) return { status: 'found', trip: query.data };
  return { status: 'notLoaded', error: query.error, refetch: () => void query.refetch() };
}
