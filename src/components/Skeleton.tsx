import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';

const animations = css.create({
  pulse: {
    animationName: css.keyframes({ to: { opacity: 0.5 } }),
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

interface SkeletonProps {
  shape: 'row' | 'card';
  count?: number;
}

/** A loading placeholder in the shape of list rows or cards. */
export function Skeleton({ shape, count = 3 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, !isMotionReduced && animations.pulse]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.item, styles[shape]]}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.title]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: 10 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    backgroundColor: colors.surface,
  },
  row: { height: 62, borderRadius: radii.group },
  card: { height: 100, borderRadius: radii.card },
  disc: { width: 40, height: 40, borderRadius: radii.round, backgroundColor: colors.neutralContainer },
  lines: { flex: 1, gap: 9 },
  line: { width: '75%', height: 10, borderRadius: radii.round, backgroundColor: colors.neutralContainer },
  title: { width: '50%', height: 14 },
}));
