// A tap can reach the foreground handler, the background handler and getInitialNotification.
// This module merges the three and delivers each tap once.
import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';

import type { NotificationResponse, Notifier, ResponseHandler } from './notifier';

export function createNotifeeResponses(): Pick<
  Notifier,
  'setBackgroundHandler' | 'subscribeToResponses'
> {
  const deliveredKeys = new Set<string>();
  const queuedResponses: NotificationResponse[] = [];
  let subscriber: ResponseHandler | undefined;
  let backgroundHandler: ResponseHandler | undefined;

  async function deliverPress(
    notification: Notification | undefined,
    actionId: string | undefined,
  ): Promise<void> {
    const targetJson = notification?.data?.target;
    const action = actionId === 'extend' || actionId === 'advance' ? actionId : 'open';
    const key = `${notification?.id}:${action}`;
    if (typeof targetJson !== 'string' || deliveredKeys.has(key)) return;
    deliveredKeys.add(key);

    const response: NotificationResponse = { action, target: JSON.parse(targetJson) };
    if (subscriber) await subscriber(response);
    else if (action === 'extend') await backgroundHandler?.(response);
    else queuedResponses.push(response);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await deliverPress(detail.notification, detail.pressAction?.id);
    }
  }

  async function deliverLaunchResponses(handler: ResponseHandler): Promise<void> {
    for (const response of queuedResponses.splice(0)) await handler(response);
    const initialPress = await notifee.getInitialNotification();
    // Without pressAction it is the intent of an earlier tap, which Android replays from Recents.
    if (initialPress?.pressAction) {
      await deliverPress(initialPress.notification, initialPress.pressAction.id);
    }
  }

  return {
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
    subscribeToResponses(handler) {
      subscriber = handler;
      deliverLaunchResponses(handler).catch(console.error);
      return () => {
        subscriber = undefined;
      };
    },
  };
}
