import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Deferred } from '../../../components/Deferred';
import { Group } from '../../../components/Group';
import { Section } from '../../../components/Section';
import { DocumentSection } from '../../documents/components/DocumentSection';
import { useCircle } from '../../friends/hooks/useCircles';
import { PushPermissionPrompt } from '../../notifications/components/PushPermissionPrompt';
import { FriendsThereSection } from '../../overlaps/components/FriendsThereSection';
import { NearbySection } from '../../overlaps/components/NearbySection';
import { useOverlaps, usePastOverlaps } from '../../overlaps/hooks/useOverlaps';
import { useProfile } from '../../profile/hooks/useProfile';
import { getOwner, type LocalTrip } from '../localTrips';
import { getStatusBadge } from '../tripBadges';
import { TripActions } from './TripActions';
import { TripDetailLayout } from './TripDetailLayout';
import { TripMap } from './TripMap';
import { TripSummary } from './TripSummary';
import { VISIBILITY_ICONS } from '../audience';

export function OwnTripDetail({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation('trips');
  const overlapIndex = useOverlaps();
  const pastOverlaps = usePastOverlaps(trip);
  const homeCity = useProfile().data?.homeCity;
  const circleName = useCircle(trip.circleId)?.name;
  const overlaps = useMemo(
    () => [...(overlapIndex.overlapsByTripId.get(trip.id) ?? []), ...pastOverlaps],
    [overlapIndex, pastOverlaps, trip.id],
  );
  const visibilityBadge = {
    icon: VISIBILITY_ICONS[trip.visibility],
    label: circleName ?? t(`visibility.${trip.visibility}`),
  };

  return (
    <TripDetailLayout
      title={trip.title}
      actions={<TripActions trip={trip} />}
      map={
        <TripMap
          trip={trip}
          homeCity={homeCity}
          overlappingPeople={overlaps.map(({ friendTrip }) => getOwner(friendTrip))}
        />
      }
    >
      <TripSummary trip={trip} badges={[visibilityBadge, getStatusBadge(trip, overlapIndex)]} />
      <Deferred>
        <FriendsThereSection trip={trip} overlaps={overlaps} />
        <PushPermissionPrompt />
        <DocumentSection trip={trip} />
        <NearbySection trip={trip} />
        {trip.notes ? (
          <Section
            title={t('detail.notes')}
            badge={{ icon: 'lock-closed', label: t('visibility.privateHint') }}
          >
            <Group>
              <AppText selectable style={styles.notes}>
                {trip.notes}
              </AppText>
            </Group>
          </Section>
        ) : null}
      </Deferred>
    </TripDetailLayout>
  );
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: 2, paddingVertical: 16 } });
