// These functions are worklets, because gesture callbacks run on the UI thread.

import { clamp } from 'react-native-reanimated';

const MAX_SCALE = 12;

type Point = { x: number; y: number };

/** The offset of the image's centre from the viewport's centre, and its scale. At scale 1 it fits. */
type ImageTransform = { x: number; y: number; scale: number };

interface Viewport {
  width: number;
  height: number;
  imageAspectRatio: number;
}

export const IDENTITY_TRANSFORM: ImageTransform = { x: 0, y: 0, scale: 1 };

/** Moves the image by `offset`, until its edge meets the viewport's. */
export function panImage({ x, y, scale }: ImageTransform, offset: Point, viewport: Viewport): ImageTransform {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * viewport.imageAspectRatio) * scale;
  const maxX = Math.max(0, imageWidth - viewport.width) / 2;
  const maxY = Math.max(0, imageWidth / viewport.imageAspectRatio - viewport.height) / 2;
  return { x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY), scale };
}

/** Scales the image by `factor` around `focus`, which is measured from the viewport's top left corner. */
export function zoomImage(
  transform: ImageTransform,
  factor: number,
  focus: Point,
  viewport: Viewport,
): ImageTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const relativeScaleChange = scale / transform.scale - 1;
  const offset = {
    x: (viewport.width / 2 + transform.x - focus.x) * relativeScaleChange,
    y: (viewport.height / 2 + transform.y - focus.y) * relativeScaleChange,
  };
  return panImage({ ...transform, scale }, offset, viewport);
}
