import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type City, type Schemas } from '../../../../api/types';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { FullScreenModal } from '../../../../components/FullScreenModal';
import { PickerField } from '../../../../components/PickerField';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useServices } from '../../../../services/DeviceServices';
import { SCREEN_MARGIN } from '../../../../theme/metrics';
import { type Coordinates } from '../../../../utils/mercator';
import { findHotelPin, getHotelCamera } from '../../hotelLocation';
import { HotelPin } from '../HotelPin';

export function HotelPinField({ city }: { city: City }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'pin' });
  const { values, setValues } = useFormikContext<Schemas['HotelFields']>();
  const picker = useDisclosure();
  const pin = findHotelPin(values);

  function selectPin(selectedPin: Coordinates | null): void {
    picker.close();
    void setValues({ ...values, lat: selectedPin?.lat ?? null, lng: selectedPin?.lng ?? null });
  }

  return (
    <View>
      <PickerField
        icon={pin ? 'location' : 'location-outline'}
        label={t('label')}
        placeholder={t('placeholder')}
        valueText={pin && t('placed')}
        onPress={picker.open}
      />
      <FullScreenModal isOpen={picker.isOpen} title={t('title')} onClose={picker.close}>
        <PinPicker pin={pin} city={city} onSelect={selectPin} />
      </FullScreenModal>
    </View>
  );
}

interface PinPickerProps {
  pin: Coordinates | null;
  city: City;
  onSelect: (pin: Coordinates | null) => void;
}

/** The pin stays at the centre of the view while the map moves below it. */
function PinPicker({ pin, city, onSelect }: PinPickerProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'pin' });
  const { MapView } = useServices();
  const [initialCamera] = useState(() => getHotelCamera(pin, city));
  const [center, setCenter] = useState<Coordinates>(initialCamera);
  return (
    <>
      <View style={styles.map}>
        <MapView isInteractive camera={initialCamera} markers={[]} onCameraChange={setCenter} />
        <View style={styles.overlay}>
          <HotelPin />
        </View>
      </View>
      <View style={styles.footer}>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('hint')}
        </AppText>
        <Button label={t('confirm')} onPress={() => onSelect(center)} />
        {pin && (
          <Button variant="destructiveText" isCompact label={t('remove')} onPress={() => onSelect(null)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  footer: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
