import type { Address } from './address';
import { findLabeledValue, listSentences, trimSymbols } from './labeledValues';
import { canBeName, isBoilerplate, removeCitySuffix } from './nameShape';
import { continuesName } from './wrappedNames';
import { foldText } from '../text/foldText';
import { isLabelText } from '../text/labelBlocks';
import { findPhrases, type PhraseTable } from '../text/phrases';
import {
  type Cell,
  createMask,
  createSpan,
  getLinesBefore,
  getTextAfter,
  getTextBefore,
  type SourceText,
} from '../text/sourceText';

export interface NameRules {
  /** Captions of the name. A `primary` one is preferred to a `secondary` one. */
  labels: PhraseTable<'primary' | 'secondary'>;
  /** Matches the folded words that such names contain, like `hotel` or `trattoria`. */
  keywords: RegExp;
}

interface NameContext {
  addresses: Address[];
  /** Marks the dates and times. */
  tokenMask: Uint8Array;
  /** The line of the booked date. */
  dateLine?: number;
}

interface BusinessName {
  text: string;
  line: number;
}

type Evidence = keyof typeof EVIDENCE_SCORES;

interface NameCandidate extends BusinessName {
  evidence: Partial<Record<Evidence, boolean>>;
}

const MAX_NAME_LENGTH = 80;
const MAX_CANDIDATE_COUNT = 100;
const HEADING_LINE_COUNT = 10;
/** Beyond this many lines below the booked date, a name is more often advertised than booked. */
const BOOKING_LINE_COUNT = 6;
const MIN_SCORE = 2;
const EVIDENCE_SCORES = {
  followsBusinessPreposition: 3.5,
  precedesAddress: 3.25,
  precedesSubtitle: 3,
  isSender: 2.5,
  hasKeyword: 2.25,
  followsOtherPreposition: 2,
  isHeading: 2,
  isRepeated: 1,
  isBesideDate: 1,
  isBelowBooking: -2,
};

/** What booking sites print directly below a listing's name. */
const SUBTITLE =
  /\b(hosted by|entire (home|place|rental|flat|apartment)|gastgeber|logement entier|hote ?:|anfitri|intero alloggio|\d (reviews|bewertungen|avis|opiniones|avaliacoes|recensioni))/;
const BOOKING_WORD = new RegExp(
  [
    'book|reserv|confirm|stay|table|room|bed |night|welcom|see you|thank|appointment|ticket|visit|order',
    'buchung|gebucht|aufenthalt|tisch|sejour|chambre|attendons|merci|estancia|estadia|mesa|esperamos',
    'gracias|obrigad|prenot|soggiorno|tavolo|aspettiamo|grazie',
  ].join('|'),
);
const BUSINESS_PREPOSITIONS = ['at', 'choosing', 'bei', 'beim', 'im', 'chez', 'presso'];
/** These also introduce cities and people. */
const OTHER_PREPOSITIONS =
  'with|welcome to|visit to|restaurante?|ristorante|in der|au|a|choisi|en|elegir|no|na|em|escolher|da|al|alla|scelto';
const PREPOSITION = new RegExp(
  String.raw`\b(${BUSINESS_PREPOSITIONS.join('|')}|${OTHER_PREPOSITIONS}) (the |el |la |le |il |o |l')?|\ball'`,
  'g',
);
/** A capitalised preposition begins a name, as in `Chez Marguerite`. */
const PREPOSITION_IN_NAME = /^(Chez|Da|Al|Au) /;
const NAME_WORD = String.raw`(?:St\.|[dl]'\p{Lu}|\p{Ll}*\p{Lu})[\p{L}\d'-]*`;
const NAME_PARTICLE =
  '(?:&|and|by|of|the|de|del|della|dei|des|di|du|da|das|do|dos|la|las|le|los|al|am|an|der|zum|zur|y) ';
