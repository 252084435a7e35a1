import {
  findStarter,
  findStarterLog,
  listLogsSince,
  listRecentLogs,
  listStarters,
} from '@/db/repositories/starters';
import { deletedRecords } from '@/db/schema/deletedRecords';
import { NOW } from '@test/clock';
import {
  buildStarter,
  getTimeAtHour,
  seedLog,
  seedStarter,
  STANDARD_FEEDING,
} from '@test/starterFactories';
import { createTestServices } from '@test/testServices';

import { deleteStarterLog, repeatLastFeeding, saveStarterLog } from './starterLogs';
import { createStarter, deleteStarter, updateStarter } from './starters';

let services;
let starterId;

beforeEach(async () => {
  services = createTestServices();
  starterId = await seedStarter(services, { fedAtHour: -3 });
});

function readLogs(time = 0) {
  return services.database.read((tx) => listLogsSince(tx, starterId, time));
}

function readDeletions() {
  return services.database.read((tx) => tx.select().from(deletedRecords));
}

describe('the reminder', () => {
  function getReminderTimes() {
    return services.notifier.getPendingRequests().map(({ triggerAt }) => triggerAt);
  }

  it('is due one interval after the last feeding', () => {
    expect(getReminderTimes()).toEqual([getTimeAtHour(9)]);
  });

  it('moves after a feeding', async () => {
    await repeatLastFeeding(services, starterId);
    expect(getReminderTimes()).toEqual([getTimeAtHour(12)]);
  });

  it('moves back when that feeding is deleted', async () => {
    await deleteStarterLog(services, await repeatLastFeeding(services, starterId));
    expect(getReminderTimes()).toEqual([getTimeAtHour(9)]);
  });

  it('follows a backdated feeding', async () => {
    const [feeding] = await readLogs();
    await saveStarterLog(services, { ...feeding, loggedAt: getTimeAtHour(-10) });
    expect(getReminderTimes()).toEqual([getTimeAtHour(2)]);
  });

  it('stays after a rise', async () => {
    await seedLog(services, starterId, 'rise', 0, { risePct: 50 });
    expect(getReminderTimes()).toEqual([getTimeAtHour(9)]);
  });

  it('follows an edited interval', async () => {
    await updateStarter(services, starterId, { feedIntervalHr: 24 });
    expect(getReminderTimes()).toEqual([getTimeAtHour(21)]);
  });

  it('carries an edited name', async () => {
    await updateStarter(services, starterId, { name: 'Levain' });
    expect(services.notifier.getPendingRequests()).toMatchObject([
      { title: 'Levain: time to feed' },
    ]);
  });

  it('becomes weekly in the fridge', async () => {
    await updateStarter(services, starterId, { storageLocation: 'fridge' });
    expect(getReminderTimes()).toEqual([getTimeAtHour(165)]);
  });

  it('returns to the interval out of the fridge', async () => {
    await updateStarter(services, starterId, { storageLocation: 'fridge' });
    await updateStarter(services, starterId, { storageLocation: 'counter' });
    expect(getReminderTimes()).toEqual([getTimeAtHour(9)]);
  });

  it('is cancelled by archiving', async () => {
    await updateStarter(services, starterId, { isArchived: true });
    expect(getReminderTimes()).toEqual([]);
  });

  it('is rescheduled by restoring', async () => {
    await updateStarter(services, starterId, { isArchived: true });
    await updateStarter(services, starterId, { isArchived: false });
    expect(getReminderTimes()).toEqual([getTimeAtHour(9)]);
  });

  it('is cancelled by deleting the starter', async () => {
    await deleteStarter(services, starterId);
    expect(getReminderTimes()).toEqual([]);
  });

  it('is removed from the screen when an overdue starter is fed', async () => {
    jest.setSystemTime(getTimeAtHour(10));
    await repeatLastFeeding(services, starterId);
    expect(services.notifier.getDisplayedRequests()).toEqual([]);
  });
});

describe('starters', () => {
  it('stores nothing when lastFedAt is in the future', async () => {
    await expect(createStarter(services, buildStarter(), NOW + 1)).rejects.toThrow('loggedAt');
    expect(await services.database.read(listStarters)).toHaveLength(1);
  });

  it('sets updatedAt on a change', async () => {
    jest.setSystemTime(getTimeAtHour(1));
    await updateStarter(services, starterId, { isArchived: true });
    const starter = await services.database.read((tx) => findStarter(tx, starterId));
    expect(starter.updatedAt).toBe(getTimeAtHour(1));
  });

  it('deletes the logs with their starter', async () => {
    await deleteStarter(services, starterId);
    expect(await readLogs()).toEqual([]);
  });

  it('records a deletion', async () => {
    await deleteStarter(services, starterId);
    expect(await readDeletions()).toEqual([{ id: starterId, deletedAt: NOW }]);
  });
});

describe('logs', () => {
  it('refuses a time in the future', async () => {
    await expect(seedLog(services, starterId, 'feed', 1)).rejects.toMatchObject({
      messageKey: 'starter.time.futureError',
    });
  });

  it('refuses a deleted starter', async () => {
    await expect(seedLog(services, 'deleted', 'feed', 0)).rejects.toMatchObject({
      messageKey: 'common.recordDeleted',
    });
  });

  it('repeats the measurements of the last feeding', async () => {
    const logId = await repeatLastFeeding(services, starterId);
    const log = await services.database.read((tx) => findStarterLog(tx, logId));
    expect(log).toMatchObject({ ...STANDARD_FEEDING, loggedAt: NOW });
  });

  it('stores a baseline on the feeding before a backdated rise', async () => {
    await repeatLastFeeding(services, starterId);
    const rise = { starterId, type: 'rise', loggedAt: getTimeAtHour(-1), heightMm: 60 };
    await saveStarterLog(services, rise, 40);
    expect((await readLogs()).map(({ heightMm }) => heightMm)).toEqual([40, 60, undefined]);
  });

  it('records a deletion', async () => {
    const [{ id }] = await readLogs();
    await deleteStarterLog(services, id);
    expect(await readDeletions()).toEqual([{ id, deletedAt: NOW }]);
  });

  it('clears the deletion of a restored log', async () => {
    const [feeding] = await readLogs();
    await deleteStarterLog(services, feeding.id);
    await saveStarterLog(services, feeding);
    expect(await readDeletions()).toEqual([]);
  });

  it('lists logs from the feeding that precedes a time', async () => {
    await seedLog(services, starterId, 'feed', -15);
    await seedLog(services, starterId, 'rise', 0, { risePct: 50 });
    const logs = await readLogs(getTimeAtHour(-1));
    expect(logs.map(({ loggedAt }) => loggedAt)).toEqual([getTimeAtHour(-3), NOW]);
  });

  it('limits recent logs to 20 cycles for each starter', async () => {
    const otherId = await seedStarter(services, { fedAtHour: -500 });
    for (let hour = -30; hour < -3; hour += 1) await seedLog(services, starterId, 'feed', hour);
    const logs = await services.database.read(listRecentLogs);
    expect(logs.map((log) => log.starterId)).toEqual([otherId, ...Array(20).fill(starterId)]);
  });
});
