import { type PushNotifications } from '../../src/services/pushNotifications';
import { getPermissionStatus, requestPermission } from '../permissions';

/** Registers a placeholder token. The dev server records its pushes at GET /dev/pushes and delivers none. */
export const pushNotifications: PushNotifications = {
  getPermissionStatus: async () => getPermissionStatus('notifications'),
  requestPermission: async () => requestPermission('notifications'),
  getDevice: async () => ({ token: 'preview-device-token', platform: 'ios' }),
  subscribeToDevice: () => () => undefined,
  subscribeToTaps: () => () => undefined,
};
