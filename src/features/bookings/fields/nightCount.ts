import { findCellBelow } from './labeledValues';
import { createSpan, type SourceText } from '../text/sourceText';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];
const NIGHT_WORD =
  '(?:nights?|nachte?|ubernachtung(?:en)?|nuits?|nuitees?|noches?|noites?|diarias?|nott[ei])';
const NIGHTS_LABEL = /\b(?:nights|nachte|nuits|noches|noites|notti)\b/;
const COUNT_BEFORE_WORD = new RegExp(String.raw`\b(\d\d?|${NUMBER_WORDS.join('|')})[ -]${NIGHT_WORD}\b`);
const COUNT_AFTER_LABEL = new RegExp(
  String.raw`${NIGHTS_LABEL.source}(?: ?: {0,2}(\d\d?)\b| {1,2}(\d\d?)(?: {2}|$))`,
  'm',
);

/** Returns the length of the stay from `3 nights`, `Nights: 3` or a column headed `Nights`. */
export function findNightCount(source: SourceText): number | undefined {
  const match = COUNT_BEFORE_WORD.exec(source.folded) ?? COUNT_AFTER_LABEL.exec(source.folded);
  const count = match?.[1] ?? match?.[2];
  if (count) return NUMBER_WORDS.includes(count) ? NUMBER_WORDS.indexOf(count) + 1 : Number(count);

  const label = NIGHTS_LABEL.exec(source.folded);
  const cell = label && findCellBelow(source, createSpan(source, label.index, label[0].length));
  return cell && /^\d\d?$/.test(cell.text) ? Number(cell.text) : undefined;
}
