import { eq } from 'drizzle-orm';

import type { Transaction } from '../database';
import { upsertRows } from '../rows';
import { deletedRecords } from '../schema/deletedRecords';
import { findVersionTime } from './recordVersions';

/** Call this before deleting a backed-up record's row. Its child records need no entry. */
export async function recordDeletion(tx: Transaction, id: string, now: number): Promise<void> {
  // The record's time can come from a phone whose clock is ahead. A deletion wins a tie.
  const deletedAt = Math.max(now, (await findVersionTime(tx, id)) ?? now);
  await upsertRows(tx, deletedRecords, [{ id, deletedAt }]);
}

export async function clearDeletion(tx: Transaction, id: string): Promise<void> {
  await tx.delete(deletedRecords).where(eq(deletedRecords.id, id));
}
