import type { Transaction } from '@/db/database';
import { upsertBakes } from '@/db/repositories/bakes';
import { deleteBakeTimer, upsertTimer } from '@/db/repositories/timers';
import { t } from '@/i18n/i18n';
import {
  advanceStage,
  type Bake,
  type BakeReview,
  completeBake,
  createBake,
  createStageTimer,
  getCurrentStage,
} from '@/lib/bake';
import { getTotalDurationMin, type Recipe } from '@/lib/recipe';
import { MS_PER_MIN } from '@/lib/time';
import { startTimer } from '@/lib/timer';
import { completeReminders } from '@/lib/timerEvents';

/** Returns a bake that entered `stageIndex` at `enteredAt`, after every earlier stage ran as planned. */
function buildBakeAtStage(id: string, recipe: Recipe, stageIndex: number, enteredAt: number): Bake {
  const earlierStages = recipe.stages.slice(0, stageIndex);
  let time = enteredAt - getTotalDurationMin(earlierStages) * MS_PER_MIN;
  let bake = createBake(
    { id, recipeId: recipe.id, name: recipe.name, recipe, scaleFactor: 1 },
    time,
  );
  for (const stage of earlierStages) {
    time += stage.durationMin * MS_PER_MIN;
    bake = advanceStage(bake, false, time);
  }
  return bake;
}

export function buildFinishedBake(
  id: string,
  recipe: Recipe,
  finishedAt: number,
  review: BakeReview,
): Bake {
  return completeBake(
    buildBakeAtStage(id, recipe, recipe.stages.length, finishedAt),
    review,
    finishedAt,
  );
}

/** Stores the bake `<recipe id>-bake`, `elapsedMin` into the timer of its stage `stageIndex`. */
export async function insertRunningBake(
  tx: Transaction,
  recipe: Recipe,
  stageIndex: number,
  elapsedMin: number,
  now: number,
): Promise<void> {
  const enteredAt = now - elapsedMin * MS_PER_MIN;
  const bake = buildBakeAtStage(`${recipe.id}-bake`, recipe, stageIndex, enteredAt);
  const stage = getCurrentStage(bake);
  if (!stage) throw new Error(`Recipe ${recipe.id} has no stage at index ${stageIndex}`);
  const timer = startTimer(createStageTimer(bake, stage, t('timers.fold'), enteredAt), enteredAt);
  await upsertBakes(tx, [bake]);
  await deleteBakeTimer(tx, bake.id);
  await upsertTimer(tx, completeReminders(timer, now));
}
