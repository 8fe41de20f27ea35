import { type SharedTrip } from '../../api/types';
import { compareStartDates, countDaysBetween, countRangeDays, type DateRange } from '../../utils/dates';

interface TravelTotals {
  tripCount: number;
  countryCount: number;
  dayCount: number;
}

/** Counts the dates that lie in at least one of `ranges`. */
function countDistinctDays(ranges: DateRange[]): number {
  let dayCount = 0;
  let lastCountedDate = '';
  for (const range of [...ranges].sort(compareStartDates)) {
    if (range.endDate <= lastCountedDate) continue;
    dayCount +=
      range.startDate > lastCountedDate
        ? countRangeDays(range)
        : countDaysBetween(lastCountedDate, range.endDate);
    lastCountedDate = range.endDate;
  }
  return dayCount;
}

/** Past and planned trips both count. */
export function computeTravelTotals(trips: SharedTrip[]): TravelTotals {
  return {
    tripCount: trips.length,
    countryCount: new Set(trips.map((trip) => trip.city.countryCode)).size,
    dayCount: countDistinctDays(trips),
  };
}
