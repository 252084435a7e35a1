// When a bulk fermentation is likely to be ready. See docs/calculations/fermentation.md.
import { getReferenceTempC, isTemperatureReliable } from '../fermentation';
import { MS_PER_MIN } from '../time';
import { getDueAt, isTimerRunning, type Timer } from '../timer';
import type { LoggedStage } from './loggedStage';
import { getProgressAt, getTimeAtProgress } from './progress';
import { listMeasurements, type Measurement } from './readings';
import { getDoughTempC, getTargetRisePct } from './targetRise';

/** A dough starts slowly: rise ÷ target = progress ^ RISE_EXPONENT. */
const RISE_EXPONENT = 1.5;
/** Limits how much slower than the recipe a low rise reading can make the dough appear. */
const MAX_SLOWDOWN_FACTOR = 2;
const MARGIN_FRACTION = 0.2;
const MIN_MARGIN_MS = 10 * MS_PER_MIN;
const ROUNDING_STEP_MS = 5 * MS_PER_MIN;

export interface ReadyRange {
  status: 'estimated';
  earliestAt: number;
  readyAt: number;
  latestAt: number;
}

export type BulkEstimate = ReadyRange | { status: 'targetReached' | 'unreliable' | 'untimed' };

function roundTime(time: number): number {
  return Math.round(time / ROUNDING_STEP_MS) * ROUNDING_STEP_MS;
}

function estimateReadyRange(bulk: LoggedStage, rise: Measurement): ReadyRange {
  const timeProgress = getProgressAt(bulk, rise.loggedAt);
  const riseProgress = (rise.value / getTargetRisePct(bulk)) ** (1 / RISE_EXPONENT);
  const slowdownFactor =
    riseProgress > 0
      ? Math.min(timeProgress / riseProgress, MAX_SLOWDOWN_FACTOR)
      : MAX_SLOWDOWN_FACTOR;
  const remainingByTime = Math.max(0, 1 - timeProgress);
  const remainingByRise = (1 - riseProgress) * slowdownFactor;
  // An early reading says little; one near the end of the stage decides alone.
  const riseWeight = Math.min(Math.max(timeProgress, riseProgress), 1) ** 2;
  const remainingProgress = (1 - riseWeight) * remainingByTime + riseWeight * remainingByRise;

  const readyAt = getTimeAtProgress(bulk, timeProgress + remainingProgress);
  const uncertainMs =
    readyAt - rise.loggedAt + (1 - riseWeight) * (rise.loggedAt - bulk.log.startedAt);
  const marginMs = Math.max(MARGIN_FRACTION * uncertainMs, MIN_MARGIN_MS);
  return {
    status: 'estimated',
    earliestAt: roundTime(Math.max(readyAt - marginMs, rise.loggedAt)),
    readyAt: roundTime(readyAt),
    latestAt: roundTime(readyAt + marginMs),
  };
}

export function estimateBulk(bulk: LoggedStage): BulkEstimate {
  const { bake, stage, log } = bulk;
  const rise = listMeasurements(log, 'risePct').at(-1) ?? { loggedAt: log.startedAt, value: 0 };
  if (rise.value >= getTargetRisePct(bulk)) return { status: 'targetReached' };
  if (stage.durationMin === 0) return { status: 'untimed' };
  const temperaturesC = [getDoughTempC(bulk), getReferenceTempC(bake.recipe)];
  if (!temperaturesC.every(isTemperatureReliable)) return { status: 'unreliable' };
  return estimateReadyRange(bulk, rise);
}

/** True when `readyAt` is still ahead and the running timer ends at a different time. */
export function canSetTimerToEstimate(timer: Timer, { readyAt }: ReadyRange, now: number): boolean {
  return (
    isTimerRunning(timer) &&
    readyAt > now &&
    Math.abs(getDueAt(timer) - readyAt) >= ROUNDING_STEP_MS
  );
}
