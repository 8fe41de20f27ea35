import { type Profile, type Schemas } from '../../api/types';
import { i18n } from '../../i18n/i18n';
import { formatDateRange } from '../../utils/dateFormats';
import { countRangeDays, type DateRange } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/text';

const KILOMETERS_PER_MILE = 1.609344;

const t = i18n.getFixedT(null, 'overlaps');

/** Returns "You and Ana overlap in Paris". */
export function formatOverlapTitle(friendName: string, cityName: string): string {
  return t('overlapTitle', { name: getFirstName(friendName), city: cityName });
}

/** Returns "Leo is coming to London". */
export function formatVisitTitle(friendName: string, cityName: string): string {
  return t('visitTitle', { name: getFirstName(friendName), city: cityName });
}

/** Returns "5–6 May · 2 days together". */
export function formatSharedDates(range: DateRange): string {
  return joinDetails(formatDateRange(range), t('daysTogether', { count: countRangeDays(range) }));
}

/** Returns "Tom leaves the day before you arrive" or "Tom is in Sintra, 23 km away". */
export function formatNearbyTitle(nearby: Schemas['NearbyTrip'], units: Profile['units']): string {
  const name = getFirstName(nearby.trip.ownerName);
  if (nearby.kind !== 'nearby_city') return t(`nearby.${nearby.kind}`, { name, count: nearby.dayGap });
  const distance = Math.round(
    units === 'metric' ? nearby.distanceKm : nearby.distanceKm / KILOMETERS_PER_MILE,
  );
  return t('nearby.nearby_city', {
    name,
    city: nearby.trip.city.name,
    distance: t(`nearby.${units}`, { distance }),
  });
}
