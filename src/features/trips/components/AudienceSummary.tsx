import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useCircle } from '../../friends/hooks/useCircles';
import { type Audience, VISIBILITY_ICONS } from '../audience';

export function AudienceSummary({ visibility, circleId }: Audience): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'visibility' });
  const circleName = useCircle(circleId)?.name;
  // A trip whose circle no longer exists is saved as private.
  const savedVisibility = visibility === 'circle' && circleName === undefined ? 'private' : visibility;
  return (
    <View style={styles.summary}>
      <Icon name={VISIBILITY_ICONS[savedVisibility]} size={16} color="textSecondary" />
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.text}>
        {t(`summary.${savedVisibility}`, { circleName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
