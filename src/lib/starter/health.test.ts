import { NOW } from '@test/clock';
import { buildCycle, buildStarter } from '@test/starterFactories';

import { MS_PER_DAY } from '../time';
import { assessHealth } from './health';

const FOURTEEN_DAYS_MS = 14 * MS_PER_DAY;

function getLevel(cycles, ageMs = FOURTEEN_DAYS_MS) {
  return assessHealth({ starter: buildStarter({ establishedAt: NOW - ageMs }), cycles }, NOW).level;
}

describe('the age boundary', () => {
  const weakCycles = [buildCycle(-12, { 6: 10 }), buildCycle(0)];

  it('ignores a low peak just under 14 days', () => {
    expect(getLevel(weakCycles, FOURTEEN_DAYS_MS - 1)).toBe('establishing');
  });

  it('judges the peak from exactly 14 days', () => {
    expect(getLevel(weakCycles, FOURTEEN_DAYS_MS)).toBe('weak');
  });
});

describe('the peak boundaries', () => {
  it.each([
    [0, 'weak'],
    [49.9, 'weak'],
    [50, 'active'],
    [99.9, 'active'],
    [100, 'strong'],
  ])('rates a peak of %d as %s', (peakPct, expectedLevel) => {
    expect(getLevel([buildCycle(-12, { 6: peakPct }), buildCycle(0)])).toBe(expectedLevel);
  });
});

it('ignores a low reading in the current cycle', () => {
  expect(getLevel([buildCycle(-12, { 6: 150 }), buildCycle(-1, { 1: 5 })])).toBe('strong');
});

it('skips a completed cycle that has no readings', () => {
  expect(getLevel([buildCycle(-24, { 6: 150 }), buildCycle(-12), buildCycle(0)])).toBe('strong');
});

it('is unmeasured without readings', () => {
  expect(getLevel([buildCycle(-12), buildCycle(0)])).toBe('unmeasured');
});
