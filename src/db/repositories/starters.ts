import { and, desc, eq, gte, lte, max, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { DueRecord } from '@/lib/notificationSchedule';
import { getFeedDueAt, type Starter, type StarterLog } from '@/lib/starter/starter';

import type { Transaction } from '../database';
import { omitNulls, upsertRows } from '../rows';
import { starterLogs, starters } from '../schema/starters';

const RECENT_CYCLE_COUNT = 20;

/** At equal times 'feed' sorts before 'rise', which puts the rise in that feeding's cycle. */
const CHRONOLOGICAL_ORDER = [starterLogs.loggedAt, starterLogs.type];

function isFeedingOf(starterId: string | SQLWrapper): SQL | undefined {
  return and(eq(starterLogs.starterId, starterId), eq(starterLogs.type, 'feed'));
}

export async function findStarter(tx: Transaction, id: string): Promise<Starter | undefined> {
  const [row] = await tx.select().from(starters).where(eq(starters.id, id));
  return row;
}

export function listStarters(tx: Transaction): Promise<Starter[]> {
  return tx.select().from(starters).orderBy(starters.createdAt);
}

export async function listStarterDueRecords(tx: Transaction): Promise<DueRecord[]> {
  const rows = await tx
    .select({ starter: starters, lastFedAt: max(starterLogs.loggedAt) })
    .from(starters)
    .leftJoin(starterLogs, isFeedingOf(starters.id))
    .where(eq(starters.isArchived, false))
    .groupBy(starters.id);
  return rows.map(({ starter, lastFedAt }) => ({
    id: starter.id,
    name: starter.name,
    dueAt: getFeedDueAt(starter, lastFedAt ?? undefined),
  }));
}

export async function findStarterLog(tx: Transaction, id: string): Promise<StarterLog | undefined> {
  const [row] = await tx.select().from(starterLogs).where(eq(starterLogs.id, id));
  return row && omitNulls(row);
}

/** Returns the last feeding at or before `time`. */
export async function findLastFeeding(
  tx: Transaction,
  starterId: string,
  time: number,
): Promise<StarterLog | undefined> {
  const [row] = await tx
    .select()
    .from(starterLogs)
    .where(and(isFeedingOf(starterId), lte(starterLogs.loggedAt, time)))
    .orderBy(desc(starterLogs.loggedAt))
    .limit(1);
  return row && omitNulls(row);
}

/** Returns the logs from the start of the cycle that contains `time`, oldest first. */
export async function listLogsSince(
  tx: Transaction,
  starterId: string,
  time: number,
): Promise<StarterLog[]> {
  const startTime = (await findLastFeeding(tx, starterId, time))?.loggedAt ?? time;
  const rows = await tx
    .select()
    .from(starterLogs)
    .where(and(eq(starterLogs.starterId, starterId), gte(starterLogs.loggedAt, startTime)))
    .orderBy(...CHRONOLOGICAL_ORDER);
  return rows.map(omitNulls);
}

/** Returns the logs of every starter's last RECENT_CYCLE_COUNT cycles, oldest first. */
export async function listRecentLogs(tx: Transaction): Promise<StarterLog[]> {
  const oldestFeedingTime = tx
    .select({ loggedAt: starterLogs.loggedAt })
    .from(starterLogs)
    .where(isFeedingOf(starters.id))
    .orderBy(desc(starterLogs.loggedAt))
    .limit(1)
    .offset(RECENT_CYCLE_COUNT - 1);
  // CROSS JOIN makes `starters` the outer loop, so the subquery runs per starter and not per log.
  const rows = await tx
    .select({ log: starterLogs })
    .from(starters)
    .crossJoin(starterLogs)
    .where(
      and(
        eq(starterLogs.starterId, starters.id),
        gte(starterLogs.loggedAt, sql`coalesce(${oldestFeedingTime}, 0)`),
      ),
    )
    .orderBy(...CHRONOLOGICAL_ORDER);
  return rows.map(({ log }) => omitNulls(log));
}

export function upsertStarters(tx: Transaction, records: readonly Starter[]): Promise<void> {
  return upsertRows(tx, starters, records);
}

export function upsertStarterLogs(tx: Transaction, records: readonly StarterLog[]): Promise<void> {
  return upsertRows(tx, starterLogs, records);
}

export async function deleteStarterRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(starters).where(eq(starters.id, id));
}

export async function deleteStarterLogRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(starterLogs).where(eq(starterLogs.id, id));
}
