import { useLayoutEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
const MIN_SWIPE_DISTANCE = 60;
// A fling counts as the distance that it would cover in this time.
const FLING_DURATION_SECONDS = 0.1;
/** The fraction of a page by which a page slides in when a button selects it. */
const ENTRANCE_OFFSET = 0.125;
const TRANSITION_CONFIG = { duration: 200, easing: Easing.out(Easing.quad) };

interface PageSwipeOptions {
  pageIndex: number;
  /** The distance between the left edges of two adjacent pages. */
  pageInterval: number;
  onChangePage: (pageIndex: number) => void;
}

interface PageSwipe {
  panGesture: PanGesture;
  /** The page index at the viewport's left edge. It is fractional during a drag or a transition. */
  position: SharedValue<number>;
}

/** A swipe finishes on the UI thread, without waiting for the render of the new `pageIndex`. */
export function usePageSwipe({ pageIndex, pageInterval, onChangePage }: PageSwipeOptions): PageSwipe {
  const position = useSharedValue(pageIndex);
  const targetIndex = useSharedValue(pageIndex);

  // Reanimated skips each animation while the system's reduced motion setting is on.
  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - targetIndex.get());
    if (direction === 0) return;
    targetIndex.set(pageIndex);
    position.set(
      withSequence(
        withTiming(pageIndex - direction * ENTRANCE_OFFSET, { duration: 0 }),
        withTiming(pageIndex, TRANSITION_CONFIG),
      ),
    );
  }, [pageIndex, position, targetIndex]);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => position.set(targetIndex.get() - translationX / pageInterval))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLING_DURATION_SECONDS;
      // A fling against the drag cancels it.
      const isSwipe = isCompleted && distance * Math.sign(translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe) {
        targetIndex.set(targetIndex.get() - Math.sign(distance));
        scheduleOnRN(onChangePage, targetIndex.get());
      }
      position.set(withTiming(targetIndex.get(), TRANSITION_CONFIG));
    });

  return { panGesture, position };
}
