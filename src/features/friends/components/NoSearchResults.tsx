import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '../../../components/StatusMessage';

export function NoSearchResults(): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'search' });
  return (
    <StatusMessage icon="search" tone="neutral" title={t('noMatchTitle')} message={t('noMatchMessage')} />
  );
}
