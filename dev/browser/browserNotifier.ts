import type {
  NotificationResponse,
  Notifier,
  PermissionStatus,
} from '@/services/notifier/notifier';
import { createFakeNotifier, FULL_PERMISSION } from '@test/fakes/fakeNotifier';

import type { DevControl } from '../controls';

const STORAGE_KEY = 'dev.notificationPermission';

const PERMISSION_PRESETS: Record<string, Partial<PermissionStatus>> = {
  Allowed: {},
  Denied: { isGranted: false },
  'Channel blocked': { blockedChannel: 'timers' },
  'No exact alarms': {
    isExactAlarmAllowed: false,
    isBatteryOptimized: true,
    hasPowerManager: true,
  },
};

const PRESS_ACTIONS: Record<string, NotificationResponse['action']> = {
  'Tap it': 'open',
  'Press +5 min': 'extend',
  'Press Next stage': 'advance',
};

/** The recording fake, with a permission that survives a reload. It starts as not yet granted. */
export function createBrowserNotifier(): { notifier: Notifier; controls: DevControl[] } {
  const fake = createFakeNotifier();

  function applyPreset(name: string): void {
    localStorage.setItem(STORAGE_KEY, name);
    fake.setPermission({ ...FULL_PERMISSION, ...PERMISSION_PRESETS[name] });
  }

  async function pressNextAlert(action: NotificationResponse['action']): Promise<void> {
    const request = [...fake.getDisplayedRequests(), ...fake.getPendingRequests()].find(
      ({ category }) => action === 'open' || category,
    );
    if (request) await fake.pressNotification(request, action);
  }

  applyPreset(localStorage.getItem(STORAGE_KEY) ?? 'Denied');

  return {
    notifier: {
      ...fake,
      requestPermission: async () => applyPreset('Allowed'),
      openSettings: async () => applyPreset('Allowed'),
    },
    controls: [
      ...Object.keys(PERMISSION_PRESETS).map((label) => ({
        group: 'Notification permission',
        label,
        run: () => applyPreset(label),
      })),
      ...Object.entries(PRESS_ACTIONS).map(([label, action]) => ({
        group: 'Earliest alert',
        label,
        keepsAppMounted: true,
        run: () => pressNextAlert(action),
      })),
    ],
  };
}
