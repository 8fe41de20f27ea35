import type { Address } from './address';
import { findLabeledValue, listSentences, trimSymbols } from './labeledValues';
import { getAirportNameTable } from '../airports/airports';
import { getCountryTable } from '../airports/countries';
import { foldText } from '../text/foldText';
import { isLabelText } from '../text/labelBlocks';
import { findPhrases, type PhraseTable, toPhraseKey } from '../text/phrases';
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

const BOILERPLATE = new RegExp(
  String.raw`\b(${[
    String.raw`confirm\w*|conferm\w*|\w*bestatig\w*|book(ing|ed)?s?|\w*buchung\w*|\w*reserv(e with|a|as|ation|ations|ed|ierung\w*)|prenotazion\w`,
    'your?|my|our|we|ihre?|deine?|sie|votre|vos|vous|tus?|su|sua|seu|tua|tuo',
    String.raw`thanks?|danke?|merci|gracias|obrigad\w|grazie|dear|hi|hello|hallo|liebe|geehrte\w?|bonjour|hola|ola|ciao|gentile`,
    String.raw`regards|wishes|sincerely|gruss?en?|cordialement|saludos|saluti|mrs?|ms|team|subject|fwd|hosted|host`,
    String.raw`details?|detalles|detalhes|dettagli|informa\w+|summary|receipt|invoice|voucher|tickets?|billets?|bigliett\w|ingresso|bilhetes?|boletos?|eintrittskarte|(page|seite|pagina) \d|entradas?`,
    String.raw`add to|calendar|share|modify|change|download|print|menu|map|wallet|help|contact|welcome|rated|itinerary|trips?|upcoming|done|back|view|manage|directions|reviews?|address|privacy|terms|policy|policies|rules|cancel\w*|check.?(in|out)|total|price|order`,
    String.raw`adults?|party of|table for|\d ?x|\d+ (nights?|guests?|people|person\w*|rooms?)|(double|twin|single|king|queen|standard|deluxe) (room|bed|suite)`,
    String.raw`airbnb|expedia|agoda|vrbo|hostelworld|opentable|resy|thefork|quandoo|tock|sevenrooms|ticketmaster|eventbrite|eventim`,
    String.raw`getyourguide|viator|klook|tiqets|tripadvisor|bonvoy|honors|rewards|hotels|www|\w+\.com`,
  ].join('|')})\b|[:@€£$?#%]|\d{4}`,
);
const BOOKING_WORD =
  /\b(book|reserv|confirm|stay|table|room|night|welcom|see you|buchung|gebucht|aufenthalt|tisch|sejour|chambre|estancia|estadia|mesa|prenot|soggiorno|tavolo|esperamos|aspettiamo|attendons|thank|merci|gracias|grazie|obrigad|appointment|ticket|visit)/;
