import { type HashedContact } from './hashContacts';
import { type ContactMatch } from './matchContacts';
import { normalizeSearchText } from '../../utils/text';

export interface MatchItem {
  id: string;
  searchText: string;
  match: ContactMatch;
  /** The address-book name. Null for a phone match, because anyone can claim a phone number. */
  contactName: string | null;
}

export type ContactItem = MatchItem | HashedContact;

export function isMatchItem(item: ContactItem): item is MatchItem {
  return 'match' in item;
}

/** Returns the members among `contacts`, with existing friends last, followed by the contacts to invite. */
export function buildContactItems(contacts: HashedContact[], matches: ContactMatch[]): ContactItem[] {
  const matchedHashes = new Set(matches.flatMap((match) => match.matchedHashes));
  const contactsByHash = new Map<string, HashedContact>();
  const unmatchedContacts: HashedContact[] = [];
  for (const contact of contacts) {
    const hashes = [...contact.emailHashes, ...contact.phoneHashes].filter((hash) => matchedHashes.has(hash));
    for (const hash of hashes) contactsByHash.set(hash, contact);
    if (hashes.length === 0) unmatchedContacts.push(contact);
  }

  const itemsByUserId = new Map<string, MatchItem>();
  for (const match of matches) {
    // The first hash is the one that `matchedBy` describes.
    const contact = contactsByHash.get(match.matchedHashes[0] ?? '');
    if (contact && (match.matchedBy === 'email' || !itemsByUserId.has(match.userId))) {
      itemsByUserId.set(match.userId, buildMatchItem(match, contact));
    }
  }
  return [...[...itemsByUserId.values()].sort(compareMatchItems), ...unmatchedContacts];
}

function buildMatchItem(match: ContactMatch, contact: HashedContact): MatchItem {
  const contactName = match.matchedBy === 'email' ? contact.name : null;
  const searchText = normalizeSearchText(`${match.displayName} ${contactName ?? ''}`);
  return { id: match.userId, searchText, match, contactName };
}

function compareMatchItems(first: MatchItem, second: MatchItem): number {
  const friendOrder = Number(first.match.status === 'friend') - Number(second.match.status === 'friend');
  return friendOrder || (first.searchText < second.searchText ? -1 : 1);
}

/** Corrects `match.status` for a friendship that began or ended after the match was fetched. */
export function getCurrentStatus(
  match: ContactMatch,
  friendIds: Set<string> | undefined,
): ContactMatch['status'] {
  if (!friendIds) return match.status;
  if (friendIds.has(match.userId)) return 'friend';
  return match.status === 'friend' ? 'none' : match.status;
}
