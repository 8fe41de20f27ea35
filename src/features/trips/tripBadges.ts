import { isOwnTrip, type Trip } from './localTrips';
import { type BadgeProps } from '../../components/Badge';
import { i18n } from '../../i18n/i18n';
import { formatDateRange } from '../../utils/dateFormats';
import { countDaysBetween, type DateRange } from '../../utils/dates';
import { getOverlapRange, type OverlapIndex } from '../overlaps/overlapIndex';

const t = i18n.getFixedT(null, 'trips', 'badge');

export function getCountdownBadge(trip: DateRange, today: string): BadgeProps {
  if (trip.endDate < today) return { label: t('past'), tone: 'neutral' };
  if (trip.startDate <= today) return { label: t('current'), tone: 'success', icon: 'navigate' };
  return { label: t('startsIn', { count: countDaysBetween(today, trip.startDate) }), tone: 'info' };
}

/** Returns the sync state of the user's trip, or the overlap or visit status of a friend's trip. */
export function getStatusBadge(trip: Trip, overlapIndex: OverlapIndex): BadgeProps | null {
  if (isOwnTrip(trip)) {
    if (trip.syncState === 'stillShared') return { label: t('stillShared'), tone: 'error', icon: 'eye' };
    return trip.syncState ? { label: t('pending'), tone: 'neutral', icon: 'time-outline' } : null;
  }
  const overlap = overlapIndex.overlapsByTripId.get(trip.id)?.[0];
  if (overlap) {
    return {
      label: t('withYou', { dates: formatDateRange(getOverlapRange(overlap)) }),
      tone: 'overlap',
      icon: 'sparkles',
    };
  }
  return overlapIndex.visitTripIds.has(trip.id)
    ? { label: t('inYourCity'), tone: 'overlap', icon: 'home' }
    : null;
}
