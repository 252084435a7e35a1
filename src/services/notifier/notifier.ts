/** What a notification refers to. `dueAt` identifies a button on an outdated alert. */
export type NotificationTarget =
  | { kind: 'timer'; timerId: string; bakeId?: string; dueAt: number }
  | { kind: 'starter' | 'plan'; id: string }
  | { kind: 'app' };

export type NotificationAction = 'extend' | 'advance';
export type NotificationChannel = 'timers' | 'reminders';

export interface NotificationRequest {
  /** Scheduling an id again replaces the earlier request. */
  id: string;
  triggerAt: number;
  title: string;
  body: string;
  channel: NotificationChannel;
  /** Selects the buttons: "+5 min" for a quick timer, and also "Next stage" for a bake. */
  category?: 'quickTimerDue' | 'stageDue';
  target: NotificationTarget;
}

export interface NotificationResponse {
  action: NotificationAction | 'open';
  target: NotificationTarget;
}

export type ResponseHandler = (response: NotificationResponse) => Promise<void>;

export interface PermissionStatus {
  isGranted: boolean;
  /** The remaining properties describe Android; on iOS they always hold the unrestricted value. */
  blockedChannel?: NotificationChannel;
  isExactAlarmAllowed: boolean;
  isBatteryOptimized: boolean;
  hasPowerManager: boolean;
}

export type SettingsPage =
  'notifications' | 'exactAlarms' | 'batteryOptimization' | 'powerManager' | NotificationChannel;

export interface Notifier {
  /** Does nothing without permission, or when `triggerAt` has passed. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  /** Cancels pending notifications and removes displayed ones. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Returns the ids of pending and displayed notifications. */
  getNotificationIds(): Promise<string[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  /** Receives "+5 min" while nothing is subscribed. Call it from the entry file, outside React. */
  setBackgroundHandler(handler: ResponseHandler): void;
  /** Also delivers the responses that arrived before the subscription. Returns its cleanup. */
  subscribeToResponses(handler: ResponseHandler): () => void;
}
