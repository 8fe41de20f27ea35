// Lets this file import TypeScript modules.
import 'tsx/cjs';
import { type ExpoConfig } from 'expo/config';

import { BLOCKED_PERMISSIONS } from './plugins/blockedPermissions';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withRequiredMapsKey } from './plugins/withRequiredMapsKey';
import { darkColors, lightColors } from './src/theme/colors';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const bundleId = process.env.APP_BUNDLE_ID ?? 'app.coincide';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
// Google's redirect scheme on iOS is the client id with its components reversed.
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

// Invite links are served by the API, and only an HTTPS host can be associated with the app.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

// Xcode and Gradle evaluate this file when they bundle a release, which cannot use cleartext HTTP.
if (process.env.NODE_ENV === 'production' && linkHosts.length === 0) {
  throw new Error(
    'A release build requires an https:// URL in EXPO_PUBLIC_API_URL. See docs/phone-builds.md.',
  );
}

const googleSignInPlugins: ExpoConfig['plugins'] = iosUrlScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
  : [];

const config: ExpoConfig = {
  name: 'Coincide',
  slug: 'coincide',
  scheme: 'coincide',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: bundleId,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: bundleId,
    versionCode: BUILD_NUMBER,
    // Cached bookings and passports must not be copied to a cloud backup.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-monochrome.png',
      backgroundColor: darkColors.background,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/i/' },
    })),
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // An app built with Xcode 27 crashes at launch unless it uses the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: darkColors.background },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: lightColors.accent, defaultChannel: 'default' },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Coincide looks for events with a location so you can turn them into trips.',
        remindersPermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Coincide checks which of your contacts are members. Your contacts are never stored.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Coincide reads the booking screenshots and photos that you choose.',
        cameraPermission: 'Coincide uses the camera to photograph tickets, visas and bookings.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    '@react-native-community/datetimepicker',
    ...googleSignInPlugins,
  ],
};

export default withRequiredMapsKey(withAsyncStorageSize(config), androidGoogleMapsApiKey);
