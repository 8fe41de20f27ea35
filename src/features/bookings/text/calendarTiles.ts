import { foldText } from './foldText';
import { MONTH_BY_NAME } from '../tokens/calendarNames';

const DAY_PAIR = /(^| {2})(\d\d?) {1,2}(\d\d?)(?= {2}|$)/;
const WORD_PAIR = /(?:^| {2})(\p{L}{3,9})\.?((?: 20\d\d)?) {1,2}(\p{L}{3,9})\.?((?: 20\d\d)?)$/u;

/** Joins the dates of two adjacent tiles that print each day above or below its month: `9  13`, `MAY  MAY`. */
export function joinCalendarTiles(lines: string[]): string[] {
  const joinedLines = [...lines];
  lines.forEach((line, index) => {
    const [monthCells, firstMonth = '', firstYear, secondMonth = '', secondYear] = WORD_PAIR.exec(line) ?? [];
    if (!monthCells || ![firstMonth, secondMonth].every((name) => MONTH_BY_NAME.has(foldText(name)))) return;
    const dayIndex = [index - 1, index + 1].find((neighbor) => DAY_PAIR.test(lines[neighbor] ?? ''));
    if (dayIndex === undefined) return;
    const dates = `$1$2 ${firstMonth}${firstYear}  $3 ${secondMonth}${secondYear}`;
    joinedLines[dayIndex] = (lines[dayIndex] ?? '').replace(DAY_PAIR, dates);
    joinedLines[index] = line.slice(0, -monthCells.length);
  });
  return joinedLines.filter(Boolean);
}
