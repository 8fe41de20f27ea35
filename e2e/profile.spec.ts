import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { API_URL } from './support/addresses';
import { chooseCity, getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { createFriend, createMember, createTrip, type Member } from './support/members';
import { getTextField } from './support/signUp';

async function openProfile(page: Page) {
  const member = await createMember('Maya Lindqvist');
  await createTrip(member, { title: 'Spring in Paris' });
  await openAppAs(page, member);
  await openTab(page, 'Profile');
  await expect(page.getByLabel('Trips: 1')).toBeVisible();
  return member;
}

async function fetchProfileStatus(member: Member) {
  return (await fetch(`${API_URL}/me`, { headers: { Authorization: `Bearer ${member.token}` } })).status;
}

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'I have an invite')).toBeVisible();
}

test('an edited profile is saved with the phone number in international format', async ({ page }) => {
  const member = await openProfile(page);

  await getButton(page, 'Edit profile').click();
  await getTextField(page, 'Your name').fill('Maya Berg');
  await chooseCity(page, 'Home city', 'Lisbon');
  await getTextField(page, 'Phone number').fill('07700 900461');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Maya Berg' })).toBeVisible();
  await expect(getVisibleText(page, 'Lisbon, Portugal')).toBeVisible();
  expect((await member.api.GET('/me')).data).toMatchObject({ phoneNumber: '+447700900461' });
});

test('changed settings reach the server', async ({ page }) => {
  const member = await openProfile(page);

  await page.getByRole('switch', { name: 'A friend visits my city' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('switch', { name: 'Let friends find me' }).click();

  await expect
    .poll(async () => (await member.api.GET('/me')).data)
    .toMatchObject({ notifyOverlaps: true, notifyVisits: false, units: 'imperial', isDiscoverable: false });
});

test("the export is a ZIP archive with the member's trips", async ({ page }) => {
  await openProfile(page);
  const download = page.waitForEvent('download');

  await getButton(page, 'Export my data').click();

  const files = Object.values(unzipSync(await readFile(await (await download).path())));
  expect(files.map((file) => strFromU8(file)).join()).toContain('Spring in Paris');
});

test('signing out revokes the token', async ({ page }) => {
  const member = await openProfile(page);

  await signOut(page);

  await expect.poll(() => fetchProfileStatus(member)).toBe(401);
});

test('signing out deletes the cached trips', async ({ page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openProfile(page);
  await expect.poll(readStorage).toContain('trips');

  await signOut(page);

  await expect.poll(readStorage).not.toContain('trips');
});

test("a deleted account disappears from a friend's list and map", async ({ page }) => {
  const friend = await createFriend(await openProfile(page), 'Ana Duarte');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'I have an invite')).toBeVisible();
  expect((await friend.api.GET('/friends')).data).toEqual([]);
  expect((await friend.api.GET('/map')).data).toEqual([]);
});
