import { useEffect, useMemo, useState } from 'react';

import { type Circle } from '../../../api/types';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { useToday } from '../../../hooks/useToday';
import {
  type MapFocusRequest,
  removeMapFocusRequests,
  useMapFocusStore,
} from '../../../stores/mapFocusStore';
import { type DateRange, hasSharedDate } from '../../../utils/dates';
import { useCircle } from '../../friends/hooks/useCircles';
import { isOwnTrip, type Trip } from '../../trips/localTrips';
import {
  type DateFilter,
  DEFAULT_DATE_FILTER,
  getDefaultFilter,
  getFilterRange,
  widenFilter,
} from '../dateFilter';

interface Selection {
  /** Null until the user chooses dates. */
  dateFilter: DateFilter | null;
  circleId: string | null;
  /** The requests since the user last chose dates, newest first. */
  focusRequests: MapFocusRequest[];
}

const INITIAL_SELECTION: Selection = { dateFilter: null, circleId: null, focusRequests: [] };

interface FilterResult {
  /** The user's choice or the default, after widening. */
  dateFilter: DateFilter;
  range: DateRange;
  /** The default 90 days hold no trips, and `dateFilter` shows later ones instead. */
  isDefaultWidened: boolean;
  trips: Trip[];
}

export interface MapFilters extends FilterResult {
  circle: Circle | undefined;
  /** The city of the trip that the user saved last. */
  focusedCityId: string | undefined;
  hasUserSelection: boolean;
  /** Changes with each choice of the user and each focus request, and not with the data. */
  selectionKey: string;
  selectDates: (dateFilter: DateFilter) => void;
  selectCircle: (circleId: string | null) => void;
  resetFilters: () => void;
}

function filterByCircle(trips: Trip[], circle: Circle | undefined): Trip[] {
  if (!circle) return trips;
  const memberIds = new Set(circle.memberIds);
  return trips.filter((trip) => isOwnTrip(trip) || memberIds.has(trip.ownerId));
}

/** Returns the trip that the date filter must reach to satisfy `request`. */
function findRequestedTrip(sortedTrips: Trip[], request: MapFocusRequest, today: string): Trip | undefined {
  return request.kind === 'trip'
    ? sortedTrips.find((trip) => trip.id === request.tripId)
    : sortedTrips.findLast((trip) => trip.endDate >= today);
}

function filterByDates(sortedTrips: Trip[], selection: Selection, today: string): FilterResult {
  const defaultFilter = getDefaultFilter(sortedTrips, today);
  const dateFilter = selection.focusRequests
    .flatMap((request) => findRequestedTrip(sortedTrips, request, today) ?? [])
    .reduce((filter, trip) => widenFilter(filter, trip, today), selection.dateFilter ?? defaultFilter);
  const range = getFilterRange(dateFilter, today);
  return {
    dateFilter,
    range,
    isDefaultWidened: selection.dateFilter === null && defaultFilter !== DEFAULT_DATE_FILTER,
    trips: sortedTrips.filter((trip) => hasSharedDate(trip, range)),
  };
}

/** Holds the filters in component state, which resets them when the account changes. */
export function useMapFilters(sortedTrips: Trip[]): MapFilters {
  const today = useToday();
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const circle = useCircle(selection.circleId);

  const requests = useScreenStore(useMapFocusStore, (state) => state.requests);
  const [newestRequest] = selection.focusRequests;
  if (requests.length > 0 && requests[0] !== newestRequest) {
    setSelection({ ...selection, focusRequests: [...requests, ...selection.focusRequests] });
  }
  useEffect(() => {
    if (requests.length > 0) removeMapFocusRequests(requests);
  }, [requests]);

  const result = useMemo(
    () => filterByDates(filterByCircle(sortedTrips, circle), selection, today),
    [sortedTrips, circle, selection, today],
  );

  return {
    ...result,
    circle,
    focusedCityId:
      newestRequest?.kind === 'trip'
        ? findRequestedTrip(result.trips, newestRequest, today)?.cityId
        : undefined,
    hasUserSelection: selection.dateFilter !== null || circle !== undefined,
    selectionKey: JSON.stringify(selection),
    selectDates: (dateFilter) => setSelection((current) => ({ ...current, dateFilter, focusRequests: [] })),
    selectCircle: (circleId) => setSelection((current) => ({ ...current, circleId })),
    resetFilters: () => setSelection(INITIAL_SELECTION),
  };
}
