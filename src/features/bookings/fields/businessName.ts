import type { Address } from './address';
import { findLabeledValue, listSentences, trimSymbols } from './labeledValues';
import { canBeName, isBoilerplate, removeCitySuffix } from './nameShape';
import { foldText } from '../text/foldText';
import { isLabelText } from '../text/labelBlocks';
import { findPhrases, type PhraseTable } from '../text/phrases';
import {
  type Cell,
  createMask,
  createSpan,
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

interface NameCandidate {
  text: string;
  line: number;
  score: number;
}

const MAX_NAME_LENGTH = 80;
const MAX_CANDIDATE_COUNT = 200;
const HEADING_LINE_COUNT = 10;
const SCORES = { inSentence: 3.5, aboveAddress: 3, keyword: 2.25, heading: 2, repeated: 1, minimum: 2 };

const BOOKING_WORD = new RegExp(
  [
    'book|reserv|confirm|stay|table|room|night|welcom|see you|thank|appointment|ticket|visit',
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
const NAME_WORD = String.raw`(?:St\.|[dl]'\p{Lu}|\p{Lu})[\p{L}\d'-]*`;
const NAME_PARTICLE =
  '(?:&|and|by|of|the|de|del|della|dei|des|di|du|da|das|do|dos|la|las|le|los|al|am|an|der|zum|zur|y) ';
const PROPER_NAME = new RegExp(`^${NAME_WORD}(?: (?:${NAME_PARTICLE}){0,2}${NAME_WORD})*`, 'u');
const GREETING_SUBJECT = /^(L'établissement|La struttura|El alojamiento|O alojamento|Die Unterkunft) /;
const GREETING_VERB =
  / (is expecting you|erwartet (sie|dich)|vous attend|te espera|ti aspetta|esta a sua espera|is confirmed)/;

function findLabeledName(source: SourceText, rules: NameRules): NameCandidate | undefined {
  const labels = findPhrases(source.words, rules.labels);
  for (const rank of ['primary', 'secondary']) {
    for (const label of labels.filter(({ value }) => value === rank)) {
      const cell = findLabeledValue(source, label);
      // A label's value may go on with the address: `Lyric Theatre, 29 Shaftesbury Avenue`.
      const text = trimSymbols(removeCitySuffix(cell?.text.replace(/(,| -) [^,]*(, )?\d.*/, '') ?? ''));
      if (cell && canBeName(text)) return { text, line: cell.line, score: Infinity };
    }
  }
  return undefined;
}

/** Returns the capitalised words at `start`, up to the first date or time. */
function readProperName(source: SourceText, start: number, tokenMask: Uint8Array): string {
  const tokenOffset = tokenMask.subarray(start, start + MAX_NAME_LENGTH).indexOf(1);
  const text = source.text.slice(start, start + (tokenOffset < 0 ? MAX_NAME_LENGTH : tokenOffset));
  return PROPER_NAME.exec(text)?.[0] ?? '';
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
    const sentence = getTextBefore(source, span) + matchedText + getTextAfter(source, span);
    if (!canBeName(text) || !BOOKING_WORD.test(sentence)) return [];

    const isBusiness = BUSINESS_PREPOSITIONS.includes(preposition) || rules.keywords.test(foldText(text));
    if (!isBusiness && !text.includes(' ')) return [];
    return [{ text, line: span.line, score: isBusiness ? SCORES.inSentence : SCORES.minimum }];
  });
}

/** Returns the cell as a name, or its part that is one: `Booking confirmed - Hotel Adler`. */
function readTitle(cell: Cell, tokenMask: Uint8Array): string | undefined {
  const text = cell.text
    .slice(0, GREETING_VERB.exec(foldText(cell.text))?.index)
    .replace(GREETING_SUBJECT, '');
  const hasToken = tokenMask.subarray(cell.start, cell.start + text.length).includes(1);
  if (hasToken || text.length > MAX_NAME_LENGTH || /[a-z]{3}[.!,]$/.test(text)) return undefined;
  const parts = text
    .split(/ [-·•] /)
    .slice(0, /conf[ie]rm|book|reserv|buchung|prenot/i.test(text) ? undefined : 1);
  return [removeCitySuffix(text), ...parts]
    .map(trimSymbols)
    .find((part) => canBeName(part) && !text.endsWith(':'));
}

function findTitles(source: SourceText, addresses: Address[], tokenMask: Uint8Array): NameCandidate[] {
  const addressMask = createMask(
    source,
    addresses.flatMap(({ cells }) => cells),
  );
  const addressLines = new Set(addresses.map(({ cells }) => cells[0]?.line));
  const titles = listSentences(source).flatMap((cell) => {
    const caption = source.rows[cell.line]?.[cell.column - 1] ?? source.rows[cell.line - 1]?.[cell.column];
    const isFieldValue = caption && isLabelText(caption.text) && !isBoilerplate(caption.text);
    const addressOffset = addressMask.subarray(cell.start, cell.end).indexOf(1);
    const title =
      addressOffset < 0 ? cell : { ...cell, text: trimSymbols(cell.text.slice(0, addressOffset)) };
    const text = isFieldValue ? undefined : readTitle(title, tokenMask);
    return text ? [{ text, line: cell.line }] : [];
  });
  return titles.map(({ text, line }, index) => {
    const isAboveAddress =
      addressLines.has(line) ||
      addressLines.has(line + 1) ||
      (addressLines.has(line + 2) && titles[index + 1]?.line !== line + 1);
    const isHeading = index === 0 && line < HEADING_LINE_COUNT;
    return {
      text,
      line,
      score: Number(isAboveAddress) * SCORES.aboveAddress + Number(isHeading) * SCORES.heading,
    };
  });
}

/** Returns the labelled name of the hotel or venue, or else the one with the most evidence. */
export function findBusinessName(
  source: SourceText,
  rules: NameRules,
  addresses: Address[],
  tokenMask: Uint8Array,
): NameCandidate | undefined {
  const labeledName = findLabeledName(source, rules);
  if (labeledName) return labeledName;

  const candidates = [
    ...findTitles(source, addresses, tokenMask).slice(0, MAX_CANDIDATE_COUNT),
    ...findSentenceNames(source, rules, tokenMask).slice(0, MAX_CANDIDATE_COUNT),
  ];
  for (const candidate of candidates) {
    const folded = foldText(candidate.text);
    // `Museum visit with guide` describes a ticket, and `Museum Ludwig` names a venue.
    const hasKeyword = rules.keywords.test(folded) && /.\p{Lu}|^\S+$/u.test(candidate.text);
    const isRepeated = source.folded.indexOf(folded) !== source.folded.lastIndexOf(folded);
    candidate.score += Number(hasKeyword) * SCORES.keyword + Number(isRepeated) * SCORES.repeated;
  }
  return candidates.filter(({ score }) => score >= SCORES.minimum).sort((a, b) => b.score - a.score)[0];
}
