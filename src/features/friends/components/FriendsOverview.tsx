import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleCards } from './CircleCards';
import { CirclesSection } from './CirclesSection';
import { FriendRequests } from './FriendRequests';
import { InviteButton } from './InviteButton';
import { QueryPlaceholder } from './QueryPlaceholder';
import { ShortcutRows } from './ShortcutRows';
import { Group } from '../../../components/Group';
import { Section } from '../../../components/Section';
import { StatusMessage } from '../../../components/StatusMessage';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { useCircles } from '../hooks/useCircles';
import { useFriends } from '../hooks/useFriends';

/** Everything on the Friends tab above the friend rows. */
export function FriendsOverview(): ReactNode {
  const { t } = useTranslation('friends');
  const friends = useFriends();
  const hasCircles = Boolean(useCircles().data?.length);
  if (!friends.data) return <QueryPlaceholder query={friends} rowCount={6} />;

  const hasFriends = friends.data.length > 0;
  return (
    <>
      <SyncNotice />
      <FriendRequests />
      {!hasFriends && <NoFriendsMessage />}
      {(hasFriends || hasCircles) && (
        <CirclesSection renderCircles={(circles) => <CircleCards circles={circles} />} />
      )}
      {hasFriends ? (
        <Section title={t('friendCount', { count: friends.data.length })}>
          <ShortcutRows />
        </Section>
      ) : (
        <ShortcutRows />
      )}
    </>
  );
}

function NoFriendsMessage(): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'list' });
  return (
    <Group>
      <StatusMessage icon="people" title={t('emptyTitle')} message={t('emptyMessage')}>
        <InviteButton label={t('emptyAction')} />
      </StatusMessage>
    </Group>
  );
}
