import { NOW } from '@test/clock';
import { buildCycle, getTimeAtHour } from '@test/starterFactories';

import { buildRiseSeries, findNearestPoint, getDefaultRange } from './graph';

function buildPoint(hour, risePct) {
  return { time: getTimeAtHour(hour), risePct };
}

function buildSeries(cycles, { range = 'twoDays', forecast } = {}) {
  return buildRiseSeries({ cycles, range, forecast }, NOW);
}

describe('getDefaultRange', () => {
  it.each([
    [-48, 'twoDays'],
    [-49, 'week'],
    [-200, 'month'],
    [-1000, 'all'],
  ])('includes a feeding at hour %d with range %s', (hour, expectedRange) => {
    expect(getDefaultRange(getTimeAtHour(hour), NOW)).toBe(expectedRange);
  });

  it('is the shortest range without a feeding', () => {
    expect(getDefaultRange(undefined, NOW)).toBe('twoDays');
  });
});

describe('buildRiseSeries', () => {
  it('draws one line from zero for each measured cycle', () => {
    const { lines } = buildSeries([buildCycle(-20, { 6: 120 }), buildCycle(-8)]);
    expect(lines).toEqual([[buildPoint(-20, 0), buildPoint(-14, 120)]]);
  });

  it('includes the whole of a cycle that reaches into the range', () => {
    const { feedingTimes } = buildSeries([buildCycle(-70, { 6: 90 }), buildCycle(-50, { 6: 120 })]);
    expect(feedingTimes).toEqual([getTimeAtHour(-50)]);
  });

  it.each([
    ['twoDays', -48],
    ['all', -720],
  ])('starts an empty %s graph at hour %d', (range, expectedHour) => {
    expect(buildSeries([], { range }).startTime).toBe(getTimeAtHour(expectedHour));
  });

  it('spans at least 12 hours', () => {
    expect(buildSeries([buildCycle(0)]).endTime).toBe(getTimeAtHour(12));
  });

  it('ends at most one day after the last entry', () => {
    expect(buildSeries([buildCycle(-1000)], { range: 'all' }).endTime).toBe(getTimeAtHour(-976));
  });

  it('averages 1,000 cycles into a trend of 30 peaks', () => {
    const cycles = Array.from({ length: 1000 }, (_, index) =>
      buildCycle(12 * (index - 1000), { 6: index % 2 === 0 ? 100 : 140 }),
    );
    const { points } = buildSeries(cycles, { range: 'all' });
    expect(points.map(({ risePct }) => risePct)).toEqual(Array(30).fill(120));
  });

  it('has an empty trend when many cycles have no readings', () => {
    const cycles = Array.from({ length: 40 }, (_, index) => buildCycle(index - 40));
    expect(buildSeries(cycles)).toMatchObject({ kind: 'trend', points: [] });
  });
});

describe('the forecast line', () => {
  const forecast = buildPoint(2, 150);

  it('continues from the last reading to the peak', () => {
    const { forecastLine } = buildSeries([buildCycle(-4, { 3: 70 })], { forecast });
    expect(forecastLine.slice(0, 2)).toEqual([buildPoint(-1, 70), forecast]);
  });

  it('starts with a lag when there is no reading', () => {
    const { forecastLine } = buildSeries([buildCycle(-2)], { forecast });
    expect(forecastLine.slice(0, 2)).toEqual([buildPoint(-2, 0), buildPoint(-1, 18)]);
  });

  it('is empty once a reading follows the peak', () => {
    const series = buildSeries([buildCycle(-9, { 8: 90 })], { forecast: buildPoint(-3, 150) });
    expect(series.forecastLine).toEqual([]);
  });
});

describe('findNearestPoint', () => {
  it('returns the point closest in time', () => {
    const points = [buildPoint(0, 0), buildPoint(4, 80), buildPoint(9, 60)];
    expect(findNearestPoint(points, getTimeAtHour(6))).toBe(points[1]);
  });

  it('returns undefined without points', () => {
    expect(findNearestPoint([], NOW)).toBeUndefined();
  });
});

it('marks the peaks of a trend instead of its feedings', () => {
  const unmeasuredCycles = Array.from({ length: 40 }, (_, index) => buildCycle(12 * (index - 41)));
  const cycles = [...unmeasuredCycles, buildCycle(-12, { 6: 120 })];
  expect(buildRiseSeries({ cycles, range: 'all' }, getTimeAtHour(0)).markers).toEqual([
    { time: getTimeAtHour(-6), risePct: 120 },
  ]);
});
