import { type Mutation } from '../../sync/mutations';

/** Returns the id of the document that `mutation` creates or updates, or null for any other mutation. */
export function getSavedDocumentId(mutation: Mutation): string | null {
  if (mutation.kind === 'createDocument') return mutation.document.id;
  return mutation.kind === 'updateDocument' ? mutation.documentId : null;
}
