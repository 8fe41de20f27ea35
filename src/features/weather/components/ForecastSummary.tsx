import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { useUnits } from '../../profile/hooks/useProfile';
import { CONDITION_ICONS, formatTemperature } from '../weatherFormats';

interface ForecastSummaryProps {
  firstDay: Schemas['ForecastDay'];
  laterDays: Schemas['ForecastDay'][];
  /** False once the trip has begun, when `firstDay` is today at the destination. */
  isArrival: boolean;
}

export function ForecastSummary({ firstDay, laterDays, isArrival }: ForecastSummaryProps): ReactNode {
  const { t } = useTranslation('weather');
  const units = useUnits();
  return (
    <View style={styles.row}>
      <View style={styles.firstDay}>
        <AppText variant="label" color="onSolidSecondary">
          {isArrival ? t('onArrival', { weekday: formatDate(firstDay.date, 'shortWeekday') }) : t('today')}
        </AppText>
        <View style={styles.temperatures}>
          <AppText variant="screenTitle" color="onSolid">
            {formatTemperature(firstDay.highC, units)}
          </AppText>
          <AppText color="onSolidSecondary">/ {formatTemperature(firstDay.lowC, units)}</AppText>
        </View>
        <AppText variant="secondary" weight="medium" color="onSolid">
          {t(`condition.${firstDay.condition}`)}
        </AppText>
      </View>
      {laterDays.map((day) => {
        const temperature = formatTemperature(day.highC, units);
        const label = joinDetails(
          formatDate(day.date, 'weekday'),
          t(`condition.${day.condition}`),
          temperature,
        );
        return (
          <View key={day.date} accessible role="img" aria-label={label} style={styles.laterDay}>
            <AppText variant="secondary" color="onSolidSecondary" maxFontSizeMultiplier={1.3}>
              {formatDate(day.date, 'shortWeekday')}
            </AppText>
            <Icon name={CONDITION_ICONS[day.condition]} size={24} color="onSolid" />
            <AppText variant="secondary" weight="bold" color="onSolid" maxFontSizeMultiplier={1.3}>
              {temperature}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  firstDay: { flex: 1, gap: 2 },
  temperatures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  laterDay: { minWidth: 28, alignItems: 'center', gap: 3 },
});
