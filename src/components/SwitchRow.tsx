import { type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, shadows } from '../theme/metrics';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : 150;
  const transform = [{ translateX: isOn ? THUMB_TRAVEL : 0 }];
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View
            style={[styles.thumb, { transform, transitionProperty: 'transform', transitionDuration }]}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 2, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.onSolid,
    boxShadow: shadows.small,
  },
}));
