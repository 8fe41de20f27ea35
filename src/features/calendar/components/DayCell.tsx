import { type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { type CalendarProps, type DateData } from 'react-native-calendars';

import { AppText } from '../../../components/AppText';
import { type ColorName } from '../../../theme/colors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { MAX_GRID_FONT_SCALE } from '../hooks/useGridMetrics';

/** `marked` means an overlap, and `inactive` a date of an adjacent month. */
export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

interface DayCellProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

function getNumberColor({ marked, today, inactive }: DayMarking): ColorName {
  if (marked) return 'onOverlap';
  if (today) return 'link';
  return inactive ? 'textMuted' : 'text';
}

export function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactNode {
  const styles = useStyles();
  // A month mounts up to 42 cells at once, which is too many for the animated Touchable.
  return (
    <Pressable
      role="button"
      aria-label={marking.accessibilityLabel}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressedCell]}
    >
      <View style={[styles.disc, marking.today && styles.todayDisc, marking.marked && styles.overlapDisc]}>
        <AppText
          variant="secondary"
          weight={marking.inactive ? 'regular' : 'semibold'}
          color={getNumberColor(marking)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {date?.day}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 2,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  pressedCell: { backgroundColor: colors.neutralContainer },
  disc: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  todayDisc: { borderWidth: 1.5, borderColor: colors.link, backgroundColor: colors.linkContainer },
  overlapDisc: { backgroundColor: colors.overlap },
}));
