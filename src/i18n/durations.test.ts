import { normalizeSpaces } from '@test/testFormatter';

import {
  formatApproximateDuration,
  formatCompactCountdown,
  formatCountdown,
  formatDurationMin,
} from './durations';

it.each([
  [13_330, '3:42:10'],
  [521, '08:41'],
  [-125, '+02:05'],
])('formats a countdown of %d s as %s', (remainingSec, expected) => {
  expect(formatCountdown(remainingSec)).toBe(expected);
});

it.each([
  [13_330, '3h 42m'],
  [521, '08:41'],
  [-3660, '+1h 1m'],
])('formats a compact countdown of %d s as %s', (remainingSec, expected) => {
  expect(formatCompactCountdown(remainingSec)).toBe(expected);
});

it.each([
  [90, '1 h 30 min'],
  [120, '2 h'],
  [0, '0 min'],
])('formats %d min as %s', (durationMin, expected) => {
  expect(normalizeSpaces(formatDurationMin(durationMin))).toBe(expected);
});

it.each([
  [45, '45 min'],
  [1215, '20 h'],
  [3000, '2 days'],
])('approximates %d min as %s', (durationMin, expected) => {
  expect(normalizeSpaces(formatApproximateDuration(durationMin))).toBe(expected);
});
