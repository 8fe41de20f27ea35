import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { type ScreenProps } from '../../../types/navigation';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { InviteButton } from '../components/InviteButton';
import { InviteCard } from '../components/InviteCard';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { useInvites, useInviteSharing } from '../hooks/useInvites';

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'invites' });
  const invites = useInvites();
  const refreshControl = useRefreshControl();
  const { shareInvite } = useInviteSharing();

  const header = (
    <View style={styles.header}>
      <SyncNotice />
      <Group>
        <ListRow
          leading={<IconTile icon="keypad-outline" />}
          title={t('enterCode')}
          subtitle={t('enterCodeHint')}
          onPress={() => navigation.navigate('EnterInvite')}
        />
      </Group>
      {Boolean(invites.data?.length) && (
        <Section title={t('open')}>
          <AppText variant="secondary" color="textSecondary" style={styles.rules}>
            {t('rules')}
          </AppText>
        </Section>
      )}
    </View>
  );
  const emptyMessage = (
    <View style={styles.emptyMessage}>
      <StatusMessage icon="ticket" title={t('emptyTitle')} message={t('rules')} />
    </View>
  );

  return (
    <StackScreen title={t('title')} isScrollable={false} footer={<InviteButton label={t('create')} />}>
      {/* FlashList would recycle a card, and its pending revocation, for another invite. */}
      <FlatList
        data={invites.data}
        keyExtractor={(invite) => invite.code}
        renderItem={({ item }) => <InviteCard invite={item} onShare={shareInvite} />}
        ListHeaderComponent={header}
        ListEmptyComponent={invites.data ? emptyMessage : <QueryPlaceholder query={invites} />}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  header: { gap: 10 },
  rules: { marginTop: -8 },
  emptyMessage: { flexGrow: 1, justifyContent: 'center' },
});
