import { includesDate } from '../../utils/dates';
import { type Trip } from '../trips/localTrips';

export const LANE_COUNT = 3;

/** Consecutive days of a trip in one lane of one week. Both columns are included. */
export interface TripSegment {
  trip: Trip;
  firstColumn: number;
  lastColumn: number;
  hasTripStart: boolean;
  hasTripEnd: boolean;
}

/** The trip that occupies each date. */
type Lane = Map<string, Trip>;

/** Returns the segments of each lane in use. Earlier `trips` have priority. */
export function assignLanes(trips: Trip[], weekDates: string[]): TripSegment[][] {
  const lanes = Array.from({ length: LANE_COUNT }, (): Lane => new Map());
  for (const trip of trips) {
    const dates = weekDates.filter((date) => includesDate(trip, date));
    let currentLane = lanes.find((lane) => dates.every((date) => !lane.has(date)));
    // A trip that fits no lane as a whole occupies the free dates of any lane, so that no day shows "+N" below an empty lane.
    for (const date of dates) {
      if (!currentLane || currentLane.has(date)) currentLane = lanes.find((lane) => !lane.has(date));
      currentLane?.set(date, trip);
    }
  }
  return lanes.filter((lane) => lane.size > 0).map((lane) => listSegments(lane, weekDates));
}

function listSegments(lane: Lane, weekDates: string[]): TripSegment[] {
  const segments: TripSegment[] = [];
  weekDates.forEach((date, column) => {
    const trip = lane.get(date);
    if (!trip) return;
    const end = { lastColumn: column, hasTripEnd: date === trip.endDate };
    const previous = segments.at(-1);
    if (previous?.trip === trip && previous.lastColumn === column - 1) Object.assign(previous, end);
    else segments.push({ trip, firstColumn: column, hasTripStart: date === trip.startDate, ...end });
  });
  return segments;
}
