import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { type AccountStorage } from './AccountStorage';
import { PERSISTED_QUERY } from './queryClient';

const NAME_PREFIX = 'query/';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

export async function restoreQueries(queryClient: QueryClient, storage: AccountStorage): Promise<void> {
  const names = (await storage.listNames()).filter((name) => name.startsWith(NAME_PREFIX));
  for (const query of await Promise.all(names.map((name) => storage.readValue<StoredQuery>(name)))) {
    if (!query) continue;
    queryClient.setQueryDefaults(query.queryKey, { gcTime: PERSISTED_QUERY.gcTime });
    queryClient.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAt });
  }
  await queryClient.invalidateQueries();
}

export async function persistQuery(
  queryClient: QueryClient,
  storage: AccountStorage,
  queryKey: QueryKey,
): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  if (state?.data === undefined) return;
  const query: StoredQuery = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  await storage.writeValue(NAME_PREFIX + hashKey(queryKey), query);
}

/** Writes each PERSISTED_QUERY whenever it receives data. Returns the unsubscribe function. */
export function subscribeToPersistedQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  onError: (error: unknown) => void,
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.isPersisted) {
      persistQuery(queryClient, storage, event.query.queryKey).catch(onError);
    }
  });
}
