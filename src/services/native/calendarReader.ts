import { type CalendarReader } from '../calendarReader';

export const calendarReader = {} as CalendarReader;
