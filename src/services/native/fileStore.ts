import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { type FileStore } from '../fileStore';

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  async copyFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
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

  async downloadFile({ url, headers }, path) {
    // Android streams into the destination, so an interrupted download would look like a whole file.
    const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()), { headers });
    await temporaryFile.move(prepareDestination(path), { overwrite: true });
  },

  async uploadFile({ uri, mimeType }, { url, headers, parameters, onProgress }) {
    return new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session waits for connectivity without failing, which would block the queue.
      sessionType: 'foreground',
      mimeType,
      headers,
      parameters,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
  },
};
