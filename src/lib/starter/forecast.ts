// When a starter will peak. See docs/calculations/starter.md for the method and its sources.
import {
  adjustDurationForTemperature,
  DEFAULT_REFERENCE_TEMP_C,
  isTemperatureReliable,
} from '../fermentation';
import { sumBy } from '../math';
import { DOUBLED_RISE_PCT } from '../rise';
import { MIN_PER_HOUR, MS_PER_MIN } from '../time';
import { type Cycle, findPeak, hasFallen, MIN_HEALTHY_RISE_PCT, type RisePoint } from './cycles';
import { DEFAULT_RATIO, type FeedingRatio, getFeedingRatio, getTotalParts } from './feeding';

const LAG_MIN = 90;
const DOUBLING_MIN = 120;
const MIN_SAMPLE_COUNT = 2;
const MAX_SAMPLE_COUNT = 5;
/** A slower cycle was probably spent in the fridge. */
const MAX_SAMPLE_DURATION_MIN = 36 * MIN_PER_HOUR;
/** The fraction of the time to peak in which most of the visible rise happens. */
const ACTIVE_RISE_FRACTION = 0.5;

interface FeedingConditions {
  ratio?: FeedingRatio;
  tempC?: number;
}

interface PeakSample extends FeedingConditions {
  durationMin: number;
  risePct: number;
}

interface PeakEstimate {
  durationMin: number;
  risePct: number;
  isLowConfidence: boolean;
}

export interface PeakForecast extends RisePoint {
  isLowConfidence: boolean;
}

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const middleValues = sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumBy(middleValues, (value) => value) / middleValues.length;
}

/** A lag, then one doubling time for each halving of the culture's share of the mix. */
function getReferenceDurationMin(ratio = DEFAULT_RATIO): number {
  return LAG_MIN + DOUBLING_MIN * Math.log2(getTotalParts(ratio));
}

const REFERENCE_SAMPLE: PeakSample = {
  tempC: DEFAULT_REFERENCE_TEMP_C,
  durationMin: getReferenceDurationMin(),
  risePct: DOUBLED_RISE_PCT,
};

function getConditions({ feeding }: Cycle): FeedingConditions {
  return { ratio: getFeedingRatio(feeding), tempC: feeding.tempC };
}

/** Below a doubling, only a later reading shows that the highest one was not taken mid-rise. */
function getPeakSample(cycle: Cycle): PeakSample | undefined {
  const peak = findPeak(cycle);
  if (!peak) return undefined;
  const hasLaterReading = cycle.readings.some(({ time }) => time > peak.time);
  const minRisePct = hasLaterReading ? MIN_HEALTHY_RISE_PCT : DOUBLED_RISE_PCT;
  const durationMin = (peak.time - cycle.feeding.loggedAt) / MS_PER_MIN;
  const isPlausible = durationMin >= LAG_MIN && durationMin <= MAX_SAMPLE_DURATION_MIN;
  if (peak.risePct < minRisePct || !isPlausible) return undefined;
  return { ...getConditions(cycle), durationMin, risePct: peak.risePct };
}

/** Estimates the peak of a feeding under `conditions`. The last of `cycles` is not yet complete. */
export function estimatePeak(
  cycles: readonly Cycle[],
  conditions: FeedingConditions,
): PeakEstimate {
  const lastTempC = cycles.flatMap(({ feeding }) => feeding.tempC ?? []).at(-1);
  const actualTempC = conditions.tempC ?? lastTempC ?? DEFAULT_REFERENCE_TEMP_C;
  const ownSamples = cycles.slice(0, -1).flatMap((cycle) => getPeakSample(cycle) ?? []);
  const hasHistory = ownSamples.length >= MIN_SAMPLE_COUNT;
  const samples = hasHistory ? ownSamples.slice(-MAX_SAMPLE_COUNT) : [REFERENCE_SAMPLE];

  const durationsMin = samples.map(({ durationMin, ratio, tempC = actualTempC }) => {
    const ratioFactor = getReferenceDurationMin(conditions.ratio) / getReferenceDurationMin(ratio);
    return adjustDurationForTemperature({
      durationMin: durationMin * ratioFactor,
      referenceTempC: tempC,
      actualTempC,
    });
  });
  return {
    durationMin: getMedian(durationsMin),
    risePct: getMedian(samples.map(({ risePct }) => risePct)),
    isLowConfidence: !hasHistory || !isTemperatureReliable(actualTempC),
  };
}

/** The peak of the current cycle: the estimate, corrected by that cycle's own readings. */
export function forecastPeak(cycles: readonly Cycle[]): PeakForecast | undefined {
  const cycle = cycles.at(-1);
  if (!cycle) return undefined;
  const { durationMin, risePct, isLowConfidence } = estimatePeak(cycles, getConditions(cycle));
  const durationMs = durationMin * MS_PER_MIN;
  const estimatedTime = cycle.feeding.loggedAt + durationMs;

  const highestPoint = findPeak(cycle);
  if (!highestPoint) return { time: estimatedTime, risePct, isLowConfidence };
  if (hasFallen(cycle)) return { ...highestPoint, isLowConfidence: false };

  const remainingFraction = Math.max(0, 1 - highestPoint.risePct / risePct);
  const earliestTime = highestPoint.time + remainingFraction * ACTIVE_RISE_FRACTION * durationMs;
  return {
    time: Math.max(estimatedTime, earliestTime),
    risePct: Math.max(risePct, highestPoint.risePct),
    isLowConfidence,
  };
}
