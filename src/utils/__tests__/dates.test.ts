import fc from 'fast-check';

import {
  addDays,
  compareStartDates,
  countDaysBetween,
  countRangeDays,
  getDeviceDate,
  getMonthStart,
  getToday,
  hasSharedDate,
} from '../dates';

afterEach(() => jest.useRealTimers());

describe('getDeviceDate', () => {
  it.each(['00:00:00', '23:59:59'])('returns the local date at %s', (time) => {
    expect(getDeviceDate(new Date(`2027-06-03T${time}`))).toBe('2027-06-03');
  });
});

describe('getToday', () => {
  it.each(['00:30', '23:30'])("follows the device's clock at %s", (time) => {
    jest.useFakeTimers({ now: new Date(`2027-12-31T${time}`) });

    expect(getToday()).toBe('2027-12-31');
  });
});

describe('addDays', () => {
  it.each([
    ['the end of a year', '2027-12-31', 1, '2028-01-01'],
    ['a leap day', '2028-02-28', 2, '2028-03-01'],
    ['the start of a month, backwards', '2027-03-01', -1, '2027-02-28'],
    ['the start of daylight saving time', '2027-03-13', 16, '2027-03-29'],
    ['the end of daylight saving time', '2027-10-30', 9, '2027-11-08'],
    ['the date that Kiritimati skipped', '1994-12-30', 1, '1994-12-31'],
  ])('counts across %s', (_name, date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
        expect(countDaysBetween('2027-06-03', addDays('2027-06-03', dayCount))).toBe(dayCount);
      }),
      { seed: 1 },
    );
  });
});

describe('countRangeDays', () => {
  it.each([
    ['2027-06-03', '2027-06-03', 1],
    ['2027-06-03', '2027-06-06', 4],
    ['2028-01-01', '2028-12-31', 366],
  ])('includes both %s and %s', (startDate, endDate, expected) => {
    expect(countRangeDays({ startDate, endDate })).toBe(expected);
  });
});

describe('getMonthStart', () => {
  it.each(['2027-06-01', '2027-06-30'])('returns 1 June for %s', (date) => {
    expect(getMonthStart(date)).toBe('2027-06-01');
  });
});

describe('hasSharedDate', () => {
  it.each([
    ['starts on the last day', '2027-05-05', '2027-05-08', true],
    ['ends on the first day', '2027-04-28', '2027-05-01', true],
    ['lies inside', '2027-05-02', '2027-05-03', true],
    ['starts the day after', '2027-05-06', '2027-05-08', false],
    ['ends the day before', '2027-04-28', '2027-04-30', false],
  ])('compares with a range that %s', (_name, startDate, endDate, expected) => {
    expect(hasSharedDate({ startDate: '2027-05-01', endDate: '2027-05-05' }, { startDate, endDate })).toBe(
      expected,
    );
  });
});

describe('compareStartDates', () => {
  it.each([
    ['2026-12-31', -1],
    ['2027-01-01', 0],
    ['2027-01-02', 1],
  ])('orders %s against 2027-01-01', (startDate, expected) => {
    const other = { startDate: '2027-01-01', endDate: '2027-01-05' };

    expect(compareStartDates({ startDate, endDate: '2027-02-01' }, other)).toBe(expected);
  });
});
