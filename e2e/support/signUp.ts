import { expect, type Page } from '@playwright/test';

import { chooseCity, getButton } from './app';
import { createEmailAddress, createMember, listEmails } from './members';
import { type Schemas } from '../../src/api/types';

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function consumeInvite(code: string) {
  const member = await createMember('Leo Martin');
  await member.api.POST('/invites/{code}/redeem', { params: { path: { code } } });
}

/** Submits the open Sign-in screen, and resolves to the code in the e-mail. */
export async function requestSignInCode(page: Page, email: string) {
  await getTextField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getTextField(page, '6-digit code')).toBeVisible();
  const [newestEmail] = await listEmails(email);
  return /\d{6}/.exec(newestEmail!.text)![0];
}

/** Starts on the Sign-in screen. */
export async function signInWithEmail(page: Page, email: string) {
  const code = await requestSignInCode(page, email);
  await getTextField(page, '6-digit code').fill(code);
}

/** Opens the invite link with no account, and ends on the Map as a new member. */
export async function signUpWithInvite(
  page: Page,
  inviteCode: string,
  { displayName = 'Ben Carter', homeCityName = 'London', email = createEmailAddress() } = {},
) {
  await page.goto(`/i/${inviteCode}`);
  await getButton(page, 'Accept invite').click();
  await signInWithEmail(page, email);
  await getTextField(page, 'Your name').fill(displayName);
  await chooseCity(page, 'Home city', homeCityName);
  const signupResponse = page.waitForResponse('**/auth/signup');
  await getButton(page, 'Join Coincide').click();
  const { token, user }: Schemas['SignedIn'] = await (await signupResponse).json();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  return { id: user.id, email, displayName, token };
}
