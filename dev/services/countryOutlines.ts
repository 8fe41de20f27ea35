import { geoMercator, geoPath } from 'd3-geo';
import { type Position } from 'geojson';
import { feature } from 'topojson-client';
import { type GeometryCollection, type Topology } from 'topojson-specification';
import coarseAtlas from 'world-atlas/countries-110m.json';
import detailedAtlas from 'world-atlas/countries-50m.json';

import { projectCoordinates, type WorldPoint } from '../../src/utils/mercator';

/** The width and height of the projected world, in SVG units. */
export const OUTLINE_EXTENT = 4096;

const MIN_DETAILED_ZOOM = 2.75;
const ATLASES = { coarse: coarseAtlas, detailed: detailedAtlas };

interface WorldBounds {
  topLeft: WorldPoint;
  bottomRight: WorldPoint;
}

/** One polygon of a country. Projecting it is the costly step, so `path` is set when it first comes into view. */
interface Outline extends WorldBounds {
  key: string;
  rings: Position[][];
  path?: string;
}

type Resolution = keyof typeof ATLASES;

const outlinesByResolution: Partial<Record<Resolution, Outline[]>> = {};
const projection = geoMercator()
  .scale(OUTLINE_EXTENT / (2 * Math.PI))
  .translate([OUTLINE_EXTENT / 2, OUTLINE_EXTENT / 2])
  .precision(0);
const createPath = geoPath(projection).digits(2);

function getBounds(positions: Position[]): WorldBounds {
  const longitudes = positions.map(([lng = 0]) => lng);
  const latitudes = positions.map(([, lat = 0]) => lat);
  return {
    topLeft: projectCoordinates({ lng: Math.min(...longitudes), lat: Math.max(...latitudes) }),
    bottomRight: projectCoordinates({ lng: Math.max(...longitudes), lat: Math.min(...latitudes) }),
  };
}

function decodeOutlines(resolution: Resolution): Outline[] {
  const topology = ATLASES[resolution] as unknown as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'MultiPolygon') return geometry.coordinates;
      return geometry.type === 'Polygon' ? [geometry.coordinates] : [];
    })
    .map((rings, index) => ({ key: `${resolution}/${index}`, rings, ...getBounds(rings.flat()) }));
}

/** Returns the SVG paths of the polygons that intersect `view`, at a resolution that suits `zoom`. */
export function listOutlinePaths(view: WorldBounds, zoom: number): { key: string; path: string }[] {
  const resolution = zoom < MIN_DETAILED_ZOOM ? 'coarse' : 'detailed';
  outlinesByResolution[resolution] ??= decodeOutlines(resolution);
  return outlinesByResolution[resolution]
    .filter(
      ({ topLeft, bottomRight }) =>
        topLeft.x < view.bottomRight.x &&
        bottomRight.x > view.topLeft.x &&
        topLeft.y < view.bottomRight.y &&
        bottomRight.y > view.topLeft.y,
    )
    .map((outline) => {
      outline.path ??= createPath({ type: 'Polygon', coordinates: outline.rings }) ?? '';
      return { key: outline.key, path: outline.path };
    });
}
