import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { BrowserFrame } from './browser/BrowserFrame';
import type { DevEnvironment } from './controls';

export function DevRoot({ services, controls }: DevEnvironment): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);

  const restartingControls = useMemo(
    () =>
      controls.map((control) => ({
        ...control,
        run: async () => {
          await control.run();
          if (!control.keepsAppMounted) setLaunchCount((count) => count + 1);
        },
      })),
    [controls],
  );

  useEffect(() => {
    if (Platform.OS === 'web') return;
    void registerDevMenuItems(
      restartingControls.map(({ group, label, run }) => ({
        name: `${group}: ${label}`,
        callback: run,
      })),
    );
  }, [restartingControls]);

  const app = <AppRoot key={launchCount} services={services} />;
  return Platform.OS === 'web' ? (
    <BrowserFrame controls={restartingControls}>{app}</BrowserFrame>
  ) : (
    app
  );
}
