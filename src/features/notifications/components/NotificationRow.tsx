import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatTimeAgo } from '../../../i18n/formatTimeAgo';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { useAppTheme } from '../../../theme/theme';
import { type Tone, tones } from '../../../theme/tones';
import { joinDetails } from '../../../utils/text';
import { type Notification } from '../hooks/useNotifications';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { formatNotification } from '../notificationTexts';

const KIND_BADGES: Record<Notification['kind'], { icon: IconName; tone: Tone }> = {
  overlap: { icon: 'sparkles', tone: 'overlap' },
  visit: { icon: 'home', tone: 'overlap' },
  friend_request: { icon: 'person-add', tone: 'info' },
  friend_added: { icon: 'people', tone: 'success' },
};

interface NotificationRowProps {
  notification: Notification;
  isHighlighted: boolean;
  nowMs: number;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  isHighlighted,
  nowMs,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const { colors } = useAppTheme();
  const styles = useStyles();
  const openNotification = useOpenNotification();
  const { title, detail } = formatNotification(notification);
  const timeAgo = formatTimeAgo(Date.parse(notification.createdAt), nowMs);
  const { icon, tone } = KIND_BADGES[notification.kind];

  return (
    <Touchable
      aria-label={joinDetails(title, detail, timeAgo, isHighlighted && t('unread'))}
      onPress={() => openNotification(notification.tripId)}
      style={styles.row}
    >
      <View>
        <Avatar person={{ id: notification.actorId, displayName: notification.actorName }} size={44} />
        <View style={[styles.badge, { backgroundColor: colors[tones[tone].container] }]}>
          <Icon name={icon} size={11} color={tones[tone].content} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText weight={isHighlighted ? 'semibold' : 'medium'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
        <AppText variant="chip" weight="medium" color={isHighlighted ? 'link' : 'textMuted'}>
          {timeAgo}
        </AppText>
      </View>
      {isHighlighted && <View style={styles.dot} />}
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 12 },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -4,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.round,
  },
  texts: { flex: 1, gap: 1 },
  dot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colors.accent },
}));
