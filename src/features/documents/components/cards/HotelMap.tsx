import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type City, type Schemas } from '../../../../api/types';
import { AppText } from '../../../../components/AppText';
import { showError } from '../../../../components/messages';
import { Touchable } from '../../../../components/Touchable';
import { useServices } from '../../../../services/DeviceServices';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radii, shadows } from '../../../../theme/metrics';
import { formatCity } from '../../../cities/cityNames';
import { findHotelPin, getHotelCamera } from '../../hotelLocation';
import { HotelPin } from '../HotelPin';

export function HotelMap({ fields, city }: { fields: Schemas['HotelFields']; city: City }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const { MapView, system } = useServices();
  const styles = useStyles();
  const pin = useMemo(() => findHotelPin(fields), [fields]);
  const camera = useMemo(() => getHotelCamera(pin, city), [pin, city]);
  const { lat, lng } = camera;
  const query = fields.address || fields.name || (pin ? `${lat},${lng}` : formatCity(city));
  const marker = {
    key: pin ? 'pin' : 'area',
    lat,
    lng,
    accessibilityLabel: query,
    content: <HotelPin isApproximate={!pin} />,
  };
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.map}>
        <MapView isInteractive={false} camera={camera} markers={[marker]} />
      </View>
      {!pin && (
        <View style={[styles.chip, styles.approximateChip]}>
          <AppText variant="chip" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {t('approximate')}
          </AppText>
        </View>
      )}
      <Touchable
        aria-label={t('openMaps')}
        onPress={() => system.openMaps(query, { lat, lng }).catch(showError)}
        style={styles.button}
      >
        <View style={styles.chip}>
          <AppText variant="chip" color="link" maxFontSizeMultiplier={1.5}>
            {t('openMaps')}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: 132,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.input,
  },
  map: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  button: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  chip: {
    margin: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.small,
  },
  approximateChip: { position: 'absolute' },
}));
