import { splitWords } from './foldText';

type RowHalves = [left: string, right: string];

const MAX_ROW_LENGTH = 300;
const OUTBOUND_HEADING =
  /^(outbound|outward|going out|onward|depart(ing|ure)?|hinflug|hinreise|(vol )?aller|((vuelo|voo) de )?ida|(volo di )?andata)\b/;
const RETURN_HEADING =
  /^(inbound|return(ing)?|coming back|ruckflug|ruckreise|(vol )?retour|((vuelo|voo) de )?(vuelta|regress?o|volta)|(volo di )?ritorno)\b/;
const DEPARTURE_LABEL = /^(depart\w*|abflug|salida|partida|partenza)\b/;

function splitRow(line: string): RowHalves | undefined {
  const cells = line.length > MAX_ROW_LENGTH ? [line] : line.split('  ');
  if (cells.length % 2 === 1) return undefined;
  const middleIndex = cells.length / 2;
  return [cells.slice(0, middleIndex).join('  '), cells.slice(middleIndex).join('  ')];
}

/** Matches `Outbound  Return`, `Departs 06:25  Departs 09:55` and `Dublin - Faro  Faro - Dublin`. */
function describesTwoFlights(line: string): boolean {
  const [leftWords, rightWords] = splitRow(line)?.map(splitWords) ?? [];
  if (!leftWords || !rightWords) return false;
  const [left, right] = [leftWords.join(' '), rightWords.join(' ')];
  const isReversedRoute =
    left !== right && /^\D+$/.test(left) && leftWords.sort().join() === rightWords.sort().join();
  return (
    isReversedRoute ||
    (OUTBOUND_HEADING.test(left) && RETURN_HEADING.test(right)) ||
    (DEPARTURE_LABEL.test(left) && left.replace(/\d.*/, '') === right.replace(/\d.*/, ''))
  );
}

/** Rewrites two flights that are printed side by side as one flight below the other. */
export function stackFlightPanels(lines: string[]): string[] {
  const halves = lines.map(splitRow);
  const blocks: string[][] = [];
  for (let start = 0; start < lines.length;) {
    let end = start + 1;
    while (halves[start] && halves[end]) end += 1;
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
