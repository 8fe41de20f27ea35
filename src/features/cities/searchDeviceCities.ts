import { type City } from '../../api/types';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { normalizeSearchText } from '../../utils/text';
import { listAirportCities } from '../bookings';
import { findCityByCode } from './findCityByCode';

const MAX_RESULT_COUNT = 12;

/** Searches without the server: airport codes first, then cached cities, then the bundled airport cities. */
export function searchDeviceCities(query: string, knownCities: City[]): City[] {
  const cityByCode = findCityByCode(query.trim().toUpperCase());
  const wordPrefix = ` ${normalizeSearchText(query)}`;
  const nameMatches = [...knownCities, ...listAirportCities()].filter((city) =>
    ` ${normalizeSearchText(city.name)}`.includes(wordPrefix),
  );
  return removeDuplicateIds(cityByCode ? [cityByCode, ...nameMatches] : nameMatches).slice(
    0,
    MAX_RESULT_COUNT,
  );
}
