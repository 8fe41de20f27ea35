import fc from 'fast-check';

import { FAULTS, IdempotentServer } from './IdempotentServer';
import { advanceTime, buildVisa, TestDevice } from './TestDevice';
import { buildOwnTrip } from '../../testing/builders';

/** What the user has saved, kept without any of the app's code. */
interface SavedData {
  trips: { id: string; title: string; visibility: string }[];
  documents: { id: string; tripId: string; fields: { number: string } }[];
  writeCount: number;
}

function selectItem<Item>(items: Item[], choice: number) {
  return items[choice % items.length];
}

/** Each edit updates `saved` and returns its mutation, or undefined when it has no target. */
const EDITS = {
  createTrip(saved: SavedData, choice: number) {
    const trip = buildOwnTrip({ title: `Trip ${choice}` });
    saved.trips.push({ id: trip.id, title: trip.title, visibility: trip.visibility });
    return { kind: 'createTrip', tripId: trip.id, trip };
  },
  updateTrip(saved: SavedData, choice: number) {
    const trip = selectItem(saved.trips, choice);
    const changes = selectItem(
      [{ title: `Edit ${choice}` }, { visibility: 'private' }, { visibility: 'everyone' }],
      choice,
    );
    if (!trip) return undefined;
    Object.assign(trip, changes);
    return { kind: 'updateTrip', tripId: trip.id, changes };
  },
  deleteTrip(saved: SavedData, choice: number) {
    const trip = selectItem(saved.trips, choice);
    if (!trip) return undefined;
    saved.trips = saved.trips.filter(({ id }) => id !== trip.id);
    saved.documents = saved.documents.filter(({ tripId }) => tripId !== trip.id);
    return { kind: 'deleteTrip', tripId: trip.id };
  },
  createDocument(saved: SavedData, choice: number) {
    const trip = selectItem(saved.trips, choice);
    if (!trip) return undefined;
    const document = buildVisa(trip.id);
    saved.documents.push({ id: document.id, tripId: trip.id, fields: { ...document.fields } });
    return { kind: 'createDocument', tripId: trip.id, document, extracted: null };
  },
  updateDocument(saved: SavedData, choice: number) {
    const document = selectItem(saved.documents, choice);
    const changes = { number: `V-${choice}` };
    if (!document) return undefined;
    Object.assign(document.fields, changes);
    return { kind: 'updateDocument', tripId: document.tripId, documentId: document.id, changes };
  },
  deleteDocument(saved: SavedData, choice: number) {
    const document = selectItem(saved.documents, choice);
    if (!document) return undefined;
    saved.documents = saved.documents.filter(({ id }) => id !== document.id);
    return { kind: 'deleteDocument', tripId: document.tripId, documentId: document.id };
  },
};

const stepArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ edit: fc.constantFrom('createTrip', ...Object.keys(EDITS)), choice: fc.nat(999) }),
  },
  { weight: 2, arbitrary: fc.record({ microtaskCount: fc.nat(300) }) },
  { weight: 2, arbitrary: fc.constant({ isRestart: true }) },
  { weight: 1, arbitrary: fc.record({ isOnline: fc.boolean() }) },
  { weight: 1, arbitrary: fc.record({ durationMs: fc.nat(3000) }) },
);

async function runStep(device: TestDevice, saved: SavedData, step) {
  if ('isOnline' in step) await device.setOnline(step.isOnline);
  if ('durationMs' in step) await advanceTime(step.durationMs);
  if ('isRestart' in step) await device.restartApp();
  // Leaves the queue partway through a request or a storage write for the next step.
  for (let index = 0; index < (step.microtaskCount ?? 0); index += 1) await Promise.resolve();
  const mutation = EDITS[step.edit]?.(saved, step.choice);
  if (!mutation) return;
  if (mutation.document) await device.copyFile(mutation.document);
  await device.account.queue.enqueueMutation(mutation, step.edit);
  saved.writeCount += 1;
}

it('leaves the server with exactly what the user saved, after any edits, failures and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' });
  const faultsArbitrary = fc.array(fc.constantFrom(...FAULTS), { maxLength: 25, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
    const device = new TestDevice();
    const server = new IdempotentServer(device, [...faults]);
    const saved: SavedData = { trips: [], documents: [], writeCount: 0 };
    await device.signIn();
    try {
      for (const step of steps) await runStep(device, saved, step);
      server.faults = [];
      await device.setOnline(true);
      await device.restartApp();
      await device.account.queue.sendEntries();

      expect(device.api.data.ownTrips).toMatchObject(saved.trips);
      expect(device.api.data.documents).toMatchObject(saved.documents);
      expect(server.committedKeys.size).toBe(saved.writeCount);
      expect(device.entries).toEqual([]);
      expect(device.trips).toMatchObject(saved.trips);
      expect(device.onError).not.toHaveBeenCalled();
    } finally {
      await device.manager.signOut();
    }
  });

  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
