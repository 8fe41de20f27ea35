import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type SharedTrip } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CollapsibleGroup } from '../../../components/CollapsibleGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useToday } from '../../../hooks/useToday';
import { useFriends } from '../../friends/hooks/useFriends';
import { MessageButton } from '../../overlaps/components/MessageButton';
import { OverlapRow, ResidentRow } from '../../overlaps/components/PersonRows';
import { useOverlaps } from '../../overlaps/hooks/useOverlaps';
import { useProfile } from '../../profile/hooks/useProfile';
import { getOwner } from '../localTrips';
import { getStatusBadge } from '../tripBadges';
import { TripDetailLayout } from './TripDetailLayout';
import { TripMap } from './TripMap';
import { TripSummary } from './TripSummary';

export function FriendTripDetail({ trip }: { trip: SharedTrip }): ReactNode {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const overlapIndex = useOverlaps();
  const { data: profile } = useProfile();
  const friends = useFriends().data ?? [];

  const overlaps = overlapIndex.overlapsByTripId.get(trip.id) ?? [];
  const isVisit = overlapIndex.visitTripIds.has(trip.id);
  const homeCity = friends.find(({ id }) => id === trip.ownerId)?.homeCity;
  const residents = friends.filter(
    (friend) => friend.homeCity?.id === trip.cityId && friend.id !== trip.ownerId,
  );

  function openPrefilledForm(): void {
    const startDate = trip.startDate < today ? today : trip.startDate;
    navigation.navigate('AddTrip', { prefill: { city: trip.city, startDate, endDate: trip.endDate } });
  }

  return (
    <TripDetailLayout
      title={trip.title}
      map={
        <TripMap
          trip={trip}
          homeCity={homeCity}
          overlappingPeople={profile && overlaps.length > 0 ? [profile] : []}
        />
      }
    >
      <TripSummary trip={trip} badges={[getStatusBadge(trip, overlapIndex)]} />
      {overlaps[0] && <MessageButton overlap={overlaps[0]} />}
      {overlaps.length === 0 && isVisit && <MessageButton visit={trip} />}
      {overlaps.length === 0 && !isVisit && trip.endDate >= today && (
        <Button icon="airplane" label={t('detail.goingToo')} onPress={openPrefilledForm} />
      )}
      <Section title={t('detail.people')}>
        <CollapsibleGroup>
          <ListRow
            leading={<Avatar person={getOwner(trip)} />}
            title={trip.ownerName}
            subtitle={t('detail.viewFriend')}
            onPress={() => navigation.navigate('Friend', { userId: trip.ownerId })}
          />
          {profile &&
            overlaps.map((overlap) => (
              <OverlapRow
                key={overlap.tripId}
                person={profile}
                title={t('common:you')}
                overlap={overlap}
                shownTrip={trip}
                linkedTripId={overlap.tripId}
              />
            ))}
          {residents.map((friend) => (
            <ResidentRow key={friend.id} friend={friend} />
          ))}
        </CollapsibleGroup>
      </Section>
    </TripDetailLayout>
  );
}
