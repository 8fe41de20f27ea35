import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';
import { hasStatus } from '../api/ApiError';
import { getErrorText } from '../i18n/getErrorText';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isUnreachable = hasStatus(error, null);
  return (
    <StatusMessage
      icon={isUnreachable ? 'cloud-offline' : 'alert-circle'}
      tone="neutral"
      title={t(isUnreachable ? 'noConnection' : 'loadFailed')}
      message={getErrorText(error)}
    >
      <Button variant="tonal" icon="refresh" label={t('retry')} onPress={onRetry} />
    </StatusMessage>
  );
}
