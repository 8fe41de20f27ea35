import { expect, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createExtremeGroup, createOrdinaryGroup } from './sampleGroups';
import { API_URL } from '../support/addresses';
import { chooseDate, getButton, getVisibleText, openTab } from '../support/app';
import { showCalendarView } from '../support/calendar';
import { updateTrip } from '../support/members';
import { blockApi, disableAirplaneMode, enableAirplaneMode } from '../support/network';
import { addAnotherTrip, openAppWithCache, renameTrip, saveTripForm } from '../support/offlineTrips';

test('connection notices', async ({ page }) => {
  const { member } = await createOrdinaryGroup();
  await openAppWithCache(page, member);
  await enableAirplaneMode(page);
  await page.clock.setSystemTime(Date.now() + 14 * 60_000);
  await page.reload();
  await expect(getVisibleText(page, /Last updated \d+ min ago/)).toBeVisible();
  await captureScreen(page, 'sync-offline-map');
  await openTab(page, 'Calendar');
  await showCalendarView(page, 'List');
  await captureScreen(page, 'sync-offline-list');

  await disableAirplaneMode(page);
  await page.route(`${API_URL}/map*`, () => undefined);
  await page.goto('/');
  await expect(getVisibleText(page, /Slow connection/)).toBeVisible();
  await captureScreen(page, 'sync-slow');

  await member.api.DELETE('/auth/session');
  await expect(getButton(page, /Sign in again/)).toBeVisible();
  await captureScreen(page, 'sync-expired');
});

for (const [name, createGroup] of Object.entries({
  ordinary: createOrdinaryGroup,
  extreme: createExtremeGroup,
})) {
  test(`unsynced changes with ${name} data`, async ({ page }) => {
    const { member, trip, laterTrip } = await createGroup();
    await openAppWithCache(page, member, `/trips/${laterTrip.id}`);
    await enableAirplaneMode(page);
    await renameTrip(page, `${laterTrip.title} with Ana`);
    await addAnotherTrip(page, 'London');
    await page.goto(`/trips/${trip.id}`);
    await getButton(page, 'Edit trip').click();
    await chooseDate(page, 'End date', trip.startDate);
    await page.getByRole('radio', { name: /^Private/ }).click();
    await saveTripForm(page);
    await captureScreen(page, `sync-trip-waiting-${name}`);
    await getButton(page, /3 changes waiting to sync/).click();
    await captureScreen(page, `sync-sheet-waiting-${name}`);

    await updateTrip(member, trip.id, { startDate: trip.endDate });
    await member.api.DELETE('/trips/{trip_id}', { params: { path: { trip_id: laterTrip.id } } });
    await disableAirplaneMode(page);
    await expect(page.getByRole('heading', { name: 'Waiting to sync' })).toBeHidden();
    await blockApi(page);
    await page.reload();
    await addAnotherTrip(page, 'Paris');
    await getButton(page, 'Back').click();
    await captureScreen(page, `sync-refused-map-${name}`);
    await getButton(page, /2 changes couldn't be saved/).click();
    await captureScreen(page, `sync-sheet-refused-${name}`);
    await getButton(page, `Fix: ${trip.title}`).click();
    await captureScreen(page, `sync-fix-trip-${name}`);
    await getButton(page, 'Close').click();
    await getButton(page, /2 changes couldn't be saved/).click();
    await getButton(page, `Discard: ${trip.title}`).click();
    await captureScreen(page, `sync-discard-dialog-${name}`);
  });
}
