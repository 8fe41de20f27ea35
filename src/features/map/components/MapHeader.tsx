import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { CircleFilterChip } from './CircleFilterChip';
import { DateFilterChip } from './DateFilterChip';
import { OverlapBanner } from './OverlapBanner';
import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, shadows } from '../../../theme/metrics';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { type MapFilters } from '../hooks/useMapFilters';

interface MapHeaderProps extends Pick<ViewProps, 'onLayout'> {
  filters: MapFilters;
  overlapIndex: OverlapIndex;
}

export function MapHeader({ filters, overlapIndex, onLayout }: MapHeaderProps): ReactNode {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={styles.header} onLayout={onLayout}>
      <OverlapBanner overlapIndex={overlapIndex} />
      <View style={styles.controls}>
        <DateFilterChip filter={filters.dateFilter} onSelect={filters.selectDates} />
        <View style={styles.circleFilter}>
          <CircleFilterChip circle={filters.circle} onSelect={filters.selectCircle} />
        </View>
        <NotificationBell />
      </View>
      {filters.isDefaultWidened && (
        <View style={styles.hint}>
          <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('dates.widened')}
          </AppText>
        </View>
      )}
      <SyncNotice isFloating />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: 10, paddingHorizontal: 16, paddingTop: 10, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  circleFilter: { flex: 1, minWidth: 64, flexDirection: 'row', pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'flex-start',
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.small,
  },
}));
