import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText } from './support/app';
import { createMember, createToken, createTrip, listOwnTrips } from './support/members';
import { disableAirplaneMode, enableAirplaneMode } from './support/network';
import { addAnotherTrip, openAppWithCache, renameTrip } from './support/offlineTrips';
import { signInWithEmail } from './support/signUp';

/** Queues three edits offline, invalidates the device's token and reconnects. */
async function expireTokenWithQueue(page: Page) {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member);
  const token = await createToken(member.id);
  await openAppWithCache(page, { ...member, token }, `/trips/${trip.id}`);
  await enableAirplaneMode(page);
  await renameTrip(page, 'Paris again');
  await addAnotherTrip(page, 'London');
  await renameTrip(page, 'Home for a bit');
  await member.api.DELETE('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
  await disableAirplaneMode(page);
  return member;
}

test('a token that expires with a full queue loses no edit', async ({ page }) => {
  const member = await expireTokenWithQueue(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Home for a bit' })).toBeVisible();

  await getButton(page, /Sign in again\s3 changes waiting to sync/).click();
  await signInWithEmail(page, member.email);

  await expect
    .poll(() => listOwnTrips(member))
    .toMatchObject([{ title: 'Paris again' }, { title: 'Home for a bit' }]);
});

test("a different account on the same device neither sees nor sends the first one's edits", async ({
  page,
}) => {
  const member = await expireTokenWithQueue(page);
  const otherMember = await createMember('Tom Okafor');

  await getButton(page, /Sign in again/).click();
  await signInWithEmail(page, otherMember.email);
  await getButton(page, 'Switch accounts').click();

  await expect(getVisibleText(page, 'No trips yet')).toBeVisible();
  await expect(page.getByText(/Paris again|Home for a bit|waiting to sync/)).toHaveCount(0);
  expect(await listOwnTrips(otherMember)).toEqual([]);
  expect(await listOwnTrips(member)).toMatchObject([{ title: 'Spring in Paris' }]);
});
