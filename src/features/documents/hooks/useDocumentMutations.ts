import { randomUUID } from 'expo-crypto';

import { type TripDocument } from '../../../api/types';
import { useServices } from '../../../services/DeviceServices';
import { type LocalFile } from '../../../services/fileStore';
import { useAccount } from '../../../sync/AccountContext';
import { getDocumentFilePath } from '../../../sync/filePaths';
import { CodedError } from '../../../utils/CodedError';
import { getChangedFields } from '../../../utils/getChangedFields';
import { getDocumentName } from '../documentSummaries';
import { type DocumentContent } from '../documentTypes';
import { type RejectedDraft } from '../queuedDocuments';

interface NewDocument {
  tripId: string;
  content: DocumentContent;
  file: LocalFile;
  /** What the parser found, before the user's corrections. */
  extracted: DocumentContent | null;
}

/** Each function resolves once the mutation is stored on the device, online or not. */
interface DocumentMutations {
  createDocument: (newDocument: NewDocument) => Promise<void>;
  /** `initialDocument` is the document as it was when the form opened. */
  updateDocument: (initialDocument: TripDocument, content: DocumentContent) => Promise<void>;
  deleteDocument: (document: TripDocument) => Promise<void>;
  correctDraft: (
    draft: RejectedDraft,
    content: DocumentContent,
    replacementFile: LocalFile | null,
  ) => Promise<void>;
}

export function useDocumentMutations(): DocumentMutations {
  const { queue, userId } = useAccount();
  const { fileStore } = useServices();

  /** Copies `file` out of the picker's cache, which the OS may clear before the queue uploads it. */
  async function attachFile(
    base: DocumentContent & Pick<TripDocument, 'id' | 'tripId' | 'createdAt'>,
    { uri, mimeType, byteCount }: LocalFile,
  ): Promise<TripDocument> {
    const document = { ...base, mimeType, byteCount };
    await fileStore.copyFile(uri, getDocumentFilePath(userId, document)).catch((cause: unknown) => {
      throw new CodedError('storage_write_failed', `Copying the file of documentId=${base.id} failed`, {
        cause,
      });
    });
    return document;
  }

  return {
    async createDocument({ tripId, content, file, extracted }) {
      const createdAt = new Date().toISOString();
      const document = await attachFile({ ...content, id: randomUUID(), tripId, createdAt }, file);
      await queue.enqueueMutation(
        { kind: 'createDocument', tripId, document, extracted: extracted?.fields ?? null },
        getDocumentName(content),
      );
    },

    async updateDocument({ id: documentId, tripId, fields }, content) {
      const changes = getChangedFields(fields, content.fields);
      if (Object.keys(changes).length === 0) return;
      await queue.enqueueMutation(
        { kind: 'updateDocument', tripId, documentId, changes },
        getDocumentName(content),
      );
    },

    deleteDocument: (document) =>
      queue.enqueueMutation(
        { kind: 'deleteDocument', tripId: document.tripId, documentId: document.id },
        getDocumentName(document),
      ),

    async correctDraft({ entry: { id: entryId, mutation }, document }, content, replacementFile) {
      const label = getDocumentName(content);
      if (mutation.kind === 'updateDocument') {
        const changes = { ...mutation.changes, ...getChangedFields(document.fields, content.fields) };
        await queue.correctEntry(entryId, { ...mutation, changes }, label);
      } else if (mutation.kind === 'createDocument') {
        const editedDocument = { ...document, ...content };
        const correctedDocument = replacementFile
          ? await attachFile(editedDocument, replacementFile)
          : editedDocument;
        await queue.correctEntry(entryId, { ...mutation, document: correctedDocument }, label);
      }
    },
  };
}
