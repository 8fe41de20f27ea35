import { Activity, type ReactNode, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { addMonths } from '../months';

const ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 60;
// A fling counts as the distance that it would cover in this time.
const FLING_DURATION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const ENTRANCE_DISTANCE = 48;
const TRANSITION_CONFIG = { duration: 180, easing: Easing.out(Easing.quad) };

interface MonthPagerProps {
  month: string;
  renderPage: (month: string) => ReactNode;
  onChangeMonth: (month: string) => void;
}

/**
 * Shows one month, renders its two neighbours in idle time, and changes month on a horizontal swipe. The
 * library's `enableSwipeMonths` does nothing with a custom header, and it claims vertical drags too.
 */
export function MonthPager({ month, renderPage, onChangeMonth }: MonthPagerProps): ReactNode {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const previousMonthRef = useRef(month);
  // Pages mount and unmount after the new month has painted.
  const centerMonth = useDeferredValue(month);
  const pageMonths = [
    ...new Set([month, ...[-1, 0, 1].map((count) => addMonths(centerMonth, count))]),
  ].sort();

  // Reanimated skips both steps while the system's reduced motion setting is on.
  useLayoutEffect(() => {
    if (month === previousMonthRef.current) return;
    const startOffset = month > previousMonthRef.current ? ENTRANCE_DISTANCE : -ENTRANCE_DISTANCE;
    previousMonthRef.current = month;
    offset.set(withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, TRANSITION_CONFIG)));
  }, [month, offset]);

  function moveByMonths(monthCount: number): void {
    onChangeMonth(addMonths(month, monthCount));
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLING_DURATION_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE)
        scheduleOnRN(moveByMonths, -Math.sign(distance));
      offset.set(withTiming(0, TRANSITION_CONFIG));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.page, offsetStyle]}>
          {pageMonths.map((pageMonth) => (
            <Activity key={pageMonth} mode={pageMonth === month ? 'visible' : 'hidden'}>
              <View aria-hidden={pageMonth !== month} style={styles.page}>
                {renderPage(pageMonth)}
              </View>
            </Activity>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flexGrow: 1, overflow: 'hidden' }, page: { flexGrow: 1 } });
