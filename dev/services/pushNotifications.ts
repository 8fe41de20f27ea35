import { type PushNotifications } from '../../src/services/pushNotifications';

export const pushNotifications = {} as PushNotifications;
