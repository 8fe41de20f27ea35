import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Profile } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { formatCity } from '../../cities/cityNames';

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Avatar person={profile} size={88} style={styles.avatar} />
      <AppText role="heading" variant="sheetTitle" isCentered>
        {profile.displayName}
      </AppText>
      {profile.homeCity && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {formatCity(profile.homeCity)}
        </AppText>
      )}
      <View style={styles.editButton}>
        <IconButton
          icon="create-outline"
          accessibilityLabel={t('edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8, paddingBottom: 4 },
  avatar: { alignSelf: 'center', marginBottom: 10 },
  editButton: { position: 'absolute', top: 0, right: 0 },
});
