import { type City } from '../../api/types';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { normalizeSearchText } from '../../utils/text';
import { findAirport, findAirportCity, listAirportCities } from '../bookings';

const MAX_RESULT_COUNT = 12;

/** Searches without the server: airport codes first, then cached cities, then the bundled airport cities. */
export function searchDeviceCities(query: string, knownCities: City[]): City[] {
  const code = query.trim().toUpperCase();
  const codeMatch = findAirportCity(findAirport(code)?.cityId ?? code);
  const wordPrefix = ` ${normalizeSearchText(query)}`;
  const nameMatches = [...knownCities, ...listAirportCities()].filter((city) =>
    ` ${normalizeSearchText(city.name)}`.includes(wordPrefix),
  );
  return removeDuplicateIds(codeMatch ? [codeMatch, ...nameMatches] : nameMatches).slice(0, MAX_RESULT_COUNT);
}
