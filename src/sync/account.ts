import { focusManager, onlineManager, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { AccountStorage } from './AccountStorage';
import { LiveConnection } from './LiveConnection';
import { MutationQueue } from './MutationQueue';
import { applyToDocuments, applyToTrips, type QueueEntry } from './mutations';
import { createQueryClient } from './queryClient';
import { DOCUMENTS_KEY, OWN_TRIPS_KEY } from './queryKeys';
import { persistQuery, restoreQueries, subscribeToPersistedQueries } from './queryPersistence';
import { RefetchScheduler } from './RefetchScheduler';
import { sendEntry } from './sendEntry';
import { type OwnTrip, type TripDocument } from '../api/types';
import { type FileStore } from '../services/fileStore';
import { useAuthStore } from '../stores/authStore';

/** The cache and the mutation queue of the signed-in user. */
export interface Account {
  userId: string;
  queryClient: QueryClient;
  queue: MutationQueue;
  storage: AccountStorage;
  close: () => void;
}

export async function openAccount(
  userId: string,
  fileStore: FileStore,
  onError: (error: unknown) => void,
): Promise<Account> {
  const storage = new AccountStorage(userId);
  const queryClient = createQueryClient();
  const queue = new MutationQueue({ storage, commitEntry, onError });

  async function updateCachedList<Item>(
    queryKey: QueryKey,
    update: (items: Item[]) => Item[],
  ): Promise<void> {
    // A response that left the server before the write would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Item[]>(queryKey, (items = []) => update(items));
    await persistQuery(queryClient, storage, queryKey);
    void queryClient.invalidateQueries({ queryKey: queryKey.slice(0, 1) });
  }

  async function commitEntry(entry: QueueEntry): Promise<void> {
    const result = await sendEntry(entry, {
      userId,
      fileStore,
      onUploadProgress: (fraction) => queue.store.setState({ upload: { entryId: entry.id, fraction } }),
    }).finally(() => queue.store.setState({ upload: null }));
    await updateCachedList<OwnTrip>(OWN_TRIPS_KEY, (trips) => applyToTrips(trips, result));
    await updateCachedList<TripDocument>(DOCUMENTS_KEY, (documents) => applyToDocuments(documents, result));
  }

  await Promise.all([restoreQueries(queryClient, storage), queue.restoreEntries()]);
  const unsubscribeFunctions = [
    subscribeToPersistedQueries(queryClient, storage, onError),
    onlineManager.subscribe(() => void queue.sendEntries()),
    focusManager.subscribe(() => void queue.sendEntries()),
    useAuthStore.subscribe(({ isExpired }) => isExpired || void queue.sendEntries()),
  ];
  void queue.sendEntries();
  const scheduler = new RefetchScheduler(queryClient);
  const connection = new LiveConnection(scheduler);
  const { session } = useAuthStore.getState();
  if (session) connection.connect(session.token);

  function closeAccount(): void {
    connection.disconnect();
    scheduler.stopRefetching();
    queue.stopSending();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    queryClient.clear();
  }

  return { userId, queryClient, queue, storage, close: closeAccount };
}
