export type CalendarReader = object;
