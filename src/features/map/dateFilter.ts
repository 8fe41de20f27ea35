import { addDays, type DateRange, hasSharedDate, MAX_DATE } from '../../utils/dates';

/** Ordered from the narrowest to the widest. */
export const DATE_PRESETS = ['next30Days', 'next90Days', 'next12Months', 'allUpcoming'] as const;

export type DateFilter = { kind: (typeof DATE_PRESETS)[number] } | { kind: 'custom'; range: DateRange };

export const DEFAULT_DATE_FILTER: DateFilter = { kind: 'next90Days' };

const PRESET_DAY_COUNTS = { next30Days: 30, next90Days: 90, next12Months: 365 };

export function getFilterRange(filter: DateFilter, today: string): DateRange {
  if (filter.kind === 'custom') return filter.range;
  const endDate = filter.kind === 'allUpcoming' ? MAX_DATE : addDays(today, PRESET_DAY_COUNTS[filter.kind]);
  return { startDate: today, endDate };
}

/** Returns a range with an end date that can be displayed, which "allUpcoming" does not have. */
export function getBoundedRange(filter: DateFilter, today: string): DateRange {
  return getFilterRange(filter.kind === 'allUpcoming' ? { kind: 'next12Months' } : filter, today);
}

/** Returns `filter` if it includes `trip`, or else the narrowest wider filter that does. */
export function widenFilter(filter: DateFilter, trip: DateRange, today: string): DateFilter {
  if (hasSharedDate(getFilterRange(filter, today), trip)) return filter;

  const preset = DATE_PRESETS.find((kind) => hasSharedDate(getFilterRange({ kind }, today), trip));
  if (preset && filter.kind !== 'custom') return { kind: preset };

  const { startDate, endDate } = getBoundedRange(filter, today);
  const range =
    trip.endDate < startDate ? { startDate: trip.startDate, endDate } : { startDate, endDate: trip.endDate };
  return { kind: 'custom', range };
}

/** Returns the next 90 days, widened to the soonest of `sortedTrips` when all of them are later. */
export function getDefaultFilter(sortedTrips: DateRange[], today: string): DateFilter {
  const soonestTrip = sortedTrips.find((trip) => trip.endDate >= today);
  return soonestTrip ? widenFilter(DEFAULT_DATE_FILTER, soonestTrip, today) : DEFAULT_DATE_FILTER;
}
