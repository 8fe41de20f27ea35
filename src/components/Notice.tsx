import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { type Tone, tones } from '../theme/tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  onPress?: () => void;
}

/** An inline banner. */
export function Notice({ message, tone = 'neutral', icon, leading, onPress }: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  const { container, content } = tones[tone];
  const notice = (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      {leading}
      {icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant="secondary" weight="semibold" color={content} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={content} />}
    </View>
  );
  if (!onPress) return notice;
  return (
    <Touchable aria-label={message} onPress={() => onPress()}>
      {notice}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
});
