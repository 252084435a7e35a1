// The moments at which a timer needs the baker: repeating reminders, preheating, and its end.
import { MS_PER_SEC } from './time';
import { getDueAt, getElapsedSec, isTimerRunning, type Timer } from './timer';

interface TimerEventBase {
  /** Meaningful only while the timer is running. */
  triggerAt: number;
  offsetSec: number;
}

export interface ReminderEvent extends TimerEventBase {
  kind: 'reminder';
  label: string;
  /** 1-based position among `count` reminders. */
  ordinal: number;
  count: number;
  isCompleted: boolean;
}

export type TimerEvent = ReminderEvent | (TimerEventBase & { kind: 'preheat' | 'due' });

/** Counts the reminders that fall strictly before the end, up to `maxCount`. */
export function countReminders(duration: number, interval: number, maxCount = Infinity): number {
  return Math.max(0, Math.min(Math.ceil(duration / interval) - 1, maxCount));
}

export function getReminderEvents({ reminders, durationSec, startedAt }: Timer): ReminderEvent[] {
  if (!reminders) return [];
  const count = countReminders(durationSec, reminders.intervalSec, reminders.count);
  return Array.from({ length: count }, (_, index) => {
    const offsetSec = (index + 1) * reminders.intervalSec;
    return {
      kind: 'reminder',
      label: reminders.label,
      ordinal: index + 1,
      count,
      isCompleted: index < reminders.completedCount,
      offsetSec,
      triggerAt: startedAt + offsetSec * MS_PER_SEC,
    };
  });
}

/** Returns the events that the baker has not handled, elapsed or not, in time order. */
export function getOpenEvents(timer: Timer): TimerEvent[] {
  const { durationSec, preheatLeadSec } = timer;
  const dueAt = getDueAt(timer);
  const events: TimerEvent[] = getReminderEvents(timer).filter((event) => !event.isCompleted);
  if (preheatLeadSec !== undefined && preheatLeadSec < durationSec) {
    events.push({
      kind: 'preheat',
      offsetSec: durationSec - preheatLeadSec,
      triggerAt: dueAt - preheatLeadSec * MS_PER_SEC,
    });
  }
  events.push({ kind: 'due', offsetSec: durationSec, triggerAt: dueAt });
  return events.sort((first, second) => first.triggerAt - second.triggerAt);
}

/** Returns the open events whose time has come. They stay elapsed while the timer is paused. */
export function getElapsedEvents(timer: Timer, now: number): TimerEvent[] {
  return getOpenEvents(timer).filter((event) => event.triggerAt <= (timer.pausedAt ?? now));
}

export function getNextEvent(timer: Timer, now: number): TimerEvent | undefined {
  return getOpenEvents(timer).find((event) => event.triggerAt > (timer.pausedAt ?? now));
}

/** Whole seconds, rounded up. Negative once the event has elapsed. */
export function getSecUntilEvent(timer: Timer, event: TimerEvent, now: number): number {
  return Math.ceil((event.triggerAt - (timer.pausedAt ?? now)) / MS_PER_SEC);
}

/** Returns every time at which the status or order of `timers` changes, ascending. */
export function getEventTimes(timers: readonly Timer[]): number[] {
  return timers
    .filter(isTimerRunning)
    .flatMap((timer) => getOpenEvents(timer).map((event) => event.triggerAt))
    .sort((first, second) => first - second);
}

/** Marks every elapsed repeating reminder as completed. */
export function completeReminders(timer: Timer, now: number): Timer {
  if (!timer.reminders) return timer;
  const completedCount = Math.floor(getElapsedSec(timer, now) / timer.reminders.intervalSec);
  return { ...timer, reminders: { ...timer.reminders, completedCount } };
}

export function completePreheat(timer: Timer): Timer {
  return { ...timer, preheatLeadSec: undefined };
}
