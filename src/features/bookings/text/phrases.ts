import { splitWords } from './foldText';
import type { Span, Word } from './sourceText';

/** Maps each phrase to its value, and each proper prefix of a phrase to null. */
export type PhraseTable<Value> = Map<string, Value | null>;

export interface PhraseMatch<Value> extends Span {
  value: Value;
}

export function toPhraseKey(phrase: string): string {
  return splitWords(phrase).join(' ');
}

/**
 * Expands a comma-separated list into phrase keys. `|` separates the alternatives of one word, and an
 * empty alternative makes the word optional: `booking code|number|` gives three phrases.
 */
export function expandPhrases(list: string): string[] {
  return list.split(',').flatMap((entry) => {
    let phrases = [''];
    for (const word of entry.trim().split(/\s+/)) {
      phrases = phrases.flatMap((prefix) => word.split('|').map((option) => `${prefix} ${option}`));
    }
    return phrases.map(toPhraseKey);
  });
}

export function createPhraseTable<Value>(entries: Iterable<readonly [string, Value]>): PhraseTable<Value> {
  const table: PhraseTable<Value> = new Map();
  for (const [key, value] of entries) {
    table.set(key, value);
    for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
      const prefix = key.slice(0, end);
      if (!table.has(prefix)) table.set(prefix, null);
    }
  }
  return table;
}

/** Builds a table from one `expandPhrases` list per role. A later role wins a shared phrase. */
export function createVocabulary<Role extends string>(lists: Record<Role, string>): PhraseTable<Role> {
  const roles = Object.keys(lists) as Role[];
  return createPhraseTable(roles.flatMap((role) => expandPhrases(lists[role]).map((key) => [key, role])));
}

/** Finds the longest phrase at each word. Matches neither overlap nor cross a cell boundary. */
export function findPhrases<Value>(words: Word[], table: PhraseTable<Value>): PhraseMatch<Value>[] {
  const matches: PhraseMatch<Value>[] = [];
  words.forEach((first, firstIndex) => {
    if (first.start < (matches.at(-1)?.end ?? 0)) return;
    let longestMatch: PhraseMatch<Value> | undefined;
    let key = '';
    for (let index = firstIndex; ; index += 1) {
      const word = words[index];
      if (word?.cell !== first.cell) break;
      key = key ? `${key} ${word.key}` : word.key;
      const value = table.get(key);
      if (value === undefined) break;
      if (value !== null) longestMatch = { start: first.start, end: word.end, line: first.line, value };
    }
    if (longestMatch) matches.push(longestMatch);
  });
  return matches;
}
