import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type OwnTrip, type SharedTrip } from '../../../api/types';
import { useAccount } from '../../../sync/AccountContext';
import { type Mutation } from '../../../sync/mutations';
import { getFriendTripsQuery, offlineQueries } from '../../../sync/offlineQueries';
import { usePendingMutations } from '../../../sync/useQueueEntries';
import { compareStartDates } from '../../../utils/dates';
import { getLocalTrips, type LocalTrip, type Trip } from '../localTrips';

export interface TripsResult<Item> {
  /** Sorted by start date. */
  trips: Item[];
  isLoading: boolean;
  /** Set only when loading failed and nothing is cached. */
  error: Error | null;
  refetch: () => void;
}

const NO_TRIPS: OwnTrip[] = [];
const localTripsCache = new WeakMap<Mutation[], { serverTrips: OwnTrip[]; trips: LocalTrip[] }>();

/** Computes the list once per change, however many mounted screens read it. */
function getMemoizedLocalTrips(serverTrips: OwnTrip[], mutations: Mutation[]): LocalTrip[] {
  const cached = localTripsCache.get(mutations);
  if (cached?.serverTrips === serverTrips) return cached.trips;
  const trips = getLocalTrips(serverTrips, mutations);
  localTripsCache.set(mutations, { serverTrips, trips });
  return trips;
}

function createTripsResult<Item>(query: UseQueryResult, trips: Item[]): TripsResult<Item> {
  const error = query.data === undefined ? query.error : null;
  return { trips, isLoading: query.isPending, error, refetch: () => void query.refetch() };
}

/** Returns all of the user's trips, with the pending mutations applied. */
export function useOwnTrips(): TripsResult<LocalTrip> {
  const query = useQuery(offlineQueries.ownTrips);
  const mutations = usePendingMutations();
  return createTripsResult(query, getMemoizedLocalTrips(query.data ?? NO_TRIPS, mutations));
}

/** Returns friends' trips from `getFriendTripsStartDate` on. Screens filter this one list on the device. */
export function useFriendTrips(): TripsResult<SharedTrip> {
  const query = useQuery(getFriendTripsQuery(useAccount().userId));
  return createTripsResult(query, query.data ?? NO_TRIPS);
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
