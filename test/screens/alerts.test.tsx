import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { storedAlertState } from '@/db/repositories/alertState';
import { seedRunningBake } from '@test/factories';
import {
  advanceMinutes,
  fillField,
  pressButton,
  renderApp,
  setAppState,
  waitUntilIdle,
} from '@test/renderApp';
import { createTestServices } from '@test/testServices';

let services;
let notifier;

beforeEach(() => {
  services = createTestServices();
  ({ notifier } = services);
});

async function openWithPermission(permission, url = '/timers') {
  notifier.setPermission(permission);
  await services.database.write((tx) =>
    storedAlertState.update(tx, { hasShownExplanation: true, hasRequestedPermission: true }),
  );
  await seedRunningBake(services);
  await renderApp({ services, url });
}

async function pressAlert(request, action = 'open') {
  await act(() => notifier.pressNotification(request, action));
  await waitUntilIdle();
}

describe('before permission has been requested', () => {
  beforeEach(async () => {
    notifier.setPermission({ isGranted: false });
    await renderApp({ services, url: '/timers' });
  });

  it('does not ask at launch', () => {
    expect(screen.queryByText('Allow alerts')).not.toBeOnTheScreen();
  });

  it('asks when the first timer starts, and then schedules it', async () => {
    await pressButton('Quick timer');
    await pressButton('Start timer');
    expect(screen.getByText('Hear when your dough needs you')).toBeOnTheScreen();
    await pressButton('Allow alerts');
    expect(notifier.getPendingRequests()).toHaveLength(1);
  });
});

it.each([
  [{ isGranted: false }, 'Open system settings', 'notifications'],
  [{ blockedChannel: 'timers' }, 'Open system settings', 'timers'],
  [{ isExactAlarmAllowed: false }, 'Allow exact alarms', 'exactAlarms'],
])(
  'with %j shows a banner whose "%s" opens the %s page',
  async (permission, label, expectedPage) => {
    await openWithPermission(permission);
    await pressButton(label);
    expect(notifier.openedSettingsPages).toEqual([expectedPage]);
  },
);

it('schedules the running timers on returning with permission granted', async () => {
  await openWithPermission({ isGranted: false });
  await setAppState('background');
  notifier.setPermission({ isGranted: true });
  await setAppState('active');
  expect(notifier.getPendingRequests()).toHaveLength(4);
});

it('announces a fold once on any screen, without permission', async () => {
  await openWithPermission({ isGranted: false }, '/settings');
  await advanceMinutes(30);
  expect(screen.getByText('White loaf: fold 1 of 3')).toBeOnTheScreen();
  await advanceMinutes(0.2);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it('opens the bake of a tapped alert from a cold start', async () => {
  await seedRunningBake(services);
  await notifier.pressNotification(notifier.getPendingRequests()[0], 'open');
  await renderApp({ services });
  expect(screen.getByText('Stage 1 of 2')).toBeOnTheScreen();
});

it('opens the bake at its next stage for "Next stage"', async () => {
  await openWithPermission({}, '/');
  await pressAlert(notifier.getPendingRequests().at(-1), 'advance');
  expect(screen.getByText('Stage 2 of 2')).toBeOnTheScreen();
});

describe('an alert tapped while a sheet is open', () => {
  beforeEach(async () => {
    await openWithPermission({});
    await pressButton('Quick timer');
  });

  it('replaces the sheet with the bake', async () => {
    await pressAlert(notifier.getPendingRequests()[0]);
    await pressButton('Back');
    expect(screen).toHavePathname('/timers');
  });

  it('asks before discarding the input of the sheet', async () => {
    await fillField('Label', 'Oven');
    await pressAlert(notifier.getPendingRequests()[0]);
    await pressButton('Discard');
    expect(screen.getByText('Stage 1 of 2')).toBeOnTheScreen();
  });
});

it.each(['/', '/settings'])(
  'opens the existing Timers tab for an app alert tapped on %s',
  async (url) => {
    await renderApp({ services, url });
    await pressAlert({ target: { kind: 'app' } });
    expect(screen).toHavePathname('/timers');
    expect(router.canDismiss()).toBe(false);
  },
);

it('sends a test alert from Settings', async () => {
  await renderApp({ services, url: '/settings' });
  await pressButton('Send a test alert');
  expect(notifier.getPendingRequests()).toMatchObject([{ title: 'Alerts are working' }]);
});
