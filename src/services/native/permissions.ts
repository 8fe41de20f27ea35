import { type PermissionResponse } from 'expo';

import { type PermissionStatus } from '../system';

export function convertPermissionResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
