import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { showSuccess } from '../../../components/messages';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { CalendarLinkCard } from '../components/CalendarLinkCard';
import { useCalendarFeed, useSetCalendarFeedEnabled } from '../hooks/useCalendarFeed';

export function CalendarSubscriptionScreen(): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'subscription' });
  const { data: feed, error, refetch } = useCalendarFeed();
  const { mutate: setFeedEnabled, isPending } = useSetCalendarFeedEnabled();

  async function revokeLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'unlink',
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revokeConfirm'),
    });
    if (isConfirmed) setFeedEnabled(false, { onSuccess: () => showSuccess(t('revoked')) });
  }

  if (!feed) {
    return (
      <PlaceholderScreen
        title={t('screenTitle')}
        skeleton={<Skeleton shape="card" />}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const footer = feed.url ? (
    <Button variant="destructiveText" label={t('revoke')} isLoading={isPending} onPress={revokeLink} />
  ) : (
    <Button icon="link" label={t('create')} isLoading={isPending} onPress={() => setFeedEnabled(true)} />
  );
  return (
    <StackScreen title={t('screenTitle')} footer={footer}>
      <SyncNotice />
      {feed.url ? (
        <CalendarLinkCard url={feed.url} />
      ) : (
        <StatusMessage icon="calendar" title={t('offTitle')} message={t('offMessage')} />
      )}
      <Group>
        <ListRow
          leading={<IconTile icon="eye-outline" tone="violet" />}
          title={t('exposure')}
          subtitle={t('exposureDetail')}
        />
        <ListRow
          leading={<IconTile icon="lock-closed-outline" tone="success" />}
          title={t('exclusions')}
          subtitle={t('exclusionsDetail')}
        />
      </Group>
    </StackScreen>
  );
}
