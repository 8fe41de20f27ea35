import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { DayCell, type DayMarking } from './DayCell';
import { WeekBars } from './WeekBars';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { getMonthStart } from '../../../utils/dates';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { formatDayLabel } from '../calendarTexts';
import { useGridMetrics } from '../hooks/useGridMetrics';
import { type WeekLayout } from '../monthLayout';

// Weeks share the height equally, as the rows of the bar layer do.
const MONTH_GRID_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    container: { flex: 1 },
    monthView: { flex: 1 },
    week: { flex: 1, flexDirection: 'row' },
  },
};

function EmptyHeader(): null {
  return null;
}

interface MonthGridProps {
  /** Read on mount only, like the library's `current`. */
  month: string;
  firstWeekday: number;
  weeks: WeekLayout[];
  overlapIndex: OverlapIndex;
  isLoading: boolean;
  onSelectDate: (date: string) => void;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  firstWeekday,
  weeks,
  overlapIndex,
  isLoading,
  onSelectDate,
}: MonthGridProps) {
  const styles = useStyles();
  const metrics = useGridMetrics();
  const today = useToday();
  const selectDay = useCallback((day: DateData) => onSelectDate(day.dateString), [onSelectDate]);

  const markedDates: Record<string, DayMarking> = {};
  for (const day of weeks.flatMap((week) => week.days)) {
    markedDates[day.date] = {
      marked: day.hasOverlap,
      today: day.date === today,
      inactive: getMonthStart(day.date) !== month,
      accessibilityLabel: formatDayLabel(day, overlapIndex, today),
    };
  }

  // The bars are a layer above all cells, because on Android a cell paints over its earlier siblings' overflow.
  return (
    <View style={styles.grid}>
      <Calendar
        current={month}
        firstDay={firstWeekday}
        markedDates={markedDates}
        dayComponent={DayCell}
        customHeader={EmptyHeader}
        disableMonthChange
        onDayPress={selectDay}
        theme={MONTH_GRID_THEME}
        style={{ width: metrics.gridWidth }}
      />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.barLayer]}>
        {weeks.map((week, index) =>
          isLoading && week.lanes.length === 0 ? (
            <View key={index} style={styles.skeletonWeek}>
              <View
                style={[
                  styles.skeletonBar,
                  { top: metrics.dayNumberHeight, left: ((index * 3) % 5) * metrics.columnWidth },
                ]}
              />
            </View>
          ) : (
            <WeekBars key={index} week={week} visitTripIds={overlapIndex.visitTripIds} metrics={metrics} />
          ),
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  // Calendar's outermost view takes no style. A row stretches it to the full height.
  grid: { position: 'absolute', inset: 0, flexDirection: 'row' },
  barLayer: { pointerEvents: 'none' },
  skeletonWeek: { flex: 1 },
  skeletonBar: {
    width: '42%',
    height: 16,
    borderRadius: radii.round,
    backgroundColor: colors.neutralContainer,
  },
}));
