import index from './airportIndex.generated.json';
import { AIRPORT_NAME_SUFFIXES } from './airportWords';
import { findCountryName } from './countries';
import type { City } from '../../../api/types';
import { createLazyValue } from '../createLazyValue';
import { createPhraseTable } from '../text/phrases';
import type { Airport } from '../types';

export interface IndexedAirport extends Airport {
  city: City;
  /** 1 for the busiest airport. */
  trafficRank: number;
  /** Within an hour of the true offset, depending on daylight saving time. */
  utcOffsetMinutes: number;
  /** What sets the airport apart within its city, as phrase keys: `heathrow`, `charles de gaulle`. */
  nameKeys: string[];
  cityNameKeys: string[];
}

const EARTH_RADIUS_KM = 6371;
/** Travellers know only a busy airport by its own name, without the city's. */
export const MAX_WELL_KNOWN_RANK = 1800;
const DEPENDENT_NAME =
  /^(.{1,3}|city|north|south|east|west|nord|norte|central|county|field|national|capital|island|nuevo|neuer|express|gateway|grand|greater|state|love)$/;

const getTimezones = createLazyValue(() => index.timezones.map((record) => record.split('|')));

const getCitiesById = createLazyValue(
  () =>
    new Map(
      index.cities.map((record) => {
        const [id = '', name = '', region = '', countryCode = '', lat, lng, timezoneIndex, ...nameKeys] =
          record.split('|');
        const [timezone = ''] = getTimezones()[Number(timezoneIndex)] ?? [];
        const countryName = findCountryName(countryCode) ?? '';
        const city: City = {
          id,
          name,
          region,
          countryCode,
          countryName,
          lat: Number(lat),
          lng: Number(lng),
          timezone,
        };
        // An empty key stands for the name in lower case.
        return [id, { city, nameKeys: nameKeys.map((key) => key || name.toLowerCase()) }];
      }),
    ),
);

/** The map iterates from the busiest airport. */
const getAirportsByCode = createLazyValue(() => {
  const airports = new Map<string, IndexedAirport>();
  for (const record of index.airports) {
    const [code = '', cityId = '', nameStem = '', suffixIndex, timezoneIndex, ...nameKeys] =
      record.split('|');
    const [timezone = '', utcOffset] = getTimezones()[Number(timezoneIndex)] ?? [];
    const cityEntry = getCitiesById().get(cityId);
    if (!cityEntry) throw new Error(`Airport ${code} refers to the unknown cityId ${cityId}.`);
    airports.set(code, {
      code,
      name: nameStem + (AIRPORT_NAME_SUFFIXES[Number(suffixIndex)] ?? ''),
      cityId,
      timezone,
      nameKeys,
      city: cityEntry.city,
      cityNameKeys: cityEntry.nameKeys,
      trafficRank: airports.size + 1,
      utcOffsetMinutes: Number(utcOffset),
    });
  }
  return airports;
});

function groupAirports(listKeys: (airport: IndexedAirport) => string[]): Map<string, IndexedAirport[]> {
  const groups = new Map<string, IndexedAirport[]>();
  for (const airport of getAirportsByCode().values()) {
    for (const key of listKeys(airport)) groups.set(key, [...(groups.get(key) ?? []), airport]);
  }
  return groups;
}

const getAirportsByCityId = createLazyValue(() => groupAirports(({ cityId }) => [cityId]));

/** Maps the name of a city or an airport to every airport that it may mean, the busiest first. */
export const getAirportNameTable = createLazyValue(() =>
  createPhraseTable(
    groupAirports(({ cityNameKeys, nameKeys, trafficRank }) =>
      trafficRank > MAX_WELL_KNOWN_RANK
        ? cityNameKeys
        : [...cityNameKeys, ...nameKeys.filter((key) => !DEPENDENT_NAME.test(key))],
    ),
  ),
);

/** Returns the airport with the IATA code, or every airport of the city with that code. */
export function listAirportsForCode(code: string): IndexedAirport[] {
  const airport = getAirportsByCode().get(code);
  return airport ? [airport] : (getAirportsByCityId().get(code) ?? []);
}

export function getDistanceKm({ city: from }: IndexedAirport, { city: to }: IndexedAirport): number {
  const [fromLat, toLat, lngDifference] = [from.lat, to.lat, to.lng - from.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  ) as [number, number, number];
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDifference);
  return EARTH_RADIUS_KM * Math.acos(Math.min(1, cosine));
}

export function findAirport(code: string): Airport | undefined {
  return getAirportsByCode().get(code.trim().toUpperCase());
}

export function findAirportCity(cityId: string): City | undefined {
  return getCitiesById().get(cityId)?.city;
}

/** Returns every city that has an airport, the most populous first. */
export const listAirportCities = createLazyValue((): readonly City[] =>
  [...getCitiesById().values()].map(({ city }) => city),
);
