import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { type MapFrame } from '../camera';

const ESTIMATED_HEADER_HEIGHT = 130;
export const ESTIMATED_CAROUSEL_HEIGHT = 102;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface MeasuredFrame {
  frame: MapFrame;
  measureHeader: LayoutHandler;
  measureFooter: LayoutHandler;
}

function useMeasuredHeight(estimatedHeight: number): [number, LayoutHandler] {
  const [height, setHeight] = useState(estimatedHeight);
  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another one can report an empty layout.
    if (layout.height > 0) setHeight(layout.height);
  }
  return [height, measureHeight];
}

/** Starts from estimated control heights, so that the first render already has a camera and pins. */
export function useMapFrame(): MeasuredFrame {
  const { width, height } = useWindowDimensions();
  const [headerHeight, measureHeader] = useMeasuredHeight(ESTIMATED_HEADER_HEIGHT);
  const [footerHeight, measureFooter] = useMeasuredHeight(ESTIMATED_CAROUSEL_HEIGHT);
  const topInset = useSafeAreaInsets().top + headerHeight;
  const bottomInset = useTabBarLayout().contentInset + footerHeight;
  const frame = useMemo(
    () => ({ width, height, topInset, bottomInset }),
    [width, height, topInset, bottomInset],
  );
  return { frame, measureHeader, measureFooter };
}
