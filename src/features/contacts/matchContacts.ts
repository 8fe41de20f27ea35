import { millisecondsInHour } from 'date-fns/constants';

import { type HashedContact } from './hashContacts';
import { api, unwrapResponse } from '../../api/client';
import { type Schemas } from '../../api/types';

const MAX_HASHES_PER_REQUEST = 5000;
// Half the lifetime of a match token.
const CHECK_LIFETIME_MS = 12 * millisecondsInHour;

export type ContactMatch = Schemas['ContactMatch'];

export interface MatchResult {
  /** A member appears twice if their e-mail hash and phone hash were in different requests. */
  matches: ContactMatch[];
  /** When the server last checked each hash, in epoch milliseconds. */
  checkTimesByHash: Map<string, number>;
  /** The failure that left some hashes unchecked. */
  error?: unknown;
}

/** Sends only the hashes that `previous` has not checked recently, since each one counts against the daily limit. */
export async function matchContacts(contacts: HashedContact[], previous?: MatchResult): Promise<MatchResult> {
  const emailHashes = new Set(contacts.flatMap((contact) => contact.emailHashes));
  const phoneHashes = new Set(contacts.flatMap((contact) => contact.phoneHashes));
  const checkTimesByHash = new Map(previous?.checkTimesByHash);
  const startTime = Date.now();
  const uncheckedHashes = [...emailHashes, ...phoneHashes].filter(
    (hash) => startTime - (checkTimesByHash.get(hash) ?? 0) > CHECK_LIFETIME_MS,
  );

  let matches = previous?.matches ?? [];
  for (let offset = 0; offset < uncheckedHashes.length; offset += MAX_HASHES_PER_REQUEST) {
    const batch = uncheckedHashes.slice(offset, offset + MAX_HASHES_PER_REQUEST);
    const body = {
      emailHashes: batch.filter((hash) => emailHashes.has(hash)),
      phoneHashes: batch.filter((hash) => phoneHashes.has(hash)),
    };
    try {
      const batchMatches = await unwrapResponse(api.POST('/contacts/match', { body }));
      matches = [...removeMatches(matches, new Set(batch)), ...batchMatches];
    } catch (error) {
      return { matches, checkTimesByHash, error };
    }
    for (const hash of batch) checkTimesByHash.set(hash, startTime);
  }
  return { matches, checkTimesByHash };
}

function removeMatches(matches: ContactMatch[], hashes: Set<string>): ContactMatch[] {
  return matches.filter((match) => !match.matchedHashes.some((hash) => hashes.has(hash)));
}
