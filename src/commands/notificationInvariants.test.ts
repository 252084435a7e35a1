// Runs random command sequences on real SQLite and checks the scheduled alerts after each step.
import * as fc from 'fast-check';

import { findBake } from '@/db/repositories/bakes';
import { listTimers } from '@/db/repositories/timers';
import { getDueAt, isTimerRunning } from '@/lib/timer';
import { seedRunningBake } from '@test/factories';
import { createTestServices } from '@test/testServices';

import { advanceBake, cancelBake, startBake, undoAdvance } from './bakes';
import { CommandError } from './commandError';
import { syncNotifications } from './syncNotifications';
import { updateTimer } from './timers';

const TIMER_STEPS = {
  pause: ({ services }, timer) => updateTimer(services, timer.id, { type: 'pause' }),
  resume: ({ services }, timer) => updateTimer(services, timer.id, { type: 'start' }),
  extend: ({ services }, timer) => updateTimer(services, timer.id, { type: 'extend' }),
  cancel: ({ services }, timer) => cancelBake(services, timer.bakeId),
  async skip(state, { bakeId }) {
    const bake = await state.services.database.read((tx) => findBake(tx, bakeId));
    const { checkpoint } = await advanceBake(state.services, {
      bakeId,
      stageIndex: bake.currentStageIndex,
      isSkipped: true,
    });
    state.checkpoint = checkpoint;
  },
};

const APP_STEPS = {
  start: ({ services, recipeId }) => startBake(services, recipeId),
  undo: ({ services, checkpoint }) => checkpoint && undoAdvance(services, checkpoint),
  passTime: (_, minutes) => jest.setSystemTime(Date.now() + minutes * 60_000),
  restart(state) {
    // A new services object has no in-memory sync state, like a new process.
    state.services = { ...state.services };
    return syncNotifications(state.services, { isFullRefresh: true });
  },
  changePermission({ services }, argument) {
    services.notifier.setPermission({
      isGranted: argument % 2 === 0,
      isExactAlarmAllowed: argument % 3 === 0,
    });
    return syncNotifications(services, { isFullRefresh: true });
  },
};

async function runStep(state, name, argument) {
  const timers = await state.services.database.read(listTimers);
  try {
    if (name in APP_STEPS) await APP_STEPS[name](state, argument);
    else if (timers.length > 0) await TIMER_STEPS[name](state, timers[argument % timers.length]);
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
  }
}

async function assertInvariants({ database, notifier }) {
  const runningTimers = (await database.read(listTimers)).filter(isTimerRunning);
  const pendingRequests = notifier.getPendingRequests();
  const dueTimesById = new Map(runningTimers.map((timer) => [timer.id, getDueAt(timer)]));
  const orphanedRequests = pendingRequests.filter(
    ({ target }) => target.kind === 'timer' && dueTimesById.get(target.timerId) !== target.dueAt,
  );

  expect(runningTimers.length).toBeLessThanOrEqual(20);
  expect(pendingRequests.length).toBeLessThanOrEqual(50);
  expect(orphanedRequests).toEqual([]);
  if ((await notifier.getPermissionStatus()).isGranted) {
    const dueAlerts = pendingRequests
      .filter(({ category }) => category)
      .map(({ target, triggerAt }) => [target.timerId, triggerAt]);
    expect(dueAlerts.sort()).toEqual(
      [...dueTimesById].filter(([, dueAt]) => dueAt > Date.now()).sort(),
    );
  }
}

it('keeps one due alert per running timer, no orphaned alert, and the budget', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys({ ...TIMER_STEPS, ...APP_STEPS })),
    fc.nat(60),
  );
  const property = fc.asyncProperty(
    fc.nat(19),
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
    async (extraBakeCount, steps) => {
      const services = createTestServices();
      const state = { services, ...(await seedRunningBake(services)) };
      for (const [name, argument] of [...Array(extraBakeCount).fill(['start']), ...steps]) {
        await runStep(state, name, argument);
        await assertInvariants(state.services);
      }
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
