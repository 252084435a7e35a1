// Stages on the clock, and the moments at which they need the baker.
import { getTotalDurationMin, type Stage } from '../recipe';
import { MS_PER_MIN } from '../time';
import { countReminders } from '../timerEvents';
import { isInQuietHours, type QuietHours } from './quietHours';

/** Each stage starts when the previous one ends. */
export interface Schedule {
  startAt: number;
  stages: Stage[];
}

export interface ScheduleAction {
  kind: 'start' | 'reminder' | 'preheat' | 'end';
  time: number;
  stage: Stage;
}

export function getReadyAt({ startAt, stages }: Schedule): number {
  return startAt + getTotalDurationMin(stages) * MS_PER_MIN;
}

/** Omits the stage's end, which is the start of the next stage. */
export function listStageActions(stage: Stage, startAt: number): ScheduleAction[] {
  const { durationMin, reminderIntervalMin, reminderCount, preheatLeadMin } = stage;
  const actions: ScheduleAction[] = [{ kind: 'start', time: startAt, stage }];
  if (reminderIntervalMin !== undefined) {
    const count = countReminders(durationMin, reminderIntervalMin, reminderCount);
    for (let ordinal = 1; ordinal <= count; ordinal += 1) {
      const time = startAt + ordinal * reminderIntervalMin * MS_PER_MIN;
      actions.push({ kind: 'reminder', time, stage });
    }
  }
  if (preheatLeadMin !== undefined && preheatLeadMin < durationMin) {
    const time = startAt + (durationMin - preheatLeadMin) * MS_PER_MIN;
    actions.push({ kind: 'preheat', time, stage });
  }
  return actions;
}

/** Returns the last stage if the baker has to end it. Cooling after the oven ends unattended. */
export function findAttendedLastStage(stages: readonly Stage[]): Stage | undefined {
  const lastStage = stages.at(-1);
  const isCooling = lastStage?.kind === 'other' && stages.some(({ kind }) => kind === 'bake');
  return isCooling ? undefined : lastStage;
}

/** Returns the actions in time order. */
export function listActions({ startAt, stages }: Schedule): ScheduleAction[] {
  const actions: ScheduleAction[] = [];
  let time = startAt;
  for (const stage of stages) {
    actions.push(...listStageActions(stage, time));
    time += stage.durationMin * MS_PER_MIN;
  }
  const lastStage = findAttendedLastStage(stages);
  if (lastStage) actions.push({ kind: 'end', time, stage: lastStage });
  return actions.sort((first, second) => first.time - second.time);
}

export function findQuietHoursAction(
  actions: readonly ScheduleAction[],
  quietHours: QuietHours,
): ScheduleAction | undefined {
  return actions.find((action) => isInQuietHours(action.time, quietHours));
}
