import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { type StoreApi } from 'zustand';

export const UNFOCUSED_RENDER_DELAY_MS = 1000;

/**
 * Reads `store` as zustand's `useStore` does, except that an unfocused screen renders a change after a delay
 * or when it gains focus. A save then paints the next screen before the tabs beneath it.
 */
export function useScreenStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const navigation = use(NavigationContext);
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation?.isFocused() === false) timer = setTimeout(onChange, UNFOCUSED_RENDER_DELAY_MS);
        else onChange();
      });
      return () => {
        clearTimeout(timer);
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribeToChanges, () => selectValue(store.getState()));
}
