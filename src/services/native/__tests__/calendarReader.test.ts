import { Platform } from 'react-native';

import * as dates from '../../../utils/dates';
import { calendarReader } from '../calendarReader';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const library = jest.requireMock('expo-calendar');
const RANGE = { startDate: '2027-01-10', endDate: '2028-01-10' };
const JUNE_3_TO_6 = [{ startDate: '2027-06-03', endDate: '2027-06-06' }];

function getInstant(localDateTime: string) {
  return new Date(localDateTime).toISOString();
}

function listEventsOn(platform: 'android' | 'ios', nativeFields: object = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  library.getCalendars.mockResolvedValue([{ id: 'personal' }]);
  library.listEvents.mockResolvedValue([
    {
      id: '42',
      title: 'Wedding',
      location: 'Lisboa',
      allDay: false,
      startDate: getInstant('2027-06-03T00:30'),
      endDate: getInstant('2027-06-06T23:30'),
      ...nativeFields,
    },
  ]);
  return calendarReader.listEvents(RANGE);
}

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('reads the status %s', async (expected, response) => {
    library.getCalendarPermissions.mockResolvedValue(response);

    expect(await calendarReader.getPermissionStatus()).toBe(expected);
  });

  it('reports a refused prompt as denied', async () => {
    library.requestCalendarPermissions.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await calendarReader.requestPermission()).toBe('denied');
  });
});

describe('event dates', () => {
  it('reads an Android all-day event between UTC midnights', async () => {
    const fields = { allDay: true, startDate: '2027-06-03T00:00:00Z', endDate: '2027-06-07T00:00:00Z' };

    expect(await listEventsOn('android', fields)).toMatchObject(JUNE_3_TO_6);
  });

  it("reads an iOS all-day event in the device's time zone", async () => {
    const fields = {
      allDay: true,
      startDate: getInstant('2027-06-03T00:00'),
      endDate: getInstant('2027-06-06T23:59:59'),
    };

    expect(await listEventsOn('ios', fields)).toMatchObject(JUNE_3_TO_6);
  });

  it('reads an iOS all-day event in Europe/Berlin', async () => {
    // A running Jest process cannot change its time zone. The sv locale prints YYYY-MM-DD.
    jest
      .spyOn(dates, 'getDeviceDate')
      .mockImplementation((instant) => instant.toLocaleDateString('sv', { timeZone: 'Europe/Berlin' }));
    const fields = { allDay: true, startDate: '2027-06-02T22:00:00Z', endDate: '2027-06-06T21:59:59Z' };

    expect(await listEventsOn('ios', fields)).toMatchObject(JUNE_3_TO_6);
  });

  it.each(['android', 'ios'] as const)(
    "reads a timed event in the device's time zone on %s",
    async (platform) => {
      expect(await listEventsOn(platform)).toMatchObject(JUNE_3_TO_6);
    },
  );

  it('excludes the day on whose midnight an event ends', async () => {
    expect(await listEventsOn('ios', { endDate: getInstant('2027-06-07T00:00') })).toMatchObject(JUNE_3_TO_6);
  });

  it('keeps an event of no duration at midnight on its own day', async () => {
    const instant = getInstant('2027-06-03T00:00');

    const events = await listEventsOn('ios', { startDate: instant, endDate: instant });

    expect(events).toMatchObject([{ startDate: '2027-06-03', endDate: '2027-06-03' }]);
  });
});

describe('listEvents', () => {
  it('asks for event calendars only', async () => {
    await listEventsOn('ios');

    expect(library.getCalendars).toHaveBeenLastCalledWith('event');
  });

  it('covers the whole first and last day of the range', async () => {
    await listEventsOn('ios');

    expect(library.listEvents).toHaveBeenLastCalledWith(
      [{ id: 'personal' }],
      new Date('2027-01-10T00:00'),
      new Date('2028-01-11T00:00'),
    );
  });

  it('returns no notes', async () => {
    const [event] = await listEventsOn('ios', { notes: 'Door code 4411' });

    expect(event).not.toHaveProperty('notes');
  });

  it('gives an untitled event an empty title', async () => {
    expect(await listEventsOn('android', { title: null })).toMatchObject([{ title: '' }]);
  });

  it.each([
    ['has no location', { location: null }],
    ['is cancelled', { status: 'canceled' }],
    [
      'lasted all of the day before the range',
      { allDay: true, startDate: '2027-01-09T00:00Z', endDate: '2027-01-10T00:00Z' },
    ],
  ])('omits an event that %s', async (_name, fields) => {
    expect(await listEventsOn('android', fields)).toEqual([]);
  });
});
