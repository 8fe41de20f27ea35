import { OPERATING_CARRIER } from './vocabulary';
import {
  type AirlineName,
  findAirlineByPrefix,
  findAirlineCode,
  getAirlineTable,
} from '../airports/airlines';
import { findPhrases, type PhraseMatch } from '../text/phrases';
import {
  countProseNeighbors,
  createMask,
  createSpan,
  getLinesBefore,
  getTextAfter,
  getTextBefore,
  getTextBetween,
  removeOverlaps,
  type SourceText,
  type Span,
} from '../text/sourceText';

export interface FlightToken extends Span {
  kind: 'flight';
  flightNo: string;
  /** The strength of the evidence that this is a flight number, from 1 to 3. */
  weight: number;
}

const FLIGHT_WORD = '(?:flight|flt|flug|flugnummer|flugnr|vol|vuelo|voo|volo)(?: (?:number|no|nr|n))?';
const FLIGHT_LABEL = new RegExp(String.raw`\b${FLIGHT_WORD}\W{0,4}$`);
const FLIGHT_HEADER = new RegExp(String.raw`^${FLIGHT_WORD}\W{0,4}$`, 'i');
const BARE_NUMBER = new RegExp(String.raw`\b${FLIGHT_WORD}[\s#:.]{1,4}(\d{2,4})\b(?![:./-]\d)`, 'g');
const DESIGNATOR =
  /(?<![\p{L}\d]|\d[.,:])([a-z]{2}|[a-z]\d|\d[a-z]|[a-z]{3})( {0,2}|-|(?<=\(..)\) )((?=[oil]{0,2}\d)[\doil]{1,4})([a-z]?)(?![\p{L}\d%]|[.,:]\d)/giu;
const OTHER_NUMBER_LABEL =
  /\b(gate|seq|seats?|terminal|zone|group|airbus|boeing|embraer|aircraft|equipment|sitz|sitzplatz|porte|siege|puerta|asiento|portao|assento|posto|uscita|vat|vehicle)\W{0,3}$/;
const OTHER_NUMBER_SUFFIX =
  /^ ?(kg|lbs?|mins?|hrs?|hours?|days?|miles|eur|gbp|usd|€|\d[a-z]{2}|\d{3,4} \d{2,3})(?![a-z\d:])/i;
