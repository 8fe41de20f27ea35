import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showError } from '../../../components/messages';

const STORAGE_KEY = 'isPushPromptDismissed';
const DISMISSAL_KEY = ['push', STORAGE_KEY];

interface PromptDismissal {
  /** Undefined until the stored value has been read. */
  isDismissed: boolean | undefined;
  dismissPrompt: () => void;
}

/** Stores the user's "Not now" per device, which is also the scope of the permission. */
export function usePromptDismissal(): PromptDismissal {
  const queryClient = useQueryClient();
  const { data: isDismissed } = useQuery({
    queryKey: DISMISSAL_KEY,
    queryFn: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
  });
  const { mutate } = useMutation({
    mutationFn: () => AsyncStorage.setItem(STORAGE_KEY, 'true'),
    onSuccess: () => queryClient.setQueryData(DISMISSAL_KEY, true),
    onError: showError,
  });
  return { isDismissed, dismissPrompt: () => mutate() };
}
