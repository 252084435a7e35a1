import { getTimeAfter, NOW } from '@test/clock';
import { buildRunningTimer, FOLD_REMINDERS } from '@test/factories';

import { buildNotificationSchedule } from './notificationSchedule';
import { pauseTimer } from './timer';

const NO_SOURCES = { timers: [], starters: [], plans: [] };

it('orders timers, starters, plans and the test alert by time', () => {
  const sources = {
    timers: [buildRunningTimer()],
    starters: [{ id: 'starter', name: 'Rye', dueAt: getTimeAfter(60) }],
    plans: [{ id: 'plan', name: 'Pizza', dueAt: getTimeAfter(180) }],
    testAlertAt: getTimeAfter(1),
  };
  expect(buildNotificationSchedule(sources, NOW).map(({ kind }) => kind)).toEqual([
    'test',
    'starter',
    'timer',
    'plan',
  ]);
});

it('lists nothing for a paused timer', () => {
  expect(
    buildNotificationSchedule(
      { ...NO_SOURCES, timers: [pauseTimer(buildRunningTimer(), NOW)] },
      NOW,
    ),
  ).toEqual([]);
});

it('keeps the id of an elapsed alert until its timer is handled', () => {
  const sources = { ...NO_SOURCES, timers: [buildRunningTimer()] };
  expect(buildNotificationSchedule(sources, getTimeAfter(500))).toEqual(
    buildNotificationSchedule(sources, NOW),
  );
});

describe('with twenty timers that need 80 requests', () => {
  const timers = Array.from({ length: 20 }, (_, index) =>
    buildRunningTimer({ id: `timer-${index}`, reminders: FOLD_REMINDERS }),
  );
  const schedule = buildNotificationSchedule({ ...NO_SOURCES, timers }, NOW);

  it('lists 50', () => {
    expect(schedule).toHaveLength(50);
  });

  it('keeps every due alert', () => {
    expect(schedule.filter(({ event }) => event?.kind === 'due')).toHaveLength(20);
  });

  it('adds one overflow alert at the time of the first omitted reminder', () => {
    expect(schedule.filter(({ kind }) => kind === 'overflow')).toMatchObject([
      { triggerAt: getTimeAfter(60) },
    ]);
  });

  it('needs no overflow alert once enough reminders have elapsed', () => {
    expect(
      buildNotificationSchedule({ ...NO_SOURCES, timers }, getTimeAfter(61)).map(
        ({ kind }) => kind,
      ),
    ).not.toContain('overflow');
  });
});
