export interface LocalFile {
  uri: string;
  mimeType: string;
  byteCount: number;
}

export interface DownloadRequest {
  url: string;
  headers?: Record<string, string>;
}

export interface UploadRequest extends DownloadRequest {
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
  /** Rejects on any status but 2xx and never leaves a partial file at `path`. */
  downloadFile(request: DownloadRequest, path: string): Promise<void>;
  /** Rejects only when no response arrives. */
  uploadFile(file: LocalFile, request: UploadRequest): Promise<{ status: number; body: string }>;
}
