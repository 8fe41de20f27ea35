import { createSerialExecutor } from './createSerialExecutor';
import { isTransientError } from '../api/ApiError';
import { api, formatAuthorization, unwrapResponse } from '../api/client';
import { type SecureStore } from '../services/secureStore';

const TOKENS_KEY = 'tokensToRevoke';

const runSerially = createSerialExecutor();

async function readTokens(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.getItem(TOKENS_KEY)) ?? '[]');
}

function updateTokens(secureStore: SecureStore, update: (tokens: string[]) => string[]): Promise<void> {
  return runSerially(async () => {
    const tokens = update(await readTokens(secureStore));
    if (tokens.length > 0) await secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
    else await secureStore.deleteItem(TOKENS_KEY);
  });
}

/** Keeps `token` until `revokePendingTokens` reaches the server. */
export function addPendingRevocation(secureStore: SecureStore, token: string): Promise<void> {
  return updateTokens(secureStore, (tokens) => [...new Set([...tokens, token])]);
}

export async function revokePendingTokens(secureStore: SecureStore): Promise<void> {
  for (const token of await readTokens(secureStore)) {
    const headers = { Authorization: formatAuthorization(token) };
    try {
      await unwrapResponse(api.DELETE('/auth/session', { headers }));
    } catch (error) {
      // Any other error is a 401: the token has expired or is already revoked.
      if (isTransientError(error)) return;
    }
    await updateTokens(secureStore, (tokens) => tokens.filter((storedToken) => storedToken !== token));
  }
}
