import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { CodedError } from '../../utils/CodedError';
import { DownloadStatusError, type FileStore } from '../fileStore';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** Expo's modules choose the other names. The cache also holds fonts and system files, which are in use. */
const TEMPORARY_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'uploads',
];
/** The library reports an HTTP status only in its error message, with a colon on Android. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** The library reports a full disk like any other failure, so the space is checked first. */
function requireDiskSpace(byteCount: number): void {
  if (Paths.availableDiskSpace < byteCount) {
    throw new CodedError('storage_write_failed', `The disk has no space for byteCount=${byteCount}`);
  }
}

function prepareDestination(path: string, rootDirectory = Paths.document): File {
  const file = new File(rootDirectory, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listEntries(directory: Directory): (Directory | File)[] {
  return directory.exists ? directory.list() : [];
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
    return listEntries(new Directory(Paths.document, directoryPath)).map((entry) => entry.name);
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },

  async deleteTemporaryFiles() {
    listEntries(Paths.cache)
      .filter(({ name }) => TEMPORARY_DIRECTORY_NAMES.includes(name))
      .forEach((entry) => entry.delete());
    // The iOS document picker leaves another copy in tmp/<bundle id>-Inbox.
    listEntries(new Directory(Paths.document.parentDirectory, 'tmp'))
      .filter(({ name }) => name.endsWith('-Inbox'))
      .forEach((entry) => entry.delete());
  },

  async downloadFile({ url, headers, signal, expectedByteCount }, path) {
    requireDiskSpace(expectedByteCount ?? 0);
    // Android streams into the destination, so an interrupted download would look like a whole file.
    const temporaryFile = prepareDestination(`${DOWNLOAD_DIRECTORY_NAME}/${randomUUID()}`, Paths.cache);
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
      const status = STATUS_PATTERN.exec(String(error))?.[1];
      throw status ? new DownloadStatusError(Number(status)) : error;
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
