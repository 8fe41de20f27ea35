import { getDocumentFilePath } from './filePaths';
import { type Mutation, type QueueEntry } from './mutations';
import { isDeletion } from './queueRules';
import { ApiError } from '../api/ApiError';
import { api, unwrapResponse } from '../api/client';
import { uploadFile } from '../api/fileTransfers';
import { type OwnTrip, type TripDocument } from '../api/types';
import { type FileStore } from '../services/fileStore';
import { CodedError } from '../utils/CodedError';

const TARGET_NOT_FOUND_CODES = ['trip_not_found', 'document_not_found'];

interface SendOptions {
  userId: string;
  /** Fixed before the first await, because another user can sign in before the request leaves. */
  authorization: string;
  fileStore: FileStore;
  signal: AbortSignal;
  onUploadProgress: (fraction: number) => void;
}

/** Sends one entry. Resolves to the mutation that brings the cache to the server's resulting state. */
export async function sendEntry(entry: QueueEntry, options: SendOptions): Promise<Mutation> {
  try {
    return await sendRequest(entry, options);
  } catch (error) {
    const isTargetMissing = error instanceof ApiError && TARGET_NOT_FOUND_CODES.includes(error.code);
    if (isTargetMissing && isDeletion(entry.mutation)) return entry.mutation;
    throw error;
  }
}

async function sendRequest({ id, mutation }: QueueEntry, options: SendOptions): Promise<Mutation> {
  const { tripId } = mutation;
  const header = { 'Idempotency-Key': id, Authorization: options.authorization };
  const tripParams = { header, path: { trip_id: tripId } };
  const confirmTrip = (trip: OwnTrip): Mutation => ({ kind: 'createTrip', tripId, trip });
  const confirmDocument = (document: TripDocument): Mutation => ({
    kind: 'createDocument',
    tripId,
    document,
    extracted: null,
  });

  switch (mutation.kind) {
    case 'createTrip': {
      const { city, ownerId, ownerName, createdAt, updatedAt, ...body } = mutation.trip;
      return confirmTrip(await unwrapResponse(api.POST('/trips', { params: { header }, body })));
    }
    case 'updateTrip': {
      const { city, ...body } = mutation.changes;
      return confirmTrip(await unwrapResponse(api.PATCH('/trips/{trip_id}', { params: tripParams, body })));
    }
    case 'deleteTrip':
      await unwrapResponse(api.DELETE('/trips/{trip_id}', { params: tripParams }));
      return mutation;
    case 'createDocument': {
      const { document, extracted } = mutation;
      const filePath = getDocumentFilePath(options.userId, document);
      const uri = await options.fileStore.findFileUri(filePath);
      if (!uri) throw new CodedError('file_missing', `No file exists at filePath=${filePath}`);
      const file = { uri, mimeType: document.mimeType, byteCount: document.byteCount };
      return confirmDocument(
        await uploadFile(options.fileStore, `/trips/${tripId}/documents`, file, {
          headers: header,
          signal: options.signal,
          parameters: {
            id: document.id,
            type: document.type,
            fields: JSON.stringify(document.fields),
            extracted: JSON.stringify(extracted ?? {}),
          },
          onProgress: options.onUploadProgress,
        }),
      );
    }
    case 'updateDocument': {
      const params = { header, path: { document_id: mutation.documentId } };
      const body = { fields: mutation.changes };
      return confirmDocument(await unwrapResponse(api.PATCH('/documents/{document_id}', { params, body })));
    }
    case 'deleteDocument': {
      const params = { header, path: { document_id: mutation.documentId } };
      await unwrapResponse(api.DELETE('/documents/{document_id}', { params }));
      return mutation;
    }
  }
}
