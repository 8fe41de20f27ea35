import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../../components/StackScreen';
import { UnavailableScreen } from '../../../components/UnavailableScreen';
import { type ScreenProps } from '../../../types/navigation';
import { FriendDetail } from '../components/FriendDetail';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { useFriends, useRemoveFriend } from '../hooks/useFriends';

export function FriendScreen({ navigation, route }: ScreenProps<'Friend'>): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'friend' });
  const { userId } = route.params;
  const friends = useFriends();
  // This screen owns the mutation because a WebSocket event can unmount FriendDetail before the response arrives.
  const removal = useRemoveFriend(userId);
  const friend = friends.data?.find(({ id }) => id === userId);
  const isMissing = friend === undefined;
  const { refetch } = friends;

  // A notification can name a new friend whom the cached list does not hold yet.
  useEffect(() => {
    if (isMissing) void refetch();
  }, [isMissing, refetch]);

  if (friend) {
    return (
      <StackScreen isScrollable={false}>
        <FriendDetail key={userId} friend={friend} removal={removal} />
      </StackScreen>
    );
  }
  if (!friends.isSuccess || !friends.isFetchedAfterMount) {
    return (
      <StackScreen isCentered={friends.isError}>
        <QueryPlaceholder query={friends} />
      </StackScreen>
    );
  }
  return (
    <UnavailableScreen
      icon="person-remove"
      title={t('unavailableTitle')}
      message={t('unavailableMessage')}
      action={{
        label: t('unavailableAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Friends' }),
      }}
    />
  );
}
