// Finds the smallest change to the cold proofs that keeps every action out of the quiet hours.
import { getTotalDurationMin, type Stage } from '../recipe';
import { MS_PER_MIN } from '../time';
import type { PlanAnchor } from './plan';
import type { QuietHours } from './quietHours';
import {
  findAttendedLastStage,
  findQuietHoursAction,
  listStageActions,
  type Schedule,
} from './schedule';
import {
  applyStageDurations,
  COLD_PROOF_STEP_MIN,
  getDurationBounds,
  MAX_COLD_PROOF_CHANGE_MIN,
  type StageDurations,
} from './stageDurations';

export interface ScheduleRequest {
  stages: Stage[];
  anchor: PlanAnchor;
  /** The start of the first stage or the end of the last, according to `anchor`. */
  anchorAt: number;
  quietHours: QuietHours;
  now: number;
}

/** A valid choice of durations for the stages visited so far, counted from the anchor. */
interface PartialSchedule {
  lengthMin: number;
  changeMin: number;
  durationsMin: StageDurations;
}

/** Returns the schedule at the requested time, without checking it. */
export function buildRequestedSchedule(
  request: ScheduleRequest,
  durationsMin: StageDurations = {},
): Schedule {
  const stages = applyStageDurations(request.stages, durationsMin);
  const offsetMin = request.anchor === 'start' ? 0 : getTotalDurationMin(stages);
  return { startAt: request.anchorAt - offsetMin * MS_PER_MIN, stages };
}

/** `distanceMin` is the time between the anchor and the nearer end of `stage`. */
function isStageAllowed(request: ScheduleRequest, stage: Stage, distanceMin: number): boolean {
  const { anchor, anchorAt, quietHours, now } = request;
  const offsetMin = anchor === 'start' ? distanceMin : -(distanceMin + stage.durationMin);
  const startAt = anchorAt + offsetMin * MS_PER_MIN;
  return startAt >= now && !findQuietHoursAction(listStageActions(stage, startAt), quietHours);
}

/** The remaining stages depend only on `lengthMin`, so each length keeps its smallest change. */
function extendSchedules(
  request: ScheduleRequest,
  partials: readonly PartialSchedule[],
  stage: Stage,
): PartialSchedule[] {
  const { min, max } = getDurationBounds(stage);
  const bestByLength = new Map<number, PartialSchedule>();
  for (let durationMin = max; durationMin >= min; durationMin -= COLD_PROOF_STEP_MIN) {
    const candidate = { ...stage, durationMin };
    const stageChangeMin = Math.abs(durationMin - stage.durationMin);
    for (const partial of partials) {
      const lengthMin = partial.lengthMin + durationMin;
      const changeMin = partial.changeMin + stageChangeMin;
      const best = bestByLength.get(lengthMin);
      if (changeMin > MAX_COLD_PROOF_CHANGE_MIN || (best && best.changeMin <= changeMin)) continue;
      if (!isStageAllowed(request, candidate, partial.lengthMin)) continue;
      const durationsMin =
        min === max ? partial.durationsMin : { ...partial.durationsMin, [stage.id]: durationMin };
      bestByLength.set(lengthMin, { lengthMin, changeMin, durationsMin });
    }
  }
  return [...bestByLength.values()];
}

/** Returns undefined when no schedule starts at or after `now` and avoids the quiet hours. */
export function fitSchedule(request: ScheduleRequest): Schedule | undefined {
  const lastStage = findAttendedLastStage(request.stages);
  // The end is checked as the start of one more stage, of zero length.
  const stages = lastStage ? [...request.stages, { ...lastStage, durationMin: 0 }] : request.stages;
  let partials: PartialSchedule[] = [{ lengthMin: 0, changeMin: 0, durationsMin: {} }];
  for (const stage of request.anchor === 'start' ? stages : stages.toReversed()) {
    partials = extendSchedules(request, partials, stage);
  }
  const [best] = partials.sort((first, second) => first.changeMin - second.changeMin);
  return best && buildRequestedSchedule(request, best.durationsMin);
}
