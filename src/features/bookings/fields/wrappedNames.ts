import { canBeName } from './nameShape';
import { foldText } from '../text/foldText';

/** A shorter line ends before the edge of a phone's screen. */
const MIN_WRAPPED_LENGTH = 16;
const MIN_FULL_LINE_LENGTH = 24;
const TRAILING_CONNECTOR =
  / (&|and|at|by|in|near|of|on|the|with|am|und|mit|de|del|della|di|du|da|do|con|com|avec)$/;
const LEADING_CONNECTOR = /^(& |\p{Ll})/u;
const GENERIC_SUFFIX =
  /^((&|and|hotel|resort|spa|suites|apartments|residences|villas|bar|grill|day|guided|walking|trip|tour)( |$))+$/;
const TITLE_CASE = /^(\p{Lu}[\p{L}'-]+( |$))+$/u;

/**
 * Returns whether `nextLine` is the remainder of the name that starts with `firstLine`.
 * `keywords` matches the folded words of business names, and `precedesAddress` describes `nextLine`.
 */
export function continuesName(
  firstLine: string,
  nextLine: string,
  { keywords, precedesAddress }: { keywords: RegExp; precedesAddress: boolean },
): boolean {
  if (firstLine.length < MIN_WRAPPED_LENGTH || /[\d,.·•]| - /.test(nextLine)) return false;
  if (!nextLine || !canBeName(`${firstLine} ${nextLine}`)) return false;
  if (TRAILING_CONNECTOR.test(firstLine) || LEADING_CONNECTOR.test(nextLine)) return true;

  const [foldedFirstLine, foldedNextLine] = [foldText(firstLine), foldText(nextLine)];
  if (GENERIC_SUFFIX.test(foldedNextLine)) return !foldedFirstLine.includes(foldedNextLine);
  const isFullLine = firstLine.length >= Math.max(MIN_FULL_LINE_LENGTH, nextLine.length);
  const isNamePart = TITLE_CASE.test(nextLine) && canBeName(nextLine);
  return isFullLine && precedesAddress && keywords.test(foldedFirstLine) && isNamePart;
}
