import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createExtremeGroup, createOrdinaryGroup } from './sampleGroups';
import { API_URL } from '../support/addresses';
import { chooseCity, chooseDate, getButton, getVisibleText, openAppAs } from '../support/app';
import { getFutureDate } from '../support/dates';
import { createMember, createTrip } from '../support/members';

test('trip form', async ({ page }) => {
  const { member } = await createOrdinaryGroup();
  await openAppAs(page, member);
  await getButton(page, 'New trip').click();
  await captureScreen(page, 'trip-form-empty');
  await getButton(page, 'Save trip').click();
  await captureScreen(page, 'trip-form-invalid');

  await getButton(page, /^Destination:/).click();
  await captureScreen(page, 'destination-suggestions');
  await page.getByRole('searchbox').fill('san');
  await captureScreen(page, 'destination-results');
  await page.getByRole('searchbox').fill('qqqq');
  await captureScreen(page, 'destination-no-match');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await chooseCity(page, 'Destination', 'Paris');
  await chooseDate(page, 'Start date', getFutureDate(8));
  await chooseDate(page, 'End date', getFutureDate(11));
  await captureScreen(page, 'trip-form-filled');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'trip-form-discard-dialog');
});

for (const [name, createGroup] of Object.entries({
  ordinary: createOrdinaryGroup,
  extreme: createExtremeGroup,
})) {
  test(`trip detail with ${name} data`, async ({ page }) => {
    const { member, trip, laterTrip, friendTrip } = await createGroup();
    await openAppAs(page, member, `/trips/${laterTrip.id}`);
    await expect(getVisibleText(page, 'Forecast available 10 days before')).toBeVisible();
    await captureScreen(page, `trip-detail-seasonal-${name}`);

    await page.goto(`/trips/${friendTrip.id}`);
    await expect(getButton(page, /^Message/)).toBeVisible();
    await captureScreen(page, `trip-detail-friend-${name}`);

    await page.goto(`/trips/${trip.id}`);
    await expect(getVisibleText(page, /On arrival/)).toBeVisible();
    await captureScreen(page, `trip-detail-${name}`);
    await getButton(page, 'More actions').click();
    await captureScreen(page, `trip-actions-${name}`);
    await getButton(page, 'Delete trip').click();
    await captureScreen(page, `trip-delete-dialog-${name}`);
  });
}

test('edit form with an 80-character title', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member, {
    title: 'Reunion '.repeat(10).trim() + '!',
    notes: 'Book the Orangerie.',
  });
  await openAppAs(page, member, `/trips/${trip.id}`);
  await getButton(page, 'Edit trip').click();
  await captureScreen(page, 'trip-form-edit-extreme');
});

test('trip detail without a trip', async ({ page }) => {
  const path = `/trips/${randomUUID()}`;
  await page.route(API_URL + path, (route) => route.abort());
  await openAppAs(page, await createMember('Maya Lindqvist'), path);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'trip-detail-error');

  await page.unroute(API_URL + path);
  await page.reload();
  await expect(getVisibleText(page, 'Trip not available')).toBeVisible();
  await captureScreen(page, 'trip-detail-unavailable');

  await page.route(API_URL + path, () => undefined);
  await page.reload();
  await captureScreen(page, 'trip-detail-loading');
});

test('error boundary', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member);
  await page.route(`${API_URL}/trips`, (route) => route.fulfill({ json: [{ ...trip, city: null }] }));
  await openAppAs(page, member);
  await expect(getButton(page, 'Back to Coincide')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
