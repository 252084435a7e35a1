import { roundWeight } from './roundWeight';

it.each([
  ['g', 907],
  ['oz', 907.185],
])('with weightUnit %s, turns 907.185 g into %d g', (weightUnit, expectedGrams) => {
  expect(roundWeight(907.185, { weightUnit })).toBe(expectedGrams);
});
