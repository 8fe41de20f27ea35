import { type CityGroup, getPinProps } from './cityGroups';
import { estimatePinSize } from '../../components/MapPin';
import { type MapCamera } from '../../services/mapView';
import { constrainCenter, getWrappedDelta, MIN_ZOOM, type Size } from '../../utils/mapViewport';
import { type Coordinates, getWorldSize, projectCoordinates, type WorldPoint } from '../../utils/mercator';

/** Shows a city with the countries around it. */
export const CITY_ZOOM = 5;

const ZOOM_STEP = 0.05;
const HORIZONTAL_MARGIN = 8;
const VERTICAL_MARGIN = 16;
const MAX_FITTED_CITY_COUNT = 60;
const POSITION_TOLERANCE = 6;

/** The size of the map, and the heights of the controls that cover its top and bottom. */
export interface MapFrame extends Size {
  topInset: number;
  bottomInset: number;
}

type PinBox = WorldPoint & Size;

/** Returns the centre of `boxes` as a world point, and the size that they take on screen at `zoom`. */
function getBoundingBox(boxes: PinBox[], zoom: number): PinBox {
  const worldSize = getWorldSize(zoom);
  const left = Math.min(...boxes.map(({ x, width }) => x * worldSize - width / 2));
  const right = Math.max(...boxes.map(({ x, width }) => x * worldSize + width / 2));
  const top = Math.min(...boxes.map(({ y, height }) => y * worldSize - height / 2));
  const bottom = Math.max(...boxes.map(({ y, height }) => y * worldSize + height / 2));
  return {
    x: (left + right) / 2 / worldSize,
    y: (top + bottom) / 2 / worldSize,
    width: right - left,
    height: bottom - top,
  };
}

function canFitBoxes(boxes: PinBox[], zoom: number, frame: MapFrame): boolean {
  const { width, height } = getBoundingBox(boxes, zoom);
  const uncoveredHeight = frame.height - frame.topInset - frame.bottomInset;
  return width + 2 * HORIZONTAL_MARGIN <= frame.width && height + 2 * VERTICAL_MARGIN <= uncoveredHeight;
}

function centerOnPoint({ x, y }: WorldPoint, zoom: number, frame: MapFrame): MapCamera {
  const offsetY = (frame.bottomInset - frame.topInset) / 2 / getWorldSize(zoom);
  return { ...constrainCenter({ x, y: y + offsetY }, zoom, frame.height), zoom };
}

/** Returns the camera that shows `coordinates` midway between the top and bottom controls. */
export function centerCamera(coordinates: Coordinates, zoom: number, frame: MapFrame): MapCamera {
  return centerOnPoint(projectCoordinates(coordinates), zoom, frame);
}

/**
 * Returns the closest camera that shows the pins of `groups` between the controls, or null for no groups.
 * A pin that does not fit at MIN_ZOOM together with the pins before it is left out of view.
 */
export function fitCamera(groups: CityGroup[], frame: MapFrame, maxZoom: number): MapCamera | null {
  const [firstBox, ...otherBoxes] = groups
    .slice(0, MAX_FITTED_CITY_COUNT)
    .map((group) => ({ ...projectCoordinates(group.city), ...estimatePinSize(getPinProps(group)) }));
  if (!firstBox) return null;

  const boxes = [firstBox];
  for (const box of otherBoxes) {
    const unwrappedBox = { ...box, x: firstBox.x + getWrappedDelta(firstBox.x, box.x) };
    if (canFitBoxes([...boxes, unwrappedBox], MIN_ZOOM, frame)) boxes.push(unwrappedBox);
  }

  let zoom = maxZoom;
  while (zoom > MIN_ZOOM && !canFitBoxes(boxes, zoom, frame)) zoom = Math.max(zoom - ZOOM_STEP, MIN_ZOOM);
  return centerOnPoint(getBoundingBox(boxes, zoom), zoom, frame);
}

/** Compares with a tolerance, because a native map reports a rounded copy of the camera that it was given. */
export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  const from = projectCoordinates(first);
  const to = projectCoordinates(second);
  const distance = Math.hypot(getWrappedDelta(from.x, to.x), to.y - from.y) * getWorldSize(first.zoom);
  return distance < POSITION_TOLERANCE && Math.abs(first.zoom - second.zoom) < ZOOM_STEP;
}
