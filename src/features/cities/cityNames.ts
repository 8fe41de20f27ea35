import { type City } from '../../api/types';

/** Returns "Paris, France", or "Singapore" for a city state. */
export function formatCity(city: City): string {
  return [...new Set([city.name, city.countryName])].join(', ');
}

/** Returns the text that disambiguates cities of one name, such as "Texas, United States". */
export function formatCityArea(city: City): string {
  return city.region && city.region !== city.name ? `${city.region}, ${city.countryName}` : city.countryName;
}

/** Returns null for a town that has a GeoNames id instead. */
export function getIataCode(city: City): string | null {
  return /^[A-Z]{3}$/.test(city.id) ? city.id : null;
}

export function formatCountryFlag(countryCode: string): string {
  const regionalIndicatorOffset = 0x1f1e6 - 'A'.charCodeAt(0);
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + regionalIndicatorOffset),
  );
}
