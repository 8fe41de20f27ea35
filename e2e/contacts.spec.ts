import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openAppAs, openTab } from './support/app';
import { buildContacts, setContacts, setRandomPhoneNumber } from './support/contacts';
import { createMember, createTrip, type Member } from './support/members';
import { type DeviceContact } from '../src/services/contactReader';

async function scanContacts(page: Page, member: Member, contacts: Partial<DeviceContact>[]) {
  await openAppAs(page, member);
  await setContacts(page, contacts);
  await openTab(page, 'Friends');
  await getButton(page, 'Find from contacts').click();
  await getButton(page, 'Continue').click();
}

test('a phone match becomes a friendship once the request is accepted', async ({ page, browser }) => {
  const maya = await createMember('Maya Lindqvist');
  const hana = await createMember('Hana Novak');
  await createTrip(hana, { title: 'Design week' });
  await scanContacts(page, maya, [
    { name: 'Prague hostel', phoneNumbers: [await setRandomPhoneNumber(hana)] },
  ]);
  await expect(getVisibleText(page, 'Number not verified')).toBeVisible();

  await getButton(page, 'Add Hana Novak').click();
  await expect(getVisibleText(page, 'Requested')).toBeVisible();
  expect((await maya.api.GET('/map')).data).toEqual([]);
  const hanaPage = await browser.newPage();
  await openAppAs(hanaPage, hana);
  await openTab(hanaPage, 'Friends');
  await getButton(hanaPage, 'Accept Maya Lindqvist').click();

  await expect(getButton(hanaPage, /^Maya Lindqvist/)).toBeVisible();
  await getButton(page, /^Hana Novak/).click();
  await expect(getButton(page, /^Design week/)).toBeVisible();
  await hanaPage.close();
});

test('a member is found at the end of 5,000 contacts', async ({ page }) => {
  const jo = await createMember('Jo Becker');
  const contacts = [...buildContacts(4999), { name: 'Jo', emailAddresses: [jo.email.toUpperCase()] }];

  await scanContacts(page, await createMember('Maya Lindqvist'), contacts);

  await expect(getButton(page, 'Add Jo Becker')).toBeVisible();
});
