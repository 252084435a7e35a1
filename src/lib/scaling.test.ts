import * as fc from 'fast-check';

import { buildIngredient, buildRecipe, BULK_STAGE } from '@test/factories';

import { calculateFormula } from './formula';
import {
  calculateScaleFactor,
  isScaleFactorAllowed,
  parseScaleFactor,
  roundGrams,
  scaleRecipe,
} from './scaling';

const { ingredients } = buildRecipe();

const recipeArbitrary = fc
  .array(fc.double({ min: 0.001, max: 5000, noNaN: true }), { minLength: 1, maxLength: 12 })
  .map((weights) =>
    buildRecipe({
      ingredients: weights.map((grams, index) => buildIngredient(`Flour ${index}`, grams, 'flour')),
      stages: [BULK_STAGE],
    }),
  );
const factorArbitrary = fc.double({ min: 0.001, max: 500, noNaN: true });

describe('calculateScaleFactor', () => {
  it.each([
    [{ mode: 'multiplier', multiplier: 1.5 }, 1.5],
    [{ mode: 'total', totalGrams: 3440 }, 2],
    [{ mode: 'pieces', pieceCount: 4, pieceGrams: 860 }, 2],
    [{ mode: 'pieces', pieceCount: 4, pieceGrams: 860, lossPct: 2 }, 2.04],
    [{ mode: 'ingredient', ingredientName: 'Flour', availableGrams: 250 }, 0.25],
  ])('turns %j into %d', (target, expected) => {
    expect(calculateScaleFactor(ingredients, target)).toBeCloseTo(expected);
  });

  it('spreads the amount on hand over every row with that name', () => {
    const rows = [buildIngredient('Flour', 300, 'flour'), buildIngredient('flour', 700, 'flour')];
    expect(
      calculateScaleFactor(rows, {
        mode: 'ingredient',
        ingredientName: 'Flour',
        availableGrams: 500,
      }),
    ).toBe(0.5);
  });

  it('has no factor for a recipe without dough', () => {
    expect(calculateScaleFactor([], { mode: 'total', totalGrams: 500 })).toBeUndefined();
  });
});

it.each([
  [249.5, 250],
  [10.4, 10],
  [9.94, 9.9],
  [1.15, 1.2],
  [0.05, 0.1],
  [0.03, 0.03],
  [0.0001, 0.001],
  [0, 0],
])('rounds %d g to %d g', (grams, expected) => {
  expect(roundGrams(grams)).toBe(expected);
});

it.each([
  [1_000_000 / 1720, true],
  [582, false],
  [0, false],
])('allows factor %d for 1,720 g of dough: %s', (factor, expected) => {
  expect(isScaleFactorAllowed(ingredients, factor)).toBe(expected);
});

it.each([
  ['2.5', 2.5],
  [undefined, 1],
  ['-1', 1],
  ['1e9', 1],
])('reads the scale parameter %j as %d', (parameter, expected) => {
  expect(parseScaleFactor(ingredients, parameter)).toBe(expected);
});

describe('scaleRecipe', () => {
  it('rounds nothing at factor 1', () => {
    const recipe = buildRecipe({ ingredients: [buildIngredient('Salt', 21.6, 'salt')] });
    expect(scaleRecipe(recipe, 1).ingredients[0].grams).toBe(21.6);
  });

  it('never produces a zero weight', () => {
    fc.assert(
      fc.property(recipeArbitrary, factorArbitrary, (recipe, factor) => {
        expect(
          Math.min(...scaleRecipe(recipe, factor).ingredients.map((row) => row.grams)),
        ).toBeGreaterThan(0);
      }),
    );
  });

  it('leaves the stages unchanged', () => {
    fc.assert(
      fc.property(recipeArbitrary, factorArbitrary, (recipe, factor) => {
        expect(scaleRecipe(recipe, factor).stages).toEqual(recipe.stages);
      }),
    );
  });

  it('reaches a target weight within half a gram per row', () => {
    fc.assert(
      fc.property(recipeArbitrary, fc.integer({ min: 1, max: 1_000_000 }), (recipe, totalGrams) => {
        const scaled = scaleRecipe(
          recipe,
          calculateScaleFactor(recipe.ingredients, { mode: 'total', totalGrams }),
        );
        const errorGrams = Math.abs(calculateFormula(scaled.ingredients).totalGrams - totalGrams);
        expect(errorGrams).toBeLessThanOrEqual(0.5 * recipe.ingredients.length);
      }),
    );
  });
});
