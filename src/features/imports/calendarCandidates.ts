import { type TripDraft } from './components/DraftReview';
import { extractPhysicalLocation } from './eventLocations';
import { type City, type OwnTrip } from '../../api/types';
import { type CalendarEvent } from '../../services/calendarReader';
import { compareStartDates, type DateRange } from '../../utils/dates';
import { removeDuplicateIds } from '../../utils/removeDuplicateIds';
import { CONTROL_CHARACTER_PATTERN } from '../../utils/text';
import { MAX_TITLE_LENGTH } from '../trips/tripForm';

/** An event that can become a trip. Its `id` is the trip's `calendarEventId`. */
export interface CalendarCandidate extends CalendarEvent {
  city: City | null;
  isImported: boolean;
}

function createTripTitle(eventTitle: string): string {
  const singleLine = eventTitle.split(CONTROL_CHARACTER_PATTERN).join(' ').replace(/\s+/g, ' ').trim();
  return [...singleLine].slice(0, MAX_TITLE_LENGTH).join('');
}

/** Keeps the events at a physical location, by start date, and gives each occurrence its own id. */
export function normalizeEvents(events: CalendarEvent[]): CalendarEvent[] {
  const locatedEvents = events
    .map((event) => ({
      ...event,
      id: `${event.id}/${event.startDate}`,
      title: createTripTitle(event.title),
      location: extractPhysicalLocation(event.location),
    }))
    .filter((event) => event.location !== '');
  return removeDuplicateIds(locatedEvents).sort(compareStartDates);
}

function getStayKey(cityId: string, { startDate, endDate }: DateRange): string {
  return `${cityId}/${startDate}/${endDate}`;
}

/** `events` come from `normalizeEvents`. */
export function buildCandidates(
  events: CalendarEvent[],
  citiesByLocation: Map<string, City>,
  ownTrips: OwnTrip[],
): CalendarCandidate[] {
  const importedEventIds = new Set(ownTrips.map((trip) => trip.calendarEventId));
  const stayKeys = new Set(ownTrips.map((trip) => getStayKey(trip.cityId, trip)));
  return events.map((event) => {
    const city = citiesByLocation.get(event.location) ?? null;
    const hasSameStay = city !== null && stayKeys.has(getStayKey(city.id, event));
    return { ...event, city, isImported: importedEventIds.has(event.id) || hasSameStay };
  });
}

export function createCalendarDraft({ id, title, city, startDate, endDate }: CalendarCandidate): TripDraft {
  return {
    source: 'calendar',
    calendarEventId: id,
    visibility: 'private',
    // Without a title, the form names the trip after its city.
    title: title || undefined,
    city: city ?? undefined,
    startDate,
    endDate,
  };
}
