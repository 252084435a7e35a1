import { convertToDisplayUnit, convertToStoredUnit } from './units';

const US_UNITS = { weightUnit: 'oz', tempUnit: 'F' };

describe.each([
  ['weight', 453.59237, 16],
  ['temperature', 25, 77],
  ['temperatureDifference', 10, 18],
  ['percent', 70, 70],
])('%s', (quantity, storedValue, displayValue) => {
  it(`shows ${storedValue} as ${displayValue}`, () => {
    expect(convertToDisplayUnit(storedValue, quantity, US_UNITS)).toBe(displayValue);
  });

  it(`stores ${displayValue} as ${storedValue}`, () => {
    expect(convertToStoredUnit(displayValue, quantity, US_UNITS)).toBe(storedValue);
  });
});
