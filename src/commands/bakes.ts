import type { Transaction } from '@/db/database';
import { deleteBakeRow, findBake, listActiveBakes, upsertBakes } from '@/db/repositories/bakes';
import { clearDeletion, recordDeletion } from '@/db/repositories/deletedRecords';
import { findRecipe } from '@/db/repositories/recipes';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import { deleteBakeTimer, findBakeTimer, upsertTimer } from '@/db/repositories/timers';
import { t } from '@/i18n/i18n';
import {
  advanceStage,
  type Bake,
  type BakeReview,
  completeBake,
  createBake,
  createStageTimer,
  getCurrentStage,
  getUniqueBakeName,
  needsManualStart,
  toggleWeighedIngredient,
} from '@/lib/bake';
import type { Recipe, Stage } from '@/lib/recipe';
import { isTimerRunning, startTimer, type Timer } from '@/lib/timer';

import { CommandError, requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';
import { hasTimerCapacity, requireTimerCapacity } from './timers';

export interface StageEntry {
  bakeId: string;
  /** The stage's timer would have started by itself, but the limit of running timers is reached. */
  isTimerBlocked: boolean;
}

/** A bake and its timer as they were before a stage change. */
export interface BakeCheckpoint {
  bake: Bake;
  timer?: Timer;
}

/** Stores `bake` and replaces its timer with that of its current stage. */
async function enterCurrentStage(tx: Transaction, bake: Bake, now: number): Promise<StageEntry> {
  await upsertBakes(tx, [bake]);
  await deleteBakeTimer(tx, bake.id);

  const stage = getCurrentStage(bake);
  if (!stage || stage.durationMin === 0) return { bakeId: bake.id, isTimerBlocked: false };

  const timer = createStageTimer(bake, stage, t('timers.fold'), now);
  const isAutomatic = !needsManualStart(bake, stage);
  const hasCapacity = await hasTimerCapacity(tx);
  await upsertTimer(tx, isAutomatic && hasCapacity ? startTimer(timer, now) : timer);
  return { bakeId: bake.id, isTimerBlocked: isAutomatic && !hasCapacity };
}

export function enterNextStage(
  tx: Transaction,
  bake: Bake,
  isSkipped: boolean,
  now: number,
): Promise<StageEntry> {
  return enterCurrentStage(tx, advanceStage(bake, isSkipped, now), now);
}

interface NewBake {
  id: string;
  recipe: Recipe;
  scaleFactor: number;
  /** Defaults to the recipe's name. */
  name?: string;
}

/** A recipe without stages gets one untimed stage, at which everything is weighed. */
export async function insertBake(
  tx: Transaction,
  { id, recipe, scaleFactor, name = recipe.name }: NewBake,
  now: number,
): Promise<StageEntry> {
  const mixStage: Stage = {
    id: 'mix',
    kind: 'mix',
    title: t('bake.defaultStage'),
    instructions: '',
    durationMin: 0,
  };
  const usedNames = (await listActiveBakes(tx)).map((bake) => bake.name);
  const bake = createBake(
    {
      id,
      recipeId: recipe.id,
      name: getUniqueBakeName(name, usedNames),
      recipe: recipe.stages.length > 0 ? recipe : { ...recipe, stages: [mixStage] },
      scaleFactor,
    },
    now,
  );
  return enterCurrentStage(tx, bake, now);
}

export function startBake(
  services: Services,
  recipeId: string,
  scaleFactor = 1,
): Promise<StageEntry> {
  return commitChange(services, async (tx, now) => {
    const recipe = requireRecord(await findRecipe(tx, recipeId), recipeId);
    return insertBake(tx, { id: services.createId(), recipe, scaleFactor }, now);
  });
}

interface AdvanceOptions {
  bakeId: string;
  /** The stage that the baker is looking at. */
  stageIndex: number;
  isSkipped: boolean;
}

/** Returns undefined, and changes nothing, when the bake has already left `stageIndex`. */
export function advanceBake(
  services: Services,
  { bakeId, stageIndex, isSkipped }: AdvanceOptions,
): Promise<(StageEntry & { checkpoint: BakeCheckpoint }) | undefined> {
  return commitChange(services, async (tx, now) => {
    const bake = requireRecord(await findBake(tx, bakeId), bakeId);
    if (bake.currentStageIndex !== stageIndex || !getCurrentStage(bake)) return undefined;
    const checkpoint = { bake, timer: await findBakeTimer(tx, bakeId) };
    return { ...(await enterNextStage(tx, bake, isSkipped, now)), checkpoint };
  });
}

export function undoAdvance(services: Services, { bake, timer }: BakeCheckpoint): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const { currentStageIndex, finishedAt, recipeId } = requireRecord(
      await findBake(tx, bake.id),
      bake.id,
    );
    if (finishedAt !== undefined || currentStageIndex !== bake.currentStageIndex + 1) {
      throw new CommandError(
        'bake.undoOutdated',
        `Bake ${bake.id} is finished or at stage index ${currentStageIndex}`,
      );
    }
    await upsertBakes(tx, [{ ...bake, recipeId, updatedAt: now }]);
    await deleteBakeTimer(tx, bake.id);
    if (!timer) return;
    if (isTimerRunning(timer)) await requireTimerCapacity(tx);
    await upsertTimer(tx, timer);
  });
}

export function toggleWeighed(
  { database }: Services,
  bakeId: string,
  ingredientId: string,
): Promise<void> {
  return database.write(async (tx) => {
    const bake = requireRecord(await findBake(tx, bakeId), bakeId);
    await upsertBakes(tx, [
      { ...toggleWeighedIngredient(bake, ingredientId), updatedAt: Date.now() },
    ]);
  });
}

async function removeBake(tx: Transaction, bakeId: string, now: number): Promise<void> {
  await recordDeletion(tx, bakeId, now);
  await deleteBakeRow(tx, bakeId);
}

/** Adds the bake to its recipe's history. A bake whose recipe was deleted has no history to join. */
export function finishBake(services: Services, bakeId: string, review: BakeReview): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const bake = requireRecord(await findBake(tx, bakeId), bakeId);
    await deleteBakeTimer(tx, bakeId);
    if (bake.recipeId === undefined) await removeBake(tx, bakeId, now);
    else await upsertBakes(tx, [completeBake(bake, review, now)]);
  });
}

export function cancelBake(services: Services, bakeId: string): Promise<void> {
  return commitChange(services, (tx, now) => removeBake(tx, bakeId, now));
}

/** Stores an edited review, or restores a bake that was deleted from the history. */
export function saveFinishedBake(services: Services, bake: Bake): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const recipeId = requireRecord(bake.recipeId, bake.id);
    requireRecord(await findRecipe(tx, recipeId), recipeId);
    const updatedAt = await getNextVersionTime(tx, bake.id, now);
    await upsertBakes(tx, [{ ...bake, updatedAt }]);
    await clearDeletion(tx, bake.id);
  });
}

export function deleteFinishedBake(services: Services, bakeId: string): Promise<void> {
  return commitChange(services, (tx, now) => removeBake(tx, bakeId, now));
}
