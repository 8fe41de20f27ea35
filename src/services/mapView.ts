import { type ReactElement } from 'react';

import { type Coordinates } from '../utils/mercator';

export const CAMERA_ANIMATION_MS = 400;

/** The centre of the view and its Web Mercator zoom level. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` looks different, because native maps cache a marker's bitmap. */
  key: string;
  /** Drawn centred on the coordinates. */
  content: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
}

/** The view fills its parent. */
export interface MapViewProps {
  /**
   * The view animates to each new `camera` object, so callers memoize it. Passing back the object that
   * `onCameraChange` last reported starts no animation.
   */
  camera: MapCamera;
  markers: MapMarker[];
  /** Drawn as a dotted line. */
  route?: Coordinates[];
  isInteractive: boolean;
  /** The height of the controls over the bottom edge. The map provider's logo must stay visible above them. */
  attributionInset?: number;
  /** Called when the camera comes to rest. */
  onCameraChange?: (camera: MapCamera) => void;
}
