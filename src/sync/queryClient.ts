import { onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

/** Spread into the options of a query that must be readable offline. Its key must be constant. */
export const PERSISTED_QUERY = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode "always" makes an offline call fail at once, so screens show an error and not a spinner.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 60_000,
        retry: (failureCount, error) =>
          failureCount < 1 && onlineManager.isOnline() && error instanceof ApiError && error.isTransient,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
