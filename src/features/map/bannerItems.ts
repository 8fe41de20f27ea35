import { type SharedTrip } from '../../api/types';
import { i18n } from '../../i18n/i18n';
import { formatDateRange } from '../../utils/dateFormats';
import { compareStartDates, type DateRange } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/text';
import { getOverlapRange, type OverlapIndex } from '../overlaps/overlapIndex';
import { formatOverlapTitle, formatSharedDates, formatVisitTitle } from '../overlaps/overlapTexts';

/** The dates on which the user and a friend are in the same city. */
export interface BannerItem extends DateRange {
  kind: 'overlap' | 'visit';
  friendTrip: SharedTrip;
  /** The trip that the item opens: the user's for an overlap, the friend's for a visit. */
  tripId: string;
}

/** Returns the overlaps and the home-city visits, soonest first. */
export function listBannerItems({ overlaps, visits }: OverlapIndex): BannerItem[] {
  const overlapItems = overlaps.map((overlap): BannerItem => ({
    kind: 'overlap',
    friendTrip: overlap.friendTrip,
    tripId: overlap.tripId,
    ...getOverlapRange(overlap),
  }));
  const visitItems = visits.map((trip): BannerItem => ({
    kind: 'visit',
    friendTrip: trip,
    tripId: trip.id,
    startDate: trip.startDate,
    endDate: trip.endDate,
  }));
  return [...overlapItems, ...visitItems].sort(compareStartDates);
}

export function formatBannerItem(item: BannerItem, today: string): { title: string; subtitle: string } {
  const { ownerName, city } = item.friendTrip;
  if (item.kind === 'overlap') {
    return { title: formatOverlapTitle(ownerName, city.name), subtitle: formatSharedDates(item) };
  }
  const title =
    item.startDate > today
      ? formatVisitTitle(ownerName, city.name)
      : i18n.t('banner.currentVisit', { ns: 'map', name: getFirstName(ownerName), city: city.name });
  return { title, subtitle: joinDetails(formatDateRange(item), item.friendTrip.title) };
}
