// Answers a request with a schedule, or with its conflict and the nearest times that work.
import { setMinuteOfDay, stepTime, TIME_STEP_MS } from '../clockTime';
import { sumBy } from '../math';
import type { RecipeContent } from '../recipe';
import { MIN_PER_HOUR, MS_PER_DAY, MS_PER_MIN } from '../time';
import { buildRequestedSchedule, fitSchedule, type ScheduleRequest } from './fitSchedule';
import type { PlanAnchor } from './plan';
import type { QuietHours } from './quietHours';
import {
  findQuietHoursAction,
  getReadyAt,
  listActions,
  type Schedule,
  type ScheduleAction,
} from './schedule';
import { getDurationBounds } from './stageDurations';

/** Quiet hours repeat daily. The second day covers the cold proofs' range and a clock change. */
const SEARCH_STEP_COUNT = (2 * MS_PER_DAY) / TIME_STEP_MS;
const BREAKFAST_MINUTE_OF_DAY = 9 * MIN_PER_HOUR;
const DINNER_MINUTE_OF_DAY = 19 * MIN_PER_HOUR;

export interface PlanConflict {
  /** The first action inside the quiet hours. Undefined when the start has passed. */
  action?: ScheduleAction;
  /** The nearest valid schedules before and after the requested time, where they exist. */
  alternatives: Schedule[];
}

export interface PlanResult {
  /** With a conflict, this has the unchanged durations and must not be saved. */
  schedule: Schedule;
  conflict?: PlanConflict;
}

export function getAnchorTime(schedule: Schedule, anchor: PlanAnchor): number {
  return anchor === 'start' ? schedule.startAt : getReadyAt(schedule);
}

function getEarliestAnchorTime({ stages, anchor, now }: ScheduleRequest): number {
  if (anchor === 'start') return now;
  return now + sumBy(stages, (stage) => getDurationBounds(stage).min) * MS_PER_MIN;
}

function findNearestSchedule(request: ScheduleRequest, direction: 1 | -1): Schedule | undefined {
  const earliestAt = getEarliestAnchorTime(request);
  // stepTime excludes its argument, and earliestAt is a candidate.
  let anchorAt = Math.max(request.anchorAt, earliestAt - 1);
  for (let stepCount = 0; stepCount < SEARCH_STEP_COUNT; stepCount += 1) {
    anchorAt = stepTime(anchorAt, direction);
    if (anchorAt < earliestAt) break;
    const schedule = fitSchedule({ ...request, anchorAt });
    if (schedule) return schedule;
  }
  return undefined;
}

export function planBake(request: ScheduleRequest): PlanResult {
  const fittedSchedule = fitSchedule(request);
  if (fittedSchedule) return { schedule: fittedSchedule };

  const schedule = buildRequestedSchedule(request);
  const isReachable = request.anchorAt >= getEarliestAnchorTime(request);
  const futureActions = listActions(schedule).filter(({ time }) => time >= request.now);
  const action = isReachable ? findQuietHoursAction(futureActions, request.quietHours) : undefined;
  const alternatives = [findNearestSchedule(request, -1), findNearestSchedule(request, 1)].filter(
    (alternative) => alternative !== undefined,
  );
  return { schedule, conflict: { action, alternatives } };
}

/** Returns the first reachable breakfast (dinner, for pizza), or the next time that works. */
export function suggestReadyAt(
  { category, stages }: RecipeContent,
  quietHours: QuietHours,
  now: number,
): number {
  const minuteOfDay = category === 'pizza' ? DINNER_MINUTE_OF_DAY : BREAKFAST_MINUTE_OF_DAY;
  const earliestAt = getReadyAt({ startAt: now + TIME_STEP_MS, stages });
  const sameDayAt = setMinuteOfDay(earliestAt, minuteOfDay);
  const anchorAt =
    sameDayAt >= earliestAt ? sameDayAt : setMinuteOfDay(sameDayAt + MS_PER_DAY, minuteOfDay);
  const request: ScheduleRequest = { stages, anchor: 'ready', anchorAt, quietHours, now };
  const schedule = fitSchedule(request) ?? findNearestSchedule(request, 1);
  return schedule ? getReadyAt(schedule) : anchorAt;
}
