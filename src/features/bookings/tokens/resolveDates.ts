import type { ParseOptions } from '../types';
import type { DateToken } from './dates';
import { addDays, countDaysBetween } from '../../../utils/dates';

type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateOptions extends ParseOptions {
  /** The order that the text's language or issuer implies. Only the dates themselves overrule it. */
  dateOrder?: DateOrder;
}

type DateSequence = (DateToken | undefined)[];
type IsoDateSequence = (string | undefined)[];

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const MONTH_FIRST_LOCALE = /^en$|[-_](US|PH|PR)\b/i;
const LEAP_YEAR_INTERVAL = 4;
/** Swapping day and month moves two different dates of one month at least this far apart. */
const SHORTEST_MONTH_DAYS = 28;
const RECENT_PAST_DAYS = 120;

/** Returns undefined when the calendar has no such day. */
function createIsoDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
}

function getWeekday(isoDate: string): number {
  return new Date(isoDate).getUTCDay();
}

function applyOrder(date: DateToken, order: DateOrder): DateToken {
  if (!date.isOrderAmbiguous) return date;
  const shouldSwap = date.month > 12 || (order === 'monthFirst' && date.day <= 12);
  return shouldSwap ? { ...date, day: date.month, month: date.day } : date;
}

function findNextOccurrence({ year, month, day }: DateToken, earliestDate: string): string | undefined {
  if (year !== undefined) return createIsoDate(year, month, day);
  const firstYear = Number(earliestDate.slice(0, 4));
  for (let offset = 0; offset <= LEAP_YEAR_INTERVAL; offset += 1) {
    const isoDate = createIsoDate(firstYear + offset, month, day);
    if (isoDate && isoDate >= earliestDate) return isoDate;
  }
  return undefined;
}

function resolveSequence(sequence: DateSequence, startDate: string): IsoDateSequence {
  let earliestDate = startDate;
  return sequence.map((date) => {
    const isoDate = date && findNextOccurrence(date, earliestDate);
    // A flight across the date line lands on the day before it departs.
    if (isoDate) earliestDate = addDays(isoDate, -1);
    return isoDate;
  });
}

export function getLocaleOrder(locale: string): DateOrder {
  return MONTH_FIRST_LOCALE.test(locale) ? 'monthFirst' : 'dayFirst';
}

/** Applies each test in turn, and returns the order that is the only one to pass it. */
function detectOrder(sequence: DateToken[], documentDates: DateToken[], options: DateOptions): DateOrder {
  const ambiguousDates = documentDates.filter((date) => date.isOrderAmbiguous);
  const resolve = (date: DateToken, order: DateOrder): string =>
    findNextOccurrence(applyOrder(date, order), options.referenceDate) ?? '';
  const ambiguousSequence = sequence.filter((date) => date.isOrderAmbiguous);
  const [first, last] = [ambiguousSequence[0], ambiguousSequence.at(-1)];
  const countDays = (order: DateOrder): number =>
    first && last ? countDaysBetween(resolve(first, order), resolve(last, order)) : 0;
  const tests: ((order: DateOrder) => boolean)[] = [
    (order) => ambiguousDates.every((date) => (order === 'dayFirst' ? date.month : date.day) <= 12),
    (order) =>
      ambiguousDates.every((date) => [undefined, getWeekday(resolve(date, order))].includes(date.weekday)),
    (order) => countDays(order) >= 0,
    (order) => order === options.dateOrder,
    (order) => countDays(order) < SHORTEST_MONTH_DAYS,
  ];
  for (const test of tests) {
    const [order, otherOrder] = DATE_ORDERS.filter(test);
    if (order && !otherOrder) return order;
  }
  return getLocaleOrder(options.locale);
}

/** Returns the earliest date that the first token may take when it has no year. */
function chooseStartDate(dates: DateToken[], referenceDate: string): string {
  const datedToken = dates.find((date) => date.year !== undefined);
  const printedDate = datedToken && findNextOccurrence(datedToken, referenceDate);
  if (printedDate) return addDays(printedDate, -363);

  const recentStartDate = addDays(referenceDate, -RECENT_PAST_DAYS);
  const recentDates = resolveSequence(dates, recentStartDate);
  const isUnfinished = (recentDates.at(-1) ?? '') >= referenceDate;
  const isWeekdayConfirmed = dates[0]?.weekday === getWeekday(recentDates[0] ?? '');
  return isUnfinished || isWeekdayConfirmed ? recentStartDate : referenceDate;
}

/**
 * Converts `sequence`, which is in chronological order, to ISO dates. `documentDates` supplies the
 * evidence for the order of day and month, and the year of a date that is printed twice.
 */
export function resolveDates(
  sequence: DateSequence,
  documentDates: DateToken[],
  options: DateOptions,
): IsoDateSequence {
  const order = detectOrder(
    sequence.filter((date) => date !== undefined),
    documentDates,
    options,
  );
  const yearByDay = new Map<string, number>();
  for (const { year, month, day } of documentDates.map((date) => applyOrder(date, order))) {
    // An older date with the same day and month is a date of birth.
    if (year && year >= Number(options.referenceDate.slice(0, 4)) - 2) yearByDay.set(`${month}-${day}`, year);
  }
  const dates = sequence
    .map((date) => date && applyOrder(date, order))
    .map((date) => date && { ...date, year: date.year ?? yearByDay.get(`${date.month}-${date.day}`) });
  const startDate = chooseStartDate(
    dates.filter((date) => date !== undefined),
    options.referenceDate,
  );
  return resolveSequence(dates, startDate);
}
