import type * as dateFormats from '../dateFormats';

/** The module caches its formatters, so each locale needs a fresh copy. */
function loadDateFormats(languageTag: string, uses24hourClock: boolean | null = true) {
  jest.resetModules();
  const { getLocales, getCalendars } = jest.requireMock('expo-localization');
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  return jest.requireActual<typeof dateFormats>('../dateFormats');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-04-27T12:00') }));
afterEach(() => jest.useRealTimers());

describe('formatDate', () => {
  it.each([
    ['en-GB', '1 Jan 2027'],
    ['en-US', 'Jan 1, 2027'],
    ['de-DE', '1. Jan. 2027'],
    ['ja-JP', '2027年1月1日'],
  ])('keeps the first day of a year in %s', (locale, expected) => {
    expect(loadDateFormats(locale).formatDate('2027-01-01', 'dayMonthYear')).toBe(expected);
  });

  it('keeps the weekday', () => {
    expect(loadDateFormats('en-GB').formatDate('2027-06-03', 'weekday')).toBe('Thursday');
  });
});

describe('formatDay', () => {
  it('gives the weekday in the current year', () => {
    expect(loadDateFormats('en-US').formatDay('2027-05-05')).toBe('Wed, May 5');
  });

  it('gives the year in any other year', () => {
    expect(loadDateFormats('en-GB').formatDay('2031-05-05')).toBe('5 May 2031');
  });
});

describe('formatDateRange', () => {
  it.each([
    ['en-GB', '2027-06-03', '2027-06-03', '3 Jun'],
    ['en-GB', '2027-06-03', '2027-06-06', '3–6 Jun'],
    ['en-GB', '2027-05-30', '2027-06-02', '30 May – 2 Jun'],
    ['en-GB', '2028-06-03', '2028-06-20', '3–20 Jun 2028'],
    ['en-GB', '2027-12-30', '2028-01-02', '30 Dec – 2 Jan 2028'],
    ['en-US', '2027-06-03', '2027-06-06', 'Jun 3–6'],
    ['en-US', '2028-06-03', '2028-06-28', 'Jun 3–28, 2028'],
    ['en-US', '2027-05-30', '2027-06-02', 'May 30 – Jun 2'],
    ['de-DE', '2027-06-03', '2027-06-06', '3.–6. Juni'],
    ['de-DE', '2027-05-30', '2027-06-02', '30. Mai – 2. Juni'],
    ['hu-HU', '2027-06-03', '2027-06-06', 'jún. 3–6.'],
    ['ja-JP', '2027-06-03', '2027-06-07', '6月3–7日'],
    ['ja-JP', '2027-06-03', '2027-06-06', '6月3日 – 6月6日'],
  ])('in %s formats %s to %s as "%s"', (locale, startDate, endDate, expected) => {
    expect(loadDateFormats(locale).formatDateRange({ startDate, endDate })).toBe(expected);
  });
});

describe('formatTime', () => {
  it.each(['00:05', '08:55', '23:59'])('keeps the wall-clock time %s', (time) => {
    expect(loadDateFormats('en-GB').formatTime(time)).toBe(time);
  });

  it("follows the device's 12-hour setting", () => {
    expect(loadDateFormats('en-US', false).formatTime('00:05')).toMatch(/^12:05\sAM$/);
  });

  it('uses 24 hours when the setting is unknown', () => {
    expect(loadDateFormats('en-US', null).formatTime('20:55')).toBe('20:55');
  });
});

describe('isInCurrentYear', () => {
  it("uses the device's year just after local midnight on 1 January", () => {
    jest.setSystemTime(new Date('2028-01-01T00:30'));

    expect(loadDateFormats('en-GB').isInCurrentYear('2027-12-31')).toBe(false);
  });
});
