import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { createMember, createTrip, type Member } from './support/members';

async function createSubscriptionUrl(page: Page, member: Member) {
  await openAppAs(page, member);
  await openTab(page, 'Profile');
  await getButton(page, 'Calendar subscription').click();
  await getButton(page, 'Create link').click();
  return getVisibleText(page, /\.ics$/).innerText();
}

test("the subscription URL serves the member's trips without their notes", async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createTrip(member, { title: 'Spring in Paris', visibility: 'private', notes: 'Door code 4821' });
  const url = await createSubscriptionUrl(page, member);

  const feed = await (await fetch(url)).text();

  expect(feed).toContain('SUMMARY:Spring in Paris');
  expect(feed).not.toContain('Door code');
});

test('a revoked subscription URL returns 404', async ({ page }) => {
  const url = await createSubscriptionUrl(page, await createMember('Maya Lindqvist'));

  await getButton(page, 'Turn off link').click();
  await getButton(page, 'Turn off').click();

  await expect(getButton(page, 'Create link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
