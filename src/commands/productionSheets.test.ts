import { listProductionSheets } from '@/db/repositories/productionSheets';
import { deletedRecords } from '@/db/schema/deletedRecords';
import { MAX_ORDER_LINE_COUNT } from '@/lib/production/productionSheet';
import { getTimeAfter, NOW } from '@test/clock';
import { buildOrderLine, seedProductionSheet } from '@test/productionFactories';
import { createTestServices } from '@test/testServices';

import {
  createProductionSheet,
  deleteOrderLine,
  deleteProductionSheet,
  saveOrderLine,
  updateSheetSettings,
} from './productionSheets';

const SETTINGS = { name: 'Shop', lossPct: 3 };
const WRITE_TIME = getTimeAfter(5);

let services;
let sheetId;

beforeEach(async () => {
  services = createTestServices();
  sheetId = await seedProductionSheet(services, { mixerCapacityGrams: 15_000 });
  jest.setSystemTime(WRITE_TIME);
});

function listSheets() {
  return services.database.read(listProductionSheets);
}

function listDeletions() {
  return services.database.read((tx) => tx.select().from(deletedRecords));
}

it.each([
  ['updateSheetSettings', updateSheetSettings, SETTINGS],
  ['saveOrderLine', saveOrderLine, buildOrderLine({ id: undefined })],
  ['deleteOrderLine', deleteOrderLine, 'loaves'],
])('%s sets updatedAt and keeps createdAt', async (_name, command, argument) => {
  await command(services, sheetId, argument);
  expect(await listSheets()).toMatchObject([{ createdAt: NOW, updatedAt: WRITE_TIME }]);
});

it('lists a new sheet before older ones', async () => {
  await createProductionSheet(services, SETTINGS);
  expect(await listSheets()).toMatchObject([{ name: 'Shop', lines: [] }, { name: 'Market' }]);
});

it('clears the mixer capacity when the settings omit it', async () => {
  await updateSheetSettings(services, sheetId, SETTINGS);
  const [sheet] = await listSheets();
  expect(sheet).not.toHaveProperty('mixerCapacityGrams');
});

describe('a sheet with the maximum number of lines', () => {
  const lines = Array.from({ length: MAX_ORDER_LINE_COUNT }, (_, index) =>
    buildOrderLine({ id: `line-${index}` }),
  );

  beforeEach(() => seedProductionSheet(services, { lines }));

  it('refuses another line', async () => {
    await expect(saveOrderLine(services, sheetId, buildOrderLine())).rejects.toMatchObject({
      messageKey: 'production.order.limitReached',
    });
  });

  it('accepts a change to a line', async () => {
    await saveOrderLine(services, sheetId, { ...lines[0], pieceCount: 1 });
    const [sheet] = await listSheets();
    expect(sheet.lines[0].pieceCount).toBe(1);
  });
});

describe('a deleted sheet', () => {
  let deletedSheet;

  beforeEach(async () => {
    [deletedSheet] = await listSheets();
    await deleteProductionSheet(services, sheetId);
  });

  it('has a deletion record', async () => {
    expect(await listDeletions()).toEqual([{ id: sheetId, deletedAt: WRITE_TIME }]);
  });

  it('refuses a new line', async () => {
    await expect(saveOrderLine(services, sheetId, buildOrderLine())).rejects.toMatchObject({
      messageKey: 'common.recordDeleted',
    });
  });

  it('is restored with an updatedAt later than its deletion', async () => {
    await createProductionSheet(services, deletedSheet);
    expect(await listSheets()).toEqual([{ ...deletedSheet, updatedAt: WRITE_TIME + 1 }]);
  });

  it('loses its deletion record when it is restored', async () => {
    await createProductionSheet(services, deletedSheet);
    expect(await listDeletions()).toEqual([]);
  });
});
