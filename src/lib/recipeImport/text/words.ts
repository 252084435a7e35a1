// Word matching that ignores case, accents and punctuation.
import { MAX_NAME_LENGTH } from '../../limits';
import { normalizeSearchText } from '../../search';

/** "Pâte (à pain)" becomes "pate a pain". */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/**
 * Builds a pattern for the output of `normalizeWords`. Each list holds alternatives separated by
 * "|"; by convention there is one list for each language.
 */
export function createWordPattern(...wordLists: string[]): RegExp {
  return new RegExp(`\\b(?:${wordLists.join('|')})\\b`);
}

export function findWord(text: string, pattern: RegExp): string | undefined {
  return pattern.exec(normalizeWords(text))?.[0];
}

export function hasWord(text: string, pattern: RegExp): boolean {
  return pattern.test(normalizeWords(text));
}

export function startsWithWord(text: string, pattern: RegExp): boolean {
  return normalizeWords(text).search(pattern) === 0;
}

export function countWords(text: string): number {
  return text.split(' ').filter(Boolean).length;
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function removeParentheses(text: string): string {
  return text.replace(/ ?\([^()]*\)/g, '');
}

/** Fits `text` to MAX_NAME_LENGTH and starts it with a capital. Text in capitals is lowercased. */
export function formatName(text: string): string {
  const name = text === text.toUpperCase() && /\p{L}{4}/u.test(text) ? text.toLowerCase() : text;
  return (name.charAt(0).toUpperCase() + name.slice(1))
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}
