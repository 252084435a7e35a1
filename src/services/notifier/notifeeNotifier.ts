// The production Notifier.
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { MS_PER_SEC } from '@/lib/time';

import {
  buildAndroidChannels,
  buildIosCategories,
  buildNotification,
  CHANNELS,
  getChannelId,
} from './notifeeContent';
import { createNotifeeResponses } from './notifeeResponses';
import type { NotificationRequest, Notifier, PermissionStatus, SettingsPage } from './notifier';

async function getAuthorization(): Promise<
  Pick<PermissionStatus, 'isGranted' | 'isExactAlarmAllowed'>
> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    isGranted: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    isExactAlarmAllowed: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const authorization = await getAuthorization();
  if (Platform.OS !== 'android') {
    return { ...authorization, isBatteryOptimized: false, hasPowerManager: false };
  }
  const blockedStates = await Promise.all(
    CHANNELS.map((channel) => notifee.isChannelBlocked(getChannelId(channel))),
  );
  return {
    ...authorization,
    blockedChannel: CHANNELS.find((_, index) => blockedStates[index]),
    isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    hasPowerManager: Boolean((await notifee.getPowerManagerInfo()).activity),
  };
}

async function createTrigger(request: NotificationRequest): Promise<void> {
  const { isGranted, isExactAlarmAllowed } = await getAuthorization();
  // iOS truncates to whole seconds, and Notifee throws on a timestamp that is not in the future.
  const timestamp = Math.ceil(request.triggerAt / MS_PER_SEC) * MS_PER_SEC;
  if (!isGranted || timestamp <= Date.now()) return;

  await notifee.createTriggerNotification(buildNotification(request), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // Doze does not defer an alarm clock. Without the permission, Notifee silently drops one.
    alarmManager: {
      type: isExactAlarmAllowed ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

function openSettings(page: SettingsPage): Promise<void> {
  // Notifee's settings functions do nothing on iOS.
  if (Platform.OS !== 'android') return Linking.openSettings();
  switch (page) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'batteryOptimization':
      return notifee.openBatteryOptimizationSettings();
    case 'powerManager':
      return notifee.openPowerManagerSettings();
    default:
      return notifee.openNotificationSettings(getChannelId(page));
  }
}

function registerPresentation(): Promise<void> {
  return Platform.OS === 'android'
    ? notifee.createChannels(buildAndroidChannels())
    : notifee.setNotificationCategories(buildIosCategories());
}

export function createNotifeeNotifier(): Notifier {
  let isPresentationRegistered = false;

  return {
    ...createNotifeeResponses(),
    getPermissionStatus,
    openSettings,
    async scheduleNotification(request) {
      if (!isPresentationRegistered) await registerPresentation();
      isPresentationRegistered = true;
      await createTrigger(request);
    },
    async cancelNotifications(ids) {
      if (ids.length > 0) await notifee.cancelAllNotifications(ids);
    },
    async getNotificationIds() {
      const pendingIds = await notifee.getTriggerNotificationIds();
      const displayed = await notifee.getDisplayedNotifications();
      return [...pendingIds, ...displayed.flatMap(({ id }) => id ?? [])];
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
  };
}
