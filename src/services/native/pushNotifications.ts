import { type PushNotifications } from '../pushNotifications';

export const pushNotifications = {} as PushNotifications;
