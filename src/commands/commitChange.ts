import type { Transaction } from '@/db/database';

import type { Services } from './services';
import { syncNotifications } from './syncNotifications';

/** Runs `task` in one transaction, then brings the notifications in line with the new state. */
export async function commitChange<Result>(
  services: Services,
  task: (tx: Transaction, now: number) => Promise<Result>,
): Promise<Result> {
  const result = await services.database.write((tx) => task(tx, Date.now()));
  await syncNotifications(services);
  return result;
}
