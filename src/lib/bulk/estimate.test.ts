import * as fc from 'fast-check';

import { getTimeAfter, NOW } from '@test/clock';
import { buildRunningTimer } from '@test/factories';
import { buildBulk, SOURDOUGH } from '@test/plannerFactories';

import { pauseTimer } from '../timer';
import { canSetTimerToEstimate, estimateBulk } from './estimate';

// The bulk lasts 300 min at 24 °C, where its target is 50%.
function estimateReadyMin(options) {
  return (estimateBulk(buildBulk(options)).readyAt - NOW) / 60_000;
}

it("gives the recipe's duration ± 20% without readings", () => {
  expect(estimateBulk(buildBulk())).toEqual({
    status: 'estimated',
    earliestAt: getTimeAfter(240),
    readyAt: getTimeAfter(300),
    latestAt: getTimeAfter(360),
  });
});

it('applies the first temperature from the start of the stage', () => {
  expect(estimateReadyMin({ readings: [{ minute: 60, doughTempC: 20 }] })).toBe(490);
});

it("scales from the recipe's own temperature", () => {
  const recipe = { ...SOURDOUGH, doughTempC: 20 };
  expect(estimateReadyMin({ recipe, readings: [{ minute: 60, doughTempC: 20 }] })).toBe(300);
});

it('keeps the progress made at an earlier, warmer temperature', () => {
  const readings = [
    { minute: 0, doughTempC: 28 },
    { minute: 150, doughTempC: 20 },
  ];
  expect(estimateReadyMin({ readings })).toBe(395);
});

it('moves earlier for a dough that rises quickly', () => {
  expect(estimateReadyMin({ readings: [{ minute: 150, risePct: 45 }] })).toBeLessThan(200);
});

it('moves little for an early reading of no rise', () => {
  expect(estimateReadyMin({ readings: [{ minute: 30, risePct: 0 }] })).toBe(305);
});

it('narrows the range as the dough nears its target', () => {
  const { earliestAt, latestAt } = estimateBulk(
    buildBulk({ readings: [{ minute: 270, risePct: 43 }] }),
  );
  expect((latestAt - earliestAt) / 60_000).toBeLessThanOrEqual(35);
});

it("stays ahead of a low reading taken after the recipe's duration", () => {
  expect(estimateReadyMin({ readings: [{ minute: 600, risePct: 20 }] })).toBeGreaterThan(780);
});

it('returns an ordered range that does not precede the latest rise reading', () => {
  const readingArbitrary = fc.record({
    minute: fc.nat(200).map((step) => step * 5),
    doughTempC: fc.integer({ min: 15, max: 32 }),
    risePct: fc.nat(99),
  });
  fc.assert(
    fc.property(fc.array(readingArbitrary, { minLength: 1 }), (readings) => {
      readings.sort((first, second) => first.minute - second.minute);
      const { earliestAt, readyAt, latestAt } = estimateBulk(
        buildBulk({ readings, targetRisePct: 100 }),
      );
      expect(earliestAt).toBeGreaterThanOrEqual(getTimeAfter(readings.at(-1).minute));
      expect(readyAt).toBeGreaterThanOrEqual(earliestAt);
      expect(latestAt).toBeGreaterThan(readyAt);
    }),
  );
});

it.each([
  [{ doughTempC: 14 }, 'unreliable'],
  [{ doughTempC: 33 }, 'unreliable'],
  [{ risePct: 50 }, 'targetReached'],
])('answers the reading %j with status %s', (reading, status) => {
  expect(estimateBulk(buildBulk({ readings: [{ minute: 60, ...reading }] }))).toEqual({ status });
});

it('has no estimate for an untimed stage', () => {
  const bulk = buildBulk();
  expect(estimateBulk({ ...bulk, stage: { ...bulk.stage, durationMin: 0 } }).status).toBe(
    'untimed',
  );
});

it.each([
  ['ends at another time', buildRunningTimer(), 180, true],
  ['already ends then', buildRunningTimer(), 122, false],
  ['would end in the past', buildRunningTimer(), -10, false],
  ['is paused', pauseTimer(buildRunningTimer(), NOW), 180, false],
])('decides whether to set a timer that %s', (_, timer, readyMin, expected) => {
  expect(canSetTimerToEstimate(timer, { readyAt: getTimeAfter(readyMin) }, NOW)).toBe(expected);
});
