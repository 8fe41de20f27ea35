import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { getFutureDate } from './support/dates';
import { createEmailAddress, createInvite, createMember, createTrip } from './support/members';
import {
  consumeInvite,
  getTextField,
  requestSignInCode,
  signInWithEmail,
  signUpWithInvite,
} from './support/signUp';

test("a new member sees the inviter's trip on the Map at once (acceptance 1)", async ({ page }) => {
  const inviter = await createMember('Ana Duarte');
  // These dates lie beyond the Map's default 90 days.
  await createTrip(inviter, {
    title: 'Design week',
    startDate: getFutureDate(120),
    endDate: getFutureDate(123),
  });
  const invite = await createInvite(inviter);

  await signUpWithInvite(page, invite.code);

  await expect(getButton(page, /^Paris/)).toBeVisible();
  await expect(getButton(page, /Design week/)).toBeVisible();
});

test('a used invite is no longer valid and offers the waitlist (acceptance 11)', async ({ page }) => {
  const invite = await createInvite(await createMember('Ana Duarte'));
  await consumeInvite(invite.code);

  await page.goto(`/i/${invite.code}`);

  await expect(getVisibleText(page, 'This invite is no longer valid')).toBeVisible();
  await expect(getTextField(page, 'E-mail address')).toBeVisible();
  await expect(getButton(page, 'Join the waitlist')).toBeVisible();
});

test('a person without an invite joins the waitlist', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Join the waitlist').click();
  await getTextField(page, 'E-mail address').fill(createEmailAddress());
  await getButton(page, 'Join the waitlist').click();

  await expect(getVisibleText(page, "You're on the list")).toBeVisible();
});

test('a member signs in after entering a wrong code', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  const code = await requestSignInCode(page, member.email);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(getVisibleText(page, /That code isn't right/)).toBeVisible();
  await page.keyboard.type(code);

  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Maya Lindqvist' })).toBeVisible();
});

test('a person pastes an invite message and joins with Google', async ({ page }) => {
  const inviter = await createMember('Ana Duarte');
  const invite = await createInvite(inviter);
  page.once('dialog', (dialog) => dialog.accept(createEmailAddress()));
  await page.goto('/');

  await getButton(page, 'I have an invite').click();
  await getTextField(page, 'Invite link or code').fill(`Join me on Coincide: ${invite.url} See you there!`);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Accept invite').click();
  await getButton(page, 'Continue with Google').click();
  await getTextField(page, 'Your name').fill('Ben Carter');
  await getButton(page, 'Join Coincide').click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  expect((await inviter.api.GET('/friends')).data).toMatchObject([{ displayName: 'Ben Carter' }]);
});

test("a signed-in member accepts an invite and sees the inviter's trip", async ({ page }) => {
  const inviter = await createMember('Ana Duarte');
  await createTrip(inviter, { title: 'Design week' });
  const invite = await createInvite(inviter);
  await openAppAs(page, await createMember('Maya Lindqvist'), `/i/${invite.code}`);

  await getButton(page, 'Accept invite').click();
  await getButton(page, 'See their trips').click();

  await expect(getButton(page, /Design week/)).toBeVisible();
});

test("a signed-out member accepts an invite, signs in and sees the inviter's trip", async ({ page }) => {
  const inviter = await createMember('Ana Duarte');
  await createTrip(inviter, { title: 'Design week' });
  const invite = await createInvite(inviter);
  const member = await createMember('Maya Lindqvist');
  await page.goto(`/i/${invite.code}`);

  await getButton(page, 'Accept invite').click();
  await signInWithEmail(page, member.email);

  await expect(getButton(page, /Design week/)).toBeVisible();
});
