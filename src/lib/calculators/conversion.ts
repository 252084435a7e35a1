// Kitchen conversions: weights, volumes, yeasts and oven temperatures.
import { removeFloatError } from '../math';
import {
  convertToDisplayUnit,
  convertToStoredUnit,
  GRAMS_PER_OUNCE,
  type UnitSettings,
} from '../units';

export const CONVERSION_MODES = ['volume', 'weight', 'percent', 'yeast', 'oven'] as const;

export const MASS_UNITS = ['g', 'kg', 'oz', 'lb'] as const;
export const VOLUME_UNITS = ['cup', 'tbsp', 'tsp'] as const;
export type MassUnit = (typeof MASS_UNITS)[number];
type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type MeasureUnit = MassUnit | VolumeUnit;

export const GRAMS_PER_MASS_UNIT: Record<MassUnit, number> = {
  g: 1,
  kg: 1000,
  oz: GRAMS_PER_OUNCE,
  lb: 16 * GRAMS_PER_OUNCE,
};

const TABLESPOONS_PER_CUP = 16;
const TEASPOONS_PER_CUP = 48;
const SMALLEST_CUP_MEASURE = 1 / 4;

export const YEAST_TYPES = ['fresh', 'activeDry', 'instant'] as const;
type YeastType = (typeof YEAST_TYPES)[number];

/** The weight of each yeast that replaces 1 g of fresh yeast. */
const YEAST_RATIOS: Record<YeastType, number> = { fresh: 1, activeDry: 0.4, instant: 0.33 };

export interface GasMark {
  mark: string;
  /** The customary dial settings, which are not exact conversions of each other. */
  degrees: Record<UnitSettings['tempUnit'], number>;
}

export const GAS_MARKS: readonly GasMark[] = [
  { mark: '¼', degrees: { C: 110, F: 225 } },
  { mark: '½', degrees: { C: 120, F: 250 } },
  { mark: '1', degrees: { C: 140, F: 275 } },
  { mark: '2', degrees: { C: 150, F: 300 } },
  { mark: '3', degrees: { C: 160, F: 325 } },
  { mark: '4', degrees: { C: 180, F: 350 } },
  { mark: '5', degrees: { C: 190, F: 375 } },
  { mark: '6', degrees: { C: 200, F: 400 } },
  { mark: '7', degrees: { C: 220, F: 425 } },
  { mark: '8', degrees: { C: 230, F: 450 } },
  { mark: '9', degrees: { C: 240, F: 475 } },
];

const DIAL_STEPS = { C: 10, F: 25 };
const BOILING_POINT_C = 100;
const FAHRENHEIT_UNITS: UnitSettings = { weightUnit: 'g', tempUnit: 'F' };

/** An amount with a unit of its own is stored as typed, because the unit settings do not apply. */
export interface ConversionInputs {
  mode: (typeof CONVERSION_MODES)[number];
  weight: { amount?: number; unit: MassUnit };
  volume: { amount?: number; unit: MeasureUnit; ingredientName: string };
  percent: { grams?: number; flourGrams?: number; ingredientName: string };
  yeast: { grams?: number; sourceType: YeastType; targetType: YeastType };
  oven: { degrees?: number; scale: UnitSettings['tempUnit'] | 'gas'; gasMark: string };
}

export const DEFAULT_CONVERSION_INPUTS: ConversionInputs = {
  mode: 'volume',
  weight: { amount: 1, unit: 'lb' },
  volume: { amount: 1, unit: 'cup', ingredientName: 'Bread flour' },
  percent: { grams: 20, flourGrams: 1000, ingredientName: 'Salt' },
  yeast: { grams: 21, sourceType: 'fresh', targetType: 'instant' },
  oven: { degrees: 450, scale: 'F', gasMark: '8' },
};

export function isMassUnit(unit: MeasureUnit): boolean {
  return unit in GRAMS_PER_MASS_UNIT;
}

export function getGramsPerMeasureUnit(gramsPerCup: number): Record<MeasureUnit, number> {
  return {
    ...GRAMS_PER_MASS_UNIT,
    cup: gramsPerCup,
    tbsp: gramsPerCup / TABLESPOONS_PER_CUP,
    tsp: gramsPerCup / TEASPOONS_PER_CUP,
  };
}

/** Returns the largest unit in which a kitchen's cups and spoons can measure `cupCount`. */
export function selectVolumeUnit(cupCount: number): VolumeUnit {
  if (cupCount >= SMALLEST_CUP_MEASURE) return 'cup';
  return cupCount * TABLESPOONS_PER_CUP >= 1 ? 'tbsp' : 'tsp';
}

export function calculateEquivalentYeastGrams(
  grams: number,
  sourceType: YeastType,
  targetType: YeastType,
): number {
  return removeFloatError((grams * YEAST_RATIOS[targetType]) / YEAST_RATIOS[sourceType]);
}

export function convertDegrees(
  degrees: number,
  scale: UnitSettings['tempUnit'],
): GasMark['degrees'] {
  return scale === 'C'
    ? { C: degrees, F: convertToDisplayUnit(degrees, 'temperature', FAHRENHEIT_UNITS) }
    : { C: convertToStoredUnit(degrees, 'temperature', FAHRENHEIT_UNITS), F: degrees };
}

/** Up to boiling the value stays exact, because it is then a dough's temperature, not an oven's. */
export function roundToDialSetting(
  degrees: GasMark['degrees'],
  scale: UnitSettings['tempUnit'],
): number {
  if (degrees.C <= BOILING_POINT_C) return degrees[scale];
  return Math.round(degrees[scale] / DIAL_STEPS[scale]) * DIAL_STEPS[scale];
}

/** Returns undefined for a temperature beyond the ends of the dial. */
export function findNearestGasMark(tempF: number): GasMark | undefined {
  return GAS_MARKS.find(({ degrees }) => Math.abs(degrees.F - tempF) <= DIAL_STEPS.F / 2);
}
