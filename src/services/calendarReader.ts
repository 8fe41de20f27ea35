import { type PermissionSource } from './system';
import { type DateRange } from '../utils/dates';

/** One occurrence of an event, on the dates that the phone's calendar app shows. Notes are never read. */
export interface CalendarEvent extends DateRange {
  /** Shared by all occurrences of a recurring event. */
  id: string;
  title: string;
  location: string;
}

export interface CalendarReader extends PermissionSource {
  /** Lists the events that have a location and a day in `range`. */
  listEvents(range: DateRange): Promise<CalendarEvent[]>;
}
