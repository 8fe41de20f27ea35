import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createExtremeGroup, createOrdinaryGroup } from './sampleGroups';
import { API_URL } from '../support/addresses';
import { chooseDate, getButton, getVisibleText, openAppAs } from '../support/app';
import { getFutureDate } from '../support/dates';
import { createMember, createTrip } from '../support/members';

async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const [name, createGroup] of Object.entries({
  ordinary: createOrdinaryGroup,
  extreme: createExtremeGroup,
})) {
  test(`map with ${name} data`, async ({ page }) => {
    const { member } = await createGroup();
    await openAppAs(page, member);
    await expect(getButton(page, /^Paris.*Overlap$/)).toBeVisible();
    await captureScreen(page, `map-${name}`);

    // Each press on a cluster zooms in, until Paris has a pin of its own.
    await expect(async () => {
      await getButton(page, /^Paris.*Overlap$/).click();
      await expect(page.getByRole('dialog')).toBeVisible({ timeout: 3000 });
    }).toPass();
    await captureScreen(page, `map-summary-${name}`);
    await closeSheet(page);

    await getButton(page, /chances to meet$/).click();
    await captureScreen(page, `map-overlaps-${name}`);
    await closeSheet(page);

    await getButton(page, /^Notifications/).click();
    await captureScreen(page, `notifications-${name}`);
  });
}

test('map filters', async ({ page }) => {
  const { member } = await createOrdinaryGroup();
  await openAppAs(page, member);
  await getButton(page, /^Whose trips:/).click();
  await captureScreen(page, 'map-circle-filter');
  await page.getByRole('radio', { name: /^Uni/ }).click();

  await getButton(page, /^Dates:/).click();
  await captureScreen(page, 'map-date-filter');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await chooseDate(page, 'From', getFutureDate(200));
  await captureScreen(page, 'map-custom-range-invalid');
  await chooseDate(page, 'To', getFutureDate(240));
  await getButton(page, 'Show trips').click();
  await captureScreen(page, 'map-no-match');
});

test('map without trips', async ({ page }) => {
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  await captureScreen(page, 'map-empty');
  await getButton(page, 'Notifications').click();
  await captureScreen(page, 'notifications-empty');
});

test('map with later trips across the antimeridian', async ({ page, context }) => {
  const member = await createMember('Maya Lindqvist');
  for (const [index, cityId] of ['AKL', 'APW', 'PPT'].entries()) {
    const startDate = getFutureDate(120 + 7 * index);
    await createTrip(member, { title: 'Pacific tour', cityId, startDate, endDate: startDate });
  }
  await openAppAs(page, member);
  await expect(getButton(page, /^Auckland/)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'map-widened-offline');

  await context.setOffline(false);
  await getButton(page, /^Pacific tour.*Auckland/).click();
  await getButton(page, 'Not now').scrollIntoViewIfNeeded();
  await captureScreen(page, 'push-permission');
});

test('map while the server fails', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const listUrls = new RegExp(`^${API_URL}/(map|trips|notifications)`);
  await page.route(listUrls, () => undefined);
  await openAppAs(page, member);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'map-loading');

  await page.route(listUrls, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'map-error');
  await getButton(page, 'Notifications').click();
  await captureScreen(page, 'notifications-error');
});
