import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Leg } from './legs';
import { addDays, countDaysBetween } from '../../../utils/dates';
import { getDistanceKm } from '../airports/airports';
import type { DateToken } from '../tokens/dates';
import { type DateOptions, resolveDates } from '../tokens/resolveDates';
import type { FlightSegment } from '../types';

const MAX_SPEED_KM_PER_MINUTE = 18;
/** Daylight saving time moves each airport's offset by up to an hour. */
const OFFSET_TOLERANCE_MINUTES = 120;
const ARRIVAL_DAY_OFFSETS = [-1, 0, 1, 2];

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Lists the day offsets that leave enough time for the flight, comparing instants in UTC. */
function listPossibleDayOffsets({ from, to, depTime, arrTime }: Leg): number[] {
  if (!depTime || !arrTime) return ARRIVAL_DAY_OFFSETS;
  const departure = toMinutes(depTime.time) - from.airport.utcOffsetMinutes;
  const arrival = toMinutes(arrTime.time) - to.airport.utcOffsetMinutes;
  const minDuration =
    getDistanceKm(from.airport, to.airport) / MAX_SPEED_KM_PER_MINUTE - OFFSET_TOLERANCE_MINUTES;
  return ARRIVAL_DAY_OFFSETS.filter((offset) => arrival + offset * minutesInDay - departure >= minDuration);
}

function getArrivalDate(leg: Leg, depDate: string, printedDate: string | undefined): string | undefined {
  const offsets = listPossibleDayOffsets(leg);
  const printedOffset = printedDate ? countDaysBetween(depDate, printedDate) : leg.arrTime?.dayOffset;
  const earliestOffset = leg.depTime && leg.arrTime ? offsets[0] : undefined;
  // A single flight lands at the earliest possible time, so a later date beside it is the next flight's.
  const isPrintedOffsetValid =
    offsets.some((value) => value === printedOffset) &&
    !(leg.flight && printedDate && earliestOffset !== undefined);
  const offset = isPrintedOffsetValid ? printedOffset : earliestOffset;
  return offset === undefined ? undefined : addDays(depDate, offset);
}

/** Returns the first date on which `leg` can depart after `previous` has landed. */
function getConnectionDate(previous: FlightSegment | undefined, { from, depTime }: Leg): string | undefined {
  const landingDate = previous?.arrDate ?? previous?.depDate;
  const landingTime = previous?.arrTime ?? previous?.depTime;
  if (!landingDate || !landingTime || !depTime || previous?.arrCityId !== from.airport.cityId)
    return undefined;
  return addDays(landingDate, Number(depTime.time < landingTime));
}

/** Resolves the printed dates of `legs`, and derives those that the text leaves out. */
export function createSegments(
  legs: Leg[],
  documentDates: DateToken[],
  options: DateOptions,
): FlightSegment[] {
  const printedDates = resolveDates(
    legs.flatMap((leg) => [leg.depDate, leg.arrDate]),
    documentDates,
    options,
  );
  const segments: FlightSegment[] = [];
  legs.forEach((leg, index) => {
    const [printedDepDate, printedArrDate] = printedDates.slice(2 * index);
    const depDate = printedDepDate ?? getConnectionDate(segments.at(-1), leg);
    segments.push({
      flightNo: leg.flight?.flightNo,
      depAirport: leg.from.isAirportCertain ? leg.from.airport.code : undefined,
      arrAirport: leg.to.isAirportCertain ? leg.to.airport.code : undefined,
      depCityId: leg.from.airport.cityId,
      arrCityId: leg.to.airport.cityId,
      depDate,
      depTime: leg.depTime?.time,
      arrDate: depDate ? getArrivalDate(leg, depDate, printedArrDate) : printedArrDate,
      arrTime: leg.arrTime?.time,
      boardingTime: leg.boardingTime?.time,
    });
  });
  return segments;
}
