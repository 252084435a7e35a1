// How far a dough should rise in bulk. See docs/calculations/fermentation.md.
import { getReferenceTempC } from '../fermentation';
import type { NumberRange } from '../limits';
import { DOUBLED_RISE_PCT } from '../rise';
import type { LoggedStage } from './loggedStage';
import { DOUGH_RISE_PCT_RANGE, getLatestValue } from './readings';

export const TARGET_RISE_PCT_RANGE: NumberRange = { ...DOUGH_RISE_PCT_RANGE, min: 10 };

const RISE_STEP_PCT = 5;

/** From The Sourdough Journey. A warmer dough ferments for longer in the fridge, so it stops lower. */
const COLD_PROOF_TARGETS = [
  { tempC: 18.3, risePct: 100 },
  { tempC: 21.1, risePct: 75 },
  { tempC: 23.9, risePct: 50 },
  { tempC: 26.7, risePct: 30 },
] as const;

/** Interpolates between the table's rows, and holds its first and last value beyond them. */
function interpolateTargetPct(tempC: number): number {
  let lower: { tempC: number; risePct: number } = COLD_PROOF_TARGETS[0];
  if (tempC <= lower.tempC) return lower.risePct;
  for (const upper of COLD_PROOF_TARGETS) {
    if (tempC <= upper.tempC) {
      const fraction = (tempC - lower.tempC) / (upper.tempC - lower.tempC);
      return lower.risePct + fraction * (upper.risePct - lower.risePct);
    }
    lower = upper;
  }
  return lower.risePct;
}

/** Returns the latest reading, or else the temperature that the recipe assumes. */
export function getDoughTempC({ bake, log }: LoggedStage): number {
  return getLatestValue(log, 'doughTempC') ?? getReferenceTempC(bake.recipe);
}

/** A starter row makes a sourdough, whatever the category. Other stages may precede the cold proof. */
export function isColdProofedSourdough({ bake: { recipe }, stageIndex }: LoggedStage): boolean {
  return (
    recipe.ingredients.some(({ role }) => role === 'starter') &&
    recipe.stages.slice(stageIndex + 1).some(({ kind }) => kind === 'coldProof')
  );
}

export function suggestTargetRisePct(bulk: LoggedStage): number {
  if (!isColdProofedSourdough(bulk)) return DOUBLED_RISE_PCT;
  return Math.round(interpolateTargetPct(getDoughTempC(bulk)) / RISE_STEP_PCT) * RISE_STEP_PCT;
}

export function getTargetRisePct(bulk: LoggedStage): number {
  return bulk.log.targetRisePct ?? suggestTargetRisePct(bulk);
}
