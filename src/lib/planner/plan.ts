// A saved plan refers to its recipe, so later edits to the recipe reach the bake.
import type { Recipe } from '../recipe';
import type { QuietHours } from './quietHours';
import { findQuietHoursAction, getReadyAt, listActions, type Schedule } from './schedule';
import {
  applyDoughTemperature,
  applyStageDurations,
  listDurationChanges,
  type StageDurations,
} from './stageDurations';

export const PLAN_ANCHORS = ['ready', 'start'] as const;
export type PlanAnchor = (typeof PLAN_ANCHORS)[number];

export interface Plan {
  id: string;
  recipeId: string;
  scaleFactor: number;
  /** Which of `readyAt` and `startAt` the baker chose. */
  anchor: PlanAnchor;
  startAt: number;
  readyAt: number;
  doughTempC?: number;
  /** Only the cold proofs that the planner changed. Other durations derive from the recipe. */
  coldProofDurationsMin: StageDurations;
  updatedAt: number;
}

export interface PlanEntry {
  plan: Plan;
  recipe: Recipe;
}

export function getOppositeAnchor(anchor: PlanAnchor): PlanAnchor {
  return anchor === 'ready' ? 'start' : 'ready';
}

/** Returns the current recipe, unscaled, with the planned temperature and durations. */
export function getPlannedRecipe({ plan, recipe }: PlanEntry): Recipe {
  const adjustedRecipe = applyDoughTemperature(recipe, plan.doughTempC);
  const stages = applyStageDurations(adjustedRecipe.stages, plan.coldProofDurationsMin);
  return { ...adjustedRecipe, stages };
}

export function getPlanSchedule(entry: PlanEntry): Schedule {
  return { startAt: entry.plan.startAt, stages: getPlannedRecipe(entry).stages };
}

/** Returns the fields of a Plan from which `getPlanSchedule` rebuilds `schedule`. */
export function getPlanTimes(
  recipe: Recipe,
  schedule: Schedule,
): Pick<Plan, 'startAt' | 'readyAt' | 'coldProofDurationsMin'> {
  const coldProofEntries = listDurationChanges(recipe.stages, schedule.stages)
    .filter(({ stage }) => stage.kind === 'coldProof')
    .map(({ stage, plannedMin }) => [stage.id, plannedMin]);
  return {
    startAt: schedule.startAt,
    readyAt: getReadyAt(schedule),
    coldProofDurationsMin: Object.fromEntries(coldProofEntries),
  };
}

/** Detects an edit to the recipe or the quiet hours, made after saving, that invalidates the plan. */
export function getPlanWarning(
  entry: PlanEntry,
  quietHours: QuietHours,
): 'recipeChanged' | 'quietHours' | undefined {
  const schedule = getPlanSchedule(entry);
  if (getReadyAt(schedule) !== entry.plan.readyAt) return 'recipeChanged';
  return findQuietHoursAction(listActions(schedule), quietHours) && 'quietHours';
}
