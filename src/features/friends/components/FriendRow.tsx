import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Friend, type SharedTrip } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../utils/text';
import { formatTravelStatus } from '../travelStatus';

interface FriendRowProps {
  friend: Friend;
  nextTrip: SharedTrip | undefined;
  hasOverlap: boolean;
  today: string;
}

export const FriendRow = memo(function FriendRow({ friend, nextTrip, hasOverlap, today }: FriendRowProps) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const status = formatTravelStatus(friend, nextTrip, today);
  const isOnTrip = nextTrip !== undefined && nextTrip.startDate <= today;
  return (
    <ListRow
      aria-label={joinDetails(friend.displayName, status, hasOverlap && t('list.overlap'))}
      leading={<Avatar person={friend} />}
      title={friend.displayName}
      subtitle={isOnTrip ? `● ${status}` : status}
      subtitleColor={isOnTrip ? 'success' : undefined}
      trailing={hasOverlap ? <Badge tone="overlap" icon="sparkles" label={t('list.overlap')} /> : undefined}
      onPress={() => navigation.navigate('Friend', { userId: friend.id })}
    />
  );
});
