// A local date is a YYYY-MM-DD string. Arithmetic runs in UTC, where every day has 24 hours, so
// results do not depend on the device's time zone.

import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_IN_WEEK = 7;

// The first and last dates that the server accepts.
export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the date that the device's clock shows at `instant`. */
export function getDeviceDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function getToday(): string {
  return getDeviceDate(new Date());
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns a negative number when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / millisecondsInDay;
}

export function countRangeDays(range: DateRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function includesDate(range: DateRange, date: string): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function hasSharedDate(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function compareStartDates(first: DateRange, second: DateRange): number {
  if (first.startDate === second.startDate) return 0;
  return first.startDate < second.startDate ? -1 : 1;
}
