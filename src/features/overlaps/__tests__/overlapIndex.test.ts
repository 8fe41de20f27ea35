import { buildFriendTrip, buildOverlap, buildOwnTrip } from '../../../testing/builders';
import { buildOverlapIndex, filterValidOverlaps } from '../overlapIndex';

const trip = buildOwnTrip({ startDate: '2031-05-05', endDate: '2031-05-08' });
const overlap = buildOverlap(trip, buildFriendTrip());
const sources = { overlaps: [overlap], visits: [], today: '2031-05-08' };

it('indexes an overlap under both trip ids', () => {
  expect([...buildOverlapIndex(sources).overlapsByTripId.keys()]).toEqual([trip.id, overlap.friendTrip.id]);
});

it('omits an overlap whose last day has passed', () => {
  expect(buildOverlapIndex({ ...sources, today: '2031-05-09' }).overlaps).toEqual([]);
});

it('keeps a cached overlap that its trip still covers', () => {
  expect(filterValidOverlaps([overlap], [trip])).toEqual([overlap]);
});

it.each([
  ['the trip is deleted', []],
  ['the trip has another city', [{ ...trip, cityId: 'LIS' }]],
  ['the trip no longer covers its dates', [{ ...trip, endDate: '2031-05-06' }]],
])('omits a cached overlap when %s', (_name, ownTrips) => {
  expect(filterValidOverlaps([overlap], ownTrips)).toEqual([]);
});
