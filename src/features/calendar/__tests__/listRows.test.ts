import { buildFriendTrip } from '../../../testing/builders';
import { buildPastRows, buildUpcomingRows, type TripListRow } from '../listRows';

const TODAY = '2027-04-27';
const TRIPS = [
  buildFriendTrip({ title: 'Last winter', startDate: '2026-12-20', endDate: '2027-01-02' }),
  buildFriendTrip({ title: 'Ends today', startDate: '2027-03-30', endDate: TODAY }),
  buildFriendTrip({ title: 'Ended yesterday', startDate: '2027-04-20', endDate: '2027-04-26' }),
  buildFriendTrip({ title: 'Early May', startDate: '2027-05-01', endDate: '2027-05-06' }),
  buildFriendTrip({ title: 'Late May', startDate: '2027-05-31', endDate: '2027-06-02' }),
  buildFriendTrip({ title: 'Next year', startDate: '2028-05-01', endDate: '2028-05-06' }),
];

function listTitles(rows: TripListRow[]) {
  return rows.map((row) => (row.kind === 'heading' ? `# ${row.title}` : row.trip.title));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) }));
afterEach(() => jest.useRealTimers());

it('lists trips in progress before the future months', () => {
  expect(listTitles(buildUpcomingRows(TRIPS, TODAY))).toEqual([
    '# Happening now',
    'Ends today',
    '# May',
    'Early May',
    'Late May',
    '# May 2028',
    'Next year',
  ]);
});

it('lists finished trips from the latest', () => {
  expect(listTitles(buildPastRows(TRIPS, TODAY))).toEqual([
    '# April',
    'Ended yesterday',
    '# December 2026',
    'Last winter',
  ]);
});
