import {
  createSpan,
  getLinesBefore,
  getTextAfter,
  getTextBetween,
  removeOverlaps,
  type SourceText,
  type Span,
} from '../text/sourceText';

export interface TimeToken extends Span {
  kind: 'time';
  /** `HH:mm`. */
  time: string;
  /** The end of a window such as `15:00 - 23:00`; see `joinTimeWindows`. */
  endTime?: string;
  /** The `+1` that marks an arrival on a later day. */
  dayOffset?: number;
}

interface TimeFormat {
  pattern: RegExp;
  /** For formats that prices and other numbers share: the text before or after must match. */
  context?: { before: RegExp; after: RegExp };
}

const START = String.raw`(?<![\d£$€+]|\d[:.,]|\b[a-z]{1,3}|(?:gmt|utc) ?-)`;
const MERIDIEM = String.raw`(?: {0,2}(?<meridiem>[ap])\.? ?m\b\.?|(?<shortMeridiem>[ap])\b)`;
const NOT_AMOUNT = String.raw`(?!\d|[.,]\d| ?(?:[%€£$]|eur|gbp|usd|chf|kg|km))`;
const WINDOW_END = String.raw`(?: ?- ?| (?:to|and|bis|und) )(?<endHour>\d\d?)(?::\d\d)?`;
const TIME_PREFIX =
  /\b(at|from|until|by|after|before|time|dep\w*|arr\w*|board\w*|check.?(in|out)|um|ab|bis|uhrzeit|beginn|abflug|ankunft|las|hora|salida|llegada|as|das|ore|ora|orario|d?alle|le|partenza)[.:]?\s{0,2}$/;
