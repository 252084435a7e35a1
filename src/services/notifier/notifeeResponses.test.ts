import notifee, { EventType } from '@notifee/react-native';

import { createNotifeeResponses } from './notifeeResponses';

jest.mock('@notifee/react-native', () => jest.requireActual('@test/fakes/notifeeModule'));

const target = { kind: 'timer', timerId: 'timer', dueAt: 1 };
const notification = { id: 'due', data: { target: JSON.stringify(target) } };
const backgroundHandler = jest.fn();
const subscriber = jest.fn();
let responses;

function emitEvent(registration, type, actionId) {
  return registration.mock.lastCall[0]({
    type,
    detail: { notification, pressAction: { id: actionId } },
  });
}

async function subscribe() {
  responses.subscribeToResponses(subscriber);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  responses = createNotifeeResponses();
  responses.setBackgroundHandler(backgroundHandler);
});

it('passes "+5 min" to the background handler while the app is closed', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.ACTION_PRESS, 'extend');
  expect(backgroundHandler).toHaveBeenCalledWith({ action: 'extend', target });
});

it('queues a tap until the app subscribes', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS, 'default');
  await subscribe();
  expect(subscriber).toHaveBeenCalledWith({ action: 'open', target });
});

it('delivers the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: { id: 'advance' },
  });
  await subscribe();
  expect(subscriber).toHaveBeenCalledWith({ action: 'advance', target });
});

it('delivers a tap once when all three sources report it', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification,
    pressAction: { id: 'default' },
  });
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS, 'default');
  await subscribe();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS, 'default');
  expect(subscriber).toHaveBeenCalledTimes(1);
});

it('ignores a replayed launch intent, which has no pressAction', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await subscribe();
  expect(subscriber).not.toHaveBeenCalled();
});

it('ignores a delivery event', async () => {
  await subscribe();
  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);
  expect(subscriber).not.toHaveBeenCalled();
});
