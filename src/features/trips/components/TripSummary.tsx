import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange } from '../../../utils/dateFormats';
import { countRangeDays } from '../../../utils/dates';
import { preventLineBreaks } from '../../../utils/text';
import { formatCity } from '../../cities/cityNames';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { WeatherTile } from '../../weather/components/WeatherTile';
import { type Trip } from '../localTrips';
import { getCountdownBadge } from '../tripBadges';

const MAX_LARGE_TITLE_LENGTH = 40;

interface TripSummaryProps {
  trip: Trip;
  /** Shown after the countdown. */
  badges: (BadgeProps | null)[];
}

/** The top of Trip detail, which the owner and friends both see. */
export function TripSummary({ trip, badges }: TripSummaryProps): ReactNode {
  const { t } = useTranslation('trips');
  const today = useToday();
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.badges}>
          {[getCountdownBadge(trip, today), ...badges].map(
            (badge, index) => badge && <Badge key={index} {...badge} />,
          )}
        </View>
        <AppText
          role="heading"
          variant={trip.title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'screenTitle'}
        >
          {trip.title}
        </AppText>
        <AppText color="textSecondary" style={styles.details}>
          {formatCity(trip.city)} · {formatDateRange(trip)} ·{' '}
          <AppText color="textSecondary" weight="bold" style={styles.details}>
            {preventLineBreaks(t('length', { count: countRangeDays(trip) }))}
          </AppText>
        </AppText>
      </View>
      <SyncNotice />
      {trip.endDate >= today && <WeatherTile trip={trip} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 4 },
  details: { fontSize: 15 },
});
