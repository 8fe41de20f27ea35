import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useSheetText } from '../../../hooks/useSheetText';
import { normalizeSearchText } from '../../../utils/text';
import { type PeopleFilter } from '../hooks/usePeopleFilter';

// A sheet's content is not virtualized, so further friends are reached by searching.
const MAX_FRIEND_ROW_COUNT = 15;

interface FilterSheetProps {
  filter: PeopleFilter;
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({ filter, isOpen, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const [query, setQuery] = useState('');
  const isSearchable = filter.friends.length > MAX_FRIEND_ROW_COUNT;

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('filter.title')}
      isFullHeight={isSearchable}
      header={
        // The key clears the input together with `query` when the sheet closes.
        isSearchable && <FilterSearchField key={String(isOpen)} initialQuery={query} onChange={setQuery} />
      }
      footer={
        <View style={styles.actions}>
          {filter.isActive && (
            <Button
              variant="tonal"
              label={t('filter.clear')}
              onPress={filter.clearSelection}
              style={styles.action}
            />
          )}
          <Button label={t('common:done')} onPress={closeSheet} style={styles.action} />
        </View>
      }
    >
      <FilterOptions filter={filter} searchText={normalizeSearchText(query)} />
    </Sheet>
  );
}

interface FilterSearchFieldProps {
  initialQuery: string;
  onChange: (query: string) => void;
}

function FilterSearchField({ initialQuery, onChange }: FilterSearchFieldProps): ReactNode {
  const { t } = useTranslation('calendar');
  const queryInput = useSheetText(initialQuery, onChange);
  return <SearchField label={t('filter.search')} {...queryInput} />;
}

function FilterOptions({ filter, searchText }: { filter: PeopleFilter; searchText: string }): ReactNode {
  const { t } = useTranslation(['calendar', 'friends']);
  const circles = filter.circles.filter(({ name }) => normalizeSearchText(name).includes(searchText));
  const friends = filter.friends.filter(({ displayName }) =>
    normalizeSearchText(displayName).includes(searchText),
  );
  const unlistedCount = friends.length - MAX_FRIEND_ROW_COUNT;
  const sections = [
    {
      title: t('filter.circles'),
      rows: circles.map(({ id, name, memberIds }) => ({
        id,
        title: name,
        subtitle: t('friends:friendCount', { count: memberIds.length }),
        leading: <IconTile icon="people" />,
      })),
    },
    {
      title: t('filter.friends'),
      rows: friends
        .slice(0, MAX_FRIEND_ROW_COUNT)
        .map((friend) => ({ id: friend.id, title: friend.displayName, leading: <Avatar person={friend} /> })),
    },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      {sections.map(({ title, rows }) => (
        <View key={title}>
          <AppText role="heading" variant="label" color="textSecondary">
            {title}
          </AppText>
          {rows.map(({ id, ...rowProps }) => (
            <OptionRow
              key={id}
              role="checkbox"
              isSelected={filter.selectedIds.includes(id)}
              onPress={() => filter.toggleId(id)}
              {...rowProps}
            />
          ))}
        </View>
      ))}
      {(sections.length === 0 || unlistedCount > 0) && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {unlistedCount > 0 ? t('filter.moreFriends', { count: unlistedCount }) : t('filter.noMatch')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
});
