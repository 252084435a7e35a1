import { desc, eq } from 'drizzle-orm';

import type { ProductionSheet } from '@/lib/production/productionSheet';

import type { Transaction } from '../database';
import { omitNulls, upsertRows } from '../rows';
import { productionSheets } from '../schema/productionSheets';

export async function findProductionSheet(
  tx: Transaction,
  id: string,
): Promise<ProductionSheet | undefined> {
  const [row] = await tx.select().from(productionSheets).where(eq(productionSheets.id, id));
  return row && omitNulls(row);
}

/** Returns every sheet, most recently changed first. */
export async function listProductionSheets(tx: Transaction): Promise<ProductionSheet[]> {
  const rows = await tx
    .select()
    .from(productionSheets)
    .orderBy(desc(productionSheets.updatedAt), productionSheets.id);
  return rows.map(omitNulls);
}

export function upsertProductionSheets(
  tx: Transaction,
  records: readonly ProductionSheet[],
): Promise<void> {
  return upsertRows(tx, productionSheets, records);
}

export async function deleteProductionSheetRow(tx: Transaction, id: string): Promise<void> {
  await tx.delete(productionSheets).where(eq(productionSheets.id, id));
}
