import { getSearchTerms, normalizeSearchText } from './search';

it.each([
  ['Pâte Fermentée', 'pate fermentee'],
  ['Rugbrød', 'rugbrod'],
  ['Weißbrot', 'weissbrot'],
  ['Хлеб', 'хлеб'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('splits a query into terms', () => {
  expect(getSearchTerms('  Rye   loaf ')).toEqual(['rye', 'loaf']);
});
