import { useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { DAYS_IN_WEEK } from '../../../utils/dates';

/** Seven columns leave no room for larger text. The day sheet and the list scale fully. */
export const MAX_GRID_FONT_SCALE = 1.3;

const GRID_MARGIN = 18;
const DAY_NUMBER_HEIGHT = 31;
const LANE_HEIGHT = 19;

export interface GridMetrics {
  gridWidth: number;
  columnWidth: number;
  dayNumberHeight: number;
  laneHeight: number;
}

export function useGridMetrics(): GridMetrics {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
  // On the narrowest phones the margin shrinks, so that each day stays a full touch target.
  const gridWidth = Math.max(width - 2 * GRID_MARGIN, DAYS_IN_WEEK * MIN_TOUCH_SIZE);
  return {
    gridWidth,
    columnWidth: gridWidth / DAYS_IN_WEEK,
    dayNumberHeight: DAY_NUMBER_HEIGHT * scale,
    laneHeight: LANE_HEIGHT * scale,
  };
}
