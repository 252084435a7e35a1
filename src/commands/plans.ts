import type { Transaction } from '@/db/database';
import { clearDeletion, recordDeletion } from '@/db/repositories/deletedRecords';
import { deletePlanRow, findPlan, storedQuietHours, upsertPlans } from '@/db/repositories/plans';
import { findRecipe } from '@/db/repositories/recipes';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import { getPlannedRecipe, type Plan } from '@/lib/planner/plan';
import type { QuietHours } from '@/lib/planner/quietHours';
import { isScaleFactorAllowed } from '@/lib/scaling';

import { insertBake, type StageEntry } from './bakes';
import { CommandError, requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

type PlanInput = Omit<Plan, 'id' | 'updatedAt'> & { id?: string };

/** Creates a plan when `input` has no id; otherwise updates or restores it. Returns its id. */
export function savePlan(services: Services, input: PlanInput): Promise<string> {
  return commitChange(services, async (tx, now) => {
    requireRecord(await findRecipe(tx, input.recipeId), input.recipeId);
    const { id = services.createId() } = input;
    const updatedAt = await getNextVersionTime(tx, id, now);
    await upsertPlans(tx, [{ ...input, id, updatedAt }]);
    await clearDeletion(tx, id);
    return id;
  });
}

async function removePlan(tx: Transaction, planId: string, now: number): Promise<void> {
  await recordDeletion(tx, planId, now);
  await deletePlanRow(tx, planId);
}

export function deletePlan(services: Services, planId: string): Promise<void> {
  return commitChange(services, (tx, now) => removePlan(tx, planId, now));
}

/** Replaces the plan with a bake that starts now, at the planned scale and durations. */
export function startPlannedBake(services: Services, planId: string): Promise<StageEntry> {
  return commitChange(services, async (tx, now) => {
    const plan = requireRecord(await findPlan(tx, planId), planId);
    const { recipeId, scaleFactor } = plan;
    const recipe = requireRecord(await findRecipe(tx, recipeId), recipeId);
    // The recipe's weights can have grown since the plan was saved.
    if (scaleFactor > 1 && !isScaleFactorAllowed(recipe.ingredients, scaleFactor)) {
      throw new CommandError(
        'planner.tooLarge',
        `scaleFactor ${scaleFactor} takes recipe ${recipeId} above MAX_DOUGH_GRAMS`,
      );
    }
    await removePlan(tx, planId, now);
    const plannedRecipe = getPlannedRecipe({ plan, recipe });
    return insertBake(tx, { id: services.createId(), recipe: plannedRecipe, scaleFactor }, now);
  });
}

export function updateQuietHours(
  { database }: Services,
  changes: Partial<QuietHours>,
): Promise<void> {
  return database.write((tx) => storedQuietHours.update(tx, changes));
}
