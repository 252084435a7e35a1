// Conversion between stored units (grams, °C) and the units that the baker chose.
import { removeFloatError } from './math';

export const WEIGHT_UNITS = ['g', 'oz'] as const;
export const TEMP_UNITS = ['C', 'F'] as const;

export interface UnitSettings {
  weightUnit: (typeof WEIGHT_UNITS)[number];
  tempUnit: (typeof TEMP_UNITS)[number];
}

export type Quantity =
  | 'weight'
  | 'temperature'
  | 'temperatureDifference'
  | 'percent'
  | 'millimetres'
  | 'hours'
  | 'minutes'
  | 'seconds'
  | 'unitless';

export const GRAMS_PER_OUNCE = 28.349523125;

/** displayValue = storedValue × factor + offset */
interface LinearConversion {
  factor: number;
  offset: number;
}

function getConversion(quantity: Quantity, units: UnitSettings): LinearConversion {
  if (quantity === 'weight' && units.weightUnit === 'oz') {
    return { factor: 1 / GRAMS_PER_OUNCE, offset: 0 };
  }
  if (quantity === 'temperature' && units.tempUnit === 'F') {
    return { factor: 1.8, offset: 32 };
  }
  if (quantity === 'temperatureDifference' && units.tempUnit === 'F') {
    return { factor: 1.8, offset: 0 };
  }
  return { factor: 1, offset: 0 };
}

export function convertToDisplayUnit(
  storedValue: number,
  quantity: Quantity,
  units: UnitSettings,
): number {
  const { factor, offset } = getConversion(quantity, units);
  return removeFloatError(storedValue * factor + offset);
}

export function convertToStoredUnit(
  displayValue: number,
  quantity: Quantity,
  units: UnitSettings,
): number {
  const { factor, offset } = getConversion(quantity, units);
  return removeFloatError((displayValue - offset) / factor);
}
