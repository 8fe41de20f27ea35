import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';
import { type Trip } from '../../trips/localTrips';
import { type GridMetrics, useGridMetrics } from '../hooks/useGridMetrics';
import { LANE_COUNT } from '../lanes';
import { buildMonthLayout, type WeekLayout } from '../monthLayout';
import { getGridRange } from '../months';
import { type LoadedTrips, selectRangeTrips } from '../rangeTrips';

interface MonthPageProps {
  month: string;
  firstWeekday: number;
  loadedTrips: LoadedTrips;
  includesTrip: (trip: Trip) => boolean;
  isLoading: boolean;
  /** False while a filter, a pending request or a failed one may leave trips out. */
  hasAllTrips: boolean;
}

/** Returns the height at which the fullest week fits. The grid grows beyond it to fill the screen. */
function getMinGridHeight(weeks: WeekLayout[], metrics: GridMetrics): number {
  const lineCounts = weeks.map(({ days, lanes }) =>
    days.some((day) => day.hiddenCount > 0) ? LANE_COUNT + 1 : lanes.length,
  );
  return weeks.length * (metrics.dayNumberHeight + Math.max(1, ...lineCounts) * metrics.laneHeight);
}

/** One month's grid, and the sheet of its pressed day. */
export const MonthPage = memo(function MonthPage({
  month,
  firstWeekday,
  loadedTrips,
  includesTrip,
  isLoading,
  hasAllTrips,
}: MonthPageProps) {
  const metrics = useGridMetrics();
  // `date` is retained after `isOpen` turns false, so that the sheet keeps its content while it closes.
  const [daySheet, setDaySheet] = useState({ date: '', isOpen: false });
  const { weeks, overlapIndex } = useMemo(() => {
    const range = getGridRange(month, firstWeekday);
    const { trips, overlapIndex } = selectRangeTrips(loadedTrips, range);
    return { weeks: buildMonthLayout(range, trips.filter(includesTrip), overlapIndex), overlapIndex };
  }, [month, firstWeekday, loadedTrips, includesTrip]);
  const selectedDay = weeks.flatMap((week) => week.days).find((day) => day.date === daySheet.date);

  return (
    <View style={[styles.page, { minHeight: getMinGridHeight(weeks, metrics) }]}>
      <MonthGrid
        month={month}
        firstWeekday={firstWeekday}
        weeks={weeks}
        overlapIndex={overlapIndex}
        isLoading={isLoading}
        onSelectDate={(date) => setDaySheet({ date, isOpen: true })}
      />
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          overlapIndex={overlapIndex}
          hasAllTrips={hasAllTrips}
          isOpen={daySheet.isOpen}
          onClose={() => setDaySheet({ ...daySheet, isOpen: false })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
