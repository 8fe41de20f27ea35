import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './AccountContext';
import { type TripDocument } from '../api/types';

/** Resolves to the local URI of the original file, after downloading it if the device has no copy. */
export function useDocumentFile(document: TripDocument): UseQueryResult<string | null> {
  return useQuery(useAccount().files.getFileQuery(document));
}
