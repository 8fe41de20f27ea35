import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasStatus } from '../../../api/ApiError';
import { api, unwrapResponse } from '../../../api/client';
import { type Profile } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { useServices } from '../../../services/DeviceServices';
import { useAuthStore } from '../../../stores/authStore';
import { PROFILE_KEY } from '../../../sync/queryKeys';
import { createStylesHook } from '../../../theme/createStylesHook';
import { type ScreenProps } from '../../../types/navigation';
import { hasErrorCode } from '../../../utils/CodedError';
import { EmailField } from '../components/EmailField';
import { ErrorNotice, SubmitButton } from '../components/RequestFeedback';
import { StepHeading } from '../components/StepHeading';
import { useCompleteSignIn } from '../hooks/useCompleteSignIn';
import { useEmailForm } from '../hooks/useEmailForm';
import { useSendCode } from '../hooks/useEmailRequests';
import { useSignupStore } from '../signupStore';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn' });
  const styles = useStyles();
  const { googleSignIn } = useServices();
  const isExpired = useAuthStore((state) => state.isExpired);
  const memberEmail = useQueryClient().getQueryData<Profile>(PROFILE_KEY)?.email;
  const verifiedEmail = useSignupStore((state) => state.identity?.email);
  const completeSignIn = useCompleteSignIn();
  const codeRequest = useSendCode();

  function sendCode(email: string): void {
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
  }

  const form = useEmailForm({
    initialEmail: memberEmail ?? verifiedEmail,
    isPending: codeRequest.isPending,
    onSubmit: sendCode,
  });

  async function signInWithGoogle(): Promise<void> {
    const credential = await googleSignIn.requestCredential();
    if (!credential) return;
    const { idToken, email } = credential;
    try {
      await completeSignIn(await unwrapResponse(api.POST('/auth/google', { body: { idToken } })));
    } catch (error) {
      if (!hasErrorCode(error, 'google_email_unverified')) throw error;
      await form.setValues({ email });
      sendCode(email);
    }
  }

  const googleRequest = useMutation({ mutationFn: signInWithGoogle });

  return (
    <StackScreen
      footer={
        <>
          <SubmitButton label={t('sendCode')} request={codeRequest} onPress={form.handleSubmit} />
          {codeRequest.isError && hasStatus(codeRequest.error, 429) && (
            <Button
              variant="text"
              isCompact
              label={t('haveCode')}
              onPress={() => navigation.navigate('VerifyCode', { email: codeRequest.variables })}
            />
          )}
        </>
      }
    >
      <StepHeading
        title={t(isExpired ? 'expiredTitle' : 'title')}
        message={t(isExpired ? 'expiredMessage' : 'message')}
      />
      <EmailField form={form} autoFocus={form.initialValues.email === ''} />
      {googleSignIn.isConfigured && (
        <>
          <View style={styles.separator}>
            <View style={styles.line} />
            <AppText variant="secondary" color="textSecondary">
              {t('or')}
            </AppText>
            <View style={styles.line} />
          </View>
          <Button
            variant="neutral"
            icon="logo-google"
            label={t('google')}
            isLoading={googleRequest.isPending}
            onPress={googleRequest.mutate}
          />
          <ErrorNotice error={googleRequest.error} />
        </>
      )}
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  line: { flex: 1, height: 1, backgroundColor: colors.inputBorder },
}));
