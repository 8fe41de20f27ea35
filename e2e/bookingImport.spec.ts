import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs } from './support/app';
import { MULTI_CITY_ITINERARY, ONE_WAY_FLIGHT, WALLET_PASS } from './support/bookingPages';
import { createPdf, createPng, getDocumentCard, pickFile, startBookingImport } from './support/documents';
import { createMember, listOwnTrips } from './support/members';

async function openImport(page: Page) {
  const member = await createMember('Maya Lindqvist');
  await openAppAs(page, member);
  await startBookingImport(page);
  return member;
}

test('a screenshot prefills Lisbon and 14 Jul (acceptance 4)', async ({ page, browser }) => {
  await openImport(page);

  await pickFile(page, 'Choose a screenshot', await createPng(browser, ONE_WAY_FLIGHT));

  await getButton(page, 'Save trip').waitFor();
  await expect(getButton(page, 'Destination: Lisbon, Portugal')).toBeVisible();
  await expect(getButton(page, 'Start date: 14 Jul 2025')).toBeVisible();
  await expect(getButton(page, 'End date: 14 Jul 2025')).toBeVisible();
});

test("a wallet pass is kept as the trip's flight document", async ({ page, browser }) => {
  await openImport(page);

  await pickFile(page, 'Choose a screenshot', await createPng(browser, WALLET_PASS));
  await getButton(page, 'Save trip').click();

  await expect(getDocumentCard(page, 'Flight AF 1081')).toContainText(
    /LHR.*CDG.*06:55.*07:35.*Available offline/,
  );
});

test('a screenshot is imported offline', async ({ page, context, browser }) => {
  await openImport(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await pickFile(page, 'Choose a screenshot', await createPng(browser, ONE_WAY_FLIGHT));
  await getButton(page, 'Save trip').click();

  await expect(getDocumentCard(page, 'Flight BA 492')).toContainText('Waiting to sync');
});

test('a multi-city PDF becomes one trip per stay', async ({ page, browser }) => {
  const member = await openImport(page);

  await pickFile(page, 'Choose a PDF', await createPdf(browser, MULTI_CITY_ITINERARY));
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Save trip').click();

  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([
      { cityId: 'LIS', startDate: '2031-06-03', endDate: '2031-06-07', source: 'screenshot' },
      { cityId: 'ROM', startDate: '2031-06-07', endDate: '2031-06-12', source: 'screenshot' },
    ]);
});

test('a screenshot without a flight opens the empty form', async ({ page, browser }) => {
  await openImport(page);

  await pickFile(page, 'Choose a screenshot', await createPng(browser, '<h1>Shopping</h1>Milk, eggs, bread'));

  await getButton(page, 'Save trip').waitFor();
  await expect(getVisibleText(page, "Couldn't find flight details")).toBeVisible();
  await expect(getButton(page, 'Start date: Choose')).toBeVisible();
});

test('typing inside pasted text keeps the cursor position', async ({ page }) => {
  await openImport(page);
  await page.getByRole('button', { name: 'Paste an e-mail' }).click();
  const input = page.getByRole('textbox', { name: 'Booking text' });
  await input.fill('492');

  await input.press('Home');
  await page.keyboard.type('BA ');

  await expect(input).toHaveValue('BA 492');
});
