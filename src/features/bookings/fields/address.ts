import { findCellBelow, findLabeledValue, listSentences, trimSymbols } from './labeledValues';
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

const ENGLISH_STREET_TYPE = [
  'street|st|road|rd|avenue|ave|boulevard|blvd|lane|ln|drive|dr|way|place|pl|square|sq|close|court|terrace',
  'crescent|quay|gardens|highway|hwy|parkway|pkwy|row|hill|parade|walk|circle|wharf|mews|plaza|broadway',
].join('|');
const LEADING_STREET_TYPE = [
  'rue|avenue|av|avda|boulevard|blvd|bd|quai|place|chemin|route|allee|impasse|cours|promenade|platz',
  'calle|c(?=/)|carrer|carrera|carretera|ctra|avenida|avinguda|paseo|passeig|plaza|placa|rambla|ronda|gran via',
  'camino|rua|r(?=\\.)|praca|largo|travessa|estrada|rodovia|alameda|calcada|caminho|jalan|jl|soi',
  'via|viale|strada|contrada|localita|loc|riva|fondamenta|piazza|piazzale|corso|vicolo|lungomare|lungarno',
].join('|');

const NUMBERED_STREET = new RegExp(String.raw`\b\d+[a-z]?,? (?:[\w'.-]+ ){0,4}(${ENGLISH_STREET_TYPE})\b`);
const UNNUMBERED_STREET = /[a-z] (street|road|avenue|lane|drive|square|way|quay|parade)(,|$)/;
const UNNUMBERED_ADDRESS = /^(\p{Lu}[^,]{2,25}, ){3,5}[^,]+$/u;
const STREET_TYPE_FIRST = new RegExp(String.raw`(^\W*|\d[a-z]?,? |[,-] )(${LEADING_STREET_TYPE})[./ ]`);
const STREET_TYPE_SUFFIX =
  /(stras?se|str\.?|gasse|weg|platz|allee|damm|ufer|ring|markt|kai|straat|gracht|kade|plein|gade|gatan?|vej|utca) \d/;
const POSTAL_CODE = new RegExp(
  [
    String.raw`\b(\d{4,5}(-\d{3})?( [A-Z]{2})?|\d{3} \d\d|\d\d-\d{3}),? (- )?\p{Lu}\p{L}`,
    String.raw`(\p{L}{2},? (?!20[23]\d\b)|NSW )(\d{4,6}(-\d{3,4})?|\d{3}-\d{4})(,|$| \p{Lu})`,
    String.raw`\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b|\b\d{5}-\d{3}\b`,
  ].join('|'),
  'mu',
);
const CONTACT_DETAILS =
  /\b(tel\w{0,6}|phone|ph|fon|fax|t|e-?mail)\b([.:]{0,2} ?[+(\d]|[.:]$)|\+\d|\(\d{3}\) ?\d|\b\d{3}[-.]\d{3}[-.]\d{4}|\bwww\.|[\w.]+@|\b(get|show|view|see)( on)? (directions|map)/;
const CAPTION_PREFIX =
  /^(.{0,40}[ '](located at|address is|adresse (ist|lautet|est)|dirección es|(endereço|morada) é|indirizzo è)|location|address|\w*adresse|\w*anschrift|lage|dirección|endereço|morada|indirizzo) ?:? /i;
const NAME_PREFIX =
  /^[^\d,]{3,30} [^\d,()]{2,30}?(,| [-·•]) (?=\d{1,3},? \D|\d{4,5} [^,]+ (St|Ave|Blvd|Rd|Road|Dr|Way|Hwy|Pkwy)|\D{4,40} \d{1,3}\b|(Rua|Largo|Praça|Av|Via|Piazza|Calle|Plaza|Rue|Place)\b)/;
const OTHER_FIELD =
  /[:€£$]|\b(eur|usd|gbp|total|confirm\w*|booking|reserv\w*|number|ref|reference|id|order|itinerary|member|ending|nights?|nachte|nuits|noches|noites|notti|guests?|adult\w*|vat|minutes?|min|points|seats?|reihe|fila)\b|^(platz|place|row) \w{1,3}$/;
/** Marks the address of the guest or of the company that sent the confirmation. */
const OTHER_PARTY =
  /^(mr|mrs|ms|miss|herrn?|frau|m(?=\.)|mme|monsieur|madame|sra?|sig)\b|\b(ltda?|lda|sarl|limited|inc|llc|plc|gmbh|b\.v|s\.a|s\.l|sas|s\.?r\.?l|uc|registered|copyright|billing|bill to|rechnungsadresse|facturation|unsubscribe)\b|© ?\d{4}/;
const SALUTATION_LINE = /^(herrn?|frau|familie)$/;

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    address: `hotel|property|accommodation| address, adresse, anschrift, hoteladresse, dirección, endereço,
      morada, indirizzo`,
    location: 'location, where, getting there, lage, ubicación, localização, posizione',
  }),
);

/** Returns the offset at which a country that forms one of the separated parts of `text` ends. */
function findCountryEnd(text: string): number | undefined {
  const parts = [...text.matchAll(/(?:(?! - )[^,·•])+/g)];
  const country = parts.filter(([part]) => getCountryTable().get(toPhraseKey(part))).at(-1);
  return country && country.index + country[0].length;
}

/** Returns the text of `cell` without the phone number or the link that may follow an address. */
function readAddressText(cell: Cell): string {
  const text = cell.text.slice(0, CONTACT_DETAILS.exec(foldText(cell.text))?.index);
  const countryEnd = findCountryEnd(text) ?? text.length;
  return /\d/.test(text.slice(countryEnd)) ? text : text.slice(0, countryEnd);
}

