import { useState } from 'react';

import { type Invite, useInviteSharing } from '../../friends/hooks/useInvites';

export interface ContactInvites {
  isCreating: boolean;
  hasInvite: (contactId: string) => boolean;
  inviteContact: (contactId: string) => void;
}

/** Creates one invite per contact, and shares the same one again on a second press. */
export function useContactInvites(): ContactInvites {
  const { isCreating, shareInvite, shareNewInvite } = useInviteSharing();
  const [invitesByContactId, setInvitesByContactId] = useState(new Map<string, Invite>());

  function inviteContact(contactId: string): void {
    const existingInvite = invitesByContactId.get(contactId);
    if (existingInvite) shareInvite(existingInvite);
    else
      shareNewInvite((invite) => setInvitesByContactId((invites) => new Map(invites).set(contactId, invite)));
  }

  return { isCreating, hasInvite: (contactId) => invitesByContactId.has(contactId), inviteContact };
}
