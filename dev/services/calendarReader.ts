import { type CalendarEvent, type CalendarReader } from '../../src/services/calendarReader';
import { addDays, getToday, hasSharedDate } from '../../src/utils/dates';
import { getPermissionStatus, requestPermission } from '../permissions';

// `startOffsets` are days from today. Several of them make a recurring event.
const SAMPLE_EVENTS = [
  { title: 'Design review', location: 'https://video.example/j/5550142', startOffsets: [1, 8], dayCount: 1 },
  { title: 'Dentist', location: '18 Wimpole Street, London W1G 8GD', startOffsets: [5], dayCount: 1 },
  {
    title: "Rita and João's wedding",
    location: 'Hotel Avenida, 1250-096 Lisboa, Portugal',
    startOffsets: [19],
    dayCount: 4,
  },
  {
    title: 'Berlin office days',
    location: 'Torstraße 140, 10119 Berlin, Germany',
    startOffsets: [30, 58, 86],
    dayCount: 2,
  },
  { title: 'Cabin weekend', location: "Grandpa's cabin by the lake", startOffsets: [47], dayCount: 3 },
  { title: 'Japan with Tom', location: 'Tokyo, Japan', startOffsets: [140], dayCount: 12 },
];

function listSampleEvents(): CalendarEvent[] {
  // The screenshots set this key to reach the import's empty state.
  if (localStorage.getItem('calendar/isEmpty')) return [];
  return SAMPLE_EVENTS.flatMap(({ title, location, startOffsets, dayCount }, index) =>
    startOffsets.map((startOffset) => {
      const startDate = addDays(getToday(), startOffset);
      return { id: `sample-${index}`, title, location, startDate, endDate: addDays(startDate, dayCount - 1) };
    }),
  );
}

export const calendarReader: CalendarReader = {
  getPermissionStatus: async () => getPermissionStatus('calendar'),
  requestPermission: async () => requestPermission('calendar'),
  listEvents: async (range) => listSampleEvents().filter((event) => hasSharedDate(event, range)),
};
