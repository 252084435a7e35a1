// The rest of a running bake, assuming that each remaining stage takes its planned time.
import type { Bake } from '../bake';
import { getTotalDurationMin } from '../recipe';
import { MS_PER_MIN, MS_PER_SEC, SEC_PER_MIN } from '../time';
import { getDueAt, getRemainingSec, isTimerRunning, type Timer } from '../timer';
import { getReadyAt, listActions, type ScheduleAction } from './schedule';

interface BakeProjection {
  readyAt: number;
  /** The actions after the current minute. */
  laterActions: ScheduleAction[];
}

/** An untimed or overdue stage could end now, and a stopped timer could start now. */
function getStageEndAt(timer: Timer | undefined, now: number): number {
  if (!timer) return now;
  return isTimerRunning(timer)
    ? Math.max(getDueAt(timer), now)
    : now + getRemainingSec(timer, now) * MS_PER_SEC;
}

export function projectBake(bake: Bake, timer: Timer | undefined, now: number): BakeProjection {
  const stages = bake.recipe.stages.map((stage, index) =>
    timer && index === bake.currentStageIndex
      ? {
          ...stage,
          durationMin: timer.durationSec / SEC_PER_MIN,
          reminderCount: timer.reminders?.count,
        }
      : stage,
  );
  const nextIndex = bake.currentStageIndex + 1;
  const stageEndAt = getStageEndAt(timer, now);
  const startAt = stageEndAt - getTotalDurationMin(stages.slice(0, nextIndex)) * MS_PER_MIN;
  return {
    readyAt: getReadyAt({ startAt: stageEndAt, stages: stages.slice(nextIndex) }),
    laterActions: listActions({ startAt, stages }).filter(({ time }) => time >= now + MS_PER_MIN),
  };
}
