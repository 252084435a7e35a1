import type { ProductionSheet } from '@/lib/production/productionSheet';

import type { Transaction } from '../database';
import { upsertRows } from '../rows';
import { productionSheets } from '../schema/productionSheets';

export function upsertProductionSheets(
  tx: Transaction,
  records: readonly ProductionSheet[],
): Promise<void> {
  return upsertRows(tx, productionSheets, records);
}
