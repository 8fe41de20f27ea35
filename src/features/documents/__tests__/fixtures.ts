import { randomUUID } from 'node:crypto';

import { screen, userEvent, within } from '@testing-library/react-native';

import { type TripDocument } from '../../../api/types';
import { type LocalFile } from '../../../services/fileStore';
import { buildOwnTrip } from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { createFakeFileStore } from '../../../testing/fakeFileStore';
import { pressButton, renderApp } from '../../../testing/renderApp';
import { createDocumentContent } from '../documentFields';
import { type DocumentType } from '../documentTypes';

export const PHOTO: LocalFile = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg', byteCount: 1000 };
export const PDF: LocalFile = {
  uri: 'file:///cache/booking.pdf',
  mimeType: 'application/pdf',
  byteCount: 2000,
};

const TRIP_ID = 'trip-paris';

export function buildDocument(
  type: DocumentType,
  fields: object = {},
  { mimeType, byteCount } = PDF,
): TripDocument {
  const createdAt = '2027-01-01T00:00:00Z';
  return {
    ...createDocumentContent(type, fields),
    id: randomUUID(),
    tripId: TRIP_ID,
    mimeType,
    byteCount,
    createdAt,
  };
}

export function buildUploadError(status: number, code: string) {
  return { status, body: JSON.stringify({ code, detail: code }) };
}

/** Returns services whose picker yields `file`, whose readers find `text`, and whose uploads reach `api`. */
export function createFileServices(api: FakeApi, { file = PHOTO, text = '' } = {}) {
  const fileStore = createFakeFileStore();
  fileStore.uploadFile.mockImplementation(async (uploadedFile, { url, parameters }) => {
    if (url.endsWith('/documents/text')) return { status: 200, body: JSON.stringify({ text }) };
    const content = buildDocument(parameters.type, JSON.parse(parameters.fields), uploadedFile);
    const document = { ...content, id: parameters.id, tripId: url.split('/').at(-2) };
    api.data.documents.push(document);
    return { status: 201, body: JSON.stringify(document) };
  });
  const lines = text
    .split('\n')
    .map((line, index) => ({ text: line, frame: { left: 0, top: index * 30, width: 300, height: 20 } }));
  return {
    fileStore,
    filePicker: { pickFile: jest.fn().mockResolvedValue(file) },
    textRecognizer: { recognizeLines: jest.fn().mockResolvedValue(lines) },
  };
}

/** A test adjusts `api` and `services`, then calls `openTrip`. */
export function arrangeTrip({ documents = [] as TripDocument[], file = PHOTO, text = '' } = {}) {
  const api = new FakeApi({ ownTrips: [buildOwnTrip({ id: TRIP_ID })], documents });
  const services = createFileServices(api, { file, text });
  const openTrip = (overrides = {}) =>
    renderApp({ api, services: { ...services, ...overrides }, linkPath: `trips/${TRIP_ID}` });
  return { api, services, openTrip };
}

export function showDocument(...args: Parameters<typeof buildDocument>) {
  return arrangeTrip({ documents: [buildDocument(...args)] }).openTrip();
}

export async function findCard(name: string) {
  return within(await screen.findByLabelText(name));
}

/** Presses the form's button `label`, then the dialog's button of the same name. */
export async function confirmRemoval(label: string) {
  await pressButton(label);
  await userEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
}
