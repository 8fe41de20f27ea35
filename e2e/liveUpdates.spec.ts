import { expect, test } from '@playwright/test';

import { fillNewTrip, getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { createFriend, createMember, createTrip, updateTrip } from './support/members';

test("a friend's new trip and overlap appear without a reload", async ({ page, browser }) => {
  const ana = await createMember('Ana Duarte');
  const ben = await createFriend(ana, 'Ben Okafor');
  const trip = await createTrip(ana, { title: 'Design week' });
  await openAppAs(page, ana);
  await expect(getButton(page, /^Design week/)).toBeVisible();
  const friendPage = await browser.newPage();
  await openAppAs(friendPage, ben);

  await fillNewTrip(friendPage, 'Paris', trip.startDate, trip.endDate);
  await getButton(friendPage, 'Save trip').click();

  await expect(getVisibleText(page, 'You and Ben overlap in Paris')).toBeVisible();
  await openTab(page, 'Calendar');
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(getButton(page, /^Paris · Ben/)).toContainText('With you');
  await friendPage.close();
});

test('a trip made private disappears from an open detail screen', async ({ page }) => {
  const ana = await createMember('Ana Duarte');
  const trip = await createTrip(ana, { title: 'Design week' });
  await openAppAs(page, await createFriend(ana, 'Ben Okafor'), `/trips/${trip.id}`);
  await expect(page.getByRole('heading', { name: 'Design week' })).toBeVisible();

  await updateTrip(ana, trip.id, { visibility: 'private' });

  await expect(getVisibleText(page, 'Trip not available')).toBeVisible();
});

test('the forecast appears once the worker has fetched it', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member, { cityId: 'OSL' });

  await openAppAs(page, member, `/trips/${trip.id}`);

  await expect(getVisibleText(page, /^On arrival/)).toBeVisible();
});
