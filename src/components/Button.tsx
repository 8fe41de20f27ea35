import { type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'linkContainer', content: 'link' },
  neutral: { background: 'neutralContainer', content: 'text' },
  destructive: { background: 'error', content: 'onError' },
  onSolid: { background: 'onSolidContainer', content: 'onSolid' },
  text: { background: null, content: 'link' },
  destructiveText: { background: null, content: 'error' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} color={content} />}
      <AppText
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: radii.round,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 16 },
  label: { flexShrink: 1, minWidth: 0 },
});
