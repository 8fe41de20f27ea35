import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from './AccountContext';
import { type Mutation, type QueueEntry } from './mutations';

export function useQueueEntries(): QueueEntry[] {
  return useStore(useAccount().queue.store, (state) => state.entries);
}

/** Returns the mutations that screens apply on top of the server's data. */
export function usePendingMutations(): Mutation[] {
  return useStore(
    useAccount().queue.store,
    useShallow((state) =>
      state.entries.filter((entry) => !entry.rejectionCode).map((entry) => entry.mutation),
    ),
  );
}
