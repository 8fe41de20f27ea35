import { type Coordinates } from '../utils/mercator';

/** "undetermined" means that the system prompt can still appear; "denied" can change only in Settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PermissionSource {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Connectivity, the share sheet and other apps. */
export interface SystemService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Searches the phone's maps app for `query` near `coordinates`. */
  openMaps(query: string, coordinates: Coordinates): Promise<void>;
}
