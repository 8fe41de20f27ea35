import { createHash, randomInt } from 'node:crypto';

import { type Page } from '@playwright/test';

import { type Member } from './members';
import { type DeviceContact } from '../../src/services/contactReader';

/** Replaces the simulated address book of the open app. */
export async function setContacts(page: Page, contacts: Partial<DeviceContact>[]) {
  const deviceContacts = contacts.map((contact, index) => ({
    id: String(index),
    name: '',
    emailAddresses: [],
    phoneNumbers: [],
    ...contact,
  }));
  await page.evaluate((json) => localStorage.setItem('contacts', json), JSON.stringify(deviceContacts));
}

/** Builds contacts that match no member, each with one e-mail address and one phone number. */
export function buildContacts(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Contact ${index}`,
    emailAddresses: [`contact${index}@example.org`],
    phoneNumbers: [`020 7946 ${String(index).padStart(4, '0')}`],
  }));
}

export async function sendFriendRequest(sender: Member, recipient: Member) {
  const emailHashes = [createHash('sha256').update(recipient.email).digest('hex')];
  const { data: matches } = await sender.api.POST('/contacts/match', {
    body: { emailHashes, phoneHashes: [] },
  });
  await sender.api.POST('/friend-requests', { body: { matchToken: matches![0]!.matchToken } });
}

/** Gives `member` a random British mobile number, and returns it in national format. */
export async function setRandomPhoneNumber(member: Member) {
  const digits = String(randomInt(100_000, 900_000));
  await member.api.PATCH('/me', { body: { phoneNumber: `+447700${digits}` } });
  return `07700 ${digits}`;
}
