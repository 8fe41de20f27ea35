// Generates the booking parser's offline index from the server's reference tables.
// With --check, exits with status 1 when the committed index is out of date.

import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parse } from 'csv-parse/sync';

import {
  AIRPORT_NAME_SUFFIXES,
  AIRPORT_TYPE_WORDS,
  NAME_PARTICLES,
} from '../src/features/bookings/airports/airportWords';
import { splitWords } from '../src/features/bookings/text/foldText';
import { toPhraseKey } from '../src/features/bookings/text/phrases';

type Row<Column extends string> = Record<Column | 'name', string>;
type NamedRow = Row<'alternate_names'>;
type CityRow = NamedRow & Row<'id' | 'region' | 'country_code' | 'lat' | 'lng' | 'timezone' | 'population'>;
type AirportRow = NamedRow & Row<'iata_code' | 'city_id' | 'timezone' | 'size' | 'traffic_rank'>;

const DATA_DIRECTORY = 'server/coincide/data';
const INDEX_PATH = 'src/features/bookings/airports/airportIndex.generated.json';
const LATIN_NAME = /^[\p{Script=Latin}\p{P}\d ]+$/u;
/** A past instant gives the same offsets with every release of the time zone database. */
const OFFSET_INSTANT = new Date('2025-01-15T00:00:00Z');

function readTable<TableRow>(name: string): TableRow[] {
  return parse<TableRow>(readFileSync(`${DATA_DIRECTORY}/${name}.csv`), { columns: true });
}

function listNameKeys({ name, alternate_names }: NamedRow): string[] {
  const names = [name, ...alternate_names.split('|')].filter((text) => LATIN_NAME.test(text));
  const keys = names.map(toPhraseKey);
  return [
    ...new Set([...keys, ...keys.map((key) => key.replace(/^fort /, 'ft ').replace(/^saint /, 'st '))]),
  ];
}

/** Reduces `aeroport de paris charles de gaulle` to `charles de gaulle`. */
function removeCommonWords(airportKey: string, cityKeys: string[]): string {
  const withoutCity = [...cityKeys]
    .sort((a, b) => b.length - a.length)
    .reduce((key, cityKey) => key.replace(` ${cityKey} `, ' '), ` ${airportKey} `);
  const words = splitWords(withoutCity).filter((word) => !AIRPORT_TYPE_WORDS.has(word));
  while (NAME_PARTICLES.has(words[0] ?? '')) words.shift();
  while (NAME_PARTICLES.has(words.at(-1) ?? '')) words.pop();
  return words.join(' ');
}

function getUtcOffsetMinutes(timeZone: string): number {
  const wallClock = OFFSET_INSTANT.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T');
  return (Date.parse(`${wallClock}Z`) - OFFSET_INSTANT.getTime()) / 60_000;
}

function joinFields(...fields: (string | number)[]): string {
  return fields.join('|');
}

function createIndex(): string {
  const airports = readTable<AirportRow>('airports').sort(
    (a, b) => Number(a.traffic_rank) - Number(b.traffic_rank),
  );
  const cityIds = new Set(airports.map((airport) => airport.city_id));
  const cities = readTable<CityRow>('cities')
    .filter((city) => cityIds.has(city.id))
    .sort((a, b) => Number(b.population) - Number(a.population));
  const timezones = [...new Set([...cities, ...airports].map((row) => row.timezone))].sort();

  // Confirmations name no district, and they print the code of a small airport.
  const districts = new Set(
    readTable<Row<'city_id'>>('districts').map((row) => joinFields(row.city_id, toPhraseKey(row.name))),
  );
  const namedCityIds = new Set(
    airports.filter(({ size }) => size !== 'small').map((airport) => airport.city_id),
  );
  const keysByCityId = new Map(
    cities
      .filter((city) => namedCityIds.has(city.id))
      .map((city) => [
        city.id,
        listNameKeys(city).filter((key, index) => index === 0 || !districts.has(joinFields(city.id, key))),
      ]),
  );

  const countries = readTable<NamedRow & Row<'code'>>('countries');
  // What remains of an airport's name may be a country, which identifies no airport.
  const countryKeys = new Set(countries.map(({ name }) => toPhraseKey(name)));

  const index = {
    timezones: timezones.map((timezone) => joinFields(timezone, getUtcOffsetMinutes(timezone))),
    countries: countries.map((country) => joinFields(country.code, country.name, ...listNameKeys(country))),
    airlines: readTable<Row<'iata_code' | 'icao_code'>>('airlines').map((airline) =>
      joinFields(airline.iata_code, airline.icao_code, airline.name),
    ),
    cities: cities.map(({ id, name, region, country_code, lat, lng, timezone }) =>
      joinFields(
        id,
        name,
        region,
        country_code,
        lat,
        lng,
        timezones.indexOf(timezone),
        ...(keysByCityId.get(id) ?? []).map((key) => (key === name.toLowerCase() ? '' : key)),
      ),
    ),
    airports: airports.map((airport) => {
      const { iata_code, city_id, name, timezone, size } = airport;
      const keys = size === 'small' ? [] : listNameKeys(airport);
      const shortKeys = keys.map((key) => removeCommonWords(key, keysByCityId.get(city_id) ?? []));
      const suffix = AIRPORT_NAME_SUFFIXES.find((text) => name.endsWith(text)) ?? '';
      return joinFields(
        iata_code,
        city_id,
        name.slice(0, name.length - suffix.length),
        AIRPORT_NAME_SUFFIXES.indexOf(suffix),
        timezones.indexOf(timezone),
        ...new Set(shortKeys.filter((key) => key && !countryKeys.has(key))),
      );
    }),
  };
  // One record per line keeps diffs readable.
  return `${JSON.stringify(index).replaceAll('","', '",\n"')}\n`;
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
if (!options.check) {
  writeFileSync(INDEX_PATH, createIndex());
} else if (readFileSync(INDEX_PATH, 'utf8') !== createIndex()) {
  console.error(`${INDEX_PATH} is out of date: run "npm run generate:airports".`);
  process.exitCode = 1;
}
