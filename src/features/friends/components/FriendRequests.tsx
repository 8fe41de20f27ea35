import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ActionRow';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CollapsibleGroup } from '../../../components/CollapsibleGroup';
import { confirmAction } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { showSuccess } from '../../../components/messages';
import { getFirstName, joinLines } from '../../../utils/text';
import { type FriendRequest, useAnswerFriendRequest, useFriendRequests } from '../hooks/useFriendRequests';

/** The incoming friend requests. Renders nothing when there are none. */
export function FriendRequests(): ReactNode {
  const { data: requests } = useFriendRequests();
  if (!requests?.length) return null;
  return (
    <CollapsibleGroup>
      {requests.map((request) => (
        <RequestRow key={request.userId} request={request} />
      ))}
    </CollapsibleGroup>
  );
}

function RequestRow({ request }: { request: FriendRequest }): ReactNode {
  const { t } = useTranslation('friends');
  const { userId, displayName: name, mutualFriendCount } = request;
  const answer = useAnswerFriendRequest(userId);
  const subtitle = joinLines(
    t('request.subtitle'),
    mutualFriendCount > 0 && t('mutualFriendCount', { count: mutualFriendCount }),
  );

  function acceptRequest(): void {
    answer.mutate('accept', {
      onSuccess: () => showSuccess(t('request.accepted', { name: getFirstName(name) })),
    });
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'person-remove',
      title: t('request.declineTitle'),
      message: t('request.declineMessage', { name }),
      confirmLabel: t('request.decline'),
    });
    if (isConfirmed) answer.mutate('decline');
  }

  return (
    <ActionRow
      leading={<Avatar person={{ id: userId, displayName: name }} />}
      title={name}
      subtitle={subtitle}
    >
      <Button
        variant="tonal"
        isCompact
        label={t('request.accept')}
        accessibilityLabel={t('request.acceptLabel', { name })}
        isDisabled={answer.isPending}
        onPress={acceptRequest}
      />
      <IconButton
        variant="plain"
        icon="close"
        color="textSecondary"
        accessibilityLabel={t('request.declineLabel', { name })}
        onPress={confirmDecline}
      />
    </ActionRow>
  );
}
