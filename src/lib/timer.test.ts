import * as fc from 'fast-check';

import { getTimeAfter, NOW } from '@test/clock';
import { buildRunningTimer } from '@test/factories';

import {
  createTimer,
  extendTimer,
  getDueAt,
  getProgress,
  getRemainingSec,
  getTimerStatus,
  pauseTimer,
  setRemainingSec,
  startTimer,
} from './timer';

const timer = buildRunningTimer();

it('is ready until it starts', () => {
  expect(
    getTimerStatus(
      createTimer({ id: 'timer', name: 'Rest', durationSec: 60 }, NOW),
      getTimeAfter(5),
    ),
  ).toBe('ready');
});

it.each([
  [119.99, 'running'],
  [120, 'due'],
])('after %d minutes is %s', (minutes, expected) => {
  expect(getTimerStatus(timer, getTimeAfter(minutes))).toBe(expected);
});

it('stays paused past its original due time', () => {
  expect(getTimerStatus(pauseTimer(timer, getTimeAfter(10)), getTimeAfter(500))).toBe('paused');
});

it('counts up once it is due', () => {
  expect(getRemainingSec(timer, getTimeAfter(122))).toBe(-120);
});

it('cannot be paused once it is due', () => {
  expect(pauseTimer(timer, getTimeAfter(121))).toBe(timer);
});

it('is due five minutes later after an extension', () => {
  expect(getDueAt(extendTimer(timer, getTimeAfter(10)))).toBe(getTimeAfter(125));
});

it('is due five minutes from now when it is extended while overdue', () => {
  expect(getDueAt(extendTimer(timer, getTimeAfter(200)))).toBe(getTimeAfter(205));
});

it('is never extended beyond 72 hours', () => {
  expect(getRemainingSec(extendTimer(buildRunningTimer({ durationSec: 259_200 }), NOW), NOW)).toBe(
    259_200,
  );
});

describe('after any sequence of transitions', () => {
  const stateArbitrary = fc
    .array(fc.tuple(fc.constantFrom(startTimer, pauseTimer, extendTimer), fc.nat(3_600_000)), {
      maxLength: 20,
    })
    .map((steps) =>
      steps.reduce(
        ({ current, now }, [transition, delayMs]) => ({
          current: transition(current, now),
          now: now + delayMs,
        }),
        { current: timer, now: NOW },
      ),
    );

  it('loses no time across a pause', () => {
    fc.assert(
      fc.property(stateArbitrary, fc.nat(86_400_000), ({ current, now }, pauseMs) => {
        fc.pre(getTimerStatus(current, now) === 'running');
        const resumed = startTimer(pauseTimer(current, now), now + pauseMs);
        expect(getDueAt(resumed)).toBe(getDueAt(current) + pauseMs);
      }),
    );
  });

  it('has exactly the remaining time that was set', () => {
    fc.assert(
      fc.property(
        stateArbitrary,
        fc.integer({ min: 1, max: 259_200 }),
        ({ current, now }, remainingSec) => {
          expect(getRemainingSec(setRemainingSec(current, remainingSec, now), now)).toBe(
            remainingSec,
          );
        },
      ),
    );
  });

  it('has a progress between 0 and 1', () => {
    fc.assert(
      fc.property(stateArbitrary, ({ current, now }) => {
        expect(getProgress(current, now)).toBeGreaterThanOrEqual(0);
        expect(getProgress(current, now)).toBeLessThanOrEqual(1);
      }),
    );
  });
});
