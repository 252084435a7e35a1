import { CALCULATOR_NAMES, RECIPE_CALCULATOR_NAMES } from './calculator';

test('RECIPE_CALCULATOR_NAMES is a subset of CALCULATOR_NAMES', () => {
  expect(CALCULATOR_NAMES).toEqual(expect.arrayContaining(RECIPE_CALCULATOR_NAMES));
});
