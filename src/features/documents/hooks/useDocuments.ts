import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type TripDocument } from '../../../api/types';
import { applyToDocuments } from '../../../sync/mutations';
import { offlineQueries } from '../../../sync/offlineQueries';
import { usePendingMutations } from '../../../sync/useQueueEntries';
import { compareDocuments } from '../documentSummaries';

interface DocumentList {
  documents: TripDocument[];
  query: UseQueryResult<TripDocument[]>;
}

/** Returns the documents of all trips, with the pending mutations applied. */
export function useDocuments(): DocumentList {
  const query = useQuery(offlineQueries.documents);
  const mutations = usePendingMutations();
  const documents = useMemo(
    () => mutations.reduce(applyToDocuments, query.data ?? []),
    [query.data, mutations],
  );
  return { documents, query };
}

/** Returns the documents of `tripId` in display order. */
export function useTripDocuments(tripId: string): DocumentList {
  const { documents, query } = useDocuments();
  const tripDocuments = useMemo(
    () => documents.filter((document) => document.tripId === tripId).sort(compareDocuments),
    [documents, tripId],
  );
  return { documents: tripDocuments, query };
}
