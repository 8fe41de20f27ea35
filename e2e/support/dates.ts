import { addDays, getToday } from '../../src/utils/dates';

export function getFutureDate(dayOffset: number) {
  return addDays(getToday(), dayOffset);
}

/** Returns the year in which `monthDay` (MM-DD) next lies in the future. */
export function getNextYear(monthDay: string) {
  const year = Number(getToday().slice(0, 4));
  return `${year}-${monthDay}` > getToday() ? year : year + 1;
}
