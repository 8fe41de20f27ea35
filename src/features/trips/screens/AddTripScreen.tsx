import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { type ScreenProps } from '../../../types/navigation';
import { TripForm } from '../components/TripForm';
import { useTripMutations } from '../hooks/useTripMutations';
import { createFormValues, type TripFields } from '../tripForm';

const IMPORT_OPTIONS = [
  { screenName: 'ImportBooking', icon: 'scan-outline', labelKey: 'fromScreenshot' },
  { screenName: 'ImportCalendar', icon: 'calendar-outline', labelKey: 'fromCalendar' },
] as const;

export function AddTripScreen({ navigation, route }: ScreenProps<'AddTrip'>): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'form' });
  const { createTrip } = useTripMutations();
  const isNarrowScreen = useIsNarrowScreen();
  const prefill = route.params?.prefill;

  async function saveTrip(fields: TripFields): Promise<void> {
    const trip = await createTrip(fields);
    navigation.replace('TripDetail', { tripId: trip.id });
  }

  const importButtons = (
    <View style={styles.importButtons}>
      {IMPORT_OPTIONS.map(({ screenName, icon, labelKey }) => (
        <Button
          key={screenName}
          variant="tonal"
          isCompact
          icon={isNarrowScreen ? undefined : icon}
          label={t(labelKey)}
          onPress={() => navigation.replace(screenName)}
          style={styles.importButton}
        />
      ))}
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

const styles = StyleSheet.create({
  importButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  importButton: { flexGrow: 1, paddingHorizontal: 12 },
});
