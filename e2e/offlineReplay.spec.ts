import { expect, test } from '@playwright/test';

import { chooseDate, getButton, getVisibleText } from './support/app';
import { getFutureDate } from './support/dates';
import { listOwnTrips, updateTrip } from './support/members';
import { disableAirplaneMode, suspendResponse } from './support/network';
import {
  addAnotherTrip,
  openOwnTrip,
  openOwnTripOffline,
  renameTrip,
  saveTripForm,
  waitUntilSynced,
} from './support/offlineTrips';

test('a response lost after the server committed creates one trip', async ({ page }) => {
  const { member } = await openOwnTrip(page);
  const abortRequest = await suspendResponse(page, 'POST', '/trips', () => addAnotherTrip(page, 'Lisbon'));

  await abortRequest();

  await waitUntilSynced(page);
  expect(await listOwnTrips(member)).toMatchObject([{ cityId: 'PAR' }, { cityId: 'LIS' }]);
});

test('terminating the app during a request creates one trip', async ({ page }) => {
  const { member } = await openOwnTrip(page);
  await suspendResponse(page, 'POST', '/trips', () => addAnotherTrip(page, 'Lisbon'));

  const replay = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/trips'),
  );
  await page.reload();

  expect((await replay).status()).toBe(201);
  expect(await listOwnTrips(member)).toMatchObject([{ cityId: 'PAR' }, { cityId: 'LIS' }]);
});

test('a replayed "everyone" edit does not share a trip that another device made private', async ({
  page,
}) => {
  const { member, trip } = await openOwnTrip(page, { visibility: 'private' });
  await getButton(page, 'Edit trip').click();
  await page.getByRole('radio', { name: /^Everyone/ }).click();
  const abortRequest = await suspendResponse(page, 'PATCH', `/trips/${trip.id}`, () => saveTripForm(page));

  await updateTrip(member, trip.id, { visibility: 'private' });
  await abortRequest();

  await expect(getVisibleText(page, /^Private$/)).toBeVisible();
  expect(await listOwnTrips(member)).toMatchObject([{ visibility: 'private' }]);
});

test('editing and then deleting a trip that never synced leaves nothing on the server', async ({ page }) => {
  const { member, trip } = await openOwnTripOffline(page);
  await addAnotherTrip(page, 'London');
  await renameTrip(page, 'Maybe London');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, '3 changes waiting to sync')).toBeVisible();

  await disableAirplaneMode(page);

  await waitUntilSynced(page);
  expect(await listOwnTrips(member)).toMatchObject([{ id: trip.id }]);
});

test('an edit of a trip that another device deleted is dropped with the reason', async ({ page }) => {
  const { member, trip } = await openOwnTripOffline(page);
  await renameTrip(page, 'Edited offline');
  await getButton(page, 'Back').click();
  await member.api.DELETE('/trips/{trip_id}', { params: { path: { trip_id: trip.id } } });

  await disableAirplaneMode(page);

  await getButton(page, "1 change couldn't be saved").click();
  await expect(page.getByRole('dialog')).toContainText(/Edited offline.*This trip was deleted/);
  expect(await listOwnTrips(member)).toEqual([]);
});

test('two devices that edit different fields keep both edits', async ({ page }) => {
  const { member, trip } = await openOwnTripOffline(page);
  await renameTrip(page, 'Edited offline');
  await updateTrip(member, trip.id, { notes: 'From the tablet' });

  await disableAirplaneMode(page);

  await expect(getVisibleText(page, 'From the tablet')).toBeVisible();
  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([{ title: 'Edited offline', notes: 'From the tablet' }]);
});

test('an offline title edit leaves a trip private that another device made private', async ({ page }) => {
  const { member, trip } = await openOwnTripOffline(page);
  await renameTrip(page, 'Edited offline');
  await updateTrip(member, trip.id, { visibility: 'private' });

  await disableAirplaneMode(page);

  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([{ title: 'Edited offline', visibility: 'private' }]);
});

test('a rejected edit still makes the trip private, and its draft can be corrected', async ({ page }) => {
  const { member, trip } = await openOwnTripOffline(page);
  await getButton(page, 'Edit trip').click();
  await chooseDate(page, 'End date', getFutureDate(9));
  await page.getByRole('radio', { name: /^Private/ }).click();
  await saveTripForm(page);
  await expect(getVisibleText(page, 'Still visible to friends until synced')).toBeVisible();
  await updateTrip(member, trip.id, { startDate: getFutureDate(10) });

  await disableAirplaneMode(page);
  await getButton(page, "1 change couldn't be saved").click();
  expect(await listOwnTrips(member)).toMatchObject([{ visibility: 'private', endDate: trip.endDate }]);
  await getButton(page, `Fix: ${trip.title}`).click();
  await chooseDate(page, 'End date', getFutureDate(14));
  await saveTripForm(page);

  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([{ visibility: 'private', endDate: getFutureDate(14) }]);
});
