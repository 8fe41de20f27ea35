import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { useQueueEntries } from '../../../sync/useQueueEntries';
import { type ScreenProps } from '../../../types/navigation';
import { MissingTrip } from '../components/MissingTrip';
import { TripForm } from '../components/TripForm';
import { useTripMutations } from '../hooks/useTripMutations';
import { useOwnTrips } from '../hooks/useTrips';
import { findRejectedDraft } from '../rejectedTrips';
import { createFormValues } from '../tripForm';

export function CorrectTripScreen({ navigation, route }: ScreenProps<'CorrectTrip'>): ReactNode {
  const { t } = useTranslation('trips');
  const { correctDraft } = useTripMutations();
  const entries = useQueueEntries();
  const { trips } = useOwnTrips();
  const [draft] = useState(() => findRejectedDraft(entries, route.params.entryId, trips));

  if (!draft) return <MissingTrip />;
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
      onSubmit={(fields) => correctDraft(draft, fields).then(navigation.goBack)}
    />
  );
}
