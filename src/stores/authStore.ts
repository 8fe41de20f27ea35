import { create } from 'zustand';

export interface AuthSession {
  token: string;
  userId: string;
}

interface AuthState {
  session: AuthSession | null;
  /** The server returned 401 for `session`. Cached data stays readable and the queue pauses. */
  isExpired: boolean;
}

export const useAuthStore = create<AuthState>(() => ({ session: null, isExpired: false }));

export function useIsCurrentUser(userId: string): boolean {
  return useAuthStore((state) => state.session?.userId === userId);
}
