import { buildOwnTrip } from '../../../testing/builders';
import { getLocalTrips } from '../localTrips';

it('leaves a trip without mutations unmarked', () => {
  const trip = buildOwnTrip();

  expect(getLocalTrips([trip], [])).toEqual([trip]);
});

it('sorts a pending trip among the synced trips by startDate', () => {
  const syncedTrip = buildOwnTrip({ startDate: '2031-06-03' });
  const trip = buildOwnTrip({ startDate: '2031-05-01' });

  const trips = getLocalTrips([syncedTrip], [{ kind: 'createTrip', tripId: trip.id, trip }]);

  expect(trips).toEqual([{ ...trip, syncState: 'pending' }, syncedTrip]);
});

it.each([
  [{ visibility: 'everyone' }, { visibility: 'private' }, 'stillShared'],
  [{ visibility: 'everyone' }, { visibility: 'circle', circleId: 'uni' }, 'stillShared'],
  [{ visibility: 'circle', circleId: 'uni' }, { circleId: 'family' }, 'stillShared'],
  [{ visibility: 'circle', circleId: 'uni' }, { title: 'Reunion' }, 'pending'],
  [{ visibility: 'private' }, { visibility: 'circle', circleId: 'uni' }, 'pending'],
])('marks %j with pending changes %j as %s', (fields, changes, expectedState) => {
  const trip = buildOwnTrip(fields);

  const [localTrip] = getLocalTrips([trip], [{ kind: 'updateTrip', tripId: trip.id, changes }]);

  expect(localTrip.syncState).toBe(expectedState);
});
