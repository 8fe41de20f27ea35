import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { type CalendarEvent } from '../../../services/calendarReader';
import { type PermissionStatus } from '../../../services/system';
import { buildOwnTrip, getFutureDate, LISBON, LONDON, PARIS } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { pressButton, renderApp } from '../../../testing/renderApp';

const DATES = { startDate: getFutureDate(20), endDate: getFutureDate(23) };
const WEDDING = { id: '1', title: 'Wedding', location: 'Lisbon', ...DATES };
const CONFERENCE = { id: '2', title: 'Conference', location: 'Paris', ...DATES };
const DENTIST = { id: '3', title: 'Dentist', location: 'London', ...DATES };

function createReader(status: PermissionStatus = 'granted', events: CalendarEvent[] = [WEDDING]) {
  return {
    getPermissionStatus: jest.fn().mockResolvedValue(status),
    requestPermission: jest.fn().mockResolvedValue(status),
    listEvents: jest.fn().mockResolvedValue(events),
  };
}

function createApi(data: Partial<FakeApi['data']> = {}) {
  const api = new FakeApi(data);
  api.setHandler('POST /cities/match', ({ body }) =>
    (body.locations as string[]).map((location) =>
      [LISBON, PARIS, LONDON].find(({ name }) => name === location),
    ),
  );
  return api;
}

async function openImport(calendarReader = createReader(), api = createApi()) {
  const app = await renderApp({ api, services: { calendarReader } });
  await pressButton('New trip');
  await pressButton('From calendar');
  return app;
}

function findWedding() {
  return screen.findByRole('checkbox', { name: /Wedding/ });
}

describe('permission', () => {
  it('offers the request when getPermissionStatus rejects', async () => {
    const reader = createReader();
    reader.getPermissionStatus.mockRejectedValue(new Error('getPermissionStatus failed'));

    await openImport(reader);

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
  });

  it('explains the need before the system prompt', async () => {
    const reader = createReader('undetermined');

    await openImport(reader);

    expect(await screen.findByText('Find trips in your calendar')).toBeVisible();
    expect(reader.requestPermission).not.toHaveBeenCalled();
  });

  it('offers Settings after the user refuses the prompt', async () => {
    const reader = createReader('undetermined');
    const { services } = await openImport(reader);
    reader.getPermissionStatus.mockResolvedValue('denied');
    await pressButton('Continue');

    await pressButton('Open Settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lists the events on return from Settings', async () => {
    const reader = createReader('denied');
    await openImport(reader);
    await screen.findByText('Calendar access is off');
    act(() => focusManager.setFocused(false));
    reader.getPermissionStatus.mockResolvedValue('granted');

    act(() => focusManager.setFocused(true));

    expect(await findWedding()).toBeOnTheScreen();
  });
});

it('reads the next 12 months', async () => {
  const reader = createReader();

  await openImport(reader);

  await findWedding();
  expect(reader.listEvents).toHaveBeenCalledWith({
    startDate: getFutureDate(0),
    endDate: getFutureDate(365),
  });
});

it('saves a selected event as a private trip', async () => {
  const { api } = await openImport();
  await userEvent.press(await findWedding());
  await pressButton('Review 1 trip');

  await pressButton('Save trip');

  await waitFor(() =>
    expect(api.data.ownTrips).toMatchObject([
      {
        ...DATES,
        cityId: 'LIS',
        visibility: 'private',
        source: 'calendar',
        calendarEventId: `1/${DATES.startDate}`,
      },
    ]),
  );
});

it('leaves imported and home-city events out of the likely trips', async () => {
  const api = createApi({ ownTrips: [buildOwnTrip({ city: PARIS, ...DATES })] });
  await openImport(createReader('granted', [WEDDING, { ...WEDDING, id: '4' }, CONFERENCE, DENTIST]), api);

  await pressButton('Tick all likely trips');

  expect(screen.getAllByRole('checkbox', { name: /Wedding/, checked: true })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Review 2 trips' })).toBeEnabled();
});

it('asks for the city in the draft when matching fails', async () => {
  const api = createApi();
  api.setHandler('POST /cities/match', () => createErrorResponse(503, 'unavailable'));
  await openImport(createReader(), api);
  await userEvent.press(await findWedding());

  await pressButton('Review 1 trip');

  expect(await screen.findByText('Your calendar says “Lisbon”. Choose its city below.')).toBeVisible();
});

it('offers the trip form when no event has a location', async () => {
  await openImport(createReader('granted', []));
  await screen.findByText('No events with a location');

  await pressButton('Add a trip by hand');

  expect(await screen.findByText('Where to?')).toBeVisible();
});

it('reads the calendar again on Retry', async () => {
  const reader = createReader();
  reader.listEvents.mockRejectedValueOnce(new Error('calendar provider is unavailable'));
  await openImport(reader);

  await pressButton('Retry');

  expect(await findWedding()).toBeOnTheScreen();
});

it('disables Skip while a draft is being saved', async () => {
  await openImport(createReader('granted', [WEDDING, CONFERENCE]));
  await pressButton('Tick all likely trips');
  await pressButton('Review 2 trips');

  await jest.mocked(AsyncStorage.setItem).withImplementation(
    () => new Promise(() => undefined),
    () => pressButton('Save and continue'),
  );

  expect(screen.getByRole('button', { name: 'Skip this one' })).toBeDisabled();
});
