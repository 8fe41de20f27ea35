import type { DateToken } from './dates';
import type { TimeToken } from './times';
import { isHeaderText, isLabelText } from '../text/labelBlocks';
import { findPhrases, type PhraseMatch, type PhraseTable } from '../text/phrases';
import {
  findCell,
  getTextAfter,
  getTextBefore,
  getTextBetween,
  removeOverlaps,
  sortSpans,
  type SourceText,
  type Span,
} from '../text/sourceText';

/** Labels of dates and times that belong to the purchase, the customer or the terms. */
export const UNRELATED_LABELS = `issued,
  issue|booking|order|purchase|payment|invoice|transaction|print|birth date, printed, sent, dob, born,
  date of issue|booking|purchase|birth,
  booked|reserved|purchased|ordered|paid|created|made|confirmed|charged on, payment, paid, zahlung,
  bestellt, paiement, pago, pagamento, confirmation date, updated, generated, due, expires, expiry,
  expiration, cancel, cancelled, canceled, cancellation, cancellations, refund, refundable,
  book|pay by|before, offer|sale ends, before|prior-to arrival|check-in|departure, gebucht, buchungsdatum,
  tag|datum der buchung|bestellung, comprado dia|em|el,
  bestelldatum, kaufdatum, rechnungsdatum, ausstellungsdatum, ausgestellt, geburtsdatum,
  buchung|bestellung|buchungsbestätigung|reservierungsbestätigung vom, stornierbar, stornierung, stornieren,
  émis, réservé|payé|acheté|effectuée|commandé le, date d-émission|d-achat, annulation, annuler, annulable,
  date de la| réservation|commande|naissance, commande du, emitido, fecha de la| compra|emisión|nacimiento,
  cancelación, cancelar, reservado|realizada el|em, data da|de compra|emissão|nascimento, cancelamento,
  emesso, prenotato|effettuata|acquistato il, data di|d| emissione|acquisto|nascita|ordine, cancellazione,
  cancellare, fällig, anzahlung, restzahlung, acompte, solde, deposit, caparra, transaction, transazione`;

export type WithRole<Token, Role> = Token & { role?: Role | 'unrelated' };
type Label<Role> = PhraseMatch<Role | 'unrelated'>;
type Value<Role> = WithRole<DateToken | TimeToken, Role>;

export interface LabeledTokens<Role> {
  labels: Label<Role>[];
  dates: WithRole<DateToken, Role>[];
  times: WithRole<TimeToken, Role>[];
}

/** Consecutive labels, and the values between them and the next label. */
interface LabelGroup<Role> {
  labels: Label<Role>[];
  values: Value<Role>[];
}

