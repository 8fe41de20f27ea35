import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EarlierTripsNotice } from './EarlierTripsNotice';
import { EmptyListMessage } from './EmptyListMessage';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { StaggeredEntrance } from '../../../components/StaggeredEntrance';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { useToday } from '../../../hooks/useToday';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, SCREEN_MARGIN } from '../../../theme/metrics';
import { TripCard } from '../../trips/components/TripCard';
import { type CalendarTrips } from '../hooks/useCalendarTrips';
import { type PeopleFilter } from '../hooks/usePeopleFilter';
import { buildPastRows, buildUpcomingRows, type ListPeriod, type TripListRow } from '../listRows';

interface TripListProps {
  period: ListPeriod;
  calendar: CalendarTrips;
  filter: PeopleFilter;
  onChangePeriod: (period: ListPeriod) => void;
}

export function TripList({ period, calendar, filter, onChangePeriod }: TripListProps): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'list' });
  const styles = useStyles();
  const today = useToday();
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();
  const isPast = period !== 'upcoming';
  const rows = useMemo(() => {
    const trips = calendar.trips.filter(filter.includesTrip);
    return isPast ? buildPastRows(trips, today) : buildUpcomingRows(trips, today);
  }, [calendar.trips, filter, isPast, today]);
  const periodAction = isPast
    ? { label: t('upcoming'), onPress: () => onChangePeriod('upcoming') }
    : { label: t('past'), onPress: () => onChangePeriod('recentPast') };

  function renderRow({ item, index }: { item: TripListRow; index: number }): ReactElement {
    if (item.kind === 'heading')
      return <Section title={item.title} action={index === 0 ? periodAction : undefined} />;
    return (
      <StaggeredEntrance index={index}>
        <TripCard
          trip={item.trip}
          overlapIndex={calendar.overlapIndex}
          context={item.hasMonthHeading ? 'month' : undefined}
          style={styles.card}
        />
      </StaggeredEntrance>
    );
  }

  const isEmpty = rows.length === 0 && !calendar.isLoading;
  return (
    <FlashList
      // Each of the two lists opens at its top.
      key={isPast ? 'past' : 'upcoming'}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={calendar.isIncomplete ? <EarlierTripsNotice onRetry={calendar.refetch} /> : null}
      ListFooterComponent={
        <View>
          {calendar.isLoading && <Skeleton shape="card" count={4} />}
          {isEmpty && !calendar.isIncomplete && (
            <View style={styles.emptyCard}>
              <EmptyListMessage period={period} filter={filter} />
            </View>
          )}
          {period === 'recentPast' && !calendar.isLoading && !calendar.isIncomplete && (
            <Button
              variant="text"
              isCompact
              label={t('showOlder')}
              onPress={() => onChangePeriod('allPast')}
            />
          )}
          {isEmpty && <Button variant="text" isCompact {...periodAction} />}
        </View>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: contentInset }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginBottom: 10 },
  emptyCard: { marginVertical: 8, borderRadius: radii.card, backgroundColor: colors.surface },
}));
