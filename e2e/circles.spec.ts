import { expect, test } from '@playwright/test';

import { fillNewTrip, getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { getFutureDate } from './support/dates';
import { createCircle, createFriend, createMember, createTrip, listOwnTrips } from './support/members';

test('a trip for circle "Uni" is hidden from a friend outside it (acceptance 7)', async ({
  page,
  browser,
}) => {
  const ana = await createMember('Ana Duarte');
  const tom = await createFriend(ana, 'Tom Okafor');
  const ben = await createFriend(ana, 'Ben Adams');
  await createTrip(ana, { title: 'Roman holiday', cityId: 'ROM' });
  await openAppAs(page, ana);

  await fillNewTrip(page, 'Lisbon', getFutureDate(3), getFutureDate(5));
  await page.getByRole('textbox', { name: 'Title' }).fill('Reunion');
  await page.getByRole('radio', { name: 'A circle' }).click();
  await getButton(page, 'New circle').click();
  await page.getByLabel('Circle name').pressSequentially('Uni');
  await page.getByRole('checkbox', { name: 'Tom Okafor' }).click();
  await getButton(page, 'Create circle').click();
  await expect(page.getByRole('radio', { name: 'A circle Uni' })).toBeChecked();
  await getButton(page, 'Save trip').click();
  await expect.poll(() => listOwnTrips(ana)).toHaveLength(2);

  for (const { viewer, expectedCardCount } of [
    { viewer: tom, expectedCardCount: 1 },
    { viewer: ben, expectedCardCount: 0 },
  ]) {
    const viewerPage = await browser.newPage();
    async function expectTripCards() {
      await expect(getButton(viewerPage, /^Roman holiday/)).toBeVisible();
      await expect(getButton(viewerPage, /^Reunion/)).toHaveCount(expectedCardCount);
    }
    await openAppAs(viewerPage, viewer);
    await expectTripCards();
    await openTab(viewerPage, 'Calendar');
    await viewerPage.getByRole('radio', { name: 'List' }).click();
    await expectTripCards();
    await viewerPage.close();
  }
});

test('a renamed circle keeps its edited members', async ({ page }) => {
  const maya = await createMember('Maya Lindqvist');
  const tom = await createFriend(maya, 'Tom Okafor');
  await createCircle(maya, 'Uni', [await createFriend(maya, 'Ana Duarte')]);
  await openAppAs(page, maya);
  await openTab(page, 'Friends');

  await getButton(page, /^Uni/).click();
  await page.getByLabel('Circle name').fill('Climbing');
  await page.getByRole('checkbox', { name: 'Ana Duarte' }).click();
  await page.getByRole('checkbox', { name: 'Tom Okafor' }).click();
  await getButton(page, 'Save circle').click();

  await expect(getButton(page, 'Climbing · 1 friend')).toBeVisible();
  expect((await maya.api.GET('/circles')).data).toMatchObject([{ name: 'Climbing', memberIds: [tom.id] }]);
});

test('deleting a circle makes its trips private', async ({ page }) => {
  const maya = await createMember('Maya Lindqvist');
  const circle = await createCircle(maya, 'Uni', [await createFriend(maya, 'Ana Duarte')]);
  await createTrip(maya, { visibility: 'circle', circleId: circle.id });
  await createTrip(maya, { visibility: 'circle', circleId: circle.id });
  await openAppAs(page, maya);
  await openTab(page, 'Friends');

  await getButton(page, /^Uni/).click();
  await getButton(page, 'Delete circle').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    '2 trips shared with this circle will become private',
  );
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No circles yet')).toBeVisible();
  expect(await listOwnTrips(maya)).toMatchObject([{ visibility: 'private' }, { visibility: 'private' }]);
});