function canHoldAddress(cell: Cell, tokenMask: Uint8Array): boolean {
  if (cell.text.length > MAX_LINE_LENGTH || tokenMask.subarray(cell.start, cell.end).includes(1))
    return false;
  return !OTHER_FIELD.test(foldText(readAddressText(cell))) && !OTHER_PARTY.test(foldText(cell.text));
}

function isLocality(cell: Cell | undefined): boolean {
  const text = cell?.text.slice(0, MAX_LINE_LENGTH) ?? '';
  return (POSTAL_CODE.test(text) || Boolean(findCountryEnd(text))) && !OTHER_FIELD.test(foldText(text));
}

function findNextCell(source: SourceText, cell: Cell): Cell | undefined {
  const cellBeside = source.rows[cell.line]?.[cell.column + 1];
  const cellBelow = findCellBelow(source, cell);
  // A right-aligned address continues in the last cell of the next row.
  const lastCellBelow = cellBeside ? undefined : source.rows[cell.line + 1]?.at(-1);
  return [cellBeside, cellBelow, lastCellBelow].find(isLocality) ?? cellBelow;
}

/** Appends the cells after `first` that hold a district, a postal code or a country. */
function readAddress(source: SourceText, first: Cell, tokenMask: Uint8Array): Address {
  const cells = [first];
  const lines = [trimSymbols(readAddressText(first))];
  let lineCount = 1;
  for (let cell = first; cells.length < MAX_LINE_COUNT && !findCountryEnd(cell.text);) {
    const next = findNextCell(source, cell);
    if (!next || /\p{L}{5}\.$/u.test(cell.text) || !canHoldAddress(next, tokenMask)) break;
    const text = trimSymbols(readAddressText(next));
    const hasPostalCode = POSTAL_CODE.test(text);
    if (hasPostalCode && POSTAL_CODE.test(lines.join('\n').replace(/^\d+/, ''))) break;
    cells.push(next);
    lines.push(text);
    const isContinuation = cell.text.endsWith(',') && lineCount === cells.length - 1;
    if (isContinuation || hasPostalCode || findCountryEnd(text)) lineCount = cells.length;
    else if (!text || text.split(' ').length > 3) break;
    cell = next;
  }
  return { text: lines.slice(0, lineCount).join(', '), cells: cells.slice(0, lineCount) };
}

function hasStreet(folded: string): boolean {
  return [NUMBERED_STREET, STREET_TYPE_FIRST, STREET_TYPE_SUFFIX].some((pattern) => pattern.test(folded));
}

function startsAddress(source: SourceText, cell: Cell): boolean {
  const text = readAddressText(cell);
  const folded = foldText(text);
  const hasLocality = /[,·•]| - /.test(text) && (POSTAL_CODE.test(text) || Boolean(findCountryEnd(text)));
  if (/\d/.test(text) && (hasLocality || hasStreet(folded))) return true;
  if (hasLocality && UNNUMBERED_ADDRESS.test(text)) return true;

  const textBelow = findCellBelow(source, cell)?.text.slice(0, MAX_LINE_LENGTH) ?? '';
  const hasLocalityBelow = POSTAL_CODE.test(textBelow) && !hasStreet(foldText(textBelow));
  const canBeStreet =
    hasStreet(folded) ||
    UNNUMBERED_STREET.test(folded) ||
    /^\D{4,30} (\d{1,3}[a-z]?|s\/n)$|^\d[\d-]{0,7} \D{4,40}$/.test(folded);
  return (
    canBeStreet && (hasLocality || hasLocalityBelow || (hasStreet(folded) && text.split(',').length > 2))
  );
}

/** Removes what precedes the street in `Hotel Adler · Dorfplatz 3 · 6370 Kitzbühel` or `Location Via Roma 1`. */
function removePrefix(cell: Cell): Cell {
  const prefix = CAPTION_PREFIX.exec(cell.text)?.[0] ?? NAME_PREFIX.exec(cell.text)?.[0] ?? '';
  if (STREET_TYPE_FIRST.test(foldText(prefix))) return cell;
  return { ...cell, start: cell.start + prefix.length, text: cell.text.slice(prefix.length) };
}

function belongsToOtherParty(source: SourceText, cell: Cell): boolean {
  const fold = (span?: Cell): string => foldText(span?.text.slice(0, MAX_LINE_LENGTH) ?? '');
  const [row, rowAbove, secondRowAbove] = [0, 1, 2].map((distance) => source.rows[cell.line - distance]);
  const neighbors = [row?.[cell.column], row?.[cell.column - 1] ?? rowAbove?.[0]];
  return (
    neighbors.some((span) => OTHER_PARTY.test(fold(span))) || SALUTATION_LINE.test(fold(secondRowAbove?.[0]))
  );
}

/** Returns the addresses that may be the property's, labelled ones first. `tokenMask` marks dates and times. */
export function findAddresses(source: SourceText, tokenMask: Uint8Array): Address[] {
  const labeledCells = findPhrases(source.words, getVocabulary()).flatMap((label) => {
    const cell = findLabeledValue(source, label);
    const isAddress =
      cell && (label.value === 'address' ? /[\d,]/.test(cell.text) : startsAddress(source, cell));
    return isAddress ? [cell] : [];
  });
  const unlabeledCells = listSentences(source)
    .map(removePrefix)
    .filter((cell) => canHoldAddress(cell, tokenMask) && startsAddress(source, cell))
    .filter((cell) => !belongsToOtherParty(source, cell));
  return [...labeledCells, ...unlabeledCells].map((cell) => readAddress(source, cell, tokenMask));
}
