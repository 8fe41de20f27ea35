import { expect, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { API_URL } from '../support/addresses';
import { chooseCity, getButton, getVisibleText, openAppAs } from '../support/app';
import { createEmailAddress, createInvite, createMember } from '../support/members';
import { consumeInvite, getTextField, requestSignInCode, signInWithEmail } from '../support/signUp';

test('welcome and waitlist', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'I have an invite')).toBeVisible();
  await captureScreen(page, 'welcome');

  await getButton(page, 'Join the waitlist').click();
  await captureScreen(page, 'waitlist');
  await getTextField(page, 'E-mail address').fill(createEmailAddress());
  await getButton(page, 'Join the waitlist').click();
  await expect(getVisibleText(page, "You're on the list")).toBeVisible();
  await captureScreen(page, 'waitlist-confirmation');

  await getButton(page, 'I have an invite').click();
  await getTextField(page, 'Invite link or code').fill('ABC');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'enter-invite-malformed');
  await getTextField(page, 'Invite link or code').fill('abcde 23456');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'This invite is no longer valid')).toBeVisible();
  await captureScreen(page, 'invite-link-invalid');
});

test('sign-in', async ({ page }) => {
  const email = `maximiliane.featherstonehaugh.${createEmailAddress()}`;
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in');

  await page.route(`${API_URL}/auth/code`, (route) => route.abort());
  await getTextField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
  await page.unrouteAll();
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign in').click();
  const code = await requestSignInCode(page, email);
  await getTextField(page, '6-digit code').fill('482');
  await captureScreen(page, 'verify-code');
  await getTextField(page, '6-digit code').fill(code === '482193' ? '482194' : '482193');
  await expect(getVisibleText(page, /That code isn't right/)).toBeVisible();
  await captureScreen(page, 'verify-code-wrong');
  await getTextField(page, '6-digit code').fill(code);
  await expect(getVisibleText(page, 'No account yet')).toBeVisible();
  await captureScreen(page, 'no-account');
});

test('sign-up', async ({ page }) => {
  const invite = await createInvite(await createMember('Ana Duarte'));
  await page.goto(`/i/${invite.code}`);
  await expect(getButton(page, 'Accept invite')).toBeVisible();
  await captureScreen(page, 'invite-link');

  await getButton(page, 'Accept invite').click();
  await signInWithEmail(page, createEmailAddress());
  await expect(getButton(page, 'Join Coincide')).toBeVisible();
  await captureScreen(page, 'create-profile');

  await getTextField(page, 'Your name').fill('Maya Lindqvist');
  await chooseCity(page, 'Home city', 'London');
  await consumeInvite(invite.code);
  await getButton(page, 'Join Coincide').click();
  await expect(getButton(page, 'Enter another invite')).toBeVisible();
  await captureScreen(page, 'create-profile-invite-lost');
});

test('invite opened by a member', async ({ page }) => {
  const invite = await createInvite(await createMember('Maximiliane Featherstonehaugh-Cholmondeley'));
  await page.route(`${API_URL}/invites/*`, (route) => route.abort());
  await openAppAs(page, await createMember('Maya Lindqvist'), `/i/${invite.code}`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'invite-link-unreachable');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Accept invite')).toBeVisible();
  await captureScreen(page, 'invite-link-member-extreme');
  await getButton(page, 'Accept invite').click();
  await expect(getButton(page, 'See their trips')).toBeVisible();
  await captureScreen(page, 'invite-link-befriended');
});
