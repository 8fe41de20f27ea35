import { isMailHeader } from './mailHeaders';
import { removeRecommendations, removeUnrelatedSentences } from './unrelatedText';
import { joinWrappedLines } from './wrappedLines';

const STAR_RATING = /^([^*]+) [1-5]\*$/;
/** A recogniser reads the superscript plus sign of `05:45+1` as an asterisk or a quotation mark. */
const MISREAD_PLUS_SIGN = /[*"'”](?<=\d:\d\d(?: ?[ap]m)?.)(?=[12](?!\S))/gi;
/** A clock followed only by what a recogniser makes of the signal and battery icons. */
const STATUS_BAR = /^\d{1,2}[:.]\d\d( ?[ap]m)?( +(\S{1,3}|\S{1,4}%|wi-?fi|volte)){0,7}$/i;
const NAMED_STATUS_BAR = /^(?=.{0,45}$)(?=.*\d:\d\d).*(\d ?%|\b([345]G|LTE|Wi-?Fi)\b)/i;

function normalizeCharacters(text: string): string {
  return text
    .replace(/[™®℠\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff]/g, '')
    .replace(/\.º/g, 'º')
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’`]/g, "'");
}

/** Restores the spaces around a time that HTML conversion or recognition lost: `Lisbon11:30`, `09 : 20`. */
function repairTimeSpacing(line: string): string {
  return line
    .replace(/\b([0-2]\d) : ([0-5]\d)\b(?![./-])/g, '$1:$2')
    .replace(/(?<=\p{L}{3})(?=\d\d?:\d\d)|(?<=\d:\d\d)(?=\p{L}{3})/gu, ' ');
}

function removeMarkup(line: string): string {
  return line
    .replace(/^[>\s]+/, '')
    .replace(/<?https?:\/\/\S+/gi, '')
    .replace(MISREAD_PLUS_SIGN, '+')
    .replace(STAR_RATING, '$1')
    .replace(/\*+|^#+ /g, '')
    .replace(/\t|\||[-=_.]{4,}/g, '  ')
    .replace(/ {3,}/g, '  ')
    .trim();
}

/**
 * Splits `text` into non-empty lines without markup, mail headers or status bar.
 * Exactly two spaces separate the cells of a line.
 */
export function cleanLines(text: string): string[] {
  const printedLines = normalizeCharacters(text)
    .split(/[\n\r\f\v\u0085\u2028\u2029]/)
    .map(removeMarkup)
    .map(repairTimeSpacing)
    .filter(Boolean);
  const lines = removeRecommendations(joinWrappedLines(printedLines))
    .map(removeUnrelatedSentences)
    .filter(Boolean);
  // `08:45 LHR` above `11:30 ZRH` is an itinerary, although each line has the shape of a status bar.
  const [firstLine = '', secondLine = ''] = lines;
  const hasStatusBar =
    NAMED_STATUS_BAR.test(firstLine) || (STATUS_BAR.test(firstLine) && !STATUS_BAR.test(secondLine));
  return lines.filter((line, index) => !(index === 0 && hasStatusBar) && !isMailHeader(line, index, lines));
}
