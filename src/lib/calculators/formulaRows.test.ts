import { buildIngredient, buildRecipe, buildStage } from '@test/factories';

import {
  createBakersPercentInputs,
  mergeCalculatedRows,
  renameRow,
  setRowRole,
} from './formulaRows';

const flour = buildIngredient('Flour', 500, 'flour');
const salt = buildIngredient('Salt', 10, 'salt');
const topping = buildIngredient('Sesame', 30, 'other', { isExcludedFromDough: true });

describe('renameRow', () => {
  it('takes the role and hydration from the catalog', () => {
    expect(renameRow({ id: 'row', name: '', role: 'other' }, 'Biga')).toMatchObject({
      role: 'preferment',
      hydrationPct: 50,
    });
  });

  it('keeps a role that differs from the catalog', () => {
    expect(renameRow({ id: 'row', name: 'Oats', role: 'flour' }, 'Rolled oats').role).toBe('flour');
  });
});

test('setRowRole drops the properties of the previous role', () => {
  const starter = { id: 'row', name: 'Starter', role: 'starter', hydrationPct: 60 };
  expect(setRowRole(starter, 'other')).toEqual({ id: 'row', name: 'Starter', role: 'other' });
});

test('createBakersPercentInputs leaves out toppings', () => {
  const recipe = buildRecipe({ ingredients: [flour, topping], stages: [buildStage('Mix', 10)] });
  expect(createBakersPercentInputs(recipe).rows).toEqual([
    { id: 'flour', name: 'Flour', role: 'flour', amount: 500 },
  ]);
});

describe('mergeCalculatedRows', () => {
  it('keeps the rows that were not loaded', () => {
    expect(mergeCalculatedRows([flour, topping, salt], [flour], ['flour'])).toEqual([
      flour,
      topping,
      salt,
    ]);
  });

  it('removes a loaded row that the calculator no longer has', () => {
    expect(mergeCalculatedRows([flour, salt], [flour], ['flour', 'salt'])).toEqual([flour]);
  });

  it('removes a row of 0 g', () => {
    expect(mergeCalculatedRows([salt], [{ ...salt, grams: 0 }], ['salt'])).toEqual([]);
  });

  it("keeps the recipe's current stage assignment", () => {
    const rows = mergeCalculatedRows(
      [{ ...flour, stageId: 'mix' }],
      [{ ...flour, grams: 600, stageId: 'deleted' }],
      ['flour'],
    );
    expect(rows).toEqual([{ ...flour, grams: 600, stageId: 'mix' }]);
  });

  it('appends a new row', () => {
    expect(mergeCalculatedRows([flour], [flour, salt], ['flour'])).toEqual([flour, salt]);
  });
});
