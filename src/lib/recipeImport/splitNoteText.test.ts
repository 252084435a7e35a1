import { MAX_TEXT_LENGTH } from '../limits';
import { splitNoteText } from './splitNoteText';

it('returns no note for empty text', () => {
  expect(splitNoteText('')).toEqual([]);
});

it('splits at the last line break that fits', () => {
  const line = 'a'.repeat(MAX_TEXT_LENGTH - 1);
  expect(splitNoteText(`${line}\nsecond`)).toEqual([line, 'second']);
});

it('does not split a surrogate pair', () => {
  const prefix = 'a'.repeat(MAX_TEXT_LENGTH - 1);
  expect(splitNoteText(`${prefix}🍞`)).toEqual([prefix, '🍞']);
});
