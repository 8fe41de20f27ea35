import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createExtremeGroup, createOrdinaryGroup } from './sampleGroups';
import { API_URL } from '../support/addresses';
import { getButton, getVisibleText, openAppAs, openTab, presetPermission } from '../support/app';
import { openCalendarImport, showCalendarView } from '../support/calendar';
import { getFutureDate } from '../support/dates';
import { createFriend, createMember, createTrip, type Member } from '../support/members';

const TRIP_ROUTES = /:\d+\/(trips|map)(\?|$)/;

async function openCalendar(page: Page, member: Member) {
  await openAppAs(page, member);
  await openTab(page, 'Calendar');
}

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const [name, createGroup] of [
  ['ordinary', createOrdinaryGroup],
  ['extreme', createExtremeGroup],
] as const) {
  test(`calendar with ${name} data`, async ({ page }) => {
    const { member, friend } = await createGroup();
    const pastDates = { startDate: getFutureDate(-70), endDate: getFutureDate(-66) };
    await createTrip(member, { title: 'Gallery weekend', cityId: 'BER', ...pastDates });
    await createTrip(friend, { title: 'Marathon', cityId: 'BER', ...pastDates });
    await openCalendar(page, member);
    await expect(getVisibleText(page, /^\d+ trips?/)).toBeVisible();
    await captureScreen(page, `calendar-month-${name}`);

    const overlapDay = getButton(page, /Overlap/).last();
    if (await overlapDay.isHidden()) await getButton(page, 'Next month').click();
    await overlapDay.click();
    await captureScreen(page, `calendar-day-${name}`);
    await closeSheet(page);

    await showCalendarView(page, 'List');
    await captureScreen(page, `calendar-list-${name}`);
    await getButton(page, 'Past trips').click();
    await expect(getButton(page, /^Marathon/)).toBeVisible();
    await captureScreen(page, `calendar-past-${name}`);

    await showCalendarView(page, 'Month');
    await getButton(page, 'Next month').click();
    await captureScreen(page, `calendar-next-month-${name}`);
    await getButton(page, 'Filter by circle or friend').click();
    await page.getByRole('dialog').getByRole('checkbox').first().click();
    await captureScreen(page, `calendar-filter-${name}`);
    await closeSheet(page);
    await captureScreen(page, `calendar-filtered-${name}`);
  });
}

test('calendar without trips', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createFriend(member, 'Ana Duarte');
  await openCalendar(page, member);
  await expect(getVisibleText(page, /^Nothing this month/)).toBeVisible();
  await captureScreen(page, 'calendar-month-empty');
  await getButton(page, /, Today/).click();
  await captureScreen(page, 'calendar-day-empty');
  await closeSheet(page);
  await showCalendarView(page, 'List');
  await captureScreen(page, 'calendar-list-empty');
  await getButton(page, 'Past trips').click();
  await captureScreen(page, 'calendar-past-empty');
});

test('calendar with an empty filter, then offline', async ({ page, context }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(await createFriend(member, 'Ana Duarte'), { startDate: getFutureDate(0) });
  await openCalendar(page, member);
  await page.getByRole('checkbox', { name: 'You' }).click();
  await captureScreen(page, 'calendar-month-empty-filter');
  await showCalendarView(page, 'List');
  await captureScreen(page, 'calendar-list-empty-filter');

  await getButton(page, 'Show everyone').click();
  await context.setOffline(true);
  await captureScreen(page, 'calendar-list-offline');
  await showCalendarView(page, 'Month');
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'calendar-month-offline');
});

test('calendar while loading and after a failure', async ({ page }) => {
  const failRequests: (() => Promise<void>)[] = [];
  await page.route(TRIP_ROUTES, (route) => void failRequests.push(() => route.abort()));
  await openCalendar(page, await createMember('Maya Lindqvist'));
  await captureScreen(page, 'calendar-month-loading');
  await showCalendarView(page, 'List');
  await captureScreen(page, 'calendar-list-loading');

  await page.route(TRIP_ROUTES, (route) => route.abort());
  await Promise.all(failRequests.map((failRequest) => failRequest()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'calendar-error');
});

test('calendar import', async ({ page, context }) => {
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openCalendarImport(page);
  await captureScreen(page, 'calendar-import-permission');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: /Lisbon, Portugal/ }).click();
  await page.getByRole('checkbox', { name: /^Cabin weekend/ }).click();
  await captureScreen(page, 'calendar-import-events');

  await getButton(page, 'Review 2 trips').click();
  await captureScreen(page, 'calendar-import-draft');
  await getButton(page, 'Save and continue').click();
  await captureScreen(page, 'calendar-import-draft-unmatched');
  await getButton(page, 'Skip this one').click();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await openCalendarImport(page);
  await captureScreen(page, 'calendar-import-offline');
  await getVisibleText(page, 'Imported').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-import-imported');
});

test('calendar import while loading, and after a failure', async ({ page }) => {
  await presetPermission(page, 'calendar', 'granted');
  await page.route(`${API_URL}/cities/match`, () => undefined);
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openCalendarImport(page);
  await captureScreen(page, 'calendar-import-loading');

  await page.route(`${API_URL}/trips`, (route) => route.abort());
  await openAppAs(page, await createMember('Tom Okafor'));
  await openCalendarImport(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'calendar-import-error');
});

test('calendar import with no events', async ({ page }) => {
  await presetPermission(page, 'calendar', 'granted');
  await page.addInitScript(() => localStorage.setItem('calendar/isEmpty', 'true'));
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openCalendarImport(page);
  await captureScreen(page, 'calendar-import-empty');
});

test('calendar import with the permission denied', async ({ page }) => {
  await presetPermission(page, 'calendar', 'denied');
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openCalendarImport(page);
  await captureScreen(page, 'calendar-import-denied');
});
