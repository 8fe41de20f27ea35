import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ForecastSummary } from './ForecastSummary';
import { SeasonalSummary } from './SeasonalSummary';
import { type SharedTrip } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { useIsOnline } from '../../../sync/useIsOnline';
import { radii } from '../../../theme/metrics';
import { useAppTheme } from '../../../theme/theme';
import { useWeather } from '../hooks/useWeather';

export function WeatherTile({ trip }: { trip: SharedTrip }): ReactNode {
  const { t } = useTranslation('weather');
  const isOnline = useIsOnline();
  const { data: weather, isPending, refetch } = useWeather(trip.cityId, trip);

  if (!weather) {
    if (!isOnline) return null;
    if (isPending) return <Skeleton shape="card" count={1} />;
    return <Notice icon="refresh" message={t('unavailable')} onPress={refetch} />;
  }
  const { forecast, seasonal, isBeyondForecastRange } = weather;
  const [firstDay, ...laterDays] = forecast;
  if (firstDay) {
    return (
      <GradientTile>
        <ForecastSummary
          firstDay={firstDay}
          laterDays={laterDays}
          isArrival={firstDay.date === trip.startDate}
        />
      </GradientTile>
    );
  }
  if (!seasonal)
    return (
      <Notice
        icon="partly-sunny-outline"
        message={t(isBeyondForecastRange ? 'beyondForecast' : 'unavailable')}
      />
    );
  return (
    <GradientTile>
      <SeasonalSummary seasonal={seasonal} isBeyondForecastRange={isBeyondForecastRange} />
    </GradientTile>
  );
}

function GradientTile({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <LinearGradient
      colors={[colors.weatherGradientStart, colors.weatherGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.tile}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 10, paddingHorizontal: 18, paddingVertical: 14, borderRadius: radii.document },
});
