import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasStatus } from '../../../api/ApiError';
import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { parseInviteCode } from '../inviteCode';
import { redeemInvite, type Redemption } from '../redemption';

export type InvitePreview = Schemas['InvitePreview'];

async function fetchInvitePreview(text: string): Promise<InvitePreview | null> {
  const code = parseInviteCode(text);
  if (code === null) return null;
  try {
    return await unwrapResponse(api.GET('/invites/{code}', { params: { path: { code } } }));
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

/** The data is null when `code` is malformed, unknown, used, revoked or expired. */
export function useInvitePreview(code: string): UseQueryResult<InvitePreview | null> {
  return useQuery({
    queryKey: ['invites', 'preview', code],
    queryFn: () => fetchInvitePreview(code),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useRedeemInvite(): UseMutationResult<Redemption, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) => redeemInvite(code),
    // A friendship changes most resources, and after a rejection the preview is out of date.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
