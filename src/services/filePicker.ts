import { type LocalFile } from './fileStore';

export type FileSource = 'camera' | 'photos' | 'pdf';

export interface FilePicker {
  /**
   * Resolves to null when the user cancels. Photos are re-encoded as JPEG. Rejects with a CodedError
   * "camera_permission_denied" when the camera is not permitted.
   */
  pickFile(source: FileSource): Promise<LocalFile | null>;
}
