import { MONTH_BY_NAME, WEEKDAY_BY_NAME } from './calendarNames';
import {
  createSpan,
  getTextAfter,
  getTextBefore,
  getTextBetween,
  removeOverlaps,
  type SourceText,
  type Span,
} from '../text/sourceText';

export interface DateToken extends Span {
  kind: 'date';
  day: number;
  month: number;
  year?: number;
  weekday?: number;
  /** True for `03/04/2027`: `day` holds the first number, and the document decides whether to swap. */
  isOrderAmbiguous: boolean;
}

type Groups = Partial<Record<string, string>>;

const MAX_YEAR_DISTANCE = 2;
const TRAILING_WEEKDAY = /^ {0,2}\(?([a-z]{3})\b\)?(?![.,]{0,2} (\d\d?\b(?!:)|[a-z]{3}))/;
const ROUTE_START = /\b([a-z]{3})(?:(?: \d\d:\d\d)? ?[->→»✈]{1,2} ?|(?<=\d [a-z]{3}) )$/;

function joinNames(names: Map<string, number>): string {
  return [...names.keys()].sort((a, b) => b.length - a.length).join('|');
}

const RANGE_WORDS = 'to|until|till|through|bis(?: zum)?|au|al|a|ate|hasta(?: el)?';
const RANGE = String.raw`(?: ?- ?| (?:${RANGE_WORDS}) )`;
const RANGE_GAP = new RegExp(
  String.raw`^[.,)]?(?: \([^()]{1,30}\)| \d\d?:\d\d)?\s*(?:-|~|-?>|→|${RANGE_WORDS}):?\s*$`,
);
const WEEKDAY_NAMES = joinNames(WEEKDAY_BY_NAME);
/** Only a weekday in the first column belongs to the date that starts the next line. */
const WEEKDAY_GAP = String.raw`(?:\n(?<! {2}[a-z.,-]{2,14}\n)| {0,2})`;
const START = String.raw`(?<![a-z\d]|\d[:.,/]|check[- ])(?:(?<weekday>${WEEKDAY_NAMES})(?:-feira)?[.,]{0,2}(?: [-·•])?${WEEKDAY_GAP}(?:the |den |dia )?)?`;
const ORDINAL = String.raw`(?:st|nd|rd|th|er|o|°|\.)?`;
const NOT_TIME = String.raw`(?![\da-z]|[:.]\d| ?[ap]m\b)`;
const DAY = String.raw`(?<!(?:terminal|gate|flight) )(?<day>\d{1,2})${ORDINAL}`;
const END_DAY = String.raw`(?:(?:${WEEKDAY_NAMES})[.,]{0,2} )?(?<endDay>\d{1,2})${ORDINAL}`;
const MONTH = String.raw`(?<monthName>${joinNames(MONTH_BY_NAME)})(?![a-z])(?: ?/ ?[a-z]{3,4}(?= \d{4}))?\.?`;
const YEAR = String.raw`(?:,?\s|,| del? |[-/])?(?<year>(?:19|20)\d\d)(?!:?\d)`;
const SHORT_YEAR = String.raw`(?:[-/]|,? '?|')?(?<year>\d\d)${NOT_TIME}`;
const OF = '(?: de | of |[-/ ])?';

/** In order of precedence. The last two accept a date that a line break or a column gap divides. */
const DATE_PATTERNS = [
  String.raw`(?<year>20\d\d)[-/.年](?<month>\d\d?)[-/.月](?<day>\d\d?)(?!\d)`,
  String.raw`(?<day>\d\d?)\.${RANGE}(?<endDay>\d\d?)\.(?<month>\d\d?)\.(?<year>(?:20)?\d\d)(?!\d)`,
  String.raw`(?<day>\d\d?)(?<separator>[-/.]|\. | / )(?<month>\d\d?)\k<separator>(?<year>(?:19|20)?\d\d)(?!\d|[./]\d)`,
  `${DAY}${RANGE}${END_DAY}${OF}${MONTH}${YEAR}`,
  `${MONTH} ${DAY}${RANGE}${END_DAY}${YEAR}`,
  `${MONTH}[- ]${DAY}(?!\\d)${YEAR}`,
  `${DAY}${OF}${MONTH}${YEAR}`,
  `${DAY}${OF}${MONTH}${SHORT_YEAR}`,
  `${DAY}${RANGE}${END_DAY}${OF}${MONTH}`,
  `${MONTH} ${DAY}${RANGE}${END_DAY}${NOT_TIME}(?! (?:night|guest|adult|people|stop))`,
  `${DAY}${OF}${MONTH}`,
  `${MONTH} ?${DAY}${NOT_TIME}`,
  String.raw`(?<day>\d\d?)(?<separator>/|\.(?=\d\d?\.))(?<month>\d\d?)(?![\d/]|\.\d)\.?`,
  String.raw`${DAY}\s{1,2}${MONTH}(?: ?${YEAR})?`,
  String.raw`${MONTH}\s{1,2}${DAY}${NOT_TIME}(?:,? ?${YEAR})?`,
].map((pattern) => new RegExp(START + pattern, 'g'));

