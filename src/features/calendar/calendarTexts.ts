import { type TripSegment } from './lanes';
import { type DayLayout } from './monthLayout';
import { i18n } from '../../i18n/i18n';
import { formatDate } from '../../utils/dateFormats';
import { type DateRange, hasSharedDate } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/text';
import { getOverlapRange, type OverlapIndex } from '../overlaps/overlapIndex';
import { formatVisitTitle } from '../overlaps/overlapTexts';
import { isOwnTrip, type Trip } from '../trips/localTrips';

const MAX_ANNOUNCED_TRIP_COUNT = 5;
const MIN_VISIT_TITLE_COLUMN_COUNT = 4;

const t = i18n.getFixedT(null, 'calendar');

function formatTripSummary(trip: Trip, isVisit: boolean): string {
  if (isVisit) return formatVisitTitle(trip.ownerName, trip.city.name);
  return joinDetails(isOwnTrip(trip) ? i18n.t('you') : getFirstName(trip.ownerName), trip.city.name);
}

/** Returns the most informative label that the segment's width allows. */
export function formatSegmentLabel({ trip, firstColumn, lastColumn }: TripSegment, isVisit: boolean): string {
  if (isOwnTrip(trip)) return trip.city.name;
  const columnCount = lastColumn - firstColumn + 1;
  if (columnCount === 1) return getFirstName(trip.ownerName);
  return formatTripSummary(trip, isVisit && columnCount >= MIN_VISIT_TITLE_COLUMN_COUNT);
}

/** Returns a day's accessible name, such as "Wednesday 5 May 2027, Overlap, You · Paris, Ana · Paris". */
export function formatDayLabel(day: DayLayout, overlapIndex: OverlapIndex, today: string): string {
  const remainingCount = day.trips.length - MAX_ANNOUNCED_TRIP_COUNT;
  const parts = [
    formatDate(day.date, 'full'),
    day.date === today && t('day.today'),
    day.hasOverlap && t('day.overlap'),
    ...day.trips
      .slice(0, MAX_ANNOUNCED_TRIP_COUNT)
      .map((trip) => formatTripSummary(trip, overlapIndex.visitTripIds.has(trip.id))),
    remainingCount > 0 && t('day.moreTrips', { count: remainingCount }),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Counts the `trips` in `range` and their overlaps, as in "7 trips · 1 overlap". */
export function formatTripCounts(trips: Trip[], overlapIndex: OverlapIndex, range: DateRange): string {
  const tripIds = new Set(trips.filter((trip) => hasSharedDate(trip, range)).map(({ id }) => id));
  const overlapCount = overlapIndex.overlaps
    .filter((overlap) => tripIds.has(overlap.tripId) || tripIds.has(overlap.friendTrip.id))
    .filter((overlap) => hasSharedDate(getOverlapRange(overlap), range)).length;
  return joinDetails(
    i18n.t('tripCount', { count: tripIds.size }),
    overlapCount > 0 && t('month.overlapCount', { count: overlapCount }),
  );
}
