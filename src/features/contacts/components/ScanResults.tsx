import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ContactList } from './ContactList';
import { ScanNotices } from './ScanNotices';
import { ScanProgress } from './ScanProgress';
import { hasStatus } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { useAppTheme } from '../../../theme/theme';
import { InviteButton } from '../../friends/components/InviteButton';
import { useContactInvites } from '../hooks/useContactInvites';
import { useContactScan, useRescanContacts } from '../hooks/useContactScan';

/** The whole screen once the contacts permission is granted: progress, failures and results. */
export function ScanResults({ isAccessLimited }: { isAccessLimited: boolean }): ReactNode {
  const { t } = useTranslation(['contacts', 'common']);
  const { colors } = useAppTheme();
  const { data: scan, isFetching, refetch } = useContactScan(isAccessLimited);
  const rescanContacts = useRescanContacts();
  const invites = useContactInvites();

  function retryScan(): void {
    // Cancelling a running scan would discard matches that already count against the daily limit.
    void refetch({ cancelRefetch: false });
  }

  function renderStatus(content: ReactNode): ReactNode {
    return (
      <StackScreen title={t('title')} isCentered>
        {content}
      </StackScreen>
    );
  }

  const hasResults = scan !== undefined && (scan.checkTimesByHash.size > 0 || scan.matches.length > 0);
  if (isFetching && !hasResults) return renderStatus(<ScanProgress />);
  if (!scan) {
    return renderStatus(
      <StatusMessage
        icon="alert-circle"
        tone="neutral"
        title={t('readFailedTitle')}
        message={t('readFailedMessage')}
      >
        <Button variant="tonal" icon="refresh" label={t('common:retry')} onPress={retryScan} />
      </StatusMessage>,
    );
  }
  if (scan.error && !hasResults && !hasStatus(scan.error, 429)) {
    return renderStatus(<ErrorState error={scan.error} onRetry={retryScan} />);
  }

  const notices = (
    <ScanNotices isAccessLimited={isAccessLimited} matchError={scan.error} onRetry={retryScan} />
  );
  if (scan.contacts.length === 0) {
    return renderStatus(
      <>
        <NoContactsMessage />
        {notices}
      </>,
    );
  }
  const action = isFetching ? (
    <ActivityIndicator aria-label={t('progress.title')} color={colors.link} />
  ) : (
    <IconButton icon="refresh" accessibilityLabel={t('checkAgain')} onPress={rescanContacts} />
  );
  return (
    <StackScreen title={t('title')} isScrollable={false} action={action}>
      <ContactList scan={scan} invites={invites} notices={notices} />
    </StackScreen>
  );
}

function NoContactsMessage(): ReactNode {
  const { t } = useTranslation('contacts');
  return (
    <StatusMessage icon="book" title={t('emptyTitle')} message={t('emptyMessage')}>
      <InviteButton label={t('emptyAction')} />
    </StatusMessage>
  );
}
