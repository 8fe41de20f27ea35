import { randomUUID } from 'expo-crypto';

import { type OwnTrip } from '../../../api/types';
import { requestMapFocus } from '../../../stores/mapFocusStore';
import { useAccount } from '../../../sync/AccountContext';
import { useProfile } from '../../profile/hooks/useProfile';
import { correctMutation, type RejectedDraft } from '../rejectedTrips';
import { getTripChanges, type TripFields } from '../tripForm';

/** Each function resolves once the mutation is stored on the device, online or not. */
interface TripMutations {
  createTrip: (fields: TripFields & Partial<Pick<OwnTrip, 'source' | 'calendarEventId'>>) => Promise<OwnTrip>;
  /** `initialTrip` is the trip as it was when the form opened. */
  updateTrip: (initialTrip: OwnTrip, fields: TripFields) => Promise<void>;
  deleteTrip: (trip: OwnTrip) => Promise<void>;
  correctDraft: (draft: RejectedDraft, fields: TripFields) => Promise<void>;
}

export function useTripMutations(): TripMutations {
  const { queue, userId } = useAccount();
  const { data: profile } = useProfile();
  return {
    async createTrip(fields) {
      const now = new Date().toISOString();
      const trip: OwnTrip = {
        id: randomUUID(),
        ownerId: userId,
        ownerName: profile?.displayName ?? '',
        source: 'manual',
        calendarEventId: null,
        createdAt: now,
        updatedAt: now,
        ...fields,
      };
      await queue.enqueueMutation({ kind: 'createTrip', tripId: trip.id, trip }, trip.title);
      requestMapFocus({ kind: 'trip', tripId: trip.id });
      return trip;
    },

    async updateTrip(initialTrip, fields) {
      const changes = getTripChanges(initialTrip, fields);
      if (Object.keys(changes).length === 0) return;
      await queue.enqueueMutation({ kind: 'updateTrip', tripId: initialTrip.id, changes }, fields.title);
      requestMapFocus({ kind: 'trip', tripId: initialTrip.id });
    },

    deleteTrip: (trip) => queue.enqueueMutation({ kind: 'deleteTrip', tripId: trip.id }, trip.title),
    async correctDraft(draft, fields) {
      await queue.correctEntry(draft.entry.id, correctMutation(draft, fields), fields.title);
      requestMapFocus({ kind: 'trip', tripId: draft.trip.id });
    },
  };
}
