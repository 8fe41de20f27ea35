import { type ReactElement } from 'react';

import { type Coordinates } from '../utils/mercator';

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
  /** The view animates to each new `camera` object, so callers memoize it. */
  camera: MapCamera;
  markers: MapMarker[];
  /** Drawn as a dotted line. */
  route?: Coordinates[];
  isInteractive: boolean;
  /** Called when the camera comes to rest. */
  onCameraChange?: (camera: MapCamera) => void;
}
