import { calculateFormula } from '../formula';
import type { NumberRange } from '../limits';
import { removeFloatError, sumBy } from '../math';
import { roundWeight } from '../roundWeight';
import type { UnitSettings } from '../units';

export const WEIGHT_NAMES = ['retainedStarterGrams', 'flourGrams', 'waterGrams'] as const;
export type FeedingWeights = Record<(typeof WEIGHT_NAMES)[number], number>;

/** Parts by weight for one part of starter. */
export interface FeedingRatio {
  flourParts: number;
  waterParts: number;
}

export const DEFAULT_RATIO: FeedingRatio = { flourParts: 2, waterParts: 2 };
export const DEFAULT_RETAINED_GRAMS = 25;

export const FEEDING_GRAMS_RANGE: NumberRange = { quantity: 'weight', min: 0.1, max: 200_000 };
export const BUILD_GRAMS_RANGE: NumberRange = { quantity: 'weight', min: 1, max: 100_000 };
export const RESERVED_GRAMS_RANGE: NumberRange = { ...BUILD_GRAMS_RANGE, min: 0 };

const RATIO_PRESETS: FeedingRatio[] = [
  { flourParts: 1, waterParts: 1 },
  DEFAULT_RATIO,
  { flourParts: 5, waterParts: 5 },
];

/** Absorbs the rounding of weights to whole grams. */
const RATIO_RELATIVE_TOLERANCE = 0.05;

/** Undefined unless all three weights were recorded. */
export function getFeedingWeights({
  retainedStarterGrams,
  flourGrams,
  waterGrams,
}: Partial<FeedingWeights> = {}): FeedingWeights | undefined {
  if (!retainedStarterGrams || !flourGrams || !waterGrams) return undefined;
  return { retainedStarterGrams, flourGrams, waterGrams };
}

export function getTotalGrams(weights: FeedingWeights): number {
  return sumBy(WEIGHT_NAMES, (name) => weights[name]);
}

export function getFeedingRatio(feeding?: Partial<FeedingWeights>): FeedingRatio | undefined {
  const weights = getFeedingWeights(feeding);
  if (!weights) return undefined;
  return {
    flourParts: weights.flourGrams / weights.retainedStarterGrams,
    waterParts: weights.waterGrams / weights.retainedStarterGrams,
  };
}

export function isSameRatio(first: FeedingRatio, second: FeedingRatio): boolean {
  return (
    Math.abs(first.flourParts / second.flourParts - 1) <= RATIO_RELATIVE_TOLERANCE &&
    Math.abs(first.waterParts / second.waterParts - 1) <= RATIO_RELATIVE_TOLERANCE
  );
}

/** The presets, followed by `previousRatio` when it is none of them. */
export function listRatioOptions(previousRatio: FeedingRatio | undefined): FeedingRatio[] {
  const isCustom =
    previousRatio && !RATIO_PRESETS.some((preset) => isSameRatio(previousRatio, preset));
  return isCustom ? [...RATIO_PRESETS, previousRatio] : RATIO_PRESETS;
}

export function getTotalParts({ flourParts, waterParts }: FeedingRatio): number {
  return 1 + flourParts + waterParts;
}

export function applyRatio(
  retainedStarterGrams: number,
  ratio: FeedingRatio,
  units: UnitSettings,
): FeedingWeights {
  return {
    retainedStarterGrams,
    flourGrams: roundWeight(retainedStarterGrams * ratio.flourParts, units),
    waterGrams: roundWeight(retainedStarterGrams * ratio.waterParts, units),
  };
}

/** Rounds each weight up to a whole gram, so that the build never falls short of `totalGrams`. */
export function calculateBuild(totalGrams: number, ratio: FeedingRatio): FeedingWeights {
  function getGrams(parts: number): number {
    return Math.ceil(removeFloatError((totalGrams * parts) / getTotalParts(ratio)));
  }
  return {
    retainedStarterGrams: getGrams(1),
    flourGrams: getGrams(ratio.flourParts),
    waterGrams: getGrams(ratio.waterParts),
  };
}

/** The retained starter is taken to have the water-to-flour ratio of `previousWeights`. */
export function calculateFeedingHydration(
  weights: FeedingWeights,
  previousWeights = weights,
): number | undefined {
  const hydrationPct = (previousWeights.waterGrams * 100) / previousWeights.flourGrams;
  return calculateFormula([
    { role: 'starter', grams: weights.retainedStarterGrams, hydrationPct },
    { role: 'flour', grams: weights.flourGrams },
    { role: 'water', grams: weights.waterGrams },
  ]).hydrationPct;
}
