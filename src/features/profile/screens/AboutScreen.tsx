import Constants from 'expo-constants';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { showError } from '../../../components/messages';
import { Section } from '../../../components/Section';
import { StackScreen } from '../../../components/StackScreen';
import { useServices } from '../../../services/DeviceServices';

const CREDITS = [
  { name: 'cities', icon: 'business-outline', url: 'https://www.geonames.org' },
  { name: 'airports', icon: 'navigate-outline', url: 'https://ourairports.com' },
  { name: 'airlines', icon: 'airplane-outline', url: 'https://openflights.org' },
  { name: 'countries', icon: 'flag-outline', url: 'https://cldr.unicode.org' },
  { name: 'climate', icon: 'thermometer-outline', url: 'https://www.itu.int' },
  { name: 'forecasts', icon: 'partly-sunny-outline', url: 'https://open-meteo.com' },
  { name: 'map', icon: 'map-outline', url: 'https://www.naturalearthdata.com' },
  { name: 'typeface', icon: 'text-outline', url: 'https://github.com/googlefonts/dm-fonts' },
  { name: 'icons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { system } = useServices();
  return (
    <StackScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo height={56} />
        <AppText variant="sheetTitle" style={styles.name}>
          {t('common:appName')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <Section title={t('about.creditsTitle')}>
        <Group>
          {CREDITS.map(({ name, icon, url }) => (
            <ListRow
              key={name}
              role="link"
              leading={<IconTile icon={icon} />}
              title={t(`about.credits.${name}.title`)}
              subtitle={t(`about.credits.${name}.source`)}
              trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
              onPress={() => system.openUrl(url).catch(showError)}
            />
          ))}
        </Group>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 12 },
  name: { marginTop: 12 },
});
