// The rows of the Timers screen: unfinished bakes and quick timers, most urgent first.
import type { Bake } from './bake';
import { getDueAt, getRemainingSec, isTimerRunning, type Timer } from './timer';
import { getElapsedEvents, getNextEvent, type TimerEvent } from './timerEvents';

/** A quick timer has no bake, and a bake in an untimed stage has no timer. */
export interface TimerEntry {
  id: string;
  name: string;
  bake?: Bake;
  timer?: Timer;
}

export interface EntryEvent {
  entry: TimerEntry;
  timer: Timer;
  event: TimerEvent;
}

export function buildTimerEntries(bakes: readonly Bake[], timers: readonly Timer[]): TimerEntry[] {
  const bakeEntries = bakes.map((bake) => ({
    id: bake.id,
    name: bake.name,
    bake,
    timer: timers.find((timer) => timer.bakeId === bake.id),
  }));
  const quickTimerEntries = timers
    .filter((timer) => timer.bakeId === undefined)
    .map((timer) => ({ id: timer.id, name: timer.name, timer }));
  return [...bakeEntries, ...quickTimerEntries];
}

/** Returns the latest elapsed event of a running timer: its end, or a reminder that is still open. */
export function getDueEvent({ timer }: TimerEntry, now: number): TimerEvent | undefined {
  return timer && isTimerRunning(timer) ? getElapsedEvents(timer, now).at(-1) : undefined;
}

function getSortKey(entry: TimerEntry, now: number): { rank: number; time: number } {
  const dueEvent = getDueEvent(entry, now);
  if (dueEvent) return { rank: 0, time: dueEvent.triggerAt };
  if (!entry.timer) return { rank: 3, time: 0 };
  if (isTimerRunning(entry.timer)) return { rank: 1, time: getDueAt(entry.timer) };
  return { rank: 2, time: getRemainingSec(entry.timer, now) };
}

/** Orders due entries, then running by due time, then stopped by remaining time, then untimed. */
export function sortTimerEntries(entries: readonly TimerEntry[], now: number): TimerEntry[] {
  return entries
    .map((entry) => ({ entry, ...getSortKey(entry, now) }))
    .sort((first, second) => first.rank - second.rank || first.time - second.time)
    .map(({ entry }) => entry);
}

/** Returns each running timer's due event, or else its next event, earliest first. */
export function getMostUrgentEvents(entries: readonly TimerEntry[], now: number): EntryEvent[] {
  return entries
    .flatMap((entry) => {
      const { timer } = entry;
      const event = timer && (getDueEvent(entry, now) ?? getNextEvent(timer, now));
      return event && isTimerRunning(timer) ? [{ entry, timer, event }] : [];
    })
    .sort((first, second) => first.event.triggerAt - second.event.triggerAt);
}

/** Returns the events of running timers with `from` < triggerAt <= `to`. */
export function getEventsBetween(
  entries: readonly TimerEntry[],
  from: number,
  to: number,
): EntryEvent[] {
  return entries.flatMap((entry) => {
    const { timer } = entry;
    if (!timer || !isTimerRunning(timer)) return [];
    return getElapsedEvents(timer, to)
      .filter((event) => event.triggerAt > from)
      .map((event) => ({ entry, timer, event }));
  });
}
