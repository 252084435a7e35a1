import type { Bake, StageLog } from '../bake';
import type { Stage } from '../recipe';

/** A stage that `bake` has entered, with its log. */
export interface LoggedStage {
  bake: Bake;
  stageIndex: number;
  stage: Stage;
  log: StageLog;
}

export function listLoggedStages(bake: Bake): LoggedStage[] {
  return bake.recipe.stages.flatMap((stage, stageIndex) => {
    const log = bake.stageLogs[stageIndex];
    return log ? [{ bake, stageIndex, stage, log }] : [];
  });
}
