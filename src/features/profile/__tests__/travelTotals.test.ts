import fc from 'fast-check';

import { buildOwnTrip, LISBON, PARIS } from '../../../testing/builders';
import { addDays } from '../../../utils/dates';
import { computeTravelTotals } from '../travelTotals';

it('counts a country once', () => {
  const trips = [PARIS, LISBON, PARIS].map((city) => buildOwnTrip({ city }));

  expect(computeTravelTotals(trips)).toMatchObject({ tripCount: 3, countryCount: 2 });
});

it('counts a date once, however many trips include it', () => {
  const tripDates = fc
    .tuple(fc.nat(60), fc.integer({ min: 1, max: 20 }))
    .map(([offset, length]) => Array.from({ length }, (_, index) => addDays('2028-02-01', offset + index)));

  fc.assert(
    fc.property(fc.array(tripDates), (dateLists) => {
      const trips = dateLists.map((dates) => buildOwnTrip({ startDate: dates[0], endDate: dates.at(-1) }));

      expect(computeTravelTotals(trips).dayCount).toBe(new Set(dateLists.flat()).size);
    }),
    { seed: 1 },
  );
});
