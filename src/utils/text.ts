/** Matches the control characters that the server rejects: all but tab, line feed and carriage return. */
export const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]/;

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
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
    .trim();
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
