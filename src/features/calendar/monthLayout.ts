import { DAYS_IN_WEEK, listWeekDates, listWeeks } from './months';
import { type DateRange, hasSharedDate } from '../../utils/dates';
import { getOverlapRange, type OverlapIndex } from '../overlaps/overlapIndex';
import { isOwnTrip, type Trip } from '../trips/localTrips';

export const LANE_COUNT = 3;

/** The part of a trip that lies in one week. Both columns are included. */
export interface TripSegment {
  trip: Trip;
  firstColumn: number;
  lastColumn: number;
  hasTripStart: boolean;
  hasTripEnd: boolean;
}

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

/** Assigns lanes in order of priority. Trips of equal priority keep the order of `trips`. */
export function buildMonthLayout(
  gridRange: DateRange,
  trips: Trip[],
  overlapIndex: OverlapIndex,
): WeekLayout[] {
  const rankedTrips = trips
    .map((trip) => ({ trip, rank: getPriorityRank(trip, overlapIndex) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ trip }) => trip);
  return listWeeks(gridRange).map((week) => buildWeekLayout(week, rankedTrips, overlapIndex));
}

function getPriorityRank(trip: Trip, overlapIndex: OverlapIndex): number {
  if (isOwnTrip(trip)) return 0;
  if (overlapIndex.overlapsByTripId.has(trip.id)) return 1;
  return overlapIndex.visitTripIds.has(trip.id) ? 2 : 3;
}

function buildWeekLayout(week: DateRange, rankedTrips: Trip[], overlapIndex: OverlapIndex): WeekLayout {
  const dates = listWeekDates(week.startDate);
  const weekTrips = rankedTrips.filter((trip) => hasSharedDate(trip, week));
  const lanes = assignLanes(weekTrips.map((trip) => createSegment(trip, dates)));
  const overlapRanges = weekTrips
    .flatMap((trip) => overlapIndex.overlapsByTripId.get(trip.id) ?? [])
    .map(getOverlapRange);

  const days = dates.map((date) => {
    const includesDate = (range: DateRange): boolean => range.startDate <= date && date <= range.endDate;
    const trips = weekTrips.filter(includesDate);
    const visibleCount = lanes.filter((lane) => lane.some(({ trip }) => includesDate(trip))).length;
    return {
      date,
      trips,
      hiddenCount: trips.length - visibleCount,
      hasOverlap: overlapRanges.some(includesDate),
    };
  });
  return { days, lanes };
}

function createSegment(trip: Trip, weekDates: string[]): TripSegment {
  const startIndex = weekDates.indexOf(trip.startDate);
  const endIndex = weekDates.indexOf(trip.endDate);
  const hasTripStart = startIndex !== -1;
  const hasTripEnd = endIndex !== -1;
  return {
    trip,
    firstColumn: hasTripStart ? startIndex : 0,
    lastColumn: hasTripEnd ? endIndex : DAYS_IN_WEEK - 1,
    hasTripStart,
    hasTripEnd,
  };
}

/** Puts each segment in the first lane with room for it, and drops it if there is none. */
function assignLanes(segments: TripSegment[]): TripSegment[][] {
  const lanes: TripSegment[][] = [];
  for (const segment of segments) {
    const freeLane = lanes.find((lane) =>
      lane.every((other) => other.lastColumn < segment.firstColumn || segment.lastColumn < other.firstColumn),
    );
    if (freeLane) freeLane.push(segment);
    else if (lanes.length < LANE_COUNT) lanes.push([segment]);
  }
  return lanes;
}
