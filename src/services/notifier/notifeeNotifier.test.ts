import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { getTimeAfter, NOW } from '@test/clock';

import { createNotifeeNotifier } from './notifeeNotifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@test/fakes/notifeeModule'));

const REQUEST = {
  id: 'due',
  triggerAt: getTimeAfter(30),
  title: 'Rye <3: bulk is done',
  body: 'Check the dough.',
  channel: 'timers',
  category: 'stageDue',
  target: { kind: 'timer', timerId: 'timer', bakeId: 'bake', dueAt: getTimeAfter(30) },
};

function setSystemSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

async function scheduleRequest(overrides = {}) {
  await createNotifeeNotifier().scheduleNotification({ ...REQUEST, ...overrides });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall ?? [];
  return { notification, trigger };
}

beforeEach(() => setSystemSettings());

it('rounds the timestamp up to a whole second', async () => {
  expect((await scheduleRequest({ triggerAt: NOW + 1200 })).trigger.timestamp).toBe(NOW + 2000);
});

it('skips an elapsed request', async () => {
  await scheduleRequest({ triggerAt: NOW });
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it.each(['DENIED', 'NOT_DETERMINED'])(
  'schedules nothing while permission is %s',
  async (status) => {
    setSystemSettings({ authorizationStatus: AuthorizationStatus[status] });
    await scheduleRequest();
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  },
);

it('gives a reminder no buttons', async () => {
  const { notification } = await scheduleRequest({ category: undefined });
  expect([notification.android.actions, notification.ios.categoryId]).toEqual([[], undefined]);
});

it('lists pending and displayed ids', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['pending']);
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'displayed' }]);
  expect(await createNotifeeNotifier().getNotificationIds()).toEqual(['pending', 'displayed']);
});

it.each([
  [['due'], [[['due']]]],
  [[], []],
])('cancels exactly the ids %j', async (ids, expectedCalls) => {
  await createNotifeeNotifier().cancelNotifications(ids);
  expect(notifee.cancelAllNotifications.mock.calls).toEqual(expectedCalls);
});

if (Platform.OS === 'ios') {
  it('is audible and time-sensitive', async () => {
    expect((await scheduleRequest()).notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      categoryId: 'stageDue',
    });
  });

  it.each([
    [REQUEST.target, false],
    [{ kind: 'starter', id: 'starter' }, true],
  ])('shows a foreground banner for %j: %s', async (target, expected) => {
    expect(
      (await scheduleRequest({ target })).notification.ios.foregroundPresentationOptions.banner,
    ).toBe(expected);
  });

  it('opens the app for "Next stage" but not for "+5 min"', async () => {
    await scheduleRequest();
    expect(notifee.setNotificationCategories.mock.lastCall[0]).toContainEqual({
      id: 'stageDue',
      actions: [
        { id: 'extend', title: '+5 min', foreground: false },
        { id: 'advance', title: 'Next stage', foreground: true },
      ],
    });
  });

  it('passes the title as plain text', async () => {
    expect((await scheduleRequest()).notification.title).toBe('Rye <3: bulk is done');
  });

  it('opens the system settings through Linking', async () => {
    await createNotifeeNotifier().openSettings('notifications');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
} else {
  it.each([
    ['ENABLED', 'SET_ALARM_CLOCK'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s uses %s', async (setting, alarmType) => {
    setSystemSettings({ alarm: AndroidNotificationSetting[setting] });
    expect((await scheduleRequest()).trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: REQUEST.triggerAt,
      alarmManager: { type: AlarmType[alarmType] },
    });
  });

  it('creates high-importance channels with sound', async () => {
    await scheduleRequest();
    const expected = { importance: AndroidImportance.HIGH, sound: 'default' };
    expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'timers-v1', ...expected },
      { id: 'reminders-v1', ...expected },
    ]);
  });

  it('posts to its channel with an icon and a press action', async () => {
    expect((await scheduleRequest()).notification.android).toMatchObject({
      channelId: 'timers-v1',
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    });
  });

  it('opens the app for "Next stage" but not for "+5 min"', async () => {
    expect((await scheduleRequest()).notification.android.actions).toEqual([
      { title: '+5 min', pressAction: { id: 'extend' } },
      { title: 'Next stage', pressAction: { id: 'advance', launchActivity: 'default' } },
    ]);
  });

  it('escapes the title, which Notifee parses as HTML', async () => {
    expect((await scheduleRequest()).notification.title).toBe('Rye &lt;3: bulk is done');
  });

  it('reports a blocked channel although the app is authorized', async () => {
    notifee.isChannelBlocked.mockImplementation(async (id) => id === 'reminders-v1');
    expect(await createNotifeeNotifier().getPermissionStatus()).toMatchObject({
      isGranted: true,
      blockedChannel: 'reminders',
    });
  });

  it.each([
    ['notifications', 'openNotificationSettings', []],
    ['timers', 'openNotificationSettings', ['timers-v1']],
    ['exactAlarms', 'openAlarmPermissionSettings', []],
    ['batteryOptimization', 'openBatteryOptimizationSettings', []],
    ['powerManager', 'openPowerManagerSettings', []],
  ])('opens the %s page with %s', async (page, methodName, expectedArguments) => {
    await createNotifeeNotifier().openSettings(page);
    expect(notifee[methodName]).toHaveBeenCalledWith(...expectedArguments);
  });
}
