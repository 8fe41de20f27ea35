import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { type Account, openAccount } from './account';
import { AccountContext, type SessionControls } from './AccountContext';
import { getAccountDirectory } from './filePaths';
import { createQueryClient } from './queryClient';
import { PROFILE_KEY } from './queryKeys';
import { persistQuery } from './queryPersistence';
import { deleteStoredSession, readStoredSession, writeStoredSession } from './storedSession';
import { showError } from '../components/messages';
import { useServices } from '../services/DeviceServices';
import { type AuthSession, useAuthStore } from '../stores/authStore';

/** Restores the session and its cached data, and renders `children` once they are readable. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { fileStore, secureStore, system } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [guestQueryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>();
  const accountRef = useRef<Account | null>(null);

  const activateSession = useCallback(
    async (session: AuthSession | null) => {
      if (accountRef.current?.userId !== session?.userId) {
        accountRef.current?.close();
        accountRef.current = null;
      }
      useAuthStore.setState({ session, isExpired: false });
      if (session) accountRef.current ??= await openAccount(session.userId, fileStore, showError);
      return accountRef.current;
    },
    [fileStore],
  );

  useEffect(() => {
    readStoredSession(secureStore).then(activateSession).then(setAccount, showBoundary);
    return () => {
      void activateSession(null);
      guestQueryClient.clear();
    };
  }, [activateSession, guestQueryClient, secureStore, showBoundary]);

  useEffect(() => system.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)), [system]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  const controls = useMemo<SessionControls>(
    () => ({
      account: account ?? null,
      async signIn({ token, user }) {
        const session = { token, userId: user.id };
        await writeStoredSession(secureStore, session);
        const nextAccount = await activateSession(session);
        if (!nextAccount) return;
        nextAccount.queryClient.setQueryData(PROFILE_KEY, user);
        setAccount(nextAccount);
        await persistQuery(nextAccount.queryClient, nextAccount.storage, PROFILE_KEY).catch(showError);
      },
      async signOut() {
        if (!account) return;
        await deleteStoredSession(secureStore);
        setAccount(await activateSession(null));
        await account.storage.deleteAllValues();
        await fileStore.deleteDirectory(getAccountDirectory(account.userId));
      },
    }),
    [account, activateSession, fileStore, secureStore],
  );

  if (account === undefined) return null;
  return (
    <AccountContext value={controls}>
      <QueryClientProvider client={account?.queryClient ?? guestQueryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
