import { useStore } from 'zustand';

import { useAccount } from './AccountContext';
import { type Mutation, type QueueEntry } from './mutations';

export function useQueueEntries(): QueueEntry[] {
  return useStore(useAccount().queue.store, (state) => state.entries);
}

/** Returns the mutations that screens apply on top of the server's data. */
export function usePendingMutations(): Mutation[] {
  return useStore(useAccount().queue.store, (state) => state.pendingMutations);
}
