import { createHash } from 'node:crypto';

import { type DeviceContact } from '../../../services/contactReader';
import { type HashedContact } from '../hashContacts';
import { type ContactMatch } from '../matchContacts';

export function hashText(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

export function buildDeviceContact(overrides: Partial<DeviceContact> = {}): DeviceContact {
  return { id: 'contact-1', name: 'Prague hostel', emailAddresses: [], phoneNumbers: [], ...overrides };
}

export function buildHashedContact(overrides: Partial<HashedContact> = {}): HashedContact {
  return {
    id: 'contact-1',
    name: 'Prague hostel',
    address: '07700 900123',
    searchText: 'prague hostel',
    emailHashes: [],
    phoneHashes: [],
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<ContactMatch> = {}): ContactMatch {
  return {
    userId: 'user-hana',
    displayName: 'Hana Novak',
    matchedHashes: [],
    matchedBy: 'email',
    mutualFriendCount: 1,
    status: 'none',
    matchToken: 'match-token',
    ...overrides,
  };
}
