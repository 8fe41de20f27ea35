import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type OwnTrip } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { useAccount } from '../../../sync/AccountContext';
import { applyToTrips, type Mutation, type QueueEntry } from '../../../sync/mutations';
import { useQueueEntries } from '../../../sync/useQueueEntries';
import { type ScreenProps } from '../../../types/navigation';
import { TripForm } from '../components/TripForm';
import { TripPlaceholder } from '../components/TripPlaceholder';
import { useOwnTrips } from '../hooks/useTrips';
import { createFormValues, getTripChanges, type TripFields } from '../tripForm';

interface RejectedDraft {
  entry: QueueEntry;
  /** The trip as the user saved it. */
  trip: OwnTrip;
}

function findDraft(entries: QueueEntry[], entryId: string, trips: OwnTrip[]): RejectedDraft | undefined {
  const entry = entries.find(({ id }) => id === entryId);
  const trip = entry && applyToTrips(trips, entry.mutation).find(({ id }) => id === entry.mutation.tripId);
  return entry && trip && { entry, trip };
}

function correctMutation({ entry: { mutation }, trip }: RejectedDraft, fields: TripFields): Mutation {
  if (mutation.kind === 'updateTrip') {
    return { ...mutation, changes: { ...mutation.changes, ...getTripChanges(trip, fields) } };
  }
  return { kind: 'createTrip', tripId: trip.id, trip: { ...trip, ...fields } };
}

export function CorrectTripScreen({ navigation, route }: ScreenProps<'CorrectTrip'>): ReactNode {
  const { t } = useTranslation('trips');
  const { queue } = useAccount();
  const entries = useQueueEntries();
  const { trips } = useOwnTrips();
  const [draft] = useState(() => findDraft(entries, route.params.entryId, trips));

  if (!draft) return <TripPlaceholder result={{ status: 'unavailable' }} />;
  return (
    <TripForm
      title={t('form.correctTitle')}
      initialValues={createFormValues(draft.trip)}
      header={
        <Notice
          tone="error"
          icon="alert-circle"
          message={getErrorCodeText(draft.entry.rejectionCode ?? 'unknown')}
        />
      }
      onSubmit={(fields) =>
        queue
          .correctEntry(draft.entry.id, correctMutation(draft, fields), fields.title)
          .then(navigation.goBack)
      }
    />
  );
}
