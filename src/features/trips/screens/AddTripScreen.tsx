import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { type ScreenProps } from '../../../types/navigation';
import { TripForm } from '../components/TripForm';
import { useTripMutations } from '../hooks/useTripMutations';
import { createFormValues, type TripFields } from '../tripForm';

export function AddTripScreen({ navigation, route }: ScreenProps<'AddTrip'>): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'form' });
  const { createTrip } = useTripMutations();
  const prefill = route.params?.prefill;

  async function saveTrip(fields: TripFields): Promise<void> {
    const trip = await createTrip(fields);
    navigation.replace('TripDetail', { tripId: trip.id });
  }

  const importButtons = (
    <View style={styles.importButtons}>
      <Button
        variant="tonal"
        isCompact
        icon="scan-outline"
        label={t('fromScreenshot')}
        onPress={() => navigation.replace('ImportBooking')}
      />
      <Button
        variant="tonal"
        isCompact
        icon="calendar-outline"
        label={t('fromCalendar')}
        onPress={() => navigation.replace('ImportCalendar')}
      />
    </View>
  );
  return (
    <TripForm
      title={t('addTitle')}
      initialValues={createFormValues(prefill)}
      header={!prefill?.city && importButtons}
      onSubmit={saveTrip}
    />
  );
}

const styles = StyleSheet.create({ importButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