const NUMBER_LABEL =
  /(\b(n[or]?|number|id|ref\w*|booking|reserva\w*|confirmation|prenotazione|order|tel|phone)|nummer|code|#)\W{0,3}(\d{4}[- ])*$/;
const TIME_WINDOW_GAP =
  /^ ?(-|~|to|and|until|till|bis|und|et|a|as|y|e|(hasta|a|y) las|ate( as)?|alle|e le|jusqu'a) ?$/;

function compileTimePattern(pattern: string): RegExp {
  return new RegExp(START + pattern, 'g');
}

/** In order of precedence. */
const TIME_FORMATS: TimeFormat[] = [
  { pattern: compileTimePattern(String.raw`(?<hour>\d\d?)[:.](?<minute>\d\d)(?::\d\d)?${MERIDIEM}`) },
  { pattern: compileTimePattern(String.raw`(?<hour>\d\d?)(?<minute>\d\d)${MERIDIEM}`) },
  // The start of a window takes its unit from the end: `3 - 10 PM`, `15-20 Uhr`.
  {
    pattern: compileTimePattern(
      String.raw`(?<!(?:terminal|gate|for|of|room|table) )(?<hour>\d\d?)(?::(?<minute>\d\d))?(?=${WINDOW_END}(?: ?(?<meridiem>[ap])\.?m| ?uhr)\b)`,
    ),
  },
  // German `am` before a date is a preposition: `für 2 am 14. Mai`.
  {
    pattern: compileTimePattern(
      String.raw`(?<hour>\d\d?) ?(?<meridiem>[ap])\.?m\b\.?(?! \d\d?\.| [a-z]+(?:tag|woch))`,
    ),
  },
  {
    pattern: compileTimePattern(
      String.raw`(?<hour>\d\d?):(?<minute>\d\d)(?::\d\d)?(?!\d)(?: ?(?:h|hrs?|uhr)\b)?`,
    ),
  },
  { pattern: compileTimePattern(String.raw`(?<hour>\d\d?)(?:h| h )(?<minute>\d\d)\b(?! ?(?:m|mins?)\b)`) },
  { pattern: compileTimePattern(String.raw`(?<hour>\d\d?)(?:\.(?<minute>\d\d))? ?uhr\b`) },
  {
    pattern: compileTimePattern(
      String.raw`(?:12 ?)?(?:noon|midday|(?<=(?:a|avant) )midi|mediodia|meio-dia|mezzogiorno)\b`,
    ),
  },
  // No price has a leading zero.
  { pattern: compileTimePattern(String.raw`(?<hour>0\d)\.(?<minute>\d\d)(?= {2}|\n|$| [a-z]{3}\b)`) },
  {
    pattern: compileTimePattern(String.raw`(?<hour>\d\d?)\.(?<minute>\d\d)${NOT_AMOUNT}`),
    context: {
      before: new RegExp(String.raw`${TIME_PREFIX.source}|\d\.\d\d( ?- ?| [a-z]{3} )$|20\d\d[,\s-]{1,3}$`),
      after: /^ ?(h\b|hrs|- ?\d\d?\.\d\d)/,
    },
  },
  {
    pattern: compileTimePattern(
      String.raw`(?<hour>\d\d?) ?(?:h|hs|horas|heures)\b(?! ?\d| (?:before|avant|antes|prima|vor))`,
    ),
    context: {
      before:
        /\b(a|as|das|de|des|entre|et|e|y|ate|avant|apres|las|heure|hora|horario|in|out|arrivee|depart|entrada|salida|saida) ?:? $|20\d\d\W{1,3}$/,
      after: /^ ?- ?\d\d?h/,
    },
  },
  { pattern: compileTimePattern(String.raw`(?<=\b(?:ore|d?alle|entro le) )(?<hour>\d\d?)\b${NOT_AMOUNT}`) },
  {
    // Reservation systems print `0905 1205` after the status, the date or a label.
    pattern: compileTimePattern(
      String.raw`(?<!\b[a-z\d][a-z] {1,2}|\b[a-z]\d {1,2}|flight )(?<hour>\d\d)(?<minute>\d\d)\b${NOT_AMOUNT}`,
    ),
    context: {
      before:
        /(\b(hk\d|dep|departs?|departure|arr|arrives?|arrival|boarding|time)[.:]?|\b\d\d ?[a-z]{3}( ?\d\d( {1,2}[a-z]{3})?)?|(^|\n|\D |hk\d {1,2})\d{4} ?-?)\s{0,2}$/,
      after: /^( ?(hrs?|h)\b|( ?- ?| {1,2})([01]\d|2[0-3])[0-5]\d\b(?![- ]\d{3}))/,
    },
  },
];

function readTime(groups: Partial<Record<string, string>>): string | undefined {
  const meridiem = groups.meridiem ?? groups.shortMeridiem;
  const minute = groups.minute ?? '00';
  let hour = Number(groups.hour ?? 12);
  // `11 - 2 PM` starts in the other half of the day.
  const isOtherHalf = hour % 12 > Number(groups.endHour ?? hour) % 12;
  if (meridiem && hour <= 12) hour = (hour % 12) + ((meridiem === 'p') !== isOtherHalf ? 12 : 0);
  return hour < 24 && Number(minute) < 60 ? `${String(hour).padStart(2, '0')}:${minute}` : undefined;
}

function readDayOffset(textAfter: string): number | undefined {
  const offset = /^ {0,2}\(?[jd]?(\+ ?[12]|-1(?=\)| day))(?![\d:.]|[- ]\(?\d{3})/.exec(textAfter)?.[1];
  return offset ? Number(offset.replace(' ', '')) : undefined;
}

/** Finds the times of day outside `claimed`. */
export function findTimes(source: SourceText, claimed: Span[]): TimeToken[] {
  const candidates = TIME_FORMATS.flatMap(({ pattern, context }) =>
    [...source.folded.matchAll(pattern)].flatMap((match): TimeToken[] => {
      const span = createSpan(source, match.index, match[0].length);
      const time = readTime(match.groups ?? {});
      const textAfter = getTextAfter(source, span);
      const isInContext =
        !context || context.before.test(getLinesBefore(source, span)) || context.after.test(textAfter);
      return time && isInContext
        ? [{ ...span, kind: 'time', time, dayOffset: readDayOffset(textAfter) }]
        : [];
    }),
  );
  const getText = ({ start, end }: Span): string => source.folded.slice(start, end);
  const colonLines = new Set(
    candidates.filter((token) => getText(token).includes(':')).map(({ line }) => line),
  );
  return removeOverlaps(source, candidates, claimed).filter((token, index, times) => {
    // `1742` is a flight number beside `07:12`, and part of a code in `Ref 2027-1742`.
    const isNumber = colonLines.has(token.line) || NUMBER_LABEL.test(getLinesBefore(source, token));
    if (isNumber && /^\d{4}$/.test(getText(token))) return false;
    // `8:20pm / 20:20` is one time.
    const previous = times[index - 1];
    return previous?.time !== token.time || !/^ ?[/(] ?$/.test(getTextBetween(source, previous, token));
  });
}

/** Merges the two times of each window, such as `15:00 - 23:00`, into one token. */
export function joinTimeWindows(source: SourceText, times: TimeToken[]): TimeToken[] {
  const windows: TimeToken[] = [];
  for (const token of times) {
    const previous = windows.at(-1);
    if (previous && !previous.endTime && TIME_WINDOW_GAP.test(getTextBetween(source, previous, token))) {
      windows[windows.length - 1] = { ...previous, end: token.end, endTime: token.time };
    } else {
      windows.push(token);
    }
  }
  return windows;
}
