import { create } from 'zustand';

/** Trips that the Map must bring inside its date filter the next time it renders. */
export type MapFocusRequest = { kind: 'trip'; tripId: string } | { kind: 'allUpcoming' };

export const useMapFocusStore = create<{ request: MapFocusRequest | null }>(() => ({ request: null }));

export function requestMapFocus(request: MapFocusRequest): void {
  useMapFocusStore.setState({ request });
}
