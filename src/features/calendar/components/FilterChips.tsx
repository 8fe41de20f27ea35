import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { AppText } from '../../../components/AppText';
import { Avatar, type Person } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createStylesHook } from '../../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../../theme/metrics';
import { getFirstName } from '../../../utils/text';
import { useProfile } from '../../profile/hooks/useProfile';
import { type Trip } from '../../trips/localTrips';
import { type PeopleFilter } from '../hooks/usePeopleFilter';

const CHIP_HEIGHT = 36;
const FILTER_CHIP_SPACING = 6;

interface FilterOption {
  id: string;
  label: string;
  accessibilityLabel: string;
  /** Absent for a circle. */
  person?: Person;
}

/** Labels each friend with a first name, or with the full name where two share one. */
function buildFriendOptions(friends: Person[]): FilterOption[] {
  const firstNames = friends.map((friend) => getFirstName(friend.displayName));
  const countsByFirstName = new Map<string, number>();
  firstNames.forEach((name) => countsByFirstName.set(name, (countsByFirstName.get(name) ?? 0) + 1));
  return friends.map((person) => {
    const { id, displayName } = person;
    const firstName = getFirstName(displayName);
    const label = countsByFirstName.get(firstName) === 1 ? firstName : displayName;
    return { id, label, accessibilityLabel: displayName, person };
  });
}

interface FilterChipsProps {
  filter: PeopleFilter;
  /** The unfiltered trips of the dates on screen. Their owners form the legend. */
  trips: Trip[];
}

export const FilterChips = memo(function FilterChips({ filter, trips }: FilterChipsProps) {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const sheet = useDisclosure();
  const { data: profile } = useProfile();
  const { friends, circles, selectedIds } = filter;
  // A new month paints before its legend.
  const legendTrips = useDeferredValue(trips);

  const options = useMemo((): FilterOption[] => {
    const shownIds = new Set([...legendTrips.map((trip) => trip.ownerId), ...selectedIds]);
    const ownLabel = t('common:you');
    return [
      ...circles
        .filter(({ id }) => shownIds.has(id))
        .map(({ id, name }) => ({ id, label: name, accessibilityLabel: name })),
      ...(profile
        ? [{ id: profile.id, label: ownLabel, accessibilityLabel: ownLabel, person: profile }]
        : []),
      ...buildFriendOptions(friends.filter(({ id }) => shownIds.has(id))),
    ];
  }, [legendTrips, profile, friends, circles, selectedIds, t]);

  if (friends.length === 0 && !filter.isActive) return null;
  return (
    <View style={styles.row}>
      <Touchable aria-label={t('filter.open')} onPress={sheet.open} style={styles.sheetButton}>
        <View style={[styles.pill, styles.iconPill, filter.isActive && styles.selectedPill]}>
          <Icon name="options-outline" size={19} color={filter.isActive ? 'link' : 'text'} />
        </View>
      </Touchable>
      <FlatList
        horizontal
        data={options}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FilterChip {...item} isSelected={selectedIds.includes(item.id)} onToggle={filter.toggleId} />
        )}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={5}
        windowSize={3}
        style={styles.list}
        contentContainerStyle={styles.chips}
      />
      <FilterSheet filter={filter} isOpen={sheet.isOpen} onClose={sheet.close} />
    </View>
  );
});

interface FilterChipProps extends FilterOption {
  isSelected: boolean;
  onToggle: (id: string) => void;
}

const FilterChip = memo(function FilterChip({
  id,
  label,
  accessibilityLabel,
  person,
  isSelected,
  onToggle,
}: FilterChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onToggle(id)}
      style={styles.chip}
    >
      <View style={[styles.pill, styles.labeledPill, isSelected && styles.selectedPill]}>
        {person ? <Avatar person={person} size={24} /> : <Icon name="people-circle" size={24} color="link" />}
        <AppText
          variant="secondary"
          weight="semibold"
          color={isSelected ? 'link' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    marginTop: -4,
    marginBottom: 6,
    paddingLeft: SCREEN_MARGIN,
  },
  sheetButton: { width: MIN_TOUCH_SIZE, justifyContent: 'center' },
  list: { flex: 1 },
  chips: { paddingRight: SCREEN_MARGIN - FILTER_CHIP_SPACING },
  chip: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: FILTER_CHIP_SPACING },
  pill: {
    height: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  iconPill: { width: CHIP_HEIGHT, justifyContent: 'center' },
  labeledPill: { gap: 6, paddingLeft: 4, paddingRight: 11 },
  selectedPill: { borderColor: colors.link, backgroundColor: colors.linkContainer },
  label: { maxWidth: 140 },
}));
