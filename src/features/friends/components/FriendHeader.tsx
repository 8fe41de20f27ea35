import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Friend } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { usePersonColor } from '../../../hooks/usePersonColor';
import { radii } from '../../../theme/metrics';
import { formatDate } from '../../../utils/dateFormats';
import { getDeviceDate } from '../../../utils/dates';
import { formatCity } from '../../cities/cityNames';

export function FriendHeader({ friend }: { friend: Friend }): ReactNode {
  const { t } = useTranslation('friends');
  const { tint } = usePersonColor(friend.id);
  const month = formatDate(getDeviceDate(new Date(friend.createdAt)), 'shortMonthYear');
  return (
    <View style={styles.header}>
      <View style={[styles.avatarFrame, { backgroundColor: tint }]}>
        <Avatar person={friend} size={84} />
      </View>
      <AppText role="heading" variant="sheetTitle" isCentered style={styles.text}>
        {friend.displayName}
      </AppText>
      {friend.homeCity && (
        <AppText variant="secondary" color="textSecondary" isCentered style={styles.text}>
          {t('status.livesIn', { city: formatCity(friend.homeCity) })}
        </AppText>
      )}
      <View style={styles.badges}>
        <Badge icon="people" label={t('friend.added', { month })} />
        {friend.areMyTripsHidden && <Badge tone="info" icon="eye-off" label={t('friend.tripsHidden')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2 },
  avatarFrame: { marginBottom: 8, padding: 8, borderRadius: radii.round },
  text: { alignSelf: 'stretch' },
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginTop: 8,
  },
});
