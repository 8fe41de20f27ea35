import { type City } from '../../../api/types';
import { buildFriendTrip, PARIS } from '../../../testing/builders';
import { type CityGroup } from '../cityGroups';

export const FRAME = { width: 390, height: 844, topInset: 177, bottomInset: 220 };

export function buildCity(name: string, lat: number, lng: number): City {
  return { ...PARIS, id: name, name, lat, lng };
}

export function buildGroup(city: City): CityGroup {
  return { city, trips: [buildFriendTrip({ city })], overlaps: [] };
}

export const SYDNEY = buildCity('Sydney', -33.87, 151.21);
export const REIMS = buildCity('Reims', 49.26, 4.03);
export const VINCENNES = buildCity('Vincennes', 48.85, 2.4);
