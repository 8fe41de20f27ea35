import { expect, test } from '@playwright/test';

import {
  fillNewTrip,
  getButton,
  getVisibleText,
  openAppAs,
  openTab,
  waitForSystemDialog,
} from './support/app';
import { getFutureDate } from './support/dates';
import { createFriend, createMember, createTrip, listOwnTrips, listPushes } from './support/members';

async function createFriends(friendHomeCityId = 'BER') {
  const maya = await createMember('Maya Lindqvist', 'LON');
  return { maya, leo: await createFriend(maya, 'Leo Martin', friendHomeCityId) };
}

test('a visit to the home city appears in the banner, the Calendar and a push', async ({ page }) => {
  const { maya, leo } = await createFriends();
  await createTrip(leo, { title: 'Long weekend', cityId: 'LON' });

  await openAppAs(page, maya);

  await expect(getButton(page, /^Leo is coming to London/)).toBeVisible();
  await openTab(page, 'Calendar');
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(getButton(page, /^Long weekend/)).toContainText('Leo is coming to London');
  await expect
    .poll(async () => (await listPushes(maya.id)).map(({ title }) => title))
    .toContain('Leo is coming to London');
});

test('trip detail lists a friend who lives in the city', async ({ page }) => {
  const { maya } = await createFriends('PAR');
  const trip = await createTrip(maya, { cityId: 'PAR' });

  await openAppAs(page, maya, `/trips/${trip.id}`);

  await expect(getButton(page, /^Leo Martin/)).toContainText('Lives in Paris');
});

test('trip detail lists nearby trips', async ({ page }) => {
  const { maya, leo } = await createFriends();
  const { data: cities } = await leo.api.GET('/cities', { params: { query: { query: 'Sintra' } } });
  const trip = await createTrip(maya, {
    cityId: 'LIS',
    startDate: getFutureDate(20),
    endDate: getFutureDate(23),
  });
  await createTrip(leo, { cityId: 'LIS', startDate: getFutureDate(16), endDate: getFutureDate(19) });
  await createTrip(leo, { cityId: cities[0].id, startDate: getFutureDate(20), endDate: getFutureDate(21) });

  await openAppAs(page, maya, `/trips/${trip.id}`);

  await expect(getVisibleText(page, 'Leo leaves the day before you arrive')).toBeVisible();
  await expect(getVisibleText(page, /^Leo is in Sintra, 2\d km away$/)).toBeVisible();
});

test('the trip form shows who will be there', async ({ page }) => {
  const { maya, leo } = await createFriends();
  await createTrip(leo, { cityId: 'PAR', startDate: getFutureDate(4), endDate: getFutureDate(9) });
  await openAppAs(page, maya);

  await fillNewTrip(page, 'Paris', getFutureDate(8), getFutureDate(11));

  await expect(getVisibleText(page, /^4 day trip · Leo is there until \d+ \w+$/)).toBeVisible();
});

test('Message opens the share sheet with a prefilled line', async ({ page }) => {
  const { maya, leo } = await createFriends();
  await createTrip(leo);
  await openAppAs(page, maya, `/trips/${(await createTrip(maya)).id}`);
  const sharedText = waitForSystemDialog(page);

  await getButton(page, 'Message Leo').click();

  expect(await sharedText).toMatch(/^Leo, we're both in Paris .+\. Shall we meet up\?$/);
});

test(`"I'm going too" prefills the friend's city and dates`, async ({ page }) => {
  const { maya, leo } = await createFriends();
  const { id, cityId, startDate, endDate } = await createTrip(leo);
  await openAppAs(page, maya, `/trips/${id}`);

  await getButton(page, "I'm going too").click();
  await getButton(page, 'Save trip').click();

  await expect.poll(() => listOwnTrips(maya)).toMatchObject([{ cityId, startDate, endDate }]);
});
