import { type ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../components/Button';
import { useInviteSharing } from '../hooks/useInvites';

/** Creates an invite and opens the share sheet with its link. */
export function InviteButton(props: Pick<ButtonProps, 'label' | 'isCompact'>): ReactNode {
  const { isCreating, shareNewInvite } = useInviteSharing();
  return <Button icon="person-add" isLoading={isCreating} onPress={shareNewInvite} {...props} />;
}
