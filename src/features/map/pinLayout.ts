import Supercluster from 'supercluster';

import { fitCamera, type MapFrame } from './camera';
import { type CityGroup, getPinProps, hasOverlap } from './cityGroups';
import { estimatePinSize, type MapPinProps } from '../../components/MapPin';
import { type MapCamera } from '../../services/mapView';
import { getWrappedDelta, type Size } from '../../utils/mapViewport';
import { getWorldSize, projectCoordinates, unprojectPoint, type WorldPoint } from '../../utils/mercator';

const CLUSTER_RADIUS = 28;
const PIN_GAP = 4;
/** Each is less than half of a pin's height, so a shifted pin still covers its city. */
const VERTICAL_OFFSETS = [0, -9, 9, -18, 18];
const MAX_EXPANSION_ZOOM = 9;
const EXPANSION_ZOOM_STEP = 1.5;
/** Pins this far outside the view are laid out too, so that a short drag finds them already drawn. */
const OVERSCAN = 160;

export interface Pin {
  /** The city that gives the pin its position and its label. */
  group: CityGroup;
  /** The cities that have no room for a pin of their own beside this one. */
  clusteredGroups: CityGroup[];
  props: MapPinProps;
  box: WorldPoint & Size;
}

/** Returns the clusters in and around the view. The clusters and their members keep the order of `groups`. */
function findClusters(groups: CityGroup[], camera: MapCamera, viewSize: Size): CityGroup[][] {
  const worldSize = getWorldSize(camera.zoom);
  // Supercluster has integer zoom levels only. One level whose extent is worldSize clusters at any zoom.
  const index = new Supercluster<{ rank: number }>({ maxZoom: 0, extent: worldSize, radius: CLUSTER_RADIUS });
  index.load(
    groups.map(({ city }, rank) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [city.lng, city.lat] },
      properties: { rank },
    })),
  );

  const { x, y } = projectCoordinates(camera);
  const halfWidth = (viewSize.width / 2 + OVERSCAN) / worldSize;
  const halfHeight = (viewSize.height / 2 + OVERSCAN) / worldSize;
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight });
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight });

  return index
    .getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], 0)
    .map(({ properties }) =>
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.rank)
        : [properties.rank],
    )
    .sort((first, second) => Math.min(...first) - Math.min(...second))
    .map((ranks) => ranks.sort((first, second) => first - second).flatMap((rank) => groups[rank] ?? []));
}

/** Returns the forms that the pin can take, from the most to the least informative. */
function listPinVariants(group: CityGroup, clusteredGroups: CityGroup[], worldSize: number): Pin[] {
  const fullProps = { ...getPinProps(group), hasOverlap: [group, ...clusteredGroups].some(hasOverlap) };
  const unlabeledProps = { ...fullProps, label: undefined };
  const singleAvatarProps = { ...unlabeledProps, people: fullProps.people.slice(0, 1) };
  const { x, y } = projectCoordinates(group.city);
  return [fullProps, unlabeledProps, singleAvatarProps].flatMap((props) =>
    VERTICAL_OFFSETS.map((offset) => ({
      group,
      clusteredGroups,
      props,
      box: { x, y: y + offset / worldSize, ...estimatePinSize(props) },
    })),
  );
}

/**
 * Returns pins that do not cover each other. A pin that would cover an earlier one of `groups` shifts
 * vertically, then drops its label, then its extra avatars, and finally joins that pin's cluster.
 */
export function layOutPins(groups: CityGroup[], camera: MapCamera, viewSize: Size): Pin[] {
  const worldSize = getWorldSize(camera.zoom);
  const pins: Pin[] = [];

  function findCoveredPin({ box }: Pin): Pin | undefined {
    return pins.find(
      ({ box: other }) =>
        Math.abs(other.y - box.y) * worldSize < (box.height + other.height) / 2 + PIN_GAP &&
        Math.abs(getWrappedDelta(box.x, other.x)) * worldSize < (box.width + other.width) / 2 + PIN_GAP,
    );
  }

  for (const [group, ...clusteredGroups] of findClusters(groups, camera, viewSize)) {
    if (!group) continue;
    const variants = listPinVariants(group, clusteredGroups, worldSize);
    const coveredPins = variants.map(findCoveredPin);
    const fittingVariant = variants.find((_, index) => !coveredPins[index]);
    if (fittingVariant) pins.push(fittingVariant);
    else coveredPins.at(-1)?.clusteredGroups.push(group, ...clusteredGroups);
  }
  return pins;
}

export function listPinGroups(pin: Pin): CityGroup[] {
  return [pin.group, ...pin.clusteredGroups];
}

export function includesCity(pin: Pin, cityId: string): boolean {
  return listPinGroups(pin).some(({ city }) => city.id === cityId);
}

/** Returns the first closer camera that splits the cluster and still shows all of it, or null if none does. */
export function findExpansionCamera(pin: Pin, currentZoom: number, frame: MapFrame): MapCamera | null {
  const groups = listPinGroups(pin);
  if (groups.length === 1) return null;
  for (
    let zoom = currentZoom + EXPANSION_ZOOM_STEP;
    zoom <= MAX_EXPANSION_ZOOM;
    zoom += EXPANSION_ZOOM_STEP
  ) {
    const camera = fitCamera(groups, frame, zoom);
    if (camera && camera.zoom > currentZoom && layOutPins(groups, camera, frame).length > 1) return camera;
  }
  return null;
}
