import * as fc from 'fast-check';

import { buildIngredient, buildRecipe, buildStage } from '@test/factories';

import { calculateFormula, groupIngredients } from '../formula';
import { getStageIngredients } from '../recipe';
import { recipeContentSchema } from '../recipeSchema';
import { getPrefermentRows, splitPreferment } from './preferment';

const TEMPLATE = {
  stage: { title: 'Poolish', instructions: '', durationMin: 720 },
  mixStage: { title: 'Mix', instructions: '' },
  rowNames: { flour: 'Flour', water: 'Water' },
};

const MIX_STAGE = buildStage('Mix', 10, { kind: 'mix' });

/** 1,000 g of flour, 200 g of it in a levain at 100% hydration. */
const LEVAIN_RECIPE = buildRecipe({
  ingredients: [
    buildIngredient('Starter', 40, 'starter', { stageId: 'levain' }),
    buildIngredient('Rye', 180, 'flour', { id: 'levain-rye', stageId: 'levain' }),
    buildIngredient('Water', 180, 'water', { id: 'levain-water', stageId: 'levain' }),
    buildIngredient('Wheat', 700, 'flour', { stageId: 'mix' }),
    buildIngredient('Rye', 100, 'flour', { stageId: 'mix' }),
    buildIngredient('Water', 500, 'water', { stageId: 'mix' }),
    buildIngredient('Dusting', 20, 'flour', { isExcludedFromDough: true }),
  ],
  stages: [buildStage('Levain', 600, { kind: 'preferment' }), MIX_STAGE],
});

function splitRecipe(recipe, flourPct, hydrationPct = 100) {
  return splitPreferment(recipe, { flourPct, hydrationPct }, TEMPLATE);
}

function formatRows(rows) {
  return rows.map(({ name, grams }) => `${name} ${grams}`);
}

function summarizeSplit({ dough, stage }) {
  return {
    preferment: formatRows(getPrefermentRows(dough, stage)),
    finalMix: formatRows(groupIngredients(dough).finalMix),
  };
}

describe('a recipe without a preferment', () => {
  it('moves flour and water out of the final mix', () => {
    expect(summarizeSplit(splitRecipe(buildRecipe(), 40, 50))).toEqual({
      preferment: ['Flour 400', 'Water 200'],
      finalMix: ['Flour 600', 'Water 500', 'Salt 20'],
    });
  });

  it('leaves no empty row when all the flour and water move', () => {
    expect(summarizeSplit(splitRecipe(buildRecipe(), 100, 70)).finalMix).toEqual(['Salt 20']);
  });

  it('inserts the stage before the existing ones', () => {
    const { dough, stage } = splitRecipe(buildRecipe({ stages: [MIX_STAGE] }), 30);
    expect(dough.stages).toEqual([stage, MIX_STAGE]);
  });

  it('adds a stage for the final mix when there is none', () => {
    const { dough } = splitRecipe(buildRecipe(), 30);
    expect(formatRows(getStageIngredients(dough, dough.stages[1].id))).toEqual([
      'Flour 700',
      'Water 400',
      'Salt 20',
    ]);
  });

  it('does not treat a soaker as the preferment', () => {
    const recipe = buildRecipe({ stages: [buildStage('Soaker', 60, { kind: 'preferment' })] });
    recipe.ingredients.push(buildIngredient('Seeds', 100, 'other', { stageId: 'soaker' }));
    expect(splitRecipe(recipe, 30).stage.title).toBe('Poolish');
  });
});

