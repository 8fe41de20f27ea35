import { useMutation, type UseMutationResult, useMutationState, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Profile, type Schemas } from '../../../api/types';
import { showError } from '../../../components/messages';
import { PROFILE_KEY } from '../../../sync/queryKeys';

export function useUpdateProfile(): UseMutationResult<Profile, unknown, Schemas['ProfileUpdate']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PROFILE_KEY,
    // Mutations in one scope run in order, so the last press of a switch is applied last.
    scope: { id: 'profile' },
    mutationFn: (changes) => unwrapResponse(api.PATCH('/me', { body: changes })),
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY, exact: true });
      queryClient.setQueryData(PROFILE_KEY, profile);
    },
    onError: showError,
  });
}

/** Applies the updates in flight to `profile`. They never enter the cache, so a failure needs no rollback. */
export function useOptimisticProfile(profile: Profile): Profile {
  const pendingChanges = useMutationState({
    filters: { mutationKey: PROFILE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return Object.assign({}, profile, ...pendingChanges);
}
