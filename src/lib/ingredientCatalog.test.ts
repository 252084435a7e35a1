import { findCatalogEntry, suggestCatalogEntries } from './ingredientCatalog';

it.each([
  ['Strong white flour', 'flour'],
  ['rye starter', 'starter'],
  ['Water for the levain', 'water'],
  ['unsalted butter', 'other'],
  ['almond flour', 'other'],
  ['PATE FERMENTEE', 'preferment'],
  ['Cardamom', undefined],
])('suggests for %j the role %s', (name, expectedRole) => {
  expect(findCatalogEntry(name)?.role).toBe(expectedRole);
});

it('completes the start of any word, names before aliases', () => {
  expect(suggestCatalogEntries('st', 3).map(({ name }) => name)).toEqual([
    'Starter',
    'Stiff starter',
    'Bread flour',
  ]);
});

it.each(['', 'Poolish'])('has nothing to complete for %j', (query) => {
  expect(suggestCatalogEntries(query, 3)).toEqual([]);
});
