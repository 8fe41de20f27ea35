import { type LocalFile } from '../../services/fileStore';
import { CodedError } from '../../utils/CodedError';

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const PDF_MIME_TYPE = 'application/pdf';
const ACCEPTED_MIME_TYPES = ['image/jpeg', 'image/png', PDF_MIME_TYPE];

export type ViewableFile = Pick<LocalFile, 'uri' | 'mimeType'>;

export function getFileKind({ mimeType }: ViewableFile): 'pdf' | 'image' {
  return mimeType === PDF_MIME_TYPE ? 'pdf' : 'image';
}

/** Throws the CodedError with which the server would reject `file`. */
export function validateFile({ mimeType, byteCount }: LocalFile): void {
  if (!ACCEPTED_MIME_TYPES.includes(mimeType) || byteCount === 0) {
    throw new CodedError(
      'unsupported_file_type',
      `Unsupported file: mimeType=${mimeType}, byteCount=${byteCount}`,
    );
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new CodedError('file_too_large', `byteCount=${byteCount} exceeds ${MAX_FILE_BYTES}`);
  }
}
