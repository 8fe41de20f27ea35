// A month is identified by its first date.

import { addDays, countRangeDays, type DateRange, DAYS_IN_WEEK, getMonthStart } from '../../utils/dates';

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthStart(date.toISOString());
}

/** The count is negative if `endMonth` precedes `startMonth`. */
export function countMonthsBetween(startMonth: string, endMonth: string): number {
  const [start, end] = [new Date(startMonth), new Date(endMonth)];
  return (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
}

export function getMonthRange(month: string): DateRange {
  return { startDate: month, endDate: addDays(addMonths(month, 1), -1) };
}

function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((new Date(date).getUTCDay() - firstWeekday + DAYS_IN_WEEK) % DAYS_IN_WEEK));
}

/** Returns the whole weeks that cover `month`. `firstWeekday` is 0 for Sunday and 1 for Monday. */
export function getGridRange(month: string, firstWeekday: number): DateRange {
  const lastWeekStart = getWeekStart(getMonthRange(month).endDate, firstWeekday);
  return { startDate: getWeekStart(month, firstWeekday), endDate: addDays(lastWeekStart, DAYS_IN_WEEK - 1) };
}

export function listWeeks(gridRange: DateRange): DateRange[] {
  return Array.from({ length: countRangeDays(gridRange) / DAYS_IN_WEEK }, (_, index) => {
    const startDate = addDays(gridRange.startDate, index * DAYS_IN_WEEK);
    return { startDate, endDate: addDays(startDate, DAYS_IN_WEEK - 1) };
  });
}

export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => addDays(weekStart, index));
}
