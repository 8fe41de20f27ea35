export interface Coordinates {
  lat: number;
  lng: number;
}

/** A position on the Web Mercator plane, from 0 to 1 on both axes, with y growing southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

const WORLD_SIZE_AT_ZOOM_ZERO = 256;

/** Returns the width of the whole world, in screen points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return { lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI, lng: (x - 0.5) * 360 };
}
