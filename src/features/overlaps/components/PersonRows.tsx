import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Friend, type Overlap } from '../../../api/types';
import { Avatar, type Person } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { type DateRange } from '../../../utils/dates';
import { getOverlapRange } from '../overlapIndex';
import { formatSharedDates } from '../overlapTexts';
import { SharedDaysBar } from './SharedDaysBar';

interface OverlapRowProps {
  person: Person;
  title?: string;
  overlap: Overlap;
  /** The trip whose detail screen shows this row. */
  shownTrip: DateRange;
  /** The other trip of the overlap, which the row opens. */
  linkedTripId: string;
}

export function OverlapRow({ person, title, overlap, shownTrip, linkedTripId }: OverlapRowProps): ReactNode {
  const navigation = useNavigation();
  const sharedRange = getOverlapRange(overlap);
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={title ?? person.displayName}
      subtitle={formatSharedDates(sharedRange)}
      trailing={<SharedDaysBar tripRange={shownTrip} sharedRange={sharedRange} />}
      onPress={() => navigation.navigate('TripDetail', { tripId: linkedTripId }, { pop: true })}
    />
  );
}

export function ResidentRow({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation('overlaps');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar person={friend} />}
      title={friend.displayName}
      subtitle={t('livesIn', { city: friend.homeCity?.name })}
      trailing={<Icon name="home-outline" size={22} color="textSecondary" />}
      onPress={() => navigation.navigate('Friend', { userId: friend.id })}
    />
  );
}
