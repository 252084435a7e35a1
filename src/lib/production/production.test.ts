import {
  buildOrderLine,
  buildProductionSheet,
  LEVAIN_LOAF,
  WHITE_LOAF,
} from '@test/productionFactories';

import { calculateProduction } from './production';

const LOAVES = buildOrderLine();
const ROLLS = buildOrderLine({ id: 'rolls', pieceCount: 40, pieceGrams: 90 });
const LEVAIN_LOAVES = buildOrderLine({
  recipeId: LEVAIN_LOAF.id,
  pieceCount: 10,
  pieceGrams: 1000,
});

function calculateSheet(overrides, recipes = [WHITE_LOAF, LEVAIN_LOAF]) {
  return calculateProduction(buildProductionSheet(overrides), recipes);
}

function calculateFirstGroup(overrides, recipes) {
  return calculateSheet(overrides, recipes).orderGroups[0];
}

describe('doughs', () => {
  it('combines the lines of each recipe', () => {
    expect(calculateSheet({ lines: [LOAVES, LEVAIN_LOAVES, ROLLS] }).doughs).toMatchObject([
      { name: 'White loaf', lines: [LOAVES, ROLLS], totalGrams: 25_200 },
      { name: 'Levain loaf', lines: [LEVAIN_LOAVES], totalGrams: 10_000 },
    ]);
  });

  it('applies the loss once', () => {
    expect(calculateSheet({ lines: [LEVAIN_LOAVES], lossPct: 2 }).totalGrams).toBe(10_200);
  });

  it('uses the current name of a renamed recipe', () => {
    expect(calculateFirstGroup({}, [{ ...WHITE_LOAF, name: 'Tin loaf' }]).name).toBe('Tin loaf');
  });

  it('adds up the weights, pieces and batches of all doughs', () => {
    expect(
      calculateSheet({ lines: [LOAVES, LEVAIN_LOAVES], mixerCapacityGrams: 15_000 }),
    ).toMatchObject({ totalGrams: 31_600, pieceCount: 34, batchCount: 3 });
  });
});

describe('batches', () => {
  it('splits 25,704 g for a 15 kg mixer into two batches of 12,852 g', () => {
    expect(
      calculateFirstGroup({ lines: [LOAVES, ROLLS], lossPct: 2, mixerCapacityGrams: 15_000 }),
    ).toMatchObject({ totalGrams: 25_704, batchCount: 2, batchGrams: 12_852 });
  });

  it.each([
    { mixerCapacityGrams: undefined, lossPct: 0, expectedCount: 1 },
    { mixerCapacityGrams: 21_600, lossPct: 0, expectedCount: 1 },
    { mixerCapacityGrams: 21_599, lossPct: 0, expectedCount: 2 },
    { mixerCapacityGrams: 21_600, lossPct: 1, expectedCount: 2 },
  ])(
    'mixes 21,600 g in $expectedCount with capacity $mixerCapacityGrams and lossPct $lossPct',
    ({ expectedCount, ...settings }) => {
      expect(calculateFirstGroup(settings).batchCount).toBe(expectedCount);
    },
  );

  it('adds no batch because of floating-point error', () => {
    const lines = [buildOrderLine({ pieceCount: 3, pieceGrams: 200.3 })];
    expect(calculateFirstGroup({ lines, mixerCapacityGrams: 600.9 }).batchCount).toBe(1);
  });

  it('scales the recipe to one batch by its weight without toppings', () => {
    const dough = calculateFirstGroup({ lines: [LEVAIN_LOAVES], mixerCapacityGrams: 5000 });
    expect(dough.batchRecipe.ingredients.map((row) => row.grams)).toEqual([
      50, 500, 500, 2450, 1500, 150,
    ]);
  });

  it('accepts more than 1,000 kg of dough when the mixer splits it', () => {
    const lines = [buildOrderLine({ pieceCount: 2000 })];
    expect(calculateFirstGroup({ lines, mixerCapacityGrams: 200_000 })).toMatchObject({
      totalGrams: 1_800_000,
      batchCount: 9,
    });
  });

  it('accepts exactly 100 batches', () => {
    const lines = [buildOrderLine({ pieceCount: 100 })];
    expect(calculateFirstGroup({ lines, mixerCapacityGrams: 900 }).batchCount).toBe(100);
  });
});

describe('errors', () => {
  it('reports a deleted recipe under its stored name', () => {
    expect(calculateFirstGroup({}, [])).toMatchObject({
      name: 'White loaf',
      error: 'recipeDeleted',
    });
  });

  it('reports a recipe without ingredients', () => {
    expect(calculateFirstGroup({}, [{ ...WHITE_LOAF, ingredients: [] }]).error).toBe(
      'noIngredients',
    );
  });

  it('reports more than 100 batches', () => {
    const lines = [buildOrderLine({ pieceCount: 101 })];
    expect(calculateFirstGroup({ lines, mixerCapacityGrams: 900 }).error).toBe('tooManyBatches');
  });

  it('reports a batch above 1,000 kg', () => {
    const lines = [buildOrderLine({ pieceCount: 2000 })];
    expect(calculateFirstGroup({ lines }).error).toBe('batchTooHeavy');
  });

  it('omits an invalid dough from the totals', () => {
    expect(calculateSheet({ lines: [LOAVES, LEVAIN_LOAVES] }, [LEVAIN_LOAF])).toMatchObject({
      totalGrams: 10_000,
      pieceCount: 10,
      batchCount: 1,
    });
  });
});
