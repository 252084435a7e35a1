// The bakers' factor method: a dough ends up at the mean of its flour, room, water and preferment
// temperatures, with the mixer's friction added to their sum.
import { removeFloatError } from './math';

export interface MixConditions {
  flourTempC: number;
  roomTempC: number;
  /** A temperature difference, so no 32 °F offset applies. */
  frictionC: number;
  prefermentTempC?: number;
}

/** Melting 1 g of ice absorbs as much heat as cooling 1 g of water by this many °C. */
const ICE_LATENT_HEAT_C = 80;

export function getFactorCount({
  prefermentTempC,
}: Pick<MixConditions, 'prefermentTempC'>): number {
  return prefermentTempC === undefined ? 3 : 4;
}

function sumConditions({
  flourTempC,
  roomTempC,
  frictionC,
  prefermentTempC = 0,
}: MixConditions): number {
  return flourTempC + roomTempC + frictionC + prefermentTempC;
}

/** Returns °C. The result can be below freezing or above boiling. */
export function calculateWaterTemperature(mix: MixConditions & { targetTempC: number }): number {
  return removeFloatError(mix.targetTempC * getFactorCount(mix) - sumConditions(mix));
}

/** The inverse of `calculateWaterTemperature`. */
export function calculateDoughTemperature(mix: MixConditions & { waterTempC: number }): number {
  return removeFloatError((sumConditions(mix) + mix.waterTempC) / getFactorCount(mix));
}

/** Returns the friction that explains the measured `doughTempC` of a finished mix. */
export function calculateFriction(
  mix: Omit<MixConditions, 'frictionC'> & { doughTempC: number; waterTempC: number },
): number {
  const frictionlessWaterTempC = calculateWaterTemperature({
    ...mix,
    targetTempC: mix.doughTempC,
    frictionC: 0,
  });
  return removeFloatError(frictionlessWaterTempC - mix.waterTempC);
}

/** Returns the fraction of the water to weigh as ice. Above 1, ice cannot reach `waterTempC`. */
export function calculateIceFraction(tapTempC: number, waterTempC: number): number {
  return Math.max(0, (tapTempC - waterTempC) / (tapTempC + ICE_LATENT_HEAT_C));
}
