import { del, delMany, get, keys, set } from 'idb-keyval';

import { DownloadStatusError, type FileStore } from '../../src/services/fileStore';

async function fetchBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init);
  if (!response.ok) throw new DownloadStatusError(response.status);
  return response.blob();
}

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Keeps files in IndexedDB, keyed by path. */
export const fileStore: FileStore = {
  copyFile: async (sourceUri, path) => set(path, await fetchBlob(sourceUri)),

  async findFileUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },

  async listFileNames(directoryPath) {
    return (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1));
  },

  deleteFile: (path) => del(path),

  deleteDirectory: async (path) => delMany(await listPaths(path)),

  // A browser keeps picked files in memory only.
  deleteTemporaryFiles: async () => undefined,

  async downloadFile({ url, headers, signal, expectedByteCount }, path) {
    const blob = await fetchBlob(url, { headers, signal });
    if (expectedByteCount !== undefined && blob.size !== expectedByteCount) {
      throw new Error(`Received ${blob.size} bytes for expectedByteCount=${expectedByteCount}`);
    }
    await set(path, blob);
  },

  async uploadFile(file, { url, headers = {}, signal, parameters = {}, onProgress }) {
    const body = new FormData();
    Object.entries(parameters).forEach(([name, value]) => body.append(name, value));
    body.append('file', await fetchBlob(file.uri, { signal }));
    // fetch does not report upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = (event) => onProgress?.(event.loaded / event.total);
      request.onloadend = () => {
        const { status, responseText } = request;
        if (status === 0) reject(new Error(`POST ${url} received no response`));
        else resolve({ status, body: responseText, retryAfter: request.getResponseHeader('Retry-After') });
      };
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
};
