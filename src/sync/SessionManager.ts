import { createStore } from 'zustand';

import { type Account, openAccount } from './account';
import { createSerialExecutor } from './createSerialExecutor';
import { getAccountDirectory } from './filePaths';
import { PROFILE_KEY } from './queryKeys';
import { AccountStorage } from './storage/AccountStorage';
import { deleteStoredSession, readStoredSession, writeStoredSession } from './storedSession';
import { addPendingRevocation, revokePendingTokens } from './tokenRevocation';
import { type Schemas } from '../api/types';
import { type FileStore } from '../services/fileStore';
import { type SecureStore } from '../services/secureStore';
import { type AuthSession, useAuthStore } from '../stores/authStore';

/** Holds a user id from the start to the end of a wipe. A missing session alone never deletes data. */
const PENDING_WIPE_KEY = 'pendingWipe';

/** Opens, switches and wipes the accounts on this device, one operation at a time. */
export class SessionManager {
  /** `account` is undefined until `restoreSession` has finished, and null while signed out. */
  readonly store = createStore<{ account?: Account | null }>(() => ({}));
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly secureStore: SecureStore,
    private readonly fileStore: FileStore,
    private readonly onError: (error: unknown) => void,
  ) {}

  restoreSession(): Promise<void> {
    return this.runSerially(async () => {
      await this.completePendingWipe().catch(this.onError);
      await this.activateSession(await readStoredSession(this.secureStore));
      void this.revokeTokens();
    });
  }

  closeSession(): Promise<void> {
    return this.runSerially(() => this.activateSession(null));
  }

  /** Another user's data stays under that user's id. Only `signOut` deletes it. */
  signIn({ token, user }: Schemas['SignedIn']): Promise<void> {
    return this.runSerially(async () => {
      const { account } = this.store.getState();
      const session = { token, userId: user.id };
      await this.completePendingWipe();
      await writeStoredSession(this.secureStore, session);
      if (account?.userId === user.id) useAuthStore.setState({ session, isExpired: false });
      else await this.activateSession(session, user);
    });
  }

  signOut(): Promise<void> {
    return this.runSerially(async () => {
      const { account } = this.store.getState();
      if (!account) return;
      await this.secureStore.setItem(PENDING_WIPE_KEY, account.userId);
      await this.activateSession(null);
      await this.completePendingWipe().finally(() => void this.revokeTokens());
    });
  }

  /** Revokes the tokens of past sign-outs that the server has not heard of yet. Never rejects. */
  revokeTokens(): Promise<void> {
    return revokePendingTokens(this.secureStore).catch(this.onError);
  }

  private async activateSession(session: AuthSession | null, profile?: Schemas['Profile']): Promise<void> {
    this.store.getState().account?.close();
    useAuthStore.setState({ session, isExpired: false });
    const account = session && (await openAccount(session.userId, this.fileStore, this.onError));
    if (profile) account?.queryClient.setQueryData(PROFILE_KEY, profile);
    this.store.setState({ account });
  }

  private async completePendingWipe(): Promise<void> {
    const userId = await this.secureStore.getItem(PENDING_WIPE_KEY);
    if (userId === null) return;
    const session = await readStoredSession(this.secureStore);
    if (session?.userId === userId) {
      await addPendingRevocation(this.secureStore, session.token);
      await deleteStoredSession(this.secureStore);
    }
    await new AccountStorage(userId).deleteAllValues();
    await this.fileStore.deleteDirectory(getAccountDirectory(userId));
    // The system also clears these files, so a failure must not leave the wipe pending and block sign-in.
    await this.fileStore.deleteTemporaryFiles().catch(this.onError);
    await this.secureStore.deleteItem(PENDING_WIPE_KEY);
  }
}
