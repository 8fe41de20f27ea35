import { focusManager, onlineManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { DocumentFiles } from './DocumentFiles';
import { LiveConnection } from './LiveConnection';
import { MutationQueue } from './MutationQueue';
import { applyToDocuments, applyToTrips, type Mutation, type QueueEntry } from './mutations';
import { observeOfflineQueries } from './offlineQueries';
import { createQueryClient } from './queryClient';
import { DOCUMENTS_KEY, OWN_TRIPS_KEY } from './queryKeys';
import { RefetchScheduler, type Resource } from './RefetchScheduler';
import { sendEntry } from './sendEntry';
import { AccountStorage } from './storage/AccountStorage';
import { QueryPersister } from './storage/QueryPersister';
import { formatAuthorization } from '../api/client';
import { type OwnTrip } from '../api/types';
import { type FileStore } from '../services/fileStore';
import { useAuthStore } from '../stores/authStore';

/** The cache, the mutation queue and the files of the signed-in user. */
export interface Account {
  userId: string;
  queryClient: QueryClient;
  queue: MutationQueue;
  files: DocumentFiles;
  /** Stops all requests, timers and storage writes. Stored data stays on the device. */
  close: () => void;
}

/** Returns null when the token has expired or belongs to another user. */
function findValidToken(userId: string): string | null {
  const { session, isExpired } = useAuthStore.getState();
  return session?.userId === userId && !isExpired ? session.token : null;
}

/** Resolves once the stored data is readable, without waiting for the network. */
export async function openAccount(
  userId: string,
  fileStore: FileStore,
  showError: (error: unknown) => void,
): Promise<Account> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const storage = new AccountStorage(userId);
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, storage, reportError);
  const scheduler = new RefetchScheduler(queryClient);
  const connection = new LiveConnection(scheduler);
  const queue = new MutationQueue({
    storage,
    canSend: () => !signal.aborted && findValidToken(userId) !== null,
    commitEntry,
    isTripPrivate,
    onError: reportError,
  });
  const files = new DocumentFiles({ userId, fileStore, queryClient, queue, signal, onError: reportError });

  function reportError(error: unknown): void {
    if (!signal.aborted) showError(error);
  }

  function isTripPrivate(tripId: string): boolean {
    const trips = queryClient.getQueryData<OwnTrip[]>(OWN_TRIPS_KEY);
    return trips?.find(({ id }) => id === tripId)?.visibility === 'private';
  }

  async function updateCachedList<Item>(
    queryKey: QueryKey,
    applyMutation: (items: Item[], mutation: Mutation) => Item[],
    mutation: Mutation,
  ): Promise<void> {
    const { data: items = [], dataUpdatedAt } = queryClient.getQueryState<Item[]>(queryKey) ?? {};
    const nextItems = applyMutation(items, mutation);
    if (nextItems === items) return;
    // A response that left the server before the write would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    if (signal.aborted) return;
    queryClient.setQueryData(queryKey, nextItems, { updatedAt: dataUpdatedAt });
    scheduler.scheduleRefetch(queryKey[0] as Resource);
  }

  async function commitEntry(entry: QueueEntry): Promise<void> {
    const result = await sendEntry(entry, {
      userId,
      authorization: formatAuthorization(findValidToken(userId) ?? ''),
      fileStore,
      signal,
      onUploadProgress: (fraction) => queue.store.setState({ upload: { entryId: entry.id, fraction } }),
    }).finally(() => queue.store.setState({ upload: null }));
    await updateCachedList(OWN_TRIPS_KEY, applyToTrips, result);
    await updateCachedList(DOCUMENTS_KEY, applyToDocuments, result);
    // The entry leaves the queue only after the stored cache has its result.
    await persister.waitForWrites();
  }

  function restartSynchronization(): void {
    const token = findValidToken(userId);
    if (token && onlineManager.isOnline() && focusManager.isFocused()) connection.connect(token);
    else connection.disconnect();
    void queue.sendEntries();
  }

  function handleStateChange(isAvailable: boolean): void {
    restartSynchronization();
    if (isAvailable) scheduler.scheduleFullRefetch();
  }

  await Promise.all([
    persister.restoreQueries(),
    queue.restoreEntries(),
    files.scanStoredFiles().catch(reportError),
  ]);
  const unsubscribeFunctions = [
    persister.subscribeToQueries(),
    files.subscribeToDocuments(),
    observeOfflineQueries(queryClient, userId),
    onlineManager.subscribe(handleStateChange),
    focusManager.subscribe(handleStateChange),
    useAuthStore.subscribe(() => handleStateChange(findValidToken(userId) !== null)),
  ];
  restartSynchronization();

  function closeAccount(): void {
    abortController.abort();
    storage.closeStorage();
    queue.cancelRetry();
    connection.disconnect();
    scheduler.stopRefetching();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    queryClient.clear();
  }

  return { userId, queryClient, queue, files, close: closeAccount };
}
