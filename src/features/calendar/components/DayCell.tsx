import { createContext, type ReactNode, use } from 'react';
import { Pressable, View } from 'react-native';
import { type CalendarProps, type DateData } from 'react-native-calendars';

import { AppText } from '../../../components/AppText';
import { type ColorName } from '../../../theme/colors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { textVariants } from '../../../theme/typography';
import { MAX_GRID_FONT_SCALE } from '../hooks/useGridMetrics';

const DISC_SIZE = 26;

/** False in a month that is off screen, whose days a hardware keyboard must skip. */
export const IsDayFocusableContext = createContext(true);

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
  const isFocusable = use(IsDayFocusableContext);
  const hasDisc = marking.today || marking.marked;
  const dayNumber = (
    <AppText
      variant="secondary"
      weight={marking.inactive ? 'regular' : 'semibold'}
      color={getNumberColor(marking)}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={!hasDisc && styles.plainNumber}
    >
      {date?.day}
    </AppText>
  );
  return (
    <Pressable
      role="button"
      aria-label={marking.accessibilityLabel}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onPress?.(date)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressedCell]}
    >
      {hasDisc ? (
        <View style={[styles.disc, marking.today && styles.todayDisc, marking.marked && styles.overlapDisc]}>
          {dayNumber}
        </View>
      ) : (
        dayNumber
      )}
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
  plainNumber: { marginTop: (DISC_SIZE - textVariants.secondary.lineHeight) / 2 },
  disc: {
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  todayDisc: { borderWidth: 1.5, borderColor: colors.link, backgroundColor: colors.linkContainer },
  overlapDisc: { backgroundColor: colors.overlap },
}));
