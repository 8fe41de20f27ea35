import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { getBackoffDelayMs } from './backoff';
import { createSerialExecutor } from './createSerialExecutor';
import { type Mutation, type QueueEntry } from './mutations';
import {
  applyLaterAudience,
  extractAudienceChange,
  listDependentEntries,
  listSendableEntries,
  removeCommittedEntry,
} from './queueRules';
import { type AccountStorage } from './storage/AccountStorage';
import { ApiError, hasStatus } from '../api/ApiError';
import { CodedError } from '../utils/CodedError';

const NAME_PREFIX = 'queue/';
const MAX_RETRY_AFTER_SECONDS = 3600;

interface QueueState {
  entries: QueueEntry[];
  /** The mutations that screens apply on top of the server's data. */
  pendingMutations: Mutation[];
  /** The storage names of entries that are corrupt or were written by a newer version of the app. */
  unreadableNames: string[];
  /** The upload in flight, with its sent fraction from 0 to 1. */
  upload: { entryId: string; fraction: number } | null;
}

interface QueueOptions {
  storage: AccountStorage;
  /** False while the account has no valid token. */
  canSend: () => boolean;
  /** Sends `entry` and stores the server's answer in the query cache. */
  commitEntry: (entry: QueueEntry) => Promise<void>;
  /** Whether the trip is private on the server, as far as the cache knows. */
  isTripPrivate: (tripId: string) => boolean;
  onError: (error: unknown) => void;
}

/** Whether sending the same entry again would fail in the same way. */
function isRejection(error: unknown): error is CodedError {
  if (error instanceof ApiError) return !error.isTransient && error.status !== 401;
  return error instanceof CodedError && error.code === 'file_missing';
}

/** A persisted FIFO queue of trip and document writes, with one request in flight. */
export class MutationQueue {
  readonly store = createStore<QueueState>(() => ({
    entries: [],
    pendingMutations: [],
    unreadableNames: [],
    upload: null,
  }));
  private readonly runSerially = createSerialExecutor();
  private lastSequence = 0;
  private currentAttempt: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRateLimited = false;

  constructor(private readonly options: QueueOptions) {}

  async restoreEntries(): Promise<void> {
    const { values, unreadableNames } = await this.options.storage.readValues<QueueEntry>(
      NAME_PREFIX,
      (entry) => 'kind' in entry.mutation,
    );
    const names = [...values.keys(), ...unreadableNames];
    this.lastSequence = Math.max(0, ...names.map((name) => Number(name.slice(NAME_PREFIX.length)) || 0));
    this.store.setState({ unreadableNames });
    this.publishEntries([...values.values()].sort((first, second) => first.sequence - second.sequence));
  }

  isEmpty(): boolean {
    const { entries, unreadableNames } = this.store.getState();
    return entries.length === 0 && unreadableNames.length === 0;
  }

  /** Resolves once the entry is on disk. */
  async enqueueMutation(mutation: Mutation, label: string): Promise<void> {
    await this.updateEntries((entries) => [...entries, this.createEntry(mutation, label)]);
    void this.sendEntries();
  }

  /** Replaces a rejected entry at its index, so that the entries that depend on it still follow it. */
  async correctEntry(entryId: string, mutation: Mutation, label: string): Promise<void> {
    await this.updateEntries((entries) => {
      const correction = this.createEntry(mutation, label);
      if (!entries.some(({ id }) => id === entryId)) return [...entries, correction];
      return entries.map((entry) =>
        entry.id === entryId ? { ...correction, sequence: entry.sequence } : entry,
      );
    });
    void this.sendEntries();
  }

  /** Removes the entry together with the entries that depend on it. */
  async discardEntry(entryId: string): Promise<void> {
    await this.updateEntries((entries) => {
      const discardedEntries = entries
        .filter(({ id }) => id === entryId)
        .flatMap((entry) => [entry, ...listDependentEntries(entries, entry)]);
      return entries.filter((entry) => !discardedEntries.includes(entry));
    });
    void this.sendEntries();
  }

  async discardUnreadableEntries(): Promise<void> {
    for (const name of this.store.getState().unreadableNames) await this.options.storage.deleteValue(name);
    this.store.setState({ unreadableNames: [] });
  }

