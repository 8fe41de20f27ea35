import fc from 'fast-check';

import { type SharedTrip } from '../../../api/types';
import { buildFriendTrip, buildOwnTrip, LISBON, LONDON } from '../../../testing/builders';
import { addDays } from '../../../utils/dates';
import { buildOverlapIndex } from '../../overlaps/overlapIndex';
import { type Trip } from '../../trips/localTrips';
import { findOverlaps } from '../findOverlaps';
import { buildMonthLayout } from '../monthLayout';

// February 2027 starts on a Monday, so day 1 is column 0 of the first week.
function getDates(firstDay: number, lastDay: number) {
  return { startDate: addDays('2027-01-31', firstDay), endDate: addDays('2027-01-31', lastDay) };
}

function buildWeeks(trips: Trip[], visits: SharedTrip[] = []) {
  const range = getDates(1, 28);
  const sources = {
    overlaps: findOverlaps(trips),
    visits,
    today: range.startDate,
  };
  return buildMonthLayout(range, trips, buildOverlapIndex(sources));
}

function buildWeekLongTrips(count: number) {
  return Array.from({ length: count }, () => buildFriendTrip({ city: LISBON, ...getDates(1, 7) }));
}

it('splits a trip into one segment per week', () => {
  const weeks = buildWeeks([buildFriendTrip(getDates(6, 16))]);

  expect(weeks.flatMap((week) => week.lanes.flat())).toMatchObject([
    { firstColumn: 5, lastColumn: 6, hasTripStart: true, hasTripEnd: false },
    { firstColumn: 0, lastColumn: 6, hasTripStart: false, hasTripEnd: false },
    { firstColumn: 0, lastColumn: 1, hasTripStart: false, hasTripEnd: true },
  ]);
});

it('puts consecutive trips in one lane', () => {
  const [week] = buildWeeks([buildFriendTrip(getDates(1, 3)), buildFriendTrip(getDates(4, 5))]);

  expect(week?.lanes).toHaveLength(1);
});

it('puts trips that share a day in separate lanes', () => {
  const [week] = buildWeeks([buildFriendTrip(getDates(1, 3)), buildFriendTrip(getDates(3, 5))]);

  expect(week?.lanes).toHaveLength(2);
});

it('counts the trips past three lanes on each of their days', () => {
  const [week] = buildWeeks([
    ...buildWeekLongTrips(3),
    buildFriendTrip(getDates(2, 3)),
    buildFriendTrip(getDates(3, 4)),
  ]);

  expect(week?.days.map((day) => day.hiddenCount)).toEqual([0, 1, 2, 1, 0, 0, 0]);
});

it("gives lanes to the user's trip, then an overlapping trip, then a visit", () => {
  const visit = buildFriendTrip({ city: LONDON, ...getDates(3, 6) });
  const overlappingTrip = buildFriendTrip(getDates(4, 6));
  const ownTrip = buildOwnTrip(getDates(5, 6));

  const [week] = buildWeeks([...buildWeekLongTrips(3), visit, overlappingTrip, ownTrip], [visit]);

  const fridaySegments = week?.lanes
    .flat()
    .filter(({ firstColumn, lastColumn }) => firstColumn <= 4 && 4 <= lastColumn);
  expect(fridaySegments?.map(({ trip }) => trip)).toEqual([ownTrip, overlappingTrip, visit]);
});

it('draws a trip on the days that have a free lane when no lane fits all of it', () => {
  const ownTrips = Array.from({ length: 3 }, () => buildOwnTrip(getDates(1, 2)));

  const [week] = buildWeeks([...ownTrips, buildFriendTrip(getDates(2, 6))]);

  expect(week?.lanes[0]?.[1]).toMatchObject({
    firstColumn: 2,
    lastColumn: 5,
    hasTripStart: false,
    hasTripEnd: true,
  });
});

it('marks only the shared days of an overlap', () => {
  const weeks = buildWeeks([buildFriendTrip(getDates(1, 8)), buildOwnTrip(getDates(7, 10))]);

  const overlapDays = weeks.flatMap((week) => week.days).filter((day) => day.hasOverlap);
  expect(overlapDays.map((day) => day.date)).toEqual(['2027-02-07', '2027-02-08']);
});

it('accounts for every trip of a day with a bar or in the hidden count', () => {
  const tripArbitrary = fc
    .tuple(fc.integer({ min: -10, max: 30 }), fc.nat(20))
    .map(([firstDay, nightCount]) => buildFriendTrip(getDates(firstDay, firstDay + nightCount)));

  fc.assert(
    fc.property(fc.array(tripArbitrary, { maxLength: 15 }), (trips) => {
      for (const { days, lanes } of buildWeeks(trips)) {
        days.forEach(({ date, hiddenCount }, column) => {
          const bars = lanes.flat().filter((bar) => bar.firstColumn <= column && column <= bar.lastColumn);
          const dayTrips = trips.filter((trip) => trip.startDate <= date && date <= trip.endDate);
          expect(bars.length + hiddenCount).toBe(dayTrips.length);
        });
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
