import { parseHotelBooking, parseReservation, parseVisa } from '..';

const options = { referenceDate: '2027-01-09', locale: 'en-GB' };
const stayText = 'Check-in 14 July 2027\nCheck-out 18 July 2027';

describe('parseHotelBooking', () => {
  it('leaves every other field empty when the text has only the dates', () => {
    expect(parseHotelBooking(stayText, options)).toEqual({
      checkInDate: '2027-07-14',
      checkOutDate: '2027-07-18',
    });
  });

  it('drops a checkOutDate that precedes checkInDate', () => {
    expect(parseHotelBooking('Check-in 18 July 2027\nCheck-out 14 July 2027', options)).toEqual({
      checkInDate: '2027-07-18',
    });
  });

  it.each([
    'GPS: 38.7100, -9.1350',
    'Latitude: 38.7100\nLongitude: -9.1350',
    'N 038° 42.600, W 09° 8.100',
    `38°42'36"N 9°08'06"W`,
  ])('reads the coordinates %j', (coordinates) => {
    expect(parseHotelBooking(`${stayText}\n${coordinates}`, options)).toMatchObject({
      lat: 38.71,
      lng: -9.135,
    });
  });

  it.each(['Sea View Hotel', 'Hotel 1898', 'Hilton Boston Back Bay'])('accepts the name %s', (name) => {
    expect(parseHotelBooking(`View booking\n${name}\n${stayText}`, options).name).toBe(name);
  });

  it('ignores coordinates that are out of range', () => {
    expect(parseHotelBooking(`${stayText}\n98.7100, -9.1350`, options).lat).toBeUndefined();
  });
});

describe('parseReservation', () => {
  it('reads a French text day first on a month-first device', () => {
    expect(parseReservation('Votre table pour le 03/04/2027', { ...options, locale: 'en-US' }).date).toBe(
      '2027-04-03',
    );
  });
});

describe('parseVisa', () => {
  it("reads numeric dates in the issuer's order, not the device's", () => {
    const text = 'Government of India e-Visa\nDate of expiry: 05/01/2028';

    expect(parseVisa(text, { ...options, locale: 'en-US' }).validTo).toBe('2028-01-05');
  });

  it("takes nothing from the holder's passport", () => {
    const text = 'e-Visa\nValid until 6 Apr 2027\nNationality: Germany\nPassport No. C4KX77K21';

    expect(parseVisa(text, options)).toEqual({ validTo: '2027-04-06' });
  });
});

it.each([
  ['parseHotelBooking', parseHotelBooking],
  ['parseVisa', parseVisa],
  ['parseReservation', parseReservation],
])('%s returns null for a text without a date or a code', (_, parse) => {
  expect(parse('Shopping List\nMilk\nBread', options)).toBeNull();
});
