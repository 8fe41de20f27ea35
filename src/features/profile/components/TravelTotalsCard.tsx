import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { computeTravelTotals } from '../travelTotals';

const TOTAL_NAMES = ['tripCount', 'countryCount', 'dayCount'] as const;

export function TravelTotalsCard(): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'totals' });
  const styles = useStyles();
  const { trips, isLoading, error } = useOwnTrips();
  const totals = useMemo(() => computeTravelTotals(trips), [trips]);
  return (
    <View style={styles.card}>
      {TOTAL_NAMES.map((name) => {
        const valueText = isLoading || error ? t('unknown') : totals[name].toLocaleString();
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${t(name)}: ${valueText}`}
            style={styles.total}
          >
            <AppText variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {t(name)}
            </AppText>
            <AppText variant="cardTitle">{valueText}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    paddingVertical: 13,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  total: { flex: 1, alignItems: 'center', gap: 2 },
}));
