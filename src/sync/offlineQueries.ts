import {
  type QueryClient,
  type QueryKey,
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';

import { PERSISTED_QUERY } from './queryClient';
import { DOCUMENTS_KEY, FRIEND_TRIPS_KEY, OWN_TRIPS_KEY, PROFILE_KEY } from './queryKeys';
import { isTransientError } from '../api/ApiError';
import { api, unwrapResponse } from '../api/client';
import { type SharedTrip } from '../api/types';
import { addDays, getMonthStart, getToday } from '../utils/dates';

const OUTAGE_REFETCH_INTERVAL_MS = 30_000;

// These lists can be megabytes long, and the RefetchScheduler already covers changes, focus and reconnection.
const OFFLINE_QUERY_OPTIONS = {
  ...PERSISTED_QUERY,
  staleTime: 10 * 60_000,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
};

type OfflineQuery<Data> = typeof OFFLINE_QUERY_OPTIONS & { queryKey: QueryKey; queryFn: () => Promise<Data> };

function defineQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): OfflineQuery<Data> {
  return { queryKey, queryFn, ...OFFLINE_QUERY_OPTIONS };
}

/** The queries that stay current on the device, whether or not a screen shows them. */
export const offlineQueries = {
  ownTrips: defineQuery(OWN_TRIPS_KEY, () => unwrapResponse(api.GET('/trips'))),
  documents: defineQuery(DOCUMENTS_KEY, () => unwrapResponse(api.GET('/documents'))),
  profile: defineQuery(PROFILE_KEY, () => unwrapResponse(api.GET('/me'))),
  overlaps: defineQuery(['trips', 'overlaps'], () => unwrapResponse(api.GET('/overlaps'))),
  visits: defineQuery(['trips', 'visits'], () => unwrapResponse(api.GET('/visits'))),
  friends: defineQuery(['friends', 'list'], () => unwrapResponse(api.GET('/friends'))),
  circles: defineQuery(['circles', 'list'], () => unwrapResponse(api.GET('/circles'))),
  notifications: defineQuery(['notifications'], () => unwrapResponse(api.GET('/notifications'))),
};

/** Returns the first date of the cached friends' trips, which covers the current month's grid. */
export function getFriendTripsStartDate(today: string): string {
  return addDays(getMonthStart(today), -7);
}

export async function fetchFriendTrips(
  userId: string,
  query: { from?: string; to?: string },
): Promise<SharedTrip[]> {
  const trips = await unwrapResponse(api.GET('/map', { params: { query } }));
  return trips.filter((trip) => trip.ownerId !== userId);
}

export function getFriendTripsQuery(userId: string): OfflineQuery<SharedTrip[]> {
  return defineQuery(FRIEND_TRIPS_KEY, () =>
    fetchFriendTrips(userId, { from: getFriendTripsStartDate(getToday()) }),
  );
}

/** Makes every invalidation refetch the offline queries. Returns the unsubscribe function. */
export function observeOfflineQueries(queryClient: QueryClient, userId: string): () => void {
  const queries: QueryObserverOptions[] = [getFriendTripsQuery(userId), ...Object.values(offlineQueries)];
  const unsubscribeFunctions = queries.map((query) =>
    new QueryObserver(queryClient, {
      ...query,
      refetchInterval: ({ state }) => isTransientError(state.error) && OUTAGE_REFETCH_INTERVAL_MS,
    }).subscribe(() => undefined),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
