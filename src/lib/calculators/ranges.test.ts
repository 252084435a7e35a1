import { KITCHEN_TEMP_C_RANGE } from '../limits';
import { extendToScaleZero } from './ranges';

test.each([
  ['C', 0],
  ['F', -17.78],
])('extendToScaleZero starts a range at 0 °%s', (tempUnit, expectedMinC) => {
  const { min } = extendToScaleZero(KITCHEN_TEMP_C_RANGE, { weightUnit: 'g', tempUnit });
  expect(min).toBeCloseTo(expectedMinC);
});
