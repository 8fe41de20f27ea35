import { normalizeSearchText } from '../../../utils/text';

/** Lower-cases `text` and strips accents without changing its length, so offsets stay valid. */
export function foldText(text: string): string {
  return text
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) => normalizeSearchText(letter).charAt(0))
    .toLowerCase();
}

/** Returns the folded words of `text`: `N° de réservation` gives `n`, `de`, `reservation`. */
export function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}
