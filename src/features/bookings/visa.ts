import { getCountryTable } from './airports/countries';
import { createLazyValue } from './createLazyValue';
import { readCode } from './fields/codes';
import { findLabeledValue } from './fields/labeledValues';
import { createVocabulary, findPhrases } from './text/phrases';
import {
  createMask,
  findCell,
  getTextAfter,
  getTextBefore,
  sortSpans,
  type SourceText,
} from './text/sourceText';
import { type DateToken, findDateRange, findDates } from './tokens/dates';
import { type DateOptions, getLocaleOrder, resolveDates } from './tokens/resolveDates';
import { assignRoles } from './tokens/roles';
import type { Visa } from './types';

/** Words beside a country that make it the holder's. */
const HOLDER_WORD =
  /\b(nationalit|citizen|passport|passeport|pasaporte|passaport|reisepass|birth|naissance|nacionalidad|nazionalita|cittadinanza|staatsangehorigkeit|residen|travel document)/;
const CONSULATE_LABEL = /\bissued (in|at)\b/;
const PASSPORT_WORD = /\b(passport|passeport|pasaporte|passaport[eo]|reisepass|travel document)\b/;
const VISA_WORD =
  /\b(e?visas?|visum|visado|visto|eta|esta|nzeta|auth?ori[sz]+a(tion|cion|cao|zione)|permit|entry clearance)\b/;
/** The issuer's ISO 3166-1 alpha-3 code, in the machine-readable zone or beside the sticker's number. */
const ISSUER_CODE = /^v[a-z<]([a-z<]{3})[a-z]*<|\b([a-z]{3}) {0,2}(\d{8,9})\b/gm;
const STICKER_NUMBER =
  /(?:^| {2}|\b(?:visa|visum|visado|visto|clearance) {1,2}(?:[a-z]{3} ?|[a-z]{1,2} )?)(\d{9})(?: {2}|$)/m;
const HEADING_LENGTH = 120;
const BLOCK_LENGTH = 150;

const getDateVocabulary = createLazyValue(() =>
  createVocabulary({
    issue: `issued, issue, issuance, grant, granted, approval, approved on, ausgestellt, ausstellungsdatum,
      am, délivré, délivrance, le on, expedido, expedición, emisión, emitido, emissão, rilasciato, rilascio`,
    validFrom: `valid|validity| from, start, starts, effective, not before, válido|válida desde, gültig ab,
      vom, von, từ ngày, du, à partir du|de, del, desde, dal, début de| validité|,
      inicio|inizio de|da|di| validade|validità|vigencia|`,
    validTo: `until, till, valid to|through|thru, expiry, expiration, expires, expire, end date,
      enter|entry|use|used|utilized by, before, must not arrive after, no|not later than, validity, validité,
      gültigkeit, vigencia, validez, validità, đến ngày, last date to arrive|enter, bis,
      ablaufdatum, läuft ab, expira, vence, caduca, scade, fino al, au,
      al, válido|válida| hasta, vencimiento, caducidad, fin de validité|vigencia|validez,
      expiración, até, validade, scadenza`,
    unrelated: `birth, dob, born, application|payment|arrival|print date, date of application|arrival,
      applied, submitted, printed,
      passport date-of| issue|issued|issuance|expiry|expiration|expires|valid-until, geburtsdatum,
      naissance, nacimiento, nascimento, nascita`,
  }),
);

const getNumberVocabulary = createLazyValue(() =>
  createVocabulary({
    visa: `visa|evisa|eta|esta|nzeta|permit|grant|authorization|authorisation|approval|sticker|vignette
      reference| number|no|nr|id|n,
      visumnummer, visanummer, visum nr, numéro|número|n|no de-referencia|de-référence|di-riferimento|
      de|de-la|de-l|du|do|da|del|di|dell| visa|evisa|e-visa|visado|visto|eta,
      numéro|n|no d-ave|d-autorisation, número|n|no de|da|di autorización|autorização|autorizzazione,
      visado|visto n|no|número`,
    document: `reference|ref|document|application|registration number|no|id, reference, visa, visum, visado,
      visto, antragsnummer, numéro|número|n de|da|do|di|della la| demande|solicitud|solicitação|domanda`,
    bare: 'number, no, nr, numéro, número, số',
    unrelated: `passport|control|phone|order|receipt|id|transaction|transaction-reference|travel-document
      number|no|nr,
      numéro|número|n|no de|do|di|del passeport|pasaporte|passaporte|passaporto|commande, pass|reisepass nr`,
  }),
);

const getHolderVocabulary = createLazyValue(() =>
  createVocabulary({
    holder: `nationality, citizenship, country|place of birth|citizenship|nationality|residence,
      passport country, nationalité, nacionalidad, nacionalidade, nazionalità, cittadinanza,
      staatsangehörigkeit`,
  }),
);

const getIssuerCodes = createLazyValue(() => {
  const pairs = `aut:AT bel:BE bgr:BG bra:BR can:CA che:CH chn:CN cze:CZ d<<:DE deu:DE dnk:DK esp:ES est:EE
  fin:FI
    fra:FR gbr:GB grc:GR hrv:HR hun:HU ind:IN irl:IE isl:IS ita:IT jpn:JP kor:KR ltu:LT lux:LU lva:LV mex:MX
    mlt:MT nld:NL nor:NO pol:PL prt:PT rou:RO rus:RU svk:SK svn:SI swe:SE tha:TH tur:TR usa:US zaf:ZA`;
  return new Map(pairs.split(/\s+/).map((pair) => [pair.slice(0, 3), pair.slice(4)]));
});

