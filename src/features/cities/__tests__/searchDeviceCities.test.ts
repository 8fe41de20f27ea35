import { LISBON } from '../../../testing/builders';
import { searchDeviceCities } from '../searchDeviceCities';

it.each([
  ['lhr', 'LON'],
  ['sao paulo', 'SAO'],
  ['York', 'NYC'],
])('returns the bundled city for query=%s first', (query, expectedCityId) => {
  expect(searchDeviceCities(query, [])[0].id).toBe(expectedCityId);
});

it('returns a cached town that has no airport', () => {
  const sintra = { ...LISBON, id: 'G2262912', name: 'Sintra' };

  expect(searchDeviceCities('sintr', [sintra])).toEqual([sintra]);
});

it('lists a city once when it is both cached and bundled', () => {
  expect(searchDeviceCities('lisbon', [LISBON]).map((city) => city.id)).toEqual(['LIS']);
});
