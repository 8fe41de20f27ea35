import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { AccountContext, type SessionControls } from './AccountContext';
import { createQueryClient } from './queryClient';
import { SessionManager } from './SessionManager';
import { showError } from '../components/messages';
import { useServices } from '../services/DeviceServices';

/** Restores the session and its cached data, and renders `children` once they are readable. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const { fileStore, secureStore, system } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [guestQueryClient] = useState(createQueryClient);
  const [manager] = useState(() => new SessionManager(secureStore, fileStore, showError));
  const { account } = useStore(manager.store);

  useEffect(() => {
    manager.restoreSession().catch(showBoundary);
    const unsubscribeFunctions = [onlineManager, focusManager].map((stateManager) =>
      stateManager.subscribe((isAvailable) => {
        if (isAvailable) void manager.revokeTokens();
      }),
    );
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      void manager.closeSession();
      guestQueryClient.clear();
    };
  }, [manager, guestQueryClient, showBoundary]);

  useEffect(() => system.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)), [system]);

  useEffect(() => {
    // iOS is "inactive" under a system prompt, which must not close the WebSocket or refetch every list.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  const controls = useMemo<SessionControls>(
    () => ({
      account: account ?? null,
      signIn: (signedIn) => manager.signIn(signedIn),
      signOut: () => manager.signOut(),
    }),
    [account, manager],
  );

  if (account === undefined) return null;
  return (
    <AccountContext value={controls}>
      <QueryClientProvider client={account?.queryClient ?? guestQueryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
