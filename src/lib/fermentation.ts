// How temperature changes the speed of fermentation. See docs/calculations/fermentation.md.
import { clamp } from './math';
import type { RecipeContent } from './recipe';

/** The temperature that a duration assumes when none is stated. */
export const DEFAULT_REFERENCE_TEMP_C = 24;

const RATE_FACTOR_PER_10_C = 3.4;
const MIN_RELIABLE_TEMP_C = 15;
/** Sourdough yeast grows fastest near the first temperature, and its bacteria near the second. */
const TAPER_START_TEMP_C = 27;
const MAX_RELIABLE_TEMP_C = 32;

export const RELIABLE_TEMP_C = { min: MIN_RELIABLE_TEMP_C, max: MAX_RELIABLE_TEMP_C };

export function getReferenceTempC(recipe: RecipeContent): number {
  return recipe.doughTempC ?? DEFAULT_REFERENCE_TEMP_C;
}

export function isTemperatureReliable(tempC: number): boolean {
  return tempC >= MIN_RELIABLE_TEMP_C && tempC <= MAX_RELIABLE_TEMP_C;
}

/** Exponential up to 27 °C; from there the slope falls linearly, to zero at 32 °C. */
function getRelativeRate(tempC: number): number {
  const taperWidthC = MAX_RELIABLE_TEMP_C - TAPER_START_TEMP_C;
  const excessC = clamp(tempC - TAPER_START_TEMP_C, 0, taperWidthC);
  const effectiveTempC = Math.min(tempC, MAX_RELIABLE_TEMP_C) - excessC ** 2 / (2 * taperWidthC);
  return RATE_FACTOR_PER_10_C ** (effectiveTempC / 10);
}

interface DurationAdjustment {
  durationMin: number;
  referenceTempC: number;
  actualTempC: number;
}

/** Returns the minutes at `actualTempC` that ferment as far as `durationMin` at `referenceTempC`. */
export function adjustDurationForTemperature({
  durationMin,
  referenceTempC,
  actualTempC,
}: DurationAdjustment): number {
  return durationMin * (getRelativeRate(referenceTempC) / getRelativeRate(actualTempC));
}
