import { onlineManager, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';

import { createSerialExecutor } from './createSerialExecutor';
import { getDocumentDirectory, getDocumentFilePath } from './filePaths';
import { type MutationQueue } from './MutationQueue';
import { DOCUMENTS_KEY, OWN_TRIPS_KEY } from './queryKeys';
import { ApiError } from '../api/ApiError';
import { downloadFile } from '../api/fileTransfers';
import { type OwnTrip, type TripDocument } from '../api/types';
import { type FileStore } from '../services/fileStore';
import { compareStartDates, addDays, getToday } from '../utils/dates';

interface DocumentFilesOptions {
  userId: string;
  fileStore: FileStore;
  queryClient: QueryClient;
  queue: MutationQueue;
  /** Aborted when the account closes. */
  signal: AbortSignal;
  onError: (error: unknown) => void;
}

/** Downloads the original files of current and upcoming trips, and deletes those of deleted documents. */
export class DocumentFiles {
  /** Files found at start or seen with a document. A file that is copied but not yet enqueued is neither. */
  private readonly deletablePaths = new Set<string>();
  /** A list restored from storage may lack an unreadable shard, so it cannot prove a file unused. */
  private hasFetchedDocuments = false;
  private readonly runSerially = createSerialExecutor();

  constructor(private readonly options: DocumentFilesOptions) {}

  async scanStoredFiles(): Promise<void> {
    const directory = getDocumentDirectory(this.options.userId);
    const fileNames = await this.options.fileStore.listFileNames(directory);
    fileNames.forEach((fileName) => this.deletablePaths.add(`${directory}/${fileName}`));
  }

  /** Returns the unsubscribe function. */
  subscribeToDocuments(): () => void {
    const { queryClient, queue, onError } = this.options;
    const queryCache = queryClient.getQueryCache();
    const unsubscribeFromQueue = queue.store.subscribe(({ entries }, previousState) => {
      if (entries !== previousState.entries) this.deleteUnusedFiles().catch(onError);
    });
    const unsubscribeFromQueries = queryCache.subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
      const isDocumentList = event.query === queryCache.find({ queryKey: DOCUMENTS_KEY });
      if (!isDocumentList && event.query !== queryCache.find({ queryKey: OWN_TRIPS_KEY })) return;
      this.hasFetchedDocuments ||= isDocumentList;
      this.deleteUnusedFiles().catch(onError);
      this.runSerially(() => this.downloadUpcomingFiles()).catch(onError);
    });
    return () => {
      unsubscribeFromQueue();
      unsubscribeFromQueries();
    };
  }

  /** The query resolves to the file's local URI, after downloading it if the device has no copy. */
  getFileQuery(document: TripDocument): UseQueryOptions<string | null> {
    const { userId, fileStore, signal } = this.options;
    const filePath = getDocumentFilePath(userId, document);
    return {
      queryKey: ['files', filePath],
      async queryFn() {
        const uri = await fileStore.findFileUri(filePath);
        if (uri) return uri;
        const options = { signal, expectedByteCount: document.byteCount };
        await downloadFile(fileStore, `/documents/${document.id}/file`, filePath, options);
        return fileStore.findFileUri(filePath);
      },
      staleTime: Infinity,
      refetchOnReconnect: true,
      gcTime: 0,
    };
  }

  private getCachedDocuments(): TripDocument[] {
    return this.options.queryClient.getQueryData(DOCUMENTS_KEY) ?? [];
  }

  /** Returns the documents of the earliest trip first. */
  private listUpcomingDocuments(): TripDocument[] {
    // At the destination, the last day of a trip can still be running when the device's date has advanced.
    const yesterday = addDays(getToday(), -1);
    const documents = this.getCachedDocuments();
    const tripIds = new Set(documents.map((document) => document.tripId));
    return (this.options.queryClient.getQueryData<OwnTrip[]>(OWN_TRIPS_KEY) ?? [])
      .filter((trip) => trip.endDate >= yesterday && tripIds.has(trip.id))
      .sort(compareStartDates)
      .flatMap((trip) => documents.filter((document) => document.tripId === trip.id));
  }

  private async downloadUpcomingFiles(): Promise<void> {
    const { queryClient, signal } = this.options;
    for (const document of this.listUpcomingDocuments()) {
      if (signal.aborted || !onlineManager.isOnline()) return;
      try {
        await queryClient.query({ ...this.getFileQuery(document), retry: false });
      } catch (error) {
        // A failed request is repeated after the next refresh.
        if (!(error instanceof ApiError)) throw error;
      }
    }
  }

  private async deleteUnusedFiles(): Promise<void> {
    const { userId, fileStore, queue } = this.options;
    const queuedDocuments = queue.store
      .getState()
      .entries.flatMap(({ mutation }) => (mutation.kind === 'createDocument' ? mutation.document : []));
    const documents = [...this.getCachedDocuments(), ...queuedDocuments];
    const usedPaths = new Set(documents.map((document) => getDocumentFilePath(userId, document)));
    usedPaths.forEach((path) => this.deletablePaths.add(path));
    if (!this.hasFetchedDocuments) return;
    const unusedPaths = [...this.deletablePaths].filter((path) => !usedPaths.has(path));
    unusedPaths.forEach((path) => this.deletablePaths.delete(path));
    await Promise.all(unusedPaths.map((path) => fileStore.deleteFile(path)));
  }
}
