import { useAccount } from './AccountContext';
import { type Mutation, type QueueEntry } from './mutations';
import { useScreenStore } from '../hooks/useScreenStore';

export function useQueueEntries(): QueueEntry[] {
  return useScreenStore(useAccount().queue.store, (state) => state.entries);
}

/** Returns the mutations that screens apply on top of the server's data. */
export function usePendingMutations(): Mutation[] {
  return useScreenStore(useAccount().queue.store, (state) => state.pendingMutations);
}
