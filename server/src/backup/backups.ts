// Storage of each account's one backup, with optimistic concurrency on its revision.
import { eq } from 'drizzle-orm';

import { runInTransaction, type Database, type Transaction } from '../db/database.js';
import { accounts, backups } from '../db/schema.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { compressBackup } from './compression.js';
import type { BackupMetadata, BackupUpload } from './schemas.js';

export async function saveBackup(
  { database, clock }: Dependencies,
  accountId: string,
  upload: BackupUpload,
): Promise<BackupMetadata> {
  const { baseRevision, snapshot } = upload;
  const revision = baseRevision + 1;
  const savedAt = clock.getCurrentTime();
  const metadata = { revision, savedAt: savedAt.toISOString() };
  const documentGzip = await compressBackup({ ...metadata, snapshot });
  const columns = { revision, savedAt, formatVersion: snapshot.formatVersion, documentGzip };

  await runInTransaction(database, async (transaction) => {
    await lockAccount(transaction, accountId);
    await assertReplaceable(transaction, accountId, upload);
    if (baseRevision === 0) {
      await transaction.insert(backups).values({ accountId, ...columns });
    } else {
      await transaction.update(backups).set(columns).where(eq(backups.accountId, accountId));
    }
  });
  return metadata;
}

export async function getCompressedBackup(database: Database, accountId: string): Promise<Buffer> {
  const [backup] = await database
    .select({ documentGzip: backups.documentGzip })
    .from(backups)
    .where(eq(backups.accountId, accountId));
  if (!backup) {
    throw new ApiError('backup_not_found', 'The account has no backup');
  }
  return backup.documentGzip;
}

/** Serializes uploads and deletion. The backup row cannot: before the first upload there is none. */
async function lockAccount(transaction: Transaction, accountId: string): Promise<void> {
  const [account] = await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) {
    throw new ApiError('unauthorized', 'The account was deleted during the upload');
  }
}

async function assertReplaceable(
  transaction: Transaction,
  accountId: string,
  { baseRevision, snapshot }: BackupUpload,
): Promise<void> {
  const [stored = { revision: 0, formatVersion: 0 }] = await transaction
    .select({ revision: backups.revision, formatVersion: backups.formatVersion })
    .from(backups)
    .where(eq(backups.accountId, accountId));

  // Reported first, because merging and retrying cannot resolve it.
  if (snapshot.formatVersion < stored.formatVersion) {
    throw new ApiError(
      'format_version_outdated',
      `formatVersion must be at least ${stored.formatVersion}, received ${snapshot.formatVersion}`,
    );
  }
  if (baseRevision !== stored.revision) {
    throw new ApiError(
      'revision_conflict',
      `baseRevision must be ${stored.revision}, received ${baseRevision}`,
    );
  }
}
