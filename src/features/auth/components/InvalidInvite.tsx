import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WaitlistForm } from './WaitlistForm';
import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';

/** A whole screen. It includes the waitlist form unless `isMember` is true. */
export function InvalidInvite({ isMember }: { isMember: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const previousRouteName = useNavigationState((state) => state.routes.at(-2)?.name);

  // popTo could reach an earlier EnterInvite screen and remove a filled CreateProfile form above it.
  function enterAnotherInvite(): void {
    if (previousRouteName === 'EnterInvite') navigation.goBack();
    else navigation.dispatch(StackActions.replace('EnterInvite'));
  }

  if (isMember) {
    return (
      <StackScreen isCentered>
        <StatusMessage
          icon="ticket"
          tone="neutral"
          title={t('invalidInvite.title')}
          message={t('invalidInvite.memberMessage')}
        >
          <Button label={t('enterAnotherInvite')} onPress={enterAnotherInvite} />
        </StatusMessage>
      </StackScreen>
    );
  }
  return (
    <WaitlistForm
      heading={
        <StatusMessage
          icon="ticket"
          tone="neutral"
          title={t('invalidInvite.title')}
          message={t('invalidInvite.guestMessage')}
        />
      }
      footer={
        <Button variant="text" isCompact label={t('enterAnotherInvite')} onPress={enterAnotherInvite} />
      }
    />
  );
}
