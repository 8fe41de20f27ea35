import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { type DeviceContact } from '../../services/contactReader';
import { normalizePhoneNumber } from '../../utils/phoneNumbers';
import { normalizeSearchText } from '../../utils/text';

const BATCH_SIZE = 40;

export interface HashedContact {
  id: string;
  name: string;
  /** The first usable phone number or e-mail address, for display. */
  address: string;
  searchText: string;
  emailHashes: string[];
  phoneHashes: string[];
}

export interface HashProgress {
  completedCount: number;
  totalCount: number;
}

/**
 * Normalizes and hashes `contacts`, and drops those with no usable address.
 * `regionCode` supplies the country of phone numbers in national format.
 */
export async function hashContacts(
  contacts: DeviceContact[],
  regionCode: string | null,
  onProgress: (progress: HashProgress) => void,
): Promise<HashedContact[]> {
  const hashedContacts: HashedContact[] = [];
  for (let offset = 0; offset < contacts.length; offset += BATCH_SIZE) {
    // Awaiting only promises would stay in the microtask queue and block rendering and touches.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const batch = contacts.slice(offset, offset + BATCH_SIZE);
    const results = await Promise.all(batch.map((contact) => hashContact(contact, regionCode)));
    hashedContacts.push(...results.filter((contact) => contact !== null));
    onProgress({ completedCount: offset + batch.length, totalCount: contacts.length });
  }
  return hashedContacts;
}

async function hashContact(contact: DeviceContact, regionCode: string | null): Promise<HashedContact | null> {
  const emailAddresses = contact.emailAddresses
    .map((text) => text.trim().toLowerCase())
    .filter((text) => text.includes('@'));
  const phoneNumbers = contact.phoneNumbers.map((text) => normalizePhoneNumber(text, regionCode));
  const address = contact.phoneNumbers.find((_, index) => phoneNumbers[index] !== null) ?? emailAddresses[0];
  if (address === undefined) return null;

  const name = contact.name.trim() || address;
  const [emailHashes, phoneHashes] = await Promise.all([
    hashValues(emailAddresses),
    hashValues(phoneNumbers.filter((phoneNumber) => phoneNumber !== null)),
  ]);
  return { id: contact.id, name, address, searchText: normalizeSearchText(name), emailHashes, phoneHashes };
}

function hashValues(values: string[]): Promise<string[]> {
  return Promise.all(
    [...new Set(values)].map((value) => digestStringAsync(CryptoDigestAlgorithm.SHA256, value)),
  );
}