  /**
   * Sends the waiting entries without waiting for the backoff, though never before a Retry-After has
   * elapsed. Resolves when they are all sent or one has failed, and never rejects.
   */
  sendEntries(): Promise<void> {
    this.failureCount = 0;
    return this.startAttempt();
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private async startAttempt(): Promise<void> {
    if (!this.currentAttempt && this.findNextEntry()) this.currentAttempt = this.runAttempt();
    await this.currentAttempt;
  }

  private async runAttempt(): Promise<void> {
    this.cancelRetry();
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.processEntry(entry);
        this.failureCount = 0;
      }
    } catch (error) {
      if (!(error instanceof ApiError)) this.options.onError(error);
      this.scheduleRetry(error instanceof ApiError ? error.retryAfterSeconds : null);
    }
    this.currentAttempt = null;
  }

  private findNextEntry(): QueueEntry | undefined {
    if (this.isRateLimited || !this.options.canSend()) return undefined;
    return listSendableEntries(this.store.getState().entries)[0];
  }

  private async processEntry(entry: QueueEntry): Promise<void> {
    const mutation = applyLaterAudience(this.store.getState().entries, entry);
    try {
      await this.options.commitEntry({ ...entry, mutation });
    } catch (error) {
      if (!isRejection(error)) throw error;
      return this.rejectEntry(entry, error);
    }
    return this.updateEntries((entries) => removeCommittedEntry(entries, entry));
  }

  private async rejectEntry(rejectedEntry: QueueEntry, error: CodedError): Promise<void> {
    const { id, label, mutation } = rejectedEntry;
    const isDropped = hasStatus(error, 403) || hasStatus(error, 404);
    const isShared = !isDropped && !this.options.isTripPrivate(mutation.tripId);
    await this.updateEntries((entries) => {
      const audienceChange = isShared && extractAudienceChange(entries, rejectedEntry);
      const nextEntries = entries.map((entry) =>
        entry.id === id ? { ...entry, rejectionCode: error.code, isDropped } : entry,
      );
      return audienceChange ? [...nextEntries, this.createEntry(audienceChange, label)] : nextEntries;
    });
    this.options.onError(error);
  }

  private scheduleRetry(retryAfterSeconds: number | null): void {
    if (!this.options.canSend()) return;
    const retryAfterMs = Math.min(retryAfterSeconds ?? 0, MAX_RETRY_AFTER_SECONDS) * 1000;
    const delayMs = Math.max(retryAfterMs, getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
    this.isRateLimited = retryAfterMs > 0;
    this.retryTimer = setTimeout(() => {
      this.isRateLimited = false;
      void this.startAttempt();
    }, delayMs);
  }

  private createEntry(mutation: Mutation, label: string): QueueEntry {
    this.lastSequence += 1;
    return { id: randomUUID(), sequence: this.lastSequence, label, mutation };
  }

  /** Runs updates one at a time, and changes the store only after the storage writes succeeded. */
  private updateEntries(getNextEntries: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
    return this.runSerially(async () => {
      const { entries } = this.store.getState();
      const nextEntries = getNextEntries(entries);
      await this.writeDifference(entries, nextEntries);
      this.publishEntries(nextEntries);
    });
  }

  /**
   * Writes before it deletes, and goes from the last entry to the first. If the app is killed partway,
   * the entry that caused the update is still stored, and processing it again completes the update.
   */
  private async writeDifference(entries: QueueEntry[], nextEntries: QueueEntry[]): Promise<void> {
    const { storage } = this.options;
    const storedEntries = new Set(entries);
    const nextSequences = new Set(nextEntries.map(({ sequence }) => sequence));
    for (const entry of [...nextEntries].reverse()) {
      if (!storedEntries.has(entry)) await storage.writeValue(NAME_PREFIX + entry.sequence, entry);
    }
    for (const { sequence } of [...entries].reverse()) {
      if (!nextSequences.has(sequence)) await storage.deleteValue(NAME_PREFIX + sequence);
    }
  }

  private publishEntries(entries: QueueEntry[]): void {
    const pendingMutations = listSendableEntries(entries).map((entry) => entry.mutation);
    this.store.setState({ entries, pendingMutations });
  }
}
