import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs } from './support/app';
import { createFriend, createMember, createTrip } from './support/members';

test('an overlap arrives in the list without push, is marked read and opens the trip', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const friend = await createFriend(member, 'Ana Duarte');
  await createTrip(member);
  await openAppAs(page, member);
  await getButton(page, 'Notifications, 1 unread').click();

  await createTrip(friend, { title: 'Design week' });
  await getButton(page, /^You and Ana overlap in Paris.*Unread$/).click();

  await expect(getVisibleText(page, 'Friends there')).toBeVisible();
  await expect
    .poll(async () => (await member.api.GET('/notifications')).data)
    .toMatchObject([{ isRead: true }, { isRead: true }]);
});

test('accepting the explanation on a trip registers the device', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const trip = await createTrip(member);
  await openAppAs(page, member, `/trips/${trip.id}`);
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/devices') && response.request().method() === 'PUT',
  );

  await getButton(page, 'Turn on').click();

  expect((await registration).status()).toBe(204);
  await expect(getButton(page, 'Turn on')).toBeHidden();
});
