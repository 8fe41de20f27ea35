import type { FlightToken } from './flightNumbers';
import type { FlightDate, FlightTime, Token } from './flightTokens';
import type { LocationToken } from './locations';
import { findRoute, isSameCity, type Route } from './route';

/** A run of consecutive tokens, read as one flight. */
interface TokenRun {
  tokens: Token[];
  locations: LocationToken[];
  route: Route;
  flight?: FlightToken;
  depDate?: FlightDate;
  arrDate?: FlightDate;
  depTime?: FlightTime;
  arrTime?: FlightTime;
  boardingTime?: FlightTime;
}

export interface ScoredRun extends TokenRun {
  score: number;
}

const MAX_RUN_LENGTH = 24;
const MAX_FREE_GAP_LENGTH = 80;
const MAX_ROUTE_WEIGHT = 10;

/** `run` outweighs the best route, so printing the route twice never splits one flight in two. */
const PENALTIES = {
  run: 3.4,
  unusedToken: 0.3,
  unusualOrder: 0.5,
  oppositeRoute: 6,
  line: 0.06,
  gapCharacter: 0.02,
};
const REWARDS = {
  routeWeight: 0.3,
  depDate: 2.5,
  depTime: 2,
  arrTime: 2.5,
  boardingTime: 1.5,
  arrDate: 1,
  label: 0.5,
  usedToken: 0.15,
  flightWithTime: 2.5,
};

/** Compares two dates without years: 1 day earlier to 2 days later, possibly across a month's end. */
function isWithinFlightDuration(dayDifference: number, monthDifference: number): boolean {
  return monthDifference === 0 ? dayDifference >= -1 && dayDifference <= 2 : Math.abs(dayDifference) >= 26;
}

function canBeArrivalDate(departure: FlightDate, arrival: FlightDate): boolean {
  const dayDifference = arrival.day - departure.day;
  const monthDifference = arrival.month - departure.month;
  return (
    isWithinFlightDuration(dayDifference, monthDifference) ||
    (departure.isOrderAmbiguous && isWithinFlightDuration(monthDifference, dayDifference))
  );
}

function readDates(dates: FlightDate[], route: Route): Pick<TokenRun, 'depDate' | 'arrDate'> {
  const [first, ...others] = dates;
  if (!first) return {};
  const followsRoute = first.start > Math.min(route.from.start, route.to.start);
  if (first.role === 'arrival' && followsRoute) {
    return { depDate: others.find(({ role }) => role === 'departure'), arrDate: first };
  }
  // A heading often repeats the departure date, so the arrival date is the last one that fits.
  const arrivals = others.filter((date) => date.role !== 'departure' && canBeArrivalDate(first, date));
  return {
    depDate: first,
    arrDate: arrivals.find(({ day, month }) => day !== first.day || month !== first.month) ?? arrivals.at(-1),
  };
}

function readTimes(times: FlightTime[]): Pick<TokenRun, 'depTime' | 'arrTime' | 'boardingTime'> {
  const unlabeledTimes = times.filter(({ role }) => !role);
  const depTime = times.find(({ role }) => role === 'departure') ?? unlabeledTimes[0];
  const arrTime =
    times.find(({ role }) => role === 'arrival') ??
    unlabeledTimes.find(({ start, time }) => depTime && start > depTime.start && time !== depTime.time);
  return { depTime, arrTime, boardingTime: times.find(({ role }) => role === 'boarding') };
}

function readRun(tokens: Token[]): TokenRun | undefined {
  const locations = tokens.filter((token) => token.kind === 'location');
  const route = findRoute(locations);
  if (!route) return undefined;
  const [flight] = tokens.filter((token) => token.kind === 'flight').sort((a, b) => b.weight - a.weight);
  const { depDate, arrDate } = readDates(
    tokens.filter((token) => token.kind === 'date'),
    route,
  );
  const { depTime, arrTime, boardingTime } = readTimes(tokens.filter((token) => token.kind === 'time'));
  return { tokens, locations, route, flight, depDate, arrDate, depTime, arrTime, boardingTime };
}

/** Returns whether `token` is one of the run's fields, or repeats one. */
function isUsed(run: TokenRun, token: Token): boolean {
  switch (token.kind) {
    case 'flight':
      return token.flightNo === run.flight?.flightNo;
    case 'location':
      return isSameCity(token, run.route.from) || isSameCity(token, run.route.to);
    case 'date':
      return [run.depDate, run.arrDate].some((date) => date?.day === token.day && date.month === token.month);
    case 'time':
      return [run.depTime, run.arrTime, run.boardingTime].some((time) => time?.time === token.time);
  }
}

