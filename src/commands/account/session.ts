import {
  type BackupFailure,
  INITIAL_BACKUP_STATE,
  storedAccount,
  storedBackupState,
} from '@/db/repositories/account';

import type { Services } from '../services';
import { enqueueAccountTask } from './accountQueue';

export interface Session {
  token: string;
  userId: string;
  email: string;
}

export async function isDataFromOtherAccount(
  { database }: Services,
  { userId }: Session,
): Promise<boolean> {
  const state = await database.read(storedBackupState.read);
  return state.userId !== undefined && state.userId !== userId;
}

export function startSession(services: Services, { token, userId, email }: Session): Promise<void> {
  return enqueueAccountTask(services, async () => {
    await services.tokenStore.setToken(token);
    await services.database.write(async (tx) => {
      const isSameAccount = (await storedBackupState.read(tx)).userId === userId;
      if (!isSameAccount) {
        await storedBackupState.update(tx, INITIAL_BACKUP_STATE);
        await storedAccount.update(tx, { lastBackupAt: undefined });
      }
      // Revision 0 makes the next backup merge the stored one before it uploads.
      await storedBackupState.update(tx, { userId, revision: 0, fingerprint: undefined });
      await storedAccount.update(tx, { email, backupFailure: undefined });
    });
  });
}

/** Returns to signed-out mode and keeps the phone's data. */
export async function clearSession(
  { database, tokenStore }: Services,
  backupFailure?: BackupFailure,
): Promise<void> {
  await database.write((tx) => storedAccount.update(tx, { email: undefined, backupFailure }));
  await tokenStore.deleteToken();
}

export function signOut(services: Services): Promise<void> {
  return enqueueAccountTask(services, async () => {
    const token = await services.tokenStore.getToken();
    await clearSession(services);
    // Signing out works offline; a token that could not be revoked expires unused.
    if (token !== null) void services.api.signOut(token);
  });
}

/** The iOS keychain outlives the app, so a new install can find the token of an old one. */
export function deleteOrphanedToken(services: Services): Promise<void> {
  return enqueueAccountTask(services, async () => {
    const { email } = await services.database.read(storedAccount.read);
    if (email === undefined) await services.tokenStore.deleteToken();
  });
}
