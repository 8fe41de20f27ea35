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
  /** The most urgent line comes first. */
  lines: string[];
}

function describeConnection({ connection, updatedAt }: SyncStatus, nowMs: number): string | false {
  if (connection === 'online') return false;
  const text = t(`connection.${connection}`);
  return updatedAt === 0
    ? text
    : `${text} · ${t('lastUpdated', { timeAgo: formatTimeAgo(updatedAt, nowMs) })}`;
}

export function describeSyncStatus(status: SyncStatus, nowMs: number): StatusDescription {
  const { connection, isExpired, waitingCount, refusedCount } = status;
  const lines = [
    isExpired && `${t('expired')} · ${t('signInAgain')}`,
    refusedCount > 0 && t('refusedCount', { count: refusedCount }),
    describeConnection(status, nowMs),
    waitingCount > 0 && t('waitingCount', { count: waitingCount }),
  ].filter((line) => line !== false);
  if (isExpired) return { tone: 'info', icon: 'log-in-outline', lines };
  if (refusedCount > 0) return { tone: 'error', icon: 'alert-circle', lines };
  return { tone: 'neutral', icon: CONNECTION_ICONS[connection], lines };
}
