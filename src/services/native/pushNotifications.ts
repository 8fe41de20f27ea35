// expo-notifications contacts Expo's hosted service only after getExpoPushTokenAsync, which is never called.
import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  type DevicePushToken,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { convertPermissionResponse } from './permissions';
import { i18n } from '../../i18n/i18n';
import { type PushDevice, type PushNotifications } from '../pushNotifications';

/** Must equal `defaultChannel` in app.config.ts, because the server's pushes name no channel. */
const ANDROID_CHANNEL_ID = 'default';

// Without a handler, a push that arrives while the app is in the foreground is not shown.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function convertToken({ type, data }: DevicePushToken): PushDevice {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

/** Android 13 shows the permission prompt only once a channel exists, and earlier versions never prompt. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('channelName', { ns: 'notifications' }),
    importance: AndroidImportance.HIGH,
  });
}

export const pushNotifications: PushNotifications = {
  getPermissionStatus: async () => convertPermissionResponse(await getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return convertPermissionResponse(await requestPermissionsAsync());
  },

  async getDevice() {
    await createAndroidChannel();
    return convertToken(await getDevicePushTokenAsync());
  },

  subscribeToDevice(listener) {
    const subscription = addPushTokenListener((token) => listener(convertToken(token)));
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    // The tap that launched the app can arrive both as the last response and as an event.
    let lastIdentifier: string | undefined;
    function handleResponse({ notification: { request } }: NotificationResponse): void {
      clearLastNotificationResponse();
      if (request.identifier === lastIdentifier) return;
      lastIdentifier = request.identifier;
      listener(request.content.data ?? {});
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
