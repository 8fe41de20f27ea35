import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StatusMessage } from '../../../components/StatusMessage';

export function NoTripsMessage(): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  return (
    <StatusMessage icon="airplane" title={t('title')} message={t('message')}>
      <Button icon="add" label={t('action')} onPress={() => navigation.navigate('AddTrip')} />
    </StatusMessage>
  );
}
