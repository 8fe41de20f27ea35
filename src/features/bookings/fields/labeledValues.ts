import { isLabelText } from '../text/labelBlocks';
import {
  type Cell,
  findCell,
  getTextAfter,
  getTextBefore,
  type SourceText,
  type Span,
} from '../text/sourceText';
import { SENTENCE_BOUNDARY } from '../text/unrelatedText';

const MAX_VALUE_LENGTH = 200;

/** Returns the cell of the next line that is in the column of `span`. */
export function findCellBelow(source: SourceText, span: Span): Cell | undefined {
  const column = findCell(source, span)?.column;
  const [row = [], nextRow = []] = source.rows.slice(span.line, span.line + 2);
  if (column === undefined) return undefined;
  if (column === 0 || row.length === nextRow.length) return nextRow[column];
  return column === row.length - 1 ? nextRow.at(-1) : undefined;
}

/** Cuts `Baan Resort Room Type: Deluxe` before the second label, where no column gap separates the fields. */
function removeNextField(text: string): string {
  if (!text.includes(':')) return text;
  const words = text.slice(0, text.indexOf(':')).trim().split(' ');
  const labelIndex = words.findIndex(
    (word, index) => !/hotel/i.test(word) && isLabelText(words.slice(index).join(' ')),
  );
  return labelIndex > 0 ? words.slice(0, labelIndex).join(' ') : text;
}

/** Returns the text beside or below `label`, or undefined when `label` is a word of a sentence. */
export function findLabeledValue(source: SourceText, label: Span): Cell | undefined {
  const cell = findCell(source, label);
  const separator = /^(?: ?\/[a-z ]{1,25})?(?: ?[:\]] ?|(?= {2}|$))/.exec(getTextAfter(source, label))?.[0];
  if (!cell || separator === undefined || !/(^| {2})\W*$/.test(getTextBefore(source, label)))
    return undefined;

  const start = label.end + separator.length;
  if (start < cell.end) {
    if (cell.end - start > MAX_VALUE_LENGTH) return undefined;
    return { ...cell, start, text: removeNextField(source.text.slice(start, cell.end)) };
  }
  const nextCell = source.rows[cell.line]
    ?.slice(cell.column + 1, cell.column + 3)
    .find(({ text }) => text !== ':');
  return [nextCell, findCellBelow(source, cell)].find(
    (value) => value && !isLabelText(value.text) && value.text.length <= MAX_VALUE_LENGTH,
  );
}

/** Returns the cells, divided further where one holds several sentences, as a text message does. */
export function listSentences(source: SourceText): Cell[] {
  return source.rows.flat().flatMap((cell) => {
    let end = cell.start - 1;
    return cell.text.split(SENTENCE_BOUNDARY).map((text) => {
      const start = end + 1;
      end = start + text.length;
      return { ...cell, start, end, text };
    });
  });
}

/** Removes the icons, stars and punctuation that surround a name or an address. */
export function trimSymbols(text: string): string {
  return /[\p{L}\d](?:.*[\p{L}\d)])?/u.exec(text)?.[0] ?? '';
}
