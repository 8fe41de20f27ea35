import { type SyncStatus } from './hooks/useSyncStatus';
import { type IconName } from '../../components/Icon';
import { formatTimeAgo } from '../../i18n/formatTimeAgo';
import { i18n } from '../../i18n/i18n';
import { type Tone } from '../../theme/tones';
import { joinDetails, joinLines } from '../../utils/text';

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

/** Describes the two highest-priority conditions, one per line. The sheet has the rest. */
export function describeSyncStatus(status: SyncStatus, nowMs: number): StatusDescription {
  const { connection, isExpired, updatedAt, pendingCount, rejectedCount } = status;
  const updateText = updatedAt > 0 && t('lastUpdated', { timeAgo: formatTimeAgo(updatedAt, nowMs) });
  const connectionText = connection !== 'online' && joinDetails(t(`connection.${connection}`), updateText);
  const pendingText = pendingCount > 0 && t('pendingCount', { count: pendingCount });

  if (isExpired) {
    const message = joinLines(t('expired'), pendingText || connectionText || updateText);
    return { tone: 'info', icon: 'log-in-outline', message };
  }
  if (rejectedCount > 0) {
    const message = joinLines(t('rejectedCount', { count: rejectedCount }), connectionText || pendingText);
    return { tone: 'error', icon: 'alert-circle', message };
  }
  const message = joinLines(connectionText, pendingText);
  return { tone: 'neutral', icon: CONNECTION_ICONS[connection], message };
}
