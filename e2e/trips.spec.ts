import { expect, test } from '@playwright/test';

import { chooseDate, fillNewTrip, getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { getFutureDate, getNextYear } from './support/dates';
import { createFriend, createMember, createTrip, listOwnTrips, listPushes } from './support/members';

test('a saved trip shows its length and a pin (acceptance 2)', async ({ page }) => {
  const year = getNextYear('06-03');
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();

  await fillNewTrip(page, 'Lisbon', `${year}-06-03`, `${year}-06-06`);
  await getButton(page, 'Save trip').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Lisbon · You/)).toContainText('4 day trip');
  await expect(getButton(page, /^Lisbon · 1 trip/)).toBeInViewport();
});

test('an end date before the start date blocks saving (acceptance 3)', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await openAppAs(page, member);

  await fillNewTrip(page, 'Lisbon', getFutureDate(20), getFutureDate(17));
  await getButton(page, 'Save trip').click();

  await expect(getVisibleText(page, 'End date must be after start')).toBeVisible();
  expect(await listOwnTrips(member)).toEqual([]);
});

test('an overlap is pushed once to each friend and listed on the trip (acceptance 5)', async ({ page }) => {
  const year = getNextYear('05-01');
  const ana = await createMember('Ana Duarte');
  const ben = await createFriend(ana, 'Ben Okafor');
  await createTrip(ana, { cityId: 'PAR', startDate: `${year}-05-01`, endDate: `${year}-05-05` });
  const listOverlapPushTitles = async (userId: string) =>
    (await listPushes(userId)).map(({ title }) => title).filter((title) => title.includes('overlap'));
  await openAppAs(page, ben);

  await fillNewTrip(page, 'Paris', `${year}-05-05`, `${year}-05-08`);
  await getButton(page, 'Save trip').click();

  await expect(getButton(page, /^Ana Duarte.*1 day together/)).toBeVisible();
  await expect.poll(() => listOverlapPushTitles(ana.id)).toEqual(['You and Ben overlap in Paris']);
  await expect.poll(() => listOverlapPushTitles(ben.id)).toEqual(['You and Ana overlap in Paris']);
});

test("a private trip leaves the friend's Map and Calendar (acceptance 6)", async ({ page, browser }) => {
  const ana = await createMember('Ana Duarte');
  const ben = await createFriend(ana, 'Ben Okafor');
  const dates = { startDate: getFutureDate(0), endDate: getFutureDate(6) };
  const trip = await createTrip(ana, { title: 'Design week', cityId: 'PAR', ...dates });
  await createTrip(ana, { title: 'Roman holiday', cityId: 'ROM', ...dates });
  const friendPage = await browser.newPage();
  await openAppAs(friendPage, ben);
  await expect(getButton(friendPage, /Paris/).first()).toBeVisible();

  await openAppAs(page, ana, `/trips/${trip.id}`);
  await getButton(page, 'Edit trip').click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await getButton(page, 'Save trip').click();
  await expect
    .poll(async () => (await listOwnTrips(ana)).map(({ visibility }) => visibility))
    .toContain('private');
  await friendPage.reload();

  async function expectOnlySharedTrip() {
    await expect(getButton(friendPage, /Rome/).first()).toBeVisible();
    await expect(getButton(friendPage, /Paris/)).toHaveCount(0);
  }
  await expectOnlySharedTrip();
  await openTab(friendPage, 'Calendar');
  for (const view of ['Month', 'List']) {
    await friendPage.getByRole('radio', { name: view }).click();
    await expectOnlySharedTrip();
  }
  await friendPage.close();
});

test('an edit is stored on the server', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await openAppAs(page, member, `/trips/${(await createTrip(member)).id}`);

  await getButton(page, 'Edit trip').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Reunion');
  await chooseDate(page, 'End date', getFutureDate(20));
  await getButton(page, 'Save trip').click();

  await expect(page.getByRole('heading', { name: 'Reunion' })).toBeVisible();
  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([{ title: 'Reunion', endDate: getFutureDate(20) }]);
});

test('a deleted trip leaves the Map and the server', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await openAppAs(page, member, `/trips/${(await createTrip(member)).id}`);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete trip').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  await expect.poll(() => listOwnTrips(member)).toEqual([]);
});

test('destination search lists the expected city first', async ({ page }) => {
  const expectedNames = {
    lisboa: 'Lisbon',
    LHR: 'London',
    'sao paulo': 'São Paulo',
    brooklyn: 'New York',
    bruges: 'Bruges',
  };
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await getButton(page, 'New trip').click();
  await getButton(page, /^Destination:/).click();

  for (const [query, expectedName] of Object.entries(expectedNames)) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByRole('dialog').getByRole('button', { name: ',' }).first()).toContainText(
      expectedName,
    );
  }
});
