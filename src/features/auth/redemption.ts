import { api, unwrapResponse } from '../../api/client';
import { type Schemas } from '../../api/types';
import { i18n } from '../../i18n/i18n';
import { getFirstName } from '../../utils/text';

export type Redemption = Schemas['InviteRedemption'];

const t = i18n.getFixedT(null, 'auth', 'redemption');

/** Pass `headers` to authorize the request before the session is active. */
export function redeemInvite(code: string, headers?: { Authorization: string }): Promise<Redemption> {
  return unwrapResponse(api.POST('/invites/{code}/redeem', { params: { path: { code } }, headers }));
}

export function describeRedemption({ outcome, inviterName }: Redemption): { title: string; message: string } {
  const name = getFirstName(inviterName ?? '');
  return { title: t(`${outcome}.title`, { name }), message: t(`${outcome}.message`, { name }) };
}
