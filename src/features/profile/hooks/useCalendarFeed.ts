import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { showError } from '../../../components/messages';

type CalendarFeed = Schemas['CalendarFeed'];

const CALENDAR_FEED_KEY = ['profile', 'calendarFeed'];

/** The URL is a credential, so this query is not persisted. */
export function useCalendarFeed(): UseQueryResult<CalendarFeed> {
  return useQuery({
    queryKey: CALENDAR_FEED_KEY,
    queryFn: () => unwrapResponse(api.GET('/me/calendar-feed')),
  });
}

async function setCalendarFeedEnabled(isEnabled: boolean): Promise<CalendarFeed> {
  if (isEnabled) return unwrapResponse(api.POST('/me/calendar-feed'));
  await unwrapResponse(api.DELETE('/me/calendar-feed'));
  return { url: null };
}

export function useSetCalendarFeedEnabled(): UseMutationResult<CalendarFeed, unknown, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: setCalendarFeedEnabled,
    onSuccess: (feed) => queryClient.setQueryData(CALENDAR_FEED_KEY, feed),
    onError: showError,
  });
}
