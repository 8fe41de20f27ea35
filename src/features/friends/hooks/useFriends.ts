import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ListMutation, useListMutation } from './useListMutation';
import { api, unwrapResponse } from '../../../api/client';
import { type Friend } from '../../../api/types';
import { offlineQueries } from '../../../sync/offlineQueries';

const FRIENDS_KEY = offlineQueries.friends.queryKey;

export function useFriends(): UseQueryResult<Friend[]> {
  return useQuery(offlineQueries.friends);
}

export function useSetTripsHidden(friendId: string): ListMutation<boolean, Friend> {
  const params = { path: { user_id: friendId } };
  return useListMutation({
    listKey: FRIENDS_KEY,
    sendRequest: (areMyTripsHidden: boolean) =>
      unwrapResponse(api.PATCH('/friends/{user_id}', { params, body: { areMyTripsHidden } })),
    updateList: (friends: Friend[], updatedFriend) =>
      friends.map((friend) => (friend.id === friendId ? updatedFriend : friend)),
  });
}

export function useRemoveFriend(friendId: string): ListMutation<void> {
  const params = { path: { user_id: friendId } };
  return useListMutation({
    listKey: FRIENDS_KEY,
    sendRequest: () => unwrapResponse(api.DELETE('/friends/{user_id}', { params })),
    updateList: (friends: Friend[]) => friends.filter((friend) => friend.id !== friendId),
    affectedResources: ['circles', 'trips', 'notifications'],
  });
}
