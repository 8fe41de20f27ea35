import { type Coordinates, getWorldSize, unprojectPoint, type WorldPoint } from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** Native maps do not zoom out further on a phone, because the world must fill the view's height. */
export const MIN_ZOOM = 2;

/** Returns the shorter signed distance from `fromX` to `toX`, which may cross the antimeridian. */
export function getWrappedDelta(fromX: number, toX: number): number {
  return toX - fromX - Math.round(toX - fromX);
}

/** Returns the coordinates nearest to `center` at which the world fills a view of `viewHeight` points. */
export function constrainCenter(center: WorldPoint, zoom: number, viewHeight: number): Coordinates {
  const minY = Math.min(viewHeight / 2 / getWorldSize(zoom), 0.5);
  return unprojectPoint({
    x: center.x - Math.floor(center.x),
    y: Math.min(Math.max(center.y, minY), 1 - minY),
  });
}
