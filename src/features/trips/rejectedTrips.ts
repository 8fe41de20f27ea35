import { getTripChanges, type TripFields } from './tripForm';
import { type OwnTrip } from '../../api/types';
import { applyToTrips, type Mutation, type QueueEntry } from '../../sync/mutations';

export interface RejectedDraft {
  entry: QueueEntry;
  /** The trip as the user saved it. */
  trip: OwnTrip;
}

export function findRejectedDraft(
  entries: QueueEntry[],
  entryId: string,
  trips: OwnTrip[],
): RejectedDraft | undefined {
  const entry = entries.find(({ id }) => id === entryId);
  const trip = entry && applyToTrips(trips, entry.mutation).find(({ id }) => id === entry.mutation.tripId);
  return entry && trip && { entry, trip };
}

export function correctMutation({ entry: { mutation }, trip }: RejectedDraft, fields: TripFields): Mutation {
  if (mutation.kind === 'updateTrip') {
    return { ...mutation, changes: { ...mutation.changes, ...getTripChanges(trip, fields) } };
  }
  return { kind: 'createTrip', tripId: trip.id, trip: { ...trip, ...fields } };
}
