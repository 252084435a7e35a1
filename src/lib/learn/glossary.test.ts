import { GLOSSARY, searchGlossary } from './glossary';

function searchTerms(query) {
  return searchGlossary(query).map((entry) => entry.term);
}

it('returns every entry in order for a blank query', () => {
  expect(searchGlossary('  ')).toEqual(GLOSSARY);
});

it('ranks each entry first for its own term', () => {
  expect(GLOSSARY.map(({ term }) => searchGlossary(term)[0])).toEqual(GLOSSARY);
});

it.each([
  ['a prefix', 'autol', 'Autolyse'],
  ['a synonym', 'plain flour', 'All-purpose flour'],
  ['words of the definition in any order', 'glossy boiled', 'Bagel'],
  ['text with other case and accents', 'BÂGUETTE', 'Baguette'],
])('matches %s', (_description, query, expectedTerm) => {
  expect(searchTerms(query)[0]).toBe(expectedTerm);
});

it('ranks a match in the term above a match in the definition', () => {
  const terms = searchTerms('flour');
  expect(terms.indexOf('Bread flour')).toBeLessThan(terms.indexOf('Autolyse'));
});

it('returns nothing when one word does not match', () => {
  expect(searchGlossary('flour zzz')).toEqual([]);
});
