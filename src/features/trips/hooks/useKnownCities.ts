import { useMemo } from 'react';

import { useFriendTrips, useOwnTrips } from './useTrips';
import { type City } from '../../../api/types';
import { removeDuplicateIds } from '../../../utils/removeDuplicateIds';
import { useFriends } from '../../friends/hooks/useFriends';
import { useProfile } from '../../profile/hooks/useProfile';

/** Returns each city that the cache mentions, starting with friends' destinations. */
export function useKnownCities(): City[] {
  const friendTrips = useFriendTrips().trips;
  const ownTrips = useOwnTrips().trips;
  const friends = useFriends().data;
  const homeCity = useProfile().data?.homeCity;
  const friendDestinations = useMemo(
    () => removeDuplicateIds(friendTrips.map((trip) => trip.city)),
    [friendTrips],
  );
  return useMemo(() => {
    const cities = [
      ...friendDestinations,
      ...ownTrips.map((trip) => trip.city),
      ...(friends ?? []).map((friend) => friend.homeCity),
      homeCity,
    ].flatMap((city) => city ?? []);
    return removeDuplicateIds(cities);
  }, [friendDestinations, ownTrips, friends, homeCity]);
}
