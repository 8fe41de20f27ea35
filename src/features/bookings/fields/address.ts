import { findCellBelow, findLabeledValue, trimSymbols } from './labeledValues';
import { getCountryTable } from '../airports/countries';
import { createLazyValue } from '../createLazyValue';
import { foldText } from '../text/foldText';
import { createVocabulary, findPhrases, toPhraseKey } from '../text/phrases';
import type { Cell, SourceText } from '../text/sourceText';

export interface Address {
  text: string;
  cells: Cell[];
}

const MAX_LINE_COUNT = 4;
const MAX_LINE_LENGTH = 160;

const STREET_TYPE_AFTER_NAME =
  /\b\d+[a-z]?,? (?:[\w'.-]+ ){1,4}(street|st|road|rd|avenue|ave|boulevard|blvd|lane|ln|drive|dr|way|place|pl|square|sq|close|court|terrace|crescent|quay|gardens|highway|hwy|parkway|pkwy|row|hill|parade|walk|circle|wharf|mews|plaza|bridge)\b|\b\d+ broadway/;
const STREET_TYPE_BEFORE_NAME =
  /(^\W*|\d[a-z]?,? |, )(rue|avenue|av|avda|boulevard|bd|quai|place|chemin|route|allee|impasse|cours|calle|c(?=\/)|carrer|carrera|avenida|avinguda|paseo|passeig|plaza|placa|rambla|gran via|camino|rua|r(?=\.)|praca|largo|travessa|estrada|alameda|calcada|platz|via|viale|strada|contrada|localita|loc|riva|fondamenta|carretera|ctra|ronda|blvd|rodovia|piazza|piazzale|corso|vicolo|lungomare|lungarno|jalan|jl|soi)[./ ]/;
const STREET_TYPE_AS_SUFFIX =
  /(stras?se|str\.?|gasse|weg|platz|allee|damm|ufer|ring|markt|kai|straat|gracht|kade|plein|gade|gatan?|vej|utca) \d/;
const POSTAL_CODE =
  /\b\d{4,5}(-\d{3})?( [A-Z]{2})?,? (- )?\p{Lu}\p{L}|\p{L}{2},? (?!20[23]\d\b)\d{4,6}(-\d{3,4})?(,|$| \p{Lu})|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b|\b\d{3}-\d{4}\b(?<![-) \d]{2}\d{3}-\d{4})|\b\d{3} \d\d \p{Lu}|\b\d{5}-\d{3}\b/u;
const CONTACT_DETAILS =
  /\b(tel\w{0,6}|phone|ph|fon|fax|t|e-?mail)\b[.:]{0,2} ?[+(\d]|\+\d|\(\d{3}\) ?\d|\b\d{3}[-.]\d{3}[-.]\d{4}|\bwww\.|[\w.]+@|\b(get|show|view|see)( on)? (directions|map)/;
const CAPTION_LEAD_IN = /^(location|address|adresse|lage|dirección|endereço|morada|indirizzo) /i;
const NAME_LEAD_IN = /^[^\d,]{3,30} [^\d,]{2,30}?(,| [-·•]) (?=\d{1,3},? \D|\D{4,40} \d{1,3}\b)/;
const OTHER_FIELD =
  /[:€£$]|\b(eur|usd|gbp|total|confirm\w*|booking|reserv\w*|number|ref|reference|order|itinerary|member|ending|nights?|guests?|adults?|minutes?|min|points)\b/;
/** Marks the address of the guest or of the company that sent the confirmation. */
const OTHER_PARTY =
  /^(mr|mrs|ms|miss|herrn?|frau|mme|monsieur|madame|sra?|sig)\b|\b(ltd|limited|inc|llc|plc|gmbh|b\.v|s\.a|s\.l|sas|s\.?r\.?l|uc|registered|copyright|billing|bill to|rechnungsadresse|facturation|unsubscribe)\b|© ?\d{4}/;

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    address: `hotel|property|accommodation| address, adresse, anschrift, hoteladresse, dirección, endereço, morada,
      indirizzo`,
    location: 'location, where, getting there, lage, ubicación, localização, posizione',
  }),
);

function endsWithCountry(text: string): boolean {
  return Boolean(getCountryTable().get(toPhraseKey(text.split(/,| - /).at(-1) ?? '')));
}

