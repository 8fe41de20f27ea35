import createClient from 'openapi-fetch';

import { createNetworkError, createResponseError } from './ApiError';
import { type paths } from './schema';
import { useAuthStore } from '../stores/authStore';

const REQUEST_TIMEOUT_MS = 20_000;

if (!process.env.EXPO_PUBLIC_API_URL)
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
export const API_URL = process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');

export const api = createClient<paths>({
  baseUrl: API_URL,
  fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
});

api.use({
  onRequest({ request }) {
    const authorization = getAuthorization();
    if (authorization && !request.headers.has('Authorization')) {
      request.headers.set('Authorization', authorization);
    }
  },
  // expo/fetch responses fail openapi-fetch's `instanceof Response` check, so this returns nothing.
  onResponse({ request, response }) {
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    // A 401 page from a proxy says nothing about the token.
    if (response.status === 401 && isJson) markSessionExpired(request.headers.get('Authorization'));
  },
});

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** Returns the value of the Authorization header for the current session. */
export function getAuthorization(): string | null {
  const { session } = useAuthStore.getState();
  return session && formatAuthorization(session.token);
}

/** Ignores a late 401 for a token that a new sign-in has replaced. */
export function markSessionExpired(rejectedAuthorization: string | null): void {
  if (rejectedAuthorization && rejectedAuthorization === getAuthorization()) {
    useAuthStore.setState({ isExpired: true });
  }
}

/** Resolves to the response body of an `api` call, or rejects with an ApiError. */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw createNetworkError(cause);
  });
  if (!response.ok) throw createResponseError(response.status, error, response.headers.get('Retry-After'));
  if (response.status === 200 && data === undefined) throw createNetworkError('status 200 has no body');
  return data as Data;
}
