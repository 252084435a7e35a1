import type { Transaction } from '@/db/database';
import { upsertPlans } from '@/db/repositories/plans';
import { setMinuteOfDay } from '@/lib/clockTime';
import { getPlanTimes, type Plan } from '@/lib/planner/plan';
import { planBake } from '@/lib/planner/planBake';
import { DEFAULT_QUIET_HOURS } from '@/lib/planner/quietHours';
import { MIN_PER_HOUR, MS_PER_DAY } from '@/lib/time';

import { buildSampleRecipe, type SampleRecipeId } from './sampleRecipes';

/** Returns the plan `<recipe id>-plan`, ready at `hour` o'clock in `dayCount` days. */
function buildPlan(recipeId: SampleRecipeId, dayCount: number, hour: number, now: number): Plan {
  const recipe = buildSampleRecipe(recipeId, now);
  const { schedule } = planBake({
    stages: recipe.stages,
    anchor: 'ready',
    anchorAt: setMinuteOfDay(now + dayCount * MS_PER_DAY, hour * MIN_PER_HOUR),
    quietHours: DEFAULT_QUIET_HOURS,
    now,
  });
  return {
    id: `${recipeId}-plan`,
    recipeId,
    scaleFactor: 1,
    anchor: 'ready',
    ...getPlanTimes(recipe, schedule),
    updatedAt: now,
  };
}

export function insertSamplePlans(tx: Transaction, now: number): Promise<void> {
  return upsertPlans(tx, [buildPlan('pizza', 2, 19, now), buildPlan('croissants', 4, 12, now)]);
}
