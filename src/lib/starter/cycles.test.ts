import { buildCycle, buildLog, getTimeAtHour } from '@test/starterFactories';

import { applyBaselines, buildCycles, findFeedingAt, findPeak, hasFallen } from './cycles';

it('finds the last feeding at or before a time', () => {
  const logs = [buildLog('feed', 0), buildLog('rise', 2), buildLog('feed', 12)];
  expect(findFeedingAt(logs, getTimeAtHour(11))).toBe(logs[0]);
});

describe('applyBaselines', () => {
  const feeding = buildLog('feed', 0, { heightMm: 40 });
  const measuredRise = buildLog('rise', 4, { heightMm: 60, risePct: 20 });

  it('recalculates a measured rise from its feeding', () => {
    expect(applyBaselines([feeding, measuredRise]).at(-1).risePct).toBe(50);
  });

  it('keeps a rise that was entered as a percentage', () => {
    const rise = buildLog('rise', 4, { risePct: 70 });
    expect(applyBaselines([feeding, rise]).at(-1).risePct).toBe(70);
  });

  it('does not carry a baseline into the next cycle', () => {
    expect(applyBaselines([feeding, buildLog('feed', 2), measuredRise]).at(-1).risePct).toBe(20);
  });
});

describe('buildCycles', () => {
  it('assigns each rise to the preceding feeding', () => {
    const logs = [buildLog('feed', 0), buildLog('rise', 4, { risePct: 80 }), buildLog('feed', 12)];
    expect(buildCycles(logs)).toEqual([buildCycle(0, { 4: 80 }, {}), buildCycle(12, {}, {})]);
  });

  it('omits a rise before the first feeding', () => {
    expect(buildCycles([buildLog('rise', 0, { risePct: 80 })])).toEqual([]);
  });

  it('omits a rise without a value', () => {
    expect(buildCycles([buildLog('feed', 0), buildLog('rise', 1)])[0].readings).toEqual([]);
  });
});

describe('findPeak', () => {
  it('dates the maximum to the first reading within 5% of it', () => {
    const cycle = buildCycle(0, { 4: 140, 6: 145, 12: 150 });
    expect(findPeak(cycle)).toEqual({ time: getTimeAtHour(6), risePct: 150 });
  });

  it('returns undefined without readings', () => {
    expect(findPeak(buildCycle(0))).toBeUndefined();
  });
});

it.each([
  [90, false],
  [89, true],
])('treats a drop from 100 to %d as fallen: %s', (latestPct, expected) => {
  expect(hasFallen(buildCycle(0, { 5: 100, 8: latestPct }))).toBe(expected);
});
