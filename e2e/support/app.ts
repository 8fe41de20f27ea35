import { expect, type Page } from '@playwright/test';

import { type Member } from './members';

/** Opens the app with a stored session. */
export async function openAppAs(page: Page, member: Pick<Member, 'id' | 'token'>, path = '/') {
  await page.addInitScript(
    (session) => {
      // Init scripts run on every load, and a reload after sign-out must stay signed out.
      if (sessionStorage.getItem(session.token)) return;
      sessionStorage.setItem(session.token, 'stored');
      localStorage.setItem('secure/session', JSON.stringify(session));
    },
    { token: member.token, userId: member.id },
  );
  await page.goto(path);
}

/** Sets a simulated device permission before the app opens. */
export async function presetPermission(page: Page, name: string, status: string) {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key!, value!),
    [`permission/${name}`, status],
  );
}

/** Screens below the top one stay in the DOM, so text look-ups must skip hidden elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: 'Map' | 'Calendar' | 'Friends' | 'Profile') {
  await page.getByRole('tab', { name }).click();
}

export async function chooseCity(page: Page, fieldLabel: string, cityName: string) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  const sheet = page.getByRole('dialog', { name: fieldLabel });
  await sheet.getByRole('searchbox').fill(cityName);
  await sheet
    .getByRole('button', { name: new RegExp(`^${cityName},`) })
    .first()
    .click();
  await expect(sheet).toBeHidden();
}

export async function chooseDate(page: Page, fieldLabel: string, date: string) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  const sheet = page.getByRole('dialog', { name: fieldLabel });
  await sheet.getByLabel('Type a date').fill(date);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}

export async function fillNewTrip(page: Page, cityName: string, startDate: string, endDate: string) {
  await getButton(page, 'New trip').click();
  await chooseCity(page, 'Destination', cityName);
  await chooseDate(page, 'Start date', startDate);
  await chooseDate(page, 'End date', endDate);
}

/** Resolves to the text that the app next passes to the share sheet, Settings or another app. */
export function waitForSystemDialog(page: Page) {
  return new Promise<string>((resolve) => {
    page.once('dialog', async (dialog) => {
      await dialog.accept();
      resolve(dialog.defaultValue() || dialog.message());
    });
  });
}
