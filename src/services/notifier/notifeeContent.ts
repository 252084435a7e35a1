// Maps the app's notification requests to Notifee's channels, categories and notifications.
import {
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { t } from '@/i18n/i18n';
import { escapeHtml } from '@/lib/html';
import { lightColors } from '@/theme/theme';

import type { NotificationAction, NotificationChannel, NotificationRequest } from './notifier';

export const CHANNELS: readonly NotificationChannel[] = ['timers', 'reminders'];

const CATEGORY_ACTIONS: Record<
  NonNullable<NotificationRequest['category']>,
  NotificationAction[]
> = {
  quickTimerDue: ['extend'],
  stageDue: ['extend', 'advance'],
};

/** A channel's sound and importance are immutable, so changing either needs a new version. */
export function getChannelId(channel: NotificationChannel): string {
  return `${channel}-v1`;
}

export function buildAndroidChannels(): AndroidChannel[] {
  return CHANNELS.map((channel) => ({
    id: getChannelId(channel),
    name: t(`alerts.channels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibration: true,
  }));
}

export function buildIosCategories(): IOSNotificationCategory[] {
  return Object.entries(CATEGORY_ACTIONS).map(([id, actions]) => ({
    id,
    actions: actions.map((action) => ({
      id: action,
      title: t(`alerts.actions.${action}`),
      foreground: action === 'advance',
    })),
  }));
}

export function buildNotification({
  id,
  title,
  body,
  channel,
  category,
  target,
}: NotificationRequest): Notification {
  const actions = category ? CATEGORY_ACTIONS[category] : [];
  // The open app announces a timer itself, so a banner would duplicate it.
  const hasBanner = target.kind !== 'timer';
  // Notifee rejects an optional property that is present but undefined.
  return {
    id,
    // Notifee parses an Android title as HTML, and the title holds the baker's own text.
    title: Platform.OS === 'android' ? escapeHtml(title) : title,
    body,
    data: { target: JSON.stringify(target) },
    android: {
      channelId: getChannelId(channel),
      category: channel === 'timers' ? AndroidCategory.ALARM : AndroidCategory.REMINDER,
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
      color: lightColors.primary,
      pressAction: { id: 'default' },
      actions: actions.map((action) => ({
        title: t(`alerts.actions.${action}`),
        pressAction:
          action === 'advance' ? { id: action, launchActivity: 'default' } : { id: action },
      })),
    },
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: {
        alert: hasBanner,
        banner: hasBanner,
        list: true,
        sound: true,
      },
      ...(category && { categoryId: category }),
    },
  };
}
