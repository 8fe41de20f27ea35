import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Friend } from '../../../api/types';
import { PERSISTED_QUERY } from '../../../sync/queryClient';

const FRIENDS_KEY = ['friends', 'list'];

export function useFriends(): UseQueryResult<Friend[]> {
  return useQuery({
    queryKey: FRIENDS_KEY,
    queryFn: () => unwrapResponse(api.GET('/friends')),
    ...PERSISTED_QUERY,
  });
}
