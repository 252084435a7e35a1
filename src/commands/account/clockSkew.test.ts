import { readSnapshot } from '@/db/repositories/snapshot';
import { MS_PER_HOUR } from '@/lib/time';
import { NOW } from '@test/clock';
import { createFakeAccountServer } from '@test/fakes/fakeAccountServer';
import { seedPlan } from '@test/plannerFactories';
import { seedProductionSheet } from '@test/productionFactories';
import { seedStarter } from '@test/starterFactories';

import { deleteFinishedBake, finishBake, saveFinishedBake, startBake } from '../bakes';
import { deleteNote, saveNote } from '../notes';
import { deletePlan, savePlan } from '../plans';
import {
  createProductionSheet,
  deleteProductionSheet,
  updateSheetSettings,
} from '../productionSheets';
import { deleteRecipe, updateRecipe } from '../recipes';
import { deleteStarterLog, saveStarterLog } from '../starterLogs';
import { deleteStarter, updateStarter } from '../starters';
import { backUpNow } from './backup';

const CLOCK_SKEW_MS = 3 * MS_PER_HOUR;

let phoneAhead;
let phoneBehind;

async function readRecords(phone, collectionName) {
  return (await phone.database.read(readSnapshot))[collectionName];
}

async function backUpBoth() {
  for (const phone of [phoneBehind, phoneAhead, phoneBehind]) await backUpNow(phone);
}

beforeEach(async () => {
  const server = createFakeAccountServer();
  phoneAhead = await server.createSignedInPhone();
  phoneBehind = await server.createSignedInPhone();

  jest.setSystemTime(NOW + CLOCK_SKEW_MS);
  const { recipeId } = await seedPlan(phoneAhead);
  await saveNote(phoneAhead, { recipeId, text: 'More steam' });
  const { bakeId } = await startBake(phoneAhead, recipeId);
  await finishBake(phoneAhead, bakeId, { rating: 3 });
  await seedStarter(phoneAhead);
  await seedProductionSheet(phoneAhead);
  await backUpBoth();
  jest.setSystemTime(NOW);
});

describe('a phone whose clock is behind', () => {
  it.each([
    ['recipes', { name: 'Edited' }, (phone, recipe) => updateRecipe(phone, recipe.id, recipe)],
    ['notes', { text: 'Edited' }, saveNote],
    ['bakes', { rating: 5 }, saveFinishedBake],
    ['plans', { scaleFactor: 2 }, savePlan],
    ['starters', { name: 'Edited' }, (phone, starter) => updateStarter(phone, starter.id, starter)],
    ['starterLogs', { tempC: 19 }, saveStarterLog],
    [
      'productionSheets',
      { lossPct: 2 },
      (phone, sheet) => updateSheetSettings(phone, sheet.id, sheet),
    ],
  ])('keeps its edit to %s', async (collectionName, changes, saveRecord) => {
    const [record] = await readRecords(phoneBehind, collectionName);
    await saveRecord(phoneBehind, { ...record, ...changes });
    await backUpBoth();
    expect(await readRecords(phoneAhead, collectionName)).toMatchObject([changes]);
  });

  it.each([
    ['recipes', deleteRecipe],
    ['notes', deleteNote],
    ['bakes', deleteFinishedBake],
    ['plans', deletePlan],
    ['starters', deleteStarter],
    ['starterLogs', deleteStarterLog],
    ['productionSheets', deleteProductionSheet],
  ])('keeps its deletion from %s', async (collectionName, deleteRecord) => {
    const [record] = await readRecords(phoneBehind, collectionName);
    await deleteRecord(phoneBehind, record.id);
    await backUpBoth();
    expect(await readRecords(phoneAhead, collectionName)).toEqual([]);
  });

  it.each([
    ['notes', deleteNote, saveNote],
    ['bakes', deleteFinishedBake, saveFinishedBake],
    ['plans', deletePlan, savePlan],
    ['starterLogs', deleteStarterLog, saveStarterLog],
    ['productionSheets', deleteProductionSheet, createProductionSheet],
  ])('undoes a backed-up deletion from %s', async (collectionName, deleteRecord, restoreRecord) => {
    const [record] = await readRecords(phoneBehind, collectionName);
    await deleteRecord(phoneBehind, record.id);
    await backUpBoth();
    await restoreRecord(phoneBehind, record);
    await backUpBoth();
    expect(await readRecords(phoneAhead, collectionName)).toHaveLength(1);
  });
});
