import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageButton } from './MessageButton';
import { OverlapRow, ResidentRow } from './PersonRows';
import { type Overlap, type OwnTrip } from '../../../api/types';
import { CollapsibleGroup } from '../../../components/CollapsibleGroup';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useToday } from '../../../hooks/useToday';
import { useFriends } from '../../friends/hooks/useFriends';
import { getOwner } from '../../trips/localTrips';

interface FriendsThereSectionProps {
  trip: OwnTrip;
  overlaps: Overlap[];
}

/** Lists the friends who overlap with the user's trip, then those who live in its city. */
export function FriendsThereSection({ trip, overlaps }: FriendsThereSectionProps): ReactNode {
  const { t } = useTranslation('overlaps');
  const today = useToday();
  const residents = useFriends().data?.filter((friend) => friend.homeCity?.id === trip.cityId) ?? [];
  const isEmpty = overlaps.length === 0 && residents.length === 0;
  const nextOverlap = overlaps.find((overlap) => overlap.toDate >= today);

  if (isEmpty && trip.endDate < today) return null;
  return (
    <Section title={t('friendsThere')}>
      <CollapsibleGroup>
        {overlaps.map((overlap) => (
          <OverlapRow
            key={overlap.friendTrip.id}
            person={getOwner(overlap.friendTrip)}
            overlap={overlap}
            shownTrip={trip}
            linkedTripId={overlap.friendTrip.id}
          />
        ))}
        {residents.map((friend) => (
          <ResidentRow key={friend.id} friend={friend} />
        ))}
        {isEmpty && (
          <ListRow
            leading={<IconTile icon="people" />}
            title={t('noFriends.title')}
            subtitle={t('noFriends.message', { city: trip.city.name })}
          />
        )}
      </CollapsibleGroup>
      {nextOverlap && <MessageButton overlap={nextOverlap} />}
    </Section>
  );
}
