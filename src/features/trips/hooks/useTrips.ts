import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type SharedTrip } from '../../../api/types';
import { useAccount } from '../../../sync/AccountContext';
import { PERSISTED_QUERY } from '../../../sync/queryClient';
import { OWN_TRIPS_KEY } from '../../../sync/queryKeys';
import { usePendingMutations } from '../../../sync/useQueueEntries';
import { addDays, compareStartDates, getMonthStart, getToday } from '../../../utils/dates';
import { getLocalTrips, type LocalTrip, type Trip } from '../localTrips';

export interface TripsResult<Item> {
  /** Sorted by start date. */
  trips: Item[];
  isLoading: boolean;
  /** Set only when loading failed and nothing is cached. */
  error: Error | null;
  refetch: () => void;
}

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

function createTripsResult<Item>(query: UseQueryResult, trips: Item[]): TripsResult<Item> {
  const error = query.data === undefined ? query.error : null;
  return { trips, isLoading: query.isPending, error, refetch: () => void query.refetch() };
}

/** Returns all of the user's trips, with the pending mutations applied. */
export function useOwnTrips(): TripsResult<LocalTrip> {
  const query = useQuery({
    queryKey: OWN_TRIPS_KEY,
    queryFn: () => unwrapResponse(api.GET('/trips')),
    ...PERSISTED_QUERY,
  });
  const mutations = usePendingMutations();
  const trips = useMemo(() => getLocalTrips(query.data ?? [], mutations), [query.data, mutations]);
  return createTripsResult(query, trips);
}

/** Returns friends' trips from `getFriendTripsStartDate` on. Screens filter this one list on the device. */
export function useFriendTrips(): TripsResult<SharedTrip> {
  const { userId } = useAccount();
  const query = useQuery({
    queryKey: ['trips', 'friends'],
    queryFn: () => fetchFriendTrips(userId, { from: getFriendTripsStartDate(getToday()) }),
    ...PERSISTED_QUERY,
  });
  const trips = useMemo(() => query.data ?? [], [query.data]);
  return createTripsResult(query, trips);
}

export function useAllTrips(): TripsResult<Trip> {
  const own = useOwnTrips();
  const friends = useFriendTrips();
  const trips = useMemo(
    () => [...own.trips, ...friends.trips].sort(compareStartDates),
    [own.trips, friends.trips],
  );
  return {
    trips,
    isLoading: own.isLoading || friends.isLoading,
    error: trips.length === 0 ? (own.error ?? friends.error) : null,
    refetch() {
      own.refetch();
      friends.refetch();
    },
  };
}
