import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

export function EarlierTripsNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation('calendar');
  return <Notice icon="refresh" message={t('earlierTripsFailed')} onPress={onRetry} />;
}
