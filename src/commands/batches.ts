import { findRecipe } from '@/db/repositories/recipes';
import { t } from '@/i18n/i18n';
import { getBakeIdPrefix } from '@/lib/production/batchBakes';
import { collapsePreferments } from '@/lib/production/finalMix';
import type { Dough } from '@/lib/production/production';
import { appendNameSuffix } from '@/lib/recipe';

import { insertBake, type StageEntry } from './bakes';
import { requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

/** Starts a bake with the weights that the sheet shows for the batch. */
export function startBatch(
  services: Services,
  dough: Dough,
  batchIndex: number,
): Promise<StageEntry> {
  const { recipeId, scaleFactor } = dough;
  const id = getBakeIdPrefix(dough, batchIndex) + services.createId();
  const suffix = t('production.batch.bakeSuffix', { position: batchIndex + 1 });
  const name = appendNameSuffix(dough.name, suffix);
  const finalMix = collapsePreferments(dough.batchRecipe);
  // insertBake takes unscaled weights and multiplies them by scaleFactor.
  const ingredients = finalMix.ingredients.map((row) => ({
    ...row,
    grams: row.grams / scaleFactor,
  }));

  return commitChange(services, async (tx, now) => {
    requireRecord(await findRecipe(tx, recipeId), recipeId);
    return insertBake(tx, { id, name, recipe: { ...finalMix, ingredients }, scaleFactor }, now);
  });
}
