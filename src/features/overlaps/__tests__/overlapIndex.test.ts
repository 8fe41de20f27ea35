import { buildFriendTrip, buildOverlap, buildOwnTrip } from '../../../testing/builders';
import { buildOverlapIndex } from '../overlapIndex';

const trip = buildOwnTrip({ startDate: '2031-05-05', endDate: '2031-05-08' });
const overlap = buildOverlap(trip, buildFriendTrip());
const sources = { overlaps: [overlap], visits: [], ownTrips: [trip], today: '2031-05-08' };

it('indexes an overlap under both trip ids', () => {
  expect([...buildOverlapIndex(sources).overlapsByTripId.keys()]).toEqual([trip.id, overlap.friendTrip.id]);
});

it.each([
  ['the trip is deleted', { ownTrips: [] }],
  ['the trip has another city', { ownTrips: [{ ...trip, cityId: 'LIS' }] }],
  ['the trip no longer covers its dates', { ownTrips: [{ ...trip, endDate: '2031-05-06' }] }],
  ['its last day has passed', { today: '2031-05-09' }],
])('omits a cached overlap when %s', (_name, overrides) => {
  expect(buildOverlapIndex({ ...sources, ...overrides }).overlaps).toEqual([]);
});
