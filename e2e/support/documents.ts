// Renders real PDF and PNG files with Chromium, and passes them to the API or to the app's file picker.

import { randomUUID } from 'node:crypto';

import { type Browser, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { getButton } from './app';
import { type Member } from './members';
import { type TripDocument } from '../../src/api/types';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const BASE_STYLE =
  'body { margin: 24px; font: 17px/1.5 sans-serif } td, th { padding: 4px 24px 4px 0; text-align: left }';

async function renderHtml(browser: Browser, html: string, capturePage: (page: Page) => Promise<Buffer>) {
  const page = await browser.newPage({ viewport: { width: 390, height: 700 }, deviceScaleFactor: 3 });
  await page.setContent(`<style>${BASE_STYLE}</style>${html}`);
  return capturePage(page).finally(() => page.close());
}

export async function createPdf(browser: Browser, html: string): Promise<TestFile> {
  const buffer = await renderHtml(browser, html, (page) => page.pdf({ format: 'A4', printBackground: true }));
  return { name: 'booking.pdf', mimeType: 'application/pdf', buffer };
}

/** Returns a screenshot of `html` at a phone's resolution. */
export async function createPng(browser: Browser, html: string): Promise<TestFile> {
  const buffer = await renderHtml(browser, html, (page) => page.screenshot({ fullPage: true }));
  return { name: 'screenshot.png', mimeType: 'image/png', buffer };
}

/** Returns a file of `byteCount` bytes that has a PDF signature and no valid content. */
export function createDamagedPdf(byteCount = 2000): TestFile {
  const buffer = Buffer.alloc(byteCount, 'x');
  buffer.write('%PDF-1.7\n');
  return { name: 'damaged.pdf', mimeType: 'application/pdf', buffer };
}

export async function uploadDocument(
  owner: Member,
  tripId: string,
  { type, fields = {}, file }: { type: TripDocument['type']; fields?: object; file: TestFile },
): Promise<TripDocument> {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('type', type);
  body.append('fields', JSON.stringify(fields));
  body.append('file', new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }), file.name);
  const headers = { Authorization: `Bearer ${owner.token}` };
  const response = await fetch(`${API_URL}/trips/${tripId}/documents`, { method: 'POST', headers, body });
  if (!response.ok)
    throw new Error(`The upload returned status ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function listDocuments(owner: Member) {
  return (await owner.api.GET('/documents')).data!;
}

/** Presses the row `sourceName`, such as "Choose a PDF", and selects `file` in the file dialog. */
export async function pickFile(page: Page, sourceName: string, file: TestFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceName }).click();
  await (await fileChooser).setFiles(file);
}

/** `name` is the document's name, such as "Flight AF 1081" or the name of the hotel. */
export function getDocumentCard(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Starts on the owner's Trip detail. */
export async function startAddingDocument(page: Page, typeName: string) {
  await getButton(page, 'Add document').click();
  await page.getByRole('radio', { name: typeName }).click();
}

/** Starts on any tab. */
export async function startBookingImport(page: Page) {
  await getButton(page, 'New trip').click();
  await getButton(page, 'From screenshot').click();
}
