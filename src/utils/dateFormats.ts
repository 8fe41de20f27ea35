import { getCalendars, getLocales } from 'expo-localization';

import { countRangeDays, type DateRange, getToday } from './dates';

const MIN_DAYS_FOR_START_YEAR = 300;

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Constructing a formatter costs far more than using one.
const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

function getFormatter(style: DateStyle): Intl.DateTimeFormat {
  formatters[style] ??= new Intl.DateTimeFormat(getDeviceLocale(), {
    ...DATE_STYLES[style],
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return formatters[style];
}

export function formatDate(date: string, style: DateStyle): string {
  return getFormatter(style).format(Date.parse(date));
}

/** Formats an HH:MM wall-clock time without converting it to another time zone. */
export function formatTime(time: string): string {
  const style = getCalendars()[0].uses24hourClock === false ? 'time12' : 'time24';
  return getFormatter(style).format(Date.parse(`2000-01-01T${time}:00Z`));
}

export function isInCurrentYear(date: string): boolean {
  return date.slice(0, 4) === getToday().slice(0, 4);
}

/** Returns "Wed 5 May" in the current year and "5 May 2031" in any other. */
export function formatDay(date: string): string {
  return formatDate(date, isInCurrentYear(date) ? 'weekdayDayMonth' : 'dayMonthYear');
}

/** Returns "5–8 May" or "May 5–8", by locale. Hermes has no DateTimeFormat.formatRange. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endText = formatDate(endDate, isInCurrentYear(endDate) ? 'dayMonth' : 'dayMonthYear');
  if (startDate === endDate) return endText;

  const endDayPattern = new RegExp(`\\b${getDayOfMonth(endDate)}\\b`, 'g');
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  // A locale with numeric months can print the same number for the month and the day.
  if (isSameMonth && endText.match(endDayPattern)?.length === 1) {
    // A period after a leading day marks an ordinal, as in the German "3.–6. Juni".
    const ordinalMark = endText.startsWith(`${getDayOfMonth(endDate)}.`) ? '.' : '';
    return endText.replace(endDayPattern, `${getDayOfMonth(startDate)}${ordinalMark}–$&`);
  }
  // "30 Dec – 2 Jan 2028" implies its start year, but "9 Jan – 9 Jan 2028" does not.
  const isStartYearImplied = countRangeDays({ startDate, endDate }) < MIN_DAYS_FOR_START_YEAR;
  return `${formatDate(startDate, isStartYearImplied ? 'dayMonth' : 'dayMonthYear')} – ${endText}`;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}
