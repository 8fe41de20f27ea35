import { type AirlineName, findAirlineCode, getAirlineTable } from '../airports/airlines';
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
const OTHER_NUMBER_SUFFIX = /^ ?(kg|lbs?|mins?|hrs?|hours?|days?|miles|eur|gbp|usd|€|\d[a-z]{2})(?![a-z\d])/i;
const OPERATING_CARRIER =
  /\b(operated (by|as)|durchgefuhrt (von|durch)|(opere|effectue) par|operado (por|pela)|operato da|codeshare)\b[^\d]*$/;
const WORD_PREFIX = /^(AB|AM|AN|AT|BY|DA|DE|DI|DO|EL|EM|EN|IN|IS|LE|NO|NR|OF|ON|OR|TO|UM|UP)$/;
const CODESHARE_GAP = /^ ?[/(] ?$/;

function createToken(span: Span, airlineCode: string, digits: string, weight: number): FlightToken {
  const number = Number(digits.replace(/o/gi, '0').replace(/[il]/gi, '1'));
  return { ...span, kind: 'flight', flightNo: `${airlineCode}${number}`, weight: number ? weight : 0 };
}

/** Reads `0S` and `E1` as OS and EI, where only the repaired prefix is an airline's. */
function repairPrefix(prefix: string): string {
  const repairedPrefix = prefix.replace('0', 'O').replace('1', 'I');
  return prefix.length === 2 && !findAirlineCode(prefix) && findAirlineCode(repairedPrefix)
    ? repairedPrefix
    : prefix;
}

function findDesignators(source: SourceText, tokenMask: Uint8Array): FlightToken[] {
  return [...source.text.matchAll(DESIGNATOR)].flatMap((match) => {
    const [matchedText, printedPrefix = '', separator, digits = '', suffix = ''] = match;
    const prefix = repairPrefix(
      (source.hasMixedCase ? printedPrefix.replace('l', 'I') : printedPrefix).toUpperCase(),
    );
    if (source.hasMixedCase && /[a-km-z]/.test(printedPrefix + suffix)) return [];
    const span = createSpan(source, match.index, matchedText.length);
    const airlineCode = findAirlineCode(prefix);
    const isLabeled = FLIGHT_LABEL.test(getLinesBefore(source, span));
    if (prefix.length === 3 && (!airlineCode || digits.length < 2 || (separator && tokenMask[span.start])))
      return [];
    if (isLabeled && (airlineCode || digits.length > 2))
      return [createToken(span, airlineCode ?? prefix, digits, 3)];

    // `A321`, `B12` and `2H30` are an aircraft, a gate and a duration.
    const isShortCode = /\d/.test(prefix) && digits.length < 3 && (!separator || /^\d/.test(prefix));
    if (isShortCode || OTHER_NUMBER_SUFFIX.test(source.text.slice(span.end, span.end + 8))) return [];
    if (OTHER_NUMBER_LABEL.test(getTextBefore(source, span)) || /^T\d$/.test(prefix)) return [];
    const weight = (airlineCode ? 2 : 0) + Number(digits.length > 2 || (!separator && Boolean(airlineCode)));
    const prosePenalty = separator ? countProseNeighbors(source, span, tokenMask) : 0;
    return [
      createToken(
        span,
        airlineCode ?? prefix,
        digits,
        weight - prosePenalty * (WORD_PREFIX.test(prefix) ? 2.25 : 0.75),
      ),
    ];
  });
}

/** Finds `Delta 1187`, and `Flight 1187` in a text that names its airline. */
function findNamedFlights(source: SourceText, airlines: PhraseMatch<AirlineName>[]): FlightToken[] {
  const namedFlights = airlines.flatMap((airline) => {
    const match = /^ {1,2}(?:flight )?#?(\d{2,4}|\d$)\b(?![:.,/%-]\d| [a-z]{4})/.exec(
      getTextAfter(source, airline),
    );
    return match
      ? [
          createToken(
            { ...airline, end: airline.end + match[0].length },
            airline.value.iataCode,
            match[1] ?? '',
            2,
          ),
        ]
      : [];
  });
  const documentAirline =
    airlines.find(({ value }) => !value.isShortName) ?? airlines.find(({ line }) => line === 0);
  if (!documentAirline) return namedFlights;
  const labeledNumbers = [...source.folded.matchAll(BARE_NUMBER)].map((match) => ({
    ...createSpan(source, match.index, match[0].length),
    text: match[1] ?? '',
  }));
  const columnNumbers = source.rows
    .flat()
    .filter(
      ({ text, line, column }) =>
        /^\d{2,4}$/.test(text) && FLIGHT_HEADER.test(source.rows[line - 1]?.[column]?.text ?? ''),
    );
  const bareFlights = [...labeledNumbers, ...columnNumbers].map(({ text, ...span }) =>
    createToken(span, documentAirline.value.iataCode, text, 2),
  );
  return [...namedFlights, ...bareFlights];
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
  ];
  const flights = removeOverlaps(
    source,
    candidates.filter(({ weight }) => weight >= 1),
    claimed,
  );
  return flights.filter((flight, index) => {
    const previous = flights[index - 1];
    if (!previous || flight.line - previous.line > 2) return true;
    return (
      !OPERATING_CARRIER.test(getTextBefore(source, flight)) &&
      !CODESHARE_GAP.test(getTextBetween(source, previous, flight))
    );
  });
}