/** Returns whether another line of the run prints the opposite route, which is the next flight's. */
function hasOppositeRoute({ locations, route }: TokenRun): boolean {
  const others = locations.filter(({ line }) => line !== route.from.line && line !== route.to.line);
  return others.some((first, index) => {
    const second = others[index + 1];
    return second?.line === first.line && isSameCity(first, route.to) && isSameCity(second, route.from);
  });
}

function scoreFields(run: TokenRun): number {
  let score = REWARDS.routeWeight * Math.min(run.route.weight, MAX_ROUTE_WEIGHT) + (run.flight?.weight ?? 0);
  for (const field of ['depDate', 'arrDate', 'depTime', 'arrTime', 'boardingTime'] as const) {
    const token = run[field];
    if (token) score += REWARDS[field] + (token.role ? REWARDS.label : 0);
  }
  if (run.flight && (run.depTime ?? run.boardingTime)) score += REWARDS.flightWithTime;
  if ([run.boardingTime, run.arrTime, run.arrDate].some((token) => token === run.tokens[0]))
    score -= PENALTIES.unusualOrder;
  if (run.depDate === run.tokens.at(-1)) score -= PENALTIES.unusualOrder;
  if (hasOppositeRoute(run)) score -= PENALTIES.oppositeRoute;
  for (const token of run.tokens) score += isUsed(run, token) ? REWARDS.usedToken : -PENALTIES.unusedToken;
  return score;
}

/** Returns whether a run may start at each token: at the start of a line, or within one that has two routes. */
function findBoundaries(tokens: Token[]): boolean[] {
  const locationCounts = new Map<number, number>();
  for (const { kind, line } of tokens) {
    if (kind === 'location') locationCounts.set(line, (locationCounts.get(line) ?? 0) + 1);
  }
  return tokens.map(
    ({ line }, index) => tokens[index - 1]?.line !== line || (locationCounts.get(line) ?? 0) >= 4,
  );
}

/** Lists the runs that end just before `endIndex`, with their scores. */
function listRunsEndingAt(tokens: Token[], endIndex: number, isBoundary: boolean[]): ScoredRun[] {
  if (isBoundary[endIndex] === false) return [];
  const runs: ScoredRun[] = [];
  let penalty = PENALTIES.run;
  for (let startIndex = endIndex - 2; startIndex >= endIndex - MAX_RUN_LENGTH; startIndex -= 1) {
    const [first, second] = [tokens[startIndex], tokens[startIndex + 1]];
    if (!first || !second) break;
    penalty += PENALTIES.line * (second.line - first.line);
    penalty += PENALTIES.gapCharacter * Math.max(0, second.start - first.end - MAX_FREE_GAP_LENGTH);
    const run = isBoundary[startIndex] && readRun(tokens.slice(startIndex, endIndex));
    if (run) runs.push(Object.assign(run, { score: scoreFields(run) - penalty }));
  }
  return runs;
}

/**
 * Divides `tokens` into flights. Layouts print a flight's fields in any order, so dynamic programming
 * chooses the disjoint runs with the highest total score: complete, compact and made of whole lines.
 */
export function findTokenRuns(tokens: Token[]): ScoredRun[] {
  const isBoundary = findBoundaries(tokens);
  const totals = [0];
  const lastRuns: (ScoredRun | undefined)[] = [undefined];
  for (let endIndex = 1; endIndex <= tokens.length; endIndex += 1) {
    let best: { total: number; run?: ScoredRun } = { total: totals[endIndex - 1] ?? 0 };
    for (const run of listRunsEndingAt(tokens, endIndex, isBoundary)) {
      const total = run.score + (totals[endIndex - run.tokens.length] ?? 0);
      if (total > best.total) best = { total, run };
    }
    totals.push(best.total);
    lastRuns.push(best.run);
  }

  const runs: ScoredRun[] = [];
  for (let endIndex = tokens.length; endIndex > 0;) {
    const run = lastRuns[endIndex];
    if (run) runs.push(run);
    endIndex -= run?.tokens.length ?? 1;
  }
  return runs.reverse();
}
