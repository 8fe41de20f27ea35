import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';

import { type ListMutation, useListMutation } from './useListMutation';
import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { showError } from '../../../components/messages';
import { useServices } from '../../../services/DeviceServices';
import { PERSISTED_QUERY } from '../../../sync/queryClient';

export type Invite = Schemas['OwnInvite'];

interface InviteSharing {
  isCreating: boolean;
  shareInvite: (invite: Invite) => void;
  /** Creates an invite, then opens the share sheet. */
  shareNewInvite: (onCreated?: (invite: Invite) => void) => void;
}

const INVITES_KEY = ['invites', 'list'];

export function useInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: INVITES_KEY,
    queryFn: () => unwrapResponse(api.GET('/invites')),
    // A cached list can be older than its invites' expiry times.
    select: (invites) => invites.filter((invite) => isFuture(invite.expiresAt)),
    ...PERSISTED_QUERY,
  });
}

export function useInviteSharing(): InviteSharing {
  const { t } = useTranslation('friends');
  const { system } = useServices();
  const creation = useListMutation({
    listKey: INVITES_KEY,
    sendRequest: () => unwrapResponse(api.POST('/invites')),
    updateList: (invites: Invite[], invite) => [
      invite,
      ...invites.filter(({ code }) => code !== invite.code),
    ],
  });

  function shareInvite({ url }: Invite): void {
    system.shareText(t('invites.shareMessage', { url })).catch(showError);
  }

  function shareNewInvite(onCreated?: (invite: Invite) => void): void {
    creation.mutate(undefined, {
      onSuccess(invite) {
        onCreated?.(invite);
        shareInvite(invite);
      },
    });
  }

  return { isCreating: creation.isPending, shareInvite, shareNewInvite };
}

export function useRevokeInvite(code: string): ListMutation<void> {
  return useListMutation({
    listKey: INVITES_KEY,
    sendRequest: () => unwrapResponse(api.DELETE('/invites/{code}', { params: { path: { code } } })),
    updateList: (invites: Invite[]) => invites.filter((invite) => invite.code !== code),
  });
}
