import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs } from './support/app';
import { HOTEL_CONFIRMATION } from './support/bookingPages';
import {
  createDamagedPdf,
  createPdf,
  createPng,
  getDocumentCard,
  listDocuments,
  pickFile,
  startAddingDocument,
  uploadDocument,
} from './support/documents';
import { createFriend, createMember, createTrip } from './support/members';

async function openNewTrip(page: Page) {
  const owner = await createMember('Maya Lindqvist');
  const trip = await createTrip(owner);
  await openAppAs(page, owner, `/trips/${trip.id}`);
  return { owner, trip };
}

async function openHotelForm(page: Page) {
  const { owner, trip } = await openNewTrip(page);
  const file = await createPdf(page.context().browser()!, HOTEL_CONFIRMATION);
  await uploadDocument(owner, trip.id, {
    type: 'hotel',
    fields: { name: 'Le Marais', checkInTime: '15:00' },
    file,
  });
  await page.reload();
  await getButton(page, 'Edit Le Marais').click();
  return owner;
}

test('a friend sees no documents after the owner uploads a hotel PDF (acceptance 8)', async ({
  page,
  browser,
}) => {
  const { owner, trip } = await openNewTrip(page);
  const friend = await createFriend(owner, 'Ana Duarte');
  await startAddingDocument(page, 'Hotel');
  await pickFile(page, 'Choose a PDF', await createPdf(browser, HOTEL_CONFIRMATION));
  await getButton(page, 'Save document').click();
  await expect(getDocumentCard(page, 'Hôtel des Tilleuls')).toContainText(
    /14 Rue de Bretagne.*15:00.*11:00.*4821930557.*Available offline/,
  );

  const friendPage = await browser.newPage();
  await openAppAs(friendPage, friend, `/trips/${trip.id}`);

  await expect(friendPage.getByRole('heading', { name: trip.title })).toBeVisible();
  await expect(friendPage.getByText(/Documents|Tilleuls/)).toHaveCount(0);
  await friendPage.close();
});

test('a damaged PDF is saved with typed details', async ({ page }) => {
  await openNewTrip(page);
  await startAddingDocument(page, 'Reservation');

  await pickFile(page, 'Choose a PDF', createDamagedPdf());
  await expect(getVisibleText(page, /This PDF seems damaged/)).toBeVisible();
  await page.getByLabel('Venue').fill('Chez Odile');
  await getButton(page, 'Save document').click();

  await expect(getDocumentCard(page, 'Chez Odile')).toContainText('Available offline');
});

test('a file over 15 MB is rejected with the limit', async ({ page }) => {
  await openNewTrip(page);
  await startAddingDocument(page, 'Flight');

  await pickFile(page, 'Choose a PDF', createDamagedPdf(15 * 1024 * 1024 + 1));

  await expect(getVisibleText(page, 'That file is too large. The limit is 15 MB.')).toBeVisible();
});

test('an edit reaches the server', async ({ page }) => {
  const owner = await openHotelForm(page);

  await page.getByLabel('Confirmation code').fill('HX-204');
  await getButton(page, 'Clear Check-in time').click();
  await getButton(page, 'Save document').click();

  await expect(getDocumentCard(page, 'Le Marais')).toContainText('HX-204');
  await expect
    .poll(() => listDocuments(owner))
    .toMatchObject([{ fields: { name: 'Le Marais', confirmation: 'HX-204', checkInTime: null } }]);
});

test('a confirmed deletion reaches the server', async ({ page }) => {
  const owner = await openHotelForm(page);

  await getButton(page, 'Delete document').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete document' }).click();

  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  await expect.poll(() => listDocuments(owner)).toEqual([]);
});

test('a double tap zooms the original image', async ({ page, browser }) => {
  const { owner, trip } = await openNewTrip(page);
  await uploadDocument(owner, trip.id, { type: 'hotel', file: await createPng(browser, HOTEL_CONFIRMATION) });
  await page.reload();
  await getButton(page, 'Open original').click();
  const image = page.getByLabel('The original document');

  await image.dblclick();

  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeCloseTo(3 * page.viewportSize()!.width);
});

test('a departure saved in Europe/Berlin reads the same in America/Denver', async ({ browser }) => {
  const berlinPage = await browser.newPage({ timezoneId: 'Europe/Berlin' });
  const { owner, trip } = await openNewTrip(berlinPage);
  await startAddingDocument(berlinPage, 'Flight');
  await pickFile(
    berlinPage,
    'Choose a PDF',
    await createPdf(browser, 'AF 1235 BER 08:55 - CDG 10:45 5 May 2025'),
  );
  await getButton(berlinPage, 'Save document').click();
  await expect.poll(() => listDocuments(owner)).toHaveLength(1);
  await berlinPage.close();

  const denverPage = await browser.newPage({ timezoneId: 'America/Denver' });
  await openAppAs(denverPage, owner, `/trips/${trip.id}`);

  await expect(getDocumentCard(denverPage, 'Flight AF 1235')).toContainText(/5\sMay\s2025.*Departs08:55/);
  await denverPage.close();
});
