import { type SharedTrip } from '../../api/types';
import { type Person } from '../../components/Avatar';
import { i18n } from '../../i18n/i18n';
import { formatDate, formatDateRange } from '../../utils/dateFormats';
import { countDaysBetween, type DateRange, hasSharedDate } from '../../utils/dates';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { getFirstName } from '../../utils/text';
import { getOwner } from '../trips/localTrips';

// A friend's stay further from the chosen dates than this is not suggested.
const MAX_SUGGESTION_GAP_DAYS = 14;

const t = i18n.getFixedT(null, 'overlaps', 'presence');

interface Presence {
  people: Person[];
  text: string;
  hasOverlap: boolean;
}

/**
 * Describes who is in a city during `range`, or else whose stay is closest to it. `cityTrips` are friends'
 * upcoming trips to that city, by start date; `range` is null until a date is chosen.
 */
export function describePresence(cityTrips: SharedTrip[], range: DateRange | null): Presence | null {
  const overlappingTrips = range ? cityTrips.filter((trip) => hasSharedDate(trip, range)) : [];
  if (range && overlappingTrips[0]) {
    const people = removeDuplicateIds(overlappingTrips.map(getOwner));
    const text = people.length === 1 ? describeStay(overlappingTrips[0], range) : describeGroup(people);
    return { people, text, hasOverlap: true };
  }
  const closestTrip = range ? findClosestTrip(cityTrips, range) : cityTrips[0];
  return closestTrip
    ? { people: [getOwner(closestTrip)], text: describeWholeStay(closestTrip), hasOverlap: false }
    : null;
}

function findClosestTrip(trips: SharedTrip[], range: DateRange): SharedTrip | undefined {
  const countGapDays = (trip: SharedTrip): number =>
    Math.max(
      countDaysBetween(trip.endDate, range.startDate),
      countDaysBetween(range.endDate, trip.startDate),
    );
  return trips
    .filter((trip) => countGapDays(trip) <= MAX_SUGGESTION_GAP_DAYS)
    .sort((first, second) => countGapDays(first) - countGapDays(second))[0];
}

function describeStay(trip: SharedTrip, range: DateRange): string {
  const name = getFirstName(trip.ownerName);
  const coversStart = trip.startDate <= range.startDate;
  const coversEnd = trip.endDate >= range.endDate;
  if (coversStart && coversEnd && range.startDate !== range.endDate) return t('throughout', { name });
  if (coversStart) return t('until', { name, date: formatDate(trip.endDate, 'dayMonth') });
  if (coversEnd) return t('from', { name, date: formatDate(trip.startDate, 'dayMonth') });
  return describeWholeStay(trip);
}

function describeWholeStay(trip: SharedTrip): string {
  return t('between', { name: getFirstName(trip.ownerName), dates: formatDateRange(trip) });
}

function describeGroup(people: Person[]): string {
  const [name, secondName] = people.map((person) => getFirstName(person.displayName));
  return people.length === 2 ? t('two', { name, secondName }) : t('many', { name, count: people.length - 1 });
}
