import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { getErrorCodeText } from '../../../i18n/getErrorText';

/** The whole screen when its document no longer exists. */
export function MissingDocument(): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'missing' });
  const navigation = useNavigation();
  return (
    <StackScreen isCentered>
      <StatusMessage
        icon="document"
        tone="neutral"
        title={t('title')}
        message={getErrorCodeText('document_not_found')}
      >
        <Button label={t('goBack')} onPress={navigation.goBack} />
      </StatusMessage>
    </StackScreen>
  );
}
