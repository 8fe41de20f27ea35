import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { usePersonColor } from '../../../hooks/usePersonColor';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, shadows } from '../../../theme/metrics';
import { formatDate, formatDateRange, getDayOfMonth } from '../../../utils/dateFormats';
import { countRangeDays } from '../../../utils/dates';
import { getFirstName, joinDetails, preventLineBreaks } from '../../../utils/text';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { formatVisitTitle } from '../../overlaps/overlapTexts';
import { getOwner, isOwnTrip, type Trip } from '../localTrips';
import { getCountdownBadge, getStatusBadge } from '../tripBadges';

interface TripCardProps {
  trip: Trip;
  overlapIndex: OverlapIndex;
  /** The value that the parent already displays, which the card omits. */
  context?: 'month' | 'city';
  /** A raised, untinted card for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A card that opens Trip detail. */
export const TripCard = memo(function TripCard({
  trip,
  overlapIndex,
  context,
  isFloating = false,
  style,
}: TripCardProps) {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const { tint } = usePersonColor(trip.ownerId);
  const today = useToday();
  const isNarrowScreen = useIsNarrowScreen();

  const badge = getStatusBadge(trip, overlapIndex) ?? getCountdownBadge(trip, today);
  const name = isOwnTrip(trip) ? t('common:you') : getFirstName(trip.ownerName);
  const dates = formatDateRange(trip);
  const length = t('length', { count: countRangeDays(trip) });
  const summary =
    overlapIndex.visitTripIds.has(trip.id) && trip.startDate > today
      ? formatVisitTitle(trip.ownerName, trip.city.name)
      : joinDetails(name, trip.city.name);
  const details = joinDetails(
    context === 'city' ? joinDetails(name, dates) : summary,
    preventLineBreaks(length),
  );

  return (
    <Touchable
      aria-label={joinDetails(trip.title, summary, dates, length, badge.label)}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id }, { pop: true })}
      style={[styles.card, isFloating ? styles.floating : { backgroundColor: tint }, style]}
    >
      <View style={styles.dateColumn}>
        <AppText variant="sheetTitle" maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(trip.startDate)}
        </AppText>
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatDate(trip.startDate, context === 'month' ? 'shortWeekday' : 'shortMonth')}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {trip.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
          {details}
        </AppText>
        <View style={styles.badgeRow}>
          <Badge {...badge} />
        </View>
      </View>
      {!isNarrowScreen && <Avatar person={getOwner(trip)} size={36} />}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    paddingRight: 16,
    borderRadius: radii.card,
  },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.large },
  dateColumn: {
    minWidth: 66,
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRightWidth: 1,
    borderColor: colors.inputBorder,
  },
  texts: { flex: 1, paddingLeft: 14, paddingRight: 8 },
  badgeRow: { flexDirection: 'row', marginTop: 6 },
}));
