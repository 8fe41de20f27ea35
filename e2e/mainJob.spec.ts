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
import { createMember, createTrip } from './support/members';
import { signUpWithInvite } from './support/signUp';

test('an invited friend joins, adds the same city, and both see the overlap', async ({ page, browser }) => {
  const ana = await createMember('Ana Duarte');
  await createTrip(ana, {
    title: 'Design week',
    cityId: 'PAR',
    startDate: getFutureDate(4),
    endDate: getFutureDate(9),
  });
  await openAppAs(page, ana);
  await openTab(page, 'Friends');
  const inviteMessage = waitForSystemDialog(page);
  await getButton(page, 'Invite').click();
  const [, inviteCode] = /\/i\/(\w+)/.exec(await inviteMessage);
  await openTab(page, 'Map');

  const friendPage = await browser.newPage();
  await signUpWithInvite(friendPage, inviteCode, { displayName: 'Ben Okafor' });
  await expect(getButton(friendPage, /^Design week/)).toBeVisible();
  await fillNewTrip(friendPage, 'Paris', getFutureDate(8), getFutureDate(11));
  await getButton(friendPage, 'Save trip').click();
  await getButton(friendPage, 'Back').click();

  await expect(getVisibleText(friendPage, 'You and Ana overlap in Paris')).toBeVisible();
  await expect(getVisibleText(page, 'You and Ben overlap in Paris')).toBeVisible();
  await friendPage.close();
});
