import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { CodedError } from '../../utils/CodedError';
import { type FileStore } from '../fileStore';

/** The library reports a full disk like any other failure, so the space is checked first. */
function requireDiskSpace(byteCount: number): void {
  if (Paths.availableDiskSpace < byteCount) {
    throw new CodedError('storage_write_failed', `The disk has no space for byteCount=${byteCount}`);
  }
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  async copyFile(sourceUri, path) {
    const sourceFile = new File(sourceUri);
    requireDiskSpace(sourceFile.size);
    await sourceFile.copy(prepareDestination(path), { overwrite: true });
  },

  async findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  async downloadFile({ url, headers, signal, expectedByteCount }, path) {
    requireDiskSpace(expectedByteCount ?? 0);
    // Android streams into the destination, so an interrupted download would look like a whole file.
    const temporaryFile = new File(Paths.cache, randomUUID());
    try {
      await File.downloadFileAsync(url, temporaryFile, { headers, signal });
      if (signal?.aborted) throw new Error(`The download of path=${path} was aborted`);
      if (expectedByteCount !== undefined && temporaryFile.size !== expectedByteCount) {
        throw new Error(`Received ${temporaryFile.size} bytes for expectedByteCount=${expectedByteCount}`);
      }
      // A synchronous move leaves no gap in which sign-out could delete the directory first.
      temporaryFile.moveSync(prepareDestination(path), { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
  },

  async uploadFile({ uri, mimeType }, { url, headers, signal, parameters, onProgress }) {
    const response = await new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session waits for connectivity without failing, which would block the queue.
      sessionType: 'foreground',
      mimeType,
      headers,
      signal,
      parameters,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    const retryAfter = new Headers(response.headers).get('Retry-After');
    return { status: response.status, body: response.body, retryAfter };
  },
};
