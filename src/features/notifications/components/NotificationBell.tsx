import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { useUnreadIds } from '../hooks/useNotifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const styles = useStyles();
  const unreadCount = useUnreadIds().length;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        accessibilityLabel={unreadCount > 0 ? t('bellUnread', { count: unreadCount }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
