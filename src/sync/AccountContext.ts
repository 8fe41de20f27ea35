import { createContext, use } from 'react';

import { type Account } from './account';
import { type Schemas } from '../api/types';

export interface SessionControls {
  /** Null while signed out. */
  account: Account | null;
  signIn: (signedIn: Schemas['SignedIn']) => Promise<void>;
  /** Deletes the account's cache, queue and files from the device, and revokes the token once online. */
  signOut: () => Promise<void>;
}

export const AccountContext = createContext<SessionControls | null>(null);

export function useSessionControls(): SessionControls {
  const controls = use(AccountContext);
  if (!controls) throw new Error('useSessionControls requires an AccountProvider');
  return controls;
}

export function useAccount(): Account {
  const { account } = useSessionControls();
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
