import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { Skeleton } from '../../../components/Skeleton';
import { StackScreen } from '../../../components/StackScreen';
import { useSessionControls } from '../../../sync/AccountContext';
import { type ScreenProps } from '../../../types/navigation';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { InvalidInvite } from '../components/InvalidInvite';
import { InviteDetails } from '../components/InviteDetails';
import { RedemptionResult } from '../components/RedemptionResult';
import { SubmitButton } from '../components/RequestFeedback';
import { useInvitePreview, useRedeemInvite } from '../hooks/useInvite';
import { useSignupStore } from '../signupStore';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  // A second deep link changes the parameters of the open screen, and must not inherit its state.
  return <InviteContent key={route.params.code} code={route.params.code} />;
}

function InviteContent({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const isMember = useSessionControls().account !== null;
  const { data: invite, error, refetch } = useInvitePreview(code);
  const redemption = useRedeemInvite();

  function acceptInvite(inviteCode: string): void {
    if (isMember) return redemption.mutate(inviteCode);
    useSignupStore.setState({ inviteCode });
    if (useSignupStore.getState().identity) navigation.dispatch(StackActions.popTo('CreateProfile'));
    else navigation.navigate('SignIn');
  }

  if (redemption.data) return <RedemptionResult redemption={redemption.data} />;
  if (invite === null) return <InvalidInvite isMember={isMember} />;
  if (invite === undefined) {
    return <PlaceholderScreen skeleton={<Skeleton shape="card" />} error={error} onRetry={refetch} />;
  }
  return (
    <StackScreen
      footer={
        <SubmitButton
          label={t('invite.accept')}
          request={redemption}
          onPress={() => acceptInvite(invite.code)}
        />
      }
    >
      {isMember && <SyncNotice />}
      <InviteDetails invite={invite} isMember={isMember} />
    </StackScreen>
  );
}
