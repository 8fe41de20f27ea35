import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PermissionDeniedScreen } from '../../../components/PermissionDeniedScreen';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/DeviceServices';
import { ContactsExplanation } from '../components/ContactsExplanation';
import { ScanResults } from '../components/ScanResults';

export function FindContactsScreen(): ReactNode {
  const { t } = useTranslation('contacts');
  const { contactReader } = useServices();
  const { status, requestPermission } = usePermission('contacts', contactReader);

  switch (status) {
    case undefined:
      return (
        <StackScreen title={t('title')}>
          <Skeleton shape="row" />
        </StackScreen>
      );
    case 'undetermined':
      return (
        <StackScreen
          title={t('title')}
          footer={<Button label={t('permission.continue')} onPress={requestPermission} />}
        >
          <ContactsExplanation />
        </StackScreen>
      );
    case 'denied':
      return (
        <PermissionDeniedScreen
          screenTitle={t('title')}
          title={t('permission.deniedTitle')}
          message={t('permission.deniedMessage')}
        />
      );
    case 'granted':
    case 'limited':
      return <ScanResults isAccessLimited={status === 'limited'} />;
  }
}
