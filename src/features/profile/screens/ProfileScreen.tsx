import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { TabScreen } from '../../../components/TabScreen';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { AccountSection } from '../components/AccountSection';
import { ProfileHeader } from '../components/ProfileHeader';
import { SettingsSections } from '../components/SettingsSections';
import { TravelTotalsCard } from '../components/TravelTotalsCard';
import { useProfile } from '../hooks/useProfile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { data: profile, error, refetch } = useProfile();
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton shape="card" count={4} />
  );
  return (
    <TabScreen>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}
      >
        {profile ? <ProfileHeader profile={profile} /> : placeholder}
        <SyncNotice />
        {profile && <TravelTotalsCard />}
        {profile && <SettingsSections profile={profile} />}
        <AccountSection />
        {profile && (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('account.signedInAs', { email: profile.email })}
          </AppText>
        )}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 } });
