import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { type AccountStorage } from './AccountStorage';
import { type Mutation, type QueueEntry } from './mutations';
import { ApiError, hasStatus } from '../api/ApiError';
import { CodedError } from '../utils/CodedError';

const STORAGE_NAME = 'queue';
const MAX_RETRY_DELAY_MS = 60_000;

export interface QueueState {
  entries: QueueEntry[];
  /** The upload in flight, with its sent fraction from 0 to 1. */
  upload: { entryId: string; fraction: number } | null;
}

interface QueueOptions {
  storage: AccountStorage;
  /** Sends `entry` and stores the server's answer in the query cache. */
  commitEntry: (entry: QueueEntry) => Promise<void>;
  onError: (error: unknown) => void;
}

/** A persisted FIFO queue of trip and document writes, with one request in flight. */
export class MutationQueue {
  readonly store = createStore<QueueState>(() => ({ entries: [], upload: null }));
  private lastWrite: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isSending = false;
  private isStopped = false;

  constructor(private readonly options: QueueOptions) {}

  async restoreEntries(): Promise<void> {
    this.store.setState({
      entries: (await this.options.storage.readValue<QueueEntry[]>(STORAGE_NAME)) ?? [],
    });
  }

  /** Resolves once the entry is on disk. */
  async enqueueMutation(mutation: Mutation, label: string): Promise<void> {
    await this.updateEntries((entries) => [...entries, { id: randomUUID(), label, mutation }]);
    void this.sendEntries();
  }

  /** Replaces a rejected entry at its index, so that the entries that depend on it still follow it. */
  async correctEntry(entryId: string, mutation: Mutation, label: string): Promise<void> {
    await this.replaceEntry(entryId, { id: randomUUID(), label, mutation });
    void this.sendEntries();
  }

  async discardEntry(entryId: string): Promise<void> {
    await this.updateEntries((entries) => entries.filter(({ id }) => id !== entryId));
  }

  async sendEntries(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.processEntry(entry);
        this.failureCount = 0;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) this.options.onError(error);
      if (!hasStatus(error, 401)) this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private findNextEntry(): QueueEntry | undefined {
    return this.isStopped ? undefined : this.store.getState().entries.find((entry) => !entry.rejectionCode);
  }

  private async processEntry(entry: QueueEntry): Promise<void> {
    try {
      await this.options.commitEntry(entry);
    } catch (error) {
      if (!(error instanceof CodedError) || error.code === 'storage_write_failed') throw error;
      if (hasStatus(error, 401) || (error instanceof ApiError && error.isTransient)) throw error;
      this.options.onError(error);
      if (!hasStatus(error, 403) && !hasStatus(error, 404)) {
        return this.replaceEntry(entry.id, { ...entry, rejectionCode: error.code });
      }
    }
    return this.discardEntry(entry.id);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(1000 * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.sendEntries(), delayMs);
  }

  private replaceEntry(entryId: string, replacement: QueueEntry): Promise<void> {
    return this.updateEntries((entries) =>
      entries.map((entry) => (entry.id === entryId ? replacement : entry)),
    );
  }

  /** Runs updates one at a time, and changes the store only after the storage write succeeded. */
  private updateEntries(getNextEntries: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
    const write = this.lastWrite.then(async () => {
      if (this.isStopped) return;
      const entries = getNextEntries(this.store.getState().entries);
      await this.options.storage.writeValue(STORAGE_NAME, entries);
      this.store.setState({ entries });
    });
    this.lastWrite = Promise.allSettled([write]);
    return write;
  }
}
