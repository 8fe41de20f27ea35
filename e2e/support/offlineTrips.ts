import { expect, type Page } from '@playwright/test';

import { fillNewTrip, getButton, getVisibleText, openAppAs } from './app';
import { getFutureDate } from './dates';
import { createMember, createTrip, type Member } from './members';
import { enableAirplaneMode } from './network';

/** Opens the app and resolves once the device has stored the member's trips, documents and friends' trips. */
export async function openAppWithCache(page: Page, member: Member, path = '/') {
  await openAppAs(page, member, path);
  await page.waitForFunction(
    (userId) =>
      [['trips', 'own'], ['trips', 'friends'], ['documents'], ['profile'], ['friends', 'list']].every(
        (queryKey) => localStorage.getItem(`account/${userId}/query/${JSON.stringify(queryKey)}`),
      ),
    member.id,
  );
}

/** Opens Trip detail for the only trip of a new member. */
export async function openOwnTrip(page: Page, fields: Parameters<typeof createTrip>[1] = {}) {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member, fields);
  await openAppWithCache(page, member, `/trips/${trip.id}`);
  return { member, trip };
}

export async function openOwnTripOffline(page: Page) {
  const scenario = await openOwnTrip(page);
  await enableAirplaneMode(page);
  return scenario;
}

export async function saveTripForm(page: Page) {
  await getButton(page, 'Save trip').click();
  await expect(getButton(page, 'Save trip')).toBeHidden();
}

/** Starts and ends on Trip detail. */
export async function renameTrip(page: Page, title: string) {
  await getButton(page, 'Edit trip').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await saveTripForm(page);
}

/** Starts and ends on Trip detail. Offline, `cityName` must be a city that the device knows. */
export async function addAnotherTrip(page: Page, cityName: string) {
  await getButton(page, 'Back').click();
  await fillNewTrip(page, cityName, getFutureDate(20), getFutureDate(22));
  await saveTripForm(page);
}

export async function waitUntilSynced(page: Page) {
  await expect(getVisibleText(page, /waiting to sync|couldn't be saved|You're offline/i)).toHaveCount(0);
}
