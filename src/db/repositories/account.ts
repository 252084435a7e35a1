import { getVersionKey, type VersionedRecord } from '@/lib/backup/snapshot';

import type { Transaction } from '../database';
import { defineStoredValue } from './storedValue';

export type BackupFailure =
  'willRetry' | 'sessionExpired' | 'unreadable' | 'newerVersion' | 'tooLarge';

export interface Account {
  /** Defined while signed in. */
  email?: string;
  lastBackupAt?: number;
  backupFailure?: BackupFailure;
}

export const storedAccount = defineStoredValue<Account>('account', {});

/** What this phone knows about the stored backup. It outlasts signing out. */
interface BackupState {
  /** The account that this phone's data was last backed up to. */
  userId?: string;
  /** The stored revision that this phone has merged or written; 0 for none. */
  revision: number;
  /** The fingerprint of the data in the last confirmed upload. */
  fingerprint?: string;
  /** The recipe versions in `revision`. */
  storedVersionKeys: string[];
  /** The recipe versions in uploads that were not confirmed, and may still have been stored. */
  sentVersionKeys: string[];
}

export const INITIAL_BACKUP_STATE: BackupState = {
  revision: 0,
  storedVersionKeys: [],
  sentVersionKeys: [],
};

export const storedBackupState = defineStoredValue('backupState', INITIAL_BACKUP_STATE);

/** The recipe versions in every file that this phone has exported or imported. */
export const storedFileState = defineStoredValue<{ versionKeys: string[] }>('fileState', {
  versionKeys: [],
});

export async function addFileVersions(
  tx: Transaction,
  recipes: readonly VersionedRecord[],
): Promise<void> {
  const { versionKeys } = await storedFileState.read(tx);
  await storedFileState.update(tx, {
    versionKeys: [...new Set([...versionKeys, ...recipes.map(getVersionKey)])],
  });
}
