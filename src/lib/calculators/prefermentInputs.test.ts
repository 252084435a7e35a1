import { buildIngredient, buildRecipe, buildStage } from '@test/factories';

import { createPrefermentInputs, DEFAULT_PREFERMENT_INPUTS } from './prefermentInputs';

describe('createPrefermentInputs', () => {
  it('returns the defaults for a recipe without a preferment', () => {
    expect(createPrefermentInputs(buildRecipe())).toBe(DEFAULT_PREFERMENT_INPUTS);
  });

  it.each([
    ['poolish', 'preferment', 400, 100],
    ['biga', 'preferment', 300, 50],
    ['levain', 'starter', 400, 100],
  ])('describes an existing %s', (style, role, grams, hydrationPct) => {
    const recipe = buildRecipe({
      ingredients: [
        buildIngredient('Flour', 800, 'flour'),
        buildIngredient('Culture', grams, role, { hydrationPct, stageId: 'build' }),
      ],
      stages: [buildStage('Build', 720, { kind: 'preferment' })],
    });
    expect(createPrefermentInputs(recipe)).toMatchObject({ style, flourPct: 20, hydrationPct });
  });
});
