import { findBake } from '@/db/repositories/bakes';
import { listTimers } from '@/db/repositories/timers';
import { getTimeAfter } from '@test/clock';
import { seedRunningBake } from '@test/factories';
import { createTestServices } from '@test/testServices';

import { applyNotificationAction } from './alerts';
import { updateTimer } from './timers';

let services;
let bakeId;
let dueRequest;

beforeEach(async () => {
  services = createTestServices();
  ({ bakeId } = await seedRunningBake(services));
  dueRequest = services.notifier.getPendingRequests().at(-1);
  jest.setSystemTime(getTimeAfter(130));
});

it('schedules a new due alert for "+5 min" while the app is closed', async () => {
  await services.notifier.pressNotification(dueRequest, 'extend');
  expect(services.notifier.getPendingRequests()).toMatchObject([
    { triggerAt: getTimeAfter(135), category: 'stageDue' },
  ]);
});

it('advances one stage when "Next stage" is delivered twice', async () => {
  const response = { action: 'advance', target: dueRequest.target };
  await applyNotificationAction(services, response);
  await applyNotificationAction(services, response);
  expect(await services.database.read((tx) => findBake(tx, bakeId))).toMatchObject({
    currentStageIndex: 1,
  });
});

it.each(['extend', 'advance'])('ignores %s on an outdated alert', async (action) => {
  await updateTimer(services, dueRequest.target.timerId, { type: 'extend' });
  const expectedTimers = await services.database.read(listTimers);
  await applyNotificationAction(services, { action, target: dueRequest.target });
  expect(await services.database.read(listTimers)).toEqual(expectedTimers);
});
