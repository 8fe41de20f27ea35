import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../theme/metrics';

const MIN_BOTTOM_OFFSET = 12;
const CONTENT_GAP = 14;

interface TabBarLayout {
  /** Distance from the bottom of the screen to the floating tab bar. */
  bottomOffset: number;
  /** Bottom padding that keeps a tab's content clear of the tab bar. */
  contentInset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
  return { bottomOffset, contentInset: bottomOffset + TAB_BAR_HEIGHT + CONTENT_GAP };
}
