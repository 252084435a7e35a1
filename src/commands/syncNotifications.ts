// The only code that schedules or cancels notifications.
import type { Transaction } from '@/db/database';
import { storedAlertState } from '@/db/repositories/alertState';
import { listPlanDueRecords } from '@/db/repositories/plans';
import { listStarterDueRecords } from '@/db/repositories/starters';
import { listTimers } from '@/db/repositories/timers';
import { buildNotificationSchedule, type NotificationSources } from '@/lib/notificationSchedule';
import { createSerialQueue, type SerialQueue } from '@/lib/serialQueue';

import { buildNotificationRequest } from './notificationRequests';
import type { Services } from './services';

interface SyncState {
  enqueue: SerialQueue;
  /** The requests already handed to the system, which the next sync need not repeat. */
  scheduledKeys: Set<string>;
}

const syncStates = new WeakMap<Services, SyncState>();

function getSyncState(services: Services): SyncState {
  const state = syncStates.get(services) ?? {
    enqueue: createSerialQueue(),
    scheduledKeys: new Set(),
  };
  syncStates.set(services, state);
  return state;
}

export async function readNotificationSources(tx: Transaction): Promise<NotificationSources> {
  return {
    timers: await listTimers(tx),
    starters: await listStarterDueRecords(tx),
    plans: await listPlanDueRecords(tx),
    testAlertAt: (await storedAlertState.read(tx)).testAlertAt,
  };
}

function logFailure(error: unknown): void {
  console.warn('Notification sync failed; the next sync retries', error);
}

/** Returns the keys of the requests that the system holds afterwards. */
async function applySchedule(
  { database, notifier }: Services,
  previousKeys: Set<string>,
): Promise<Set<string>> {
  const sources = await database.read(readNotificationSources);
  const { isGranted, isExactAlarmAllowed } = await notifier.getPermissionStatus();
  const existingIds = await notifier.getNotificationIds();
  const now = Date.now();
  // Without permission a request cannot be updated, so none is left to go out of date.
  const schedule = isGranted ? buildNotificationSchedule(sources, now) : [];

  // Cancelling first keeps the number of pending requests within the budget at all times.
  const listedIds = new Set(schedule.map(({ id }) => id));
  await notifier.cancelNotifications(existingIds.filter((id) => !listedIds.has(id)));

  const scheduledKeys = new Set<string>();
  for (const notification of schedule.filter(({ triggerAt }) => triggerAt > now)) {
    const request = buildNotificationRequest(notification);
    const key = JSON.stringify([request, isExactAlarmAllowed]);
    try {
      if (!previousKeys.has(key) || !existingIds.includes(request.id)) {
        await notifier.scheduleNotification(request);
      }
      scheduledKeys.add(key);
    } catch (error) {
      logFailure(error);
    }
  }
  return scheduledKeys;
}

/**
 * Never rejects, so that a notification failure cannot fail the write before it. `isFullRefresh`
 * recreates every request: the system can drop or shift one and still list its id.
 */
export function syncNotifications(
  services: Services,
  { isFullRefresh = false } = {},
): Promise<void> {
  const state = getSyncState(services);
  return state
    .enqueue(async () => {
      if (isFullRefresh) state.scheduledKeys = new Set();
      state.scheduledKeys = await applySchedule(services, state.scheduledKeys);
    })
    .catch(logFailure);
}
