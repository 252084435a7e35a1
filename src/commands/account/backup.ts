import { type BackupFailure, storedAccount, storedBackupState } from '@/db/repositories/account';
import {
  applyMergeChanges,
  readSnapshot,
  readSnapshotFingerprint,
} from '@/db/repositories/snapshot';
import { t } from '@/i18n/i18n';
import { type MergeChanges, mergeSnapshots } from '@/lib/backup/mergeSnapshots';
import { parseSnapshot } from '@/lib/backup/parseSnapshot';
import { getVersionKey, type Snapshot, SNAPSHOT_HEADER } from '@/lib/backup/snapshot';
import type { ApiFailure } from '@/services/api/api';

import { commitChange } from '../commitChange';
import type { Services } from '../services';
import { enqueueAccountTask } from './accountQueue';
import { clearSession } from './session';

/** Another phone can upload between this phone's merge and its upload. */
const MAX_UPLOAD_COUNT = 3;

const FAILURES_BY_CODE: Partial<Record<ApiFailure['code'], BackupFailure>> = {
  unauthorized: 'sessionExpired',
  format_version_outdated: 'newerVersion',
  payload_too_large: 'tooLarge',
};

export interface BackupResult {
  /** What came back from the stored backup, even if the upload then failed. */
  merges: MergeChanges[];
  failure?: BackupFailure;
}

function getFailure(code: ApiFailure['code']): BackupFailure {
  return FAILURES_BY_CODE[code] ?? 'willRetry';
}

function mergeIntoDatabase(
  services: Services,
  incoming: Snapshot,
  revision: number,
): Promise<MergeChanges> {
  return commitChange(services, async (tx) => {
    const { storedVersionKeys, sentVersionKeys } = await storedBackupState.read(tx);
    const sharedKeys = {
      local: new Set(storedVersionKeys),
      incoming: new Set([...storedVersionKeys, ...sentVersionKeys]),
    };
    const changes = mergeSnapshots(await readSnapshot(tx), incoming, {
      isVersionShared: (versionKey, side) => sharedKeys[side].has(versionKey),
      conflictSuffix: t('account.merge.conflictSuffix'),
    });
    await applyMergeChanges(tx, changes);
    await storedBackupState.update(tx, {
      revision,
      storedVersionKeys: incoming.recipes.map(getVersionKey),
    });
    return changes;
  });
}

/** The revision advances only after a merge, so a backup that cannot be read is never overwritten. */
async function restoreBackup(services: Services, token: string): Promise<BackupResult> {
  const download = await services.api.downloadBackup(token);
  if (!download.isSuccess) {
    if (download.code !== 'backup_not_found') {
      return { merges: [], failure: getFailure(download.code) };
    }
    await services.database.write((tx) => storedBackupState.update(tx, { revision: 0 }));
    return { merges: [] };
  }
  const parsed = parseSnapshot(download.data.snapshot);
  if (parsed.error) {
    return { merges: [], failure: parsed.error === 'newerVersion' ? 'newerVersion' : 'unreadable' };
  }
  return { merges: [await mergeIntoDatabase(services, parsed.snapshot, download.data.revision)] };
}

/** Returns the error code of a failed upload. */
async function uploadSnapshot(
  { api, database }: Services,
  token: string,
): Promise<ApiFailure['code'] | undefined> {
  const { snapshot, fingerprint, state } = await database.read(async (tx) => ({
    snapshot: await readSnapshot(tx),
    fingerprint: await readSnapshotFingerprint(tx),
    state: await storedBackupState.read(tx),
  }));
  const versionKeys = snapshot.recipes.map(getVersionKey);
  const sentVersionKeys = [...new Set([...state.sentVersionKeys, ...versionKeys])];
  await database.write((tx) => storedBackupState.update(tx, { sentVersionKeys }));

  const upload = await api.uploadBackup(token, {
    baseRevision: state.revision,
    snapshot: { ...SNAPSHOT_HEADER, ...snapshot },
  });
  if (!upload.isSuccess) return upload.code;

  await database.write(async (tx) => {
    await storedBackupState.update(tx, {
      revision: upload.data.revision,
      fingerprint,
      storedVersionKeys: versionKeys,
      sentVersionKeys: [],
    });
    await storedAccount.update(tx, { lastBackupAt: Date.now() });
  });
  return undefined;
}

async function mergeAndUpload(services: Services, token: string): Promise<BackupResult> {
  const { revision } = await services.database.read(storedBackupState.read);
  const merges: MergeChanges[] = [];
  for (let uploadCount = 0; uploadCount < MAX_UPLOAD_COUNT; uploadCount += 1) {
    if (revision === 0 || uploadCount > 0) {
      const restore = await restoreBackup(services, token);
      merges.push(...restore.merges);
      if (restore.failure) return { merges, failure: restore.failure };
    }
    const errorCode = await uploadSnapshot(services, token);
    if (errorCode !== 'revision_conflict') {
      return { merges, failure: errorCode && getFailure(errorCode) };
    }
  }
  return { merges, failure: 'willRetry' };
}

async function runBackup(services: Services): Promise<BackupResult> {
  // The system restores the database to a new phone, but not the token.
  const token = await services.tokenStore.getToken();
  return token === null
    ? { merges: [], failure: 'sessionExpired' }
    : mergeAndUpload(services, token);
}

/** Does nothing while signed out. */
export function backUpNow(services: Services): Promise<BackupResult> {
  return enqueueAccountTask(services, async () => {
    const { database } = services;
    if ((await database.read(storedAccount.read)).email === undefined) return { merges: [] };

    const result = await runBackup(services).catch((error: unknown): BackupResult => {
      console.warn('Backup failed', error);
      return { merges: [], failure: 'willRetry' };
    });
    if (result.failure === 'sessionExpired') await clearSession(services, result.failure);
    else await database.write((tx) => storedAccount.update(tx, { backupFailure: result.failure }));
    return result;
  });
}

export async function backUpIfChanged(services: Services): Promise<BackupResult> {
  const needsBackup = await services.database.read(async (tx) => {
    const { email, backupFailure } = await storedAccount.read(tx);
    if (email === undefined) return false;
    const { fingerprint } = await storedBackupState.read(tx);
    return backupFailure !== undefined || fingerprint !== (await readSnapshotFingerprint(tx));
  });
  return needsBackup ? backUpNow(services) : { merges: [] };
}
