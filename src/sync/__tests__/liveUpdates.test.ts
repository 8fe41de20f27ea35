import { focusManager } from '@tanstack/react-query';

import { advanceTime, createSignedInDevice } from './TestDevice';
import { useAuthStore } from '../../stores/authStore';
import { buildFriendTrip } from '../../testing/builders';
import { FakeWebSocket } from '../../testing/FakeWebSocket';
import { FRIEND_TRIPS_KEY } from '../queryKeys';

const TRIPS_CHANGE = { type: 'change', resource: 'trips' };

it('sends the token in the first message and not in the URL', async () => {
  await createSignedInDevice();
  const socket = FakeWebSocket.getLatest();

  socket.onopen();

  expect(socket.url).toBe('wss://coincide.example/ws');
  expect(socket.send.mock.calls).toEqual([['{"token":"token"}']]);
});

it('refetches every resource after "ready"', async () => {
  const { api } = await createSignedInDevice();

  FakeWebSocket.getLatest().emitMessage({ type: 'ready' });
  await advanceTime(500);

  const routes = ['GET /map', 'GET /documents', 'GET /friends', 'GET /circles', 'GET /me'];
  expect(routes.map((route) => api.listRequests(route).length)).toEqual([2, 2, 2, 2, 2]);
});

it('refetches only the changed resource, once for a burst', async () => {
  const { api } = await createSignedInDevice();

  for (let index = 0; index < 50; index += 1) FakeWebSocket.getLatest().emitMessage(TRIPS_CHANGE);
  await advanceTime(5000);

  expect(api.listRequests('GET /map')).toHaveLength(2);
  expect(api.listRequests('GET /friends')).toHaveLength(1);
});

it('fetches again when a change arrives during a refetch', async () => {
  const { api, account } = await createSignedInDevice();
  api.setNextHandler('GET /map', () => new Promise((resolve) => setTimeout(() => resolve([]), 2000)));
  FakeWebSocket.getLatest().emitMessage(TRIPS_CHANGE);
  await advanceTime(500);

  api.data.friendTrips = [buildFriendTrip()];
  FakeWebSocket.getLatest().emitMessage(TRIPS_CHANGE);
  await advanceTime(5000);

  expect(account.queryClient.getQueryData(FRIEND_TRIPS_KEY)).toEqual(api.data.friendTrips);
});

it('removes the trips that a closed screen had loaded when trips change', async () => {
  const { account } = await createSignedInDevice();
  account.queryClient.setQueryData(['trips', 'past'], [buildFriendTrip()]);

  FakeWebSocket.getLatest().emitMessage(TRIPS_CHANGE);
  await advanceTime(500);

  expect(account.queryClient.getQueryData(['trips', 'past'])).toBeUndefined();
});

it('waits longer before the second reconnection than before the first', async () => {
  await createSignedInDevice();
  FakeWebSocket.getLatest().emitClose(1006);
  await advanceTime(1000);

  FakeWebSocket.getLatest().emitClose(1006);
  await advanceTime(1000);
  expect(FakeWebSocket.instances).toHaveLength(2);

  await advanceTime(1000);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('keeps a connection that receives pings', async () => {
  await createSignedInDevice();

  for (let index = 0; index < 4; index += 1) {
    FakeWebSocket.getLatest().emitMessage({ type: 'ping' });
    await advanceTime(25_000);
  }

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('replaces a connection that misses a ping', async () => {
  await createSignedInDevice();
  FakeWebSocket.getLatest().emitMessage({ type: 'ping' });

  await advanceTime(40_000);

  expect(FakeWebSocket.instances.map((socket) => socket.close.mock.calls.length)).toEqual([1, 0]);
});

it('marks the session expired after close code 4401, and stays disconnected', async () => {
  await createSignedInDevice();

  FakeWebSocket.getLatest().emitClose(4401);
  await advanceTime(120_000);

  expect(useAuthStore.getState().isExpired).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('connects with the new token after signing in again', async () => {
  const device = await createSignedInDevice();
  FakeWebSocket.getLatest().emitClose(4401);

  await device.signIn('new-token');
  FakeWebSocket.getLatest().onopen();

  expect(FakeWebSocket.getLatest().send).toHaveBeenCalledWith('{"token":"new-token"}');
});

it('reconnects and refetches on returning to the foreground', async () => {
  const { api } = await createSignedInDevice();
  focusManager.setFocused(false);
  await advanceTime(120_000);

  focusManager.setFocused(true);
  await advanceTime(500);

  expect(FakeWebSocket.instances).toHaveLength(2);
  expect(api.listRequests('GET /map')).toHaveLength(2);
});
