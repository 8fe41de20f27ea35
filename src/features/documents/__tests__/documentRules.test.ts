import { buildDocument, PDF } from './fixtures';
import { createDocumentContent, EMPTY_SEGMENT, FIELD_SCHEMAS } from '../documentFields';
import { validateFile } from '../documentFiles';
import { compareDocuments } from '../documentSummaries';
import { extractContent } from '../extractContent';
import { formatFlightNumber, isConnection } from '../flightSegments';

const MAX_FILE_BYTES = 15 * 1024 * 1024;

describe('validateFile', () => {
  it('accepts a file of exactly 15 MB', () => {
    expect(() => validateFile({ ...PDF, byteCount: MAX_FILE_BYTES })).not.toThrow();
  });

  it.each([
    [{ byteCount: MAX_FILE_BYTES + 1 }, 'file_too_large'],
    [{ byteCount: 0 }, 'unsupported_file_type'],
    [{ mimeType: 'image/gif' }, 'unsupported_file_type'],
  ])('rejects %j with %s', (overrides, code) => {
    expect(() => validateFile({ ...PDF, ...overrides })).toThrow(expect.objectContaining({ code }));
  });
});

describe('createDocumentContent', () => {
  it('stores blank and absent fields as null', () => {
    expect(createDocumentContent('visa', { country: '  ', number: ' V77 ' }).fields).toEqual({
      country: null,
      validFrom: null,
      validTo: null,
      number: 'V77',
    });
  });

  it('removes blank flights', () => {
    const { fields } = createDocumentContent('flight', {
      segments: [{ flightNo: ' ' }, { flightNo: 'BA492' }],
    });

    expect(fields).toMatchObject({ segments: [{ flightNo: 'BA492' }] });
  });
});

describe('FIELD_SCHEMAS', () => {
  it.each([
    ['a name of 200 code points', { name: '🏨'.repeat(200) }, true],
    ['a name of 201 characters', { name: 'a'.repeat(201) }, false],
    ['an address of 501 characters', { address: 'a'.repeat(501) }, false],
    ['a control character', { confirmation: 'A\u0000B' }, false],
    ['a check-out without a check-in', { checkOutDate: '2031-05-04' }, true],
  ])('validates %s as the server does', (_description, fields, isValid) => {
    expect(FIELD_SCHEMAS.hotel.isValidSync(fields)).toBe(isValid);
  });
});

describe('extractContent', () => {
  it('omits the keys that the server does not accept', () => {
    const { fields } = extractContent('flight', 'BA 492 LHR → LIS 14 Jul 2031');

    expect(fields).toEqual({
      confirmation: null,
      segments: [
        { ...EMPTY_SEGMENT, flightNo: 'BA492', depAirport: 'LHR', arrAirport: 'LIS', depDate: '2031-07-14' },
      ],
    });
  });

  it('names the country of a visa', () => {
    expect(extractContent('visa', 'Republic of India\ne-Visa\nVisa number: 9012AB34')).toMatchObject({
      fields: { country: 'India' },
    });
  });
});

it.each([
  ['AF1081', 'AF 1081'],
  ['U28191', 'U2 8191'],
  ['6E2134', '6E 2134'],
  ['EZY2815', 'EZY 2815'],
  ['Charter', 'Charter'],
])('formats flightNo %s as %s', (flightNo, expected) => {
  expect(formatFlightNumber(flightNo)).toBe(expected);
});

it.each([
  ['an onward flight on the same day', { depDate: '2031-05-05', arrAirport: 'FCO' }, true],
  ['a return flight on the same day', { depDate: '2031-05-05', arrAirport: 'LHR' }, false],
  ['an onward flight on a later day', { depDate: '2031-05-08', arrAirport: 'FCO' }, false],
])('decides whether %s makes a connection', (_description, nextFields, expected) => {
  const segment = { ...EMPTY_SEGMENT, depAirport: 'LHR', arrAirport: 'CDG', depDate: '2031-05-05' };

  expect(isConnection(segment, { ...EMPTY_SEGMENT, ...nextFields })).toBe(expected);
});

it('orders documents by type, then by time with undated ones last', () => {
  const expected = [
    buildDocument('flight'),
    buildDocument('reservation', { date: '2031-05-06', time: '12:00' }),
    buildDocument('reservation', { date: '2031-05-06', time: '20:00' }),
    buildDocument('reservation'),
  ];

  expect([...expected].reverse().sort(compareDocuments)).toEqual(expected);
});
