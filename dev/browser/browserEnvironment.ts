import { randomUUID } from 'expo-crypto';

import { createApi } from '@/services/api/api';

import { createBillingControls } from '../billing/billingControls';
import { createStandInBilling } from '../billing/standInBilling';
import type { DevEnvironment } from '../controls';
import { getDevServerUrl } from '../serverUrl';
import { createBrowserDatabase } from './browserDatabase';
import { createBrowserDocuments } from './browserDocuments';
import { createBrowserMediaCache } from './browserMediaCache';
import { createBrowserNotifier } from './browserNotifier';
import { createBrowserTokenStore } from './browserTokenStore';

/** Real SQLite and the real server, with stand-ins for what a browser lacks. */
export function createBrowserEnvironment(): DevEnvironment {
  const { database, controls: databaseControls } = createBrowserDatabase();
  const { notifier, controls: notifierControls } = createBrowserNotifier();
  const billing = createStandInBilling(localStorage);
  return {
    services: {
      database,
      notifier,
      billing,
      api: createApi(localStorage.getItem('dev.serverUrl') ?? getDevServerUrl(location.host)),
      tokenStore: createBrowserTokenStore(),
      mediaCache: createBrowserMediaCache(),
      documents: createBrowserDocuments(),
      createId: randomUUID,
    },
    controls: [...databaseControls, ...notifierControls, ...createBillingControls(billing)],
  };
}
