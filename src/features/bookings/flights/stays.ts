import { minutesInDay } from 'date-fns/constants';

import { toMinutes } from './schedule';
import { countDaysBetween } from '../../../utils/dates';
import { findAirportCity } from '../airports/airports';
import type { FlightSegment, Stay } from '../types';

function getArrivalDate(segment: FlightSegment): string | undefined {
  return segment.arrDate ?? segment.depDate;
}

function isUnder24Hours(arrival: FlightSegment, departure: FlightSegment): boolean {
  const arrivalDate = getArrivalDate(arrival);
  if (!arrivalDate || !departure.depDate) return arrival.arrCityId === departure.depCityId;
  const dayCount = countDaysBetween(arrivalDate, departure.depDate);
  const arrivalTime = arrival.arrTime ?? arrival.depTime ?? arrival.boardingTime;
  const departureTime = departure.depTime ?? departure.boardingTime;
  if (!arrivalTime || !departureTime) return dayCount <= 0;
  return dayCount * minutesInDay + toMinutes(departureTime) - toMinutes(arrivalTime) < minutesInDay;
}

/** Returns whether the last flight ends in the first one's city, or re-enters its country. */
function returnsHome(originId: string, finalId: string, stays: Stay[]): boolean {
  const isInHomeCountry = (cityId: string): boolean =>
    findAirportCity(cityId)?.countryCode === findAirportCity(originId)?.countryCode;
  if (stays.length === 0) return finalId === originId;
  return (
    finalId === originId || (isInHomeCountry(finalId) && !stays.some(({ cityId }) => isInHomeCountry(cityId)))
  );
}

/** Returns the destinations of an itinerary. A stop under 24 hours is one only where the route turns back. */
export function findStays(segments: FlightSegment[]): Stay[] {
  const originId = segments[0]?.depCityId ?? '';
  const stays: Stay[] = [];
  const journeyCityIds = new Set<string>();
  segments.forEach((segment, index) => {
    const next = segments[index + 1];
    journeyCityIds.add(segment.depCityId);
    if (next && isUnder24Hours(segment, next) && !journeyCityIds.has(next.arrCityId)) return;
    journeyCityIds.clear();

    const startDate = getArrivalDate(segment);
    const isHome = next ? segment.arrCityId === originId : returnsHome(originId, segment.arrCityId, stays);
    if (!startDate || isHome) return;
    const endDate = next?.depDate && next.depDate >= startDate ? next.depDate : undefined;
    stays.push({ cityId: segment.arrCityId, startDate, endDate });
  });
  return stays;
}
