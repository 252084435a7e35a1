// Large data sets for `npm run bench`.
import type { Transaction } from '@/db/database';
import { upsertBakes } from '@/db/repositories/bakes';
import { upsertProductionSheets } from '@/db/repositories/productionSheets';
import { upsertRecipes } from '@/db/repositories/recipes';
import { upsertTimer } from '@/db/repositories/timers';
import { GUIDED_RECIPES } from '@/lib/learn/guidedRecipes';
import { MAX_RUNNING_TIMER_COUNT } from '@/lib/limits';
import { getRecipeContent, type Recipe } from '@/lib/recipe';
import { MS_PER_HOUR } from '@/lib/time';

import { buildFinishedBake } from './sampleBakes';
import { insertLongHistoryStarter } from './sampleStarters';

/** Repeats the bundled recipes, with ids such as `focaccia-1`. */
function buildRecipes(recipeCount: number, now: number): Recipe[] {
  const ordinals = Array.from(
    { length: recipeCount / GUIDED_RECIPES.length },
    (_, index) => index + 1,
  );
  return ordinals.flatMap((ordinal) =>
    GUIDED_RECIPES.map((recipe) => {
      const createdAt = now - ordinal * MS_PER_HOUR;
      return {
        ...getRecipeContent(recipe),
        id: `${recipe.id}-${ordinal}`,
        name: `${recipe.name} ${ordinal}`,
        createdAt,
        updatedAt: createdAt,
      };
    }),
  );
}

/** For each 100 recipes, adds 200 bakes, 500 starter logs and 5 order lines. */
export async function insertLargeRecipeBook(
  tx: Transaction,
  recipeCount: number,
  now: number,
): Promise<void> {
  const recipes = buildRecipes(recipeCount, now);
  const bakes = recipes.flatMap((recipe) =>
    [4, 5].map((rating) =>
      buildFinishedBake(`${recipe.id}-${rating}`, recipe, recipe.createdAt, { rating }),
    ),
  );
  const lines = recipes.slice(0, recipeCount / 20).map(({ id, name }) => ({
    id,
    recipeId: id,
    recipeName: name,
    pieceCount: 40,
    pieceGrams: 800,
  }));

  await upsertRecipes(tx, recipes);
  await upsertBakes(tx, bakes);
  await insertLongHistoryStarter(tx, 5 * recipeCount, now);
  await upsertProductionSheets(tx, [
    {
      id: 'wholesale',
      name: 'Wholesale',
      lossPct: 2,
      mixerCapacityGrams: 15_000,
      lines,
      createdAt: now,
      updatedAt: now,
    },
  ]);
}

/** Each has under an hour left, so every countdown changes each second. */
export async function insertMaximumTimers(tx: Transaction, now: number): Promise<void> {
  for (let ordinal = 1; ordinal <= MAX_RUNNING_TIMER_COUNT; ordinal += 1) {
    await upsertTimer(tx, {
      id: `rack-${ordinal}`,
      name: `Rack ${ordinal}`,
      durationSec: 600 + ordinal * 60,
      startedAt: now,
      hasStarted: true,
    });
  }
}
