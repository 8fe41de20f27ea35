import { type ReactNode, useState } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const STAGGER_MS = 60;
const MAX_ANIMATED_INDEX = 7;

const animations = css.create({
  enter: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 12 }] } }),
    animationDuration: 240,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  },
});

/** Fades in the list item at `index` when it mounts. Items below the first screen appear at once. */
export function StaggeredEntrance({ index, children }: { index: number; children: ReactNode }): ReactNode {
  // A recycled list cell receives new indexes and must not animate again.
  const [initialIndex] = useState(index);
  const isAnimated = !useReducedMotion() && initialIndex <= MAX_ANIMATED_INDEX;
  return (
    <Animated.View style={isAnimated && [animations.enter, { animationDelay: initialIndex * STAGGER_MS }]}>
      {children}
    </Animated.View>
  );
}
