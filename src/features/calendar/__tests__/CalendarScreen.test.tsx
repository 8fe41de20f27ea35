import { screen, userEvent } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import {
  buildFriend,
  buildFriendTrip,
  buildOwnTrip,
  getFutureDate,
  LISBON,
  LONDON,
} from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { enterText, openTab, pressButton, renderApp } from '../../../testing/renderApp';
import { formatDate } from '../../../utils/dateFormats';
import { addDays, getMonthStart, getToday } from '../../../utils/dates';
import { addMonths } from '../months';

const CURRENT_MONTH = getMonthStart(getToday());
const FRIENDS = [buildFriend(), buildFriend({ id: 'user-tom', displayName: 'Tom Okafor' })];
const [DEVICE_CALENDAR] = getCalendars();

/** Returns days 10 to 17, which no other month's grid shows. */
function getMidMonthDates(month = CURRENT_MONTH) {
  return { startDate: addDays(month, 9), endDate: addDays(month, 16) };
}

const DATES = getMidMonthDates();
// A day within DATES other than today, whose name has an extra part.
const DAY_NAME = formatDate(DATES.startDate === getToday() ? DATES.endDate : DATES.startDate, 'full');
const ANA_TRIP = buildFriendTrip(DATES);
const TOM_TRIP = buildFriendTrip({ ownerId: 'user-tom', ownerName: 'Tom Okafor', city: LISBON, ...DATES });

async function openCalendar(data: Partial<FakeApi['data']> = {}) {
  const api = new FakeApi({ friends: FRIENDS, ...data });
  api.setHandler('GET /map', ({ params }) =>
    api.data.friendTrips.filter((trip) => trip.endDate >= params.from!),
  );
  await renderApp({ api });
  await openTab('Calendar');
  await screen.findByText(/^(No|\d+) trips?( · .*)?$/);
  return api;
}

async function pressControl(role: 'radio' | 'checkbox', name: string) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

afterEach(() => jest.mocked(getCalendars).mockReturnValue([DEVICE_CALENDAR]));

