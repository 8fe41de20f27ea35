import { createNetworkError, createResponseError } from './ApiError';
import { API_URL, getAuthorization, markSessionExpired } from './client';
import { type FileStore, type LocalFile, type UploadRequest } from '../services/fileStore';

/** Posts `file` as the multipart part "file". Resolves to the JSON response, or rejects with an ApiError. */
export async function uploadFile<Data>(
  fileStore: FileStore,
  path: string,
  file: LocalFile,
  options: Pick<UploadRequest, 'parameters' | 'headers' | 'onProgress'> = {},
): Promise<Data> {
  const authorization = getAuthorization() ?? '';
  const headers = { ...options.headers, Authorization: authorization };
  const response = await fileStore
    .uploadFile(file, { ...options, url: API_URL + path, headers })
    .catch((cause: unknown) => {
      throw createNetworkError(cause);
    });
  if (response.status === 401) markSessionExpired(authorization);
  const body = parseJson(response.body);
  if (response.status >= 400) throw createResponseError(response.status, body);
  if (body === null) throw createNetworkError(`status ${response.status} has no JSON body`);
  return body as Data;
}

/** Stores the response of `path` at `filePath` in the file store, or rejects with an ApiError. */
export async function downloadFile(fileStore: FileStore, path: string, filePath: string): Promise<void> {
  const headers = { Authorization: getAuthorization() ?? '' };
  await fileStore.downloadFile({ url: API_URL + path, headers }, filePath).catch((cause: unknown) => {
    throw createNetworkError(cause);
  });
}

/** Returns null for the HTML page of a proxy or a captive portal. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
