/** Matches the control characters that the server rejects: all but tab, line feed and carriage return. */
export const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = { ß: 's', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ð: 'd' };

const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

/** A right-to-left name is wrapped in left-to-right marks, so that it does not reorder the text around it. */
export function getFirstName(displayName: string): string {
  const firstName = displayName.trim().split(/\s+/)[0] ?? displayName;
  return RIGHT_TO_LEFT_PATTERN.test(firstName) ? `\u200e${firstName}\u200e` : firstName;
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function getInitial(displayName: string): string {
  return ([...displayName.trim()][0] ?? '').toUpperCase();
}

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes letter case and accents, so that "sao" matches "São". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[øłđðıß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .trim();
}

type OptionalText = string | false | null | undefined;

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty lines with line feeds. */
export function joinLines(...lines: OptionalText[]): string {
  return lines.filter(Boolean).join('\n');
}
