import { type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

const PRELOADED_TABS = ['Calendar', 'Friends', 'Profile'];
const PRELOAD_INTERVAL_MS = 700;

/** Mounts the other tabs one by one after the Map, so that a first visit does not wait for a mount. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  useEffect(() => {
    const timers = PRELOADED_TABS.map((name, index) =>
      setTimeout(() => navigation.preload(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
