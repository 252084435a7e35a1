// The inputs that the water and dough temperature calculators share, and what follows from them.
import {
  calculateDoughTemperature,
  calculateFriction,
  calculateIceFraction,
  calculateWaterTemperature,
  type MixConditions,
} from '../doughTemperature';
import { roundGrams } from '../scaling';

export interface TemperatureInputs extends Partial<MixConditions> {
  hasPreferment: boolean;
  targetTempC?: number;
  waterTempC?: number;
  tapTempC?: number;
  waterGrams?: number;
  measuredDoughTempC?: number;
  measuredWaterTempC?: number;
}

export const DEFAULT_TEMPERATURE_INPUTS: TemperatureInputs = {
  targetTempC: 25,
  flourTempC: 20,
  roomTempC: 22,
  frictionC: 0,
  hasPreferment: false,
  prefermentTempC: 22,
  waterTempC: 30,
  tapTempC: 15,
  waterGrams: 700,
};

export const FRICTION_PRESETS = [
  { mixer: 'hand', frictionC: 0 },
  { mixer: 'stand', frictionC: 13 },
  { mixer: 'spiral', frictionC: 15 },
] as const;

const MAX_USABLE_WATER_TEMP_C = 60;
export const MAX_YEAST_WATER_TEMP_C = 40;
const MIN_LUKEWARM_TEMP_C = 27;
export const RECOMMENDED_DOUGH_TEMP_C = { min: 23, max: 27 };

export type WaterTempBand = 'belowFreezing' | 'cool' | 'lukewarm' | 'hot' | 'tooHot';
export type DoughTempBand = 'cool' | 'usual' | 'warm';

type IceResult =
  | { status: 'incomplete' | 'unnecessary' | 'insufficient' }
  | { status: 'required'; iceGrams: number; tapGrams: number };

/** Removes the error of a conversion from °F, which would otherwise decide a boundary case. */
function roundTemperature(tempC: number): number {
  return Math.round(tempC * 1e6) / 1e6;
}

export function getMixConditions(inputs: TemperatureInputs): MixConditions | undefined {
  const { flourTempC, roomTempC, frictionC, hasPreferment, prefermentTempC } = inputs;
  if (flourTempC === undefined || roomTempC === undefined || frictionC === undefined) {
    return undefined;
  }
  const conditions = { flourTempC, roomTempC, frictionC };
  if (!hasPreferment) return conditions;
  return prefermentTempC === undefined ? undefined : { ...conditions, prefermentTempC };
}

export function getRequiredWaterTemperature(inputs: TemperatureInputs): number | undefined {
  const conditions = getMixConditions(inputs);
  const { targetTempC } = inputs;
  if (!conditions || targetTempC === undefined) return undefined;
  return roundTemperature(calculateWaterTemperature({ ...conditions, targetTempC }));
}

export function getPredictedDoughTemperature(inputs: TemperatureInputs): number | undefined {
  const conditions = getMixConditions(inputs);
  const { waterTempC } = inputs;
  if (!conditions || waterTempC === undefined) return undefined;
  return roundTemperature(calculateDoughTemperature({ ...conditions, waterTempC }));
}

export function getMeasuredFriction(inputs: TemperatureInputs): number | undefined {
  const conditions = getMixConditions({ ...inputs, frictionC: 0 });
  const { measuredDoughTempC: doughTempC, measuredWaterTempC: waterTempC } = inputs;
  if (!conditions || doughTempC === undefined || waterTempC === undefined) return undefined;
  return roundTemperature(calculateFriction({ ...conditions, doughTempC, waterTempC }));
}

export function calculateIce(inputs: TemperatureInputs): IceResult {
  const waterTempC = getRequiredWaterTemperature(inputs);
  const { tapTempC, waterGrams } = inputs;
  if (waterTempC === undefined || tapTempC === undefined || waterGrams === undefined) {
    return { status: 'incomplete' };
  }
  const iceFraction = calculateIceFraction(roundTemperature(tapTempC), waterTempC);
  if (iceFraction === 0) return { status: 'unnecessary' };
  const iceGrams = roundGrams(waterGrams * iceFraction);
  if (iceGrams > waterGrams) return { status: 'insufficient' };
  return { status: 'required', iceGrams, tapGrams: waterGrams - iceGrams };
}

export function classifyWaterTemperature(tempC: number): WaterTempBand {
  if (tempC < 0) return 'belowFreezing';
  if (tempC > MAX_USABLE_WATER_TEMP_C) return 'tooHot';
  if (tempC > MAX_YEAST_WATER_TEMP_C) return 'hot';
  return tempC < MIN_LUKEWARM_TEMP_C ? 'cool' : 'lukewarm';
}

export function classifyDoughTemperature(tempC: number): DoughTempBand {
  if (tempC < RECOMMENDED_DOUGH_TEMP_C.min) return 'cool';
  return tempC > RECOMMENDED_DOUGH_TEMP_C.max ? 'warm' : 'usual';
}
