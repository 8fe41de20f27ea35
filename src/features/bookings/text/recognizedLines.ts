import type { RecognizedLine } from '../types';

/** A heading's characters are at least this many times as wide as those of the median line. */
const MIN_HEADING_SCALE = 1.25;
const MAX_FONT_SIZE_DIFFERENCE = 0.2;
const MAX_LINE_GAP_RATIO = 1;

function getCenter({ frame }: RecognizedLine): number {
  return frame.top + frame.height / 2;
}

function isBeside(first: RecognizedLine, second: RecognizedLine): boolean {
  const [left, right] = first.frame.left <= second.frame.left ? [first, second] : [second, first];
  const tolerance = Math.max(first.frame.height, second.frame.height) / 2;
  const horizontalOverlap = left.frame.left + left.frame.width - right.frame.left;
  return Math.abs(getCenter(first) - getCenter(second)) <= tolerance && horizontalOverlap <= tolerance;
}

function getCharacterWidth({ text, frame }: RecognizedLine): number {
  return frame.width / text.length;
}

/** Returns whether `next` has the font size of `line`, and starts with a word that `line` had no space for. */
function isWrapped(line: RecognizedLine, next: RecognizedLine, pageWidth: number): boolean {
  const characterWidth = getCharacterWidth(line);
  const [firstWord = ''] = next.text.split(' ');
  const lineGap = next.frame.top - line.frame.top - line.frame.height;
  return (
    !/[\d:!.]/.test(line.text + next.text) &&
    Math.abs(getCharacterWidth(next) / characterWidth - 1) <= MAX_FONT_SIZE_DIFFERENCE &&
    lineGap <= line.frame.height * MAX_LINE_GAP_RATIO &&
    line.frame.width + (firstWord.length + 1) * characterWidth > pageWidth
  );
}

/** Returns the rows that continue the heading in the row above. */
function findContinuationRows(rows: RecognizedLine[][]): Set<RecognizedLine[]> {
  const lines = rows.flat();
  const characterWidths = lines.map(getCharacterWidth).sort((a, b) => a - b);
  const minHeadingWidth = (characterWidths[Math.floor(lines.length / 2)] ?? 0) * MIN_HEADING_SCALE;
  const pageWidth =
    Math.max(...lines.map(({ frame }) => frame.left + frame.width)) -
    Math.min(...lines.map(({ frame }) => frame.left));
  return new Set(
    rows.filter((row, index) => {
      const [line, next, ...otherCells] = [...(rows[index - 1] ?? []), ...row];
      if (index === 0 || !line || !next || otherCells.length > 0) return false;
      return getCharacterWidth(line) >= minHeadingWidth && isWrapped(line, next, pageWidth);
    }),
  );
}

function formatRow(row: RecognizedLine[]): string {
  const cells = [...row].sort((a, b) => a.frame.left - b.frame.left);
  return cells.map(({ text }) => text.trim()).join('  ');
}

/**
 * Rebuilds reading order from the line frames of a text recogniser: rows from top to bottom, and the
 * cells of a row from left to right, separated by two spaces. A wrapped heading becomes one row.
 */
export function joinRecognizedLines(lines: RecognizedLine[]): string {
  const sortedLines = lines.filter(({ text }) => text.trim()).sort((a, b) => getCenter(a) - getCenter(b));
  const rows: RecognizedLine[][] = [];
  for (const line of sortedLines) {
    const row = rows.at(-1);
    if (row?.every((cell) => isBeside(cell, line))) row.push(line);
    else rows.push([line]);
  }
  const continuationRows = findContinuationRows(rows);
  return rows
    .map((row) => (continuationRows.has(row) ? ' ' : '\n') + formatRow(row))
    .join('')
    .trim();
}
