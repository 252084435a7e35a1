// A bake's id names the batch that it was started from, so a reused sheet has no state to reset.
import type { Bake } from '../bake';
import type { Dough } from './production';

export function getBakeIdPrefix({ sheetId }: Dough, batchIndex: number): string {
  return `${sheetId}_${batchIndex}_`;
}

/** Returns each batch's latest unfinished bake, by batch index. `activeBakes` is oldest first. */
export function findBatchBakes(dough: Dough, activeBakes: readonly Bake[]): (Bake | undefined)[] {
  const recipeBakes = activeBakes.filter((bake) => bake.recipeId === dough.recipeId);
  return Array.from({ length: dough.batchCount }, (_, batchIndex) =>
    recipeBakes.findLast((bake) => bake.id.startsWith(getBakeIdPrefix(dough, batchIndex))),
  );
}
