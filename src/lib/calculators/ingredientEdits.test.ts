import { buildIngredient } from '@test/factories';

import {
  adjustGrams,
  allocatePortions,
  getUnusedId,
  listIngredientChanges,
} from './ingredientEdits';

const flour = buildIngredient('Flour', 500, 'flour');
const starter = buildIngredient('Starter', 100, 'starter');

test('getUnusedId skips ids in use', () => {
  expect(getUnusedId('flour', [{ id: 'flour-1' }, { id: 'flour-2' }])).toBe('flour-3');
});

test('adjustGrams removes a row that reaches zero', () => {
  expect(adjustGrams([flour, starter], 'flour', -500)).toEqual([starter]);
});

test.each([
  [300, [300]],
  [550, [500, 50]],
])('allocatePortions takes %d g from the rows in order', (totalGrams, expectedGrams) => {
  expect(allocatePortions([flour, starter], totalGrams).map((row) => row.grams)).toEqual(
    expectedGrams,
  );
});

describe('listIngredientChanges', () => {
  it('lists added and removed rows', () => {
    expect(listIngredientChanges([flour], [starter])).toEqual([
      { kind: 'added', ingredient: starter },
      { kind: 'removed', ingredient: { ...flour, grams: 0 }, previousGrams: 500 },
    ]);
  });

  it.each([{ grams: 120 }, { name: 'Levain' }, { role: 'preferment' }, { hydrationPct: 60 }])(
    'detects the change %o',
    (change) => {
      expect(listIngredientChanges([starter], [{ ...starter, ...change }])).toMatchObject([
        { kind: 'changed', previousGrams: 100 },
      ]);
    },
  );

  it('ignores an explicit default hydration', () => {
    expect(listIngredientChanges([{ ...starter, hydrationPct: 100 }], [starter])).toEqual([]);
  });
});
