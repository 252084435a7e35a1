import { eq } from 'drizzle-orm';

import type { Transaction } from '../database';
import { upsertRows } from '../rows';
import { deletedRecords } from '../schema/deletedRecords';

/** Call this when a backed-up record is deleted. Its child records need no entry of their own. */
export function recordDeletion(tx: Transaction, id: string, deletedAt: number): Promise<void> {
  return upsertRows(tx, deletedRecords, [{ id, deletedAt }]);
}

export async function clearDeletion(tx: Transaction, id: string): Promise<void> {
  await tx.delete(deletedRecords).where(eq(deletedRecords.id, id));
}
