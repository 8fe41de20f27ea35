import { type LocationRole, OPERATING_CARRIER } from './vocabulary';
import { getAirlineTable } from '../airports/airlines';
import {
  getAirportNameTable,
  type IndexedAirport,
  listAirportsForCode,
  MAX_WELL_KNOWN_RANK,
} from '../airports/airports';
import { AIRPORT_TYPE_WORDS, NAME_PARTICLES } from '../airports/airportWords';
import { getCountryTable } from '../airports/countries';
import { foldText, splitWords } from '../text/foldText';
import { isLabelText } from '../text/labelBlocks';
import { findPhrases, type PhraseMatch, toPhraseKey } from '../text/phrases';
import {
  countProseNeighbors,
  createMask,
  getTextAfter,
  getTextBefore,
  getTextBetween,
  removeOverlaps,
  sortSpans,
  type SourceText,
  type Span,
} from '../text/sourceText';
import type { TimeToken } from '../tokens/times';

/** A printed name or code, with every airport that it may mean, the busiest first. */
interface Mention extends Span {
  airports: IndexedAirport[];
  hasCode: boolean;
  hasName: boolean;
}

export interface LocationToken extends Mention {
  kind: 'location';
  role?: LocationRole;
  /** The strength of the evidence that the mention is one end of a flight. */
  weight: number;
  /** True when an arrow, a dash or `to` joins the previous location to this one. */
  followsConnector: boolean;
  /** True when a time directly precedes or follows it. */
  hasTime: boolean;
}

const CONNECTOR =
  /^\)?,?\s{0,2}(?:\(?t\d\)?)?\s?([-=~>»›→➔➜➝➞⟶⇒▸►✈]{1,4}|to|nach|a|vers|para|per)\s{0,2}\(?$/;
const MERGEABLE_GAP = /^[^a-z\d]{0,4}((?:[a-z]{2}|t\d|terminal \w{1,3})[^a-z\d]{1,4}){0,2}$/;
const PUNCTUATION_GAP = /^\W{0,4}$/;
const CLAUSE_BOUNDARY = / {2}|[,.)·•]| (?:-|from|de|da) /;
const AMOUNT = /^ ?\d+[.,]\d\d\b(?!\.)/;

/** Reads `0SL` as OSL, and `L1S` or `LlS` beside another code as LIS. */
function repairCode(source: SourceText, word: Span): string {
  const text = source.text.slice(word.start, word.end).replace(/0(?=[a-z]+$)/i, 'O');
  const hasMisreadI = /^[A-Z][1l][A-Z]$/.test(text) && listNeighborAirports(source, word).length > 0;
  return hasMisreadI ? text.replace(/[1l]/, 'I') : text;
}

function findCodes(source: SourceText): Mention[] {
  return source.words.flatMap((word) => {
    if (word.key.length !== 3 && (word.key.length !== 6 || isLabelText(word.key))) return [];
    const text = repairCode(source, word);
    if (source.hasMixedCase && /[a-z]/.test(text)) return [];
    // Reservation systems print a route as one word: `LHRJFK`.
    const mentions = (foldText(text).toUpperCase().match(/.../g) ?? []).map((code, index) => {
      const start = word.start + 3 * index;
      return {
        start,
        end: start + 3,
        line: word.line,
        airports: listAirportsForCode(code),
        hasCode: true,
        hasName: false,
      };
    });
    const isRoute =
      mentions.length === 1 || /^[ *]{1,2}([a-z]{2}\d|\d{3,4})/.test(getTextAfter(source, word));
    return isRoute && mentions.every(({ airports }) => airports.length > 0) ? mentions : [];
  });
}

function hasNameWord({ nameKeys, name, city }: IndexedAirport, word: string): boolean {
  return splitWords([name, city.region, city.countryName, ...nameKeys].join(' ')).includes(word);
}

/** Extends `London` over `Heathrow Airport, United Kingdom`, and keeps the airports that those words fit. */
function extendName(source: SourceText, name: PhraseMatch<IndexedAirport[]>): Mention {
  let { end, value: airports } = name;
  const [restOfCell = ''] = getTextAfter(source, name).split('  ', 1);
  for (const { 0: word, index } of restOfCell.matchAll(/[a-z\d]+/g)) {
    if (NAME_PARTICLES.has(word) || /^[a-z]$/.test(word)) continue;
    const matchingAirports = AIRPORT_TYPE_WORDS.has(word)
      ? airports
      : airports.filter((airport) => hasNameWord(airport, word));
    if (matchingAirports.length === 0 || airports.some(({ code }) => code === word.toUpperCase())) break;
    airports = matchingAirports;
    end = name.end + index + word.length;
  }
  return { start: name.start, end, line: name.line, airports, hasCode: false, hasName: true };
}