describe('month view', () => {
  it("names a day's overlap and trips", async () => {
    await openCalendar({ ownTrips: [buildOwnTrip(DATES)], friendTrips: [TOM_TRIP, ANA_TRIP] });

    expect(
      screen.getByLabelText(`${DAY_NAME}, Overlap, You · Paris, Ana · Paris, Tom · Lisbon`),
    ).toBeVisible();
  });

  it('announces a month once when the user returns to it', async () => {
    await openCalendar();
    await pressButton('Next month');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButton('Previous month');

    expect(announce.mock.calls).toEqual([[formatDate(CURRENT_MONTH, 'monthYear')]]);
  });

  it('names a visit to the home city', async () => {
    const visit = buildFriendTrip({ city: LONDON, ...getMidMonthDates(addMonths(CURRENT_MONTH, 1)) });
    await openCalendar({ friendTrips: [visit], visits: [visit] });

    await pressButton('Next month');

    expect(
      screen.getByLabelText(`${formatDate(visit.startDate, 'full')}, Ana is coming to London`),
    ).toBeVisible();
  });

  it('shows "+N" on each day with more trips than lanes', async () => {
    await openCalendar({ friendTrips: Array.from({ length: 5 }, () => buildFriendTrip(DATES)) });

    expect(screen.getAllByText('+2', { includeHiddenElements: true })).toHaveLength(8);
  });

  it.each([
    [1, 'Sunday'],
    [2, 'Monday'],
    [7, 'Saturday'],
  ])('starts the week on weekday %i, %s', async (firstWeekday, expected) => {
    jest.mocked(getCalendars).mockReturnValue([{ ...DEVICE_CALENDAR, firstWeekday }]);

    await openCalendar();

    expect(screen.getAllByLabelText(/^\w+day,? \d/)[0]).toHaveAccessibleName(new RegExp(`^${expected}`));
  });

  it("hides the next month's days until that month is shown", async () => {
    await openCalendar();

    const dayName = formatDate(getMidMonthDates(addMonths(CURRENT_MONTH, 1)).startDate, 'full');

    expect(screen.getByLabelText(dayName, { includeHiddenElements: true })).not.toBeVisible();
  });

  it('returns to the current month', async () => {
    await openCalendar();
    await pressButton('Next month');

    await pressButton('Today');

    expect(screen.getByRole('heading', { name: formatDate(CURRENT_MONTH, 'shortMonthYear') })).toBeVisible();
  });

  it("retries friends' earlier trips after a failure", async () => {
    const api = await openCalendar({
      friendTrips: [buildFriendTrip(getMidMonthDates(addMonths(CURRENT_MONTH, -1)))],
    });
    api.isReachable = false;
    await pressButton('Previous month');
    const notice = await screen.findByRole('button', { name: /^Couldn't load earlier trips/ });
    api.isReachable = true;

    await userEvent.press(notice);

    expect(await screen.findAllByLabelText(/, Ana · Paris$/)).toHaveLength(8);
  });

  it("pages through a crowded day's trips", async () => {
    await openCalendar({ friendTrips: Array.from({ length: 10 }, () => buildFriendTrip(DATES)) });
    await pressButton(new RegExp(`^${DAY_NAME}.*and 5 more$`));

    await pressButton(/^Show more/);

    expect(screen.getAllByRole('button', { name: /^Design week/ })).toHaveLength(10);
  });
});

describe('filter', () => {
  it("keeps only the selected friend's trips", async () => {
    await openCalendar({ friendTrips: [ANA_TRIP, TOM_TRIP] });

    await pressControl('checkbox', 'Tom Okafor');

    expect(screen.getByLabelText(`${DAY_NAME}, Tom · Lisbon`)).toBeVisible();
  });

  it('gives full names to the chips of friends who share a first name', async () => {
    const namesake = buildFriend({ id: 'user-tom', displayName: 'Ana Okafor' });

    await openCalendar({ friends: [buildFriend(), namesake], friendTrips: [ANA_TRIP, TOM_TRIP] });

    expect(await screen.findByText('Ana Okafor')).toBeOnTheScreen();
  });

  it('offers to show everyone when no trip matches', async () => {
    await openCalendar({ friendTrips: [ANA_TRIP] });
    await pressControl('checkbox', 'You');

    await pressButton(/^No matching trips/);

    expect(screen.getByLabelText(`${DAY_NAME}, Ana · Paris`)).toBeVisible();
  });

  it('finds a friend in a long list by searching', async () => {
    const friends = Array.from({ length: 20 }, (_, index) => buildFriend({ id: `user-${index}` }));
    await openCalendar({ friends: [...friends, buildFriend({ id: 'user-zoe', displayName: 'Zoë Adams' })] });
    await pressButton('Filter by circle or friend');

    await enterText('Search friends and circles', 'zoe');

    expect(screen.getByRole('checkbox', { name: /Zoë Adams/ })).toBeOnTheScreen();
  });
});

describe('list view', () => {
  it('offers to add the first trip', async () => {
    await openCalendar();

    await pressControl('radio', 'List');

    expect(await screen.findByRole('button', { name: 'Add Trip' })).toBeVisible();
  });

  it("shows the overlap on a friend's past trip", async () => {
    const dates = { startDate: getFutureDate(-90), endDate: getFutureDate(-88) };
    await openCalendar({ ownTrips: [buildOwnTrip(dates)], friendTrips: [buildFriendTrip(dates)] });
    await pressControl('radio', 'List');

    await pressButton('Past trips');

    expect(await screen.findByRole('button', { name: /^Design week.*With you/ })).toBeOnTheScreen();
  });

  it('loads trips older than a year on request', async () => {
    await openCalendar({
      friendTrips: [buildFriendTrip({ startDate: '2019-05-01', endDate: '2019-05-04' })],
    });
    await pressControl('radio', 'List');
    await pressButton('Past trips');

    await pressButton('Show older trips');

    expect(await screen.findByRole('heading', { name: 'May 2019' })).toBeOnTheScreen();
  });
});

it('recovers on Retry when nothing is cached', async () => {
  const api = new FakeApi({ friendTrips: [ANA_TRIP] });
  api.isReachable = false;
  await renderApp({ api });
  await openTab('Calendar');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.isReachable = true;

  await userEvent.press(retryButton);

  expect(await screen.findByText('1 trip')).toBeVisible();
});
