import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Profile } from '../../../api/types';
import { offlineQueries } from '../../../sync/offlineQueries';

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(offlineQueries.profile);
}

export function useUnits(): Profile['units'] {
  return useProfile().data?.units ?? 'metric';
}
