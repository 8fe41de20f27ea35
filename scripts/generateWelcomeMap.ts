// Generates the Welcome screen's illustration from Natural Earth's 1:50m outlines (public domain).

import { writeFileSync } from 'node:fs';

import { type GeoPermissibleObjects, geoMercator, geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import { type GeometryCollection, type Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

type Point = [x: number, y: number];

const OUTPUT_PATH = 'src/features/auth/welcomeMap.generated.json';
const WIDTH = 390;
const HEIGHT = 560;
const MIN_SEGMENT_LENGTH = 2;
const PARIS: Point = [2.35, 48.85];

const topology = worldAtlas as unknown as Topology<Record<'countries' | 'land', GeometryCollection>>;
const projection = geoMercator()
  .center(PARIS)
  .scale(433)
  .translate([157, HEIGHT / 2])
  .clipExtent([
    [0, 0],
    [WIDTH, HEIGHT],
  ]);

/** Drops each point that lies within MIN_SEGMENT_LENGTH of the previous kept point. */
function simplifyLine(points: Point[]): Point[] {
  const keptPoints: Point[] = [];
  for (const [x, y] of points) {
    const [lastX, lastY] = keptPoints.at(-1) ?? [Infinity, Infinity];
    if (Math.hypot(x - lastX, y - lastY) >= MIN_SEGMENT_LENGTH) keptPoints.push([x, y]);
  }
  return keptPoints;
}

function createPath(geometry: GeoPermissibleObjects): string {
  const lines: Point[][] = [];
  geoPath(projection, {
    moveTo: (x, y) => lines.push([[x, y]]),
    lineTo: (x, y) => lines.at(-1)?.push([x, y]),
    arc() {},
    beginPath() {},
    closePath() {},
  })(geometry);
  return lines
    .map(simplifyLine)
    .filter((points) => points.length > 2)
    .map((points) => `M${points.flat().map(roundCoordinate).join(' ')}`)
    .join('');
}

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 2) / 2;
}

function projectCity(coordinates: Point): { x: number; y: number } {
  const [x, y] = projection(coordinates) as Point;
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

const illustration = {
  width: WIDTH,
  height: HEIGHT,
  cities: {
    athens: projectCity([23.73, 37.98]),
    copenhagen: projectCity([12.57, 55.68]),
    lisbon: projectCity([-9.13, 38.72]),
    paris: projectCity(PARIS),
    rome: projectCity([12.5, 41.9]),
  },
  landPath: createPath(feature(topology, topology.objects.land)),
  borderPath: createPath(mesh(topology, topology.objects.countries, (first, second) => first !== second)),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(illustration, null, 2)}\n`);
