// A bake moves through a snapshot of its recipe, one stage at a time.
import {
  appendNameSuffix,
  getRecipeContent,
  getStageIngredients,
  type RecipeContent,
  type Stage,
} from './recipe';
import { scaleRecipe } from './scaling';
import { SEC_PER_MIN } from './time';
import { createTimer, type ReminderSeries, type Timer } from './timer';
import { countReminders } from './timerEvents';

/** A measurement during a bulk stage. It has a temperature, a rise or both. */
export interface DoughReading {
  /** Unique within its stage. */
  loggedAt: number;
  doughTempC?: number;
  risePct?: number;
}

/** What happened in a stage. */
export interface StageLog {
  startedAt: number;
  endedAt?: number;
  isSkipped?: boolean;
  /** Oldest first. */
  readings?: DoughReading[];
  /** Set only when the baker replaces the suggested target. */
  targetRisePct?: number;
  /** The dough's height at the start of the stage, kept for the next reading. */
  startHeightMm?: number;
}

export interface BakeReview {
  rating?: number;
  ambientTempC?: number;
  note?: string;
}

export interface Bake extends BakeReview {
  id: string;
  /** Undefined once the recipe has been deleted. */
  recipeId?: string;
  /** Unique among unfinished bakes. */
  name: string;
  /** The recipe as it was at the start, already scaled by `scaleFactor`. */
  recipe: RecipeContent;
  scaleFactor: number;
  /** Equals the stage count after the last stage, while the bake waits for its review. */
  currentStageIndex: number;
  /** One log for each stage entered so far, by stage index. */
  stageLogs: StageLog[];
  weighedIngredientIds: string[];
  startedAt: number;
  finishedAt?: number;
  updatedAt: number;
}

/** `options.recipe` is unscaled. */
export function createBake(
  options: Pick<Bake, 'id' | 'recipeId' | 'name' | 'recipe' | 'scaleFactor'>,
  now: number,
): Bake {
  return {
    ...options,
    recipe: scaleRecipe(getRecipeContent(options.recipe), options.scaleFactor),
    currentStageIndex: 0,
    stageLogs: [{ startedAt: now }],
    weighedIngredientIds: [],
    startedAt: now,
    updatedAt: now,
  };
}

/** Returns `name`, or "name #2", "name #3" and so on when it is in use. */
export function getUniqueBakeName(name: string, usedNames: readonly string[]): string {
  let uniqueName = name;
  for (let ordinal = 2; usedNames.includes(uniqueName); ordinal += 1) {
    uniqueName = appendNameSuffix(name, `#${ordinal}`);
  }
  return uniqueName;
}

export function getCurrentStage(bake: Bake): Stage | undefined {
  return bake.recipe.stages[bake.currentStageIndex];
}

export function getNextStage(bake: Bake): Stage | undefined {
  return bake.recipe.stages[bake.currentStageIndex + 1];
}

export function updateCurrentStageLog(bake: Bake, changes: Partial<StageLog>): Bake {
  return {
    ...bake,
    stageLogs: bake.stageLogs.map((log, index) =>
      index === bake.currentStageIndex ? { ...log, ...changes } : log,
    ),
  };
}

export function advanceStage(bake: Bake, isSkipped: boolean, now: number): Bake {
  const { stageLogs } = updateCurrentStageLog(bake, { endedAt: now, isSkipped });
  return {
    ...bake,
    currentStageIndex: bake.currentStageIndex + 1,
    stageLogs: getNextStage(bake) ? [...stageLogs, { startedAt: now }] : stageLogs,
    updatedAt: now,
  };
}

export function toggleWeighedIngredient(bake: Bake, ingredientId: string): Bake {
  const ids = bake.weighedIngredientIds;
  return {
    ...bake,
    weighedIngredientIds: ids.includes(ingredientId)
      ? ids.filter((id) => id !== ingredientId)
      : [...ids, ingredientId],
  };
}

/** Drops the snapshot's instructions, which keeps the history and its backup small. */
export function completeBake(bake: Bake, review: BakeReview, now: number): Bake {
  const stages = bake.recipe.stages.map((stage) => ({ ...stage, instructions: '' }));
  return {
    ...bake,
    ...review,
    recipe: { ...bake.recipe, stages },
    finishedAt: bake.stageLogs.at(-1)?.endedAt ?? now,
    updatedAt: now,
  };
}

/** True when there is something to weigh, or an oven to load, before the stage's timer starts. */
export function needsManualStart({ recipe, currentStageIndex }: Bake, stage: Stage): boolean {
  const isOvenLoaded = recipe.stages[currentStageIndex - 1]?.kind === 'bake';
  return (
    getStageIngredients(recipe, stage.id).length > 0 || (stage.kind === 'bake' && !isOvenLoaded)
  );
}

/** `foldLabel` is the translated default label of a bulk stage's reminders. */
export function getStageReminders(stage: Stage, foldLabel: string): ReminderSeries | undefined {
  if (stage.reminderIntervalMin === undefined) return undefined;
  return {
    label: stage.reminderLabel ?? (stage.kind === 'bulk' ? foldLabel : stage.title),
    intervalSec: stage.reminderIntervalMin * SEC_PER_MIN,
    // The count is fixed here, so extending the timer adds no reminders.
    count: countReminders(stage.durationMin, stage.reminderIntervalMin, stage.reminderCount),
    completedCount: 0,
  };
}

/** Returns a ready timer for `stage`, the bake's current stage. */
export function createStageTimer(bake: Bake, stage: Stage, foldLabel: string, now: number): Timer {
  return createTimer(
    {
      id: `${bake.id}.${bake.currentStageIndex}`,
      bakeId: bake.id,
      name: bake.name,
      stageTitle: stage.title,
      durationSec: stage.durationMin * SEC_PER_MIN,
      reminders: getStageReminders(stage, foldLabel),
      preheatLeadSec: stage.preheatLeadMin && stage.preheatLeadMin * SEC_PER_MIN,
    },
    now,
  );
}
