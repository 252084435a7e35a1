import { readSnapshot } from '@/db/repositories/snapshot';
import { buildRecipe, seedRecipe } from '@test/factories';
import { readRecipeNames } from '@test/snapshots';
import { createTestServices } from '@test/testServices';

import { saveNote } from '../notes';
import { deleteRecipe, updateRecipe } from '../recipes';
import { exportData, importData } from './dataFile';
import { wipeDevice } from './deleteMyData';

let services;
let recipeId;

async function exportToPicker(source, destination) {
  await exportData(source);
  destination.documents.pickedText = source.documents.shared.at(-1).json;
}

function renameRecipe(phone, name) {
  jest.advanceTimersByTime(1000);
  return updateRecipe(phone, recipeId, buildRecipe({ name }));
}

beforeEach(async () => {
  services = createTestServices();
  recipeId = await seedRecipe(services);
  await saveNote(services, { recipeId, text: 'More steam' });
  await exportToPicker(services, services);
});

it('restores identical data after everything was deleted', async () => {
  const expected = await services.database.read(readSnapshot);
  await wipeDevice(services);
  jest.advanceTimersByTime(60_000);
  await importData(services);
  expect(await services.database.read(readSnapshot)).toEqual(expected);
});

it('brings back a recipe and its notes that were deleted since', async () => {
  await deleteRecipe(services, recipeId);
  await importData(services);
  expect(await services.database.read(readSnapshot)).toMatchObject({
    recipes: [{ id: recipeId }],
    notes: [{ text: 'More steam' }],
    deletedRecords: [],
  });
});

it('keeps an edit that is newer than the file', async () => {
  await renameRecipe(services, 'Edited');
  await importData(services);
  expect(await readRecipeNames(services)).toEqual(['Edited']);
});

it('makes no copy of a version from an earlier export', async () => {
  await renameRecipe(services, 'Edited');
  await exportData(services);
  await importData(services);
  expect(await readRecipeNames(services)).toEqual(['Edited']);
});

describe('a file from another phone', () => {
  let otherPhone;

  beforeEach(async () => {
    otherPhone = createTestServices();
    await exportToPicker(services, otherPhone);
    await importData(otherPhone);
  });

  async function importFromOtherPhone() {
    await exportToPicker(otherPhone, services);
    await importData(services);
    return readRecipeNames(services);
  }

  it('replaces a recipe that is unchanged here', async () => {
    await renameRecipe(otherPhone, 'There');
    expect(await importFromOtherPhone()).toEqual(['There']);
  });

  it('keeps both versions of a recipe that also changed here', async () => {
    await renameRecipe(services, 'Here');
    await renameRecipe(otherPhone, 'There');
    expect(await importFromOtherPhone()).toEqual(['Here (other version)', 'There']);
  });

  it('keeps both versions when the change in the file is the older one', async () => {
    await renameRecipe(otherPhone, 'There');
    await renameRecipe(services, 'Here');
    expect(await importFromOtherPhone()).toEqual(['Here', 'There (other version)']);
  });

  it('deletes nothing', async () => {
    await deleteRecipe(otherPhone, recipeId);
    expect(await importFromOtherPhone()).toEqual(['White loaf']);
  });
});

it('refuses an oversized file without reading it', async () => {
  const readText = jest.fn();
  jest
    .spyOn(services.documents, 'pickFile')
    .mockResolvedValue({ byteCount: 51 * 1024 * 1024, readText });
  await expect(importData(services)).rejects.toMatchObject({
    messageKey: 'account.file.errors.tooLarge',
  });
  expect(readText).not.toHaveBeenCalled();
});