const MAX_GAP_LENGTH = 45;
const MAX_TABLE_LINES = 4;
const CLAUSE = /^( [a-z']+){2,12} ?$/;
const SENTENCE_END = /[a-z]{4}[.!?]\s/;

function isCaption(source: SourceText, label: Span): boolean {
  const restOfLine = getTextAfter(source, label);
  const hasInlineValue = /: \w/.test(restOfLine);
  return (!hasInlineValue && /^[^\d.]{0,12}$/.test(restOfLine)) || isHeaderText(restOfLine);
}

/** Returns the labels that head columns: those of the last line, or those stacked one per line. */
function getHeader<Role>(source: SourceText, labels: Label<Role>[]): Label<Role>[] {
  const header: Label<Role>[] = [];
  let next: Label<Role> | undefined;
  for (const label of [...labels].reverse()) {
    const gap = next ? getTextBetween(source, label, next) : '';
    if (SENTENCE_END.test(gap) || (gap.includes('\n') && /\w/.test(gap) && !isLabelText(gap))) break;
    // A bilingual caption such as `DU / FROM` heads one column.
    if (label.value !== next?.value) header.push(label);
    next = label;
  }
  return header.reverse();
}

/** Pairs the header's labels with the values below them. Returns false when the group is no table. */
function assignColumnRoles<Role>(source: SourceText, { labels, values }: LabelGroup<Role>): boolean {
  const header = getHeader(source, labels);
  const [previous, last] = header.slice(-2);
  if (!previous || !last) return false;
  // `Check-in / Check-out: 15:00 / 11:00` is a table on one line.
  const isInline = values[0]?.line === last.line;
  if (isInline && /[\w\n]/.test(getTextBetween(source, previous, last))) return false;
  const lastLine = isInline ? last.line : last.line + header.length + MAX_TABLE_LINES;
  let isTable = false;
  for (const kind of ['date', 'time']) {
    const valuesBelow = values.filter((value) => value.kind === kind && value.line <= lastLine);
    const firstRow = valuesBelow.filter(({ line }) => line === valuesBelow[0]?.line);
    const cells = firstRow.length > 1 ? firstRow : valuesBelow;
    const columns =
      cells.length < header.length && !isInline
        ? header.filter(({ value }) => value !== 'unrelated')
        : header;
    if (cells.length < columns.length || columns.length === 0) continue;
    cells.forEach((cell, index) => (cell.role = columns[index]?.value));
    isTable = true;
  }
  return isTable || (!isInline && previous.line === last.line);
}

/** Gives the last label's role to the first date and the first time on the line of its value. */
function assignLabelRole<Role>(source: SourceText, { labels, values }: LabelGroup<Role>): void {
  const [label, first] = [labels.at(-1), values[0]];
  if (!label || !first) return;
  const gap = getTextBetween(source, label, first);
  if (gap.length > MAX_GAP_LENGTH || SENTENCE_END.test(gap)) return;
  if (first.line > label.line) {
    const startsLine = getTextBefore(source, first).length <= MAX_GAP_LENGTH / 2;
    if (!isCaption(source, label) || !startsLine || first.line > label.line + 1) return;
  }
  // In `cancel free of charge until the day of arrival, 18:00`, the first label decides.
  const previous = labels.at(-2);
  const isInTerms = previous?.value === 'unrelated' && CLAUSE.test(getTextBetween(source, previous, label));
  first.role = isInTerms ? 'unrelated' : label.value;
  const second = values.find((value) => value.kind !== first.kind);
  if (second?.line === first.line && second.start - first.end <= MAX_GAP_LENGTH) second.role = first.role;
}

/** Gives a value the role of the label above it, where column gaps align both rows cell by cell. */
function assignAlignedRoles<Role>(source: SourceText, labels: Label<Role>[], values: Value<Role>[]): void {
  const labelByCell = new Map(labels.map((label) => [findCell(source, label), label]));
  const valueLines = new Set(values.map(({ line }) => line));
  for (const value of values) {
    const cell = findCell(source, value);
    const row = source.rows[value.line] ?? [];
    if (!cell || row.length < 2 || labelByCell.has(cell)) continue;
    for (let line = value.line - 1; line >= value.line - MAX_TABLE_LINES; line -= 1) {
      const header = source.rows[line];
      if (header?.length !== row.length) break;
      const label = labelByCell.get(header[cell.column]);
      if (!label) continue;
      if (!valueLines.has(line)) value.role = label.value;
      break;
    }
  }
}

/** Gives a value the role of the label that completes its cell, as in `3:00 PM check-in`. */
function assignTrailingRoles<Role>(source: SourceText, labels: Label<Role>[], values: Value<Role>[]): void {
  const labelByStart = new Map(labels.map((label) => [label.start, label]));
  for (const value of values) {
    const [label, cell] = [labelByStart.get(value.end + 1), findCell(source, value)];
    if (cell?.start === value.start && cell.end === label?.end) value.role = label.value;
  }
}

function groupByLabel<Role>(source: SourceText, tokens: (Label<Role> | Value<Role>)[]): LabelGroup<Role>[] {
  const groups: LabelGroup<Role>[] = [];
  tokens.forEach((token, index) => {
    const group = groups.at(-1);
    // A label's word in a table's row, as in `Departing NCL, Newcastle Airport`, does not end the table.
    const isInRow = group?.values.at(-1)?.line === token.line && tokens[index + 1]?.line !== token.line;
    if ('kind' in token) group?.values.push(token);
    else if (group?.values.length === 0) group.labels.push(token);
    else if (!isInRow || isCaption(source, token)) groups.push({ labels: [token], values: [] });
  });
  return groups;
}

/** Finds the labels of `vocabulary`, and sets the `role` of each date and time that one describes. */
export function assignRoles<Role>(
  source: SourceText,
  vocabulary: PhraseTable<Role | 'unrelated'>,
  { dates, times }: { dates: DateToken[]; times: TimeToken[] },
): LabeledTokens<Role> {
  const labels = removeOverlaps(source, findPhrases(source.words, vocabulary), [...dates, ...times]);

  for (const group of groupByLabel<Role>(source, sortSpans([...labels, ...dates, ...times]))) {
    if (!assignColumnRoles(source, group)) assignLabelRole(source, group);
  }
  assignAlignedRoles<Role>(source, labels, [...dates, ...times]);
  assignTrailingRoles<Role>(source, labels, [...dates, ...times]);
  return { labels, dates, times };
}
