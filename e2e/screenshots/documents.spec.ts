import { expect, type Locator, type Page, type Route, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { DOCUMENT_SETS } from './sampleDocuments';
import { getButton, getVisibleText, openAppAs, presetPermission } from '../support/app';
import { HOTEL_CONFIRMATION, MULTI_CITY_ITINERARY, WALLET_PASS } from '../support/bookingPages';
import {
  createDamagedPdf,
  createPdf,
  createPng,
  getDocumentCard,
  pickFile,
  startAddingDocument,
  startBookingImport,
  uploadDocument,
} from '../support/documents';
import { createMember, createTrip } from '../support/members';

const PDF_RENDER_TIME_MS = 2000;

async function openTrip(page: Page, documents: Parameters<typeof uploadDocument>[2][] = []) {
  const owner = await createMember('Maya Lindqvist');
  const trip = await createTrip(owner);
  for (const document of documents) await uploadDocument(owner, trip.id, document);
  await openAppAs(page, owner, `/trips/${trip.id}`);
}

/** The browser's PDF viewer draws in a process of its own and signals no completion. */
async function captureScreenWithPdf(page: Page, name: string) {
  await page.waitForTimeout(PDF_RENDER_TIME_MS);
  await captureScreen(page, name);
}

/** Captures the screen with `target` just below the header. */
async function captureScrolledScreen(target: Locator, name: string) {
  await target.evaluate((element) => {
    element.style.scrollMarginTop = '120px';
    element.scrollIntoView();
  });
  await captureScreen(target.page(), name);
}

for (const [name, documents] of Object.entries(DOCUMENT_SETS)) {
  test(`document cards with ${name} data`, async ({ page, browser }) => {
    const file = await createPdf(browser, HOTEL_CONFIRMATION);
    await openTrip(
      page,
      documents.map((document) => ({ ...document, file })),
    );
    const cards = page.getByRole('group').filter({ hasText: 'Available offline' });
    await expect(cards).toHaveCount(documents.length);
    for (const index of [0, 1, 2])
      await captureScrolledScreen(cards.nth(index), `document-cards-${name}-${index + 1}`);
  });
}

test('adding a document', async ({ page, browser }) => {
  await presetPermission(page, 'camera', 'denied');
  await openTrip(page);
  await captureScrolledScreen(getVisibleText(page, 'No documents yet'), 'documents-empty');
  await startAddingDocument(page, 'Hotel');
  await captureScreen(page, 'document-add');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await captureScreen(page, 'document-camera-denied');
  await getButton(page, 'Cancel').click();

  await pickFile(page, 'Choose a PDF', await createPdf(browser, HOTEL_CONFIRMATION));
  await getButton(page, 'Save document').waitFor();
  await captureScreenWithPdf(page, 'document-form-hotel');
  await getButton(page, /^Map pin:/).click();
  await captureScreen(page, 'document-hotel-pin');
  await getButton(page, 'Use this spot').click();

  await page.context().setOffline(true);
  await getButton(page, 'Save document').click();
  await captureScrolledScreen(getDocumentCard(page, 'Hôtel des Tilleuls'), 'document-card-pending');
});

test('correcting a rejected document', async ({ page }) => {
  await openTrip(page);
  await startAddingDocument(page, 'Visa');
  await pickFile(page, 'Choose a screenshot', {
    name: 'visa.png',
    mimeType: 'image/png',
    buffer: Buffer.from('text'),
  });
  await getButton(page, 'Save document').waitFor();
  await captureScreen(page, 'document-form-unreadable');
  await getButton(page, 'Save document').click();
  await captureScrolledScreen(getButton(page, /^“Visa” wasn't saved/), 'documents-rejected');
  await getButton(page, /^“Visa” wasn't saved/).click();
  await captureScreen(page, 'document-correct');
});

test('editing a document', async ({ page, browser }) => {
  await openTrip(page, [{ ...DOCUMENT_SETS.ordinary[0], file: await createPng(browser, WALLET_PASS) }]);
  await getButton(page, 'Edit Flight AF 1081').click();
  await captureScreen(page, 'document-form-flight');
  await getButton(page, 'Delete document').click();
  await captureScreen(page, 'document-delete-dialog');
});

test('viewing originals', async ({ page, browser }) => {
  await openTrip(page, [
    { type: 'flight', file: await createPng(browser, WALLET_PASS) },
    { type: 'hotel', file: await createPdf(browser, HOTEL_CONFIRMATION) },
    { type: 'visa', file: createDamagedPdf() },
  ]);
  for (const [cardName, state] of Object.entries({ Flight: 'image', Hotel: 'pdf', Visa: 'damaged' })) {
    await getDocumentCard(page, cardName).getByRole('button', { name: 'Open original' }).click();
    await captureScreenWithPdf(page, `document-viewer-${state}`);
    await getButton(page, 'Back').click();
  }
});

test('documents that fail to load', async ({ page }) => {
  await page.route('**/documents', (route) => route.abort());
  await page.route('**/documents/*/file', (route) => route.abort());
  await openTrip(page, [{ type: 'visa', file: createDamagedPdf() }]);
  await captureScrolledScreen(getButton(page, 'Retry'), 'documents-error');
  await page.unroute('**/documents');
  await page.reload();
  await getButton(page, 'Open original').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'document-viewer-not-downloaded');
});

test('importing a booking', async ({ page, browser }) => {
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await startBookingImport(page);
  await captureScreen(page, 'booking-import');
  await page.getByRole('button', { name: 'Paste an e-mail' }).click();
  await captureScreen(page, 'booking-import-paste');
  await page.getByLabel('Booking text').fill('See you soon!');
  await getButton(page, 'Find my flights').click();
  await captureScreen(page, 'booking-import-not-found');
  await getButton(page, 'Try another').click();

  await pickFile(page, 'Choose a screenshot', await createPng(browser, WALLET_PASS));
  await getButton(page, 'Save trip').waitFor();
  await captureScreen(page, 'booking-import-one-way');
  await getButton(page, 'Close').click();

  await startBookingImport(page);
  const pendingRoute = new Promise<Route>((resolve) => void page.route('**/documents/text', resolve));
  await pickFile(page, 'Choose a PDF', await createPdf(browser, MULTI_CITY_ITINERARY));
  await captureScreenWithPdf(page, 'booking-import-reading');
  await (await pendingRoute).continue();
  await getButton(page, 'Save and continue').waitFor();
  await captureScreenWithPdf(page, 'booking-import-multi-city');
});
