import { buildFriend, buildFriendTrip } from '../../../testing/builders';
import { formatTravelStatus, indexNextTrips } from '../travelStatus';

const TODAY = '2027-04-26';

describe('formatTravelStatus', () => {
  it.each([
    ['2027-04-20', '2027-04-26', 'In Paris today'],
    ['2027-04-26', '2027-04-27', 'In Paris until tomorrow'],
    ['2027-04-20', '2027-04-29', 'In Paris until Thursday'],
    ['2027-04-20', '2027-05-03', 'In Paris until 3 May'],
    ['2027-04-27', '2027-05-03', 'Paris tomorrow'],
    ['2027-04-30', '2027-05-03', 'Paris in 4 days'],
    ['2027-05-21', '2027-05-23', 'Paris on 21 May'],
    ['2028-05-21', '2028-05-23', 'Paris on 21 May 2028'],
  ])('formats a trip from %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatTravelStatus(buildFriend(), buildFriendTrip({ startDate, endDate }), TODAY)).toBe(
      expectedText,
    );
  });

  it('names the home city when there is no trip', () => {
    expect(formatTravelStatus(buildFriend(), undefined, TODAY)).toBe('Lives in Lisbon');
  });

  it('has a text for a friend with no trip and no home city', () => {
    expect(formatTravelStatus(buildFriend({ homeCity: null }), undefined, TODAY)).toBe('No upcoming trips');
  });
});

describe('indexNextTrips', () => {
  it('selects the first trip that has not ended', () => {
    const pastTrip = buildFriendTrip({ startDate: '2027-04-20', endDate: '2027-04-25' });
    const nextTrip = buildFriendTrip({ startDate: '2027-05-01', endDate: '2027-05-02' });
    const laterTrip = buildFriendTrip({ startDate: '2027-06-01', endDate: '2027-06-02' });

    expect(indexNextTrips([pastTrip, nextTrip, laterTrip], TODAY).get(nextTrip.ownerId)).toBe(nextTrip);
  });

  it('selects the later of two current trips', () => {
    const longTrip = buildFriendTrip({ startDate: '2027-01-01', endDate: '2027-12-01' });
    const shortTrip = buildFriendTrip({ startDate: '2027-04-25', endDate: '2027-04-28' });

    expect(indexNextTrips([longTrip, shortTrip], TODAY).get(shortTrip.ownerId)).toBe(shortTrip);
  });
});
