import { type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, radii, shadows } from '../../../theme/metrics';

interface FilterChipProps {
  icon?: IconName;
  label?: string;
  accessibilityLabel: string;
  isActive: boolean;
  onPress: () => void;
}

export function FilterChip({
  icon,
  label,
  accessibilityLabel,
  isActive,
  onPress,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isActive && styles.active]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      {label !== undefined && (
        <AppText
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      <Icon name="chevron-down" size={14} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.small,
  },
  active: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
