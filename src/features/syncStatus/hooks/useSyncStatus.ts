import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { isTransientError } from '../../../api/ApiError';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import { useAuthStore } from '../../../stores/authStore';
import { useAccount } from '../../../sync/AccountContext';
import { getFriendTripsQuery } from '../../../sync/offlineQueries';
import { useIsOnline } from '../../../sync/useIsOnline';
import { useQueueEntries } from '../../../sync/useQueueEntries';

/** A save or a refresh that finishes sooner shows no notice. */
const SLOW_REQUEST_MS = 4000;

export interface SyncStatus {
  connection: 'online' | 'slow' | 'unreachable' | 'offline';
  isExpired: boolean;
  /** When friends' trips were last fetched, or 0 if they never were. */
  updatedAt: number;
  pendingCount: number;
  rejectedCount: number;
}

function useConnection(): Pick<SyncStatus, 'connection' | 'updatedAt'> {
  const isOnline = useIsOnline();
  const query = useQuery({ ...getFriendTripsQuery(useAccount().userId), enabled: false });
  const isSlow = useDelayedFlag(query.isFetching, SLOW_REQUEST_MS);
  const updatedAt = query.dataUpdatedAt;
  if (!isOnline) return { connection: 'offline', updatedAt };
  if (isTransientError(query.error)) return { connection: 'unreachable', updatedAt };
  return { connection: isSlow ? 'slow' : 'online', updatedAt };
}

/** Returns null while there is nothing to report. */
export function useSyncStatus(): SyncStatus | null {
  const { connection, updatedAt } = useConnection();
  const isExpired = useAuthStore((state) => state.isExpired);
  const entries = useQueueEntries();
  const unreadableCount = useStore(useAccount().queue.store, (state) => state.unreadableNames.length);
  const pendingCount = entries.filter((entry) => !entry.rejectionCode).length;
  const rejectedCount = entries.length - pendingCount + unreadableCount;
  const hasProblem = connection !== 'online' || isExpired || rejectedCount > 0;
  // Waiting entries that were once shown stay shown until the queue is empty, also after reconnecting.
  const isQueueShown = useDelayedFlag(pendingCount > 0, hasProblem ? 0 : SLOW_REQUEST_MS);
  if (!hasProblem && !isQueueShown) return null;
  return { connection, isExpired, updatedAt, pendingCount, rejectedCount };
}
