import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime, createDeviceWithTrip, createSignedInDevice } from './TestDevice';
import { buildProfile } from '../../testing/builders';
import { type FakeApi } from '../../testing/FakeApi';
import { deleteStoredSession, readStoredSession } from '../storedSession';

const OTHER_USER = buildProfile({ id: 'user-tom' });

function listRevokedTokens(api: FakeApi) {
  return api.listRequests('DELETE /auth/session').map(({ headers }) => headers.get('Authorization'));
}

async function createDeviceWithUnsyncedTrip() {
  const device = await createSignedInDevice();
  await device.setOnline(false);
  const trip = await device.createTrip();
  const document = await device.createDocument(trip.id);
  return { device, trip, document };
}

describe('signOut', () => {
  it('deletes the session, the cache, the queue and the files', async () => {
    const { device, document } = await createDeviceWithUnsyncedTrip();

    await device.manager.signOut();

    expect(await readStoredSession(device.services.secureStore)).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await device.hasFile(document)).toBe(false);
  });

  it('deletes the temporary copies of picked files', async () => {
    const device = await createSignedInDevice();

    await device.manager.signOut();

    expect(device.services.fileStore.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('revokes the token once', async () => {
    const device = await createSignedInDevice();

    await device.manager.signOut();
    await advanceTime();
    await device.restartApp();

    expect(listRevokedTokens(device.api)).toEqual(['Bearer token']);
  });

  it("revokes an offline sign-out later, and not the next user's token", async () => {
    const { device } = await createDeviceWithUnsyncedTrip();
    await device.manager.signOut();
    await device.signIn('other-token', OTHER_USER);

    await device.setOnline(true);
    await device.restartApp();

    expect(listRevokedTokens(device.api)).toEqual(['Bearer token']);
  });

  it('stores nothing from responses that arrive afterwards', async () => {
    const { device, api, trip } = await createDeviceWithTrip();
    const delayResponse = (body) => () => new Promise((resolve) => setTimeout(() => resolve(body), 1000));
    api.setHandler('PATCH /trips/{trip_id}', delayResponse(trip));
    api.setHandler('GET /trips', delayResponse([trip]));
    void device.account.queryClient.invalidateQueries();
    await device.updateTrip(trip.id, { title: 'Edited' });

    await device.manager.signOut();
    await advanceTime(60_000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(device.onError).not.toHaveBeenCalled();
  });

  it('completes an interrupted wipe at the next start', async () => {
    const { device, document } = await createDeviceWithUnsyncedTrip();
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('The process was killed'));
    await expect(device.manager.signOut()).rejects.toThrow();

    await device.restartApp();

    expect(device.account).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await device.hasFile(document)).toBe(false);
  });
});

describe('when a different user signs in', () => {
  it("neither shows nor sends the previous user's edits", async () => {
    const { device } = await createDeviceWithUnsyncedTrip();

    await device.signIn('other-token', OTHER_USER);
    await device.setOnline(true);
    await advanceTime(120_000);

    expect(device.trips).toEqual([]);
    expect(device.api.listRequests('POST /trips')).toEqual([]);
  });

  it('syncs those edits when their user returns', async () => {
    const { device, trip } = await createDeviceWithUnsyncedTrip();
    await device.signIn('other-token', OTHER_USER);
    await device.setOnline(true);
    await device.manager.signOut();

    await device.signIn('new-token');

    expect(device.api.data.ownTrips).toMatchObject([{ id: trip.id }]);
  });
});

it('keeps the queue when the keystore loses the session', async () => {
  const { device } = await createDeviceWithUnsyncedTrip();
  await deleteStoredSession(device.services.secureStore);
  await device.restartApp();

  await device.signIn();

  expect(device.entries).toHaveLength(2);
});