function readYear(digits: string | undefined, referenceYear: number): number | undefined {
  if (digits?.length !== 2) return digits ? Number(digits) : undefined;
  const year = 2000 + Number(digits);
  return year > referenceYear + 20 ? year - 100 : year;
}

function readDate(span: Span, groups: Groups, referenceYear: number): DateToken {
  return {
    ...span,
    kind: 'date',
    day: Number(groups.day),
    month: MONTH_BY_NAME.get(groups.monthName ?? '') ?? Number(groups.month),
    year: readYear(groups.year, referenceYear),
    weekday: WEEKDAY_BY_NAME.get(groups.weekday ?? ''),
    isOrderAmbiguous: /[-/]/.test(groups.separator ?? ''),
  };
}

function isPlausible(date: DateToken, matchedText: string, referenceYear: number): boolean {
  const { day, month, year = referenceYear } = date;
  // Japanese addresses begin with a block number such as `1-4-18`.
  if (/^\d-\d\d?-\d\d$/.test(matchedText)) return false;
  // The last number of `14JUL 2030` is a time, and that of `14 Jul 12` may be anything.
  const isYearAmbiguous = /\d[a-z]{3} \d{4}$|[a-z][.,]? \d\d$/.test(matchedText);
  if (isYearAmbiguous && Math.abs(year - referenceYear) > MAX_YEAR_DISTANCE) return false;
  const lowestMonth = date.isOrderAmbiguous ? Math.min(day, month) : month;
  return Math.min(day, month) >= 1 && Math.max(day, month) <= 31 && lowestMonth <= 12;
}

/** Tells `19/02` from a page number such as `1/2` and from a house number such as `Via Roma 10/12`. */
function isDayAndMonth(source: SourceText, span: Span): boolean {
  const isIntroduced =
    /(^|[-:·•] | {2}|\d |\b(on|date|in|out|to|for|para|per|pour|am|le|du|au|el|del|al|dia|em|il|dal) )$/.test(
      getTextBefore(source, span),
    );
  return (
    span.end - span.start >= 5 &&
    (isIntroduced || /^.{1,8}\d[:h]\d\d|^ ?(-|bis|al?) ?\d\d[./]\d\d/.test(getTextAfter(source, span)))
  );
}

/** In `LHR > VIE 5 Jun`, the word that matched as a weekday is the destination. */
function removeAirportCode(source: SourceText, match: RegExpExecArray): { span: Span; groups: Groups } {
  const groups: Groups = match.groups ?? {};
  const span = createSpan(source, match.index, match[0].length);
  const origin =
    groups.weekday?.length === 3 ? ROUTE_START.exec(getTextBefore(source, span))?.[1] : undefined;
  if (!origin || MONTH_BY_NAME.has(origin)) return { span, groups };
  return { span: { ...span, start: span.start + 3 }, groups: { ...groups, weekday: undefined } };
}

/** Extends `3 APR 27` over its weekday, which would otherwise read as an airport: `SAT`. */
function includeTrailingWeekday(source: SourceText, date: DateToken): DateToken {
  const [matchedText = '', name = ''] = TRAILING_WEEKDAY.exec(getTextAfter(source, date)) ?? [];
  if (date.year === undefined) return date;
  const weekday = new Date(Date.UTC(date.year, date.month - 1, date.day)).getUTCDay();
  return WEEKDAY_BY_NAME.get(name) === weekday ? { ...date, end: date.end + matchedText.length } : date;
}

/** Finds the dates of `source`. `3 - 6 Jun 2027` gives two adjacent tokens. */
export function findDates(source: SourceText, referenceDate: string): DateToken[] {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const candidates = DATE_PATTERNS.flatMap((pattern) => [...source.folded.matchAll(pattern)]).flatMap(
    (match) => {
      const { span, groups } = removeAirportCode(source, match);
      const date = readDate(span, groups, referenceYear);
      const endDay = groups.endDay ? Number(groups.endDay) : undefined;
      const isValidRange = endDay === undefined || (endDay > date.day && endDay <= 31);
      const isBarePair = Boolean(groups.separator) && !groups.year && !groups.weekday;
      if (isBarePair && !isDayAndMonth(source, span)) return [];
      const isValid = isValidRange && isPlausible(date, match[0], referenceYear);
      return isValid ? [{ ...span, date, endDay }] : [];
    },
  );
  return removeOverlaps(source, candidates).flatMap(({ date, endDay }) => {
    if (endDay === undefined) return [includeTrailingWeekday(source, date)];
    const boundary = date.end - 1;
    return [
      { ...date, end: boundary },
      { ...date, start: boundary, day: endDay, weekday: undefined },
    ];
  });
}

/** Returns the first two dates that a dash or a word such as `until` joins. */
export function findDateRange(source: SourceText, dates: DateToken[]): [DateToken, DateToken] | undefined {
  for (const [index, first] of dates.entries()) {
    const second = dates[index + 1];
    if (!second) break;
    const gap = getTextBetween(source, first, second);
    if (gap === '' || RANGE_GAP.test(gap)) return [first, second];
  }
  return undefined;
}
