import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '../../../components/UnavailableScreen';
import { getErrorCodeText } from '../../../i18n/getErrorText';

/** The whole screen when its document no longer exists. */
export function MissingDocument(): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'missing' });
  return (
    <UnavailableScreen icon="document" title={t('title')} message={getErrorCodeText('document_not_found')} />
  );
}
