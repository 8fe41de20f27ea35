import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { type TripResult } from '../hooks/useTrip';

/** The whole screen while a trip is loading, failed to load, or is gone. */
export function TripPlaceholder({ result }: { result: TripResult }): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  return (
    <StackScreen isCentered={result.status !== 'loading'}>
      {result.status === 'loading' && <Skeleton shape="card" />}
      {result.status === 'error' && <ErrorState error={result.error} onRetry={result.refetch} />}
      {result.status === 'unavailable' && (
        <StatusMessage icon="eye-off" tone="neutral" title={t('unavailableTitle')} message={t('unavailable')}>
          <Button label={t('goBack')} onPress={navigation.goBack} />
        </StatusMessage>
      )}
    </StackScreen>
  );
}
