import { FlashList } from '@shopify/flash-list';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { GroupItem } from '../../../components/Group';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { useNow } from '../../../hooks/useNow';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { type ScreenProps } from '../../../types/navigation';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { NotificationRow } from '../components/NotificationRow';
import { useMarkReadOnFocus, useNotifications } from '../hooks/useNotifications';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation('notifications');
  const { data: notifications, error, refetch } = useNotifications();
  const highlightedIds = useMarkReadOnFocus();
  const refreshControl = useRefreshControl();
  const nowMs = useNow();

  if (!notifications) {
    return (
      <PlaceholderScreen
        title={t('title')}
        skeleton={<Skeleton shape="row" count={5} />}
        error={error}
        onRetry={refetch}
      />
    );
  }

  if (notifications.length === 0) {
    return (
      <StackScreen title={t('title')} isCentered refreshControl={refreshControl}>
        <SyncNotice />
        <StatusMessage icon="notifications" title={t('empty.title')} message={t('empty.message')}>
          <Button variant="tonal" label={t('empty.action')} onPress={navigation.goBack} />
        </StatusMessage>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <SyncNotice style={styles.notice} />
      <FlashList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === notifications.length - 1}>
            <NotificationRow notification={item} isHighlighted={highlightedIds.has(item.id)} nowMs={nowMs} />
          </GroupItem>
        )}
        // By default the list keeps its first row in place, which would hide a new notification above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 20 },
});
