import { buildIngredient, buildRecipe, buildStage } from '@test/factories';

import { calculateFormula } from '../formula';
import { adjustWater, DEFAULT_HYDRATION_INPUTS, getHydrationRows } from './hydration';

const flour = buildIngredient('Flour', 1000, 'flour');

describe('getHydrationRows', () => {
  it('gives the starter and the preferment each its own hydration', () => {
    const rows = getHydrationRows({
      flourGrams: 700,
      waterGrams: 500,
      starterGrams: 200,
      starterHydrationPct: 100,
      prefermentGrams: 300,
      prefermentHydrationPct: 50,
    });
    expect(calculateFormula(rows).hydrationPct).toBe(70);
  });

  it('needs no hydration for a preferment of 0 g', () => {
    const rows = getHydrationRows({
      ...DEFAULT_HYDRATION_INPUTS,
      prefermentHydrationPct: undefined,
    });
    expect(rows.map((row) => row.role)).toEqual(['flour', 'water', 'starter']);
  });

  it.each(['flourGrams', 'waterGrams', 'starterGrams', 'starterHydrationPct'])(
    'is undefined without %s',
    (key) => {
      expect(getHydrationRows({ ...DEFAULT_HYDRATION_INPUTS, [key]: undefined })).toBeUndefined();
    },
  );
});

describe('adjustWater', () => {
  it.each([
    [75, 50],
    [70, 0],
    [62, -80],
  ])('reaches %d percent with a change of %d g', (targetPct, expectedDeltaGrams) => {
    const { deltaGrams, ingredients } = adjustWater(buildRecipe(), targetPct, 'Water');
    expect(deltaGrams).toBe(expectedDeltaGrams);
    expect(calculateFormula(ingredients).hydrationPct).toBe(targetPct);
  });

  it('adds a row to a dough without water', () => {
    const { ingredients } = adjustWater(buildRecipe({ ingredients: [flour] }), 60, 'Water');
    expect(ingredients[1]).toMatchObject({ name: 'Water', role: 'water', grams: 600 });
  });

  it('removes water from the largest row first', () => {
    const recipe = buildRecipe({
      ingredients: [
        flour,
        buildIngredient('Bassinage', 100, 'water'),
        buildIngredient('Water', 700, 'water'),
      ],
    });
    expect(adjustWater(recipe, 75, 'Water').ingredients.map((row) => row.grams)).toEqual([
      1000, 100, 650,
    ]);
  });

  it('takes no water from a preferment', () => {
    const recipe = buildRecipe({
      ingredients: [flour, buildIngredient('Water', 700, 'water', { stageId: 'poolish' })],
      stages: [buildStage('Poolish', 720, { kind: 'preferment' })],
    });
    expect(adjustWater(recipe, 60, 'Water')).toEqual({ error: 'excessWater' });
  });

  it('reports a dough without flour', () => {
    expect(adjustWater(buildRecipe({ ingredients: [] }), 70, 'Water')).toEqual({
      error: 'noFlour',
    });
  });
});
