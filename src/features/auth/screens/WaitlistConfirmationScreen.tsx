import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { type ScreenProps } from '../../../types/navigation';

export function WaitlistConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'WaitlistConfirmation'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <StackScreen isCentered>
      <StatusMessage
        icon="checkmark-circle"
        tone="success"
        title={t('waitlist.confirmationTitle')}
        message={t('waitlist.confirmationMessage', { email: route.params.email })}
      >
        <Button label={t('common:done')} onPress={navigation.popToTop} />
        <Button variant="text" label={t('haveInvite')} onPress={() => navigation.replace('EnterInvite')} />
      </StatusMessage>
    </StackScreen>
  );
}
