import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';

/** A mutation whose variable is an e-mail address. */
type EmailRequest = UseMutationResult<unknown, Error, string>;

export function useSendCode(): EmailRequest {
  return useMutation({ mutationFn: (email) => unwrapResponse(api.POST('/auth/code', { body: { email } })) });
}

/** Opens the confirmation screen on success. */
export function useJoinWaitlist(): EmailRequest {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST('/waitlist', { body: { email } })),
    onSuccess: (_response, email) =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'Welcome' }, { name: 'WaitlistConfirmation', params: { email } }],
      }),
  });
}
