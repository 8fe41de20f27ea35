import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '../../../components/UnavailableScreen';
import { getErrorCodeText } from '../../../i18n/getErrorText';

/** The whole screen when its trip was deleted or is no longer shared with the user. */
export function MissingTrip(): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'detail' });
  return (
    <UnavailableScreen
      icon="eye-off"
      title={t('unavailableTitle')}
      message={getErrorCodeText('trip_not_found')}
    />
  );
}
