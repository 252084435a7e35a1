import type { Transaction } from '@/db/database';
import { upsertStarters } from '@/db/repositories/starters';
import { MS_PER_DAY } from '@/lib/time';

export async function insertSampleStarters(tx: Transaction, now: number): Promise<void> {
  await upsertStarters(tx, [
    {
      id: 'rye-mother',
      name: 'Rye mother',
      flourType: 'Rye',
      feedIntervalHr: 12,
      establishedAt: now - 245 * MS_PER_DAY,
      storageLocation: 'counter',
      isArchived: false,
      createdAt: now,
      updatedAt: now,
    },
  ]);
}
