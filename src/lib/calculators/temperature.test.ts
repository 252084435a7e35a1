import { convertToStoredUnit } from '../units';
import {
  calculateIce,
  classifyDoughTemperature,
  classifyWaterTemperature,
  DEFAULT_TEMPERATURE_INPUTS,
  getMeasuredFriction,
  getPredictedDoughTemperature,
  getRequiredWaterTemperature,
} from './temperature';

function buildInputs(overrides = {}) {
  return { ...DEFAULT_TEMPERATURE_INPUTS, ...overrides };
}

function convertFromFahrenheit(value) {
  return convertToStoredUnit(value, 'temperature', { weightUnit: 'g', tempUnit: 'F' });
}

describe('getRequiredWaterTemperature', () => {
  it.each([
    [false, 33],
    [true, 36],
  ])(
    'counts the preferment only when hasPreferment is set (%s)',
    (hasPreferment, expectedTempC) => {
      expect(getRequiredWaterTemperature(buildInputs({ hasPreferment }))).toBe(expectedTempC);
    },
  );

  it.each(['targetTempC', 'flourTempC', 'roomTempC', 'frictionC', 'prefermentTempC'])(
    'is undefined without %s',
    (key) => {
      expect(
        getRequiredWaterTemperature(buildInputs({ hasPreferment: true, [key]: undefined })),
      ).toBeUndefined();
    },
  );

  it('is exactly 40 °C for inputs that give 104 °F', () => {
    const [targetTempC, flourTempC, roomTempC] = [78, 64, 66].map(convertFromFahrenheit);
    expect(getRequiredWaterTemperature(buildInputs({ targetTempC, flourTempC, roomTempC }))).toBe(
      40,
    );
  });
});

describe('getPredictedDoughTemperature', () => {
  it('averages the factors', () => {
    expect(getPredictedDoughTemperature(buildInputs({ waterTempC: 33 }))).toBe(25);
  });

  it('is undefined without waterTempC', () => {
    expect(getPredictedDoughTemperature(buildInputs({ waterTempC: undefined }))).toBeUndefined();
  });
});

describe('getMeasuredFriction', () => {
  it('does not need frictionC', () => {
    const inputs = buildInputs({
      frictionC: undefined,
      measuredWaterTempC: 24,
      measuredDoughTempC: 26,
    });
    expect(getMeasuredFriction(inputs)).toBe(12);
  });

  it('is undefined until both measurements exist', () => {
    expect(getMeasuredFriction(buildInputs({ measuredDoughTempC: 26 }))).toBeUndefined();
  });
});

describe('calculateIce', () => {
  it('divides the water into ice and tap water', () => {
    expect(calculateIce(buildInputs({ frictionC: 23, tapTempC: 20 }))).toEqual({
      status: 'required',
      iceGrams: 70,
      tapGrams: 630,
    });
  });

  it.each([
    ['incomplete', { waterGrams: undefined }],
    ['unnecessary', { tapTempC: 33 }],
    ['insufficient', { targetTempC: 5, flourTempC: 40, roomTempC: 40, frictionC: 30 }],
  ])('reports status %s', (status, overrides) => {
    expect(calculateIce(buildInputs(overrides))).toEqual({ status });
  });
});

test.each([
  [-0.1, 'belowFreezing'],
  [0, 'cool'],
  [40, 'lukewarm'],
  [40.1, 'hot'],
  [60, 'hot'],
  [60.1, 'tooHot'],
])('classifies water at %d °C as %s', (tempC, expectedBand) => {
  expect(classifyWaterTemperature(tempC)).toBe(expectedBand);
});

test.each([
  [22.9, 'cool'],
  [23, 'usual'],
  [27, 'usual'],
  [27.1, 'warm'],
])('classifies dough at %d °C as %s', (tempC, expectedBand) => {
  expect(classifyDoughTemperature(tempC)).toBe(expectedBand);
});
