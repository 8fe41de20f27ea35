import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/DeviceServices';
import { addDays } from '../../../utils/dates';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { buildCandidates, type CalendarCandidate, normalizeEvents } from '../calendarCandidates';
import { matchCities } from '../matchCities';

const IMPORT_DAY_COUNT = 365;

interface CalendarCandidates {
  candidates: CalendarCandidate[];
  isLoading: boolean;
  /** Reading the calendar, or loading the user's trips, failed. */
  error: Error | null;
  /** The candidates are usable but have no cities. */
  hasMatchFailed: boolean;
  refetch: () => void;
}

/** Reads the device calendar, so it requires the granted permission. */
export function useCalendarCandidates(): CalendarCandidates {
  const { calendarReader } = useServices();
  const today = useToday();
  const ownTrips = useOwnTrips();
  const range = { startDate: today, endDate: addDays(today, IMPORT_DAY_COUNT) };
  const events = useQuery({
    queryKey: ['calendarImport', 'events', range],
    queryFn: async () => normalizeEvents(await calendarReader.listEvents(range)),
    staleTime: 0,
    gcTime: 0,
  });
  const locations = useMemo(() => [...new Set(events.data?.map((event) => event.location))], [events.data]);
  const cities = useQuery({
    queryKey: ['calendarImport', 'cities', locations],
    queryFn: () => matchCities(locations),
    gcTime: 0,
  });

  const candidates = useMemo(
    () => buildCandidates(events.data ?? [], cities.data ?? new Map(), ownTrips.trips),
    [events.data, cities.data, ownTrips.trips],
  );
  return {
    candidates,
    isLoading: events.isPending || cities.isPending || ownTrips.isLoading,
    error: events.error ?? ownTrips.error,
    hasMatchFailed: cities.isLoadingError,
    refetch() {
      void events.refetch();
      void cities.refetch();
      ownTrips.refetch();
    },
  };
}
