/** Android permissions that a dependency declares and the app never uses. */
export const BLOCKED_PERMISSIONS = [
  // Expo's project template
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-contacts
  'android.permission.WRITE_CONTACTS',
  // expo-file-system and expo-image-picker. The system pickers grant access to the chosen file.
  'android.permission.READ_EXTERNAL_STORAGE',
  // NetInfo, for the details of a Wi-Fi network
  'android.permission.ACCESS_WIFI_STATE',
  // react-native-blob-util
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  // expo-application, which expo-notifications depends on
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications, for scheduled notifications
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // ShortcutBadger, which expo-notifications uses for badge counts
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
