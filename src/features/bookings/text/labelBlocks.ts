import { createLazyValue } from '../createLazyValue';
import { splitWords } from './foldText';

const MIN_BLOCK_LENGTH = 3;
const MAX_LABEL_LENGTH = 40;
const MAX_HEADER_LENGTH = 120;
const MIN_HEADER_CELL_COUNT = 2;
const LABEL_SUFFIX = /^(number|no\.?|code|reference|date|time|birth|issue|expiry|from|until)$/i;

const getLabelWords = createLazyValue(
  () =>
    new Set(
      splitWords(`
        accommodation address adults airline airport amount application arrival arrive arrives baggage birth
        boarding booked booking by cabin carrier category check checkin checkout children class closes code
        confirmation country date dates depart departs departure destination document duration email entries
        entry eta event expiration expires expiry first flight from full gate given group guest guests host
        hotel
        id in issue issued issuing last lead location mail meal name names nationality nights no number of
        on order origin
        out party passenger passengers passport people phone pin place plan pnr price property rate ref
        reference reservation restaurant room rooms row seat seats section seq sex size start status stay
        surname table telephone terminal ticket tickets time to total type until valid venue visa visit zone
        abflug abreise adresse ankunft anreise anschrift objekt bis buchungscode buchungsnummer datum flug
        flugnummer gast gäste
        gültig nach nächte passagier personen preis reservierungsnummer sitzplatz uhrzeit unterkunft von zimmer
        arrivée chambre client de du embarquement heure lieu n nom nuits numéro passager personnes porte
        siège vol
        asiento código dirección entrada fecha habitación hora huésped llegada localizador lugar noches nombre
        origen destino pasajero personas puerta reserva régimen salida tipo titular vuelo embarque
        assento chegada da data endereço horário hóspede local morada noites nome origem partida passageiro
        pessoas portão quarto saída voo
        arrivo camera codice di imbarco indirizzo luogo notti ora orario ospite ospiti partenza passeggero
        classe clase groupe grupo gruppe gruppo klasse sitz zona persone posto prenotazione struttura volo`),
    ),
);

/** Returns whether `text` is a field's caption without a value, such as `Booking code` or `Tarif:`. */
export function isLabelText(text: string): boolean {
  if (text.length > MAX_LABEL_LENGTH) return false;
  const words = splitWords(text);
  return words.length > 0 && (text.endsWith(':') || words.every((word) => getLabelWords().has(word)));
}

/** Returns whether `text` is a table's header row: no digits, and mostly the words of labels. */
export function isHeaderText(text: string): boolean {
  if (text.length > MAX_HEADER_LENGTH || /\d/.test(text)) return false;
  const words = splitWords(text);
  return words.filter((word) => getLabelWords().has(word)).length > words.length * 0.7;
}

/** Joins a header row whose labels wrap: `Issue  Expiry` above `Name  Date  Date`. */
export function joinWrappedHeaders(lines: string[]): string[] {
  const joinedLines: string[] = [];
  for (const line of lines) {
    const previousLine = joinedLines.at(-1) ?? '';
    const [prefixes, cells] = [previousLine.split('  '), line.split('  ')];
    const suffixCount = cells.filter((cell) => LABEL_SUFFIX.test(cell)).length;
    const isWrapped = suffixCount >= MIN_HEADER_CELL_COUNT && suffixCount === prefixes.length;
    if (isWrapped && isHeaderText(previousLine)) {
      const labels = cells.map((cell) => (LABEL_SUFFIX.test(cell) ? `${prefixes.shift()} ${cell}` : cell));
      joinedLines[joinedLines.length - 1] = labels.join('  ');
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Rewrites each block of labels that precedes the block of its values as `label: value` lines. */
export function pairLabelBlocks(lines: string[]): string[] {
  const isLabel = lines.map(isLabelText);
  const pairedLines: string[] = [];
  for (let start = 0; start < lines.length;) {
    let end = start + 1;
    while (isLabel[start] && isLabel[end]) end += 1;
    const labels = lines.slice(start, end);
    const valueCount = isLabel.slice(end, end + labels.length).filter((flag) => !flag).length;
    const isBlock = labels.length >= MIN_BLOCK_LENGTH && valueCount === labels.length;
    labels.forEach((label, index) => {
      pairedLines.push(isBlock ? `${label.replace(/ ?:$/, '')}: ${lines[end + index]}` : label);
    });
    start = isBlock ? end + labels.length : end;
  }
  return pairedLines;
}
