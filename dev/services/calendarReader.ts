import { type CalendarReader } from '../../src/services/calendarReader';

export const calendarReader = {} as CalendarReader;
