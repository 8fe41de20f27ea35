import { expect, type Page, test } from '@playwright/test';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getButton, getVisibleText, openTab } from './support/app';
import { getFutureDate } from './support/dates';
import {
  createPdf,
  createPng,
  getDocumentCard,
  listDocuments,
  pickFile,
  startAddingDocument,
  uploadDocument,
} from './support/documents';
import { createFriend, createMember, createTrip, listOwnTrips, updateTrip } from './support/members';
import { disableAirplaneMode, enableAirplaneMode } from './support/network';
import { addAnotherTrip, openAppWithCache, openOwnTripOffline, renameTrip } from './support/offlineTrips';

/** Counts the entries of the preview's file store. */
function countStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('keyval').objectStore('keyval').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

function readStorageText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Leaves the Map in airplane mode, with a trip and a ticket that this device has never displayed. */
async function prepareOfflineTicket(page: Page) {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member, { startDate: getFutureDate(30), endDate: getFutureDate(35) });
  const file = await createPng(page.context().browser()!, '<h1>Chez Odile</h1>');
  await uploadDocument(member, trip.id, {
    type: 'reservation',
    fields: { venue: 'Chez Odile', confirmation: 'R-5521' },
    file,
  });
  await openAppWithCache(page, member);
  await expect.poll(() => countStoredFiles(page)).toBe(1);
  await enableAirplaneMode(page);
  return { member, trip };
}

async function expectOriginalToOpen(page: Page) {
  const card = getDocumentCard(page, 'Chez Odile');
  await expect(card).toContainText('R-5521');
  await card.getByRole('button', { name: 'Open original' }).click();
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 1170);
}

test('a trip and its original open after an offline restart, and an edit syncs later (acceptance 10)', async ({
  page,
}) => {
  const { member, trip } = await prepareOfflineTicket(page);

  await page.goto(`/trips/${trip.id}`);
  await expect(getVisibleText(page, /You're offline · Last updated/)).toBeVisible();
  await renameTrip(page, 'Edited at the gate');
  await page.goto(`/trips/${trip.id}`);
  await expect(page.getByRole('heading', { name: 'Edited at the gate' })).toBeVisible();
  await expectOriginalToOpen(page);
  await disableAirplaneMode(page);

  await expect.poll(() => listOwnTrips(member)).toMatchObject([{ title: 'Edited at the gate' }]);
});

test('an offline start after 30 days unopened shows the trip and its original', async ({ page }) => {
  const { trip } = await prepareOfflineTicket(page);

  await page.clock.setSystemTime(Date.now() + 30 * millisecondsInDay + millisecondsInHour);
  await page.goto(`/trips/${trip.id}`);

  await expect(getVisibleText(page, "You're offline · Last updated 30 days ago")).toBeVisible();
  await expectOriginalToOpen(page);
});

test('a document queued for a trip that never synced uploads after a restart', async ({ page, browser }) => {
  const { member } = await openOwnTripOffline(page);
  const file = await createPdf(browser, 'Chez Odile');
  await addAnotherTrip(page, 'London');
  await startAddingDocument(page, 'Reservation');
  await pickFile(page, 'Choose a PDF', file);
  await page.getByLabel('Venue').fill('Chez Odile');
  await getButton(page, 'Save document').click();
  await expect(getDocumentCard(page, 'Chez Odile')).toContainText('Waiting to sync');

  await page.reload();
  await disableAirplaneMode(page);

  await expect.poll(() => listDocuments(member)).toHaveLength(1);
  const newTrip = (await listOwnTrips(member)).find(({ cityId }) => cityId === 'LON');
  expect(await listDocuments(member)).toMatchObject([
    { tripId: newTrip!.id, byteCount: file.buffer.length, fields: { venue: 'Chez Odile' } },
  ]);
});

test("a friend's trip made private leaves the device's storage", async ({ page }) => {
  const member = await createMember('Maya Lindqvist', 'PAR');
  const friend = await createFriend(member, 'Ana Duarte');
  await createTrip(member);
  const friendTrip = await createTrip(friend, { title: 'Design week' });
  await openAppWithCache(page, member);
  expect(await readStorageText(page)).toContain(friendTrip.id);

  await updateTrip(friend, friendTrip.id, { visibility: 'private' });

  await expect.poll(() => readStorageText(page)).not.toContain(friendTrip.id);
});

test('an offline sign-out clears the device storage, and revokes the token after reconnecting', async ({
  page,
}) => {
  const { member } = await prepareOfflineTicket(page);

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => readStorageText(page)).not.toContain(member.id);
  expect(await countStoredFiles(page)).toBe(0);
  await disableAirplaneMode(page);

  await expect.poll(() => listOwnTrips(member).catch(String)).toContain('status 401');
});
