import * as fc from 'fast-check';

import {
  calculateDoughTemperature,
  calculateFriction,
  calculateIceFraction,
  calculateWaterTemperature,
} from './doughTemperature';

const CONDITIONS = { flourTempC: 20, roomTempC: 22, frictionC: 0 };

const tempC = fc.double({ min: 0, max: 50, noNaN: true });
const mixConditions = fc.record({
  flourTempC: tempC,
  roomTempC: tempC,
  frictionC: fc.double({ min: 0, max: 30, noNaN: true }),
  prefermentTempC: fc.option(tempC, { nil: undefined }),
});

describe('calculateWaterTemperature', () => {
  it('uses three factors without a preferment', () => {
    expect(calculateWaterTemperature({ ...CONDITIONS, targetTempC: 25 })).toBe(33);
  });

  it.each([
    [21, 37],
    [0, 58],
  ])('uses four factors with a preferment at %d °C', (prefermentTempC, expectedTempC) => {
    expect(calculateWaterTemperature({ ...CONDITIONS, targetTempC: 25, prefermentTempC })).toBe(
      expectedTempC,
    );
  });
});

test('calculateDoughTemperature inverts calculateWaterTemperature', () => {
  fc.assert(
    fc.property(mixConditions, tempC, (conditions, targetTempC) => {
      const waterTempC = calculateWaterTemperature({ ...conditions, targetTempC });
      expect(calculateDoughTemperature({ ...conditions, waterTempC })).toBeCloseTo(targetTempC, 8);
    }),
  );
});

test('calculateFriction recovers the friction of a mix', () => {
  fc.assert(
    fc.property(mixConditions, tempC, ({ frictionC, ...temperatures }, waterTempC) => {
      const doughTempC = calculateDoughTemperature({ ...temperatures, frictionC, waterTempC });
      expect(calculateFriction({ ...temperatures, doughTempC, waterTempC })).toBeCloseTo(
        frictionC,
        8,
      );
    }),
  );
});

describe('calculateIceFraction', () => {
  it('accounts for the heat of melting', () => {
    expect(calculateIceFraction(20, 10)).toBe(0.1);
  });

  it('is zero when the tap is colder than required', () => {
    expect(calculateIceFraction(15, 33)).toBe(0);
  });
});
