// The two ways in which a plan's durations differ from its recipe's: temperature and cold proofs.
import {
  adjustDurationForTemperature,
  getReferenceTempC,
  isTemperatureReliable,
} from '../fermentation';
import { MAX_DURATION_MIN } from '../limits';
import { clamp } from '../math';
import type { RecipeContent, Stage } from '../recipe';

/** Limits the sum of the changes to all cold proofs of a recipe. */
export const MAX_COLD_PROOF_CHANGE_MIN = 720;
export const COLD_PROOF_STEP_MIN = 15;
const MAX_SHORTENING_FRACTION = 1 / 3;
const MAX_LENGTHENING_FRACTION = 1 / 2;
const RISE_STEP_MIN = 5;

/** Minutes by stage id. */
export type StageDurations = Record<string, number>;

/** Rounds down to whole steps, so that the recipe's own duration is always a candidate. */
function limitChange(changeMin: number): number {
  const allowedMin = Math.min(changeMin, MAX_COLD_PROOF_CHANGE_MIN);
  return Math.floor(allowedMin / COLD_PROOF_STEP_MIN) * COLD_PROOF_STEP_MIN;
}

/** Returns the durations that the planner may give `stage`. Only a cold proof has more than one. */
export function getDurationBounds({ kind, durationMin }: Stage): { min: number; max: number } {
  if (kind !== 'coldProof') return { min: durationMin, max: durationMin };
  const extraMin = Math.min(durationMin * MAX_LENGTHENING_FRACTION, MAX_DURATION_MIN - durationMin);
  return {
    min: durationMin - limitChange(durationMin * MAX_SHORTENING_FRACTION),
    max: durationMin + limitChange(extraMin),
  };
}

/** Clamps each duration to its stage's bounds, which move when the recipe is edited. */
export function applyStageDurations(
  stages: readonly Stage[],
  durationsMin: StageDurations,
): Stage[] {
  return stages.map((stage) => {
    const { min, max } = getDurationBounds(stage);
    return { ...stage, durationMin: clamp(durationsMin[stage.id] ?? stage.durationMin, min, max) };
  });
}

function isTemperatureDependent({ kind, durationMin }: Stage): boolean {
  return (kind === 'bulk' || kind === 'proof') && durationMin > 0;
}

export function isTemperatureAdjustable(recipe: RecipeContent): boolean {
  return (
    isTemperatureReliable(getReferenceTempC(recipe)) && recipe.stages.some(isTemperatureDependent)
  );
}

/** Also sets the recipe's `doughTempC`, so that the bulk monitor does not scale a second time. */
export function applyDoughTemperature<Content extends RecipeContent>(
  recipe: Content,
  doughTempC: number | undefined,
): Content {
  if (doughTempC === undefined || !isTemperatureAdjustable(recipe)) return recipe;
  const stages = recipe.stages.map((stage) => {
    if (!isTemperatureDependent(stage)) return stage;
    const { durationMin } = stage;
    const adjustedMin = adjustDurationForTemperature({
      durationMin,
      referenceTempC: getReferenceTempC(recipe),
      actualTempC: doughTempC,
    });
    const changeMin = Math.round((adjustedMin - durationMin) / RISE_STEP_MIN) * RISE_STEP_MIN;
    return { ...stage, durationMin: clamp(durationMin + changeMin, 1, MAX_DURATION_MIN) };
  });
  return { ...recipe, doughTempC, stages };
}

export interface DurationChange {
  /** The stage as the recipe has it. */
  stage: Stage;
  plannedMin: number;
}

export function listDurationChanges(
  recipeStages: readonly Stage[],
  plannedStages: readonly Stage[],
): DurationChange[] {
  return recipeStages.flatMap((stage) =>
    plannedStages
      .filter(({ id, durationMin }) => id === stage.id && durationMin !== stage.durationMin)
      .map(({ durationMin }) => ({ stage, plannedMin: durationMin })),
  );
}
