import { type OwnTrip, type Schemas, type TripDocument } from '../api/types';

export type TripChanges = Partial<Pick<OwnTrip, keyof Schemas['TripUpdate'] | 'city'>>;

/** A queued write. This shape is stored on devices, so a change to it needs a storage migration. */
export type Mutation = { tripId: string } & (
  | { kind: 'createTrip'; trip: OwnTrip }
  | { kind: 'updateTrip'; changes: TripChanges }
  | { kind: 'deleteTrip' }
  | { kind: 'createDocument'; document: TripDocument; extracted: TripDocument['fields'] | null }
  | { kind: 'updateDocument'; documentId: string; changes: Partial<TripDocument['fields']> }
  | { kind: 'deleteDocument'; documentId: string }
);

export interface QueueEntry {
  /** Sent as the Idempotency-Key header. */
  id: string;
  /** Orders the queue and names the entry in storage. */
  sequence: number;
  /** The trip's title or the document's name, for the list of unsynced changes. */
  label: string;
  mutation: Mutation;
  /** The error code of a 4xx response. The entry is then a draft to correct or discard. */
  rejectionCode?: string;
  /** The response was 403 or 404, so the entry cannot be corrected. It is listed until dismissed. */
  isDropped?: boolean;
}

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existingItem) => (existingItem.id === item.id ? item : existingItem));
}

export function applyToTrips(trips: OwnTrip[], mutation: Mutation): OwnTrip[] {
  switch (mutation.kind) {
    case 'createTrip':
      return upsertById(trips, mutation.trip);
    case 'updateTrip':
      return trips.map((trip) => (trip.id === mutation.tripId ? { ...trip, ...mutation.changes } : trip));
    case 'deleteTrip':
      return trips.filter((trip) => trip.id !== mutation.tripId);
    default:
      return trips;
  }
}

export function applyToDocuments(documents: TripDocument[], mutation: Mutation): TripDocument[] {
  switch (mutation.kind) {
    case 'createDocument':
      return upsertById(documents, mutation.document);
    case 'updateDocument':
      return documents.map((document) =>
        document.id === mutation.documentId ? mergeFields(document, mutation.changes) : document,
      );
    case 'deleteDocument':
      return documents.filter((document) => document.id !== mutation.documentId);
    case 'deleteTrip':
      return documents.filter((document) => document.tripId !== mutation.tripId);
    default:
      return documents;
  }
}

function mergeFields<Document extends TripDocument>(
  document: Document,
  changes: Partial<Document['fields']>,
): Document {
  return { ...document, fields: { ...document.fields, ...changes } };
}
