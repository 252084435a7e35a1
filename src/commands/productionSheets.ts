import { clearDeletion, recordDeletion } from '@/db/repositories/deletedRecords';
import {
  deleteProductionSheetRow,
  findProductionSheet,
  upsertProductionSheets,
} from '@/db/repositories/productionSheets';
import { getNextVersionTime } from '@/db/repositories/recordVersions';
import {
  MAX_ORDER_LINE_COUNT,
  type OrderLine,
  type ProductionSheet,
  type SheetSettings,
  upsertOrderLine,
} from '@/lib/production/productionSheet';

import { CommandError, requireRecord } from './commandError';
import { commitChange } from './commitChange';
import type { Services } from './services';

/** Creates a sheet when `input` has no id, and otherwise restores a deleted one. Returns its id. */
export function createProductionSheet(
  services: Services,
  input: SheetSettings & Partial<ProductionSheet>,
): Promise<string> {
  return commitChange(services, async (tx, now) => {
    const { id = services.createId(), lines = [], createdAt = now } = input;
    const updatedAt = await getNextVersionTime(tx, id, now);
    await upsertProductionSheets(tx, [{ ...input, id, lines, createdAt, updatedAt }]);
    await clearDeletion(tx, id);
    return id;
  });
}

export function deleteProductionSheet(services: Services, id: string): Promise<void> {
  return commitChange(services, async (tx, now) => {
    await recordDeletion(tx, id, now);
    await deleteProductionSheetRow(tx, id);
  });
}

function updateSheet(
  services: Services,
  id: string,
  getChanges: (sheet: ProductionSheet) => Partial<ProductionSheet>,
): Promise<void> {
  return commitChange(services, async (tx, now) => {
    const sheet = requireRecord(await findProductionSheet(tx, id), id);
    const updatedAt = await getNextVersionTime(tx, id, now);
    await upsertProductionSheets(tx, [{ ...sheet, ...getChanges(sheet), updatedAt }]);
  });
}

export function updateSheetSettings(
  services: Services,
  sheetId: string,
  { name, lossPct, mixerCapacityGrams }: SheetSettings,
): Promise<void> {
  return updateSheet(services, sheetId, () => ({ name, lossPct, mixerCapacityGrams }));
}

/** Creates a line when `input` has no id; otherwise updates it, or restores it at `insertIndex`. */
export function saveOrderLine(
  services: Services,
  sheetId: string,
  input: Omit<OrderLine, 'id'> & Partial<OrderLine>,
  insertIndex?: number,
): Promise<void> {
  const line = { ...input, id: input.id ?? services.createId() };
  return updateSheet(services, sheetId, (sheet) => {
    const lines = upsertOrderLine(sheet.lines, line, insertIndex);
    if (lines.length > MAX_ORDER_LINE_COUNT) {
      throw new CommandError(
        'production.order.limitReached',
        `Sheet ${sheetId} already has ${MAX_ORDER_LINE_COUNT} lines`,
      );
    }
    return { lines };
  });
}

export function deleteOrderLine(
  services: Services,
  sheetId: string,
  lineId: string,
): Promise<void> {
  return updateSheet(services, sheetId, ({ lines }) => ({
    lines: lines.filter((line) => line.id !== lineId),
  }));
}
