import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { createStylesHook } from '../../../theme/createStylesHook';
import { formatDate, formatDateRange, getDayOfMonth } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { formatCity } from '../../cities/cityNames';
import { type CalendarCandidate } from '../calendarCandidates';
import { shortenLocation } from '../eventLocations';

interface CalendarCandidateRowProps {
  candidate: CalendarCandidate;
  isSelected: boolean;
  onSelect: (ids: string[], isSelected: boolean) => void;
}

export const CalendarCandidateRow = memo(function CalendarCandidateRow({
  candidate,
  isSelected,
  onSelect,
}: CalendarCandidateRowProps) {
  const { t } = useTranslation('calendarImport');
  const styles = useStyles();
  const { id, title, city, location, startDate, isImported } = candidate;
  const dateColor = isImported ? 'textSecondary' : 'link';
  const rowProps = {
    title: title || t('untitled'),
    subtitle: joinDetails(formatDateRange(candidate), city ? formatCity(city) : shortenLocation(location)),
    leading: (
      <View aria-hidden style={[styles.dateTile, isImported && styles.importedDateTile]}>
        <AppText variant="cardTitle" color={dateColor} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(startDate)}
        </AppText>
        <AppText variant="label" color={dateColor} maxFontSizeMultiplier={1.3}>
          {formatDate(startDate, 'shortMonth')}
        </AppText>
      </View>
    ),
  };

  if (isImported) return <ListRow {...rowProps} trailing={<Badge tone="success" label={t('imported')} />} />;
  return (
    <OptionRow
      {...rowProps}
      role="checkbox"
      isSelected={isSelected}
      onPress={() => onSelect([id], !isSelected)}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  dateTile: {
    minWidth: 48,
    alignItems: 'center',
    padding: 5,
    borderRadius: 14,
    backgroundColor: colors.linkContainer,
  },
  importedDateTile: { backgroundColor: colors.neutralContainer },
}));
