import { randomUUID } from 'expo-crypto';

import type { Services } from '@/commands/services';
import { createDatabase } from '@/db/database';
import { openExpoSqliteConnection } from '@/db/expoSqliteConnection';
import { createApi } from '@/services/api/api';
import { createExpoIapBilling } from '@/services/billing/expoIapBilling';
import { createDeviceDocuments } from '@/services/documents';
import { createFileMediaCache } from '@/services/mediaCache';
import { createNotifeeNotifier } from '@/services/notifier/notifeeNotifier';
import { createSecureTokenStore } from '@/services/tokenStore';

/** The production adapters. */
export function createDeviceServices(serverUrl: string): Services {
  return {
    database: createDatabase(openExpoSqliteConnection),
    notifier: createNotifeeNotifier(),
    api: createApi(serverUrl),
    billing: createExpoIapBilling(),
    tokenStore: createSecureTokenStore(),
    mediaCache: createFileMediaCache(),
    documents: createDeviceDocuments(),
    createId: randomUUID,
  };
}
