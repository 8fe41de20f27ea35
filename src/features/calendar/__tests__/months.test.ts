import { addMonths, countMonthsBetween, getGridRange, getMonthRange } from '../months';

it.each([
  ['2027-12-01', 1, '2028-01-01'],
  ['2027-01-01', -1, '2026-12-01'],
])('moves from %s by %i month to %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

it.each([
  ['2027-11-01', '2029-01-01', 14],
  ['2027-01-01', '2026-12-01', -1],
])('counts the months from %s to %s', (startMonth, endMonth, expected) => {
  expect(countMonthsBetween(startMonth, endMonth)).toBe(expected);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-01').endDate).toBe('2028-02-29');
});

it.each([
  ['Monday', 1, '2027-04-26', '2027-06-06'],
  ['Sunday', 0, '2027-04-25', '2027-06-05'],
  ['Saturday', 6, '2027-05-01', '2027-06-04'],
])('covers a month with weeks that start on %s', (_name, firstWeekday, startDate, endDate) => {
  expect(getGridRange('2027-05-01', firstWeekday)).toEqual({ startDate, endDate });
});

it('adds no days to a month of exactly four weeks', () => {
  expect(getGridRange('2027-02-01', 1)).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28' });
});
