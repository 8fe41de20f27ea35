/** Plain-text mail wraps its paragraphs at about 72 characters. */
const FULL_LINE = /^(?=.{60,80}$)(?!.* {2})(\S+ ){8,}\S*[\p{L}\d,]$/u;
const MAX_WRAPPED_LENGTH = 80;
const MIN_FULL_LINE_COUNT = 4;

/** Rejoins the sentences of a hard-wrapped text, whose fragments would otherwise read as table rows. */
export function joinWrappedLines(lines: string[]): string[] {
  const isFull = lines.map((line) => FULL_LINE.test(line) && !line.includes(': '));
  const hasLongSentence = lines.some((line) => line.length > MAX_WRAPPED_LENGTH && !/ {2}|: /.test(line));
  if (hasLongSentence || isFull.filter(Boolean).length < MIN_FULL_LINE_COUNT) return lines;

  const joinedLines: string[] = [];
  let fragments: string[] = [];
  lines.forEach((line, index) => {
    fragments.push(line);
    if (isFull[index]) return;
    // Full lines that no sentence end follows are long rows.
    for (const text of /[.!?]$/.test(line) ? [fragments.join(' ')] : fragments) joinedLines.push(text);
    fragments = [];
  });
  return [...joinedLines, ...fragments];
}
