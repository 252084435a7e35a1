import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { applyNotificationAction } from '@/commands/alerts';
import type { Services } from '@/commands/services';

/** Starts the app. On Android, a notification button runs this file without mounting `Root`. */
export function registerApp(services: Services, Root: ComponentType): void {
  services.notifier.setBackgroundHandler((response) => applyNotificationAction(services, response));
  void preventAutoHideAsync();
  // Opens the database while React starts. The first query retries and reports a failure.
  services.database.read(async () => undefined).catch(() => undefined);
  registerRootComponent(Root);
}
