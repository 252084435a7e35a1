import { findBake } from '@/db/repositories/bakes';
import { listPlans } from '@/db/repositories/plans';
import { deletedRecords } from '@/db/schema/deletedRecords';
import { recipeContentSchema } from '@/lib/recipeSchema';
import { buildIngredient } from '@test/factories';
import { buildPlan, seedPlan, SOURDOUGH } from '@test/plannerFactories';
import { createTestServices } from '@test/testServices';

import { deletePlan, savePlan, startPlannedBake } from './plans';
import { deleteRecipe, updateRecipe } from './recipes';

let services;

beforeEach(() => {
  services = createTestServices();
});

function listDeletions() {
  return services.database.read((tx) => tx.select().from(deletedRecords));
}

it('schedules an alert at the start', async () => {
  await seedPlan(services);
  expect(services.notifier.getPendingRequests()).toMatchObject([
    { title: 'Sourdough: time to start', triggerAt: buildPlan().startAt },
  ]);
});

it('is deleted with its recipe', async () => {
  await deleteRecipe(services, (await seedPlan(services)).recipeId);
  expect(await services.database.read(listPlans)).toEqual([]);
});

it('clears its deletion record when it is restored', async () => {
  const { recipeId, planId } = await seedPlan(services);
  await deletePlan(services, planId);
  await savePlan(services, buildPlan({ id: planId, recipeId }));
  expect(await listDeletions()).toEqual([]);
});

it('refuses to start at a scale that the edited recipe does not allow', async () => {
  const { recipeId, planId } = await seedPlan(services, { scaleFactor: 100 });
  const ingredients = [buildIngredient('Flour', 50_000, 'flour')];
  await updateRecipe(services, recipeId, { ...SOURDOUGH, ingredients });
  await expect(startPlannedBake(services, planId)).rejects.toMatchObject({
    messageKey: 'planner.tooLarge',
  });
});

describe('when it is started', () => {
  let planId;
  let snapshot;

  beforeEach(async () => {
    ({ planId } = await seedPlan(services, { scaleFactor: 2, doughTempC: 20 }));
    const { bakeId } = await startPlannedBake(services, planId);
    snapshot = (await services.database.read((tx) => findBake(tx, bakeId))).recipe;
  });

  it('gives the bake its scale', () => {
    expect(snapshot.ingredients[0].grams).toBe(2000);
  });

  it('gives the bake its durations', () => {
    expect(snapshot.stages.map((stage) => stage.durationMin)).toEqual([15, 490, 30, 1020, 45]);
  });

  it('makes its dough temperature the reference of the bake', () => {
    expect(snapshot.doughTempC).toBe(20);
  });

  it('produces a snapshot that passes recipeContentSchema', () => {
    expect(recipeContentSchema.safeParse(snapshot).error).toBeUndefined();
  });

  it('cancels its alert', () => {
    expect(services.notifier.getPendingRequests()).toEqual([]);
  });

  it('records its deletion', async () => {
    expect(await listDeletions()).toMatchObject([{ id: planId }]);
  });

  it('cannot be started again', async () => {
    await expect(startPlannedBake(services, planId)).rejects.toMatchObject({
      messageKey: 'common.recordDeleted',
    });
  });
});
