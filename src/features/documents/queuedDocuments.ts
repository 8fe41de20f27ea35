import { type TripDocument } from '../../api/types';
import { applyToDocuments, type Mutation, type QueueEntry } from '../../sync/mutations';

export interface RejectedDraft {
  entry: QueueEntry;
  /** The document as the user saved it. */
  document: TripDocument;
}

/** Returns the id of the document that `mutation` creates or updates, or null for any other mutation. */
export function getSavedDocumentId(mutation: Mutation): string | null {
  if (mutation.kind === 'createDocument') return mutation.document.id;
  return mutation.kind === 'updateDocument' ? mutation.documentId : null;
}

/** Returns undefined when `entry` updates a document that is no longer in `documents`. */
export function createRejectedDraft(entry: QueueEntry, documents: TripDocument[]): RejectedDraft | undefined {
  const documentId = getSavedDocumentId(entry.mutation);
  const document = applyToDocuments(documents, entry.mutation).find(({ id }) => id === documentId);
  return document && { entry, document };
}
