import { findBake } from '@/db/repositories/bakes';
import { getTimeAfter } from '@test/clock';
import { seedRunningBake } from '@test/factories';
import { createTestServices } from '@test/testServices';

import { advanceBake } from './bakes';
import { saveReading } from './bulk';

let services;
let stage;

beforeEach(async () => {
  services = createTestServices();
  stage = { bake: { id: (await seedRunningBake(services)).bakeId }, stageIndex: 0 };
  jest.setSystemTime(getTimeAfter(10));
});

function readBake() {
  return services.database.read((tx) => findBake(tx, stage.bake.id));
}

it("sets the bake's updatedAt when a reading is saved", async () => {
  await saveReading(services, stage, { risePct: 10 });
  expect((await readBake()).updatedAt).toBe(getTimeAfter(10));
});

it('keeps the start height when a later reading has none', async () => {
  await saveReading(services, stage, { startHeightMm: 80 });
  await saveReading(services, stage, { doughTempC: 22 });
  expect((await readBake()).stageLogs[0].startHeightMm).toBe(80);
});

it('refuses a reading for a stage that has ended', async () => {
  await advanceBake(services, { bakeId: stage.bake.id, stageIndex: 0, isSkipped: false });
  await expect(saveReading(services, stage, { risePct: 10 })).rejects.toMatchObject({
    messageKey: 'bulk.stageEnded',
  });
});
