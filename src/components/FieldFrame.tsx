import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';

export interface FieldProps {
  label: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box with an inner label that text and picker fields share. */
export function FieldFrame({
  label,
  error,
  icon,
  trailing,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      {icon && <Icon name={icon} size={22} color="link" />}
      <View style={styles.content}>
        <AppText aria-hidden variant="chip" weight="regular" color="textSecondary">
          {label}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}

export function FieldError({ error }: { error?: string }): ReactNode {
  const styles = useStyles();
  // Neither VoiceOver nor TalkBack announces a Text that appears, whatever its role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  if (!error) return null;
  return (
    <AppText role="alert" variant="secondary" color="error" style={styles.error}>
      {error}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 3px ${colors.linkContainer}` },
  invalid: { borderColor: colors.error },
  content: { flex: 1, gap: 1 },
  error: { paddingHorizontal: 4, paddingTop: 6 },
}));
