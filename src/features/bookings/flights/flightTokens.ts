import { findFlightNumbers, type FlightToken } from './flightNumbers';
import { findMentions, type LocationToken, weighMentions } from './locations';
import { getLocationVocabulary, getTimeVocabulary, type TimeRole } from './vocabulary';
import { findPhrases } from '../text/phrases';
import { createMask, findProseLines, removeOverlaps, sortSpans, type SourceText } from '../text/sourceText';
import { type DateToken, findDates } from '../tokens/dates';
import { assignRoles, type WithRole } from '../tokens/roles';
import { findTimes, type TimeToken } from '../tokens/times';

export type FlightDate = WithRole<DateToken, TimeRole>;
export type FlightTime = WithRole<TimeToken, TimeRole>;
export type Token = FlightToken | LocationToken | FlightDate | FlightTime;

interface FlightTokens {
  /** The tokens that may belong to a flight, with those of one flight next to each other. */
  tokens: Token[];
  dates: DateToken[];
}

/** Several times what the longest itinerary needs. It bounds the time that segmentation takes. */
const MAX_TOKEN_COUNT = 1000;
const MAX_BOOKING_AGE_YEARS = 3;
const HOUR_SUFFIX = /^\d+ ?h/;
const MERIDIEM = /[ap]/;

/** Removes `Duration 02:30`, and an unlabelled `2h30` from a text that writes clock times as `14:30`. */
function removeDurations(source: SourceText, times: FlightTime[]): FlightTime[] {
  const matches = (pattern: RegExp, { start, end }: FlightTime): boolean =>
    pattern.test(source.folded.slice(start, end));
  const usesColons = times.filter((time) => !matches(HOUR_SUFFIX, time)).length * 2 > times.length;
  return times
    .map((time) =>
      time.role === 'duration' && matches(MERIDIEM, time) ? { ...time, role: undefined } : time,
    )
    .filter((time) => (time.role ? time.role !== 'duration' : !(usesColons && matches(HOUR_SUFFIX, time))));
}

/** Reorders a table that has one column per flight, where each kind of token repeats once per column. */
function transposeFlightColumns(tokens: Token[]): Token[] {
  const flightIndex = tokens.findIndex(
    ({ kind }, index) => kind === 'flight' && tokens[index + 1]?.kind === 'flight',
  );
  if (flightIndex < 0) return tokens;
  let columnCount = 2;
  while (tokens[flightIndex + columnCount]?.kind === 'flight') columnCount += 1;

  const isRow = (start: number): boolean =>
    start >= 0 &&
    tokens.slice(start, start + columnCount).filter(({ kind }) => kind === tokens[start]?.kind).length ===
      columnCount;
  let [start, end] = [flightIndex, flightIndex];
  while (isRow(start - columnCount)) start -= columnCount;
  while (isRow(end)) end += columnCount;
  const table = tokens.slice(start, end);
  if (table.filter(({ kind }) => kind === 'location').length !== 2 * columnCount) return tokens;
  const columns = Array.from({ length: columnCount }, (_, column) =>
    table.filter((__, index) => index % columnCount === column),
  );
  return [...tokens.slice(0, start), ...columns.flat(), ...tokens.slice(end)];
}

function isRouteEvidence(token: Token, minWeight: number): boolean {
  return token.kind === 'location' && token.weight >= minWeight;
}

/** Removes the tokens of sentences that are not about a booked flight. */
function removeProseTokens(tokens: Token[], proseLines: Set<number>): Token[] {
  const tableTokens = tokens.filter(({ line }) => !proseLines.has(line));
  const hasTable =
    tableTokens.filter((token) => isRouteEvidence(token, 1)).length >= 2 &&
    tableTokens.some(({ kind }) => kind === 'time');
  // Beside an itinerary in table form, a sentence that only names cities is an advertisement.
  const flightLines = new Set(
    tokens
      .filter((token) => token.kind === 'flight' || isRouteEvidence(token, hasTable ? 3 : 1))
      .map(({ line }) => line),
  );
  const isAboutFlight = (line: number): boolean =>
    [line - 1, line, line + 1].some(
      (neighbor) => flightLines.has(neighbor) && proseLines.has(neighbor) && (!hasTable || neighbor === line),
    );
  const isKept = ({ line }: Token): boolean => !proseLines.has(line) || isAboutFlight(line);
  const hasDate = tokens.some((token) => token.kind === 'date' && isKept(token));
  return tokens.filter(
    (token) => isKept(token) || (token.kind === 'date' ? !hasDate : token.kind === 'time' && token.role),
  );
}

/** Removes dates of birth and of laws, unless the whole booking is that old. */
function removeOldDates(dates: FlightDate[], referenceDate: string): FlightDate[] {
  const oldestYear = Number(referenceDate.slice(0, 4)) - MAX_BOOKING_AGE_YEARS;
  const recentDates = dates.filter(({ year = oldestYear }) => year >= oldestYear);
  return recentDates.length > 0 ? recentDates : dates;
}

export function findFlightTokens(source: SourceText, referenceDate: string): FlightTokens {
  const allDates = findDates(source, referenceDate);
  const {
    labels: timeLabels,
    dates,
    times,
  } = assignRoles(source, getTimeVocabulary(), { dates: allDates, times: findTimes(source, allDates) });
  const claimed = [...dates, ...times];

  const labels = findPhrases(source.words, getLocationVocabulary());
  const mentions = findMentions(source, labels, claimed);
  const labelsAndValues = [...claimed, ...timeLabels, ...labels];
  const flights = findFlightNumbers(source, [...labelsAndValues, ...mentions], claimed);
  const otherTokens = [...labelsAndValues, ...flights];
  const locations = weighMentions(source, removeOverlaps(source, mentions, flights), {
    labels,
    times,
    otherTokens,
  });

  const isTravelRole = ({ role }: FlightDate | FlightTime): boolean =>
    role !== 'unrelated' && role !== 'deadline';
  const travelDates = removeOldDates(dates.filter(isTravelRole), referenceDate);
  const travelTimes = removeDurations(source, times.filter(isTravelRole));
  const allTokens = sortSpans<Token>([...flights, ...locations, ...travelDates, ...travelTimes]);
  const tokens = removeProseTokens(
    allTokens,
    findProseLines(source, createMask(source, [...otherTokens, ...mentions])),
  );
  return { tokens: transposeFlightColumns(tokens.slice(0, MAX_TOKEN_COUNT)), dates };
}
