import { assignLanes, LANE_COUNT, type TripSegment } from './lanes';
import { listWeekDates, listWeeks } from './months';
import { type DateRange, hasSharedDate, includesDate } from '../../utils/dates';
import { getOverlapRange, type OverlapIndex } from '../overlaps/overlapIndex';
import { isOwnTrip, type Trip } from '../trips/localTrips';

export interface DayLayout {
  date: string;
  /** In order of priority, with or without a lane. */
  trips: Trip[];
  /** The number of `trips` that have no lane. */
  hiddenCount: number;
  hasOverlap: boolean;
}

export interface WeekLayout {
  days: DayLayout[];
  /** The lanes in use, from the top. */
  lanes: TripSegment[][];
}

export function buildMonthLayout(
  gridRange: DateRange,
  trips: Trip[],
  overlapIndex: OverlapIndex,
): WeekLayout[] {
  return listWeeks(gridRange).map((week) => buildWeekLayout(week, trips, overlapIndex));
}

function getPriorityRank(trip: Trip, overlapIndex: OverlapIndex): number {
  if (isOwnTrip(trip)) return 0;
  if (overlapIndex.overlapsByTripId.has(trip.id)) return 1;
  return overlapIndex.visitTripIds.has(trip.id) ? 2 : 3;
}

/** Within a rank, the trips with the most days in the week come first, because their bars have room for a label. */
function sortByPriority(trips: Trip[], weekDates: string[], overlapIndex: OverlapIndex): Trip[] {
  return trips
    .map((trip) => ({
      trip,
      rank: getPriorityRank(trip, overlapIndex),
      dayCount: weekDates.filter((date) => includesDate(trip, date)).length,
    }))
    .sort((first, second) => first.rank - second.rank || second.dayCount - first.dayCount)
    .map(({ trip }) => trip);
}

function buildWeekLayout(week: DateRange, monthTrips: Trip[], overlapIndex: OverlapIndex): WeekLayout {
  const dates = listWeekDates(week.startDate);
  const weekTrips = monthTrips.filter((trip) => hasSharedDate(trip, week));
  const sortedTrips = sortByPriority(weekTrips, dates, overlapIndex);
  const overlapRanges = weekTrips
    .flatMap((trip) => overlapIndex.overlapsByTripId.get(trip.id) ?? [])
    .map(getOverlapRange);

  const days = dates.map((date) => {
    const trips = sortedTrips.filter((trip) => includesDate(trip, date));
    return {
      date,
      trips,
      hiddenCount: Math.max(trips.length - LANE_COUNT, 0),
      hasOverlap: overlapRanges.some((range) => includesDate(range, date)),
    };
  });
  return { days, lanes: assignLanes(sortedTrips, dates) };
}
