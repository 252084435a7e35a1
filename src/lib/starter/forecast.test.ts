import { buildCycle, getTimeAtHour, STANDARD_FEEDING } from '@test/starterFactories';

import { estimatePeak, forecastPeak } from './forecast';

const FIVE_HOUR_READINGS = { 2: 30, 5: 150, 9: 100 };

/** One completed cycle a day for each set of readings, followed by `currentCycle`. */
function buildHistory(readingSets, currentCycle = buildCycle(0)) {
  const completedCycles = readingSets.map((readings, index) =>
    buildCycle(24 * (index - readingSets.length), readings),
  );
  return [...completedCycles, currentCycle];
}

function estimateHours(cycles, parts, tempC) {
  const ratio = { flourParts: parts, waterParts: parts };
  return estimatePeak(cycles, { ratio, tempC }).durationMin / 60;
}

describe('estimatePeak without history', () => {
  // docs/calculations/starter.md names the source of each row.
  it.each([
    { parts: 1, tempC: 26, minHours: 4, maxHours: 8 },
    { parts: 2, tempC: 24, minHours: 5, maxHours: 6 },
    { parts: 4, tempC: 24, minHours: 6, maxHours: 8 },
    { parts: 4, tempC: 26, minHours: 0, maxHours: 12 },
    { parts: 5, tempC: 21, minHours: 12, maxHours: 14 },
  ])(
    'is within a tenth of the published range for $parts parts at $tempC °C',
    ({ parts, tempC, minHours, maxHours }) => {
      const hours = estimateHours([], parts, tempC);
      expect(hours).toBeGreaterThan(minHours * 0.9);
      expect(hours).toBeLessThan(maxHours * 1.1);
    },
  );

  it('assumes 1:2:2 at 24 °C when neither was recorded', () => {
    expect(estimatePeak([], {}).durationMin / 60).toBe(estimateHours([], 2, 24));
  });

  it.each([
    ['has no readings', {}],
    ['was measured once, below a doubling', { 3: 70 }],
    ['stayed under 50%', { 3: 40, 6: 30 }],
    ['took three days', { 72: 120 }],
    ['peaked within the lag time', { 1: 120 }],
  ])('is rough when the second cycle %s', (_description, readings) => {
    expect(estimatePeak(buildHistory([FIVE_HOUR_READINGS, readings]), {}).isLowConfidence).toBe(
      true,
    );
  });

  it('does not count the current cycle as history', () => {
    const cycles = buildHistory([FIVE_HOUR_READINGS], buildCycle(0, FIVE_HOUR_READINGS));
    expect(estimatePeak(cycles, {}).isLowConfidence).toBe(true);
  });
});

describe('estimatePeak with history', () => {
  const cycles = buildHistory([FIVE_HOUR_READINGS, FIVE_HOUR_READINGS]);

  it('repeats the measured peak under the same conditions', () => {
    expect(estimatePeak(cycles, { tempC: 24 })).toEqual({
      durationMin: 300,
      risePct: 150,
      isLowConfidence: false,
    });
  });

  it('is later in a cooler room', () => {
    expect(estimateHours(cycles, 2, 19)).toBeCloseTo(9.2, 1);
  });

  it('is later after a bigger feeding', () => {
    expect(estimateHours(cycles, 5, 24)).toBeCloseTo(6.85, 1);
  });

  it('assumes the last recorded temperature', () => {
    const coolCycles = [...cycles, buildCycle(12, {}, { ...STANDARD_FEEDING, tempC: 19 })];
    expect(estimateHours(coolCycles, 2, undefined)).toBe(estimateHours(cycles, 2, 19));
  });

  it('does not adjust cycles that have no temperature', () => {
    const plainCycles = [-48, -24, 0].map((hour) => buildCycle(hour, FIVE_HOUR_READINGS, {}));
    expect(estimateHours(plainCycles, 2, 19)).toBe(5);
  });

  it('is rough outside the reliable temperature range', () => {
    expect(estimatePeak(cycles, { tempC: 10 }).isLowConfidence).toBe(true);
  });

  it('ignores one outlier', () => {
    const readingSets = [FIVE_HOUR_READINGS, FIVE_HOUR_READINGS, { 20: 150 }];
    expect(estimateHours(buildHistory(readingSets), 2, 24)).toBe(5);
  });

  it('uses only the last five measured cycles', () => {
    const readingSets = [...Array(10).fill({ 9: 150 }), ...Array(3).fill(FIVE_HOUR_READINGS)];
    expect(estimateHours(buildHistory(readingSets), 2, 24)).toBe(5);
  });
});

describe('forecastPeak', () => {
  function forecastWithReadings(readings) {
    return forecastPeak(
      buildHistory([FIVE_HOUR_READINGS, FIVE_HOUR_READINGS], buildCycle(0, readings)),
    );
  }

  it('returns undefined without a feeding', () => {
    expect(forecastPeak([])).toBeUndefined();
  });

  it.each([{}, { 2: 30 }])('keeps the estimate with readings %j', (readings) => {
    expect(forecastWithReadings(readings).time).toBe(getTimeAtHour(5));
  });

  it('is postponed by a low reading at the estimated time', () => {
    expect(forecastWithReadings({ 5: 30 }).time).toBe(getTimeAtHour(7));
  });

  it('is at least as high as the highest reading', () => {
    expect(forecastWithReadings({ 4: 180 }).risePct).toBe(180);
  });

  it('returns the measured peak once the starter has fallen', () => {
    expect(forecastWithReadings({ 3: 120, 4: 80 })).toMatchObject({
      time: getTimeAtHour(3),
      risePct: 120,
    });
  });
});
