import { type SecureStore } from '../services/secureStore';
import { type AuthSession } from '../stores/authStore';

const SESSION_KEY = 'session';

export async function readStoredSession(secureStore: SecureStore): Promise<AuthSession | null> {
  const text = await secureStore.getItem(SESSION_KEY);
  return text === null ? null : JSON.parse(text);
}

export function writeStoredSession(secureStore: SecureStore, session: AuthSession): Promise<void> {
  return secureStore.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(SESSION_KEY);
}