const PROPER_NAME = new RegExp(`^${NAME_WORD}(?: (?:${NAME_PARTICLE}){0,2}${NAME_WORD})*`, 'u');
/** A name that has its own article or preposition starts there: `Restaurant Zum Hirschen`. */
const CATEGORY_PREFIX = /^Restaurant (?=(Zu[mr]|Chez|The) )/;
const GREETING_SUBJECT = /^(L'établissement|La struttura|El alojamiento|O alojamento|Die Unterkunft) /;
const GREETING_VERB =
  / (is expecting you|erwartet (sie|dich)|vous attend|te espera|ti aspetta|esta a sua espera|is confirmed)/;

function findLabeledName(source: SourceText, rules: NameRules): BusinessName | undefined {
  const labels = findPhrases(source.words, rules.labels);
  for (const rank of ['primary', 'secondary']) {
    for (const label of labels.filter(({ value }) => value === rank)) {
      const cell = findLabeledValue(source, label);
      // A label's value may go on with an id or the address: `Lyric Theatre, 29 Shaftesbury Avenue`.
      const text = trimSymbols(removeCitySuffix(cell?.text.replace(/(, | - | \()[^,]*(, )?\d.*/, '') ?? ''));
      if (cell && canBeName(text)) return { text, line: cell.line };
    }
  }
  return undefined;
}

/** Returns the capitalised words at `start`, up to the first date or time. */
function readProperName(source: SourceText, start: number, tokenMask: Uint8Array): string {
  const tokenOffset = tokenMask.subarray(start, start + MAX_NAME_LENGTH).indexOf(1);
  const text = source.text.slice(start, start + (tokenOffset < 0 ? MAX_NAME_LENGTH : tokenOffset));
  return PROPER_NAME.exec(text.replace(CATEGORY_PREFIX, ''))?.[0] ?? '';
}

/** Finds the name in sentences such as `your table at The Copper Pot is booked`. */
function findSentenceNames(source: SourceText, rules: NameRules, tokenMask: Uint8Array): NameCandidate[] {
  return [...source.folded.matchAll(PREPOSITION)].flatMap((match) => {
    const [matchedText, preposition = '', article = ''] = match;
    const span = createSpan(source, match.index, matchedText.length);
    if (PREPOSITION_IN_NAME.test(source.text.slice(span.start, span.end))) return [];

    const articleStart = span.end - article.length;
    const hasCapitalArticle = /[A-Z]/.test(source.text.charAt(articleStart));
    const text = readProperName(source, hasCapitalArticle ? articleStart : span.end, tokenMask);
    const hasKeyword = rules.keywords.test(foldText(text));
    // A line that starts with the preposition continues the sentence of the line above.
    const textBefore = getTextBefore(source, span) || (hasKeyword ? getLinesBefore(source, span) : '');
    const sentence = textBefore + matchedText + getTextAfter(source, span);
    if (!canBeName(text) || !BOOKING_WORD.test(sentence)) return [];

    const isBusiness = BUSINESS_PREPOSITIONS.includes(preposition) || hasKeyword;
    if (!isBusiness && !text.includes(' ')) return [];
    return [
      {
        text,
        line: span.line,
        evidence: {
          followsBusinessPreposition: isBusiness,
          followsOtherPreposition: !isBusiness,
          isSender: source.senderNames.includes(text),
        },
      },
    ];
  });
}

/** Returns the cell as a name, or its part that is one: `Booking confirmed - Hotel Adler`. */
function readTitle(cell: Cell, tokenMask: Uint8Array): string | undefined {
  const text = cell.text
    .slice(0, GREETING_VERB.exec(foldText(cell.text))?.index)
    .replace(GREETING_SUBJECT, '');
  const hasToken = tokenMask.subarray(cell.start, cell.start + text.length).includes(1);
  if (hasToken || text.length > MAX_NAME_LENGTH || /[a-z]{3}[.!,]$|\?$/.test(text)) return undefined;
  const parts = text
    .split(/ [-·•] /)
    .slice(0, /conf[ie]rm|book|reserv|buchung|prenot/i.test(text) ? undefined : 1);
  return [removeCitySuffix(text), ...parts]
    .map(trimSymbols)
    .find((part) => canBeName(part) && !text.endsWith(':'));
}

/** Returns whether a label beside or above `cell` makes it the value of another field, such as the guest. */
function isFieldValue(source: SourceText, { line, column }: Cell): boolean {
  const textBeside = source.rows[line]?.[column - 1]?.text ?? '';
  const [textAbove = '', nextTextAbove = ''] = [column, column + 1].map(
    (index) => source.rows[line - 1]?.[index]?.text,
  );
  const hasOwnValue = textAbove.endsWith(':') && /\d/.test(nextTextAbove);
  return isLabelText(textBeside) || (isLabelText(textAbove) && !isBoilerplate(textAbove) && !hasOwnValue);
}

/** Returns whether `row` is a tab bar or a row of buttons, such as `Mobile Key  Chat  Call`. */
function isButtonRow(row: Cell[]): boolean {
  return row.length >= 3 && row.length <= 6 && row.every(({ text }) => /^\p{L}+( \p{L}+)?$/u.test(text));
}

/** Appends the second line of each wrapped title. The result's `line` is the title's last line. */
function joinWrappedTitles(
  source: SourceText,
  titles: BusinessName[],
  { keywords }: NameRules,
  addressLines: Set<number | undefined>,
): BusinessName[] {
  const continuationLines = new Set<number>();
  return titles.flatMap(({ text, line }) => {
    const isFirstCell = source.rows[line]?.[0]?.text.startsWith(text);
    if (!isFirstCell) return { text, line };
    if (continuationLines.has(line)) return [];
    const [firstLine = '', nextLine = ''] = [line, line + 1].map((index) => source.rows[index]?.[0]?.text);
    const precedesAddress = addressLines.has(line + 2);
    if (addressLines.has(line + 1) || !continuesName(firstLine, nextLine, { keywords, precedesAddress }))
      return { text, line };
    continuationLines.add(line + 1);
    return { text: `${firstLine} ${nextLine}`, line: line + 1 };
  });
}

function findTitles(
  source: SourceText,
  rules: NameRules,
  { addresses, tokenMask }: NameContext,
): NameCandidate[] {
  const addressMask = createMask(
    source,
    addresses.flatMap(({ cells }) => cells),
  );
  const addressLines = new Set(addresses.map(({ cells }) => cells[0]?.line));
  const titleLines = listSentences(source).flatMap((cell) => {
    const addressOffset = addressMask.subarray(cell.start, cell.end).indexOf(1);
    const title =
      addressOffset < 0 ? cell : { ...cell, text: trimSymbols(cell.text.slice(0, addressOffset)) };
    const text =
      isFieldValue(source, cell) || isButtonRow(source.rows[cell.line] ?? [])
        ? undefined
        : readTitle(title, tokenMask);
    return text ? [{ text, line: cell.line }] : [];
  });
  const titles = joinWrappedTitles(source, titleLines, rules, addressLines);
  return titles.map(({ text, line }, index) => {
    const nextTitleLine =
      titles.slice(index + 1, index + 4).find((title) => title.line > line)?.line ?? Infinity;
    const precedesAddress = [line, line + 1, line + 2].some(
      (addressLine) => addressLines.has(addressLine) && addressLine < nextTitleLine,
    );
    const isHeading = index === 0 && line < HEADING_LINE_COUNT;
    const precedesSubtitle = SUBTITLE.test(
      foldText(source.rows[line + 1]?.[0]?.text.slice(0, MAX_NAME_LENGTH) ?? ''),
    );
    return { text, line, evidence: { precedesAddress, precedesSubtitle, isHeading } };
  });
}

/** A sender whose name is one word is usually a booking site. */
function findSenderName(source: SourceText): NameCandidate[] {
  const text = source.senderNames.at(-1) ?? '';
  return text.includes(' ') && canBeName(text) ? [{ text, line: 0, evidence: { isSender: true } }] : [];
}

/** Adds the evidence that titles and names in sentences have in common. */
function addSharedEvidence(
  source: SourceText,
  candidate: NameCandidate,
  rules: NameRules,
  dateLine = Infinity,
): NameCandidate {
  const { text, line } = candidate;
  const folded = foldText(text);
  const evidence = {
    ...candidate.evidence,
    // `Museum visit with guide` describes a ticket, and `Museum Ludwig` names a venue.
    hasKeyword: rules.keywords.test(folded) && /.\p{Lu}|^\S+$/u.test(text),
    isRepeated: source.folded.indexOf(folded) !== source.folded.lastIndexOf(folded),
    isBesideDate: Math.abs(line - dateLine) <= 1,
    isBelowBooking: line > dateLine + BOOKING_LINE_COUNT && !candidate.evidence.precedesAddress,
  };
  return { text, line, evidence };
}

function scoreCandidate({ evidence }: NameCandidate): number {
  const keys = Object.keys(evidence) as Evidence[];
  return keys.reduce((score, key) => score + (evidence[key] ? EVIDENCE_SCORES[key] : 0), 0);
}

/** Returns the labelled name of the hotel or venue, or else the one with the most evidence. */
export function findBusinessName(
  source: SourceText,
  rules: NameRules,
  { addresses, tokenMask, dateLine }: NameContext,
): BusinessName | undefined {
  const labeledName = findLabeledName(source, rules);
  if (labeledName) return labeledName;

  const candidates = [
    ...findTitles(source, rules, { addresses, tokenMask }).slice(0, MAX_CANDIDATE_COUNT),
    ...findSentenceNames(source, rules, tokenMask).slice(0, MAX_CANDIDATE_COUNT),
    ...findSenderName(source),
  ]
    .map((candidate) => addSharedEvidence(source, candidate, rules, dateLine))
    .filter((candidate) => scoreCandidate(candidate) >= MIN_SCORE)
    .sort((a, b) => scoreCandidate(b) - scoreCandidate(a));
  const [best] = candidates;
  if (!best) return undefined;
  // A greeting may name only the chain, where the title adds the branch.
  const titles = candidates.filter(({ evidence }) => evidence.precedesAddress === true || evidence.isHeading);
  return titles.find(({ text }) => `${foldText(text)} `.startsWith(`${foldText(best.text)} `)) ?? best;
}
