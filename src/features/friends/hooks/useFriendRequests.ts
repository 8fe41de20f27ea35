import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ListMutation, useListMutation } from './useListMutation';
import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { PERSISTED_QUERY } from '../../../sync/queryClient';

export type FriendRequest = Schemas['FriendRequest'];

const REQUESTS_KEY = ['friends', 'requests'];

export function useFriendRequests(): UseQueryResult<FriendRequest[]> {
  return useQuery({
    queryKey: REQUESTS_KEY,
    queryFn: () => unwrapResponse(api.GET('/friend-requests')),
    ...PERSISTED_QUERY,
  });
}

export function useAnswerFriendRequest(senderId: string): ListMutation<'accept' | 'decline'> {
  const params = { path: { user_id: senderId } };
  return useListMutation({
    listKey: REQUESTS_KEY,
    sendRequest: (answer: 'accept' | 'decline') =>
      answer === 'accept'
        ? unwrapResponse(api.POST('/friend-requests/{user_id}/accept', { params }))
        : unwrapResponse(api.DELETE('/friend-requests/{user_id}', { params })),
    updateList: (requests: FriendRequest[]) => requests.filter((request) => request.userId !== senderId),
    affectedResources: ['friends', 'trips', 'notifications'],
  });
}
