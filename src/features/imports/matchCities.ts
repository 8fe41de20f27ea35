import { api, unwrapResponse } from '../../api/client';
import { type City } from '../../api/types';

// The server matches no longer text.
const MAX_LOCATION_LENGTH = 500;
// Half of the server's 1,000, so that the longest locations in three-byte characters stay under its 1 MB body limit.
const BATCH_SIZE = 500;

/** Resolves to the city of each location that the server recognises. */
export async function matchCities(locations: string[]): Promise<Map<string, City>> {
  const matchableLocations = locations.filter((location) => location.length <= MAX_LOCATION_LENGTH);
  const citiesByLocation = new Map<string, City>();
  for (let offset = 0; offset < matchableLocations.length; offset += BATCH_SIZE) {
    const batch = matchableLocations.slice(offset, offset + BATCH_SIZE);
    const cities = await unwrapResponse(api.POST('/cities/match', { body: { locations: batch } }));
    batch.forEach((location, index) => {
      const city = cities[index];
      if (city) citiesByLocation.set(location, city);
    });
  }
  return citiesByLocation;
}
