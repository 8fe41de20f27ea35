import { expect, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createOrdinaryGroup } from './sampleGroups';
import { API_URL } from '../support/addresses';
import { fillNewTrip, getButton, openAppAs, openTab, presetPermission } from '../support/app';
import { getFutureDate } from '../support/dates';
import { createMember } from '../support/members';
import { getTextField } from '../support/signUp';

test('profile with ordinary data', async ({ page }) => {
  const { member } = await createOrdinaryGroup();
  await presetPermission(page, 'notifications', 'granted');
  await openAppAs(page, member);
  await openTab(page, 'Profile');
  await expect(page.getByLabel('Trips: 2')).toBeVisible();
  await captureScreen(page, 'profile-ordinary');

  await getButton(page, 'Edit profile').click();
  await getTextField(page, 'Phone number').fill('0770');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-edit-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'profile-delete-dialog');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'profile-account');
  await getButton(page, 'About').click();
  await captureScreen(page, 'about');
});

test('profile with extreme data, offline', async ({ page, context }) => {
  await openAppAs(page, await createMember('Maximiliane Featherstonehaugh-Cholmondeley', 'SGN'));
  await openTab(page, 'Profile');
  await fillNewTrip(page, 'Lisbon', getFutureDate(1), getFutureDate(365));
  await context.setOffline(true);
  await getButton(page, 'Save trip').click();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Days away: 365')).toBeVisible();
  await captureScreen(page, 'profile-extreme-offline');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out-unsynced');
});

test('profile that is not cached', async ({ page }) => {
  let failRequests = () => {};
  const failureSignal = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/me`, (route) => failureSignal.then(() => route.abort()));
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-loading');

  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'profile-error');
});

test('calendar subscription', async ({ page }) => {
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openTab(page, 'Profile');
  await getButton(page, 'Calendar subscription').click();
  await expect(getButton(page, 'Create link')).toBeVisible();
  await captureScreen(page, 'subscription-off');

  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Turn off link')).toBeVisible();
  await captureScreen(page, 'subscription-on');
  await getButton(page, 'Turn off link').click();
  await captureScreen(page, 'subscription-revoke-dialog');
});
