import { type OwnTrip } from '../../../api/types';
import { type CalendarEvent } from '../../../services/calendarReader';
import { buildOwnTrip, LISBON } from '../../../testing/builders';
import { createFormValues } from '../../trips/tripForm';
import { buildCandidates, createCalendarDraft, normalizeEvents } from '../calendarCandidates';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-01' };
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-01' };

function listCandidates(eventFields: Partial<CalendarEvent>[], ownTrips: OwnTrip[] = []) {
  const events = eventFields.map((fields) => ({
    id: '42',
    title: 'Board meeting',
    location: 'Lisboa',
    ...FEBRUARY,
    ...fields,
  }));
  return buildCandidates(normalizeEvents(events), new Map([['Lisboa', LISBON]]), ownTrips);
}

function createDraft(fields: Partial<CalendarEvent>) {
  return createCalendarDraft(listCandidates([fields])[0]!);
}

describe('two occurrences with one event id', () => {
  it('drafts the second on its own date', () => {
    const [, second] = listCandidates([FEBRUARY, MARCH]);

    expect(createCalendarDraft(second!)).toMatchObject({ ...MARCH, calendarEventId: '42/2027-03-01' });
  });

  it('still offers the first after the second is imported', () => {
    const candidates = listCandidates([FEBRUARY, MARCH], [buildOwnTrip(createDraft(MARCH))]);

    expect(candidates).toMatchObject([
      { ...FEBRUARY, isImported: false },
      { ...MARCH, isImported: true },
    ]);
  });

  it('offers them once when they start on the same day', () => {
    expect(listCandidates([FEBRUARY, FEBRUARY])).toHaveLength(1);
  });
});

describe('candidates', () => {
  it.each([
    ['the same event id and edited dates', { calendarEventId: '42/2027-02-01', ...MARCH }, true],
    ['the same city and dates', { city: LISBON, ...FEBRUARY }, true],
    ['the same city only', { city: LISBON, ...MARCH }, false],
    ['the same dates only', FEBRUARY, false],
  ])('compares an event with a trip that has %s', (_name, tripFields, isImported) => {
    expect(listCandidates([FEBRUARY], [buildOwnTrip(tripFields)])).toMatchObject([{ isImported }]);
  });

  it('omits an event whose location is a meeting URL', () => {
    expect(listCandidates([{ location: 'https://video.example/j/555' }])).toEqual([]);
  });

  it('sorts by start date', () => {
    expect(listCandidates([MARCH, FEBRUARY])).toMatchObject([FEBRUARY, MARCH]);
  });
});

describe('drafts', () => {
  it('starts private and without notes', () => {
    expect(createFormValues(createDraft({}))).toMatchObject({ visibility: 'private', notes: '' });
  });

  it('truncates the title to 80 characters without splitting an emoji', () => {
    expect(createDraft({ title: `a${'🎉'.repeat(100)}` }).title).toBe(`a${'🎉'.repeat(79)}`);
  });

  it('replaces line breaks and control characters in the title', () => {
    expect(createDraft({ title: 'Board\nmeeting\u0007' }).title).toBe('Board meeting');
  });

  it('names an untitled event after its city', () => {
    expect(createFormValues(createDraft({ title: '' })).title).toBe('Lisbon');
  });

  it('leaves the city empty for an unmatched location', () => {
    expect(createFormValues(createDraft({ location: 'The cabin' })).city).toBeNull();
  });
});
