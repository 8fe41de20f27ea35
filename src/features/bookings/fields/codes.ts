import { findCellBelow } from './labeledValues';
import { isHeaderText, isLabelText } from '../text/labelBlocks';
import { findCell, getTextAfter, type SourceText, type Span } from '../text/sourceText';

const LOOKAHEAD_LENGTH = 100;
const LOCATOR_LENGTH = 6;
const CODE = String.raw`(\d[\doil]{2,3}(?: [\doil]{3,4}){1,3}|[a-z\d]+(?:[-./_][a-z\d]+)*)(?![\p{L}\d@]|,\d)`;
const SEPARATOR = String.raw`[^\p{L}\d\n£$€+]*`;
const LEADING_CODE = new RegExp(String.raw`^(?: (?:n\.?o|nr|n|numero|número)\b)?${SEPARATOR}${CODE}`, 'iu');
const CODE_AFTER_WORDS = new RegExp(
  String.raw`^(?: ?:)?(?: ?[^\d\s.:!]){0,35}?(?:\s(?:is|ist|lautet|est|es|é|è)(?: le| el)?[:\s]\s?| ?[:#)])${SEPARATOR}${CODE}`,
  'iu',
);
const SENTENCE_SUBJECT = /\b([\w-]+) (is your|ist Ihre?|est votre|es [ts]u|é o seu|è il [ts]uo) $/;
const CAPTION_END = /^( (is|ist|lautet|est|es|e|n|no|nr)| ?\([a-z ]*\))?\W{0,3}( {2}|$)/;
const HEADING_WORD =
  /^(confirm|conferm|detail|detalle|dettagl|informa|summary|receipt|itinerar|complete|cancel|policy|pending|approved|please|thank|voucher|online|manage|outbound|return|economy|required|electronic|travel)/i;

function isCode(code: string, isAlphabeticAllowed: boolean): boolean {
  if (/\d/.test(code))
    return code.length >= 4 && code.length <= 30 && !/^\d+\.\d\d$|^\d+(st|nd|rd|th|kg)$/i.test(code);
  return isAlphabeticAllowed && /^[A-Z]{5,12}$/.test(code) && !HEADING_WORD.test(code) && !isLabelText(code);
}

/** Returns the code in `X7K2QP is your reference`, or the one that fills the cell above the caption `label`. */
export function readCodeBefore(source: SourceText, label: Span, tokenMask: Uint8Array): string | undefined {
  const textBefore = source.text.slice(Math.max(0, label.start - LOOKAHEAD_LENGTH), label.start);
  const subject = SENTENCE_SUBJECT.exec(textBefore)?.[1];
  if (subject && isCode(subject, true)) return subject;

  const cell = findCell(source, label);
  if (cell?.start !== label.start || cell.end !== label.end) return undefined;
  const cellAbove = source.rows[label.line - 1]?.[cell.column];
  if (!cellAbove || tokenMask[cellAbove.start]) return undefined;
  return /^[A-Z\d]{6}$/.test(cellAbove.text) && isCode(cellAbove.text, true) ? cellAbove.text : undefined;
}

/**
 * Returns the code beside or below `label`, exactly as printed: O/0 and I/1 cannot be repaired in a
 * random string. `tokenMask` marks dates, times and other tokens that are no code.
 */
export function readCode(source: SourceText, label: Span, tokenMask: Uint8Array): string | undefined {
  const isLabelUppercase = !/[a-z]/.test(source.text.slice(label.start, label.end));
  const match = (pattern: RegExp, offset: number): string | undefined => {
    const text = source.text.slice(offset, offset + LOOKAHEAD_LENGTH);
    const [matchedText = '', code = ''] = pattern.exec(text) ?? [];
    const end = offset + matchedText.length;
    const isToken = tokenMask[end - code.length] && tokenMask[end - 1];
    // In `BOOKING REFERENCE SHOWN BELOW`, the capitals do not set a code apart.
    const continuesInCapitals = /^ [A-Z]{2,}(?![A-Z]*:)/.test(text.slice(matchedText.length));
    const isDelimited =
      /[:#]/.test(matchedText) ||
      (!continuesInCapitals && (!isLabelUppercase || code.length === LOCATOR_LENGTH));
    return !isToken && isCode(code, isDelimited && source.text[end] !== ':') ? code : undefined;
  };

  const inlineCode = match(LEADING_CODE, label.end) ?? match(CODE_AFTER_WORDS, label.end);
  const [cell, cellBelow] = [findCell(source, label), findCellBelow(source, label)];
  if (inlineCode || !cell || !cellBelow) return inlineCode;

  const hasOtherLabels = cell.text.length > label.end - label.start + 2 && isHeaderText(cell.text);
  if (hasOtherLabels) {
    // A header row without column gaps: the code is the value that is too long to be a seat or a count.
    const codes = [...cellBelow.text.slice(0, LOOKAHEAD_LENGTH).matchAll(/(?<!\S)\w\S{4,}/g)].flatMap(
      ({ index }) => match(LEADING_CODE, cellBelow.start + index) ?? [],
    );
    if (label.start === cell.start || codes.length === 1) return codes[0];
    return label.end >= cell.end - 2 ? codes.at(-1) : undefined;
  }
  if (!CAPTION_END.test(getTextAfter(source, label))) return undefined;

  const codeBelow = match(LEADING_CODE, cellBelow.start);
  if (source.rows[label.line]?.length !== 1 || /\d/.test(codeBelow ?? '')) return codeBelow;
  // A label that fills its row may be right-aligned, with a logo or a title to the left of its code.
  const lastCell = source.rows[label.line + 1]?.at(-1);
  const lastCode = lastCell && match(LEADING_CODE, lastCell.start);
  const isLastCellCode = lastCode === lastCell?.text && codeBelow?.length !== LOCATOR_LENGTH;
  return isLastCellCode ? lastCode : codeBelow;
}
