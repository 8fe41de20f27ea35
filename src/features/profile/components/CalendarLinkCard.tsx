import { useMutation } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { copyText, showError } from '../../../components/messages';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useServices } from '../../../services/DeviceServices';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';

export function CalendarLinkCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'subscription' });
  const styles = useStyles();
  const { system } = useServices();
  const openCalendarApp = useMutation({
    mutationFn: () => system.openUrl(url.replace(/^https?:/, 'webcal:')),
  });
  return (
    <Section title={t('link')} badge={{ label: t('on'), tone: 'success', icon: 'checkmark-circle' }}>
      <View style={styles.card}>
        <AppText selectable variant="secondary" weight="medium" style={styles.url}>
          {url}
        </AppText>
        <View style={styles.buttonRow}>
          <Button
            variant="tonal"
            isCompact
            icon="copy-outline"
            label={t('copy')}
            onPress={() => copyText(url).catch(showError)}
            style={styles.rowButton}
          />
          <Button
            variant="tonal"
            isCompact
            icon="share-outline"
            label={t('share')}
            onPress={() => system.shareText(url).catch(showError)}
            style={styles.rowButton}
          />
        </View>
        <Button icon="calendar-outline" label={t('subscribe')} onPress={openCalendarApp.mutate} />
        {openCalendarApp.isError && (
          <Notice tone="info" icon="information-circle" message={t('noCalendarApp')} />
        )}
      </View>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 10, padding: 14, borderRadius: radii.group, backgroundColor: colors.surface },
  url: { padding: 12, borderRadius: 12, backgroundColor: colors.background },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  rowButton: { flexGrow: 1 },
}));
