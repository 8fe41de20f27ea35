import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Schemas } from '../../../api/types';
import { confirmAction } from '../../../components/dialogs';
import { showError, showSuccess } from '../../../components/messages';
import { useSessionControls } from '../../../sync/AccountContext';
import { describeRedemption, redeemInvite } from '../redemption';
import { resetSignup, useSignupStore } from '../signupStore';

type SignedIn = Schemas['SignedIn'];
type SignupRequired = Schemas['SignupRequired'];

/** Returns the function that acts on the server's response to a correct e-mail code or Google token. */
export function useCompleteSignIn(): (result: SignedIn | SignupRequired) => Promise<void> {
  const { t } = useTranslation('auth', { keyPrefix: 'switchAccount' });
  const navigation = useNavigation();
  const { account, signIn, signOut } = useSessionControls();

  function continueSignup(identity: SignupRequired): void {
    useSignupStore.setState({ identity });
    // popTo returns to a form that is already open, and otherwise replaces the current screen.
    navigation.dispatch(
      StackActions.popTo(useSignupStore.getState().inviteCode ? 'CreateProfile' : 'NoAccount'),
    );
  }

  async function startSession(signedIn: SignedIn): Promise<void> {
    const { inviteCode } = useSignupStore.getState();
    if (inviteCode) {
      // Redeeming first puts the inviter's trips in the account's first responses.
      await redeemInvite(inviteCode, { Authorization: `Bearer ${signedIn.token}` }).then(
        (redemption) => showSuccess(describeRedemption(redemption).title),
        showError,
      );
    }
    await signIn(signedIn);
    resetSignup();
  }

  async function switchAccount(signedIn: SignedIn): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'swap-horizontal',
      title: t('title'),
      message: t('message', { email: signedIn.user.email }),
      confirmLabel: t('confirm'),
    });
    if (!isConfirmed) return navigation.dispatch(StackActions.popTo('SignIn'));
    await signOut();
    await signIn(signedIn);
  }

  return async function completeSignIn(result) {
    if ('signupToken' in result) return continueSignup(result);
    if (!account) return startSession(result);
    if (account.userId !== result.user.id) return switchAccount(result);
    await signIn(result);
    navigation.dispatch(StackActions.popToTop());
  };
}
