import { i18n } from '../../i18n/i18n';
import { formatDate, isInCurrentYear } from '../../utils/dateFormats';
import { addDays, type DateRange, getMonthStart, includesDate, MAX_DATE, MIN_DATE } from '../../utils/dates';
import { type Trip } from '../trips/localTrips';

const RECENT_DAY_COUNT = 365;

export type ListPeriod = 'upcoming' | 'recentPast' | 'allPast';

export type TripListRow =
  | { kind: 'heading'; key: string; title: string }
  | { kind: 'trip'; key: string; trip: Trip; hasMonthHeading: boolean };

export function getPeriodRange(period: ListPeriod, today: string): DateRange {
  if (period === 'upcoming') return { startDate: today, endDate: MAX_DATE };
  return {
    startDate: period === 'recentPast' ? addDays(today, -RECENT_DAY_COUNT) : MIN_DATE,
    endDate: today,
  };
}

function groupByMonth(trips: Trip[]): TripListRow[] {
  const rows: TripListRow[] = [];
  let previousMonth: string | undefined;
  for (const trip of trips) {
    const month = getMonthStart(trip.startDate);
    if (month !== previousMonth) {
      const title = formatDate(month, isInCurrentYear(month) ? 'month' : 'monthYear');
      rows.push({ kind: 'heading', key: month, title });
    }
    rows.push({ kind: 'trip', key: trip.id, trip, hasMonthHeading: true });
    previousMonth = month;
  }
  return rows;
}

/** Lists the trips in progress, then the future ones by month. `trips` is sorted by start date. */
export function buildUpcomingRows(trips: Trip[], today: string): TripListRow[] {
  const currentRows = trips
    .filter((trip) => includesDate(trip, today))
    .map((trip): TripListRow => ({ kind: 'trip', key: trip.id, trip, hasMonthHeading: false }));
  const futureRows = groupByMonth(trips.filter((trip) => trip.startDate > today));
  if (currentRows.length === 0) return futureRows;
  return [
    { kind: 'heading', key: 'current', title: i18n.t('calendar:list.current') },
    ...currentRows,
    ...futureRows,
  ];
}

/** Lists the finished trips by month, latest first. `trips` is sorted by start date. */
export function buildPastRows(trips: Trip[], today: string): TripListRow[] {
  return groupByMonth(trips.filter((trip) => trip.endDate < today).reverse());
}
