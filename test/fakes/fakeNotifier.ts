import type {
  NotificationRequest,
  NotificationResponse,
  Notifier,
  PermissionStatus,
  ResponseHandler,
  SettingsPage,
} from '@/services/notifier/notifier';

export const FULL_PERMISSION: PermissionStatus = {
  isGranted: true,
  blockedChannel: undefined,
  isExactAlarmAllowed: true,
  isBatteryOptimized: false,
  hasPowerManager: false,
};

export interface FakeNotifier extends Notifier {
  cancelledIds: string[];
  openedSettingsPages: SettingsPage[];
  /** The requests whose time has not come, earliest first. */
  getPendingRequests(): NotificationRequest[];
  /** The requests whose time has come, earliest first. */
  getDisplayedRequests(): NotificationRequest[];
  setPermission(changes: Partial<PermissionStatus>): void;
  pressNotification(
    request: NotificationRequest,
    action: NotificationResponse['action'],
  ): Promise<void>;
}

/** Records schedules and cancellations in memory. A permission request is granted. */
export function createFakeNotifier(): FakeNotifier {
  const requests = new Map<string, NotificationRequest>();
  const cancelledIds: string[] = [];
  const openedSettingsPages: SettingsPage[] = [];
  const queuedResponses: NotificationResponse[] = [];
  let permission = FULL_PERMISSION;
  let subscriber: ResponseHandler | undefined;
  let backgroundHandler: ResponseHandler | undefined;

  function listRequests(): NotificationRequest[] {
    return [...requests.values()].sort((first, second) => first.triggerAt - second.triggerAt);
  }

  function setPermission(changes: Partial<PermissionStatus>): void {
    permission = { ...permission, ...changes };
  }

  return {
    cancelledIds,
    openedSettingsPages,
    setPermission,
    getPendingRequests: () => listRequests().filter(({ triggerAt }) => triggerAt > Date.now()),
    getDisplayedRequests: () => listRequests().filter(({ triggerAt }) => triggerAt <= Date.now()),
    async pressNotification({ target }, action) {
      if (subscriber) await subscriber({ action, target });
      else if (action === 'extend') await backgroundHandler?.({ action, target });
      else queuedResponses.push({ action, target });
    },
    async scheduleNotification(request) {
      if (permission.isGranted && request.triggerAt > Date.now()) requests.set(request.id, request);
    },
    async cancelNotifications(ids) {
      cancelledIds.push(...ids);
      ids.forEach((id) => requests.delete(id));
    },
    getNotificationIds: async () => [...requests.keys()],
    getPermissionStatus: async () => permission,
    requestPermission: async () => setPermission({ isGranted: true }),
    async openSettings(page) {
      openedSettingsPages.push(page);
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    subscribeToResponses(handler) {
      subscriber = handler;
      queuedResponses.splice(0).forEach(handler);
      return () => {
        subscriber = undefined;
      };
    },
  };
}