describe('a recipe with a preferment stage', () => {
  it('is unchanged by its own target', () => {
    const { ingredients, stages } = LEVAIN_RECIPE;
    expect(splitRecipe(LEVAIN_RECIPE, 20).dough).toEqual({ ingredients, stages });
  });

  it('grows with its own flour before any other', () => {
    expect(summarizeSplit(splitRecipe(LEVAIN_RECIPE, 35))).toEqual({
      preferment: ['Starter 40', 'Rye 280', 'Water 330', 'Wheat 50'],
      finalMix: ['Wheat 650', 'Water 350'],
    });
  });

  it('returns flour and water to the rows of the same name', () => {
    expect(summarizeSplit(splitRecipe(LEVAIN_RECIPE, 10)).finalMix).toEqual([
      'Wheat 700',
      'Rye 200',
      'Water 600',
    ]);
  });

  it('recreates final mix rows that had been emptied', () => {
    const { dough } = splitRecipe(buildRecipe(), 100, 70);
    expect(summarizeSplit(splitRecipe(dough, 30)).finalMix).toEqual([
      'Salt 20',
      'Flour 700',
      'Water 400',
    ]);
  });
});

test('a preferment listed as one ingredient becomes a stage of that name', () => {
  const ingredients = [
    buildIngredient('Wheat', 800, 'flour'),
    buildIngredient('Sponge', 400, 'preferment'),
  ];
  const split = splitRecipe(buildRecipe({ ingredients }), 10);
  expect(split.stage.title).toBe('Sponge');
  expect(summarizeSplit(split)).toEqual({
    preferment: ['Wheat 100', 'Water 100'],
    finalMix: ['Wheat 900', 'Water 100'],
  });
});

test.each([
  ['noFlour', buildRecipe({ ingredients: [] }), 30],
  ['waterShortage', buildRecipe(), 71],
  [
    'flourShortage',
    buildRecipe({
      ingredients: [
        buildIngredient('Flour', 900, 'flour'),
        buildIngredient('Starter', 200, 'starter'),
      ],
    }),
    95,
  ],
  ['belowStarter', LEVAIN_RECIPE, 1],
])('reports %s', (error, recipe, flourPct) => {
  expect(splitRecipe(recipe, flourPct)).toEqual({ error });
});

describe('any split', () => {
  const ingredient = fc.record({
    name: fc.constantFrom('A', 'B', 'C'),
    role: fc.constantFrom('flour', 'water', 'salt', 'starter', 'preferment'),
    grams: fc.integer({ min: 1, max: 100_000 }).map((centigrams) => centigrams / 100),
    hydrationPct: fc.integer({ min: 40, max: 150 }),
    stageId: fc.constantFrom(undefined, 'mix', 'levain'),
  });
  const successfulSplit = fc
    .tuple(
      fc.array(ingredient, { maxLength: 8 }),
      fc.integer({ min: 1, max: 100 }),
      fc.integer({ min: 10, max: 150 }),
    )
    .map(([rows, flourPct, hydrationPct]) => {
      const recipe = buildRecipe({ stages: LEVAIN_RECIPE.stages });
      recipe.ingredients.push(...rows.map((row, index) => ({ ...row, id: `row-${index}` })));
      return { recipe, flourPct, ...splitRecipe(recipe, flourPct, hydrationPct) };
    })
    .filter(({ error }) => !error);

  it.each(['totalFlourGrams', 'totalWaterGrams', 'totalGrams'])('conserves %s', (key) => {
    fc.assert(
      fc.property(successfulSplit, ({ recipe, dough }) => {
        expect(calculateFormula(dough.ingredients)[key]).toBeCloseTo(
          calculateFormula(recipe.ingredients)[key],
        );
      }),
    );
  });

  it('holds the requested flour to the nearest gram', () => {
    fc.assert(
      fc.property(successfulSplit, ({ recipe, flourPct, dough, stage }) => {
        const expectedGrams =
          (calculateFormula(recipe.ingredients).totalFlourGrams * flourPct) / 100;
        const { totalFlourGrams } = calculateFormula(getPrefermentRows(dough, stage));
        expect(Math.abs(totalFlourGrams - expectedGrams)).toBeLessThan(0.51);
      }),
    );
  });

  it('satisfies recipeContentSchema', () => {
    fc.assert(
      fc.property(successfulSplit, ({ recipe, dough }) => {
        expect(recipeContentSchema.safeParse({ ...recipe, ...dough }).error).toBeUndefined();
      }),
    );
  });
});
