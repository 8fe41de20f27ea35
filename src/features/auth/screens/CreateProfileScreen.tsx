import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '../../../api/client';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { StackScreen } from '../../../components/StackScreen';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { requestMapFocus } from '../../../stores/mapFocusStore';
import { useSessionControls } from '../../../sync/AccountContext';
import { type ScreenProps } from '../../../types/navigation';
import { hasErrorCode } from '../../../utils/CodedError';
import { DiscoverableSwitch } from '../../profile/components/DiscoverableSwitch';
import { HomeCityField, NameField } from '../../profile/components/ProfileFields';
import {
  createProfileFormValues,
  parseProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from '../../profile/profileForm';
import { SubmitButton } from '../components/RequestFeedback';
import { StepHeading } from '../components/StepHeading';
import { resetSignup, useSignupStore } from '../signupStore';

export function CreateProfileScreen({ navigation }: ScreenProps<'CreateProfile'>): ReactNode {
  const { t } = useTranslation('auth');
  const isFocused = useIsFocused();
  const { signIn } = useSessionControls();
  const { identity, inviteCode } = useSignupStore();
  const [isDiscoverable, setIsDiscoverable] = useState(true);

  async function createAccount(values: ProfileFormValues): Promise<void> {
    if (!identity || !inviteCode) throw new Error('Sign-up requires identity and inviteCode');
    const { displayName, homeCityId } = parseProfileFormValues(values);
    const body = { signupToken: identity.signupToken, inviteCode, displayName, homeCityId, isDiscoverable };
    const signedIn = await unwrapResponse(api.POST('/auth/signup', { body }));
    requestMapFocus({ kind: 'allUpcoming' });
    await signIn(signedIn);
    resetSignup();
  }

  const signup = useMutation({ mutationFn: createAccount });
  const form = useFormik({
    initialValues: createProfileFormValues({ displayName: identity?.displayName ?? '' }),
    validationSchema: profileFormSchema,
    onSubmit: (values) => signup.mutate(values),
  });
  useDiscardPrompt(isFocused && form.dirty && !signup.isPending);
  // The form stays mounted while the user replaces the invite or the token, which makes the error obsolete.
  useFocusEffect(signup.reset);

  function renderFooter(): ReactNode {
    if (hasErrorCode(signup.error, 'invite_invalid')) {
      return (
        <>
          <Notice tone="error" icon="alert-circle" message={t('createProfile.inviteLost')} />
          <Button label={t('enterAnotherInvite')} onPress={() => navigation.push('EnterInvite')} />
          <Button
            variant="text"
            isCompact
            label={t('joinWaitlist')}
            onPress={() => navigation.push('Waitlist')}
          />
        </>
      );
    }
    if (hasErrorCode(signup.error, 'signup_token_invalid', 'account_exists')) {
      return (
        <SubmitButton
          label={t('createProfile.verifyAgain')}
          request={signup}
          onPress={() => navigation.push('SignIn')}
        />
      );
    }
    return <SubmitButton label={t('createProfile.submit')} request={signup} onPress={form.handleSubmit} />;
  }

  return (
    <StackScreen footer={renderFooter()}>
      <StepHeading title={t('createProfile.title')} message={t('createProfile.message')} />
      <NameField form={form} />
      <HomeCityField form={form} />
      <Group>
        <DiscoverableSwitch isOn={isDiscoverable} onChange={setIsDiscoverable} />
        <ListRow
          leading={<IconTile icon="mail-outline" />}
          title={t('email.label')}
          subtitle={identity?.email}
          onPress={() => navigation.push('SignIn')}
        />
      </Group>
    </StackScreen>
  );
}
