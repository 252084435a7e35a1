import { isInRange, MULTIPLIER_RANGE, PIECE_COUNT_RANGE } from './limits';

it.each([
  [0.09, false],
  [0.1, true],
  [100, true],
  [100.1, false],
])('accepts the multiplier %d: %s', (value, expected) => {
  expect(isInRange(value, MULTIPLIER_RANGE)).toBe(expected);
});

it('rejects a fraction in an integer range', () => {
  expect(isInRange(2.5, PIECE_COUNT_RANGE)).toBe(false);
});