const PREPOSITION =
  /\b(at|with|choosing|restaurante?|ristorante|welcome to|visit to|im|in der|bei|beim|chez|au|a|choisi|en|elegir|no|na|em|escolher|presso|da|al|alla|scelto) (the |el |la |le |il |o |l')?|\ball'/g;
const NAME_WORD = String.raw`(?:St\.|[dl]'\p{Lu}|\p{Lu})[\p{L}\d'-]*`;
const NAME_PARTICLE =
  '(?:&|and|by|of|the|de|del|della|dei|des|di|du|da|das|do|dos|la|las|le|los|al|am|an|der|zum|zur|y) ';
const PROPER_NAME = new RegExp(`^${NAME_WORD}(?: (?:${NAME_PARTICLE}){0,2}${NAME_WORD})*`, 'u');
const GREETING_SUBJECT = /^(L'établissement|La struttura|El alojamiento|O alojamento|Die Unterkunft) /;
const GREETING_VERB =
  / (is expecting you|erwartet (sie|dich)|vous attend|te espera|ti aspetta|esta a sua espera|is confirmed)/;

function isCityOrCountry(text: string): boolean {
  return text
    .split(',')
    .map(toPhraseKey)
    .every(
      (key) =>
        getAirportNameTable()
          .get(key)
          ?.some(({ cityNameKeys }) => cityNameKeys.includes(key)) ?? getCountryTable().get(key),
    );
}

/** Removes the end of `Lyric Theatre, London` and of `United Center - Chicago, Illinois`. */
function removeCitySuffix(text: string): string {
  const suffix = /(?:,| [-·•](?=.*,)) ([^,]+)(,[^,]+)?$/.exec(text);
  return suffix && isCityOrCountry(suffix[1] ?? '') ? text.slice(0, suffix.index) : text;
}

function isName(text: string): boolean {
  const hasNameShape =
    /^(\S+ ){0,2}\p{Lu}/u.test(text) && /\p{L}{3}/u.test(text) && text.split(' ').length <= 11;
  return hasNameShape && !BOILERPLATE.test(foldText(text)) && !isLabelText(text) && !isCityOrCountry(text);
}

function findLabeledName(source: SourceText, rules: NameRules): NameCandidate | undefined {
  const labels = findPhrases(source.words, rules.labels);
  for (const rank of ['primary', 'secondary']) {
    for (const label of labels.filter(({ value }) => value === rank)) {
      const cell = findLabeledValue(source, label);
      // A label's value may go on with the address: `Lyric Theatre, 29 Shaftesbury Avenue`.
      const text = trimSymbols(removeCitySuffix(cell?.text.replace(/(,| -) [^,]*(, )?\d.*/, '') ?? ''));
      if (cell && isName(text)) return { text, line: cell.line, score: Infinity };
    }
  }
  return undefined;
}

/** Finds the name in sentences such as `your table at The Copper Pot is booked`. */
function findSentenceNames(source: SourceText, rules: NameRules, tokenMask: Uint8Array): NameCandidate[] {
  return [...source.folded.matchAll(PREPOSITION)].flatMap((match) => {
    const [matchedText, preposition = '', article = ''] = match;
    const span = createSpan(source, match.index, matchedText.length);
    if (/^(Chez|Da|Al|Au) /.test(source.text.slice(span.start, span.end))) return [];
    const hasCapitalArticle = /[A-Z]/.test(source.text.charAt(span.end - article.length));
    const start = hasCapitalArticle ? span.end - article.length : span.end;
    const tokenOffset = tokenMask.subarray(start, start + MAX_NAME_LENGTH).indexOf(1);
    const rest = source.text.slice(start, start + (tokenOffset < 0 ? MAX_NAME_LENGTH : tokenOffset));
    const text = PROPER_NAME.exec(rest)?.[0] ?? '';
    if (
      !isName(text) ||
      !BOOKING_WORD.test(getTextBefore(source, span) + matchedText + getTextAfter(source, span))
    )
      return [];
    // The other prepositions also introduce cities and people.
    const isBusiness =
      /^(at|bei|beim|im|chez|presso|choosing)$/.test(preposition) || rules.keywords.test(foldText(text));
    return [
      {
        text,
        line: span.line,
        score: isBusiness ? SCORES.inSentence : Number(text.includes(' ')) * SCORES.minimum,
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
  if (hasToken || text.length > MAX_NAME_LENGTH || /[a-z]{3}[.!,]$/.test(text)) return undefined;
  const parts = text
    .split(/ [-·•] /)
    .slice(0, /conf[ie]rm|book|reserv|buchung|prenot/i.test(text) ? undefined : 1);
  return [removeCitySuffix(text), ...parts]
    .map(trimSymbols)
    .find((part) => isName(part) && !text.endsWith(':'));
}

function findTitles(source: SourceText, addresses: Address[], tokenMask: Uint8Array): NameCandidate[] {
  const addressMask = createMask(
    source,
    addresses.flatMap(({ cells }) => cells),
  );
  const addressLines = new Set(addresses.map(({ cells }) => cells[0]?.line));
  const titles = listSentences(source).flatMap((cell) => {
    const caption = source.rows[cell.line]?.[cell.column - 1] ?? source.rows[cell.line - 1]?.[cell.column];
    const isFieldValue = caption && isLabelText(caption.text) && !BOILERPLATE.test(toPhraseKey(caption.text));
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
    if (rules.keywords.test(folded) && /.\p{Lu}|^\S+$/u.test(candidate.text))
      candidate.score += SCORES.keyword;
    if (source.folded.indexOf(folded) !== source.folded.lastIndexOf(folded))
      candidate.score += SCORES.repeated;
  }
  return candidates.filter(({ score }) => score >= SCORES.minimum).sort((a, b) => b.score - a.score)[0];
}
