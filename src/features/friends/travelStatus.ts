import { type Friend, type SharedTrip } from '../../api/types';
import { i18n } from '../../i18n/i18n';
import { formatDate } from '../../utils/dateFormats';
import { countDaysBetween, DAYS_IN_WEEK } from '../../utils/dates';

const t = i18n.getFixedT(null, 'friends', 'status');

/**
 * Maps each owner's id to their current trip, or else their next one. `trips` is sorted by start date.
 * Of two current trips the later one has priority, since it is a side trip within a longer stay.
 */
export function indexNextTrips(trips: SharedTrip[], today: string): Map<string, SharedTrip> {
  const tripsByOwnerId = new Map<string, SharedTrip>();
  for (const trip of trips) {
    if (trip.endDate < today) continue;
    if (trip.startDate <= today || !tripsByOwnerId.has(trip.ownerId)) tripsByOwnerId.set(trip.ownerId, trip);
  }
  return tripsByOwnerId;
}

/** Never says that a friend is at home: they may be on a trip that the user cannot see. */
export function formatTravelStatus(friend: Friend, nextTrip: SharedTrip | undefined, today: string): string {
  if (!nextTrip) return friend.homeCity ? t('livesIn', { city: friend.homeCity.name }) : t('noTrips');
  return nextTrip.startDate <= today
    ? formatCurrentTrip(nextTrip, today)
    : formatUpcomingTrip(nextTrip, today);
}

function formatCurrentTrip({ city: { name: city }, endDate }: SharedTrip, today: string): string {
  const dayCount = countDaysBetween(today, endDate);
  if (dayCount === 0) return t('lastDay', { city });
  if (dayCount === 1) return t('untilTomorrow', { city });
  const day = dayCount < DAYS_IN_WEEK ? formatDate(endDate, 'weekday') : formatCalendarDate(endDate, today);
  return t('until', { city, day });
}

function formatUpcomingTrip({ city: { name: city }, startDate }: SharedTrip, today: string): string {
  const dayCount = countDaysBetween(today, startDate);
  if (dayCount <= DAYS_IN_WEEK) return t('startsIn', { city, count: dayCount });
  return t('startsOn', { city, day: formatCalendarDate(startDate, today) });
}

function formatCalendarDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}
