import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const ScalingPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that scales down while pressed. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <ScalingPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 120,
        },
        isPressed && { opacity: 0.85 },
        disabled && { opacity: 0.5 },
      ]}
      {...pressableProps}
    />
  );
}
