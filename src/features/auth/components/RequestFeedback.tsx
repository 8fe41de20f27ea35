import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getErrorText } from '../../../i18n/getErrorText';

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <Notice
      tone="error"
      icon={hasStatus(error, null) ? 'cloud-offline' : 'alert-circle'}
      message={getErrorText(error)}
    />
  );
}

interface SubmitButtonProps {
  label: string;
  request: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** Shows the progress and error of `request`, and reads "Retry" after the server was unreachable. */
export function SubmitButton({ label, request, onPress }: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={request.error} />
      <Button
        label={hasStatus(request.error, null) ? t('retry') : label}
        isLoading={request.isPending}
        onPress={onPress}
      />
    </>
  );
}
