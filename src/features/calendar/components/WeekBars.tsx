import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePersonColor } from '../../../hooks/usePersonColor';
import { isOwnTrip } from '../../trips/localTrips';
import { formatSegmentLabel } from '../calendarTexts';
import { type GridMetrics, MAX_GRID_FONT_SCALE } from '../hooks/useGridMetrics';
import { LANE_COUNT, type TripSegment } from '../lanes';
import { type WeekLayout } from '../monthLayout';

const BAR_GAP = 2;
const BAR_RADIUS = 12;

interface WeekBarsProps {
  week: WeekLayout;
  visitTripIds: Set<string>;
  metrics: GridMetrics;
}

/** One week's trip bars, and "+N" below each day that has more trips than bars. */
export function WeekBars({ week, visitTripIds, metrics }: WeekBarsProps): ReactNode {
  const { columnWidth, dayNumberHeight, laneHeight } = metrics;
  const countTop = dayNumberHeight + LANE_COUNT * laneHeight - BAR_GAP;
  return (
    <View style={styles.week}>
      {week.lanes.flatMap((lane, laneIndex) =>
        lane.map((segment) => (
          <TripBar
            key={`${laneIndex}/${segment.firstColumn}`}
            segment={segment}
            top={dayNumberHeight + laneIndex * laneHeight}
            isVisit={visitTripIds.has(segment.trip.id)}
            metrics={metrics}
          />
        )),
      )}
      {week.days.map(
        ({ date, hiddenCount }, column) =>
          hiddenCount > 0 && (
            <AppText
              key={date}
              variant="chip"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={[styles.hiddenCount, { top: countTop, left: column * columnWidth, width: columnWidth }]}
            >
              {`+${hiddenCount}`}
            </AppText>
          ),
      )}
    </View>
  );
}

interface TripBarProps {
  segment: TripSegment;
  top: number;
  isVisit: boolean;
  metrics: GridMetrics;
}

function TripBar({ segment, top, isVisit, metrics }: TripBarProps): ReactNode {
  const { trip, firstColumn, lastColumn, hasTripStart, hasTripEnd } = segment;
  const personColor = usePersonColor(trip.ownerId);
  const isOwn = isOwnTrip(trip);
  const left = firstColumn * metrics.columnWidth + (hasTripStart ? BAR_GAP / 2 : 0);
  const right = (lastColumn + 1) * metrics.columnWidth - (hasTripEnd ? BAR_GAP / 2 : 0);
  const backgroundColor = isOwn ? personColor.solid : personColor.tint;
  return (
    <View
      style={[
        styles.bar,
        firstColumn === lastColumn && styles.singleDayBar,
        hasTripStart && styles.tripStart,
        hasTripEnd && styles.tripEnd,
        { top, left, width: right - left, height: metrics.laneHeight - BAR_GAP, backgroundColor },
      ]}
    >
      {isVisit && <Icon name="home" size={10} color="overlapText" />}
      <AppText
        variant="chip"
        weight="bold"
        color="onSolid"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[styles.label, !isOwn && { color: personColor.text }]}
      >
        {formatSegmentLabel(segment, isVisit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1 },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 7,
    paddingRight: 3,
  },
  singleDayBar: { paddingLeft: 5, paddingRight: 1 },
  tripStart: { borderTopLeftRadius: BAR_RADIUS, borderBottomLeftRadius: BAR_RADIUS },
  tripEnd: { borderTopRightRadius: BAR_RADIUS, borderBottomRightRadius: BAR_RADIUS },
  label: { flexShrink: 1, fontSize: 11 },
  hiddenCount: { position: 'absolute', fontSize: 11 },
});
