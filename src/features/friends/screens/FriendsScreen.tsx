import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupList } from '../../../components/GroupList';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { TabScreen } from '../../../components/TabScreen';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { useToday } from '../../../hooks/useToday';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { useOverlaps } from '../../overlaps/hooks/useOverlaps';
import { useFriendTrips } from '../../trips/hooks/useTrips';
import { FriendRow } from '../components/FriendRow';
import { FriendsOverview } from '../components/FriendsOverview';
import { InviteButton } from '../components/InviteButton';
import { NoSearchResults } from '../components/NoSearchResults';
import { useFriends } from '../hooks/useFriends';
import { useFriendSearch } from '../hooks/useFriendSearch';
import { indexNextTrips } from '../travelStatus';

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation('friends');
  const today = useToday();
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();
  const { data: friends } = useFriends();
  const search = useFriendSearch(friends);
  const searchField = useDisclosure();
  const { trips } = useFriendTrips();
  const { overlaps } = useOverlaps();
  const nextTripsByOwnerId = useMemo(() => indexNextTrips(trips, today), [trips, today]);
  const overlappingFriendIds = useMemo(
    () => new Set(overlaps.map(({ friendTrip }) => friendTrip.ownerId)),
    [overlaps],
  );

  function closeSearch(): void {
    search.setQuery('');
    searchField.close();
  }

  const actions = searchField.isOpen ? (
    <IconButton icon="close" accessibilityLabel={t('search.close')} onPress={closeSearch} />
  ) : (
    <>
      {Boolean(friends?.length) && (
        <IconButton icon="search" accessibilityLabel={t('search.label')} onPress={searchField.open} />
      )}
      <InviteButton isCompact label={t('list.invite')} />
    </>
  );

  return (
    <TabScreen title={t('list.title')} action={actions}>
      {searchField.isOpen && (
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            label={t('search.label')}
            value={search.query}
            onChangeText={search.setQuery}
          />
        </View>
      )}
      <GroupList
        // A new key resets the scroll position.
        key={searchField.isOpen ? 'search' : 'overview'}
        items={search.results}
        renderRow={(friend) => (
          <FriendRow
            friend={friend}
            nextTrip={nextTripsByOwnerId.get(friend.id)}
            hasOverlap={overlappingFriendIds.has(friend.id)}
            today={today}
          />
        )}
        header={!searchField.isOpen && <FriendsOverview />}
        placeholder={searchField.isOpen ? <NoSearchResults /> : null}
        refreshControl={refreshControl}
        paddingBottom={contentInset}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
});
