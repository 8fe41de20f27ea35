import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CustomRangeForm } from './CustomRangeForm';
import { FilterChip } from './FilterChip';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useToday } from '../../../hooks/useToday';
import { formatDateRange, formatDay } from '../../../utils/dateFormats';
import { DATE_PRESETS, type DateFilter, getBoundedRange, getFilterRange } from '../dateFilter';

interface DateFilterChipProps {
  filter: DateFilter;
  onSelect: (filter: DateFilter) => void;
}

export function DateFilterChip({ filter, onSelect }: DateFilterChipProps): ReactNode {
  const { t } = useTranslation('map', { keyPrefix: 'dates' });
  const today = useToday();
  const isNarrow = useIsNarrowScreen();
  const { isOpen, open, close } = useDisclosure();
  const [isEditingRange, setIsEditingRange] = useState(false);
  const label = filter.kind === 'custom' ? formatDateRange(filter.range) : t(filter.kind);

  function openSheet(): void {
    setIsEditingRange(false);
    open();
  }

  function selectFilter(selectedFilter: DateFilter): void {
    close();
    onSelect(selectedFilter);
  }

  return (
    <>
      <FilterChip
        isActive
        icon={isNarrow ? undefined : 'calendar-outline'}
        label={label}
        accessibilityLabel={t('chip', { value: label })}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} onClose={close} title={t(isEditingRange ? 'custom' : 'title')}>
        {isEditingRange ? (
          <CustomRangeForm
            initialRange={getBoundedRange(filter, today)}
            onSubmit={(range) => selectFilter({ kind: 'custom', range })}
          />
        ) : (
          <View role="radiogroup" aria-label={t('title')}>
            {DATE_PRESETS.map((kind) => (
              <PresetRow key={kind} kind={kind} isSelected={filter.kind === kind} onSelect={selectFilter} />
            ))}
            <OptionRow
              role="radio"
              title={t('custom')}
              subtitle={filter.kind === 'custom' ? label : undefined}
              isSelected={filter.kind === 'custom'}
              onPress={() => setIsEditingRange(true)}
            />
          </View>
        )}
      </Sheet>
    </>
  );
}

interface PresetRowProps {
  kind: (typeof DATE_PRESETS)[number];
  isSelected: boolean;
  onSelect: (filter: DateFilter) => void;
}

const PresetRow = memo(function PresetRow({ kind, isSelected, onSelect }: PresetRowProps) {
  const { t } = useTranslation('map', { keyPrefix: 'dates' });
  const { endDate } = getFilterRange({ kind }, useToday());
  return (
    <OptionRow
      role="radio"
      title={t(kind)}
      subtitle={kind === 'allUpcoming' ? undefined : t('until', { date: formatDay(endDate) })}
      isSelected={isSelected}
      onPress={() => onSelect({ kind })}
    />
  );
});
