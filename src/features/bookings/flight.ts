import { getAirlineTable } from './airports/airlines';
import { findConfirmationCandidates } from './fields/confirmation';
import { findFlightTokens } from './flights/flightTokens';
import { findLegs, type Leg } from './flights/legs';
import { createSegments } from './flights/schedule';
import { findStays } from './flights/stays';
import { getTransportVocabulary } from './flights/vocabulary';
import { findPhrases } from './text/phrases';
import type { SourceText, Span } from './text/sourceText';
import type { FlightBooking, ParseOptions } from './types';

const AIRLINE_LOCATOR = /^(?=.*[a-z])[a-z\d]{5,7}$/i;
const MIN_CERTAIN_FLIGHT_WEIGHT = 2;
const MIN_CERTAIN_ROUTE_WEIGHT = 4;

/** Rejects train tickets, receipts and notices that happen to hold two locations and a date. */
function isAirTravel(source: SourceText, legs: Leg[]): boolean {
  const words = findPhrases(source.words, getTransportVocabulary());
  const airWordCount = words.filter(({ value }) => value === 'air').length;
  const groundWordCount = words.length - airWordCount;
  return legs.some(({ flight, route, depTime }) => {
    const hasFlightNumber = (flight?.weight ?? 0) >= MIN_CERTAIN_FLIGHT_WEIGHT;
    const hasCodes = route.from.hasCode && route.to.hasCode && route.weight >= MIN_CERTAIN_ROUTE_WEIGHT;
    if (groundWordCount > airWordCount) return hasFlightNumber && (hasCodes || airWordCount > 0);
    return hasFlightNumber || hasCodes || (airWordCount > 0 && Boolean(depTime));
  });
}

/** Prefers the airline's locator to an agency's number. */
function findLocator(source: SourceText, claimed: Span[]): string | undefined {
  const candidates = findConfirmationCandidates(source, claimed);
  const locators = candidates.filter(({ code }) => AIRLINE_LOCATOR.test(code));
  const airlineEnds = new Set(findPhrases(source.words, getAirlineTable()).map(({ end }) => end));
  const airlineLocator = locators.find(
    ({ label }) =>
      airlineEnds.has(label.start - 1) ||
      /airline/.test(source.folded.slice(Math.max(0, label.start - 8), label.end)),
  );
  return (airlineLocator ?? locators[0] ?? candidates[0])?.code;
}

export function readFlightBooking(source: SourceText, options: ParseOptions): FlightBooking | null {
  const { tokens, dates } = findFlightTokens(source, options.referenceDate);
  const legs = findLegs(source, tokens);
  if (!isAirTravel(source, legs)) return null;

  const segments = createSegments(legs, dates, options);
  const stays = findStays(segments);
  const confirmation = findLocator(source, [
    ...dates,
    ...legs.flatMap(({ flight, locations }) => [...locations, ...(flight ? [flight] : [])]),
  ]);
  return { segments, confirmation, stays, trip: stays.length === 1 ? stays[0] : undefined };
}
