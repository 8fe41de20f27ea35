import { type ReactNode, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { IsDayFocusableContext } from './DayCell';
import { useGridMetrics } from '../hooks/useGridMetrics';
import { usePageSwipe } from '../hooks/usePageSwipe';
import { addMonths, countMonthsBetween } from '../months';

const PAGE_GAP = 12;

interface MonthContent {
  month: string;
  renderPage: (month: string) => ReactNode;
}

interface MonthPagerProps extends MonthContent {
  onChangeMonth: (month: string) => void;
}

/**
 * Shows one month between its two neighbours, and changes month on a horizontal swipe. The library's
 * `enableSwipeMonths` does nothing with a custom header, and it claims vertical drags too.
 */
export function MonthPager({ month, renderPage, onChangeMonth }: MonthPagerProps): ReactNode {
  const pageInterval = useGridMetrics().gridWidth + PAGE_GAP;
  const [originMonth] = useState(month);
  const { panGesture, position } = usePageSwipe({
    pageIndex: countMonthsBetween(originMonth, month),
    pageInterval,
    onChangePage: (pageIndex) => onChangeMonth(addMonths(originMonth, pageIndex)),
  });

  // The neighbours mount and update in a render of their own, after the shown month has committed.
  const [background, setBackground] = useState<MonthContent | null>(null);
  useEffect(() => startTransition(() => setBackground({ month, renderPage })), [month, renderPage]);
  const backgroundMonths = background ? [-1, 0, 1].map((count) => addMonths(background.month, count)) : [];

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        {[...new Set([month, ...backgroundMonths])].sort().map((pageMonth) => (
          <SlidingPage
            key={pageMonth}
            pageIndex={countMonthsBetween(originMonth, pageMonth)}
            pageInterval={pageInterval}
            position={position}
            isShown={pageMonth === month}
          >
            {pageMonth === month ? renderPage(pageMonth) : background?.renderPage(pageMonth)}
          </SlidingPage>
        ))}
      </View>
    </GestureDetector>
  );
}

interface SlidingPageProps {
  pageIndex: number;
  pageInterval: number;
  position: SharedValue<number>;
  isShown: boolean;
  children: ReactNode;
}

function SlidingPage({ pageIndex, pageInterval, position, isShown, children }: SlidingPageProps): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageInterval }],
  }));
  const isFocusable = useDeferredValue(isShown);
  // Only the shown page sets the viewport's height.
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[isShown ? styles.shownPage : StyleSheet.absoluteFill, offsetStyle]}
    >
      <IsDayFocusableContext value={isFocusable}>{children}</IsDayFocusableContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, overflow: 'hidden' },
  shownPage: { flexGrow: 1 },
});
