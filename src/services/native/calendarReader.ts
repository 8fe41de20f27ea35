import { parseISO } from 'date-fns/parseISO';
import {
  EntityTypes,
  EventStatus,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { convertPermissionResponse } from './permissions';
import { addDays, type DateRange, getDeviceDate, hasSharedDate } from '../../utils/dates';
import { type CalendarEvent, type CalendarReader } from '../calendarReader';

function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

function getEventDates(event: ExpoCalendarEvent): DateRange {
  const firstInstant = new Date(event.startDate);
  // The end is exclusive: an event that ends at midnight does not reach the next day.
  const lastInstant = new Date(Math.max(new Date(event.endDate).getTime() - 1, firstInstant.getTime()));
  // Android bounds an all-day event by UTC midnights, and iOS by the device's.
  const getDate = event.allDay && Platform.OS === 'android' ? getUtcDate : getDeviceDate;
  return { startDate: getDate(firstInstant), endDate: getDate(lastInstant) };
}

function convertEvent(event: ExpoCalendarEvent): CalendarEvent {
  // Both platforms return a null title for an untitled event, although the type says string.
  return { id: event.id, title: event.title ?? '', location: event.location ?? '', ...getEventDates(event) };
}

export const calendarReader: CalendarReader = {
  getPermissionStatus: async () => convertPermissionResponse(await getCalendarPermissions()),
  requestPermission: async () => convertPermissionResponse(await requestCalendarPermissions()),

  async listEvents(range) {
    // Without an entity type, iOS also requires the reminders permission.
    const calendars = await getCalendars(EntityTypes.EVENT);
    const events = await listEvents(
      calendars,
      parseISO(range.startDate),
      parseISO(addDays(range.endDate, 1)),
    );
    return events
      .filter((event) => event.location && event.status !== EventStatus.CANCELED)
      .map(convertEvent)
      .filter((event) => hasSharedDate(event, range));
  },
};
