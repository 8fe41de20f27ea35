import { ApiError, createNetworkError, createResponseError } from './ApiError';
import { API_URL, getAuthorization, markSessionExpired } from './client';
import {
  type DownloadRequest,
  DownloadStatusError,
  type FileStore,
  type LocalFile,
  type UploadRequest,
} from '../services/fileStore';
import { CodedError } from '../utils/CodedError';

const DOWNLOAD_ERROR_CODES: Record<number, string> = {
  401: 'unauthorized',
  404: 'document_not_found',
  429: 'rate_limited',
};

/** Posts `file` as the multipart part "file". Resolves to the JSON response, or rejects with an ApiError. */
export async function uploadFile<Data>(
  fileStore: FileStore,
  path: string,
  file: LocalFile,
  options: Pick<UploadRequest, 'parameters' | 'headers' | 'onProgress' | 'signal'> = {},
): Promise<Data> {
  const headers = { Authorization: getAuthorization() ?? '', ...options.headers };
  const response = await fileStore
    .uploadFile(file, { ...options, url: API_URL + path, headers })
    .catch((cause: unknown) => {
      throw createNetworkError(cause);
    });
  const body = parseJson(response.body);
  if (response.status >= 300) {
    const error = createResponseError(response.status, body, response.retryAfter);
    if (error.status === 401) markSessionExpired(headers.Authorization);
    throw error;
  }
  if (body === null) throw createNetworkError(`status ${response.status} has no JSON body`);
  return body as Data;
}

/** Stores the response of `path` at `filePath`. Rejects with an ApiError, or a CodedError for a full disk. */
export async function downloadFile(
  fileStore: FileStore,
  path: string,
  filePath: string,
  options: Pick<DownloadRequest, 'expectedByteCount' | 'signal'> = {},
): Promise<void> {
  const headers = { Authorization: getAuthorization() ?? '' };
  await fileStore
    .downloadFile({ ...options, url: API_URL + path, headers }, filePath)
    .catch((cause: unknown) => {
      if (cause instanceof CodedError) throw cause;
      if (!(cause instanceof DownloadStatusError)) throw createNetworkError(cause);
      if (cause.status === 401) markSessionExpired(headers.Authorization);
      throw convertStatusError(cause);
    });
}

function convertStatusError({ status, message }: DownloadStatusError): ApiError {
  const code = status >= 500 ? 'service_unavailable' : (DOWNLOAD_ERROR_CODES[status] ?? 'unknown');
  return new ApiError(status, { code, detail: message });
}

/** Returns null for the HTML page of a proxy or a captive portal. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
