import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FriendCircles } from './FriendCircles';
import { FriendHeader } from './FriendHeader';
import { FriendPrivacy, type FriendPrivacyProps } from './FriendPrivacy';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { useToday } from '../../../hooks/useToday';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { getFirstName } from '../../../utils/text';
import { useOverlaps } from '../../overlaps/hooks/useOverlaps';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { TripCard } from '../../trips/components/TripCard';
import { useFriendTrips } from '../../trips/hooks/useTrips';

// Keeps the circle and privacy controls within reach when the friend has many trips.
const COLLAPSED_TRIP_COUNT = 3;

/** A friend's profile, their current and upcoming trips, and the user's settings for them. */
export function FriendDetail({ friend, removal }: FriendPrivacyProps): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const today = useToday();
  const overlapIndex = useOverlaps();
  const refreshControl = useRefreshControl();
  const { trips: allTrips, isLoading, error, refetch } = useFriendTrips();
  const trips = useMemo(
    () => allTrips.filter((trip) => trip.ownerId === friend.id && trip.endDate >= today),
    [allTrips, friend.id, today],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const listedTrips = isExpanded ? trips : trips.slice(0, COLLAPSED_TRIP_COUNT);

  function renderTripsPlaceholder(): ReactElement {
    if (isLoading) return <Skeleton shape="card" count={1} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <Group>
        <ListRow
          leading={<IconTile icon="airplane-outline" tone="neutral" />}
          title={t('status.noTrips')}
          subtitle={t('friend.noTripsHint', { name: getFirstName(friend.displayName) })}
        />
      </Group>
    );
  }

  return (
    <FlashList
      data={listedTrips}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => <TripCard trip={item} overlapIndex={overlapIndex} style={styles.item} />}
      ListHeaderComponent={
        <View style={styles.sections}>
          <SyncNotice />
          <FriendHeader friend={friend} />
          <Section title={t('friend.trips')} />
        </View>
      }
      ListEmptyComponent={<View style={styles.item}>{renderTripsPlaceholder()}</View>}
      ListFooterComponent={
        <View style={styles.sections}>
          {listedTrips.length < trips.length && (
            <Button
              variant="tonal"
              isCompact
              label={t('common:showAll', { count: trips.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <FriendCircles friendId={friend.id} />
          <FriendPrivacy friend={friend} removal={removal} />
        </View>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  sections: { gap: 10 },
  item: { marginBottom: 10 },
});