const ISSUER_NOUNS = 'visa|evisa|e-visa|eta|government|embassy|immigration';

/** Names of issuers that the country table lacks. */
const getIssuerNames = createLazyValue(() =>
  createVocabulary({
    AU: `australian ${ISSUER_NOUNS}`,
    BR: `brazilian ${ISSUER_NOUNS}`,
    CA: `canadian ${ISSUER_NOUNS}`,
    CN: `chinese ${ISSUER_NOUNS}`,
    EG: `egyptian ${ISSUER_NOUNS}`,
    ID: `indonesian ${ISSUER_NOUNS}`,
    IN: `indian ${ISSUER_NOUNS}`,
    KE: `kenyan ${ISSUER_NOUNS}`,
    TR: `turkish ${ISSUER_NOUNS}`,
    KR: 'k-eta',
    GB: 'home office, ukvi',
    US: `esta application|authorization|status, electronic system for travel authorization, homeland security,
      u s customs|department, cbp, vereinigten staaten`,
    MX: 'estados unidos mexicanos',
    KG: 'kyrgyz republic',
    LA: 'lao people|pdr',
    VN: 'viet nam',
    RU: 'russian federation',
    TH: `thai ${ISSUER_NOUNS}`,
    FR: 'république française',
    IT: 'repubblica italiana',
    PT: 'república portuguesa',
  }),
);

function findIssuer(source: SourceText): string | undefined {
  const printedCode = [...source.folded.matchAll(ISSUER_CODE)]
    .filter((match) => match[1] || match.index < HEADING_LENGTH)
    .map((match) => getIssuerCodes().get(match[1] ?? match[2] ?? ''))
    .find(Boolean);
  if (printedCode) return printedCode;

  const holderCells = findPhrases(source.words, getHolderVocabulary()).flatMap(
    (label) => findLabeledValue(source, label) ?? [],
  );
  const holderMask = createMask(source, holderCells);
  const countries = sortSpans([
    ...findPhrases(source.words, getIssuerNames()),
    ...findPhrases(source.words, getCountryTable()),
  ]);
  const holderCountries = countries.filter(
    (country) =>
      holderMask[country.start] ||
      HOLDER_WORD.test(getTextBefore(source, country)) ||
      /^ (passport|citizen\b)/.test(getTextAfter(source, country)),
  );
  const holderCodes = new Set(holderCountries.map(({ value }) => value));
  return countries.find(
    (country) => !holderCodes.has(country.value) && !CONSULATE_LABEL.test(getTextBefore(source, country)),
  )?.value;
}

function isInPassportBlock(source: SourceText, { start }: DateToken): boolean {
  const textBefore = source.folded.slice(Math.max(0, start - BLOCK_LENGTH), start);
  return PASSPORT_WORD.test(textBefore.split(VISA_WORD).at(-1) ?? '');
}

function areAligned(source: SourceText, first: DateToken, second: DateToken): boolean {
  return first.line === second.line || findCell(source, first)?.column === findCell(source, second)?.column;
}

function findValidity(source: SourceText, allDates: DateToken[]): (DateToken | undefined)[] {
  const dates = assignRoles(source, getDateVocabulary(), { dates: allDates, times: [] }).dates.filter(
    (date) => {
      const textBefore = getTextBefore(source, date).replace(/^.*\d\w* /, '');
      return date.role !== 'unrelated' && (!PASSPORT_WORD.test(textBefore) || VISA_WORD.test(textBefore));
    },
  );
  // A block about the passport has its own dates of issue and expiry, so the visa's block comes first.
  const rankedDates = [...dates].sort(
    (a, b) => Number(isInPassportBlock(source, a)) - Number(isInPassportBlock(source, b)),
  );
  const findByRole = (role: string): DateToken | undefined => rankedDates.find((date) => date.role === role);
  const start = findByRole('validFrom') ?? findByRole('issue');
  // Where the two blocks are side by side, the visa's dates share a row or a column.
  const alignedEnd = rankedDates.find(
    (date) => date.role === 'validTo' && start && areAligned(source, start, date),
  );
  return findDateRange(source, dates) ?? [start, alignedEnd ?? findByRole('validTo')];
}

function findNumber(source: SourceText, dates: DateToken[]): string | undefined {
  const labels = findPhrases(source.words, getNumberVocabulary());
  const tokenMask = createMask(source, dates);
  const findByRank = (rank: string): string | undefined =>
    labels
      .filter(
        (label) =>
          label.value === rank && (rank === 'visa' || !PASSPORT_WORD.test(getTextBefore(source, label))),
      )
      .map((label) => readCode(source, label, tokenMask))
      .find((code) => code && /\d/.test(code) && code.length > 5);
  const stickerNumber = STICKER_NUMBER.exec(source.folded.slice(0, HEADING_LENGTH))?.[1];
  return findByRank('visa') ?? stickerNumber ?? findByRank('document') ?? findByRank('bare');
}

export function readVisa(source: SourceText, options: DateOptions): Visa | null {
  const dates = findDates(source, options.referenceDate);
  const country = findIssuer(source);
  // The issuer prints the dates in its own order, whatever the holder's device uses.
  const dateOrder = country
    ? getLocaleOrder(`und-${country}`)
    : (options.dateOrder ?? getLocaleOrder(options.locale));
  const [validFrom, validTo] = resolveDates(findValidity(source, dates), dates, { ...options, dateOrder });
  const number = findNumber(source, dates);
  if (!validTo && !(VISA_WORD.test(source.folded) && (validFrom || number))) return null;
  const isReversed = validFrom && validTo && validTo < validFrom;
  return isReversed ? { country, number } : { country, validFrom, validTo, number };
}
