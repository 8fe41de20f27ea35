import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs, openTab, waitForSystemDialog } from './support/app';
import { createCircle, createFriend, createMember, createTrip, type Member } from './support/members';

async function listVisibleTitles(viewer: Member) {
  return (await viewer.api.GET('/map')).data!.map(({ title }) => title);
}

test('"Hide my trips" hides them from that friend only', async ({ page }) => {
  const maya = await createMember('Maya Lindqvist');
  const ana = await createFriend(maya, 'Ana Duarte');
  const tom = await createFriend(maya, 'Tom Okafor');
  await createTrip(maya, { title: 'Spring in Paris' });
  await openAppAs(page, maya);
  await openTab(page, 'Friends');

  await getButton(page, /^Ana Duarte/).click();
  await page.getByRole('switch', { name: 'Hide my trips' }).click();

  await expect(getVisibleText(page, 'Ana sees none of your trips')).toBeVisible();
  expect(await listVisibleTitles(ana)).toEqual([]);
  expect(await listVisibleTitles(tom)).toEqual(['Spring in Paris']);
});

test('removing a friend clears the list, the circles and the shared trips', async ({ page }) => {
  const maya = await createMember('Maya Lindqvist');
  const ana = await createFriend(maya, 'Ana Duarte');
  await createCircle(maya, 'Uni', [ana, await createFriend(maya, 'Tom Okafor')]);
  await createTrip(maya, { title: 'Spring in Paris' });
  await createTrip(ana, { title: 'Design week' });
  await openAppAs(page, maya);
  await openTab(page, 'Friends');

  await getButton(page, /^Ana Duarte.*Overlap$/).click();
  await getButton(page, 'Remove friend').click();
  await getButton(page, 'Remove').click();

  await expect(getButton(page, 'Uni · 1 friend')).toBeVisible();
  await expect(getButton(page, /^Ana Duarte/)).toHaveCount(0);
  expect(await listVisibleTitles(ana)).toEqual(['Design week']);
});

test('a shared invite stops working once it is revoked', async ({ page, request }) => {
  await openAppAs(page, await createMember('Maya Lindqvist'));
  await openTab(page, 'Friends');
  const sharedText = waitForSystemDialog(page);
  await getButton(page, 'Invite').click();
  const [url, code] = /http\S+\/i\/(\w+)/.exec(await sharedText)!;
  expect(await (await request.get(url)).text()).toContain('Maya');

  await getButton(page, /^Invites/).click();
  await getButton(page, `Revoke invite ${code}`).click();
  await getButton(page, 'Revoke').click();

  await expect(getVisibleText(page, 'No open invites')).toBeVisible();
  expect(await (await request.get(url)).text()).toContain('This invite is no longer valid');
});
