import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../../../api/ApiError';
import { Notice } from '../../../components/Notice';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';

interface ScanNoticesProps {
  isAccessLimited: boolean;
  matchError: unknown;
  onRetry: () => void;
}

/** The reasons why a scan's result may be incomplete. */
export function ScanNotices({ isAccessLimited, matchError, onRetry }: ScanNoticesProps): ReactNode {
  const { t } = useTranslation('contacts');
  const openSettings = useOpenSettings();
  const isRateLimited = hasStatus(matchError, 429);
  return (
    <>
      <SyncNotice />
      {isAccessLimited && (
        <Notice tone="info" icon="options-outline" message={t('permission.limited')} onPress={openSettings} />
      )}
      {isRateLimited && <Notice tone="error" icon="hourglass-outline" message={t('dailyLimit')} />}
      {matchError !== undefined && !isRateLimited && (
        <Notice tone="error" icon="alert-circle-outline" message={t('incomplete')} onPress={onRetry} />
      )}
    </>
  );
}
