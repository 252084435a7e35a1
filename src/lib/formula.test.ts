import { buildIngredient, buildStage } from '@test/factories';
import publishedFormulas from '@test/fixtures/publishedFormulas.json';

import { calculateFormula, groupIngredients } from './formula';

const poolishRecipe = {
  stages: [buildStage('Poolish', 720, { kind: 'preferment' }), buildStage('Mix', 10)],
  ingredients: [
    buildIngredient('Poolish flour', 300, 'flour', { stageId: 'poolish' }),
    buildIngredient('Poolish water', 300, 'water', { stageId: 'poolish' }),
    buildIngredient('Flour', 700, 'flour'),
    buildIngredient('Water', 400, 'water', { stageId: 'mix' }),
    buildIngredient('Dusting flour', 50, 'flour', { isExcludedFromDough: true }),
  ],
};

describe('calculateFormula', () => {
  describe.each(publishedFormulas)('$name', ({ ingredients, published }) => {
    it.each(Object.entries(published))('reproduces the published %s', (key, expected) => {
      const tolerance = key.endsWith('Pct') ? 0.1 : expected * 0.001;
      expect(Math.abs(calculateFormula(ingredients)[key] - expected)).toBeLessThanOrEqual(
        tolerance,
      );
    });
  });

  it('has no hydration without flour', () => {
    expect(calculateFormula([buildIngredient('Water', 700, 'water')]).hydrationPct).toBeUndefined();
  });

  it('assumes 100% hydration for a starter that states none', () => {
    expect(calculateFormula([buildIngredient('Starter', 200, 'starter')]).totalFlourGrams).toBe(
      100,
    );
  });

  it('counts the water in milk only in the effective hydration', () => {
    const milk = buildIngredient('Milk', 500, 'other', { waterContentPct: 88 });
    expect(calculateFormula([buildIngredient('Flour', 1000, 'flour'), milk])).toMatchObject({
      hydrationPct: 0,
      effectiveHydrationPct: 44,
    });
  });

  it('leaves a topping out of the dough weight and the hydration', () => {
    expect(calculateFormula(poolishRecipe.ingredients)).toMatchObject({
      totalGrams: 1700,
      hydrationPct: 70,
    });
  });

  it('counts flour weighed at a preferment stage as prefermented', () => {
    expect(
      calculateFormula(poolishRecipe.ingredients, poolishRecipe.stages).prefermentedFlourPct,
    ).toBe(30);
  });
});

it('groups ingredients into preferments, the final mix and toppings', () => {
  expect(groupIngredients(poolishRecipe)).toMatchObject({
    preferments: [
      {
        stage: { title: 'Poolish' },
        ingredients: [{ name: 'Poolish flour' }, { name: 'Poolish water' }],
      },
    ],
    finalMix: [{ name: 'Flour' }, { name: 'Water' }],
    excluded: [{ name: 'Dusting flour' }],
  });
});
