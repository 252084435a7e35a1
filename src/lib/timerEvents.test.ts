import { getTimeAfter, NOW } from '@test/clock';
import { buildRunningTimer, FOLD_REMINDERS } from '@test/factories';

import { extendTimer, pauseTimer, setRemainingSec } from './timer';
import {
  completePreheat,
  completeReminders,
  countReminders,
  getElapsedEvents,
  getEventTimes,
  getNextEvent,
  getOpenEvents,
  getSecUntilEvent,
} from './timerEvents';

const bulkTimer = buildRunningTimer({ reminders: FOLD_REMINDERS });
const proofTimer = buildRunningTimer({ preheatLeadSec: 2700 });

function getOffsetsMin(events) {
  return events.map((event) => event.offsetSec / 60);
}

it.each([
  [120, 30, undefined, 3],
  [121, 30, undefined, 4],
  [720, 30, 4, 4],
  [20, 30, undefined, 0],
  [0, 30, 2, 0],
])(
  'counts the reminders in %d min at every %d min, limited to %s, as %d',
  (duration, interval, maxCount, expected) => {
    expect(countReminders(duration, interval, maxCount)).toBe(expected);
  },
);

it('lists the reminders and the end in time order', () => {
  expect(getOffsetsMin(getOpenEvents(bulkTimer))).toEqual([30, 60, 90, 120]);
});

it('adds no reminder when the timer is extended', () => {
  expect(getOffsetsMin(getOpenEvents(extendTimer(bulkTimer, NOW)))).toEqual([30, 60, 90, 125]);
});

it('drops the reminders past the end of a shortened timer', () => {
  expect(getOffsetsMin(getOpenEvents(setRemainingSec(bulkTimer, 2700, NOW)))).toEqual([30, 45]);
});

it('places the preheat event before the end', () => {
  expect(getOpenEvents(proofTimer)[0]).toMatchObject({
    kind: 'preheat',
    triggerAt: getTimeAfter(75),
  });
});

it('drops the preheat event once it is completed', () => {
  expect(getOffsetsMin(getOpenEvents(completePreheat(proofTimer)))).toEqual([120]);
});

it('keeps missed reminders elapsed', () => {
  expect(getOffsetsMin(getElapsedEvents(bulkTimer, getTimeAfter(65)))).toEqual([30, 60]);
});

it('completes only the elapsed reminders', () => {
  expect(getOffsetsMin(getOpenEvents(completeReminders(bulkTimer, getTimeAfter(65))))).toEqual([
    90, 120,
  ]);
});

it('has nothing to complete on a timer without reminders', () => {
  expect(completeReminders(proofTimer, NOW)).toBe(proofTimer);
});

it.each([
  ['running', bulkTimer, 300],
  ['paused', pauseTimer(bulkTimer, getTimeAfter(10)), 1200],
])('counts down to the next event of a %s timer', (_, timer, expectedSec) => {
  const now = getTimeAfter(25);
  expect(getSecUntilEvent(timer, getNextEvent(timer, now), now)).toBe(expectedSec);
});

it('lists event times for running timers only', () => {
  expect(getEventTimes([pauseTimer(bulkTimer, NOW), proofTimer])).toEqual([
    getTimeAfter(75),
    getTimeAfter(120),
  ]);
});
