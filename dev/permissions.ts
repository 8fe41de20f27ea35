import { type PermissionStatus } from '../src/services/system';

export const PERMISSION_NAMES = ['calendar', 'camera', 'contacts', 'notifications'] as const;
export const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'limited', 'denied'];

type PermissionName = (typeof PERMISSION_NAMES)[number];

export function getPermissionStatus(name: PermissionName): PermissionStatus {
  const storedStatus = localStorage.getItem(`permission/${name}`);
  return PERMISSION_STATUSES.find((status) => status === storedStatus) ?? 'undetermined';
}

export function setPermissionStatus(name: PermissionName, status: string): void {
  localStorage.setItem(`permission/${name}`, status);
}

/** Behaves like a user who accepts the system prompt, which appears only for an undetermined permission. */
export function requestPermission(name: PermissionName): PermissionStatus {
  if (getPermissionStatus(name) === 'undetermined') setPermissionStatus(name, 'granted');
  return getPermissionStatus(name);
}
