import { findAirlineName, findAirport, findAirportCity, findCountryName, listAirportCities } from '..';

it('finds an airport by its code in any letter case', () => {
  expect(findAirport('lhr')).toMatchObject({ code: 'LHR', cityId: 'LON', timezone: 'Europe/London' });
});

it("returns a city in the API's shape", () => {
  expect(findAirportCity('LIS')).toEqual({
    id: 'LIS',
    name: 'Lisbon',
    region: expect.any(String),
    countryCode: 'PT',
    countryName: 'Portugal',
    lat: expect.closeTo(38.7, 1),
    lng: expect.closeTo(-9.1, 1),
    timezone: 'Europe/Lisbon',
  });
});

it('lists larger cities first', () => {
  const cityIds = listAirportCities().map(({ id }) => id);

  expect(cityIds.filter((id) => ['FAO', 'LIS', 'LON'].includes(id))).toEqual(['LON', 'LIS', 'FAO']);
});

it.each(['BA492', 'ba 492', 'BAW492'])('names the airline of %s', (flightNo) => {
  expect(findAirlineName(flightNo)).toBe('British Airways');
});

it('names a country in English', () => {
  expect(findCountryName('DE')).toBe('Germany');
});

it.each([findAirport, findAirportCity, findAirlineName, findCountryName])(
  '%p returns undefined for an unknown key',
  (find) => {
    expect(find('?')).toBeUndefined();
  },
);
