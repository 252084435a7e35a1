// Reads and writes all backed-up records at once.
import { count, inArray, isNotNull, sum } from 'drizzle-orm';

import type { MergeChanges } from '@/lib/backup/mergeSnapshots';
import type { Snapshot } from '@/lib/backup/snapshot';

import type { Transaction } from '../database';
import { insertRows, omitNulls, splitIntoChunks, upsertRows } from '../rows';
import { bakes } from '../schema/bakes';
import { deletedRecords } from '../schema/deletedRecords';
import { plans } from '../schema/plans';
import { productionSheets } from '../schema/productionSheets';
import { notes } from '../schema/recipes';
import { starterLogs, starters } from '../schema/starters';
import { listRecipes, upsertRecipes } from './recipes';
import { RECORD_TABLES } from './recordVersions';

const IS_BAKE_FINISHED = isNotNull(bakes.finishedAt);

export async function readSnapshot(tx: Transaction): Promise<Snapshot> {
  return {
    recipes: await listRecipes(tx),
    notes: (await tx.select().from(notes).orderBy(notes.id)).map(omitNulls),
    bakes: (await tx.select().from(bakes).where(IS_BAKE_FINISHED).orderBy(bakes.id)).map(omitNulls),
    plans: (await tx.select().from(plans).orderBy(plans.id)).map(omitNulls),
    starters: (await tx.select().from(starters).orderBy(starters.id)).map(omitNulls),
    starterLogs: (await tx.select().from(starterLogs).orderBy(starterLogs.id)).map(omitNulls),
    productionSheets: (await tx.select().from(productionSheets).orderBy(productionSheets.id)).map(
      omitNulls,
    ),
    deletedRecords: await tx.select().from(deletedRecords).orderBy(deletedRecords.id),
  };
}

/** Returns a string that changes whenever the snapshot does, without reading the records. */
export async function readSnapshotFingerprint(tx: Transaction): Promise<string> {
  const totals = [
    await tx
      .select({ rowCount: count(), timeSum: sum(deletedRecords.deletedAt) })
      .from(deletedRecords),
  ];
  for (const table of RECORD_TABLES) {
    totals.push(
      await tx
        .select({ rowCount: count(), timeSum: sum(table.updatedAt) })
        .from(table)
        .where(table === bakes ? IS_BAKE_FINISHED : undefined),
    );
  }
  return JSON.stringify(totals);
}

export async function applyMergeChanges(tx: Transaction, changes: MergeChanges): Promise<void> {
  for (const ids of splitIntoChunks(changes.removedIds)) {
    for (const table of RECORD_TABLES) await tx.delete(table).where(inArray(table.id, ids));
  }
  const { upserts } = changes;
  await upsertRecipes(tx, upserts.recipes);
  await upsertRows(tx, notes, upserts.notes);
  await upsertRows(tx, bakes, upserts.bakes);
  await upsertRows(tx, plans, upserts.plans);
  await upsertRows(tx, starters, upserts.starters);
  await upsertRows(tx, starterLogs, upserts.starterLogs);
  await upsertRows(tx, productionSheets, upserts.productionSheets);
  await tx.delete(deletedRecords);
  await insertRows(tx, deletedRecords, changes.deletedRecords);
}
