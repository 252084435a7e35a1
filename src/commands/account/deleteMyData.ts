import { compactDatabase, deleteAllRows } from '@/db/repositories/allTables';

import { commitChange } from '../commitChange';
import type { Services } from '../services';
import { enqueueAccountTask } from './accountQueue';
import { clearSession } from './session';

export type DeletionOutcome = 'deleted' | 'sessionExpired' | 'unreachable' | 'refused';

/** Leaves the app as a fresh install: no rows, alerts, token or stored files. */
export async function wipeDevice(services: Services): Promise<void> {
  await commitChange(services, deleteAllRows);
  await services.tokenStore.deleteToken();
  await services.mediaCache.deleteAllFiles();
  await services.documents.deleteTemporaryFiles();
  await services.database.read(compactDatabase);
}

async function deleteAccount(services: Services): Promise<DeletionOutcome> {
  const token = await services.tokenStore.getToken();
  if (token === null) return 'sessionExpired';
  const result = await services.api.deleteAccount(token);
  if (result.isSuccess) return 'deleted';
  if (result.code === 'unauthorized') return 'sessionExpired';
  return result.code === 'unreachable' ? 'unreachable' : 'refused';
}

/**
 * With `includesAccount`, wipes the phone only after the server has confirmed. The caller passes
 * what the baker agreed to, because a queued backup can end the session in the meantime.
 */
export function deleteMyData(
  services: Services,
  { includesAccount }: { includesAccount: boolean },
): Promise<DeletionOutcome> {
  return enqueueAccountTask(services, async () => {
    const outcome = includesAccount ? await deleteAccount(services) : 'deleted';
    if (outcome === 'deleted') await wipeDevice(services);
    if (outcome === 'sessionExpired') await clearSession(services, outcome);
    return outcome;
  });
}
