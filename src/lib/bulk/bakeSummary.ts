// What a bake's stage logs say about how it went.
import type { Bake, StageLog } from '../bake';
import { sumBy } from '../math';
import type { Stage } from '../recipe';
import { MS_PER_MIN } from '../time';
import { listLoggedStages } from './loggedStage';
import { listMeasurements } from './readings';

/** Returns 0 for a stage that has not ended. */
export function getActualDurationMin({ startedAt, endedAt = startedAt }: StageLog): number {
  return Math.round((endedAt - startedAt) / MS_PER_MIN);
}

export function getBakeDurationMin(bake: Bake): number {
  return sumBy(bake.stageLogs, getActualDurationMin);
}

interface BakeSummary {
  /** Undefined when `durationMin` is that of the whole bake. */
  bulkStage?: Stage;
  durationMin: number;
  /** The mean of the bulk stage's readings. */
  doughTempC?: number;
}

/** Summarises the first bulk stage that was not skipped, or else the whole bake. */
export function summarizeBake(bake: Bake): BakeSummary {
  const bulk = listLoggedStages(bake).find(
    ({ stage, log }) => stage.kind === 'bulk' && !log.isSkipped,
  );
  if (!bulk) return { durationMin: getBakeDurationMin(bake) };
  const temperatures = listMeasurements(bulk.log, 'doughTempC');
  return {
    bulkStage: bulk.stage,
    durationMin: getActualDurationMin(bulk.log),
    doughTempC:
      temperatures.length > 0
        ? sumBy(temperatures, ({ value }) => value) / temperatures.length
        : undefined,
  };
}
