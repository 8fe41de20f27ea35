import { type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { addDays, countRangeDays, type DateRange, hasSharedDate } from '../../../utils/dates';

const MAX_SEGMENT_COUNT = 6;

interface SharedDaysBarProps {
  tripRange: DateRange;
  sharedRange: DateRange;
}

/** Draws the trip as equal segments, one per day for a short trip, with the shared ones in amber. */
export function SharedDaysBar({ tripRange, sharedRange }: SharedDaysBarProps): ReactNode {
  const styles = useStyles();
  const dayCount = countRangeDays(tripRange);
  const segmentCount = Math.min(dayCount, MAX_SEGMENT_COUNT);
  const getSegmentStart = (index: number): string =>
    addDays(tripRange.startDate, Math.floor((index * dayCount) / segmentCount));
  return (
    <View style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => {
        const segment = {
          startDate: getSegmentStart(index),
          endDate: addDays(getSegmentStart(index + 1), -1),
        };
        return (
          <View
            key={index}
            style={[styles.segment, hasSharedDate(segment, sharedRange) && styles.sharedSegment]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { width: '19%', flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 8, borderRadius: radii.round, backgroundColor: colors.divider },
  sharedSegment: { backgroundColor: colors.overlap },
}));
