import { type Notification } from './hooks/useNotifications';
import { i18n } from '../../i18n/i18n';
import { formatDateRange } from '../../utils/dateFormats';
import { formatOverlapTitle, formatSharedDates, formatVisitTitle } from '../overlaps/overlapTexts';

const t = i18n.getFixedT(null, 'notifications');

export function formatNotification(notification: Notification): { title: string; detail: string } {
  const { kind, actorName, city, fromDate, toDate } = notification;
  if (kind === 'friend_request' || kind === 'friend_added') {
    return { title: t(`${kind}.title`, { name: actorName }), detail: t(`${kind}.detail`) };
  }
  if (!city || !fromDate || !toDate) {
    throw new Error(`A notification of kind=${kind} requires city, fromDate and toDate`);
  }
  const range = { startDate: fromDate, endDate: toDate };
  return kind === 'overlap'
    ? { title: formatOverlapTitle(actorName, city.name), detail: formatSharedDates(range) }
    : { title: formatVisitTitle(actorName, city.name), detail: formatDateRange(range) };
}
