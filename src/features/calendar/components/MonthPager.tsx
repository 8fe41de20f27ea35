import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  css,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 60;
// A fling counts as the distance that it would cover in this time.
const FLING_DURATION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const ENTRANCE_DISTANCE = 48;
const TRANSITION_DURATION_MS = 180;

const animations = css.create({
  entrance: { animationDuration: TRANSITION_DURATION_MS, animationTimingFunction: 'ease-out' },
  next: {
    animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateX: ENTRANCE_DISTANCE }] } }),
  },
  previous: {
    animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateX: -ENTRANCE_DISTANCE }] } }),
  },
});

interface MonthPagerProps {
  month: string;
  onSwipe: (monthOffset: number) => void;
  /** Remounted whenever `month` changes. */
  children: ReactNode;
}

/**
 * Changes month on a horizontal swipe. The library's `enableSwipeMonths` does nothing with a custom
 * header, and it claims vertical drags too.
 */
export function MonthPager({ month, onSwipe, children }: MonthPagerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [page, setPage] = useState<{ month: string; direction?: 'next' | 'previous' }>({ month });
  if (page.month !== month) setPage({ month, direction: month > page.month ? 'next' : 'previous' });
  const entranceStyle = page.direction &&
    !isMotionReduced && [animations.entrance, animations[page.direction]];

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));
  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => dragOffset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLING_DURATION_SECONDS;
      if (isCompleted && Math.abs(distance) >= MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(distance));
      dragOffset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.viewport]}>
        <Animated.View style={[styles.page, dragStyle]}>
          <Animated.View key={month} style={[styles.page, entranceStyle]}>
            {children}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' }, page: { flex: 1 } });
