import { savePlan } from '@/commands/plans';
import { advanceStage, createBake, updateCurrentStageLog } from '@/lib/bake';
import { listLoggedStages } from '@/lib/bulk/loggedStage';

import { getTimeAfter, NOW } from './clock';
import { buildIngredient, buildRecipe, buildStage, seedRecipe } from './factories';

/** 18 h 30 min from start to finish, at 24 °C. */
export const SOURDOUGH = buildRecipe({
  name: 'Sourdough',
  ingredients: [...buildRecipe().ingredients, buildIngredient('Starter', 200, 'starter')],
  stages: [
    buildStage('Mix', 15, { kind: 'mix' }),
    buildStage('Bulk', 300, { kind: 'bulk', reminderIntervalMin: 30, reminderCount: 4 }),
    buildStage('Shape', 30, { kind: 'shape' }),
    buildStage('Retard', 720, { kind: 'coldProof', preheatLeadMin: 60 }),
    buildStage('Bake', 45, { kind: 'bake' }),
  ],
});

/** Reads "09 14:30" as that day of January 2027 in the tests' time zone. NOW is "08 09:00". */
export function parseJanuaryTime(text) {
  return Date.parse(`2027-01-${text.replace(' ', 'T')}:00+01:00`);
}

/** Starts at 10:00 on the day of NOW, with a cold proof of 17 h. */
export function buildPlan(overrides = {}) {
  return {
    scaleFactor: 1,
    anchor: 'start',
    startAt: parseJanuaryTime('08 10:00'),
    readyAt: parseJanuaryTime('09 09:30'),
    coldProofDurationsMin: { retard: 1020 },
    ...overrides,
  };
}

export async function seedPlan(services, overrides = {}) {
  const recipeId = await seedRecipe(services, SOURDOUGH);
  return { recipeId, planId: await savePlan(services, buildPlan({ recipeId, ...overrides })) };
}

/** Returns the second stage of `recipe`, entered at NOW. A reading's `minute` counts from then. */
export function buildBulk({ recipe = SOURDOUGH, readings = [], ...log } = {}) {
  const bake = advanceStage(createBake({ id: 'bake', recipe, scaleFactor: 1 }, NOW), false, NOW);
  const loggedReadings = readings.map(({ minute, ...values }) => ({
    loggedAt: getTimeAfter(minute),
    ...values,
  }));
  return listLoggedStages(updateCurrentStageLog(bake, { ...log, readings: loggedReadings }))[1];
}
