import { setTimeout } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { fillNewTrip, getButton, getVisibleText, openAppAs } from './support/app';
import { getFutureDate } from './support/dates';
import { createFriend, createMember, createTrip } from './support/members';

test("a pin leads through its summary to a friend's trip", async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(await createFriend(member, 'Ana Duarte'), { title: 'Design week' });
  await openAppAs(page, member);

  await getButton(page, 'Paris · 1 trip').click();
  await page
    .getByRole('dialog', { name: 'Paris' })
    .getByRole('button', { name: /^Design week/ })
    .click();

  await expect(getVisibleText(page, "I'm going too")).toBeVisible();
});

test('a trip saved beyond 90 days widens the filter and comes into view', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(member);
  await openAppAs(page, member);

  await fillNewTrip(page, 'Sydney', getFutureDate(200), getFutureDate(210));
  await getButton(page, 'Save trip').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Dates: Next 12 months')).toBeVisible();
  await expect(getButton(page, 'Sydney · 1 trip')).toBeInViewport();
});

test('scrolling the carousel moves the map to the next trip', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(member);
  await createTrip(member, {
    title: 'Surf',
    cityId: 'SYD',
    startDate: getFutureDate(30),
    endDate: getFutureDate(40),
  });
  await openAppAs(page, member);

  await getButton(page, /^Spring in Paris/).hover();
  await page.mouse.wheel(340, 0);

  await expect(getButton(page, 'Sydney · 1 trip')).toBeInViewport();
});

test('a dragged map can be fitted to the pins again', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(member);
  await openAppAs(page, member);
  const pin = getButton(page, 'Paris · 1 trip');
  await pin.hover();

  await page.mouse.move(370, 250);
  await page.mouse.down();
  await page.mouse.move(30, 250, { steps: 4 });
  await page.mouse.up();
  await expect(pin).not.toBeInViewport();
  await getButton(page, 'Fit the map to all trips').click();

  await expect(pin).toBeInViewport();
});

test('zooming in splits a cluster', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  for (const cityId of ['PAR', 'BRU', 'NYC']) await createTrip(member, { cityId });
  await openAppAs(page, member);

  await getButton(page, /and 1 more place/).hover();
  await page.mouse.wheel(0, -720);

  await expect(getButton(page, 'Brussels · 1 trip')).toBeVisible();
});

test('no empty state appears between the skeleton and the first pins', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(member);
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent?.includes('Add Trip'))
        sessionStorage.setItem('hasShownEmptyState', 'true');
    }).observe(document, { childList: true, subtree: true });
  });
  // The user's trips arrive last, so that one response both ends the loading and adds the pin.
  await page.route(`${API_URL}/trips`, async (route) => {
    await setTimeout(1500);
    await route.continue();
  });

  await openAppAs(page, member);

  await expect(getButton(page, 'Paris · 1 trip')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.getItem('hasShownEmptyState'))).toBeNull();
});
