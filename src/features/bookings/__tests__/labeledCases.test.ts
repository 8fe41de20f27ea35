import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { parseFlightBooking, parseHotelBooking, parseReservation, parseVisa } from '..';

const PARSERS = {
  flight: parseFlightBooking,
  hotel: parseHotelBooking,
  visa: parseVisa,
  reservation: parseReservation,
};
const FREE_TEXT_FIELDS = ['name', 'address', 'venue', 'number', 'confirmation'];
const EMPTY_FIELDS_BY_TAG = {
  no_confirmation: ['confirmation'],
  no_start_date: ['validFrom'],
  no_times: ['checkInTime', 'checkOutTime'],
  no_departure_time: ['depTime'],
  no_flight_number: ['flightNo'],
};

// The texts are invented and model-labelled.
const cases = ['baseCases.jsonl', 'layoutCases.jsonl', 'renderedCases.jsonl', 'senderCases.jsonl']
  .flatMap((fileName) =>
    readFileSync(join(__dirname, 'fixtures', fileName), 'utf8')
      .trim()
      .split('\n'),
  )
  .map((line) => JSON.parse(line));

function parseCase({ type, text, referenceDate, locale }) {
  return PARSERS[type](text, { referenceDate, locale });
}

function removeFreeTextPunctuation(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      field,
      FREE_TEXT_FIELDS.includes(field) ? value?.replace(/[^\p{L}\d]/gu, '') : value,
    ]),
  );
}

function getDatesAndDestinations(result) {
  const { stays, checkInDate, checkOutDate, validFrom, validTo, date } = result ?? {};
  return { stays, checkInDate, checkOutDate, validFrom, validTo, date };
}

describe('labelled cases', () => {
  it.each(cases.filter(({ expected }) => expected))('reads the fields of $id', (testCase) => {
    expect(removeFreeTextPunctuation(parseCase(testCase))).toMatchObject(
      removeFreeTextPunctuation(testCase.expected),
    );
  });

  it.each(cases.filter(({ expected }) => !expected))('finds no booking in $id', (testCase) => {
    expect(parseCase(testCase)).toBeNull();
  });

  it.each(cases.filter(({ expected }) => expected?.trip && !expected.trip.endDate))(
    'leaves endDate empty for $id',
    (testCase) => {
      expect(parseCase(testCase).trip.endDate).toBeUndefined();
    },
  );

  it.each(cases.filter(({ tags }) => tags.some((tag) => tag in EMPTY_FIELDS_BY_TAG)))(
    'leaves unprinted fields empty for $id',
    (testCase) => {
      const result = parseCase(testCase);
      const fields = { ...result, ...result.segments?.[0] };
      const emptyFields = testCase.tags.flatMap((tag) => EMPTY_FIELDS_BY_TAG[tag] ?? []);

      expect(emptyFields.filter((field) => fields[field])).toEqual([]);
    },
  );
});

describe('dates and destinations', () => {
  it.each([
    ['upper case', (text) => text.toUpperCase()],
    ['lower case', (text) => text.toLowerCase()],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00a0')],
    ['blank lines', (text) => `\n${text.replaceAll('\n', '\n \n\n')}\n`],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['reply quoting', (text) => text.replace(/^/gm, '> ')],
  ])('do not change with %s', (_, transformText) => {
    const parseAll = (transform) =>
      Object.fromEntries(
        cases.map((testCase) => [
          testCase.id,
          getDatesAndDestinations(parseCase({ ...testCase, text: transform(testCase.text) })),
        ]),
      );

    expect(parseAll(transformText)).toEqual(parseAll((text) => text));
  });
});

describe('arbitrary text', () => {
  const options = { referenceDate: '2027-01-09', locale: 'en-GB' };
  const lines = cases.flatMap(({ text }) => text.split('\n'));
  const fragment = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...lines) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: fc.stringMatching(/^\d{1,2}[ /.:-](\d{1,2}|Feb)[ /.-]\d{0,4}$/) },
  );
  const text = fc
    .tuple(fc.array(fragment, { maxLength: 30, size: 'max' }), fc.constantFrom('\n', ' ', '  ', ''))
    .map(([fragments, separator]) => fragments.join(separator));

  it.each(Object.keys(PARSERS))('never makes the %s parser throw', (type) => {
    fc.assert(
      fc.property(text, (value) => {
        expect(() => PARSERS[type](value, options)).not.toThrow();
      }),
      { seed: 20270109, numRuns: 200 },
    );
  });

  it('never gives a stay that ends before it starts', () => {
    fc.assert(
      fc.property(text, (value) => {
        const stays = parseFlightBooking(value, options)?.stays ?? [];

        expect(stays.filter(({ startDate, endDate }) => endDate < startDate)).toEqual([]);
      }),
      { seed: 20270109, numRuns: 200 },
    );
  });
});
