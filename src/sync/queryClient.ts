import { onlineManager, QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { isTransientError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Keeps the identity of each unchanged item. The default compares by index, so an insertion renews the rest. */
function shareItemsById(previousData: unknown, data: unknown): unknown {
  if (!Array.isArray(previousData) || !Array.isArray(data) || !data[0]?.id) {
    return replaceEqualDeep(previousData, data);
  }
  const previousItems = new Map(previousData.map((item) => [item.id, item]));
  const items = data.map((item) => replaceEqualDeep(previousItems.get(item.id), item));
  return shallow(previousData, items) ? previousData : items;
}

/** Spread into the options of a query that must be readable offline. Its key must be constant. */
export const PERSISTED_QUERY = {
  meta: { isPersisted: true },
  gcTime: Infinity,
  structuralSharing: shareItemsById,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode "always" makes an offline call fail at once, so screens show an error and not a spinner.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 60_000,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && isTransientError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
