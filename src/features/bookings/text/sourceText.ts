import { joinCalendarTiles } from './calendarTiles';
import { cleanLines } from './cleanLines';
import { stackFlightPanels } from './flightPanels';
import { foldText } from './foldText';
import { joinWrappedHeaders, pairLabelBlocks } from './labelBlocks';
import { findSenderNames } from './mailHeaders';

/** Bounds every look-around, which keeps the parser linear on a text without line breaks. */
const CONTEXT_LENGTH = 60;
const MAX_COLUMN_COUNT = 20;
const MIN_PROSE_WORD_COUNT = 6;

/** Offsets into `SourceText.text`, with the index of the line that holds `start`. */
export interface Span {
  start: number;
  end: number;
  line: number;
}

/** The text between two column gaps. */
export interface Cell extends Span {
  text: string;
  column: number;
}

export interface Word extends Span {
  key: string;
  cell: Cell;
}

export interface SourceText {
  text: string;
  /** `text` in lower case, without accents and with O/0 and I/1 repaired. Both share their offsets. */
  folded: string;
  rows: Cell[][];
  words: Word[];
  lineByOffset: Uint32Array;
  /** False when letter case cannot tell a code from a word, as in a text of capitals only. */
  hasMixedCase: boolean;
  /** The names in the `From:` headers, which `text` lacks. */
  senderNames: string[];
}

function repairRecognitionErrors(folded: string): string {
  const restoreDigits = (word: string): string =>
    /\d/.test(word) ? word.replace(/o/g, '0').replace(/[il]/g, '1') : word;
  return folded
    .replace(/\b[\doil]{1,2}[:h][\doil]{2}(?=[ap]m|\b)|\b[\doil]{2,4}\b/g, restoreDigits)
    .replace(/\b0(?=[a-z]{2,}\b)|(?<=\b[a-z]{1,12})0(?=[a-z]+\b)/g, 'o')
    .replace(/(?<=check.?)[l1](?=n\b)|(?<=at)[l1](?=on\b)/g, 'i');
}

export function createSourceText(rawText: string): SourceText {
  const joinedLines = joinWrappedHeaders(joinCalendarTiles(cleanLines(rawText)));
  const lines = pairLabelBlocks(stackFlightPanels(joinedLines));
  const text = lines.join('\n');
  const folded = repairRecognitionErrors(foldText(text));
  const lineByOffset = new Uint32Array(text.length + 1);
  const words: Word[] = [];
  let lineStart = 0;

  const rows = lines.map((lineText, line) => {
    let start = lineStart;
    lineStart += lineText.length + 1;
    lineByOffset.fill(line, start, lineStart);
    return lineText.split('  ').map((cellText, column) => {
      const cell = { start, end: start + cellText.length, line, column, text: cellText };
      for (const { 0: key, index } of folded.slice(cell.start, cell.end).matchAll(/[a-z0-9]+/g)) {
        words.push({ start: start + index, end: start + index + key.length, line, key, cell });
      }
      start = cell.end + 2;
      return cell;
    });
  });
  const hasMixedCase = /[A-Z]{2}/.test(text) && /[a-z]/.test(text);
  return { text, folded, rows, words, lineByOffset, hasMixedCase, senderNames: findSenderNames(rawText) };
}

export function createSpan(source: SourceText, start: number, length: number): Span {
  return { start, end: start + length, line: source.lineByOffset[start] ?? 0 };
}

export function findCell(source: SourceText, span: Span): Cell | undefined {
  return source.rows[span.line]?.slice(0, MAX_COLUMN_COUNT).find((cell) => cell.end > span.start);
}

/** Returns the folded text that precedes `span`, including line breaks. */
export function getLinesBefore(source: SourceText, span: Span): string {
  return source.folded.slice(Math.max(0, span.start - CONTEXT_LENGTH), span.start);
}

/** Returns the folded text that precedes `span` on its line. */
export function getTextBefore(source: SourceText, span: Span): string {
  const text = getLinesBefore(source, span);
  return text.slice(text.lastIndexOf('\n') + 1);
}

/** Returns the folded text that follows `span` on its line. */
export function getTextAfter(source: SourceText, span: Span): string {
  return source.folded.slice(span.end, span.end + CONTEXT_LENGTH).split('\n', 1)[0] ?? '';
}

export function getTextBetween(source: SourceText, first: Span, second: Span): string {
  return source.folded.slice(first.end, second.start);
}

export function sortSpans<Item extends Span>(spans: Item[]): Item[] {
  return spans.sort((a, b) => a.start - b.start);
}

/** Returns a flag per offset that is 1 inside any of `spans`. */
export function createMask(source: SourceText, spans: Span[]): Uint8Array {
  const mask = new Uint8Array(source.text.length);
  for (const { start, end } of spans) mask.fill(1, start, end);
  return mask;
}

/** Returns, in text order, the candidates that overlap neither `claimed` nor an earlier candidate. */
export function removeOverlaps<Item extends Span>(
  source: SourceText,
  candidates: Item[],
  claimed: Span[] = [],
): Item[] {
  const mask = createMask(source, claimed);
  const accepted: Item[] = [];
  for (const candidate of candidates) {
    if (mask.subarray(candidate.start, candidate.end).includes(1)) continue;
    mask.fill(1, candidate.start, candidate.end);
    accepted.push(candidate);
  }
  return sortSpans(accepted);
}

/** Returns the lines that hold a sentence: many words outside the tokens of `tokenMask` in one cell. */
export function findProseLines(source: SourceText, tokenMask: Uint8Array): Set<number> {
  const wordCounts = new Map<Cell, number>();
  for (const { cell, key, start } of source.words) {
    if (!tokenMask[start] && /^[a-z]{2,}$/.test(key)) wordCounts.set(cell, (wordCounts.get(cell) ?? 0) + 1);
  }
  return new Set(
    [...wordCounts].filter(([, count]) => count >= MIN_PROSE_WORD_COUNT).map(([{ line }]) => line),
  );
}

/** Counts the sides of `span` (0 to 2) that touch a word outside every token of `tokenMask`. */
export function countProseNeighbors(source: SourceText, span: Span, tokenMask: Uint8Array): number {
  const isProseBefore = /\b[a-z]{2,} $/.test(getTextBefore(source, span)) && !tokenMask[span.start - 2];
  const isProseAfter = /^ [a-z]{2,}\b/.test(getTextAfter(source, span)) && !tokenMask[span.end + 1];
  return Number(isProseBefore) + Number(isProseAfter);
}
