import { expect, type Page, test } from '@playwright/test';

import {
  chooseCity,
  getButton,
  getVisibleText,
  openAppAs,
  presetPermission,
  waitForSystemDialog,
} from './support/app';
import { openCalendarImport } from './support/calendar';
import { getFutureDate } from './support/dates';
import { createMember, listOwnTrips } from './support/members';

async function openImportWithPermission(page: Page, status: string) {
  const member = await createMember('Maya Lindqvist');
  await presetPermission(page, 'calendar', status);
  await openAppAs(page, member);
  await openCalendarImport(page);
  return member;
}

function getEvent(page: Page, name: RegExp) {
  return page.getByRole('checkbox', { name });
}

test('a denied permission shows an explanation and a Settings button (acceptance 9)', async ({ page }) => {
  await openImportWithPermission(page, 'denied');
  await expect(getVisibleText(page, /needs to read your calendar/)).toBeVisible();

  const dialogText = waitForSystemDialog(page);
  await getButton(page, 'Open Settings').click();

  expect(await dialogText).toContain('opens Settings');
});

test('selected events become private trips', async ({ page }) => {
  const member = await openImportWithPermission(page, 'undetermined');
  await getButton(page, 'Continue').click();
  await getEvent(page, /wedding/).click();
  await getEvent(page, /^Cabin weekend/).click();

  await getButton(page, 'Review 2 trips').click();
  await expect(getButton(page, 'Destination: Lisbon, Portugal')).toBeVisible();
  await getButton(page, 'Save and continue').click();
  await expect(getVisibleText(page, 'Trip 2 of 2')).toBeVisible();
  await chooseCity(page, 'Destination', 'Oslo');
  await getButton(page, 'Save trip').click();

  await expect(getVisibleText(page, '2 trips added')).toBeVisible();
  const importFields = { source: 'calendar', visibility: 'private', notes: null };
  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([
      { ...importFields, cityId: 'LIS', startDate: getFutureDate(19), endDate: getFutureDate(22) },
      { ...importFields, cityId: 'OSL', title: 'Cabin weekend' },
    ]);
});

test('importing one occurrence of a recurring event leaves the others selectable', async ({ page }) => {
  await openImportWithPermission(page, 'granted');
  const occurrences = getEvent(page, /^Berlin office days/);
  await expect(occurrences).toHaveCount(3);
  await occurrences.nth(1).click();
  await getButton(page, 'Review 1 trip').click();
  await getButton(page, 'Save trip').click();
  await getButton(page, 'Back').click();

  await openCalendarImport(page);

  await expect(getVisibleText(page, 'Imported')).toHaveCount(1);
  await expect(occurrences).toHaveCount(2);
});
