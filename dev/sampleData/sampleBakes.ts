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
  type DoughReading,
  getCurrentStage,
  updateCurrentStageLog,
} from '@/lib/bake';
import { sumBy } from '@/lib/math';
import type { Recipe, Stage } from '@/lib/recipe';
import { MS_PER_MIN } from '@/lib/time';
import { startTimer } from '@/lib/timer';
import { completeReminders } from '@/lib/timerEvents';

/** The sample dough is at 22 °C, so its bulk takes longer than the recipe says. */
const BULK_OVERRUN_MIN = 70;
const READING_FRACTIONS = [0.25, 0.5, 0.75, 1];

function getSampleDurationMin({ kind, durationMin }: Stage): number {
  return kind === 'bulk' ? durationMin + BULK_OVERRUN_MIN : durationMin;
}

function buildReadings(startedAt: number, durationMs: number): DoughReading[] {
  return READING_FRACTIONS.map((fraction) => ({
    loggedAt: startedAt + fraction * durationMs,
    doughTempC: 22,
    risePct: Math.round(65 * fraction ** 1.5),
  }));
}

/** Returns a bake that entered `stageIndex` at `enteredAt`, with readings for an earlier bulk. */
function buildBakeAtStage(id: string, recipe: Recipe, stageIndex: number, enteredAt: number): Bake {
  const earlierStages = recipe.stages.slice(0, stageIndex);
  let time = enteredAt - sumBy(earlierStages, getSampleDurationMin) * MS_PER_MIN;
  let bake = createBake(
    { id, recipeId: recipe.id, name: recipe.name, recipe, scaleFactor: 1 },
    time,
  );
  for (const stage of earlierStages) {
    const durationMs = getSampleDurationMin(stage) * MS_PER_MIN;
    if (stage.kind === 'bulk') {
      bake = updateCurrentStageLog(bake, { readings: buildReadings(time, durationMs) });
    }
    time += durationMs;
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
