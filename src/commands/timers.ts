import type { Transaction } from '@/db/database';
import {
  countRunningTimers,
  deleteTimerRow,
  findTimer,
  upsertTimer,
} from '@/db/repositories/timers';
import { MAX_RUNNING_TIMER_COUNT } from '@/lib/limits';
import {
  createTimer,
  extendTimer,
  isTimerRunning,
  pauseTimer,
  setRemainingSec,
  startTimer,
  type Timer,
} from '@/lib/timer';
import { completePreheat, completeReminders } from '@/lib/timerEvents';

import { CommandError, requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

export type TimerAction =
  | { type: 'start' | 'pause' | 'extend' | 'completeReminders' | 'completePreheat' }
  | { type: 'setRemaining'; remainingSec: number };

export async function hasTimerCapacity(tx: Transaction): Promise<boolean> {
  return (await countRunningTimers(tx)) < MAX_RUNNING_TIMER_COUNT;
}

export async function requireTimerCapacity(tx: Transaction): Promise<void> {
  if (await hasTimerCapacity(tx)) return;
  throw new CommandError(
    'timers.limitReached',
    `${MAX_RUNNING_TIMER_COUNT} timers are already running`,
  );
}

function applyAction(timer: Timer, action: TimerAction, now: number): Timer {
  switch (action.type) {
    case 'start':
      return startTimer(timer, now);
    case 'pause':
      return pauseTimer(timer, now);
    case 'extend':
      return extendTimer(timer, now);
    case 'setRemaining':
      return setRemainingSec(timer, action.remainingSec, now);
    case 'completeReminders':
      return completeReminders(timer, now);
    case 'completePreheat':
      return completePreheat(timer);
  }
}

export function updateTimer(
  services: Services,
  timerId: string,
  action: TimerAction,
): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const timer = requireRecord(await findTimer(tx, timerId), timerId);
    if (action.type === 'start' && !isTimerRunning(timer)) await requireTimerCapacity(tx);
    await upsertTimer(tx, applyAction(timer, action, now));
  });
}

/** Returns the timer's id. */
export function startQuickTimer(
  services: Services,
  options: Pick<Timer, 'name' | 'durationSec'>,
): Promise<string> {
  return commitChange(services, async (tx, now) => {
    await requireTimerCapacity(tx);
    const timer = createTimer({ ...options, id: services.createId() }, now);
    await upsertTimer(tx, startTimer(timer, now));
    return timer.id;
  });
}

export function deleteQuickTimer(services: Services, timerId: string): Promise<void> {
  return commitChange(services, (tx) => deleteTimerRow(tx, timerId));
}
