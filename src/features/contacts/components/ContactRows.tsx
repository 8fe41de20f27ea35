import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ActionRow';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { joinLines } from '../../../utils/text';
import { type MatchItem } from '../contactItems';
import { type HashedContact } from '../hashContacts';
import { type ContactMatch } from '../matchContacts';

interface MatchRowProps {
  item: MatchItem;
  status: ContactMatch['status'];
  isSending: boolean;
  onAdd: (match: ContactMatch) => void;
}

export const MatchRow = memo(function MatchRow({ item, status, isSending, onAdd }: MatchRowProps) {
  const { t } = useTranslation(['contacts', 'friends']);
  const navigation = useNavigation();
  const { match, contactName } = item;
  const { userId, displayName: name, mutualFriendCount } = match;
  const isUnverified = match.matchedBy === 'phone';
  const subtitleLines = [
    (isUnverified || mutualFriendCount > 0) && t('friends:mutualFriendCount', { count: mutualFriendCount }),
    isUnverified && t('match.numberNotVerified'),
    contactName !== null && contactName !== name && t('match.savedAs', { name: contactName }),
  ];
  const rowProps = {
    leading: <Avatar person={{ id: userId, displayName: name }} />,
    title: name,
    subtitle: joinLines(...subtitleLines),
  };

  if (status === 'friend') {
    return (
      <ListRow
        {...rowProps}
        trailing={<Badge tone="success" label={t('match.friend')} />}
        onPress={() => navigation.navigate('Friend', { userId })}
      />
    );
  }
  return (
    <ActionRow {...rowProps}>
      {status === 'requested' ? (
        <Badge label={t('match.requested')} />
      ) : (
        <Button
          isCompact
          label={t('match.add')}
          accessibilityLabel={t('match.addLabel', { name })}
          isDisabled={isSending}
          onPress={() => onAdd(match)}
        />
      )}
    </ActionRow>
  );
});

interface InviteRowProps {
  contact: HashedContact;
  hasInvite: boolean;
  isDisabled: boolean;
  onInvite: (contactId: string) => void;
}

export function InviteRow({ contact, hasInvite, isDisabled, onInvite }: InviteRowProps): ReactNode {
  const { t } = useTranslation('contacts', { keyPrefix: 'invite' });
  const { id, name, address } = contact;
  return (
    <ActionRow
      leading={<IconTile icon="person" tone="neutral" />}
      title={name}
      subtitle={address === name ? undefined : address}
    >
      <Button
        variant={hasInvite ? 'neutral' : 'tonal'}
        isCompact
        label={t(hasInvite ? 'again' : 'action')}
        accessibilityLabel={t(hasInvite ? 'againLabel' : 'actionLabel', { name })}
        isDisabled={isDisabled}
        onPress={() => onInvite(id)}
      />
    </ActionRow>
  );
}
