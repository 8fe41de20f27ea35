export interface LocalFile {
  uri: string;
  mimeType: string;
  byteCount: number;
}

interface TransferRequest {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface DownloadRequest extends TransferRequest {
  /** A body of any other size, such as the page of a captive portal, is rejected. */
  expectedByteCount?: number;
}

/** A download received a status other than 2xx. The native downloader does not expose the response body. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`The download failed with status=${status}`);
  }
}

interface UploadResponse {
  status: number;
  body: string;
  retryAfter?: string | null;
}

export interface UploadRequest extends TransferRequest {
  /** Text parts of the multipart body. */
  parameters?: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Persistent files. Paths are relative, because absolute URIs change when an iOS app is updated. */
export interface FileStore {
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Resolves to null when no file exists at `path`. */
  findFileUri(path: string): Promise<string | null>;
  listFileNames(directoryPath: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the copies that pickers and interrupted transfers leave outside persistent storage. */
  deleteTemporaryFiles(): Promise<void>;
  /**
   * Writes `path` only after a whole download that was not aborted. Rejects with a DownloadStatusError on
   * any status but 2xx.
   */
  downloadFile(request: DownloadRequest, path: string): Promise<void>;
  /** Rejects only when no response arrives. */
  uploadFile(file: LocalFile, request: UploadRequest): Promise<UploadResponse>;
}
