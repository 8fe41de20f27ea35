import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type City } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { PickerField } from '../../../components/PickerField';
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatCity, getIataCode } from '../cityNames';
import { CitySearch } from './CitySearch';

const NO_CITIES: City[] = [];

interface CityFieldProps {
  label: string;
  value: City | null;
  /** Suggested before the user types, and searched while offline. */
  knownCities?: City[];
  error?: string;
  onChange: (city: City) => void;
}

export function CityField({
  label,
  value,
  knownCities = NO_CITIES,
  error,
  onChange,
}: CityFieldProps): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'city' });
  const sheet = useDisclosure();
  const iataCode = value && getIataCode(value);

  function selectCity(city: City): void {
    sheet.close();
    onChange(city);
  }

  return (
    <>
      <PickerField
        icon="location-outline"
        label={label}
        placeholder={t('placeholder')}
        valueText={value && formatCity(value)}
        trailing={iataCode && <Badge label={iataCode} />}
        error={error}
        onPress={sheet.open}
      />
      <Sheet isFullHeight isOpen={sheet.isOpen} title={label} onClose={sheet.close}>
        <CitySearch knownCities={knownCities} onSelect={selectCity} />
      </Sheet>
    </>
  );
}
