import { buildFriendTrip } from '../../../testing/builders';
import { describePresence } from '../presence';

const range = { startDate: '2031-05-05', endDate: '2031-05-08' };

function buildStay(ownerName, startDate = range.startDate, endDate = range.endDate) {
  return buildFriendTrip({ ownerId: ownerName, ownerName, startDate, endDate });
}

it.each([
  ['2031-05-01', '2031-05-06', 'Ana is there until 6 May'],
  ['2031-05-08', '2031-05-12', 'Ana is there from 8 May'],
  ['2031-05-01', '2031-05-12', 'Ana is there the whole time'],
  ['2031-05-06', '2031-05-07', 'Ana is there 6–7 May 2031'],
])('describes a stay from %s to %s', (startDate, endDate, expectedText) => {
  expect(describePresence([buildStay('Ana', startDate, endDate)], range)).toMatchObject({
    text: expectedText,
    hasOverlap: true,
  });
});

it.each([
  [['Ana', 'Tom'], 'Ana and Tom are there too'],
  [['Ana', 'Tom', 'Leo'], 'Ana and 2 other friends are there too'],
])('summarizes the friends %j', (names, expectedText) => {
  expect(
    describePresence(
      names.map((name) => buildStay(name)),
      range,
    ).text,
  ).toBe(expectedText);
});

it('suggests the closest stay when none overlaps', () => {
  const trips = [buildStay('Ana', '2031-04-25', '2031-04-28'), buildStay('Tom', '2031-05-10', '2031-05-12')];

  expect(describePresence(trips, range)).toMatchObject({
    text: 'Tom is there 10–12 May 2031',
    hasOverlap: false,
  });
});

it('ignores a stay more than 14 days from the range', () => {
  expect(describePresence([buildStay('Ana', '2031-05-23', '2031-05-25')], range)).toBeNull();
});

it('suggests the first stay while no date is chosen', () => {
  expect(describePresence([buildStay('Ana')], null).text).toBe('Ana is there 5–8 May 2031');
});
