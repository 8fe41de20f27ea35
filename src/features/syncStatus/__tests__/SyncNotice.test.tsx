import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useMapFocusStore } from '../../../stores/mapFocusStore';
import { buildOwnTrip, USER_ID } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { FakeWebSocket } from '../../../testing/FakeWebSocket';
import { enterText, pressButton, renderApp } from '../../../testing/renderApp';

const UPDATE_ROUTE = 'PATCH /trips/{trip_id}';
const REJECTION_TEXT = "1 change couldn't be saved";

async function openTrip() {
  const trip = buildOwnTrip();
  const { api } = await renderApp({ api: new FakeApi({ ownTrips: [trip] }), linkPath: `trips/${trip.id}` });
  await screen.findByLabelText('Edit trip');
  return api;
}

async function renameTrip() {
  await pressButton('Edit trip');
  await enterText('Title', 'Edited');
  await pressButton('Save trip');
}

async function openRejectedEdit(status: number, code: string) {
  const api = await openTrip();
  api.setNextHandler(UPDATE_ROUTE, () => createErrorResponse(status, code));
  await renameTrip();
  await pressButton(REJECTION_TEXT);
  return api;
}

it('shows the time of the last update while offline', async () => {
  await openTrip();

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText("You're offline · Last updated just now")).toBeVisible();
});

it('reports an unreachable server', async () => {
  const api = await openTrip();

  api.isReachable = false;
  FakeWebSocket.getLatest().emitMessage({ type: 'ready' });

  expect(await screen.findByText("Can't reach Coincide · Last updated just now")).toBeVisible();
});

it('reports a slow refresh', async () => {
  const api = await openTrip();

  api.setHandler('GET /map', () => new Promise(() => undefined));
  FakeWebSocket.getLatest().emitMessage({ type: 'ready' });

  expect(await screen.findByText('Slow connection · Last updated just now')).toBeVisible();
});

it('offers sign-in after the session has expired', async () => {
  await openTrip();

  await act(async () => FakeWebSocket.getLatest().emitClose(4401));
  await pressButton(/Sign in again/);

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

it('shows a notice when Sync now fails', async () => {
  const api = await openTrip();
  api.isReachable = false;
  await renameTrip();
  await pressButton(/1 change waiting to sync/);

  await pressButton('Sync now');

  expect(await screen.findByText("We couldn't sync just now. We'll keep trying.")).toBeOnTheScreen();
});

it('retries a rejected edit', async () => {
  const api = await openRejectedEdit(422, 'end_before_start');

  await pressButton('Retry: Edited');

  await waitFor(() => expect(api.data.ownTrips).toMatchObject([{ title: 'Edited' }]));
});

it('opens a rejected edit in the form with its input', async () => {
  await openRejectedEdit(422, 'end_before_start');

  await pressButton('Fix: Edited');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Edited');
});

it('requests the map focus for a corrected trip', async () => {
  const api = await openRejectedEdit(422, 'end_before_start');
  await pressButton('Fix: Edited');
  const listener = jest.fn();
  const unsubscribe = useMapFocusStore.subscribe(({ requests }) => listener(requests[0]));

  await pressButton('Save trip');

  await waitFor(() =>
    expect(listener).toHaveBeenCalledWith({ kind: 'trip', tripId: api.data.ownTrips[0].id }),
  );
  unsubscribe();
});

it('discards a rejected edit after a confirmation', async () => {
  await openRejectedEdit(422, 'end_before_start');

  await pressButton('Discard: Edited');
  await userEvent.press(await screen.findByLabelText('Discard'));

  await waitFor(() => expect(screen.queryByText(REJECTION_TEXT, { includeHiddenElements: true })).toBeNull());
});

it('offers only Dismiss for a dropped edit', async () => {
  await openRejectedEdit(404, 'trip_not_found');

  expect(await screen.findByLabelText(/: Edited$/)).toHaveTextContent('Dismiss');
});

it('lists a queue entry that cannot be read', async () => {
  await AsyncStorage.setItem(`account/${USER_ID}/queue/1`, 'corrupt');
  await openTrip();

  await pressButton(REJECTION_TEXT);

  expect(await screen.findByText("1 change can't be opened")).toBeOnTheScreen();
});

it('keeps the form open with an error when the edit cannot be stored', async () => {
  await openTrip();

  await jest
    .mocked(AsyncStorage.setItem)
    .withImplementation(() => Promise.reject(new Error('disk is full')), renameTrip);

  expect(await screen.findByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
});