const WORD_PREFIX = /^(AB|AM|AN|AT|BY|DA|DE|DI|DO|EL|EM|EN|IN|IS|LE|NO|NR|OF|ON|OR|TO|UM|UP)$/;
const NUMBER_AFTER_AIRLINE = /^ {1,2}(?:flight )?#?(\d{2,4}|\d$)\b(?![:.,/%-]\d| [a-z]{4})/;
const TERMINAL = /^T\d$/;
/** The end of `Leg 1 of 4`. */
const COUNTER_END = /^(of|de|di) \d$/i;
const CODESHARE_GAP = /^ ?[/(] ?$/;

function createToken(span: Span, airlineCode: string, digits: string, weight: number): FlightToken {
  const number = Number(digits.replace(/o/gi, '0').replace(/[il]/gi, '1'));
  return { ...span, kind: 'flight', flightNo: `${airlineCode}${number}`, weight: number ? weight : 0 };
}

/** Reads `El` as EI and `0S` as OS. A trailing zero stays, because codes such as N0 exist. */
function repairPrefix(source: SourceText, printedPrefix: string): string {
  const prefix = (source.hasMixedCase ? printedPrefix.replace('l', 'I') : printedPrefix).toUpperCase();
  return findAirlineCode(prefix) ? prefix : prefix.replace(/^0/, 'O');
}

function hasLowerCaseNearby(source: SourceText, { start, end }: Span): boolean {
  return /[a-z]/.test(source.text.slice(Math.max(0, start - 3), end + 3));
}

/** Finds `BA 492` and `EZY2815`. An airline that the index lacks only lowers the weight. */
function findDesignators(source: SourceText, tokenMask: Uint8Array): FlightToken[] {
  return [...source.text.matchAll(DESIGNATOR)].flatMap((match) => {
    const [matchedText, printedPrefix = '', separator, digits = '', suffix = ''] = match;
    if (source.hasMixedCase && /[a-km-z]/.test(printedPrefix + suffix)) return [];
    const span = createSpan(source, match.index, matchedText.length);
    const prefix = repairPrefix(source, printedPrefix);
    const knownCode = findAirlineCode(prefix);
    const isIcaoCode = knownCode && digits.length > 1 && !(separator && tokenMask[span.start]);
    if (prefix.length === 3 && !isIcaoCode) return [];

    const isLabeled = FLIGHT_LABEL.test(getLinesBefore(source, span)) && (knownCode || digits.length > 2);
    if (isLabeled) return createToken(span, knownCode ?? prefix, digits, 3);

    // `A321`, `B12` and `2H30` are an aircraft, a gate and a duration.
    const isShortCode = /\d/.test(prefix) && digits.length < 3 && (!separator || /^\d/.test(prefix));
    if (isShortCode || OTHER_NUMBER_SUFFIX.test(source.text.slice(span.end, span.end + 8))) return [];
    if (OTHER_NUMBER_LABEL.test(getTextBefore(source, span)) || TERMINAL.test(prefix)) return [];
    if (COUNTER_END.test(matchedText)) return [];

    const weight = (knownCode ? 2 : 0) + Number(digits.length > 2 || (!separator && Boolean(knownCode)));
    const proseCount = separator ? countProseNeighbors(source, span, tokenMask) : 0;
    // Only capitals amid lower case tell Condor's `DE 2314` from the preposition.
    const canBeWord = WORD_PREFIX.test(prefix) && !(source.hasMixedCase && hasLowerCaseNearby(source, span));
    const penalty = proseCount * (canBeWord ? 2.25 : 0.75);
    return createToken(span, knownCode ?? prefix, digits, weight - penalty);
  });
}

/** Finds `Delta 1187`. */
function findNamedFlights(source: SourceText, airlines: PhraseMatch<AirlineName>[]): FlightToken[] {
  return airlines.flatMap(({ value, ...span }) => {
    const [matchedText, digits = ''] = NUMBER_AFTER_AIRLINE.exec(getTextAfter(source, span)) ?? [];
    if (!matchedText) return [];
    return createToken({ ...span, end: span.end + matchedText.length }, value.iataCode, digits, 2);
  });
}

/** Returns the airline that the text names in full, that heads it, or that sent it. */
function findIssuingAirline(
  source: SourceText,
  airlines: PhraseMatch<AirlineName>[],
): AirlineName | undefined {
  const printedName =
    airlines.find(({ value }) => !value.isShortName) ??
    airlines.find(
      (name) => name.line === 0 || getTextBefore(source, name) + getTextAfter(source, name) === '',
    );
  return printedName?.value ?? source.senderNames.flatMap((name) => findAirlineByPrefix(name) ?? [])[0];
}

/** Finds `Flight 1187`, and `1187` in a column headed `Flight`, in a text that names its airline. */
function findBareFlights(source: SourceText, airlines: PhraseMatch<AirlineName>[]): FlightToken[] {
  const airline = findIssuingAirline(source, airlines);
  if (!airline) return [];
  const labeledNumbers = [...source.folded.matchAll(BARE_NUMBER)].map((match) => ({
    ...createSpan(source, match.index, match[0].length),
    text: match[1] ?? '',
  }));
  const columnNumbers = source.rows.flat().filter(({ text, line, column }) => {
    const header = source.rows[line - 1]?.[column]?.text ?? '';
    return /^\d{2,4}$/.test(text) && FLIGHT_HEADER.test(header);
  });
  return [...labeledNumbers, ...columnNumbers].map(({ text, ...span }) =>
    createToken(span, airline.iataCode, text, 2),
  );
}

/** Returns whether `flight` is the operating carrier's number for the `previous` flight. */
function isCodeshare(source: SourceText, flight: FlightToken, previous: FlightToken | undefined): boolean {
  if (!previous) return false;
  if (CODESHARE_GAP.test(getTextBetween(source, previous, flight))) return true;
  const hasOperatorLabel = (token: FlightToken): boolean =>
    OPERATING_CARRIER.test(getTextBefore(source, token));
  const isOtherCarrier =
    !hasOperatorLabel(previous) && !flight.flightNo.startsWith(previous.flightNo.slice(0, 2));
  return hasOperatorLabel(flight) && (isOtherCarrier || flight.line - previous.line <= 2);
}

/** Finds the marketing carriers' flight numbers. `knownSpans` are the words that are not prose. */
export function findFlightNumbers(source: SourceText, knownSpans: Span[], claimed: Span[]): FlightToken[] {
  const knownMask = createMask(source, knownSpans);
  // The short name of Singapore Airlines is a city.
  const airlines = findPhrases(source.words, getAirlineTable()).filter(
    ({ start, value }) => !value.isShortName || !knownMask[start],
  );
  const candidates = [
    ...findDesignators(source, createMask(source, [...knownSpans, ...airlines])),
    ...findNamedFlights(source, airlines),
    ...findBareFlights(source, airlines),
  ];
  const flights = removeOverlaps(
    source,
    candidates.filter(({ weight }) => weight >= 1),
    claimed,
  );
  return flights.filter((flight, index) => !isCodeshare(source, flight, flights[index - 1]));
}
