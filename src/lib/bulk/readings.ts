import type { DoughReading, StageLog } from '../bake';
import type { NumberRange } from '../limits';
import { calculateRisePct } from '../rise';

export const DOUGH_RISE_PCT_RANGE: NumberRange = { quantity: 'percent', min: 0, max: 400 };
export const DOUGH_HEIGHT_MM_RANGE: NumberRange = { quantity: 'millimetres', min: 1, max: 2000 };

export interface Measurement {
  loggedAt: number;
  value: number;
}

/** Returns the values of the readings that have `field`, oldest first. */
export function listMeasurements(
  { readings = [] }: StageLog,
  field: 'doughTempC' | 'risePct',
): Measurement[] {
  return readings.flatMap(({ loggedAt, [field]: value }) =>
    value === undefined ? [] : [{ loggedAt, value }],
  );
}

export function getLatestValue(log: StageLog, field: 'doughTempC' | 'risePct'): number | undefined {
  return listMeasurements(log, field).at(-1)?.value;
}

/** Returns a whole percentage, because a dough's surface is too uneven for more precision. */
export function convertHeightToRisePct(heightMm: number, startHeightMm: number): number {
  return Math.round(calculateRisePct(heightMm, startHeightMm));
}

export function removeReading({ readings = [] }: StageLog, loggedAt: number): DoughReading[] {
  return readings.filter((reading) => reading.loggedAt !== loggedAt);
}

export function hasMeasurement({ doughTempC, risePct }: Partial<DoughReading>): boolean {
  return doughTempC !== undefined || risePct !== undefined;
}

/** Replaces a reading that has the same `loggedAt`, and omits one without a measurement. */
export function insertReading(log: StageLog, reading: DoughReading): DoughReading[] {
  return [...removeReading(log, reading.loggedAt), reading]
    .filter(hasMeasurement)
    .sort((first, second) => first.loggedAt - second.loggedAt);
}
