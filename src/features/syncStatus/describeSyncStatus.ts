import { type SyncStatus } from './hooks/useSyncStatus';
import { type IconName } from '../../components/Icon';
import { formatTimeAgo } from '../../i18n/formatTimeAgo';
import { i18n } from '../../i18n/i18n';
import { type Tone } from '../../theme/tones';

const t = i18n.getFixedT(null, 'sync');

const CONNECTION_ICONS = {
  online: 'sync-outline',
  slow: 'hourglass-outline',
  unreachable: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
} satisfies Record<SyncStatus['connection'], IconName>;

interface StatusDescription {
  tone: Tone;
  icon: IconName;
  message: string;
}

function joinTexts(separator: string, ...texts: (string | false)[]): string {
  return texts.filter(Boolean).join(separator);
}

/** Describes the two most urgent facts, one per line. The sheet has the rest. */
export function describeSyncStatus(status: SyncStatus, nowMs: number): StatusDescription {
  const { connection, isExpired, updatedAt, waitingCount, refusedCount } = status;
  const updateText = updatedAt > 0 && t('lastUpdated', { timeAgo: formatTimeAgo(updatedAt, nowMs) });
  const connectionText =
    connection !== 'online' && joinTexts(' · ', t(`connection.${connection}`), updateText);
  const waitingText = waitingCount > 0 && t('waitingCount', { count: waitingCount });

  if (isExpired) {
    const message = joinTexts('\n', t('expired'), waitingText || connectionText || updateText);
    return { tone: 'info', icon: 'log-in-outline', message };
  }
  if (refusedCount > 0) {
    const message = joinTexts(
      '\n',
      t('refusedCount', { count: refusedCount }),
      connectionText || waitingText,
    );
    return { tone: 'error', icon: 'alert-circle', message };
  }
  const message = joinTexts('\n', connectionText, waitingText);
  return { tone: 'neutral', icon: CONNECTION_ICONS[connection], message };
}
