import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import version1Storage from './fixtures/storage-v1.json';
import { createDeviceWithTrip, TestDevice } from './TestDevice';
import { PARIS, USER_ID } from '../../testing/builders';
import { DOCUMENTS_KEY, PROFILE_KEY } from '../queryKeys';
import { decodeValue, encodeValue } from '../storage/storageFormat';

describe('the storage that format version 1 wrote', () => {
  async function openFixture() {
    const device = new TestDevice();
    await device.setOnline(false);
    await AsyncStorage.multiSet(Object.entries(version1Storage));
    await device.services.secureStore.setItem('session', '{"token":"token","userId":"user-maya"}');
    await device.restartApp();
    return device;
  }

  it('opens with its trips', async () => {
    const device = await openFixture();

    expect(device.trips).toMatchObject([
      { id: 'trip-1', title: 'Edited offline', notes: '旅行 🎉', city: PARIS, visibility: 'everyone' },
      { id: 'trip-3', title: 'Created offline', startDate: '2027-06-03', endDate: '2027-06-06' },
    ]);
  });

  it('opens with its documents and profile', async () => {
    const { queryClient } = (await openFixture()).account;

    expect(queryClient.getQueryData(DOCUMENTS_KEY)).toMatchObject([
      { tripId: 'trip-1', type: 'visa', fields: { number: 'V-1' } },
    ]);
    expect(queryClient.getQueryData(PROFILE_KEY)).toMatchObject({ displayName: 'Maya Lindqvist' });
  });

  it('opens with every queue entry', async () => {
    const device = await openFixture();

    expect(device.entries).toMatchObject([
      {
        mutation: { kind: 'updateTrip', changes: { endDate: '2020-01-01' } },
        rejectionCode: 'end_before_start',
      },
      { mutation: { kind: 'updateTrip', changes: { title: 'Edited offline' } } },
      { mutation: { kind: 'deleteTrip', tripId: 'trip-2' } },
      { mutation: { kind: 'createTrip', tripId: 'trip-3' } },
      { mutation: { kind: 'createDocument', document: { tripId: 'trip-3' } } },
      { mutation: { kind: 'updateDocument', changes: { number: 'V-2' } } },
      { mutation: { kind: 'deleteDocument', tripId: 'trip-1' } },
    ]);
  });
});

it('decodes any JSON value that it encoded', () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    expect(JSON.stringify(decodeValue('name', encodeValue(value)))).toBe(JSON.stringify(value));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

it('applies the migrations after the stored version, in order', () => {
  const migrations = [2, 3, 4].map((version) => (name, steps) => [...steps, `${name} to ${version}`]);
  const version2Text = encodeValue([], migrations.slice(0, 1));

  expect(decodeValue('queue/1', version2Text, migrations)).toEqual(['queue/1 to 3', 'queue/1 to 4']);
});

describe.each([
  ['is corrupt', '{"version":1,"shap'],
  ['has no mutation', '{"version":1,"shapes":[["id"]],"root":[0,"key"]}'],
  ['has a newer format version', '{"version":99,"shapes":[],"root":null}'],
])('a queue entry that %s', (_, text) => {
  const key = `account/${USER_ID}/queue/2`;

  async function createDeviceWithUnreadableEntry() {
    const { device, api, trip } = await createDeviceWithTrip();
    await device.setOnline(false);
    await device.updateTrip(trip.id, { title: 'Before' });
    await AsyncStorage.setItem(key, text);
    await device.restartApp();
    await device.updateTrip(trip.id, { notes: 'After' });
    await device.setOnline(true);
    return { device, api };
  }

  it('does not affect the other entries', async () => {
    const { api } = await createDeviceWithUnreadableEntry();

    expect(api.data.ownTrips).toMatchObject([{ title: 'Before', notes: 'After' }]);
  });

  it('stays in storage until the user discards it', async () => {
    const { device } = await createDeviceWithUnreadableEntry();
    expect(await AsyncStorage.getItem(key)).toBe(text);

    await device.account.queue.discardUnreadableEntries();

    expect(await AsyncStorage.getItem(key)).toBeNull();
  });
});
