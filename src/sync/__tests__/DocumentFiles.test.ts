import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildVisa, createDeviceWithTrip } from './TestDevice';
import { getFutureDate } from '../../testing/builders';
import { CodedError } from '../../utils/CodedError';

async function createDeviceWithNewDocument(endDayOffset = 10) {
  const dates = { startDate: getFutureDate(endDayOffset - 3), endDate: getFutureDate(endDayOffset) };
  const { device, api, trip } = await createDeviceWithTrip(dates);
  const document = buildVisa(trip.id);
  api.data.documents = [document];
  return { device, api, document };
}

it.each([
  ['an upcoming', 10, true],
  ['a current', 0, true],
  ['a past', -5, false],
])('for %s trip that ends in %d days, downloads ahead: %s', async (_, endDayOffset, isExpected) => {
  const { device, document } = await createDeviceWithNewDocument(endDayOffset);

  await device.refetchQueries();

  expect(await device.hasFile(document)).toBe(isExpected);
});

it('downloads a file once', async () => {
  const { device } = await createDeviceWithNewDocument();

  await device.refetchQueries();
  await device.restartApp();

  expect(device.services.fileStore.downloadFile).toHaveBeenCalledTimes(1);
});

it('repeats a failed download after the next refresh', async () => {
  const { device, document } = await createDeviceWithNewDocument();
  const { downloadFile } = device.services.fileStore;
  await downloadFile.withImplementation(
    () => Promise.reject(new Error('timeout')),
    () => device.refetchQueries(),
  );
  expect(await device.hasFile(document)).toBe(false);

  await device.refetchQueries();

  expect(await device.hasFile(document)).toBe(true);
});

it('reports a download that does not fit on the disk', async () => {
  const { device } = await createDeviceWithNewDocument();
  const error = new CodedError('storage_write_failed', 'The disk is full');
  device.services.fileStore.downloadFile.mockRejectedValue(error);

  await device.refetchQueries();

  expect(device.onError).toHaveBeenCalledWith(error);
});

it('deletes the file of a document that another device deleted', async () => {
  const { device, api, document } = await createDeviceWithNewDocument();
  await device.refetchQueries();

  api.data.documents = [];
  await device.restartApp();

  expect(await device.hasFile(document)).toBe(false);
});

it('keeps a file that is copied but not yet enqueued', async () => {
  const { device, trip } = await createDeviceWithTrip();
  const document = buildVisa(trip.id);
  await device.copyFile(document);

  await device.refetchQueries();

  expect(await device.hasFile(document)).toBe(true);
});

it('keeps the file of a queued document across a restart', async () => {
  const { device, trip } = await createDeviceWithTrip();
  const document = await device.createDocument(trip.id);

  await device.restartApp();

  expect(await device.hasFile(document)).toBe(true);
});

it('keeps files while the stored list of documents is lost and the server is unreachable', async () => {
  const { device, document } = await createDeviceWithNewDocument();
  await device.refetchQueries();
  await device.setOnline(false);
  await AsyncStorage.clear();

  await device.restartApp();
  await device.createTrip();

  expect(await device.hasFile(document)).toBe(true);
});
