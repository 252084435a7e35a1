// Fermentation progress from time and temperature alone. 1 is the end of the stage.
import { adjustDurationForTemperature, getReferenceTempC } from '../fermentation';
import { clamp, sumBy } from '../math';
import { MS_PER_MIN } from '../time';
import type { LoggedStage } from './loggedStage';
import { listMeasurements } from './readings';

/** A period at one temperature. */
interface Interval {
  startAt: number;
  lengthMs: number;
  /** How long the whole stage would take at this temperature. */
  stageDurationMs: number;
}

/** The first reading holds from the start and the last one indefinitely; between two, their mean. */
function listIntervals({ bake, stage, log }: LoggedStage): Interval[] {
  const referenceTempC = getReferenceTempC(bake.recipe);
  const temperatures = listMeasurements(log, 'doughTempC');
  const start = { loggedAt: log.startedAt, value: temperatures[0]?.value ?? referenceTempC };
  return [start, ...temperatures].map((from, index) => {
    const to = temperatures[index] ?? { loggedAt: Infinity, value: from.value };
    const stageDurationMin = adjustDurationForTemperature({
      durationMin: stage.durationMin,
      referenceTempC,
      actualTempC: (from.value + to.value) / 2,
    });
    return {
      startAt: from.loggedAt,
      lengthMs: to.loggedAt - from.loggedAt,
      stageDurationMs: stageDurationMin * MS_PER_MIN,
    };
  });
}

/** The stage's `durationMin` must be positive. */
export function getProgressAt(bulk: LoggedStage, time: number): number {
  return sumBy(
    listIntervals(bulk),
    ({ startAt, lengthMs, stageDurationMs }) =>
      clamp(time - startAt, 0, lengthMs) / stageDurationMs,
  );
}

/** The inverse of `getProgressAt`. */
export function getTimeAtProgress(bulk: LoggedStage, progress: number): number {
  let time = bulk.log.startedAt;
  let remainingProgress = progress;
  for (const { lengthMs, stageDurationMs } of listIntervals(bulk)) {
    const elapsedMs = Math.min(lengthMs, remainingProgress * stageDurationMs);
    time += elapsedMs;
    remainingProgress -= elapsedMs / stageDurationMs;
  }
  return time;
}
