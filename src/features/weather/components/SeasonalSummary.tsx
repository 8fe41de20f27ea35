import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormats';
import { useUnits } from '../../profile/hooks/useProfile';
import { formatRainfall, formatTemperature } from '../weatherFormats';

const MIN_BAR_HEIGHT = 12;
const MAX_BAR_HEIGHT = 48;
// Keeps the bars of a tropical city nearly level, instead of stretching a 2 °C range to the full height.
const MIN_TEMPERATURE_SPAN_C = 12;

interface SeasonalSummaryProps {
  seasonal: Schemas['SeasonalWeather'];
  isBeyondForecastRange: boolean;
}

function formatMonth(month: number, style: 'month' | 'shortMonth'): string {
  return formatDate(`2000-${String(month).padStart(2, '0')}-01`, style);
}

export function SeasonalSummary({ seasonal, isBeyondForecastRange }: SeasonalSummaryProps): ReactNode {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  const units = useUnits();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label" color="onSolidSecondary">
            {t('typical', { month: formatMonth(seasonal.month, 'month') })}
          </AppText>
          <AppText variant="sheetTitle" color="onSolid">
            {t('around', { temperature: formatTemperature(seasonal.meanC, units) })}
          </AppText>
          <AppText variant="secondary" color="onSolid">
            {formatRainfall(seasonal.precipitationMm, units)}
          </AppText>
        </View>
        <TemperatureStrip seasonal={seasonal} />
      </View>
      {isBeyondForecastRange && (
        <View style={[styles.row, styles.footnote]}>
          <Icon name="time-outline" size={16} color="onSolidSecondary" />
          <AppText variant="chip" weight="medium" color="onSolidSecondary" style={styles.texts}>
            {t('beyondForecast')}
          </AppText>
        </View>
      )}
    </>
  );
}

function TemperatureStrip({ seasonal }: Pick<SeasonalSummaryProps, 'seasonal'>): ReactNode {
  const styles = useStyles();
  const minC = Math.min(...seasonal.monthlyMeansC);
  const spanC = Math.max(Math.max(...seasonal.monthlyMeansC) - minC, MIN_TEMPERATURE_SPAN_C);
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.bars}>
        {seasonal.monthlyMeansC.map((meanC, index) => {
          const height = MIN_BAR_HEIGHT + ((meanC - minC) / spanC) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
          return (
            <View
              key={index}
              style={[styles.bar, { height }, index + 1 === seasonal.month && styles.tripMonthBar]}
            />
          );
        })}
      </View>
      <View style={styles.axis}>
        {[1, 12].map((month) => (
          <AppText key={month} variant="label" color="onSolidSecondary" allowFontScaling={false}>
            {formatMonth(month, 'shortMonth')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flex: 1, gap: 2 },
  footnote: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.onSolidContainer },
  strip: { width: '36%', gap: 4 },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: radii.round, opacity: 0.35, backgroundColor: colors.onSolid },
  tripMonthBar: { opacity: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
