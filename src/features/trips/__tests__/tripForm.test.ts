import { buildOwnTrip, LISBON, PARIS } from '../../../testing/builders';
import { applyCity, createFormValues, getTripChanges, parseFormValues } from '../tripForm';

const trip = buildOwnTrip({ startDate: '2031-01-01', endDate: '2031-01-04' });
const validValues = createFormValues(trip);

describe('parseFormValues', () => {
  it.each([
    [{ city: null }, 'Choose a destination'],
    [{ startDate: null }, 'Choose a start date'],
    [{ endDate: '2030-12-31' }, 'End date must be after start'],
    [{ endDate: '2032-01-01' }, 'A trip can last at most 365 days'],
    [{ title: '   ' }, 'Give the trip a title'],
    [{ title: 'x'.repeat(81) }, 'Use at most 80 characters'],
    [{ title: 'Par\u0000is' }, 'hidden character'],
    [{ notes: 'x'.repeat(1001) }, 'Use at most 1000 characters'],
    [{ visibility: 'circle' }, 'Choose a circle'],
  ])('rejects invalid values, case %#', (overrides, expectedMessage) => {
    expect(() => parseFormValues({ ...validValues, ...overrides })).toThrow(expectedMessage);
  });

  it.each([
    ['one day', { endDate: '2031-01-01' }],
    ['365 days', { endDate: '2031-12-31' }],
    ['80 emoji as title', { title: '🎉'.repeat(80) }],
  ])('accepts %s', (_name, overrides) => {
    expect(parseFormValues({ ...validValues, ...overrides })).toMatchObject(overrides);
  });

  it('converts blank notes to null', () => {
    expect(parseFormValues({ ...validValues, notes: ' \n' }).notes).toBeNull();
  });
});

describe('applyCity', () => {
  it('replaces a title that equals the previous city name', () => {
    expect(applyCity(createFormValues({ city: PARIS }), LISBON).title).toBe('Lisbon');
  });

  it('keeps an edited title', () => {
    expect(applyCity(createFormValues({ city: PARIS, title: 'Reunion' }), LISBON).title).toBe('Reunion');
  });
});

describe('getTripChanges', () => {
  it('returns only the changed fields', () => {
    expect(getTripChanges(trip, parseFormValues({ ...validValues, title: 'Reunion' }))).toEqual({
      title: 'Reunion',
    });
  });

  it('includes visibility when only circleId changed', () => {
    const circleTrip = buildOwnTrip({ visibility: 'circle', circleId: 'uni' });
    const fields = parseFormValues({ ...createFormValues(circleTrip), circleId: 'family' });

    expect(getTripChanges(circleTrip, fields)).toEqual({ visibility: 'circle', circleId: 'family' });
  });
});
