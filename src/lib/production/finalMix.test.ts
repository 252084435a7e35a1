import { buildIngredient, buildStage } from '@test/factories';
import { LEVAIN_LOAF } from '@test/productionFactories';

import { collapsePreferments, listFinalMixWeights } from './finalMix';

function findLevainRow(overrides) {
  return collapsePreferments({ ...LEVAIN_LOAF, ...overrides }).ingredients.find(
    ({ name }) => name === 'Levain',
  );
}

it("lists the final dough's rows and one weight for each preferment", () => {
  expect(listFinalMixWeights(LEVAIN_LOAF)).toMatchObject([
    { name: 'Flour', grams: 490 },
    { name: 'Water', grams: 300 },
    { name: 'Levain', grams: 210 },
  ]);
});

it('keeps the toppings', () => {
  expect(collapsePreferments(LEVAIN_LOAF).ingredients.at(-1).name).toBe('Sesame');
});

it('removes the preferment stage', () => {
  expect(collapsePreferments(LEVAIN_LOAF).stages).toMatchObject([{ title: 'Mix' }]);
});

it.each([
  ['starter', 'starter'],
  ['flour', 'preferment'],
])('gives a build from a %s row the role %s', (role, expectedRole) => {
  const ingredients = [buildIngredient('Build', 100, role, { stageId: 'levain' })];
  expect(findLevainRow({ ingredients }).role).toBe(expectedRole);
});

it('weighs the preferment after an autolyse', () => {
  const ingredients = [
    ...LEVAIN_LOAF.ingredients,
    buildIngredient('Salt', 12, 'salt', { stageId: 'mix' }),
  ];
  const stages = [
    LEVAIN_LOAF.stages[0],
    buildStage('Autolyse', 45, { kind: 'mix' }),
    buildStage('Mix', 15, { kind: 'mix' }),
  ];
  expect(findLevainRow({ ingredients, stages }).stageId).toBe('mix');
});
