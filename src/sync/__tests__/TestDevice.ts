import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { type OwnTrip, type TripDocument } from '../../api/types';
import { buildOwnTrip } from '../../testing/builders';
import { FakeApi } from '../../testing/FakeApi';
import { createFakeServices } from '../../testing/fakeServices';
import { getDocumentFilePath } from '../filePaths';
import { applyToTrips, type Mutation, type TripChanges } from '../mutations';
import { OWN_TRIPS_KEY } from '../queryKeys';
import { SessionManager } from '../SessionManager';

const devices: TestDevice[] = [];

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

afterEach(async () => {
  for (const device of devices.splice(0)) await device.manager.closeSession();
  jest.useRealTimers();
});

/** Runs the timers that are due within `durationMs`, and the requests that they start. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(0);
  await jest.advanceTimersByTimeAsync(durationMs);
  await jest.advanceTimersByTimeAsync(0);
}

export function buildVisa(tripId: string): TripDocument {
  return {
    id: randomUUID(),
    tripId,
    type: 'visa',
    fields: { country: 'India', number: 'V-1', validFrom: null, validTo: null },
    mimeType: 'application/pdf',
    byteCount: 2000,
    createdAt: '2027-01-01T00:00:00Z',
  };
}

/** The sync layer of one phone, without screens and with fake timers. */
export class TestDevice {
  readonly services = createFakeServices();
  readonly onError = jest.fn();
  readonly manager = new SessionManager(this.services.secureStore, this.services.fileStore, this.onError);

  constructor(readonly api = new FakeApi()) {
    api.install();
    devices.push(this);
  }

  get account() {
    return this.manager.store.getState().account!;
  }

  get entries() {
    return this.account.queue.store.getState().entries;
  }

  /** The trips that screens show. */
  get trips() {
    const { queue, queryClient } = this.account;
    const serverTrips = queryClient.getQueryData<OwnTrip[]>(OWN_TRIPS_KEY) ?? [];
    return queue.store.getState().pendingMutations.reduce(applyToTrips, serverTrips);
  }

  async signIn(token = 'token', user = this.api.data.profile) {
    await this.manager.signIn({ token, user });
    await advanceTime();
  }

  async restartApp() {
    await this.manager.closeSession();
    await this.manager.restoreSession();
    await advanceTime();
  }

  async setOnline(isOnline: boolean) {
    this.api.isReachable = isOnline;
    onlineManager.setOnline(isOnline);
    await advanceTime();
  }

  async refetchQueries() {
    await this.account.queryClient.invalidateQueries();
    await advanceTime();
  }

  async saveMutation(mutation: Mutation) {
    await this.account.queue.enqueueMutation(mutation, 'Label');
    await advanceTime();
  }

  async createTrip(overrides: Partial<OwnTrip> = {}) {
    const trip = buildOwnTrip(overrides);
    await this.saveMutation({ kind: 'createTrip', tripId: trip.id, trip });
    return trip;
  }

  updateTrip(tripId: string, changes: TripChanges) {
    return this.saveMutation({ kind: 'updateTrip', tripId, changes });
  }

  async createDocument(tripId: string) {
    const document = buildVisa(tripId);
    await this.copyFile(document);
    await this.saveMutation({ kind: 'createDocument', tripId, document, extracted: null });
    return document;
  }

  copyFile(document: TripDocument) {
    return this.services.fileStore.copyFile('file:///picked.pdf', this.getFilePath(document));
  }

  async hasFile(document: TripDocument) {
    return (await this.services.fileStore.findFileUri(this.getFilePath(document))) !== null;
  }

  private getFilePath(document: TripDocument) {
    return getDocumentFilePath(this.api.data.profile.id, document);
  }
}

export async function createSignedInDevice(data: Partial<FakeApi['data']> = {}) {
  const device = new TestDevice(new FakeApi(data));
  await device.signIn();
  return device;
}

export async function createDeviceWithTrip(overrides: Partial<OwnTrip> = {}) {
  const trip = buildOwnTrip(overrides);
  const device = await createSignedInDevice({ ownTrips: [trip] });
  return { device, api: device.api, trip };
}
