import { findBake, listActiveBakes } from '@/db/repositories/bakes';
import { listPlanDueRecords } from '@/db/repositories/plans';
import { findBakeTimer, findTimer, listTimers } from '@/db/repositories/timers';
import type { Bake } from '@/lib/bake';
import type { Timer } from '@/lib/timer';
import { getEventTimes } from '@/lib/timerEvents';
import { buildTimerEntries, type TimerEntry } from '@/lib/timerList';

import { useClockValue } from './clock';
import { type DatabaseQuery, useDatabaseQuery } from './useDatabaseQuery';

export interface ActiveBake {
  bake: Bake;
  timer?: Timer;
}

export function useTimerEntries(): DatabaseQuery<TimerEntry[]> {
  return useDatabaseQuery(['timerEntries'], async (tx) =>
    buildTimerEntries(await listActiveBakes(tx), await listTimers(tx)),
  );
}

export function useDuePlanCount(): number {
  const records = useDatabaseQuery(['planDueRecords'], listPlanDueRecords).data ?? [];
  return useClockValue((now) => records.filter(({ dueAt }) => dueAt <= now).length);
}

export function useTimer(id: string): DatabaseQuery<Timer> {
  return useDatabaseQuery(['timer', id], (tx) => findTimer(tx, id));
}

/** A finished bake counts as not found. */
export function useActiveBake(id: string): DatabaseQuery<ActiveBake> {
  return useDatabaseQuery(['activeBake', id], async (tx) => {
    const bake = await findBake(tx, id);
    if (!bake || bake.finishedAt !== undefined) return undefined;
    return { bake, timer: await findBakeTimer(tx, id) };
  });
}

/**
 * Returns the time of the latest timer event so far. Statuses and order are the same at that time
 * as they are now, so a component that uses it as `now` re-renders per event and not per second.
 */
export function useLastEventTime(entries: readonly { timer?: Timer }[]): number {
  const eventTimes = getEventTimes(entries.flatMap((entry) => entry.timer ?? []));
  return useClockValue((now) => eventTimes.findLast((time) => time <= now) ?? 0);
}
