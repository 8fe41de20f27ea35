import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { i18n } from './i18n';

const UNITS = [
  { name: 'days', durationMs: millisecondsInDay },
  { name: 'hours', durationMs: millisecondsInHour },
  { name: 'minutes', durationMs: millisecondsInMinute },
] as const;

/** Hermes has no Intl.RelativeTimeFormat. A `timestampMs` after `nowMs` (clock skew) gives "just now". */
export function formatTimeAgo(timestampMs: number, nowMs: number): string {
  const elapsedMs = nowMs - timestampMs;
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  if (!unit) return i18n.t('timeAgo.now', { ns: 'notifications' });
  const count = Math.floor(elapsedMs / unit.durationMs);
  return i18n.t(`timeAgo.${unit.name}`, { ns: 'notifications', count });
}
