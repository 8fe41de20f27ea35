import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { offlineQueries } from '../../../sync/offlineQueries';
import { useIsOnline } from '../../../sync/useIsOnline';

export type Notification = Schemas['Notification'];

export function useNotifications(): UseQueryResult<Notification[]> {
  return useQuery(offlineQueries.notifications);
}

export function useUnreadIds(): string[] {
  const { data } = useNotifications();
  return useMemo(() => (data ?? []).filter(({ isRead }) => !isRead).map(({ id }) => id), [data]);
}

/**
 * Marks the notifications as read while the calling screen is focused. Returns the ids that were unread at
 * any time since it mounted, so that their rows stay highlighted until the user leaves.
 */
export function useMarkReadOnFocus(): ReadonlySet<string> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadIds = useUnreadIds();
  const [highlightedIds, setHighlightedIds] = useState(() => new Set(unreadIds));
  if (unreadIds.some((id) => !highlightedIds.has(id))) {
    setHighlightedIds(new Set([...highlightedIds, ...unreadIds]));
  }

  // A failure needs no message: the notifications stay unread, and the next visit sends them again.
  const { mutate: markRead } = useMutation({
    mutationFn: (ids: string[]) => unwrapResponse(api.POST('/notifications/read', { body: { ids } })),
    onSuccess: (_, ids) =>
      queryClient.setQueryData<Notification[]>(offlineQueries.notifications.queryKey, (items) =>
        items?.map((item) => (ids.includes(item.id) ? { ...item, isRead: true } : item)),
      ),
  });
  useEffect(() => {
    if (isFocused && isOnline && unreadIds.length > 0) markRead(unreadIds);
  }, [isFocused, isOnline, unreadIds, markRead]);

  return highlightedIds;
}
