import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { useSessionControls } from '../../../sync/AccountContext';
import { type ScreenProps } from '../../../types/navigation';
import { SubmitButton } from '../components/RequestFeedback';
import { useJoinWaitlist } from '../hooks/useEmailRequests';
import { useSignupStore } from '../signupStore';

export function NoAccountScreen({ navigation }: ScreenProps<'NoAccount'>): ReactNode {
  const { t } = useTranslation('auth');
  const isMember = useSessionControls().account !== null;
  const email = useSignupStore((state) => state.identity?.email);
  const joinWaitlist = useJoinWaitlist();
  // The store is reset while this screen is being removed.
  if (email === undefined) return null;
  return (
    <StackScreen isCentered>
      <StatusMessage
        icon="person-add"
        title={t('noAccount.title')}
        message={t(isMember ? 'noAccount.memberMessage' : 'noAccount.message', { email })}
      >
        {!isMember && (
          <>
            <SubmitButton
              label={t('joinWaitlist')}
              request={joinWaitlist}
              onPress={() => joinWaitlist.mutate(email)}
            />
            <Button
              variant="neutral"
              label={t('haveInvite')}
              onPress={() => navigation.navigate('EnterInvite')}
            />
          </>
        )}
        <Button
          variant={isMember ? 'primary' : 'text'}
          label={t('noAccount.useAnotherAddress')}
          onPress={() => navigation.popTo('SignIn')}
        />
      </StatusMessage>
    </StackScreen>
  );
}
