import { buildFriendTrip, buildOwnTrip, LONDON } from '../../../testing/builders';
import { formatSegmentLabel } from '../calendarTexts';

it.each([
  { trip: buildOwnTrip(), columnCount: 4, isVisit: false, expected: 'Paris' },
  { trip: buildFriendTrip(), columnCount: 4, isVisit: false, expected: 'Ana · Paris' },
  { trip: buildFriendTrip(), columnCount: 1, isVisit: false, expected: 'Ana' },
  {
    trip: buildFriendTrip({ city: LONDON }),
    columnCount: 4,
    isVisit: true,
    expected: 'Ana is coming to London',
  },
  { trip: buildFriendTrip({ city: LONDON }), columnCount: 3, isVisit: true, expected: 'Ana · London' },
])('labels a bar of $columnCount columns $expected', ({ trip, columnCount, isVisit, expected }) => {
  const segment = { trip, firstColumn: 0, lastColumn: columnCount - 1, hasTripStart: true, hasTripEnd: true };

  expect(formatSegmentLabel(segment, isVisit)).toBe(expected);
});
