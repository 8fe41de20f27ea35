import { getAirlineTable } from './airports/airlines';
import { findConfirmationCandidates } from './fields/confirmation';
import { findFlightTokens } from './flights/flightTokens';
import { findLegs, type Leg } from './flights/legs';
import { createSegments } from './flights/schedule';
import { findStays } from './flights/stays';
import { getTransportVocabulary } from './flights/vocabulary';
import { findPhrases } from './text/phrases';
import { getLinesBefore, type SourceText, type Span } from './text/sourceText';
import { type DateToken, findDateRange } from './tokens/dates';
import { type DateOptions, resolveDates } from './tokens/resolveDates';
import type { FlightBooking } from './types';

const AIRLINE_LOCATOR = /^(?=.*[a-z])[a-z\d]{5,7}$/i;
/** Reservation systems print a locator as `EK/HX2MRB`. */
const CARRIER_PREFIX = /^[A-Z\d]{2}\//;
const RETURN_LABEL =
  /\b(return(ing)?|inbound|ruckflug|retour|vuelta|regreso|volta|ritorno)( date| flight)?( on| am| le| el| il)?\W{0,4}$/;
const MAX_ROUTE_CONTEXT_LINES = 4;
const MIN_CERTAIN_FLIGHT_WEIGHT = 2;
const MIN_CERTAIN_ROUTE_WEIGHT = 4;

/** Rejects train tickets, receipts and notices that happen to hold two locations and a date. */
function isAirTravel(source: SourceText, legs: Leg[]): boolean {
  const words = findPhrases(source.words, getTransportVocabulary());
  const airWordCount = words.filter(({ value }) => value === 'air').length;
  return legs.some(({ flight, route, depTime }) => {
    // The terms and advertising further down mention every kind of transport.
    const nearbyWords = words.filter(({ line }) => line <= route.to.line + MAX_ROUTE_CONTEXT_LINES);
    const isGroundTravel =
      nearbyWords.filter(({ value }) => value === 'ground').length * 2 > nearbyWords.length;
    const hasFlightNumber = (flight?.weight ?? 0) >= MIN_CERTAIN_FLIGHT_WEIGHT;
    const hasCodes = route.from.hasCode && route.to.hasCode && route.weight >= MIN_CERTAIN_ROUTE_WEIGHT;
    if (isGroundTravel) return hasFlightNumber && (hasCodes || airWordCount > 0);
    const isRouteInProse = Math.min(route.from.weight, route.to.weight) < 1;
    if (isRouteInProse) return hasFlightNumber && airWordCount > 0;
    return hasFlightNumber || hasCodes || (airWordCount > 0 && Boolean(depTime));
  });
}

/** Prefers the airline's locator to an agency's number. */
function findLocator(source: SourceText, claimed: Span[]): string | undefined {
  const candidates = findConfirmationCandidates(source, claimed).map(({ code, label }) => ({
    code: code.replace(CARRIER_PREFIX, ''),
    label,
  }));
  const locators = candidates.filter(({ code }) => AIRLINE_LOCATOR.test(code));
  const airlineEnds = new Set(findPhrases(source.words, getAirlineTable()).map(({ end }) => end));
  const airlineLocator = locators.find(
    ({ label }) => airlineEnds.has(label.start - 1) || source.folded.startsWith('airline', label.start),
  );
  return (airlineLocator ?? locators[0] ?? candidates[0])?.code;
}

/** Finds the end of a trip whose summary prints the return date without the return flight. */
function findReturnDate(source: SourceText, legs: Leg[], dates: DateToken[]): DateToken | undefined {
  const [rangeStart, rangeEnd] = findDateRange(source, dates) ?? [];
  const isOvernightFlight = legs.some(({ arrDate, arrTime }) => arrTime && arrDate?.day === rangeEnd?.day);
  if (rangeStart && rangeStart.day === legs[0]?.depDate?.day && !isOvernightFlight) return rangeEnd;
  return dates.find(
    (date) =>
      legs.every(({ depDate }) => depDate !== date) && RETURN_LABEL.test(getLinesBefore(source, date)),
  );
}

export function readFlightBooking(source: SourceText, options: DateOptions): FlightBooking | null {
  const { tokens, dates } = findFlightTokens(source, options.referenceDate);
  const legs = findLegs(source, tokens);
  if (!isAirTravel(source, legs)) return null;

  const segments = createSegments(legs, dates, options);
  const stays = findStays(segments);
  const trip = stays.length === 1 ? stays[0] : undefined;
  if (trip && !trip.endDate) {
    const [, returnDate] = resolveDates(
      [legs[0]?.depDate, findReturnDate(source, legs, dates)],
      dates,
      options,
    );
    if (returnDate && returnDate >= trip.startDate) trip.endDate = returnDate;
  }
  const confirmation = findLocator(source, [
    ...dates,
    ...legs.flatMap(({ flight, locations }) => [...locations, ...(flight ? [flight] : [])]),
  ]);
  return { segments, confirmation, stays, trip };
}
