import { expect, type Page, type Route, test } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { createExtremeGroup, createOrdinaryGroup } from './sampleGroups';
import { API_URL } from '../support/addresses';
import { getButton, getVisibleText, openAppAs, openTab, presetPermission } from '../support/app';
import { buildContacts, sendFriendRequest, setContacts, setRandomPhoneNumber } from '../support/contacts';
import { createFriend, createFriendship, createInvite, createMember, type Member } from '../support/members';

async function openFriendsTab(page: Page, member: Member) {
  await openAppAs(page, member);
  await openTab(page, 'Friends');
}

for (const [name, createGroup] of Object.entries({
  ordinary: createOrdinaryGroup,
  extreme: createExtremeGroup,
})) {
  test(`friends with ${name} data`, async ({ page }) => {
    const { member, friend } = await createGroup();
    await sendFriendRequest(
      await createMember(name === 'ordinary' ? 'Jo Becker' : member.displayName),
      member,
    );
    await openFriendsTab(page, member);
    await expect(getVisibleText(page, 'Overlap').first()).toBeVisible();
    await captureScreen(page, `friends-${name}`);

    await getButton(page, 'Search friends').click();
    await captureScreen(page, `friends-search-${name}`);
    await page.getByRole('searchbox').fill(friend.displayName);
    await getButton(page, new RegExp(`^${friend.displayName}`)).click();
    await captureScreen(page, `friend-${name}`);
    await page.getByRole('switch', { name: /Hide my trips/ }).click();
    await getButton(page, 'Remove friend').scrollIntoViewIfNeeded();
    await captureScreen(page, `friend-hidden-${name}`);
    await getButton(page, 'Remove friend').click();
    await captureScreen(page, `friend-remove-dialog-${name}`);
  });

  test(`circles with ${name} data`, async ({ page }) => {
    const { member } = await createGroup();
    await openFriendsTab(page, member);
    await getButton(page, / · \d+ friends$/)
      .first()
      .click();
    await captureScreen(page, `circle-${name}`);
    await getButton(page, 'Delete circle').click();
    await captureScreen(page, `circle-delete-dialog-${name}`);
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();

    await getButton(page, 'New trip').click();
    await page.getByRole('radio', { name: /A circle/ }).click();
    await captureScreen(page, `circle-picker-${name}`);
    await getButton(page, 'New circle').click();
    await captureScreen(page, `circle-picker-new-${name}`);
    await page.getByLabel('Circle name').fill('Book club');
    await page.getByRole('checkbox').first().click();
    await captureScreen(page, `circle-picker-filled-${name}`);
  });
}

test('a member without friends', async ({ page }) => {
  await openFriendsTab(page, await createMember('Maya Lindqvist'));
  await expect(getVisibleText(page, 'Better with friends')).toBeVisible();
  await captureScreen(page, 'friends-empty');
  await getButton(page, 'Invites').click();
  await captureScreen(page, 'invites-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'New trip').click();
  await page.getByRole('radio', { name: /A circle/ }).click();
  await captureScreen(page, 'circle-picker-empty');
});

test('friends while loading, failing and offline', async ({ page, context }) => {
  const member = await createMember('Maya Lindqvist');
  const friend = await createFriend(member, 'Ana Duarte', 'LIS');
  await page.route(`${API_URL}/friends`, () => undefined);
  await openFriendsTab(page, member);
  await captureScreen(page, 'friends-loading');

  await page.route(`${API_URL}/friends`, (route) => route.abort());
  await openFriendsTab(page, member);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'friends-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Retry').click();
  await expect(getButton(page, /^Ana Duarte/)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'friends-offline');
  await getButton(page, 'New circle').click();
  await getButton(page, 'Create circle').click();
  await captureScreen(page, 'circle-invalid-offline');

  await context.setOffline(false);
  await getButton(page, 'Back').click();
  await getButton(page, /^Ana Duarte/).click();
  await captureScreen(page, 'friend-empty');
  await friend.api.DELETE('/friends/{user_id}', { params: { path: { user_id: member.id } } });
  await expect(getVisibleText(page, "You're no longer friends")).toBeVisible();
  await captureScreen(page, 'friend-unavailable');
});

test('open invites', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  await createInvite(member);
  const { code } = await createInvite(member);
  await openFriendsTab(page, member);
  await getButton(page, /^Invites/).click();
  await captureScreen(page, 'invites');
  await getButton(page, `Revoke invite ${code}`).click();
  await captureScreen(page, 'invites-revoke-dialog');
});

test('contact matches', async ({ page }) => {
  const member = await createMember('Maya Lindqvist');
  const friend = await createFriend(member, 'Ana Duarte');
  const emailMatch = await createMember('Josephine Becker');
  const phoneMatch = await createMember('Hana Novak');
  await createFriendship(friend, phoneMatch);
  await openFriendsTab(page, member);
  await setContacts(page, [
    { name: 'Ana Duarte', emailAddresses: [friend.email] },
    { name: 'Hana (Prague hostel)', phoneNumbers: [await setRandomPhoneNumber(phoneMatch)] },
    { name: 'Jo', emailAddresses: [emailMatch.email] },
    { name: 'Mum', phoneNumbers: ['07700 900302'] },
    { name: 'Renée Aubert', emailAddresses: ['renee@example.org'] },
    { name: 'Александра Константинопольская', emailAddresses: ['a.konstantinopolskaya@mail.example.org'] },
    ...buildContacts(5000),
  ]);
  await getButton(page, 'Find from contacts').click();
  await captureScreen(page, 'contacts-explanation');

  const matchRoute = new Promise<Route>((resolve) =>
    page.route(`${API_URL}/contacts/match`, resolve, { times: 1 }),
  );
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'contacts-progress');
  await (await matchRoute).abort();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'contacts-error');

  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Add Hana Novak')).toBeVisible();
  await captureScreen(page, 'contacts');
  await getButton(page, 'Add Hana Novak').click();
  await getButton(page, 'Check contacts again').click();
  await expect(getVisibleText(page, /The limit is 20,000/)).toBeVisible();
  await captureScreen(page, 'contacts-daily-limit');
  await page.getByRole('searchbox').fill('qqqq');
  await captureScreen(page, 'contacts-no-match');
});

for (const status of ['denied', 'limited']) {
  test(`contacts with ${status} permission`, async ({ page }) => {
    await presetPermission(page, 'contacts', status);
    await openFriendsTab(page, await createMember('Maya Lindqvist'));
    await setContacts(page, []);
    await getButton(page, 'Find from contacts').click();
    await expect(getButton(page, /Settings/)).toBeVisible();
    await captureScreen(page, `contacts-${status}`);
  });
}
