import { findBake, findBestBake } from '@/db/repositories/bakes';
import { findBakeTimer } from '@/db/repositories/timers';
import { deletedRecords } from '@/db/schema/deletedRecords';
import { getTimeAfter } from '@test/clock';
import { buildRecipe, seedRecipe, seedRunningBake } from '@test/factories';
import { createTestServices } from '@test/testServices';

import {
  advanceBake,
  cancelBake,
  deleteFinishedBake,
  finishBake,
  saveFinishedBake,
  startBake,
  toggleWeighed,
  undoAdvance,
} from './bakes';
import { deleteRecipe, updateRecipe } from './recipes';

let services;

beforeEach(() => {
  services = createTestServices();
});

function readBake(bakeId) {
  return services.database.read((tx) => findBake(tx, bakeId));
}

function readTimer(bakeId) {
  return services.database.read((tx) => findBakeTimer(tx, bakeId));
}

function listDeletions() {
  return services.database.read((tx) => tx.select().from(deletedRecords));
}

it('gives a recipe without stages one untimed stage', async () => {
  const { bakeId } = await startBake(services, await seedRecipe(services));
  expect((await readBake(bakeId)).recipe.stages).toMatchObject([
    { title: 'Weigh and mix', durationMin: 0 },
  ]);
});

it('keeps its snapshot when the recipe is edited', async () => {
  const { recipeId, bakeId } = await seedRunningBake(services);
  await updateRecipe(services, recipeId, buildRecipe({ stages: [] }));
  expect((await readBake(bakeId)).recipe.stages).toHaveLength(2);
});

it('advances once when the same stage is ended twice', async () => {
  const { bakeId } = await seedRunningBake(services);
  const options = { bakeId, stageIndex: 0, isSkipped: false };
  await Promise.all([advanceBake(services, options), advanceBake(services, options)]);
  expect((await readBake(bakeId)).currentStageIndex).toBe(1);
});

it('restores the previous timer on undo', async () => {
  const { bakeId } = await seedRunningBake(services);
  const expectedTimer = await readTimer(bakeId);
  const { checkpoint } = await advanceBake(services, { bakeId, stageIndex: 0, isSkipped: false });
  await undoAdvance(services, checkpoint);
  expect(await readTimer(bakeId)).toEqual(expectedTimer);
});

it('refuses an undo after the bake has been saved', async () => {
  const { bakeId } = await seedRunningBake(services);
  const { checkpoint } = await advanceBake(services, { bakeId, stageIndex: 0, isSkipped: false });
  await finishBake(services, bakeId, { rating: 5 });
  await expect(undoAdvance(services, checkpoint)).rejects.toMatchObject({
    messageKey: 'bake.undoOutdated',
  });
});

it('sets updatedAt when an ingredient is weighed', async () => {
  const { bakeId } = await startBake(services, await seedRecipe(services));
  jest.setSystemTime(getTimeAfter(1));
  await toggleWeighed(services, bakeId, 'flour');
  expect((await readBake(bakeId)).updatedAt).toBe(getTimeAfter(1));
});

it('records a deletion when it is cancelled', async () => {
  const { bakeId } = await seedRunningBake(services);
  await cancelBake(services, bakeId);
  expect(await listDeletions()).toMatchObject([{ id: bakeId }]);
});

it('clears the deletion record of a finished bake that is restored', async () => {
  const { bakeId } = await seedRunningBake(services);
  await finishBake(services, bakeId, {});
  const bake = await readBake(bakeId);
  await deleteFinishedBake(services, bakeId);
  await saveFinishedBake(services, bake);
  expect(await listDeletions()).toEqual([]);
});

it('selects the newest of the highest-rated bakes as the best', async () => {
  const recipeId = await seedRecipe(services);
  for (const [index, rating] of [5, 5, 3, undefined].entries()) {
    jest.setSystemTime(getTimeAfter(index));
    await finishBake(services, (await startBake(services, recipeId)).bakeId, { rating });
  }
  const bestBake = await services.database.read((tx) => findBestBake(tx, recipeId));
  expect(bestBake.finishedAt).toBe(getTimeAfter(1));
});

describe('when its recipe is deleted', () => {
  it('keeps running', async () => {
    const { recipeId, bakeId } = await seedRunningBake(services);
    await deleteRecipe(services, recipeId);
    expect(await readTimer(bakeId)).toMatchObject({ hasStarted: true });
  });

  it('is deleted if it has finished', async () => {
    const { recipeId, bakeId } = await seedRunningBake(services);
    await finishBake(services, bakeId, {});
    await deleteRecipe(services, recipeId);
    expect(await readBake(bakeId)).toBeUndefined();
  });

  it('leaves no record when it finishes later', async () => {
    const { recipeId, bakeId } = await seedRunningBake(services);
    await deleteRecipe(services, recipeId);
    await finishBake(services, bakeId, {});
    expect(await readBake(bakeId)).toBeUndefined();
  });
});
