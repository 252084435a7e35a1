// Sample records have fixed ids, so loading twice adds nothing and a test can open them by URL.
import type { Transaction } from '@/db/database';
import { upsertBakes } from '@/db/repositories/bakes';
import { upsertNotes } from '@/db/repositories/notes';
import { upsertRecipes } from '@/db/repositories/recipes';
import { upsertTimer } from '@/db/repositories/timers';
import { MS_PER_DAY, MS_PER_MIN } from '@/lib/time';

import { buildFinishedBake, insertRunningBake } from './sampleBakes';
import { insertSamplePlans } from './samplePlans';
import { insertSampleProductionSheets } from './sampleProductionSheets';
import { buildSampleRecipe, SAMPLE_RECIPE_IDS } from './sampleRecipes';
import { insertSampleStarters } from './sampleStarters';

async function insertRecipeBook(tx: Transaction, now: number): Promise<void> {
  const sourdough = buildSampleRecipe('sourdough', now);
  const notedAt = now - 9 * MS_PER_DAY;
  await upsertRecipes(
    tx,
    SAMPLE_RECIPE_IDS.map((id) => buildSampleRecipe(id, now)),
  );
  await upsertNotes(tx, [
    {
      id: 'sourdough-note',
      recipeId: sourdough.id,
      text: 'Cold kitchen. Bulk needed an extra hour, and warmer water helped.',
      ambientTempC: 19,
      createdAt: notedAt,
      updatedAt: notedAt,
    },
  ]);
  await upsertBakes(tx, [
    buildFinishedBake('sourdough-best', sourdough, now - 2 * MS_PER_DAY, {
      rating: 5,
      ambientTempC: 22,
      note: 'Open crumb and a proper ear.',
    }),
    buildFinishedBake('sourdough-first', sourdough, notedAt, { rating: 4, ambientTempC: 19 }),
    buildFinishedBake(
      'baguettes-first',
      buildSampleRecipe('baguettes', now),
      now - 8 * MS_PER_DAY,
      { rating: 4 },
    ),
    buildFinishedBake('pizza-first', buildSampleRecipe('pizza', now), now - 11 * MS_PER_DAY, {
      rating: 5,
    }),
  ]);
}

async function insertRunningTimers(tx: Transaction, now: number): Promise<void> {
  const baguettes = buildSampleRecipe('baguettes', now);
  const proofIndex = baguettes.stages.findLastIndex((stage) => stage.kind === 'proof');
  const overdueMin = (baguettes.stages[proofIndex]?.durationMin ?? 0) + 2;
  await insertRunningBake(tx, buildSampleRecipe('sourdough', now), 2, 78, now);
  await insertRunningBake(tx, baguettes, proofIndex, overdueMin, now);
  await upsertTimer(tx, {
    id: 'oven',
    name: 'Preheat oven',
    durationSec: 2700,
    startedAt: now - 36 * MS_PER_MIN,
    hasStarted: true,
  });
}

export async function insertSampleData(tx: Transaction, now: number): Promise<void> {
  await insertRecipeBook(tx, now);
  await insertRunningTimers(tx, now);
  await insertSampleStarters(tx, now);
  await insertSamplePlans(tx, now);
  await insertSampleProductionSheets(tx, now);
}
