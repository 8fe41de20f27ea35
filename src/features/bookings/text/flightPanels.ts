import { splitWords } from './foldText';

type RowHalves = [left: string, right: string];

const MAX_ROW_LENGTH = 300;
const OUTBOUND_HEADING =
  /^(outbound|outward|going out|onward|depart(ing|ure)?|hinflug|hinreise|(vol )?aller|((vuelo|voo) de )?ida|(volo di )?andata)\b/;
const RETURN_HEADING =
  /^(inbound|return(ing)?|coming back|ruckflug|ruckreise|(vol )?retour|((vuelo|voo) de )?(vuelta|regress?o|volta)|(volo di )?ritorno)\b/;
const NUMBERED_HEADINGS = /^(flight|leg|flug|vol|vuelo|voo|volo) 1\b.*\|\1 2\b/;
const DEPARTURE_LABEL = /^(depart\w*|abflug|salida|partida|partenza)\b/;

function splitRow(line: string): RowHalves | undefined {
  const cells = line.length > MAX_ROW_LENGTH ? [line] : line.split('  ');
  if (cells.length % 2 === 1) return undefined;
  const middleIndex = cells.length / 2;
  return [cells.slice(0, middleIndex).join('  '), cells.slice(middleIndex).join('  ')];
}

/** Matches `Outbound  Return`, `Flight 1  Flight 2`, `Departs 06:25  Departs 09:55` and a reversed route. */
function describesTwoFlights(line: string): boolean {
  const [leftWords, rightWords] = splitRow(line)?.map(splitWords) ?? [];
  if (!leftWords || !rightWords) return false;
  const [left, right] = [leftWords.join(' '), rightWords.join(' ')];
  const isReversedRoute =
    left !== right && /^\D+$/.test(left) && leftWords.sort().join() === rightWords.sort().join();
  return (
    isReversedRoute ||
    NUMBERED_HEADINGS.test(`${left}|${right}`) ||
    (OUTBOUND_HEADING.test(left) && RETURN_HEADING.test(right)) ||
    (DEPARTURE_LABEL.test(left) && left.replace(/\d.*/, '') === right.replace(/\d.*/, ''))
  );
}

/** A row of two panels has digits in both halves or in neither, unlike a logo beside a booking code. */
function hasSimilarHalves(halves: RowHalves | undefined): boolean {
  return halves !== undefined && /\d/.test(halves[0]) === /\d/.test(halves[1]);
}

/** Rewrites two flights that are printed side by side as one flight below the other. */
export function stackFlightPanels(lines: string[]): string[] {
  const halves = lines.map(splitRow);
  const blocks: string[][] = [];
  for (let start = 0; start < lines.length;) {
    let end = start + 1;
    while (hasSimilarHalves(halves[start]) && halves[end]) end += 1;
    const hasTwoFlights = lines.slice(start, end).some(describesTwoFlights);
    // A single row that only one panel prints, such as the operating carrier, does not end the panels.
    while (hasTwoFlights && (halves[end] ?? halves[end + 1])) end += 1;
    const block = lines.slice(start, end);
    if (hasTwoFlights) {
      blocks.push(
        block.map((line) => splitRow(line)?.[0] ?? line),
        block.flatMap((line) => splitRow(line)?.[1] ?? []),
      );
    } else {
      blocks.push(block);
    }
    start = end;
  }
  return blocks.flat();
}
