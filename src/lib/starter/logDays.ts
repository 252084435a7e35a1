// Calendar days, each as the timestamp of its start in the device's time zone.
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { StarterLog } from './starter';

const SELECTABLE_DAY_COUNT = 31;

export interface LogDay {
  day: number;
  logs: StarterLog[];
}

/** The days that an entry can be moved to, newest first: from the day after it, but not after today. */
export function listSelectableDays(loggedAt: number, now: number): number[] {
  const newestDay = startOfDay(Math.min(now, addDays(loggedAt, 1).getTime()));
  return Array.from({ length: SELECTABLE_DAY_COUNT }, (_, index) =>
    addDays(newestDay, -index).getTime(),
  );
}

/** Takes logs oldest first, and returns both the days and their logs newest first. */
export function groupLogsByDay(logs: readonly StarterLog[]): LogDay[] {
  const groups: LogDay[] = [];
  for (const log of logs.toReversed()) {
    const group = groups.at(-1);
    if (group && log.loggedAt >= group.day) group.logs.push(log);
    else groups.push({ day: startOfDay(log.loggedAt).getTime(), logs: [log] });
  }
  return groups;
}