function readAddressText({ text }: Cell): string {
  return text.slice(0, CONTACT_DETAILS.exec(foldText(text))?.index);
}

function canHoldAddress(cell: Cell, tokenMask: Uint8Array): boolean {
  if (cell.text.length > MAX_LINE_LENGTH || tokenMask.subarray(cell.start, cell.end).includes(1))
    return false;
  return !OTHER_FIELD.test(foldText(readAddressText(cell)));
}

/** Appends the lines below `first` that hold a district, a postal code or a country. */
function readAddress(source: SourceText, first: Cell, tokenMask: Uint8Array): Address {
  const cells = [first];
  let lineCount = 1;
  for (let cell = first; cells.length < MAX_LINE_COUNT && !endsWithCountry(cell.text);) {
    const next = findCellBelow(source, cell);
    if (!next || !canHoldAddress(next, tokenMask)) break;
    const text = trimSymbols(readAddressText(next));
    cells.push(next);
    if (cell.text.endsWith(',') || POSTAL_CODE.test(text) || endsWithCountry(text)) lineCount = cells.length;
    else if (!text || text.split(' ').length > 3) break;
    cell = next;
  }
  const addressCells = cells.slice(0, lineCount);
  return {
    text: addressCells.map((cell) => trimSymbols(readAddressText(cell))).join(', '),
    cells: addressCells,
  };
}

function startsAddress(source: SourceText, cell: Cell): boolean {
  const text = readAddressText(cell);
  const folded = foldText(text);
  const hasPostalCodeBelow = POSTAL_CODE.test(
    findCellBelow(source, cell)?.text.slice(0, MAX_LINE_LENGTH) ?? '',
  );
  if (STREET_TYPE_BEFORE_NAME.test(folded)) return /\d/.test(text) || hasPostalCodeBelow;
  if (STREET_TYPE_AFTER_NAME.test(folded) || STREET_TYPE_AS_SUFFIX.test(folded)) return true;
  if (/^\D{4,30} \d{1,3}[a-z]?$/.test(folded)) return hasPostalCodeBelow;
  return /[,·•]| - /.test(text) && /\d/.test(text) && (POSTAL_CODE.test(text) || endsWithCountry(text));
}

/** Removes what precedes the street in `Hotel Adler · Dorfplatz 3 · 6370 Kitzbühel` or `Location Via Roma 1`. */
function removeLeadIn(cell: Cell): Cell {
  const leadIn = CAPTION_LEAD_IN.exec(cell.text)?.[0] ?? NAME_LEAD_IN.exec(cell.text)?.[0] ?? '';
  if (STREET_TYPE_BEFORE_NAME.test(foldText(leadIn))) return cell;
  return { ...cell, start: cell.start + leadIn.length, text: cell.text.slice(leadIn.length) };
}

function belongsToOtherParty(source: SourceText, cell: Cell): boolean {
  const fold = (span?: Cell): string =>
    span ? source.folded.slice(span.start, span.end).slice(0, MAX_LINE_LENGTH) : '';
  const [row, rowAbove, secondRowAbove] = [0, 1, 2].map((distance) => source.rows[cell.line - distance]);
  const neighbors = [row?.[cell.column], row?.[cell.column - 1] ?? rowAbove?.[0]];
  return (
    neighbors.some((span) => OTHER_PARTY.test(fold(span))) ||
    /^(herrn?|frau|familie)$/.test(fold(secondRowAbove?.[0]))
  );
}

/** Returns the addresses that may be the property's, labelled ones first. `tokenMask` marks dates and times. */
export function findAddresses(source: SourceText, tokenMask: Uint8Array): Address[] {
  const labeledCells = findPhrases(source.words, getVocabulary()).flatMap((label) => {
    const cell = findLabeledValue(source, label);
    return cell && (label.value === 'address' ? /[\d,]/.test(cell.text) : startsAddress(source, cell))
      ? [cell]
      : [];
  });
  const unlabeledCells = source.rows
    .flat()
    .map(removeLeadIn)
    .filter((cell) => canHoldAddress(cell, tokenMask) && startsAddress(source, cell))
    .filter((cell) => !belongsToOtherParty(source, cell));
  return [...labeledCells, ...unlabeledCells].map((cell) => readAddress(source, cell, tokenMask));
}
