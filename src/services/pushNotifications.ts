import { type PermissionSource } from './system';

export interface PushDevice {
  /** The native APNs or FCM token. */
  token: string;
  platform: 'ios' | 'android';
}

/** The `data` that the server attached to a push. */
export type PushData = Record<string, unknown>;

/** Each `subscribeTo` method returns the unsubscribe function. */
export interface PushNotifications extends PermissionSource {
  getDevice(): Promise<PushDevice>;
  /** Calls `listener` when the token rotates, and possibly with an unchanged token after `getDevice`. */
  subscribeToDevice(listener: (device: PushDevice) => void): () => void;
  /** Calls `listener` once for each tapped push, including the one that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
}
