// Export and import, with the backup's format and merge but without an account.
import { lightFormat } from 'date-fns/lightFormat';

import { addFileVersions, storedFileState } from '@/db/repositories/account';
import { applyMergeChanges, readSnapshot } from '@/db/repositories/snapshot';
import { t } from '@/i18n/i18n';
import { type MergeChanges, mergeSnapshots } from '@/lib/backup/mergeSnapshots';
import { parseSnapshot, parseSnapshotText } from '@/lib/backup/parseSnapshot';
import { type Snapshot, SNAPSHOT_HEADER } from '@/lib/backup/snapshot';

import { CommandError } from '../commandError';
import { commitChange } from '../commitChange';
import { shareJsonFile } from '../documents';
import type { Services } from '../services';

/** Larger than the server's 20 MB, so that data too large to back up can still move between phones. */
const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** Parsing puts the properties in one order, so that equal data gives an identical file. */
function serializeSnapshot(snapshot: Snapshot): string {
  const parsed = parseSnapshot({ ...SNAPSHOT_HEADER, ...snapshot });
  return JSON.stringify({ ...SNAPSHOT_HEADER, ...(parsed.error ? snapshot : parsed.snapshot) });
}

export async function exportData(services: Services): Promise<void> {
  const snapshot = await services.database.read(readSnapshot);
  const title = t('account.file.name', { date: lightFormat(Date.now(), 'yyyy-MM-dd') });
  await shareJsonFile(services, title, serializeSnapshot(snapshot));
  await services.database.write((tx) => addFileVersions(tx, snapshot.recipes));
}

function throwReadError(error: unknown): never {
  throw new CommandError(
    'account.file.errors.unreadable',
    `Cannot read the picked file: ${String(error)}`,
  );
}

async function pickSnapshot({ documents }: Services): Promise<Snapshot | undefined> {
  const file = await documents.pickFile().catch(throwReadError);
  if (!file) return undefined;
  if (file.byteCount > MAX_FILE_BYTES) {
    throw new CommandError(
      'account.file.errors.tooLarge',
      `byteCount must be at most ${MAX_FILE_BYTES}, received ${file.byteCount}`,
    );
  }
  const parsed = parseSnapshotText(await file.readText().catch(throwReadError));
  if (parsed.error) {
    throw new CommandError(
      `account.file.errors.${parsed.error}`,
      `Invalid snapshot: ${parsed.error}`,
    );
  }
  return parsed.snapshot;
}

/** Adds a file's records, including those deleted since, and removes none. Returns undefined when cancelled. */
export async function importData(services: Services): Promise<MergeChanges | undefined> {
  const incoming = await pickSnapshot(services);
  if (!incoming) return undefined;

  return commitChange(services, async (tx, now) => {
    const sharedKeys = new Set((await storedFileState.read(tx)).versionKeys);
    const changes = mergeSnapshots(await readSnapshot(tx), incoming, {
      isVersionShared: (versionKey) => sharedKeys.has(versionKey),
      conflictSuffix: t('account.merge.conflictSuffix'),
      restoreDeletedAt: now,
    });
    await applyMergeChanges(tx, changes);
    await addFileVersions(tx, incoming.recipes);
    return changes;
  });
}
