import { type SharedTrip } from '../../api/types';
import { formatDateRange } from '../../utils/dateFormats';
import { compareStartDates, type DateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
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

export function formatBannerItem(item: BannerItem): { title: string; subtitle: string } {
  const { ownerName, city, title } = item.friendTrip;
  return item.kind === 'overlap'
    ? { title: formatOverlapTitle(ownerName, city.name), subtitle: formatSharedDates(item) }
    : { title: formatVisitTitle(ownerName, city.name), subtitle: joinDetails(formatDateRange(item), title) };
}
