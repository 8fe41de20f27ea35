import { buildFriendTrip, buildOwnTrip, LISBON } from '../../../testing/builders';
import { findOverlaps } from '../findOverlaps';

it('finds the one day on which a trip ends and the other starts', () => {
  const friendTrip = buildFriendTrip({ startDate: '2027-05-01', endDate: '2027-05-05' });
  const ownTrip = buildOwnTrip({ startDate: '2027-05-05', endDate: '2027-05-08' });

  expect(findOverlaps([friendTrip, ownTrip])).toEqual([
    { tripId: ownTrip.id, friendTrip, cityId: 'PAR', fromDate: '2027-05-05', toDate: '2027-05-05' },
  ]);
});

it.each([
  ['trips to different cities', [buildOwnTrip(), buildFriendTrip({ city: LISBON })]],
  [
    'trips on different dates',
    [buildOwnTrip({ startDate: '2020-05-01', endDate: '2020-05-04' }), buildFriendTrip()],
  ],
  ["two friends' trips", [buildFriendTrip(), buildFriendTrip({ ownerId: 'user-tom' })]],
  ["two of the user's trips", [buildOwnTrip(), buildOwnTrip()]],
])('finds no overlap between %s', (_name, trips) => {
  expect(findOverlaps(trips)).toEqual([]);
});
