import { sql } from 'drizzle-orm';

import { calculateVersionTime } from '@/lib/backup/snapshot';

import type { Transaction } from '../database';
import { bakes } from '../schema/bakes';
import { deletedRecords } from '../schema/deletedRecords';
import { plans } from '../schema/plans';
import { productionSheets } from '../schema/productionSheets';
import { notes, recipes } from '../schema/recipes';
import { starterLogs, starters } from '../schema/starters';

/** The tables of backed-up records, children first. An id is unique across all of them. */
export const RECORD_TABLES = [
  notes,
  bakes,
  plans,
  recipes,
  starterLogs,
  starters,
  productionSheets,
];

/** Returns the record's `updatedAt`, or its `deletedAt` once it has been deleted. */
export async function findVersionTime(tx: Transaction, id: string): Promise<number | undefined> {
  const queries = [
    ...RECORD_TABLES.map((table) => sql`SELECT updated_at FROM ${table} WHERE id = ${id}`),
    sql`SELECT deleted_at FROM ${deletedRecords} WHERE id = ${id}`,
  ];
  const [row] = await tx.values<[number]>(sql.join(queries, sql` UNION ALL `));
  return row?.[0];
}

/** Returns the `updatedAt` for an edit to the record `id`, or for its restoration. */
export async function getNextVersionTime(
  tx: Transaction,
  id: string,
  now: number,
): Promise<number> {
  const previousTime = await findVersionTime(tx, id);
  return previousTime === undefined ? now : calculateVersionTime(previousTime, now);
}
