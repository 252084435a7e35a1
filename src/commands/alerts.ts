import type { Transaction } from '@/db/database';
import { storedAlertState } from '@/db/repositories/alertState';
import { findBake } from '@/db/repositories/bakes';
import { findTimer, upsertTimer } from '@/db/repositories/timers';
import { buildNotificationSchedule } from '@/lib/notificationSchedule';
import { extendTimer, getDueAt, isTimerRunning } from '@/lib/timer';
import type {
  NotificationResponse,
  PermissionStatus,
  SettingsPage,
} from '@/services/notifier/notifier';

import { enterNextStage } from './bakes';
import { CommandError } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';
import { readNotificationSources } from './syncNotifications';

/** Long enough to lock the phone first. */
const TEST_ALERT_DELAY_MS = 5000;

export interface AlertStatus extends PermissionStatus {
  hasRequestedPermission: boolean;
  /** Something is waiting to alert, and the baker has not yet been asked to allow it. */
  needsExplanation: boolean;
}

async function hasUpcomingAlert(tx: Transaction): Promise<boolean> {
  const now = Date.now();
  return buildNotificationSchedule(await readNotificationSources(tx), now).some(
    ({ triggerAt }) => triggerAt > now,
  );
}

export async function getAlertStatus({ database, notifier }: Services): Promise<AlertStatus> {
  const permission = await notifier.getPermissionStatus();
  const { hasRequestedPermission, hasShownExplanation } = await database.read(
    storedAlertState.read,
  );
  const needsExplanation =
    !permission.isGranted && !hasShownExplanation && (await database.read(hasUpcomingAlert));
  return { ...permission, hasRequestedPermission, needsExplanation };
}

export function markExplanationShown(services: Services): Promise<void> {
  return services.database.write((tx) =>
    storedAlertState.update(tx, { hasShownExplanation: true }),
  );
}

export async function requestAlertPermission(services: Services): Promise<void> {
  await services.notifier.requestPermission();
  await commitChange(services, (tx) =>
    storedAlertState.update(tx, { hasShownExplanation: true, hasRequestedPermission: true }),
  );
}

export async function openAlertSettings({ notifier }: Services, page: SettingsPage): Promise<void> {
  try {
    await notifier.openSettings(page);
  } catch (error) {
    throw new CommandError(
      'alerts.settingsUnavailable',
      `Cannot open settings page ${page}: ${String(error)}`,
    );
  }
}

export function sendTestAlert(services: Services): Promise<void> {
  return commitChange(services, (tx, now) =>
    storedAlertState.update(tx, { testAlertAt: now + TEST_ALERT_DELAY_MS }),
  );
}

/** Runs a notification's button. Changes nothing if the timer has moved on since the alert. */
export async function applyNotificationAction(
  services: Services,
  { action, target }: NotificationResponse,
): Promise<void> {
  if (action === 'open' || target.kind !== 'timer') return;
  await commitChange(services, async (tx, now) => {
    const timer = await findTimer(tx, target.timerId);
    if (!timer || !isTimerRunning(timer) || getDueAt(timer) !== target.dueAt) return;
    if (action === 'extend') {
      await upsertTimer(tx, extendTimer(timer, now));
      return;
    }
    const bake = timer.bakeId === undefined ? undefined : await findBake(tx, timer.bakeId);
    if (bake) await enterNextStage(tx, bake, false, now);
  });
}
