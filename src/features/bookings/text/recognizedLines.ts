import type { RecognizedLine } from '../types';

function getCenter({ frame }: RecognizedLine): number {
  return frame.top + frame.height / 2;
}

function isBeside(first: RecognizedLine, second: RecognizedLine): boolean {
  const [left, right] = first.frame.left <= second.frame.left ? [first, second] : [second, first];
  const tolerance = Math.max(first.frame.height, second.frame.height) / 2;
  const horizontalOverlap = left.frame.left + left.frame.width - right.frame.left;
  return Math.abs(getCenter(first) - getCenter(second)) <= tolerance && horizontalOverlap <= tolerance;
}

/**
 * Rebuilds reading order from the line frames of a text recogniser: rows from top to bottom, and the
 * cells of a row from left to right, separated by two spaces.
 */
export function joinRecognizedLines(lines: RecognizedLine[]): string {
  const sortedLines = lines.filter(({ text }) => text.trim()).sort((a, b) => getCenter(a) - getCenter(b));
  const rows: RecognizedLine[][] = [];
  for (const line of sortedLines) {
    const row = rows.at(-1);
    if (row?.every((cell) => isBeside(cell, line))) row.push(line);
    else rows.push([line]);
  }
  return rows
    .map((row) => row.sort((a, b) => a.frame.left - b.frame.left))
    .map((row) => row.map(({ text }) => text.trim()).join('  '))
    .join('\n');
}
