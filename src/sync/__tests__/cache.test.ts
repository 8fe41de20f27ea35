import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';

import { createDeviceWithTrip, createSignedInDevice } from './TestDevice';
import { buildFriend, buildFriendTrip, buildOverlap, buildOwnTrip } from '../../testing/builders';
import { offlineQueries } from '../offlineQueries';
import { FRIEND_TRIPS_KEY } from '../queryKeys';

function buildOwnTrips(count: number) {
  return Array.from({ length: count }, (_, index) => buildOwnTrip({ id: `trip-${index}` }));
}

function listWrittenShardKeys() {
  return jest
    .mocked(AsyncStorage.setItem)
    .mock.calls.map(([key]) => key)
    .filter((key) => key.includes('/shard/'));
}

it('restores data that no screen has loaded, offline and 30 days later', async () => {
  const circles = [{ id: 'circle-uni', name: 'Uni', memberIds: [] }];
  const device = await createSignedInDevice({
    ownTrips: buildOwnTrips(40),
    friends: [buildFriend()],
    circles,
  });
  await device.setOnline(false);

  jest.setSystemTime(Date.now() + 30 * millisecondsInDay);
  await device.restartApp();

  for (const [name, { queryKey }] of Object.entries(offlineQueries)) {
    expect(device.account.queryClient.getQueryData(queryKey)).toEqual(device.api.data[name]);
  }
});

it('keeps the time of the last update across a restart', async () => {
  const device = await createSignedInDevice();
  const updatedAt = Date.now();
  await device.setOnline(false);

  jest.setSystemTime(updatedAt + millisecondsInDay);
  await device.restartApp();

  expect(device.account.queryClient.getQueryState(FRIEND_TRIPS_KEY).dataUpdatedAt).toBe(updatedAt);
});

it('removes every stored copy of a trip that is no longer shared', async () => {
  const trip = buildFriendTrip();
  const device = await createSignedInDevice({
    friendTrips: [trip],
    overlaps: [buildOverlap(buildOwnTrip(), trip)],
    visits: [trip],
    notifications: [{ id: 'notification-1', kind: 'visit', tripId: trip.id }],
  });
  const countCopies = async () =>
    (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).filter(([, text]) =>
      text.includes(trip.id),
    ).length;
  expect(await countCopies()).toBe(4);

  Object.assign(device.api.data, { friendTrips: [], overlaps: [], visits: [], notifications: [] });
  await device.refetchQueries();

  expect(await countCopies()).toBe(0);
});

it('writes no shard when a refetch returns the same data', async () => {
  const device = await createSignedInDevice({ ownTrips: buildOwnTrips(40) });
  jest.mocked(AsyncStorage.setItem).mockClear();

  await device.restartApp();

  expect(listWrittenShardKeys()).toEqual([]);
});

it('writes one shard when a trip is inserted', async () => {
  const device = await createSignedInDevice({ ownTrips: buildOwnTrips(40) });
  jest.mocked(AsyncStorage.setItem).mockClear();

  device.api.data.ownTrips.unshift(buildOwnTrip());
  await device.refetchQueries();

  expect(listWrittenShardKeys()).toHaveLength(1);
});

it('keeps the identity of the other trips when a trip is inserted', async () => {
  const { device, api } = await createDeviceWithTrip();
  const [trip] = device.trips;

  api.data.ownTrips.unshift(buildOwnTrip());
  await device.refetchQueries();

  expect(device.trips[1]).toBe(trip);
});

it('keeps each trip exactly once when a write of several shards is interrupted', async () => {
  const trips = buildOwnTrips(40);
  const device = await createSignedInDevice({ ownTrips: trips });
  device.api.data.ownTrips = trips.map((trip) => ({ ...trip, title: 'Edited' })).reverse();
  const writeFirstShards = async (key, text) => {
    if (!/\/[0-4]$/.test(key)) throw new Error('The process was killed');
    await AsyncStorage.multiSet([[key, text]]);
  };

  await jest.mocked(AsyncStorage.setItem).withImplementation(writeFirstShards, () => device.refetchQueries());
  await device.setOnline(false);
  await device.restartApp();

  expect(device.trips.filter(({ title }) => title === 'Edited')).toHaveLength(20);
  expect(device.trips.map(({ id }) => id).sort()).toEqual(trips.map(({ id }) => id).sort());
});

it('reports a failed write', async () => {
  const { device } = await createDeviceWithTrip();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await device.refetchQueries();

  expect(device.onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storage_write_failed' }));
});
