import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Profile } from '../../../api/types';
import { PERSISTED_QUERY } from '../../../sync/queryClient';
import { PROFILE_KEY } from '../../../sync/queryKeys';

export function useProfile(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => unwrapResponse(api.GET('/me')),
    ...PERSISTED_QUERY,
  });
}

export function useUnits(): Profile['units'] {
  return useProfile().data?.units ?? 'metric';
}
