import { type City } from '../../api/types';
import { findAirport, findAirportCity } from '../bookings';

/** `code` is the IATA code of an airport (LHR) or of a city (LON). */
export function findCityByCode(code: string | null): City | undefined {
  return code ? findAirportCity(findAirport(code)?.cityId ?? code.toUpperCase()) : undefined;
}
