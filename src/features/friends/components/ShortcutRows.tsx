import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useInvites } from '../hooks/useInvites';

/** The rows that open Find from contacts and Invites. */
export function ShortcutRows(): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const inviteCount = useInvites().data?.length;
  return (
    <Group>
      <ListRow
        leading={<IconTile icon="book-outline" />}
        title={t('findFromContacts')}
        onPress={() => navigation.navigate('FindContacts')}
      />
      <ListRow
        leading={<IconTile icon="ticket-outline" />}
        title={t('invites')}
        subtitle={inviteCount ? t('openInviteCount', { count: inviteCount }) : undefined}
        onPress={() => navigation.navigate('Invites')}
      />
    </Group>
  );
}
