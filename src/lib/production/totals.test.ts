import { buildIngredient, buildRecipe } from '@test/factories';
import {
  buildOrderLine,
  buildProductionSheet,
  LEVAIN_LOAF,
  WHITE_LOAF,
} from '@test/productionFactories';

import { calculateProduction } from './production';
import { calculateIngredientTotals, calculateStarterTotals, listPrefermentBuilds } from './totals';

/** 10 kg of each recipe, in two batches. */
function buildDoughs(...recipes) {
  const lines = recipes.map(({ id }) =>
    buildOrderLine({ recipeId: id, pieceCount: 10, pieceGrams: 1000 }),
  );
  return calculateProduction(buildProductionSheet({ lines, mixerCapacityGrams: 5000 }), recipes)
    .doughs;
}

/** `ingredient` with enough flour for 1,000 g of dough. */
function buildRecipeWith(ingredient) {
  const flour = buildIngredient('flour', 1000 - ingredient.grams, 'flour');
  return buildRecipe({ id: 'other-loaf', ingredients: [flour, ingredient] });
}

describe('calculateIngredientTotals', () => {
  it('adds up preferments, final mixes and toppings by name, heaviest first', () => {
    const doughs = buildDoughs(
      LEVAIN_LOAF,
      buildRecipeWith(buildIngredient('Water', 400, 'water')),
    );
    expect(calculateIngredientTotals(doughs)).toEqual([
      { name: 'Flour', grams: 11_900 },
      { name: 'Water', grams: 8000 },
      { name: 'Sesame', grams: 300 },
      { name: 'Starter', grams: 100 },
    ]);
  });

  it('adds up the rounded weights of the batches', () => {
    const doughs = buildDoughs(buildRecipeWith(buildIngredient('Salt', 10.1, 'salt')));
    expect(calculateIngredientTotals(doughs)).toContainEqual({ name: 'Salt', grams: 2 * 51 });
  });
});

describe('calculateStarterTotals', () => {
  it("adds a levain's starter to that of another dough's final mix", () => {
    const doughs = buildDoughs(
      LEVAIN_LOAF,
      buildRecipeWith(buildIngredient('Starter', 200, 'starter')),
    );
    expect(calculateStarterTotals(doughs)).toEqual([
      { name: 'Starter', grams: 2100, hydrationPct: 100 },
    ]);
  });

  it('separates starters of the same name and different hydration', () => {
    const stiffStarter = buildIngredient('Starter', 200, 'starter', { hydrationPct: 50 });
    expect(calculateStarterTotals(buildDoughs(LEVAIN_LOAF, buildRecipeWith(stiffStarter)))).toEqual(
      [
        { name: 'Starter', grams: 100, hydrationPct: 100 },
        { name: 'Starter', grams: 2000, hydrationPct: 50 },
      ],
    );
  });

  it('includes a preferment that is a single ingredient', () => {
    const doughs = buildDoughs(buildRecipeWith(buildIngredient('Poolish', 300, 'preferment')));
    expect(calculateStarterTotals(doughs)).toMatchObject([{ name: 'Poolish', grams: 3000 }]);
  });
});

describe('listPrefermentBuilds', () => {
  it('scales each preferment stage to all batches of its dough', () => {
    expect(listPrefermentBuilds(buildDoughs(WHITE_LOAF, LEVAIN_LOAF))).toMatchObject([
      {
        dough: { name: 'Levain loaf' },
        stage: { title: 'Levain' },
        ingredients: [{ grams: 100 }, { grams: 1000 }, { grams: 1000 }],
        totalGrams: 2100,
      },
    ]);
  });
});
