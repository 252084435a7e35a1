import { MAX_TEXT_LENGTH } from '../limits';

/** Prefers to end at a line break, and never ends inside a surrogate pair. */
const NOTE_TEXT = new RegExp(
  `[^]{1,${MAX_TEXT_LENGTH}}(?=\\n|$)|[^]{1,${MAX_TEXT_LENGTH}}(?![\\uDC00-\\uDFFF])`,
  'g',
);

/** Splits `text` into as many notes as its length needs. */
export function splitNoteText(text: string): string[] {
  return [...text.matchAll(NOTE_TEXT)].map(([noteText]) => noteText.trim());
}
