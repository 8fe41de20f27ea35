import { advanceTime, createDeviceWithTrip, createSignedInDevice } from './TestDevice';
import { createErrorResponse } from '../../testing/FakeApi';
import { type TripChanges } from '../mutations';

const UPDATE_ROUTE = 'PATCH /trips/{trip_id}';

describe('a missing target', () => {
  it.each([403, 404])('drops the edit after status %d and keeps it listed', async (status) => {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setHandler(UPDATE_ROUTE, () => createErrorResponse(status, 'trip_not_found'));

    await device.updateTrip(trip.id, { title: 'Edited' });
    await device.restartApp();

    expect(device.entries).toMatchObject([{ rejectionCode: 'trip_not_found', isDropped: true }]);
    expect(device.onError).toHaveBeenCalledTimes(1);
  });

  it('counts as a successful deletion', async () => {
    const { device, api, trip } = await createDeviceWithTrip();
    api.setHandler('DELETE /trips/{trip_id}', () => createErrorResponse(404, 'trip_not_found'));

    await device.saveMutation({ kind: 'deleteTrip', tripId: trip.id });

    expect(device.entries).toEqual([]);
    expect(device.trips).toEqual([]);
    expect(device.onError).not.toHaveBeenCalled();
  });
});

describe('a rejected new trip', () => {
  async function createRejectedTrip() {
    const device = await createSignedInDevice();
    device.api.setNextHandler('POST /trips', () => createErrorResponse(422, 'city_unknown'));
    const trip = await device.createTrip();
    await device.updateTrip(trip.id, { notes: 'Later edit' });
    return { device, trip, draft: device.entries[0] };
  }

  it('holds back its later edits', async () => {
    const { device } = await createRejectedTrip();

    expect(device.api.listRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('does not hold back other trips', async () => {
    const { device } = await createRejectedTrip();

    await device.createTrip({ title: 'Other' });

    expect(device.api.data.ownTrips).toMatchObject([{ title: 'Other' }]);
  });

  it('is sent with its later edits once corrected', async () => {
    const { device, trip, draft } = await createRejectedTrip();

    await device.account.queue.correctEntry(
      draft.id,
      { ...draft.mutation, trip: { ...trip, title: 'Fixed' } },
      'Fixed',
    );
    await advanceTime();

    expect(device.api.data.ownTrips).toMatchObject([{ title: 'Fixed', notes: 'Later edit' }]);
  });

  it('is discarded with its later edits, documents and files', async () => {
    const { device, trip, draft } = await createRejectedTrip();
    const document = await device.createDocument(trip.id);

    await device.account.queue.discardEntry(draft.id);

    expect(device.entries).toEqual([]);
    expect(await device.hasFile(document)).toBe(false);
  });

  it('needs no correction once it is deleted', async () => {
    const { device, trip } = await createRejectedTrip();

    await device.saveMutation({ kind: 'deleteTrip', tripId: trip.id });

    expect(device.entries).toEqual([]);
  });
});

it('holds back the edit of a rejected document, but not an edit of its trip', async () => {
  const { device, trip } = await createDeviceWithTrip();
  const body = JSON.stringify({ code: 'unsupported_file_type', detail: '' });
  device.services.fileStore.uploadFile.mockResolvedValue({ status: 415, body });
  const { id: documentId } = await device.createDocument(trip.id);

  await device.saveMutation({
    kind: 'updateDocument',
    tripId: trip.id,
    documentId,
    changes: { number: 'V-2' },
  });
  await device.updateTrip(trip.id, { title: 'Edited' });

  expect(device.entries.map(({ mutation, rejectionCode }) => [mutation.kind, rejectionCode])).toEqual([
    ['createDocument', 'unsupported_file_type'],
    ['updateDocument', undefined],
  ]);
});

describe('a rejected edit', () => {
  async function createRejectedEdit(visibility: TripChanges['visibility'], changes: TripChanges) {
    const { device, api, trip } = await createDeviceWithTrip({ visibility });
    api.setNextHandler(UPDATE_ROUTE, () => createErrorResponse(422, 'end_before_start'));
    await device.updateTrip(trip.id, { endDate: '2020-01-01', ...changes });
    return { device, api, trip };
  }

  it.each([
    { visibility: 'private', circleId: null },
    { visibility: 'circle', circleId: 'circle-uni' },
  ])('still limits a shared trip to visibility=$visibility', async (audience) => {
    const { device, api } = await createRejectedEdit('everyone', audience);

    expect(api.data.ownTrips).toMatchObject([audience]);
    expect(device.entries).toMatchObject([{ rejectionCode: 'end_before_start' }]);
  });

  it('does not share a private trip', async () => {
    const { api } = await createRejectedEdit('private', { visibility: 'circle', circleId: 'circle-uni' });

    expect(api.data.ownTrips).toMatchObject([{ visibility: 'private' }]);
  });

  it('loses the fields that a later edit has set, so a retry cannot share the trip again', async () => {
    const { device, trip } = await createRejectedEdit('circle', { visibility: 'everyone' });

    await device.updateTrip(trip.id, { visibility: 'private' });

    expect(device.entries[0].mutation.changes).toEqual({ endDate: '2020-01-01' });
  });
});

it.each([
  ['made private', { kind: 'updateTrip', changes: { visibility: 'private' } }],
  ['deleted', { kind: 'deleteTrip' }],
])('never shares a trip that was %s before it synced', async (_, laterMutation) => {
  const device = await createSignedInDevice();
  await device.setOnline(false);
  const trip = await device.createTrip({ visibility: 'everyone' });
  await device.saveMutation({ ...laterMutation, tripId: trip.id });

  await device.setOnline(true);

  expect(device.api.listRequests('POST /trips')).toMatchObject([{ body: { visibility: 'private' } }]);
});

it('never shows a trip to a circle that was replaced before it synced', async () => {
  const device = await createSignedInDevice();
  await device.setOnline(false);
  const trip = await device.createTrip({ visibility: 'circle', circleId: 'circle-work' });
  await device.updateTrip(trip.id, { visibility: 'circle', circleId: 'circle-uni' });

  await device.setOnline(true);

  expect(device.api.listRequests('POST /trips')).toMatchObject([{ body: { circleId: 'circle-uni' } }]);
});