/** Joins adjacent mentions of one airport, such as `Heathrow (London)` or `Lisbon LIS`. */
function mergeMentions(source: SourceText, mentions: Mention[]): Mention[] {
  const merged: Mention[] = [];
  for (const mention of mentions) {
    const previous = merged.at(-1);
    const gap = previous ? getTextBetween(source, previous, mention) : '';
    const isRepetition =
      previous &&
      gap.includes('\n') &&
      previous.hasCode === mention.hasCode &&
      previous.airports.length <= mention.airports.length;
    // A code in parentheses overrules the name before it, which may be that of a nearby city.
    const isCodeOfName = mention.hasCode && !previous?.hasCode && /^ ?\($/.test(gap);
    const airports = mention.airports.filter(
      (airport) => isCodeOfName || previous?.airports.includes(airport),
    );
    if (
      previous &&
      airports.length > 0 &&
      MERGEABLE_GAP.test(gap) &&
      !isRepetition &&
      !(previous.hasCode && previous.hasName && gap.includes('\n'))
    ) {
      const [hasCode, hasName] = [previous.hasCode || mention.hasCode, previous.hasName || mention.hasName];
      merged[merged.length - 1] = { ...previous, end: mention.end, airports, hasCode, hasName };
    } else {
      merged.push(mention);
    }
  }
  return merged;
}

/** Lists the airports whose code stands beside `span`, with at most a time and punctuation between them. */
function listNeighborAirports(source: SourceText, span: Span): IndexedAirport[] {
  const before = /\b([a-z]{3})[\W\d]{1,12}$/.exec(getTextBefore(source, span))?.[1];
  const after = /^[\W\d]{1,12}\b([a-z]{3})\b/.exec(getTextAfter(source, span))?.[1];
  return [before, after].flatMap((word = '') => listAirportsForCode(word.toUpperCase()));
}

/** `MAN` is Manchester's code rather than the town of Man. `GOA` is Genoa's only beside another code. */
function isLikelierAsCode(source: SourceText, name: PhraseMatch<IndexedAirport[]>): boolean {
  const text = source.text.slice(name.start, name.end);
  const [airport] = listAirportsForCode(source.hasMixedCase ? text : text.toUpperCase());
  if (!airport) return false;
  const isBusier = name.value.every(({ trafficRank }) => trafficRank >= airport.trafficRank);
  return isBusier || listNeighborAirports(source, name).some((neighbor) => !name.value.includes(neighbor));
}

/** In `Tirana TIA, Albania`, the last word is the airport's country and not a name of Albany. */
function isCountrySuffix(source: SourceText, mention: Mention, previous: Mention | undefined): boolean {
  if (!previous || !/^\)?(, | \()$/.test(getTextBetween(source, previous, mention))) return false;
  const countryCode = getCountryTable().get(toPhraseKey(source.text.slice(mention.start, mention.end)));
  return previous.airports.some(({ city }) => city.countryCode === countryCode);
}

/** Finds the airport codes and the names of cities and airports outside labels and airline names. */
export function findMentions(source: SourceText, labels: Span[], claimed: Span[]): Mention[] {
  const labelEnds = new Map(labels.map(({ start, end }) => [start, end]));
  const airlines = findPhrases(source.words, getAirlineTable()).filter(({ value }) => !value.isShortName);
  const airlineMask = createMask(source, airlines);
  const isInAirlineName = (name: Span): boolean =>
    airlineMask[name.start] === 1 ||
    OPERATING_CARRIER.test(getTextBefore(source, name).split(CLAUSE_BOUNDARY).at(-1) ?? '');
  const names = findPhrases(source.words, getAirportNameTable())
    .filter(({ start }) => !source.hasMixedCase || !/[a-z]/.test(source.text.charAt(start)))
    .filter((name) => !isInAirlineName(name) && !isLikelierAsCode(source, name))
    .map((name) => extendName(source, name));
  const codes = findCodes(source);
  const enclosedCodes = codes.filter(
    ({ start, end }) => source.text[start - 1] === '(' && source.text[end] === ')',
  );
  const isLabel = ({ start, end }: Span): boolean => (labelEnds.get(start) ?? 0) >= end;
  const candidates = [...enclosedCodes, ...names.filter((name) => !isLabel(name)), ...codes];
  // PER and MRS are words of labels, unless their city's name or another code stands beside them.
  return mergeMentions(source, removeOverlaps(source, candidates, claimed))
    .filter((mention) => !isLabel(mention) || listNeighborAirports(source, mention).length > 0)
    .filter((mention, index, mentions) => !isCountrySuffix(source, mention, mentions[index - 1]));
}

function getBaseWeight(source: SourceText, mention: Mention, tokenMask: Uint8Array): number {
  if (mention.hasCode && (mention.hasName || source.text[mention.end] === ')')) return 3;
  const proseCount = countProseNeighbors(source, mention, tokenMask);
  if (mention.hasName) return 1 - 0.75 * proseCount;
  const isCurrency = !tokenMask[mention.end + 1] && AMOUNT.test(getTextAfter(source, mention));
  const isMinorAirport = mention.airports.every(({ trafficRank }) => trafficRank > MAX_WELL_KNOWN_RANK);
  if (isCurrency) return 0;
  if (isMinorAirport) return 1 - proseCount;
  // A code that ends its cell may follow a name that the index lacks.
  return Math.max(1.5 - proseCount, Number(/^( {2}|$)/.test(getTextAfter(source, mention))));
}

function createTokens(source: SourceText, mentions: Mention[], otherTokens: Span[]): LocationToken[] {
  // A name and a code that stayed apart are words to each other: `BIRMINGHAM AND EDINBURGH`.
  const nameMask = createMask(source, [...otherTokens, ...mentions.filter(({ hasName }) => hasName)]);
  const codeMask = createMask(source, [...otherTokens, ...mentions.filter(({ hasCode }) => hasCode)]);
  return mentions.map((mention) => {
    const weight = getBaseWeight(source, mention, mention.hasName ? nameMask : codeMask);
    return { ...mention, kind: 'location', weight, followsConnector: false, hasTime: false };
  });
}

/** Weighs each mention by its neighbours, and drops those that read as ordinary words or connections. */
export function weighMentions(
  source: SourceText,
  mentions: Mention[],
  context: { labels: PhraseMatch<LocationRole>[]; times: TimeToken[]; otherTokens: Span[] },
): LocationToken[] {
  const locations = createTokens(source, mentions, context.otherTokens);
  const spans = sortSpans([
    ...locations,
    ...removeOverlaps(source, context.labels, mentions),
    ...context.times,
  ]);
  const areAdjacent = (first?: Span, second?: Span): boolean =>
    Boolean(first && second && PUNCTUATION_GAP.test(getTextBetween(source, first, second)));

  spans.forEach((span, index) => {
    if (!('airports' in span)) return;
    const previous = areAdjacent(spans[index - 1], span) ? spans[index - 1] : undefined;
    const next = areAdjacent(span, spans[index + 1]) ? spans[index + 1] : undefined;
    const label = previous && 'value' in previous ? previous : undefined;
    if (label?.value !== 'connection' || label.line === span.line) span.role = label?.value;
    // The time below the row `LAS  DEN` is the first location's, although it follows the second.
    const sharesLine = [previous, next].some(
      (neighbor) => neighbor?.line === span.line && 'airports' in neighbor,
    );
    span.hasTime = [previous, next].some(
      (neighbor) => neighbor && 'time' in neighbor && (neighbor.line === span.line || !sharesLine),
    );
  });
  locations.forEach((location, index) => {
    const next = locations[index + 1];
    if (next) next.followsConnector = CONNECTOR.test(getTextBetween(source, location, next));
    const isLabeled = location.role === 'origin' || location.role === 'destination';
    if (isLabeled || location.hasTime || location.followsConnector || next?.followsConnector) {
      location.weight = Math.max(location.weight, 1);
    }
  });
  // An unsupported code amid words is a word in capitals, such as THE or BAG.
  return locations.filter(
    ({ weight, role, hasName }) => (hasName ? weight > 0 : weight >= 1) && role !== 'connection',
  );
}
