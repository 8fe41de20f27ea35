import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { DaySheet } from './DaySheet';
import { EarlierTripsNotice } from './EarlierTripsNotice';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';
import { MonthToolbar } from './MonthToolbar';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormats';
import { type DateRange } from '../../../utils/dates';
import { formatTripCounts } from '../calendarTexts';
import { type CalendarTrips } from '../hooks/useCalendarTrips';
import { type GridMetrics, MAX_GRID_FONT_SCALE, useGridMetrics } from '../hooks/useGridMetrics';
import { type PeopleFilter } from '../hooks/usePeopleFilter';
import { LANE_COUNT } from '../lanes';
import { buildMonthLayout, type WeekLayout } from '../monthLayout';
import { addMonths, getMonthRange, listWeekDates } from '../months';

const CARD_PADDING = 6;

interface MonthViewProps {
  month: string;
  gridRange: DateRange;
  firstWeekday: number;
  calendar: CalendarTrips;
  filter: PeopleFilter;
  onChangeMonth: (month: string) => void;
}

/** Returns the height at which the fullest week fits. The grid grows beyond it to fill the screen. */
function getMinGridHeight(weeks: WeekLayout[], metrics: GridMetrics): number {
  const lineCounts = weeks.map(({ days, lanes }) =>
    days.some((day) => day.hiddenCount > 0) ? LANE_COUNT + 1 : lanes.length,
  );
  return weeks.length * (metrics.dayNumberHeight + Math.max(1, ...lineCounts) * metrics.laneHeight);
}

export function MonthView({
  month,
  gridRange,
  firstWeekday,
  calendar,
  filter,
  onChangeMonth,
}: MonthViewProps): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const metrics = useGridMetrics();
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();
  // `date` is retained after `isOpen` turns false, so that the sheet keeps its content while it closes.
  const [daySheet, setDaySheet] = useState({ date: '', isOpen: false });
  const openDaySheet = useCallback((date: string) => setDaySheet({ date, isOpen: true }), []);

  const { overlapIndex, isLoading, isIncomplete } = calendar;
  const trips = useMemo(() => calendar.trips.filter(filter.includesTrip), [calendar.trips, filter]);
  const weeks = useMemo(
    () => buildMonthLayout(gridRange, trips, overlapIndex),
    [gridRange, trips, overlapIndex],
  );
  const selectedDay = weeks.flatMap((week) => week.days).find((day) => day.date === daySheet.date);

  function changeMonth(nextMonth: string): void {
    onChangeMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonth, 'monthYear'));
  }

  function getSummary(): string {
    if (isLoading) return t('common:loading');
    return isIncomplete ? t('month.incomplete') : formatTripCounts(trips, overlapIndex, getMonthRange(month));
  }

  function renderNotice(): ReactNode {
    if (isIncomplete) return <EarlierTripsNotice onRetry={calendar.refetch} />;
    if (isLoading || trips.length > 0) return null;
    if (calendar.trips.length === 0) return <Notice tone="info" icon="airplane" message={t('month.empty')} />;
    return (
      <Notice
        tone="info"
        icon="options-outline"
        message={t('month.emptyFilter')}
        onPress={filter.clearSelection}
      />
    );
  }

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}
    >
      <View style={[styles.card, { width: metrics.gridWidth + 2 * CARD_PADDING }]}>
        <MonthToolbar month={month} summary={getSummary()} onChangeMonth={changeMonth} />
        {renderNotice()}
        <View aria-hidden style={styles.weekdays}>
          {listWeekDates(gridRange.startDate).map((date, column) => (
            <AppText
              key={column}
              variant="chip"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDate(date, 'narrowWeekday')}
            </AppText>
          ))}
        </View>
        <View style={[styles.grid, { minHeight: getMinGridHeight(weeks, metrics) }]}>
          <MonthPager month={month} onSwipe={(monthOffset) => changeMonth(addMonths(month, monthOffset))}>
            <MonthGrid
              month={month}
              firstWeekday={firstWeekday}
              weeks={weeks}
              overlapIndex={overlapIndex}
              isLoading={isLoading}
              onSelectDate={openDaySheet}
            />
          </MonthPager>
        </View>
      </View>
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          overlapIndex={overlapIndex}
          hasAllTrips={!filter.isActive && !isLoading && !isIncomplete}
          isOpen={daySheet.isOpen}
          onClose={() => setDaySheet({ ...daySheet, isOpen: false })}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, alignItems: 'center' },
  card: {
    flexGrow: 1,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 2,
    paddingBottom: CARD_PADDING,
    borderRadius: radii.document,
    backgroundColor: colors.surface,
  },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  weekday: { flex: 1 },
  grid: { flexGrow: 1 },
}));
