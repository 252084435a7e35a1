// Derives every notification from stored state. Nothing else decides what is scheduled.
import { isTimerRunning, type Timer } from './timer';
import { getOpenEvents, type TimerEvent } from './timerEvents';

/** Below both iOS's limit of 64 pending requests and Android's alarm limit. */
const NOTIFICATION_BUDGET = 50;

/** A starter's next feeding or a plan's start. */
export interface DueRecord {
  id: string;
  name: string;
  dueAt: number;
}

export interface NotificationSources {
  timers: readonly Timer[];
  starters: readonly DueRecord[];
  plans: readonly DueRecord[];
  testAlertAt?: number;
}

type NotificationSubject =
  | { kind: 'timer'; timer: Timer; event: TimerEvent }
  | { kind: 'starter' | 'plan'; record: DueRecord }
  | { kind: 'overflow' | 'test' };

export type ScheduledNotification = NotificationSubject & { id: string; triggerAt: number };

/** The id includes `triggerAt`, so moving an alert also removes its displayed predecessor. */
function createNotification(
  subject: NotificationSubject,
  key: string,
  triggerAt: number,
): ScheduledNotification {
  return { ...subject, id: `${subject.kind}:${key}:${triggerAt}`, triggerAt };
}

function listCandidates({
  timers,
  starters,
  plans,
  testAlertAt,
}: NotificationSources): ScheduledNotification[] {
  return [
    ...timers
      .filter(isTimerRunning)
      .flatMap((timer) =>
        getOpenEvents(timer).map((event) =>
          createNotification(
            { kind: 'timer', timer, event },
            `${timer.id}:${event.kind}`,
            event.triggerAt,
          ),
        ),
      ),
    ...starters.map((record) =>
      createNotification({ kind: 'starter', record }, record.id, record.dueAt),
    ),
    ...plans.map((record) => createNotification({ kind: 'plan', record }, record.id, record.dueAt)),
    ...(testAlertAt === undefined
      ? []
      : [createNotification({ kind: 'test' }, 'app', testAlertAt)]),
  ];
}

function isTimerEnd(notification: ScheduledNotification): boolean {
  return notification.kind === 'timer' && notification.event.kind === 'due';
}

/** Keeps every timer's end, then the earliest others, then one overflow alert if any are omitted. */
function applyBudget(sortedNotifications: ScheduledNotification[]): ScheduledNotification[] {
  if (sortedNotifications.length <= NOTIFICATION_BUDGET) return sortedNotifications;
  const timerEnds = sortedNotifications.filter(isTimerEnd);
  const others = sortedNotifications.filter((notification) => !isTimerEnd(notification));
  return [...timerEnds, ...others]
    .slice(0, NOTIFICATION_BUDGET)
    .map((notification, index) =>
      index < NOTIFICATION_BUDGET - 1
        ? notification
        : createNotification({ kind: 'overflow' }, 'app', notification.triggerAt),
    );
}

/**
 * Returns the future notifications that fit the budget, after the elapsed ones that the baker has
 * not handled. Those stay listed because cancelling would remove a displayed notification, or an
 * inexact alarm that has not fired yet.
 */
export function buildNotificationSchedule(
  sources: NotificationSources,
  now: number,
): ScheduledNotification[] {
  const candidates = listCandidates(sources).sort(
    (first, second) => first.triggerAt - second.triggerAt,
  );
  return [
    ...candidates.filter(({ triggerAt }) => triggerAt <= now),
    ...applyBudget(candidates.filter(({ triggerAt }) => triggerAt > now)),
  ];
}
