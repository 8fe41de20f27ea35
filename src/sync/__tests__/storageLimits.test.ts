import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildVisa, createSignedInDevice } from './TestDevice';
import {
  buildFriend,
  buildFriendTrip,
  buildOverlap,
  buildOwnTrip,
  buildProfile,
} from '../../testing/builders';
import { FRIEND_TRIPS_KEY } from '../queryKeys';

const MAX_ENTRY_BYTES = 2_000_000;
const MAX_DATABASE_BYTES = 6_000_000;
const FULL_NOTES = '旅行の予定をここに書'.repeat(100);

/** Makes AsyncStorage fail as it does on Android. SQLite stores text as UTF-8. */
function enforceStorageLimits(maxDatabaseBytes: number) {
  const byteCounts = new Map<string, number>();
  jest.mocked(AsyncStorage.setItem).mockImplementation(async (key, text) => {
    byteCounts.set(key, Buffer.byteLength(key + text));
    if (byteCounts.get(key) > MAX_ENTRY_BYTES) throw new Error('Row too big to fit into CursorWindow');
    const databaseBytes = [...byteCounts.values()].reduce((sum, byteCount) => sum + byteCount);
    if (databaseBytes > maxDatabaseBytes) throw new Error('database or disk is full');
    await AsyncStorage.multiSet([[key, text]]);
  });
}

function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function buildLargeAccount() {
  const profile = buildProfile({ id: randomUUID() });
  const title = '春のパリ一人旅';
  const friends = buildList(500, () => buildFriend({ id: randomUUID(), displayName: 'Александра Ким' }));
  const friendTrips = buildList(5000, (index) => {
    const { id: ownerId, displayName: ownerName } = friends[index % friends.length];
    return buildFriendTrip({ ownerId, ownerName, title });
  });
  const ownTrips = buildList(1000, () => ({
    ...buildOwnTrip({ ownerId: profile.id, title }),
    notes: FULL_NOTES,
  }));
  const overlaps = buildList(1000, (index) => buildOverlap(ownTrips[index], friendTrips[index]));
  const documents = buildList(1000, (index) => buildVisa(ownTrips[index].id));
  return { profile, friends, friendTrips, ownTrips, overlaps, documents, visits: friendTrips.slice(0, 250) };
}

it("stores 500 friends, 5,000 of their trips and 1,000 own trips with full notes within Android's defaults", async () => {
  enforceStorageLimits(MAX_DATABASE_BYTES);
  const data = buildLargeAccount();
  const device = await createSignedInDevice(data);

  await device.setOnline(false);
  const queuedTrip = await device.createTrip({ notes: FULL_NOTES });
  await device.restartApp();

  expect(device.onError).not.toHaveBeenCalled();
  expect(device.trips).toEqual([...data.ownTrips, queuedTrip]);
  expect(device.account.queryClient.getQueryData(FRIEND_TRIPS_KEY)).toEqual(data.friendTrips);
});

it("keeps each entry under 2 MB at the server's limit of 5,000 own trips", async () => {
  enforceStorageLimits(Infinity);

  const device = await createSignedInDevice({
    ownTrips: buildList(5000, () => buildOwnTrip({ notes: FULL_NOTES })),
  });
  await device.setOnline(false);
  await device.restartApp();

  expect(device.trips).toHaveLength(5000);
});
