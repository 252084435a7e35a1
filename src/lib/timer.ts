// Timer state and transitions. Everything derives from timestamps, so nothing has to keep running.
import { DURATION_SEC_RANGE } from './limits';
import { clamp } from './math';
import { MS_PER_SEC } from './time';

const TIMER_EXTENSION_SEC = 300;

export interface ReminderSeries {
  label: string;
  intervalSec: number;
  count: number;
  completedCount: number;
}

export interface Timer {
  id: string;
  /** Undefined for a quick timer. */
  bakeId?: string;
  /** The name of the bake, or the label of a quick timer. */
  name: string;
  stageTitle?: string;
  /** Fractional after the remaining time has been edited. */
  durationSec: number;
  /** Moves forward by the length of each pause, so `startedAt + durationSec` is the due time. */
  startedAt: number;
  /** Set while the timer is paused or has not started. */
  pausedAt?: number;
  hasStarted: boolean;
  reminders?: ReminderSeries;
  /** Cleared once the baker confirms that the oven is on. */
  preheatLeadSec?: number;
}

export type TimerStatus = 'ready' | 'running' | 'paused' | 'due';

/** Returns a timer that is ready to start. */
export function createTimer(
  options: Omit<Timer, 'startedAt' | 'pausedAt' | 'hasStarted'>,
  now: number,
): Timer {
  return { ...options, startedAt: now, pausedAt: now, hasStarted: false };
}

/** A due timer is still running: it counts up, and counts towards the limit. */
export function isTimerRunning(timer: Timer): boolean {
  return timer.pausedAt === undefined;
}

/** Meaningful only while the timer is running. */
export function getDueAt(timer: Timer): number {
  return timer.startedAt + Math.round(timer.durationSec * MS_PER_SEC);
}

export function getElapsedSec(timer: Timer, now: number): number {
  return Math.max(0, (timer.pausedAt ?? now) - timer.startedAt) / MS_PER_SEC;
}

/** Whole seconds, rounded up. Negative once the timer is overdue. */
export function getRemainingSec(timer: Timer, now: number): number {
  const referenceTime = Math.max(timer.pausedAt ?? now, timer.startedAt);
  return Math.ceil((getDueAt(timer) - referenceTime) / MS_PER_SEC);
}

/** Returns a fraction in [0, 1]. */
export function getProgress(timer: Timer, now: number): number {
  return Math.min(getElapsedSec(timer, now) / timer.durationSec, 1);
}

export function getTimerStatus(timer: Timer, now: number): TimerStatus {
  if (!isTimerRunning(timer)) return timer.hasStarted ? 'paused' : 'ready';
  return now >= getDueAt(timer) ? 'due' : 'running';
}

/** Starts a ready timer or resumes a paused one. */
export function startTimer(timer: Timer, now: number): Timer {
  if (timer.pausedAt === undefined) return timer;
  return {
    ...timer,
    startedAt: timer.startedAt + now - timer.pausedAt,
    pausedAt: undefined,
    hasStarted: true,
  };
}

export function pauseTimer(timer: Timer, now: number): Timer {
  return getTimerStatus(timer, now) === 'running' ? { ...timer, pausedAt: now } : timer;
}

/** Moves the due time. Repeating reminders keep their offsets from the start. */
export function setRemainingSec(timer: Timer, remainingSec: number, now: number): Timer {
  const allowedSec = clamp(remainingSec, 1, DURATION_SEC_RANGE.max);
  return { ...timer, durationSec: getElapsedSec(timer, now) + allowedSec };
}

/** Adds five minutes to the remaining time; an overdue timer becomes due five minutes from `now`. */
export function extendTimer(timer: Timer, now: number): Timer {
  const remainingSec = Math.max(0, timer.durationSec - getElapsedSec(timer, now));
  return setRemainingSec(timer, remainingSec + TIMER_EXTENSION_SEC, now);
}
