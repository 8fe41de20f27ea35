import { DEFAULT_DATE_FILTER, getDefaultFilter, widenFilter } from '../dateFilter';

const TODAY = '2027-01-01';

function buildRange(startDate: string, endDate = startDate) {
  return { startDate, endDate };
}

describe('widenFilter', () => {
  it.each([
    ['2027-04-01', 'next90Days'],
    ['2027-04-02', 'next12Months'],
    ['2028-01-02', 'allUpcoming'],
  ])('reaches a trip on %s with %s', (startDate, kind) => {
    expect(widenFilter(DEFAULT_DATE_FILTER, buildRange(startDate), TODAY)).toEqual({ kind });
  });

  it('never narrows the filter', () => {
    expect(widenFilter({ kind: 'allUpcoming' }, buildRange(TODAY), TODAY)).toEqual({ kind: 'allUpcoming' });
  });

  it('moves the start back to a past trip', () => {
    expect(widenFilter(DEFAULT_DATE_FILTER, buildRange('2026-06-03', '2026-06-06'), TODAY)).toEqual({
      kind: 'custom',
      range: buildRange('2026-06-03', '2027-04-01'),
    });
  });

  it('extends a custom range to a later trip', () => {
    const range = buildRange('2027-02-01', '2027-02-10');

    expect(widenFilter({ kind: 'custom', range }, buildRange('2027-03-01', '2027-03-04'), TODAY)).toEqual({
      kind: 'custom',
      range: buildRange('2027-02-01', '2027-03-04'),
    });
  });
});

describe('getDefaultFilter', () => {
  it('stays at 90 days when all trips are past', () => {
    expect(getDefaultFilter([buildRange('2026-06-03')], TODAY)).toEqual({ kind: 'next90Days' });
  });

  it('stays at 90 days during a trip', () => {
    const trips = [buildRange('2026-12-28', TODAY), buildRange('2027-08-01')];

    expect(getDefaultFilter(trips, TODAY)).toEqual({ kind: 'next90Days' });
  });
});
