import { expect, test } from '@playwright/test';

import { chooseCity, getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { dragMonthGrid, getDayButton, openCalendarMonth, showCalendarView } from './support/calendar';
import { getFutureDate } from './support/dates';
import {
  createCircle,
  createFriend,
  createMember,
  createTrip,
  listOwnTrips,
  updateTrip,
} from './support/members';
import { addMonths } from '../src/features/calendar/months';
import { addDays, getMonthStart, getToday } from '../src/utils/dates';

/** Returns days 10 to 14 of the month that is `dayOffset` days away, which no other month's grid shows. */
function getMidMonthDates(dayOffset: number) {
  const month = getMonthStart(getFutureDate(dayOffset));
  return { startDate: addDays(month, 9), endDate: addDays(month, 13) };
}

async function createFriendWithTrip(dates = getMidMonthDates(35)) {
  const member = await createMember('Maya Lindqvist');
  const friend = await createFriend(member, 'Ana Duarte');
  const trip = await createTrip(friend, { title: 'Design week', cityId: 'PAR', ...dates });
  return { member, friend, trip };
}

test("a day's sheet leads to a friend's trip", async ({ page }) => {
  const { member, trip } = await createFriendWithTrip();
  await openAppAs(page, member);
  await openCalendarMonth(page, trip.startDate);

  await getDayButton(page, trip.startDate).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Design week/ })
    .click();

  await expect(getButton(page, "I'm going too")).toBeVisible();
});

test("a day's sheet adds a trip on that day", async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const date = getFutureDate(3);
  await openAppAs(page, member);
  await openCalendarMonth(page, date);

  await getDayButton(page, date).click();
  await getButton(page, 'Add a trip on this day').click();
  await chooseCity(page, 'Destination', 'Lisbon');
  await getButton(page, 'Save trip').click();

  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([{ cityId: 'LIS', startDate: date, endDate: date }]);
});

test("a trip made private leaves a friend's month view and list (acceptance 6)", async ({ page }) => {
  const { member, friend, trip } = await createFriendWithTrip();
  await openAppAs(page, member);
  await openCalendarMonth(page, trip.startDate);
  await expect(getDayButton(page, trip.startDate)).toHaveAccessibleName(/Ana · Paris/);

  await updateTrip(friend, trip.id, { visibility: 'private' });

  await expect(getDayButton(page, trip.startDate)).not.toHaveAccessibleName(/Ana/);
  await showCalendarView(page, 'List');
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
});

test('an earlier month shows its overlap', async ({ page }) => {
  const { member, trip } = await createFriendWithTrip(getMidMonthDates(-70));
  await createTrip(member, { cityId: 'PAR', startDate: trip.endDate, endDate: addDays(trip.endDate, 2) });
  await openAppAs(page, member);

  await openCalendarMonth(page, trip.startDate);

  await expect(getDayButton(page, trip.endDate)).toHaveAccessibleName(/Overlap, You · Paris, Ana · Paris$/);
  await expect(getButton(page, /, Overlap,/)).toHaveCount(1);
});

test("a circle filter keeps only its members' trips", async ({ page }) => {
  const { member, trip } = await createFriendWithTrip();
  const tom = await createFriend(member, 'Tom Okafor');
  await createTrip(tom, { cityId: 'ROM', startDate: trip.startDate, endDate: trip.endDate });
  await createCircle(member, 'Uni', [tom]);
  await openAppAs(page, member);
  await openCalendarMonth(page, trip.startDate);

  await getButton(page, 'Filter by circle or friend').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: /^Uni/ }).click();
  await getButton(page, 'Done').click();

  await expect(getDayButton(page, trip.startDate)).toHaveAccessibleName(/\d{4}, Tom · Rome$/);
});

test('swiping left shows the next month', async ({ page }) => {
  const { startDate } = getMidMonthDates(0);
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openCalendarMonth(page, startDate);

  await page.mouse.move(320, 480);
  await page.mouse.down();
  await page.mouse.move(80, 480, { steps: 8 });
  await page.mouse.up();

  await expect(getDayButton(page, addDays(startDate, 31))).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the friend chips scroll to the last friend', async ({ page }) => {
  const { member, trip } = await createFriendWithTrip();
  for (const name of ['Benedict', 'Charlotte', 'Dominic', 'Zacharias']) {
    await createTrip(await createFriend(member, name), { startDate: trip.startDate, endDate: trip.endDate });
  }
  await openAppAs(page, member);
  await openCalendarMonth(page, trip.startDate);

  await page.getByRole('checkbox', { name: 'Ana Duarte' }).hover();
  await page.mouse.wheel(1000, 0);

  await expect(page.getByRole('checkbox', { name: 'Zacharias' })).toBeInViewport();
});

test.describe('month pager', () => {
  /** Returns the 15th day of the month that is `monthCount` months from now. */
  const getMidMonthDate = (monthCount: number) =>
    addDays(addMonths(getMonthStart(getToday()), monthCount), 14);

  test.beforeEach(async ({ page }) => {
    await openAppAs(page, await createMember('Maya Lindqvist'));
    await openTab(page, 'Calendar');
    await expect(getDayButton(page, getMidMonthDate(0))).toBeInViewport();
  });

  test('a swipe to the right shows the previous month', async ({ page }) => {
    await dragMonthGrid(page, 150);

    await expect(getDayButton(page, getMidMonthDate(-1))).toBeInViewport({ ratio: 0.99 });
  });

  test('the Tab key skips the days of the previous month', async ({ page }) => {
    await expect(page.getByRole('button', { name: /day,? 15 /, includeHidden: true })).toHaveCount(3);

    await getButton(page, 'Next month').press('Tab');

    await expect(page.locator(':focus')).toBeInViewport();
  });

  test('Today returns from several swipes', async ({ page }) => {
    for (let swipeIndex = 0; swipeIndex < 3; swipeIndex++) await dragMonthGrid(page, -150);
    await expect(getDayButton(page, getMidMonthDate(3))).toBeInViewport();

    await getButton(page, 'Today').click();

    await expect(getDayButton(page, getMidMonthDate(0))).toBeInViewport({ ratio: 0.99 });
  });
});
