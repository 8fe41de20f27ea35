import { type OwnTrip, type SharedTrip } from '../../api/types';
import { type Person } from '../../components/Avatar';
import { applyToTrips, type Mutation } from '../../sync/mutations';
import { compareStartDates } from '../../utils/dates';

export interface LocalTrip extends OwnTrip {
  /** Absent once synced. "stillShared" is a pending change that takes the trip away from some friends. */
  syncState?: 'pending' | 'stillShared';
}

export type Trip = LocalTrip | SharedTrip;

export function isOwnTrip(trip: Trip): trip is LocalTrip {
  return 'visibility' in trip;
}

export function getOwner(trip: Trip): Person {
  return { id: trip.ownerId, displayName: trip.ownerName };
}

export function getLocalTrips(serverTrips: OwnTrip[], mutations: Mutation[]): LocalTrip[] {
  const serverTripsById = new Map(serverTrips.map((trip) => [trip.id, trip]));
  const trips = mutations.reduce(applyToTrips, serverTrips).map((trip): LocalTrip => {
    const serverTrip = serverTripsById.get(trip.id);
    if (trip === serverTrip) return trip;
    return {
      ...trip,
      syncState: serverTrip && isAudienceReduced(serverTrip, trip) ? 'stillShared' : 'pending',
    };
  });
  return trips.sort(compareStartDates);
}

function isAudienceReduced(before: OwnTrip, after: OwnTrip): boolean {
  if (before.visibility === 'private' || after.visibility === 'everyone') return false;
  return before.visibility !== after.visibility || before.circleId !== after.circleId;
}
