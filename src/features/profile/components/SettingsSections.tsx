import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscoverableSwitch } from './DiscoverableSwitch';
import { UnitsRow } from './UnitsRow';
import { type Profile } from '../../../api/types';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { PushPermissionPrompt } from '../../notifications/components/PushPermissionPrompt';
import { useOptimisticProfile, useUpdateProfile } from '../hooks/useUpdateProfile';

const NOTIFICATION_SETTINGS = [
  { name: 'notifyOverlaps', icon: 'sparkles', tone: 'overlap' },
  { name: 'notifyVisits', icon: 'home', tone: 'success' },
  { name: 'notifyFriendships', icon: 'person-add', tone: 'info' },
] as const;

export function SettingsSections({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const settings = useOptimisticProfile(profile);
  const { mutate: updateProfile } = useUpdateProfile();
  return (
    <>
      <Section title={t('notifications.title')}>
        <PushPermissionPrompt placement="profile" />
        <Group>
          {NOTIFICATION_SETTINGS.map(({ name, icon, tone }) => (
            <SwitchRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`notifications.${name}`)}
              isOn={settings[name]}
              onChange={(isOn) => updateProfile({ [name]: isOn })}
            />
          ))}
        </Group>
      </Section>
      <Section title={t('preferences.title')}>
        <Group>
          <UnitsRow value={settings.units} onChange={(units) => updateProfile({ units })} />
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title={t('subscription.title')}
            onPress={() => navigation.navigate('CalendarSubscription')}
          />
          <DiscoverableSwitch
            isOn={settings.isDiscoverable}
            onChange={(isDiscoverable) => updateProfile({ isDiscoverable })}
          />
        </Group>
      </Section>
    </>
  );
}
