import { t } from '@/i18n/i18n';
import { formatAlertTitle } from '@/i18n/timerEventText';
import type { ScheduledNotification } from '@/lib/notificationSchedule';
import { getDueAt, type Timer } from '@/lib/timer';
import type { TimerEvent } from '@/lib/timerEvents';
import type { NotificationRequest } from '@/services/notifier/notifier';

type RequestContent = Omit<NotificationRequest, 'id' | 'triggerAt'>;

function buildTimerContent(timer: Timer, event: TimerEvent): RequestContent {
  const dueCategory = timer.bakeId === undefined ? 'quickTimerDue' : 'stageDue';
  return {
    title: formatAlertTitle(timer, event),
    body: t(`alerts.timer.${event.kind === 'due' ? dueCategory : event.kind}`),
    channel: 'timers',
    category: event.kind === 'due' ? dueCategory : undefined,
    target: { kind: 'timer', timerId: timer.id, bakeId: timer.bakeId, dueAt: getDueAt(timer) },
  };
}

function buildContent(notification: ScheduledNotification): RequestContent {
  switch (notification.kind) {
    case 'timer':
      return buildTimerContent(notification.timer, notification.event);
    case 'starter':
    case 'plan':
      return {
        title: t(`alerts.${notification.kind}.title`, { name: notification.record.name }),
        body: t(`alerts.${notification.kind}.body`),
        channel: 'reminders',
        target: { kind: notification.kind, id: notification.record.id },
      };
    default:
      return {
        title: t(`alerts.${notification.kind}.title`),
        body: t(`alerts.${notification.kind}.body`),
        channel: 'timers',
        target: { kind: 'app' },
      };
  }
}

export function buildNotificationRequest(notification: ScheduledNotification): NotificationRequest {
  return { id: notification.id, triggerAt: notification.triggerAt, ...buildContent(notification) };
}
