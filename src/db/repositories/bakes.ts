import { and, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import type { Bake } from '@/lib/bake';

import type { Transaction } from '../database';
import { omitNulls, upsertRows } from '../rows';
import { bakes } from '../schema/bakes';

function isInHistoryOf(recipeId: string): SQL | undefined {
  return and(eq(bakes.recipeId, recipeId), isNotNull(bakes.finishedAt));
}

export async function findBake(tx: Transaction, id: string): Promise<Bake | undefined> {
  const [row] = await tx.select().from(bakes).where(eq(bakes.id, id));
  return row && omitNulls(row);
}

/** Returns the unfinished bakes, oldest first. */
export async function listActiveBakes(tx: Transaction): Promise<Bake[]> {
  const rows = await tx
    .select()
    .from(bakes)
    .where(isNull(bakes.finishedAt))
    .orderBy(bakes.startedAt);
  return rows.map(omitNulls);
}

/** Returns the recipe's finished bakes, newest first. */
export async function listBakeHistory(tx: Transaction, recipeId: string): Promise<Bake[]> {
  const rows = await tx
    .select()
    .from(bakes)
    .where(isInHistoryOf(recipeId))
    .orderBy(desc(bakes.finishedAt));
  return rows.map(omitNulls);
}

/** Returns the recipe's highest-rated bake, and the newest of those on a tie. */
export async function findBestBake(tx: Transaction, recipeId: string): Promise<Bake | undefined> {
  const [row] = await tx
    .select()
    .from(bakes)
    .where(and(isInHistoryOf(recipeId), isNotNull(bakes.rating)))
    .orderBy(desc(bakes.rating), desc(bakes.finishedAt))
    .limit(1);
  return row && omitNulls(row);
}

export function upsertBakes(tx: Transaction, records: readonly Bake[]): Promise<void> {
  return upsertRows(tx, bakes, records);
}

/** Cascades to the bake's timer. */
export async function deleteBakeRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(bakes).where(eq(bakes.id, id));
}

export async function deleteBakeHistory(tx: Transaction, recipeId: string): Promise<void> {
  await tx.delete(bakes).where(isInHistoryOf(recipeId));
}
