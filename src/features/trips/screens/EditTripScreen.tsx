import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ScreenProps } from '../../../types/navigation';
import { MissingTrip } from '../components/MissingTrip';
import { TripForm } from '../components/TripForm';
import { useTripMutations } from '../hooks/useTripMutations';
import { useOwnTrips } from '../hooks/useTrips';
import { createFormValues } from '../tripForm';

export function EditTripScreen({ navigation, route }: ScreenProps<'EditTrip'>): ReactNode {
  const { t } = useTranslation('trips');
  const { updateTrip } = useTripMutations();
  const { trips } = useOwnTrips();
  // Changes are measured against this snapshot, so an edit that arrives from another device is not undone.
  const [initialTrip] = useState(() => trips.find(({ id }) => id === route.params.tripId));

  if (!initialTrip) return <MissingTrip />;
  return (
    <TripForm
      title={t('form.editTitle')}
      initialValues={createFormValues(initialTrip)}
      onSubmit={(fields) => updateTrip(initialTrip, fields).then(navigation.goBack)}
    />
  );
}
