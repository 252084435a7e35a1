import { findBake, upsertBakes } from '@/db/repositories/bakes';
import { type DoughReading, type StageLog, updateCurrentStageLog } from '@/lib/bake';
import { insertReading, removeReading } from '@/lib/bulk/readings';

import { CommandError, requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

/** The stage that the baker is looking at. */
interface StageReference {
  bake: { id: string };
  stageIndex: number;
}

/** `startHeightMm` can come alone, when the baker marks the tub at the start of the stage. */
export type ReadingInput = Partial<DoughReading> & Pick<StageLog, 'startHeightMm'>;

function updateStageLog(
  services: Services,
  { bake: { id }, stageIndex }: StageReference,
  getChanges: (log: StageLog, now: number) => Partial<StageLog>,
): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const bake = requireRecord(await findBake(tx, id), id);
    const log = bake.stageLogs[stageIndex];
    if (!log || stageIndex !== bake.currentStageIndex) {
      throw new CommandError('bulk.stageEnded', `Bake ${id} is not at stage index ${stageIndex}`);
    }
    const updatedBake = updateCurrentStageLog(bake, getChanges(log, now));
    await upsertBakes(tx, [{ ...updatedBake, updatedAt: now }]);
  });
}

/** Logs a reading now, or restores a deleted one that has its `loggedAt`. */
export function saveReading(
  services: Services,
  stage: StageReference,
  { startHeightMm, ...reading }: ReadingInput,
): Promise<void> {
  return updateStageLog(services, stage, (log, now) => ({
    readings: insertReading(log, { loggedAt: now, ...reading }),
    startHeightMm: startHeightMm ?? log.startHeightMm,
  }));
}

export function deleteReading(
  services: Services,
  stage: StageReference,
  loggedAt: number,
): Promise<void> {
  return updateStageLog(services, stage, (log) => ({ readings: removeReading(log, loggedAt) }));
}

/** Undefined returns to the suggested target. */
export function setTargetRise(
  services: Services,
  stage: StageReference,
  targetRisePct: number | undefined,
): Promise<void> {
  return updateStageLog(services, stage, () => ({ targetRisePct }));
}
