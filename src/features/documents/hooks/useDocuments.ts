import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type TripDocument } from '../../../api/types';
import { applyToDocuments } from '../../../sync/mutations';
import { PERSISTED_QUERY } from '../../../sync/queryClient';
import { DOCUMENTS_KEY } from '../../../sync/queryKeys';
import { usePendingMutations } from '../../../sync/useQueueEntries';

/** Returns the documents of `tripId`, with the pending mutations applied. */
export function useTripDocuments(tripId: string): { documents: TripDocument[] } {
  const { data } = useQuery({
    queryKey: DOCUMENTS_KEY,
    queryFn: () => unwrapResponse(api.GET('/documents')),
    ...PERSISTED_QUERY,
  });
  const mutations = usePendingMutations();
  const documents = useMemo(
    () => mutations.reduce(applyToDocuments, data ?? []).filter((document) => document.tripId === tripId),
    [data, mutations, tripId],
  );
  return { documents };
}
