import { type TripDocument } from '../api/types';

/** Everything under this directory is deleted at sign-out. */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function getDocumentDirectory(userId: string): string {
  return `${getAccountDirectory(userId)}/documents`;
}

export function getDocumentFilePath(userId: string, document: TripDocument): string {
  const [, extension] = document.mimeType.split('/');
  return `${getDocumentDirectory(userId)}/${document.id}.${extension}`;
}
