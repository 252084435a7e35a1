// A batch is linked to its bake by recipe and name, so a reused sheet has no state to reset.
import { t } from '@/i18n/i18n';
import type { Bake } from '@/lib/bake';
import type { Dough } from '@/lib/production/production';
import { appendNameSuffix } from '@/lib/recipe';

/** "Country sourdough (batch 2)". */
export function formatBatchBakeName({ name }: Dough, batchIndex: number): string {
  return appendNameSuffix(name, t('production.batch.bakeSuffix', { position: batchIndex + 1 }));
}

/** Returns each batch's latest unfinished bake, by batch index. `activeBakes` is oldest first. */
export function findBatchBakes(dough: Dough, activeBakes: readonly Bake[]): (Bake | undefined)[] {
  const recipeBakes = activeBakes.filter((bake) => bake.recipeId === dough.recipeId);
  return Array.from({ length: dough.batchCount }, (_, batchIndex) =>
    // A batch that is started again has a name that ends in "#2".
    recipeBakes.findLast((bake) => bake.name.startsWith(formatBatchBakeName(dough, batchIndex))),
  );
}
