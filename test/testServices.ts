import { randomUUID } from 'node:crypto';

import { applyNotificationAction } from '@/commands/alerts';
import { createDatabase } from '@/db/database';
import { createApi } from '@/services/api/api';

import { createStandInBilling } from '../dev/billing/standInBilling';
import { createFakeDocuments } from './fakes/fakeDocuments';
import { createFakeMediaCache } from './fakes/fakeMediaCache';
import { createFakeNotifier } from './fakes/fakeNotifier';
import { createFakeTokenStore } from './fakes/fakeTokenStore';
import { createMemoryConnection } from './fakes/sqliteConnection';

export const TEST_SERVER_URL = 'http://127.0.0.1:4000';

async function rejectAsOffline() {
  throw new TypeError('Network request failed');
}

/** A fresh install on real SQLite. It is offline unless `fetch` is given, and opens no socket. */
export function createTestServices({
  fetch = rejectAsOffline,
  connection = createMemoryConnection(),
} = {}) {
  const services = {
    connection,
    database: createDatabase(async () => connection),
    notifier: createFakeNotifier(),
    api: createApi(TEST_SERVER_URL, fetch),
    billing: createStandInBilling(),
    tokenStore: createFakeTokenStore(),
    mediaCache: createFakeMediaCache(),
    documents: createFakeDocuments(),
    createId: () => randomUUID(),
  };
  services.notifier.setBackgroundHandler((response) => applyNotificationAction(services, response));
  return services;
}
