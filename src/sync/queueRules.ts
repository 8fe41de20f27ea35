// How the entries of the mutation queue affect each other. Every function is pure.

import { type Mutation, type QueueEntry, type TripChanges } from './mutations';

type Audience = Pick<TripChanges, 'visibility' | 'circleId'>;

const PRIVATE_AUDIENCE: Audience = { visibility: 'private', circleId: null };

/** Returns the id of the trip or document that `mutation` writes. */
function getTargetId(mutation: Mutation): string {
  if (mutation.kind === 'createDocument') return mutation.document.id;
  return 'documentId' in mutation ? mutation.documentId : mutation.tripId;
}

/** Whether `mutation` writes the target of `parent`, or a document of that target. */
function isWithinTarget(mutation: Mutation, parent: Mutation): boolean {
  return [mutation.tripId, getTargetId(mutation)].includes(getTargetId(parent));
}

function isCreation({ kind }: Mutation): boolean {
  return kind === 'createTrip' || kind === 'createDocument';
}

export function isDeletion({ kind }: Mutation): boolean {
  return kind === 'deleteTrip' || kind === 'deleteDocument';
}

function isDependentOn(entry: QueueEntry, parent: QueueEntry): boolean {
  return (
    entry.sequence > parent.sequence &&
    isCreation(parent.mutation) &&
    !isDeletion(entry.mutation) &&
    isWithinTarget(entry.mutation, parent.mutation)
  );
}

/** Returns the entries that cannot succeed unless the server accepts `parent`. */
export function listDependentEntries(entries: QueueEntry[], parent: QueueEntry): QueueEntry[] {
  return entries.filter((entry) => isDependentOn(entry, parent));
}

/** Returns the entries to send, in order: all but the rejected ones and those that depend on a draft. */
export function listSendableEntries(entries: QueueEntry[]): QueueEntry[] {
  const drafts = entries.filter((entry) => entry.rejectionCode && !entry.isDropped);
  return entries.filter(
    (entry) => !entry.rejectionCode && !drafts.some((draft) => isDependentOn(entry, draft)),
  );
}

/** Removes `committedEntry`, and all that it superseded in the unsent entries before it. */
export function removeCommittedEntry(entries: QueueEntry[], committedEntry: QueueEntry): QueueEntry[] {
  return entries.flatMap((entry) => {
    if (entry.id === committedEntry.id) return [];
    if (entry.sequence > committedEntry.sequence) return entry;
    return removeSupersededChanges(entry, committedEntry.mutation) ?? [];
  });
}

/** Keeps a retried draft from undoing a later edit. Returns null when nothing remains of `entry`. */
function removeSupersededChanges(entry: QueueEntry, laterMutation: Mutation): QueueEntry | null {
  const { mutation } = entry;
  if (isDeletion(laterMutation)) return isWithinTarget(mutation, laterMutation) ? null : entry;
  if (!('changes' in mutation && 'changes' in laterMutation)) return entry;
  if (getTargetId(mutation) !== getTargetId(laterMutation)) return entry;
  const changes = Object.entries(mutation.changes).filter(([name]) => !(name in laterMutation.changes));
  if (changes.length === 0) return null;
  return { ...entry, mutation: { ...mutation, changes: Object.fromEntries(changes) } };
}

function getAudience(mutation: Mutation): Audience | undefined {
  if (mutation.kind === 'deleteTrip') return PRIVATE_AUDIENCE;
  if (mutation.kind !== 'createTrip' && mutation.kind !== 'updateTrip') return undefined;
  const { visibility, circleId } = mutation.kind === 'createTrip' ? mutation.trip : mutation.changes;
  return visibility && { visibility, circleId: circleId ?? null };
}

/** Returns the last audience that a waiting entry after `entry` gives to the same trip. */
function findLaterAudience(entries: QueueEntry[], entry: QueueEntry): Audience | undefined {
  return entries
    .filter(({ sequence, rejectionCode }) => sequence > entry.sequence && !rejectionCode)
    .filter(({ mutation }) => mutation.tripId === entry.mutation.tripId)
    .flatMap(({ mutation }) => getAudience(mutation) ?? [])
    .at(-1);
}

/**
 * Returns the mutation of `entry` with the smaller audience that the user has chosen since. Otherwise a
 * replay would show friends, and push to them, a trip that is already private or deleted on the device.
 */
export function applyLaterAudience(entries: QueueEntry[], entry: QueueEntry): Mutation {
  const { mutation } = entry;
  const audience = findLaterAudience(entries, entry);
  const isSharing = (getAudience(mutation) ?? PRIVATE_AUDIENCE).visibility !== 'private';
  const isRestricted = audience?.visibility === 'private' || (audience?.visibility === 'circle' && isSharing);
  if (!isRestricted) return mutation;
  if (mutation.kind === 'createTrip') return { ...mutation, trip: { ...mutation.trip, ...audience } };
  if (mutation.kind === 'updateTrip') return { ...mutation, changes: { ...mutation.changes, ...audience } };
  return mutation;
}

/** Returns the part of a rejected edit that hides a shared trip, which must not wait for the correction. */
export function extractAudienceChange(entries: QueueEntry[], rejectedEntry: QueueEntry): Mutation | null {
  const { mutation } = rejectedEntry;
  const audience = getAudience(mutation);
  if (mutation.kind !== 'updateTrip' || !audience || audience.visibility === 'everyone') return null;
  const hasOtherChanges = Object.keys(mutation.changes).some((name) => !(name in audience));
  if (!hasOtherChanges || findLaterAudience(entries, rejectedEntry)) return null;
  return { ...mutation, changes: audience };
}
