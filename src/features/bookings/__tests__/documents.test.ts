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

  it.each([
    'The Harbour Point Resort &\nConference Center',
    'Sunny loft with terrace\nnear the old harbour',
    'Bellavista Lakeside\nHotel & Spa',
  ])('joins the wrapped name %j', (name) => {
    expect(parseHotelBooking(`${name}\n${stayText}`, options).name).toBe(name.replace('\n', ' '));
  });

  it.each(['Lisbon', 'Deluxe Room', 'Bed and breakfast'])('does not append %j to the name', (nextLine) => {
    const text = `Grand Hotel Miradouro do Castelo\n${nextLine}\nRua Augusta 12, 1100-053 Lisboa\n${stayText}`;

    expect(parseHotelBooking(text, options).name).toBe('Grand Hotel Miradouro do Castelo');
  });

  it.each([
    ['3 - 10 PM', '15:00'],
    ['11:30 - 2 PM', '11:30'],
    ['15-20 Uhr', '15:00'],
  ])('starts the check-in window %s at %s', (timeWindow, checkInTime) => {
    expect(parseHotelBooking(`${stayText}\nCheck-in ${timeWindow}`, options).checkInTime).toBe(checkInTime);
  });

  it('reads times that precede their labels', () => {
    expect(parseHotelBooking(`${stayText}\n3:00 PM check-in\n11:00 AM check-out`, options)).toMatchObject({
      checkInTime: '15:00',
      checkOutTime: '11:00',
    });
  });

  it.each(['2 nights', 'two nights', 'Nights: 2', 'Nights  Guests\n2  3'])(
    'derives checkOutDate from %j',
    (text) => {
      expect(parseHotelBooking(`Check-in 14 July 2027\n${text}`, options).checkOutDate).toBe('2027-07-16');
    },
  );

  it('reads a confirmation code that precedes its label', () => {
    expect(parseHotelBooking('7K44188 is your confirmation number', options).confirmation).toBe('7K44188');
  });

  it('reads a label with a misrecognised letter', () => {
    expect(parseHotelBooking('Check-ln 14 July 2027', options).checkInDate).toBe('2027-07-14');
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

it("does not read a ticket app's button as the venue", () => {
  const text = 'My Tickets\nSat, Jun 12, 2027, 8:00 PM\nOrder #41-20937\nTransfer  Sell';

  const reservation = parseReservation(text, { referenceDate: '2027-01-09', locale: 'en-US' });

  expect(reservation).toEqual({ date: '2027-06-12', time: '20:00', confirmation: '41-20937' });
});
