import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Circle } from '../../../api/types';
import { PERSISTED_QUERY } from '../../../sync/queryClient';

const CIRCLES_KEY = ['circles', 'list'];

export function useCircles(): UseQueryResult<Circle[]> {
  return useQuery({
    queryKey: CIRCLES_KEY,
    queryFn: () => unwrapResponse(api.GET('/circles')),
    ...PERSISTED_QUERY,
  });
}
