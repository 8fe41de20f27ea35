import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime, createDeviceWithTrip } from './TestDevice';
import { useAuthStore } from '../../stores/authStore';
import { createErrorResponse } from '../../testing/FakeApi';

const UPDATE_ROUTE = 'PATCH /trips/{trip_id}';

it('replays offline edits in order after a restart', async () => {
  const { device, api, trip } = await createDeviceWithTrip();
  const titles = Array.from({ length: 12 }, (_, index) => `Title ${index}`);
  await device.setOnline(false);
  for (const title of titles) await device.updateTrip(trip.id, { title });

  await device.restartApp();
  await device.setOnline(true);

  expect(api.listRequests(UPDATE_ROUTE).map(({ body }) => body.title)).toEqual(titles);
  expect(device.entries).toEqual([]);
});

it('keeps one request in flight', async () => {
  const { device, api, trip } = await createDeviceWithTrip();
  api.setHandler(UPDATE_ROUTE, () => new Promise(() => undefined));

  await device.updateTrip(trip.id, { title: 'First' });
  await device.updateTrip(trip.id, { title: 'Second' });

  expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(1);
});

it('resolves sendEntries only when the attempt in progress has finished', async () => {
  const { device, api, trip } = await createDeviceWithTrip();
  api.setHandler(UPDATE_ROUTE, () => new Promise((resolve) => setTimeout(() => resolve(trip), 5000)));
  await device.updateTrip(trip.id, { title: 'Edited' });

  const remainingEntries = device.account.queue.sendEntries().then(() => device.entries);
  await advanceTime(5000);

  expect(await remainingEntries).toEqual([]);
});

it('rejects a save that cannot be stored, and does not show it as saved', async () => {
  const { device, trip } = await createDeviceWithTrip({ title: 'Original' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(device.updateTrip(trip.id, { title: 'Edited' })).rejects.toMatchObject({
    code: 'storage_write_failed',
  });

  expect(device.trips).toMatchObject([{ title: 'Original' }]);
});

it('shows a synced edit after an offline restart that precedes any refetch', async () => {
  const { device, trip } = await createDeviceWithTrip();
  await device.updateTrip(trip.id, { title: 'Edited' });

  await device.setOnline(false);
  await device.restartApp();

  expect(device.entries).toEqual([]);
  expect(device.trips).toMatchObject([{ title: 'Edited' }]);
});

it('ignores a list response that left the server before the edit', async () => {
  const { device, api, trip } = await createDeviceWithTrip();
  const staleTrips = [{ ...trip }];
  api.setNextHandler(
    'GET /trips',
    () => new Promise((resolve) => setTimeout(() => resolve(staleTrips), 100)),
  );
  void device.account.queryClient.invalidateQueries();

  await device.updateTrip(trip.id, { title: 'Edited' });
  await advanceTime(100);

  expect(device.trips).toMatchObject([{ title: 'Edited' }]);
});

describe('retries', () => {
  it.each([408, 429, 500, 503])('repeats the idempotency key after status %d', async (status) => {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setNextHandler(UPDATE_ROUTE, () => createErrorResponse(status, 'unknown'));

    await device.updateTrip(trip.id, { title: 'Edited' });
    const [{ id }] = device.entries;
    await advanceTime(1000);

    expect(api.listRequests(UPDATE_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'))).toEqual([
      id,
      id,
    ]);
  });

  it('doubles the delay after each failure', async () => {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setHandler(UPDATE_ROUTE, () => createErrorResponse(503, 'service_unavailable'));

    await device.updateTrip(trip.id, { title: 'Edited' });
    await advanceTime(1000 + 2000 + 4000 + 8000);

    expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(5);
  });

  it('waits for Retry-After, even when the user asks to sync', async () => {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setNextHandler(
      UPDATE_ROUTE,
      () => new Response('', { status: 429, headers: { 'Retry-After': '120' } }),
    );
    await device.updateTrip(trip.id, { title: 'Edited' });

    await advanceTime(119_000);
    await device.account.queue.sendEntries();
    expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(1);

    await advanceTime(1000);
    expect(device.entries).toEqual([]);
  });

  it.each([200, 400, 401, 403, 404])('retries after a proxy page with status %d', async (status) => {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setNextHandler('DELETE /trips/{trip_id}', () => new Response('<html>Hotel Wi-Fi</html>', { status }));

    await device.saveMutation({ kind: 'deleteTrip', tripId: trip.id });
    await advanceTime(1000);

    expect(api.data.ownTrips).toEqual([]);
  });

  it('keeps an upload waiting after a proxy page with status 401', async () => {
    const { device, trip } = await createDeviceWithTrip();
    device.services.fileStore.uploadFile.mockResolvedValue({ status: 401, body: '<html>Hotel Wi-Fi</html>' });

    await device.createDocument(trip.id);
    await advanceTime(1000);

    expect(device.services.fileStore.uploadFile).toHaveBeenCalledTimes(2);
  });
});

describe('after a 401', () => {
  async function createExpiredDevice() {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setNextHandler(UPDATE_ROUTE, () => createErrorResponse(401, 'unauthorized'));
    await device.updateTrip(trip.id, { title: 'Edited' });
    return { device, api };
  }

  it('pauses', async () => {
    const { api } = await createExpiredDevice();

    await advanceTime(120_000);

    expect(useAuthStore.getState().isExpired).toBe(true);
    expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(1);
  });

  it('resumes with the token of the next sign-in', async () => {
    const { device, api } = await createExpiredDevice();

    await device.signIn('new-token');

    expect(api.listRequests(UPDATE_ROUTE)[1].headers.get('Authorization')).toBe('Bearer new-token');
    expect(device.entries).toEqual([]);
  });
});
