import { seedQuickTimers, seedRunningBake } from '@test/factories';
import { createTestServices } from '@test/testServices';

import { startQuickTimer, updateTimer } from './timers';

describe('with 20 running timers', () => {
  const LIMIT_ERROR = { messageKey: 'timers.limitReached' };
  let services;
  let timerIds;

  beforeEach(async () => {
    services = createTestServices();
    timerIds = await seedQuickTimers(services, 20);
  });

  it('refuses another quick timer', async () => {
    await expect(
      startQuickTimer(services, { name: 'Extra', durationSec: 60 }),
    ).rejects.toMatchObject(LIMIT_ERROR);
  });

  it('refuses to resume a paused timer', async () => {
    await updateTimer(services, timerIds[0], { type: 'pause' });
    await seedQuickTimers(services, 1);
    await expect(updateTimer(services, timerIds[0], { type: 'start' })).rejects.toMatchObject(
      LIMIT_ERROR,
    );
  });

  it('starts a bake with its timer waiting', async () => {
    await seedRunningBake(services);
    expect(services.notifier.getPendingRequests()).toHaveLength(20);
  });
});
