import { MAX_BOOKING_TEXT_LENGTH, parseFlightBooking } from '..';

function parseFlight(text, options = {}) {
  return parseFlightBooking(text, { referenceDate: '2027-01-09', locale: 'en-GB', ...options });
}

describe('flight numbers', () => {
  it.each([
    ['B6 615 JFK → SFO 4 Mar 2027', 'B6615'],
    ['6E2134 DEL-BLR 18 Feb 2027', '6E2134'],
    ['BA0548 LHR → FCO 20 May 2027', 'BA548'],
    ['0S452 LHR → VIE 5 Jun 2027', 'OS452'],
    ['El 562 DUB → BCN 16 Apr 2027', 'EI562'],
    ['Delta 1187 ATL → BOS 13 May 2027', 'DL1187'],
    ['Flight Q0 1234 LHR → LIS 14 Jul 2027', 'Q01234'],
  ])('reads %s as %s', (text, flightNo) => {
    expect(parseFlight(text).segments[0].flightNo).toBe(flightNo);
  });

  it('converts an ICAO prefix to the IATA code', () => {
    expect(parseFlight('EZY2815 BRS → FAO 25 Sep 2027').segments).toMatchObject([
      { flightNo: 'U22815', arrCityId: 'FAO' },
    ]);
  });

  it.each(['A321', '5G 78%', 'Gate B12', 'UB7 0GB'])('does not read %s as a flight number', (text) => {
    expect(parseFlight(`LHR → LIS 14 Jul 2027\n${text}`).segments[0].flightNo).toBeUndefined();
  });
});

describe('airports', () => {
  it.each(['PER', 'MRS', 'MAN', 'GOA', 'SAT', 'VIE', 'THE'])(
    'reads the word %s as a code in a route',
    (code) => {
      expect(parseFlight(`BA 492 LHR - ${code} 14 Jul 2027`).segments[0].arrAirport).toBe(code);
    },
  );

  it('leaves the airport empty when the named city has several', () => {
    expect(parseFlight('KL1007 Amsterdam to London 4 Feb').segments).toMatchObject([
      { arrCityId: 'LON', arrAirport: undefined },
    ]);
  });

  it.each([
    ['Amsterdam', 'BHX'],
    ['Atlanta', 'BHM'],
  ])('resolves Birmingham from %s to %s', (origin, arrAirport) => {
    expect(parseFlight(`KL1421 ${origin} to Birmingham 4 Feb`).segments[0].arrAirport).toBe(arrAirport);
  });
});

describe('stays', () => {
  it('starts on the next day after an unmarked overnight arrival', () => {
    expect(parseFlight('BA 486 LHR 22:20 → BCN 01:25 1 Jun 2027').trip.startDate).toBe('2027-06-02');
  });

  it('starts on the previous day after an eastward flight across the date line', () => {
    expect(parseFlight('NZ10 AKL 10:25 → HNL 21:05 7 Aug 2027').trip.startDate).toBe('2027-08-06');
  });

  it('keeps both dates of a trip in progress in the current year', () => {
    const { trip } = parseFlight('BA 492 LHR → LIS 14 Jul\nBA 493 LIS → LHR 18 Jul', {
      referenceDate: '2027-07-16',
    });

    expect(trip).toEqual({ cityId: 'LIS', startDate: '2027-07-14', endDate: '2027-07-18' });
  });

  it('reads a booking that is many years old', () => {
    expect(parseFlight('BA 492 LHR → LIS 14 Jul 2025', { referenceDate: '2035-01-01' }).trip.startDate).toBe(
      '2025-07-14',
    );
  });

  it.each([
    ['12:39', ['ATH']],
    ['12:40', ['VIE', 'ATH']],
  ])('after landing at 12:40 and leaving at %s the next day, are %j', (depTime, cityIds) => {
    const { stays } = parseFlight(
      `OS452 5 Jun LHR 09:25 > VIE 12:40\nOS801 6 Jun VIE ${depTime} > ATH 15:50`,
    );

    expect(stays.map(({ cityId }) => cityId)).toEqual(cityIds);
  });

  it('lists each stay of a multi-city booking, without a single trip', () => {
    const booking = parseFlight('OS452 LHR > VIE 5 Jun\nOS801 VIE > ATH 9 Jun\nA3 602 ATH > LHR 15 Jun');

    expect(booking).toMatchObject({
      trip: undefined,
      stays: [
        { cityId: 'VIE', startDate: '2027-06-05', endDate: '2027-06-09' },
        { cityId: 'ATH', startDate: '2027-06-09', endDate: '2027-06-15' },
      ],
    });
  });

  it('treats a return to another city of the home country as the end of the trip', () => {
    expect(parseFlight('BA 492 LHR → LIS 14 Jul\nTP 1310 LIS → MAN 18 Jul').stays).toEqual([
      { cityId: 'LIS', startDate: '2027-07-14', endDate: '2027-07-18' },
    ]);
  });

  it('is empty when the text has no date', () => {
    expect(parseFlight('BA 492 LHR → LIS')).toMatchObject({ segments: [{ flightNo: 'BA492' }], stays: [] });
  });

  it('ignores the cities and dates of advertising and terms', () => {
    const text = `BA 492 LHR 07:25 → LIS 10:05 14 Jul
      Lisbon to New York from £299. Book by 31 January 2027.
      We have just launched new daily services from Lisbon to Toronto, starting on 30 July 2027.
      THE CARRIER MAY LIMIT WHAT IT PAYS FOR LOSS TO 1288 SDR PER BAG.`;

    expect(parseFlight(text).stays).toEqual([{ cityId: 'LIS', startDate: '2027-07-14' }]);
  });
});

describe('text length', () => {
  const flightText = '\nBA 492 LHR → LIS 14 Jul 2027';

  it('is accepted at the limit', () => {
    expect(parseFlight(flightText.padStart(MAX_BOOKING_TEXT_LENGTH, 'terms ')).trip.cityId).toBe('LIS');
  });

  it('is rejected above the limit', () => {
    expect(parseFlight(flightText.padStart(MAX_BOOKING_TEXT_LENGTH + 1, 'terms '))).toBeNull();
  });
});

it.each(['L1S', 'LlS'])('reads the misrecognised airport code %s as LIS', (code) => {
  expect(parseFlight(`LH1166 FRA ${code} 14 May 2027`).segments[0].arrAirport).toBe('LIS');
});
