import { startBake } from '@/commands/bakes';
import { createRecipe } from '@/commands/recipes';
import { startQuickTimer } from '@/commands/timers';
import { createTimer, startTimer } from '@/lib/timer';

import { NOW } from './clock';

export function buildIngredient(name, grams, role, overrides = {}) {
  return { id: name.toLowerCase(), name, grams, role, ...overrides };
}

export function buildStage(title, durationMin, overrides = {}) {
  return {
    id: title.toLowerCase(),
    kind: 'other',
    title,
    instructions: '',
    durationMin,
    ...overrides,
  };
}

/** 1,000 g flour, 700 g water and 20 g salt, without stages. */
export function buildRecipe(overrides = {}) {
  return {
    name: 'White loaf',
    category: 'bread',
    ingredients: [
      buildIngredient('Flour', 1000, 'flour'),
      buildIngredient('Water', 700, 'water'),
      buildIngredient('Salt', 20, 'salt'),
    ],
    stages: [],
    ...overrides,
  };
}

/** A two-hour timer started at NOW. */
export function buildRunningTimer(overrides = {}) {
  return startTimer(
    createTimer({ id: 'timer', name: 'White loaf', durationSec: 7200, ...overrides }, NOW),
    NOW,
  );
}

export const FOLD_REMINDERS = { label: 'Fold', intervalSec: 1800, count: 3, completedCount: 0 };

/** Two hours with a fold every 30 minutes. */
export const BULK_STAGE = buildStage('Bulk', 120, { kind: 'bulk', reminderIntervalMin: 30 });

/** Stores a recipe and returns its id. */
export function seedRecipe(services, overrides = {}) {
  return createRecipe(services, buildRecipe(overrides));
}

/** Starts a bake with nothing to weigh, so that its first timer runs at once. */
export async function seedRunningBake(services, overrides = {}) {
  const recipeId = await seedRecipe(services, {
    ingredients: [],
    stages: [BULK_STAGE, buildStage('Shape', 10)],
    ...overrides,
  });
  const { bakeId } = await startBake(services, recipeId);
  return { recipeId, bakeId };
}

/** Starts one-hour quick timers and returns their ids. */
export function seedQuickTimers(services, timerCount) {
  return Promise.all(
    Array.from({ length: timerCount }, (_, index) =>
      startQuickTimer(services, { name: `Timer ${index + 1}`, durationSec: 3600 }),
    ),
  );
}
