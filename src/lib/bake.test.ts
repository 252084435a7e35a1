import { getTimeAfter, NOW } from '@test/clock';
import { buildRecipe, buildStage, BULK_STAGE } from '@test/factories';

import {
  advanceStage,
  completeBake,
  createBake,
  createStageTimer,
  getCurrentStage,
  getStageReminders,
  getUniqueBakeName,
  needsManualStart,
  toggleWeighedIngredient,
} from './bake';

const stages = [
  buildStage('Mix', 10, { instructions: 'Mix well.' }),
  BULK_STAGE,
  buildStage('Covered', 20, { kind: 'bake' }),
  buildStage('Uncovered', 20, { kind: 'bake' }),
];
const bake = createBake(
  { id: 'bake', name: 'White loaf', recipe: buildRecipe({ stages }), scaleFactor: 2 },
  NOW,
);
const endedBake = stages.reduce(
  (current, _, index) => advanceStage(current, false, getTimeAfter(index + 1)),
  bake,
);

it('holds a scaled snapshot of the recipe', () => {
  expect(bake.recipe.ingredients.map((row) => row.grams)).toEqual([2000, 1400, 40]);
});

it.each([
  [[], 'Rye'],
  [['Rye'], 'Rye #2'],
  [['Rye', 'Rye #2'], 'Rye #3'],
])('with %j in use is named %s', (usedNames, expected) => {
  expect(getUniqueBakeName('Rye', usedNames)).toBe(expected);
});

it('logs the end of one stage and the start of the next', () => {
  const now = getTimeAfter(12);
  expect(advanceStage(bake, true, now).stageLogs).toEqual([
    { startedAt: NOW, endedAt: now, isSkipped: true },
    { startedAt: now },
  ]);
});

it('has no current stage after the last one', () => {
  expect(getCurrentStage(endedBake)).toBeUndefined();
});

it('unchecks an ingredient that is toggled twice', () => {
  expect(
    ['flour', 'salt', 'flour'].reduce(toggleWeighedIngredient, bake).weighedIngredientIds,
  ).toEqual(['salt']);
});

it('finishes when its last stage ended, however late the review is', () => {
  expect(completeBake(endedBake, { rating: 5 }, getTimeAfter(600)).finishedAt).toBe(
    getTimeAfter(4),
  );
});

it('drops the instructions when it is completed', () => {
  expect(completeBake(bake, {}, NOW).recipe.stages[0].instructions).toBe('');
});

it.each([
  ['has something to weigh', 0, true],
  ['has nothing to prepare', 1, false],
  ['loads the oven', 2, true],
  ['continues in the oven', 3, false],
])('waits for Start at a stage that %s (index %d): %s', (_, currentStageIndex, expected) => {
  expect(needsManualStart({ ...bake, currentStageIndex }, stages[currentStageIndex])).toBe(
    expected,
  );
});

it.each([
  [{}, 'Fold'],
  [{ kind: 'proof' }, 'Bulk'],
  [{ reminderLabel: 'Coil fold' }, 'Coil fold'],
])('labels the reminders of a stage with %j as %s', (overrides, expected) => {
  expect(getStageReminders({ ...BULK_STAGE, ...overrides }, 'Fold').label).toBe(expected);
});

it('creates a stage timer from the duration and the preheat lead', () => {
  const stage = buildStage('Proof', 60, { preheatLeadMin: 40 });
  expect(createStageTimer(bake, stage, 'Fold', NOW)).toMatchObject({
    durationSec: 3600,
    preheatLeadSec: 2400,
    hasStarted: false,
  });
});
