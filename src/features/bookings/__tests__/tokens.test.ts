import { createVocabulary } from '../text/phrases';
import { createSourceText } from '../text/sourceText';
import { findDates } from '../tokens/dates';
import { resolveDates } from '../tokens/resolveDates';
import { assignRoles } from '../tokens/roles';
import { findTimes } from '../tokens/times';

const referenceDate = '2027-01-09';

function readDates(text, locale = 'en-GB') {
  const dates = findDates(createSourceText(text), referenceDate);
  return resolveDates(dates, dates, { referenceDate, locale });
}

function readTimes(text) {
  return findTimes(createSourceText(`Ticket\n${text}`), []).map(({ time }) => time);
}

describe('dates', () => {
  it.each([
    '12 Mar 2027',
    '2027-03-12',
    '2027-03-12T08:00',
    '2027 Mar 12',
    '12MAR27',
    'March 12th, 2027',
    '12.03.27',
    'Fr., 12. März 2027',
    'vendredi 12 mars',
    '12 de marzo de 2027',
    'sex., 12 de mar.',
    '12 marzo',
    '12\nMARCH',
    '12 March\n2027',
  ])('reads %j', (text) => {
    expect(readDates(text)).toEqual(['2027-03-12']);
  });

  it.each(['3 – 6 Jun 2027', 'June 3-6', '3.-6.06.2027', 'dal 3 al 6 giugno'])(
    'reads both ends of %j',
    (text) => {
      expect(readDates(text)).toEqual(['2027-06-03', '2027-06-06']);
    },
  );

  it.each(['Page 1/2', 'Via Roma 10/12', '1-4-18 Dotonbori', '192.168.1.10'])('finds none in %j', (text) => {
    expect(readDates(text)).toEqual([]);
  });

  it('leaves a day that the calendar lacks unresolved', () => {
    expect(readDates('30 Feb 2027')).toEqual([undefined]);
  });

  it.each([
    ['9 Jan', '2027-01-09'],
    ['8 Jan', '2028-01-08'],
    ['29 Feb', '2028-02-29'],
  ])('resolves %s to its next occurrence', (text, expected) => {
    expect(readDates(text)).toEqual([expected]);
  });

  it('resolves to the recent past when the weekday proves it', () => {
    expect(readDates('Fri 18 Dec')).toEqual(['2026-12-18']);
  });
});

describe('order of day and month', () => {
  it.each([
    ['en-GB', '2027-04-03'],
    ['en-US', '2027-03-04'],
  ])('follows the locale %s without other evidence', (locale, expected) => {
    expect(readDates('03/04/2027', locale)).toEqual([expected]);
  });

  it.each([
    ['an unambiguous date', '03/04/2027 and 12/25/2027'],
    ['the weekday', 'Thu 03/04/2027'],
    ['the shorter stay', '03/04/2027 - 03/09/2027'],
  ])('follows %s against the locale', (_, text) => {
    expect(readDates(text, 'en-GB')[0]).toBe('2027-03-04');
  });
});

describe('times', () => {
  it.each([
    '19:30',
    '7:30 PM',
    '7.30pm',
    '7:30 p. m.',
    '7:30p',
    '19h30',
    '19.30 Uhr',
    'ore 19.30',
    '1930 hrs',
  ])('reads %j', (text) => {
    expect(readTimes(text)).toEqual(['19:30']);
  });

  it('reads 12 AM as midnight and 12 PM as noon', () => {
    expect(readTimes('12:15 AM and 12:15 PM')).toEqual(['00:15', '12:15']);
  });

  it.each(['Fare 19.45 GBP', '2h 30min', '25:00', 'GMT+01:00'])('finds none in %j', (text) => {
    expect(readTimes(text)).toEqual([]);
  });
});

describe('assignRoles', () => {
  it.each([
    ['inline', 'Boarding 12:40 Departure 13:10'],
    ['stacked', 'Boarding\n12:40\nDeparture\n13:10'],
    ['side by side', 'Boarding Departure\n12:40 13:10'],
    ['before all values', 'Boarding\nDeparture\n12:40\n13:10'],
    ['joined by a slash', 'Boarding / Departure: 12:40 / 13:10'],
  ])('reads labels that are %s', (_, text) => {
    const source = createSourceText(text);
    const vocabulary = createVocabulary({ boarding: 'boarding', departure: 'departure' });

    const { times } = assignRoles(source, vocabulary, { dates: [], times: findTimes(source, []) });

    expect(times.map(({ role }) => role)).toEqual(['boarding', 'departure']);
  });
});
