import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import { type GeometryCollection, type Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-50m.json';

/** The width and height of the projected world, in SVG units. */
export const OUTLINE_EXTENT = 4096;

const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
const projection = geoMercator()
  .scale(OUTLINE_EXTENT / (2 * Math.PI))
  .translate([OUTLINE_EXTENT / 2, OUTLINE_EXTENT / 2])
  .precision(0);
const createPath = geoPath(projection).digits(2);

export const countryOutlines = feature(topology, topology.objects.countries).features.map(
  (country) => createPath(country) ?? '',
);
