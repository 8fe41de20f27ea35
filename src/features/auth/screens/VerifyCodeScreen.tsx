import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { api, unwrapResponse } from '../../../api/client';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { showError, showSuccess } from '../../../components/messages';
import { Notice } from '../../../components/Notice';
import { StackScreen } from '../../../components/StackScreen';
import { type ScreenProps } from '../../../types/navigation';
import { CodeInput } from '../components/CodeInput';
import { ErrorNotice } from '../components/RequestFeedback';
import { StepHeading } from '../components/StepHeading';
import { useCompleteSignIn } from '../hooks/useCompleteSignIn';
import { useCountdown } from '../hooks/useCountdown';
import { useSendCode } from '../hooks/useEmailRequests';
import { SIGN_IN_CODE_LENGTH } from '../signInCode';

const RESEND_DELAY_SECONDS = 30;

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const [enteredCode, setEnteredCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const completeSignIn = useCompleteSignIn();
  const codeRequest = useSendCode();
  const verification = useMutation({
    mutationFn: (code: string) =>
      unwrapResponse(api.POST('/auth/verify', { body: { email, code } })).then(completeSignIn),
  });
  const canRetry = verification.error instanceof ApiError && verification.error.isTransient;

  function changeCode(code: string): void {
    // Disabling the input during the request would close the keyboard.
    if (verification.isPending || code === enteredCode) return;
    setEnteredCode(code);
    if (code.length === SIGN_IN_CODE_LENGTH) verification.mutate(code);
    else verification.reset();
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        changeCode('');
        restartCountdown();
        showSuccess(t('verifyCode.resent'));
      },
      onError: showError,
    });
  }

  return (
    <StackScreen>
      <StepHeading title={t('verifyCode.title')} message={t('verifyCode.message', { email })} />
      <CodeInput code={enteredCode} isInvalid={verification.isError && !canRetry} onChange={changeCode} />
      {verification.isPending && (
        <Notice tone="info" icon="hourglass-outline" message={t('verifyCode.checking')} />
      )}
      <ErrorNotice error={verification.error} />
      {canRetry && <Button label={t('common:retry')} onPress={() => verification.mutate(enteredCode)} />}
      {remainingSeconds > 0 ? (
        <AppText variant="secondary" color="textSecondary" isCentered style={{ paddingVertical: 8 }}>
          {t('verifyCode.resendCountdown', { count: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('verifyCode.resend')}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
      )}
    </StackScreen>
  );
}
