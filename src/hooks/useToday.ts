import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../utils/dates';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the device's date, and renders again when the app returns to the foreground on a later date. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
