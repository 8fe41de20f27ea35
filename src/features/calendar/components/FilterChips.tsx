import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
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
const CHIP_GAP = 6;

interface FilterOption {
  kind: 'self' | 'friend' | 'circle';
  id: string;
  name: string;
}

interface FilterChipsProps {
  filter: PeopleFilter;
  /** The unfiltered trips of the dates on screen. Their owners form the legend. */
  trips: Trip[];
}

export function FilterChips({ filter, trips }: FilterChipsProps): ReactNode {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const sheet = useDisclosure();
  const { data: profile } = useProfile();
  const { friends, circles, selectedIds } = filter;

  const options = useMemo(() => {
    const ownerIds = new Set([...trips.map((trip) => trip.ownerId), ...selectedIds]);
    const people = [...(profile ? [profile] : []), ...friends.filter(({ id }) => ownerIds.has(id))];
    return [
      ...circles
        .filter(({ id }) => selectedIds.includes(id))
        .map(({ id, name }): FilterOption => ({ kind: 'circle', id, name })),
      ...people.map(({ id, displayName }): FilterOption => ({
        kind: id === profile?.id ? 'self' : 'friend',
        id,
        name: displayName,
      })),
    ];
  }, [trips, profile, friends, circles, selectedIds]);

  if (friends.length === 0 && !filter.isActive) return null;
  return (
    <View style={styles.row}>
      <Touchable aria-label={t('filter.open')} onPress={sheet.open} style={styles.sheetButton}>
        <View style={[styles.pill, styles.iconPill, filter.isActive && styles.selectedPill]}>
          <Icon name="options-outline" size={19} color={filter.isActive ? 'link' : 'text'} />
        </View>
      </Touchable>
      <FlashList
        horizontal
        data={options}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FilterChip {...item} isSelected={selectedIds.includes(item.id)} onToggle={filter.toggleId} />
        )}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.chips}
      />
      <FilterSheet filter={filter} isOpen={sheet.isOpen} onClose={sheet.close} />
    </View>
  );
}

interface FilterChipProps extends FilterOption {
  isSelected: boolean;
  onToggle: (id: string) => void;
}

const FilterChip = memo(function FilterChip({ kind, id, name, isSelected, onToggle }: FilterChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullLabel = kind === 'self' ? t('you') : name;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={fullLabel}
      onPress={() => onToggle(id)}
      style={styles.chip}
    >
      <View style={[styles.pill, styles.labeledPill, isSelected && styles.selectedPill]}>
        {kind === 'circle' ? (
          <Icon name="people-circle" size={24} color="link" />
        ) : (
          <Avatar person={{ id, displayName: name }} size={24} />
        )}
        <AppText
          variant="secondary"
          weight="semibold"
          color={isSelected ? 'link' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {kind === 'friend' ? getFirstName(name) : fullLabel}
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
  chips: { paddingRight: SCREEN_MARGIN - CHIP_GAP },
  chip: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: CHIP_GAP },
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
