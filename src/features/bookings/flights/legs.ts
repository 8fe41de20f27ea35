import type { FlightDate, Token } from './flightTokens';
import { collectIdentifiedAirports, type Endpoint, resolveRoute } from './route';
import { findTokenRuns, type ScoredRun } from './segmentation';
import { getLinesBefore, type SourceText } from '../text/sourceText';

/** A flight with its airports resolved and its dates still as printed. */
export interface Leg extends ScoredRun {
  from: Endpoint;
  to: Endpoint;
}

const MAX_LEG_COUNT = 32;
const SUPERSEDED_HEADING =
  /^(?:your )?(previous|original|old|cancell?ed|was|bisherige?r?|ursprunglich\w*|ancien|vuelo (anterior|original)|voo (anterior|original)|volo (precedente|originale))\b[^\n.]{0,30}\n?[^\n]{0,20}$/;

function getRouteKey({ from, to }: Leg): string {
  return `${from.airport.cityId}-${to.airport.cityId}`;
}

function isSuperseded(source: SourceText, { tokens, route }: Leg): boolean {
  const lines = getLinesBefore(source, tokens[0] ?? route.from).split('\n');
  return [1, 2].some((lineCount) => SUPERSEDED_HEADING.test(lines.slice(-lineCount).join('\n')));
}

function isDuplicate(first: Leg, second: Leg, areConsecutive: boolean): boolean {
  if (getRouteKey(first) !== getRouteKey(second)) return false;
  if (areConsecutive || !first.depDate || !second.depDate) return true;
  return first.depDate.day === second.depDate.day && first.depDate.month === second.depDate.month;
}

/** Merges the copies of a flight that a subject line, a summary or a second passenger's pass prints. */
function mergeDuplicates(legs: Leg[]): Leg[] {
  const merged: Leg[] = [];
  for (const leg of legs) {
    const index = merged.findIndex((other) => isDuplicate(other, leg, other === merged.at(-1)));
    const duplicate = merged[index];
    if (duplicate) {
      const [best, other] = leg.score >= duplicate.score ? [leg, duplicate] : [duplicate, leg];
      merged[index] = {
        ...best,
        flight: best.flight ?? other.flight,
        depDate: best.depDate ?? other.depDate,
        depTime: best.depTime ?? other.depTime,
        arrTime: best.arrTime ?? other.arrTime,
        boardingTime: best.boardingTime ?? other.boardingTime,
      };
    } else if (merged.length < MAX_LEG_COUNT) {
      merged.push(leg);
    }
  }
  return merged;
}

function countDetails({ flight, depTime, boardingTime }: Leg): number {
  return Number(Boolean(flight)) + Number(Boolean(depTime ?? boardingTime));
}

/** Drops headings and advertisements: legs with fewer details that the detailed legs leave no gap for. */
function removeSummaries(legs: Leg[]): Leg[] {
  const detailCount = legs.reduce((count, leg) => Math.max(count, countDetails(leg)), 0);
  const detailedLegs = legs.filter((leg) => countDetails(leg) === detailCount);
  const routeKeys = new Set(detailedLegs.map(getRouteKey));
  const origins = new Set(detailedLegs.map(({ from }) => from.airport.cityId));
  const destinations = new Set(detailedLegs.map(({ to }) => to.airport.cityId));
  return legs.filter((leg) => {
    const [fromId, toId] = [leg.from.airport.cityId, leg.to.airport.cityId];
    if (routeKeys.has(getRouteKey(leg))) return true;
    if (origins.has(fromId) || destinations.has(toId)) return false;
    const connectionCount = Number(destinations.has(fromId)) + Number(origins.has(toId));
    return (
      connectionCount + countDetails(leg) >= 2 && (countDetails(leg) > 0 || leg.route.to.followsConnector)
    );
  });
}

/** Returns whether `date` is on a line below the leg's route and times. */
function isBelowLeg(date: FlightDate, { route, depTime, arrTime }: Leg): boolean {
  return [route.from, route.to, depTime, arrTime].every((token) => !token || token.line < date.line);
}

/** Returns whether `leg` prints its departure date nowhere but above its departure time. */
function hasDateHeading({ tokens, depDate, depTime }: Leg): boolean {
  if (!depDate || !depTime) return true;
  return tokens.every(
    (token) => token.kind !== 'date' || token.day !== depDate.day || token.line < depTime.line,
  );
}

/**
 * Gives a leg without a date the last one printed since the previous leg. All legs share one layout, so
 * where the first has its date in a heading, a date below a leg is the heading of the next.
 */
function inheritHeadingDates(legs: Leg[], tokens: Token[]): void {
  const firstTimedLeg = legs.find(({ depTime }) => depTime);
  const hasDateHeadings = firstTimedLeg !== undefined && hasDateHeading(firstTimedLeg);
  const legByToken = new Map(legs.flatMap((leg) => leg.tokens.map((token) => [token, leg] as const)));
  const isHeading = (date: FlightDate): boolean => {
    const leg = legByToken.get(date);
    return !leg || (hasDateHeadings && date.role !== 'arrival' && isBelowLeg(date, leg));
  };
  let headingDate: FlightDate | undefined;
  for (const token of tokens) {
    const leg = legByToken.get(token);
    if (token === leg?.route.from) {
      if (!leg.depDate || isHeading(leg.depDate)) leg.depDate = headingDate;
      headingDate = undefined;
    } else if (token.kind === 'date' && isHeading(token)) {
      headingDate = token;
    }
  }
}

/** Returns each flight of the booking once, in the order of the text. */
export function findLegs(source: SourceText, tokens: Token[]): Leg[] {
  const documentAirports = collectIdentifiedAirports(tokens.filter((token) => token.kind === 'location'));
  const candidates = findTokenRuns(tokens).map((run) => {
    const [from, to] = resolveRoute(run.route, [collectIdentifiedAirports(run.locations), documentAirports]);
    return { ...run, from, to };
  });
  const legs = removeSummaries(candidates.filter((leg) => !isSuperseded(source, leg)));
  inheritHeadingDates(legs, tokens);
  return mergeDuplicates(legs);
}
