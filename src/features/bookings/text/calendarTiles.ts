import { foldText } from './foldText';
import { MONTH_BY_NAME } from '../tokens/calendarNames';

/** A month's name, with an optional year and weekday. */
const MONTH = String.raw`(\p{L}{3,9}\.?(?: 20\d\d)?)(?:, \p{L}{2,3})?`;
/** Each pattern captures the gap before its first cell, and then one value per tile. */
const TILE_LAYOUTS = [
  {
    months: new RegExp(`(^| {2})${MONTH} {1,2}${MONTH}$`, 'u'),
    days: /(^| {2})(\d\d?) {1,2}(\d\d?)(?= {2}|$)/,
    // A line of the text beside the tiles may fall between their days and their months.
    lineOffsets: [-1, 1, -2, 2],
  },
  { months: new RegExp(`(^)${MONTH}(?= {2}|$)`, 'u'), days: /(^)(\d\d?)(?= {2}|$)/, lineOffsets: [-1, 1] },
];

function isMonth(text: string): boolean {
  return MONTH_BY_NAME.has(foldText(text).replace(/[^a-z]/g, ''));
}

/** Joins the date of each tile that prints its day above or below its month: `9  13`, `MAY  MAY`. */
export function joinCalendarTiles(lines: string[]): string[] {
  const joinedLines = [...lines];
  for (const { months, days, lineOffsets } of TILE_LAYOUTS) {
    joinedLines.forEach((line, index) => {
      const monthNames = months.exec(line)?.slice(2);
      if (!monthNames?.every(isMonth)) return;
      const offset = lineOffsets.find((lineOffset) => days.test(joinedLines[index + lineOffset] ?? ''));
      if (offset === undefined) return;
      const dayLine = joinedLines[index + offset] ?? '';
      const dayNumbers = days.exec(dayLine)?.slice(2) ?? [];
      const dates = dayNumbers.map((day, tileIndex) => `${day} ${monthNames[tileIndex]}`);
      joinedLines[index + offset] = dayLine.replace(days, (_, gap: string) => gap + dates.join('  '));
      joinedLines[index] = line.replace(months, '').trim();
    });
  }
  return joinedLines.filter(Boolean);
}
