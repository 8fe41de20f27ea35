import { type ReactNode } from 'react';
import { Pressable } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, SCREEN_MARGIN, shadows } from '../theme/metrics';

/** Renders the messages of `showSuccess` and `showError`. */
export function MessageHost(): ReactNode {
  return <FlashMessage position="top" MessageComponent={MessageCard} />;
}

function MessageCard({ message }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  return (
    <Pressable
      role="alert"
      onPress={() => hideMessage()}
      style={[styles.card, { marginTop: insets.top + 8 }]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={24}
        color={isError ? 'error' : 'success'}
      />
      <AppText variant="secondary" weight="semibold" style={styles.text}>
        {message.message}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
    boxShadow: shadows.large,
  },
  text: { flex: 1 },
}));
