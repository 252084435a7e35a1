import { and, eq, max } from 'drizzle-orm';

import type { DueRecord } from '@/lib/notificationSchedule';
import type { Starter, StarterLog } from '@/lib/starter/starter';
import { MS_PER_HOUR } from '@/lib/time';

import type { Transaction } from '../database';
import { upsertRows } from '../rows';
import { starterLogs, starters } from '../schema/starters';

export async function listStarterDueRecords(tx: Transaction): Promise<DueRecord[]> {
  const rows = await tx
    .select({ starter: starters, lastFedAt: max(starterLogs.loggedAt) })
    .from(starters)
    .leftJoin(
      starterLogs,
      and(eq(starterLogs.starterId, starters.id), eq(starterLogs.type, 'feed')),
    )
    .where(eq(starters.isArchived, false))
    .groupBy(starters.id);
  return rows.map(({ starter: { id, name, createdAt, feedIntervalHr }, lastFedAt }) => ({
    id,
    name,
    dueAt: (lastFedAt ?? createdAt) + feedIntervalHr * MS_PER_HOUR,
  }));
}

export function upsertStarters(tx: Transaction, records: readonly Starter[]): Promise<void> {
  return upsertRows(tx, starters, records);
}

export function upsertStarterLogs(tx: Transaction, records: readonly StarterLog[]): Promise<void> {
  return upsertRows(tx, starterLogs, records);
}
