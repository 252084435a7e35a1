import { getTimeAfter, NOW } from '@test/clock';
import { buildRunningTimer, FOLD_REMINDERS } from '@test/factories';

import { pauseTimer } from './timer';
import {
  buildTimerEntries,
  getEventsBetween,
  getMostUrgentEvents,
  sortTimerEntries,
} from './timerList';

const entries = buildTimerEntries(
  [{ id: 'untimed' }, { id: 'fold due' }],
  [
    pauseTimer(buildRunningTimer({ id: 'paused long', durationSec: 900 }), NOW),
    pauseTimer(buildRunningTimer({ id: 'paused short', durationSec: 60 }), NOW),
    buildRunningTimer({ id: 'running late', durationSec: 5400 }),
    buildRunningTimer({ id: 'running soon', durationSec: 2400 }),
    buildRunningTimer({ bakeId: 'fold due', reminders: FOLD_REMINDERS }),
    buildRunningTimer({ id: 'due', durationSec: 600 }),
  ],
);

it('sorts due, then running, then stopped, then untimed entries', () => {
  expect(sortTimerEntries(entries, getTimeAfter(35)).map(({ id }) => id)).toEqual([
    'due',
    'fold due',
    'running soon',
    'running late',
    'paused short',
    'paused long',
    'untimed',
  ]);
});

it('lists one urgent event for each running timer, earliest first', () => {
  expect(
    getMostUrgentEvents(entries, getTimeAfter(15)).map(({ event }) => event.triggerAt),
  ).toEqual([10, 30, 40, 90].map(getTimeAfter));
});

it('lists the events after the start of an interval and up to its end', () => {
  expect(
    getEventsBetween(entries, getTimeAfter(10), getTimeAfter(30)).map(({ entry }) => entry.id),
  ).toEqual(['fold due']);
});
