import { type ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { MIN_TOUCH_SIZE, radii, shadows } from '../theme/metrics';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "plain" has no background, for use inside rows and cards. */
  variant?: 'raised' | 'plain';
  color?: ColorName;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'raised',
  color,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, variant === 'raised' && styles.raised]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.small },
}));
