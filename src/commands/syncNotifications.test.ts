import { listTimers } from '@/db/repositories/timers';
import { getTimeAfter } from '@test/clock';
import { seedQuickTimers, seedRunningBake } from '@test/factories';
import { createTestServices } from '@test/testServices';

import { syncNotifications } from './syncNotifications';
import { deleteQuickTimer } from './timers';

let services;
let scheduleSpy;

beforeEach(() => {
  services = createTestServices();
  scheduleSpy = jest.spyOn(services.notifier, 'scheduleNotification');
});

it('names the dough and the action in each alert', async () => {
  await seedRunningBake(services, { name: 'Country sourdough' });
  expect(services.notifier.getPendingRequests().map(({ title }) => title)).toEqual([
    'Country sourdough: fold 1 of 3',
    'Country sourdough: fold 2 of 3',
    'Country sourdough: fold 3 of 3',
    'Country sourdough: bulk is done',
  ]);
});

it('does not repeat an unchanged request', async () => {
  await seedQuickTimers(services, 1);
  await syncNotifications(services);
  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

it('recreates a listed request on a full refresh', async () => {
  await seedQuickTimers(services, 1);
  await syncNotifications(services, { isFullRefresh: true });
  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

it('recreates a request when the exact-alarm permission changes', async () => {
  await seedQuickTimers(services, 1);
  services.notifier.setPermission({ isExactAlarmAllowed: false });
  await syncNotifications(services);
  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

describe('a displayed alert', () => {
  let timerId;

  beforeEach(async () => {
    [timerId] = await seedQuickTimers(services, 1);
    jest.setSystemTime(getTimeAfter(90));
  });

  it('stays while its timer is due', async () => {
    await syncNotifications(services, { isFullRefresh: true });
    expect(services.notifier.getDisplayedRequests()).toHaveLength(1);
  });

  it('is removed once its timer is handled', async () => {
    await deleteQuickTimer(services, timerId);
    expect(services.notifier.getDisplayedRequests()).toEqual([]);
  });
});

describe('when scheduling one request fails', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    scheduleSpy.mockRejectedValueOnce(new Error('Alarm limit reached'));
    await seedRunningBake(services);
  });

  it('keeps the timer', async () => {
    expect(await services.database.read(listTimers)).toHaveLength(1);
  });

  it('still schedules the other requests', () => {
    expect(services.notifier.getPendingRequests()).toHaveLength(3);
  });

  it('schedules it at the next sync', async () => {
    await syncNotifications(services);
    expect(services.notifier.getPendingRequests()).toHaveLength(4);
  });
});
