import { BAKERS_PCT_RANGE, DOUGH_GRAMS_RANGE, type NumberRange } from '../limits';
import { convertToStoredUnit, type UnitSettings } from '../units';

export const GRAMS_FROM_ZERO_RANGE: NumberRange = { ...DOUGH_GRAMS_RANGE, min: 0 };
export const PCT_FROM_ZERO_RANGE: NumberRange = { ...BAKERS_PCT_RANGE, min: 0 };
export const PREFERMENT_FLOUR_PCT_RANGE: NumberRange = { quantity: 'percent', min: 1, max: 100 };
export const FRICTION_C_RANGE: NumberRange = { quantity: 'temperatureDifference', min: 0, max: 30 };
export const WATER_TEMP_C_RANGE: NumberRange = { quantity: 'temperature', min: 0, max: 100 };
export const MEASURE_AMOUNT_RANGE: NumberRange = { quantity: 'unitless', min: 0.01, max: 100_000 };
export const OVEN_DEGREES_RANGE: NumberRange = { quantity: 'unitless', min: 0, max: 1000 };

/** Starts a temperature range at zero on the baker's scale, which in °F admits frozen flour. */
export function extendToScaleZero(range: NumberRange, units: UnitSettings): NumberRange {
  return { ...range, min: convertToStoredUnit(0, range.quantity, units) };
}
