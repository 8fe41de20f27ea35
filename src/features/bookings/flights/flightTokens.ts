import { findFlightNumbers, type FlightToken } from './flightNumbers';
import { findMentions, type LocationToken, weighMentions } from './locations';
import { getLocationVocabulary, getTimeVocabulary, type TimeRole } from './vocabulary';
import { findPhrases } from '../text/phrases';
import { createMask, removeOverlaps, sortSpans, type SourceText } from '../text/sourceText';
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
  const flightIndexes = tokens.flatMap(({ kind }, index) => (kind === 'flight' ? [index] : []));
  const columnCount = flightIndexes.length;
  const locationCount = tokens.filter(({ kind }) => kind === 'location').length;
  const isTable =
    columnCount > 1 &&
    locationCount === 2 * columnCount &&
    tokens.every(({ kind }, index) => kind === tokens[index - (index % columnCount)]?.kind);
  return isTable
    ? flightIndexes.flatMap((_, column) => tokens.filter((__, index) => index % columnCount === column))
    : tokens;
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
  const knownSpans = [...claimed, ...timeLabels, ...labels, ...mentions];
  const flights = findFlightNumbers(source, knownSpans, claimed);
  const tokenMask = createMask(source, [...knownSpans, ...flights]);
  const locations = weighMentions(source, removeOverlaps(source, mentions, flights), {
    labels,
    times,
    tokenMask,
  });

  const travelDates = dates.filter(({ role }) => role !== 'unrelated' && role !== 'deadline');
  const travelTimes = removeDurations(
    source,
    times.filter(({ role }) => role !== 'unrelated' && role !== 'deadline'),
  );
  const tokens = sortSpans<Token>([...flights, ...locations, ...travelDates, ...travelTimes]);
  return { tokens: transposeFlightColumns(tokens), dates };
}
