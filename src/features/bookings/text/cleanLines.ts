import { removeSmallPrint } from './smallPrint';

const MAIL_ADDRESS_HEADER = /^(from|to|cc|reply-to|von|an|de|à|a|para|da) ?:.*@/i;
const MAIL_SUBJECT_HEADER = /^(subject|betreff|objet|asunto|assunto|oggetto) ?:/i;
const MAIL_ENVELOPE_HEADER =
  /^(from|to|cc|reply-to|date|sent|von|an|datum|gesendet|de|à|envoyé|para|fecha|enviad[oa]( el| em)?|data|da|a|inviato) ?:.{0,150}$/i;
const MAIL_HEADER_BLOCK_LENGTH = 4;
const REPLY_HEADER = /\b(wrote|schrieb.{0,80}|a écrit|escribió|escreveu|ha scritto) ?:$/i;
const STAR_RATING = /^([^*]+) [1-5]\*$/;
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

function removeMarkup(line: string): string {
  return line
    .replace(/^[>\s]+/, '')
    .replace(/<?https?:\/\/\S+/gi, '')
    .replace(STAR_RATING, '$1')
    .replace(/\*+|^#+ /g, '')
    .replace(/\t|\||[-=_.]{4,}/g, '  ')
    .replace(/ {3,}/g, '  ')
    .trim();
}

/** `From:` and `Date:` also label itineraries, so they are envelope only beside an address or subject. */
function isMailEnvelope(line: string, index: number, lines: string[]): boolean {
  if (!MAIL_ENVELOPE_HEADER.test(line)) return REPLY_HEADER.test(line);
  return [-1, 1].some((direction) => {
    for (let distance = 0; distance <= MAIL_HEADER_BLOCK_LENGTH; distance += 1) {
      const neighbor = lines[index + direction * distance] ?? '';
      if (MAIL_ADDRESS_HEADER.test(neighbor) || MAIL_SUBJECT_HEADER.test(neighbor)) return true;
      if (!MAIL_ENVELOPE_HEADER.test(neighbor)) break;
    }
    return false;
  });
}

/**
 * Splits `text` into non-empty lines without markup, mail envelope or status bar.
 * Exactly two spaces separate the cells of a line.
 */
export function cleanLines(text: string): string[] {
  const lines = normalizeCharacters(text)
    .split(/[\n\r\f\v\u0085\u2028\u2029]/)
    .map(removeMarkup)
    .map(removeSmallPrint)
    .filter(Boolean);
  // `08:45 LHR` above `11:30 ZRH` is an itinerary, although each line has the shape of a status bar.
  const [firstLine = '', secondLine = ''] = lines;
  const hasStatusBar =
    NAMED_STATUS_BAR.test(firstLine) || (STATUS_BAR.test(firstLine) && !STATUS_BAR.test(secondLine));
  return lines.filter((line, index) => !(index === 0 && hasStatusBar) && !isMailEnvelope(line, index, lines));
}
