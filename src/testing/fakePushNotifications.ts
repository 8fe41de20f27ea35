import { type PushData, type PushDevice } from '../services/pushNotifications';
import { type PermissionStatus } from '../services/system';

interface FakePushOptions {
  status?: PermissionStatus;
  /** The user's answer to the system prompt. */
  promptResult?: PermissionStatus;
  /** The data of the push whose tap launched the app. */
  launchData?: PushData;
}

export function createFakePushNotifications({
  status = 'undetermined',
  promptResult = 'granted',
  launchData,
}: FakePushOptions = {}) {
  let currentStatus = status;
  const deviceListeners = new Set<(device: PushDevice) => void>();
  const tapListeners = new Set<(data: PushData) => void>();
  return {
    getPermissionStatus: async () => currentStatus,
    requestPermission: jest.fn(async () => {
      currentStatus = promptResult;
      return currentStatus;
    }),
    getDevice: async (): Promise<PushDevice> => ({ token: 'device-token', platform: 'ios' }),
    subscribeToDevice(listener: (device: PushDevice) => void) {
      deviceListeners.add(listener);
      return () => void deviceListeners.delete(listener);
    },
    subscribeToTaps(listener: (data: PushData) => void) {
      tapListeners.add(listener);
      if (launchData) listener(launchData);
      return () => void tapListeners.delete(listener);
    },
    rotateToken: (token: string) =>
      deviceListeners.forEach((listener) => listener({ token, platform: 'ios' })),
    tapPush: (data: PushData) => tapListeners.forEach((listener) => listener(data)),
  };
}
