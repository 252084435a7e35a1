import { roundGrams } from './scaling';
import type { UnitSettings } from './units';

/** Applies `roundGrams` only when weights are shown in grams: it would turn 32 oz into 31.99 oz. */
export function roundWeight(grams: number, { weightUnit }: UnitSettings): number {
  return weightUnit === 'g' ? roundGrams(grams) : grams;
}
