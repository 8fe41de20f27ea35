import { create } from 'zustand';

/** Trips that the Map must bring inside its date filter the next time it renders. */
export type MapFocusRequest = { kind: 'trip'; tripId: string } | { kind: 'allUpcoming' };

/** The requests that the Map has yet to read, newest first. */
export const useMapFocusStore = create<{ requests: MapFocusRequest[] }>(() => ({ requests: [] }));

export function requestMapFocus(request: MapFocusRequest): void {
  useMapFocusStore.setState(({ requests }) => ({ requests: [request, ...requests] }));
}

export function removeMapFocusRequests(readRequests: MapFocusRequest[]): void {
  useMapFocusStore.setState(({ requests }) => ({
    requests: requests.filter((request) => !readRequests.includes(request)),
  }));
}
