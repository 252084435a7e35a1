import { calculateRisePct } from './rise';

it.each([
  [80, 100],
  [50, 25],
  [35, 0],
])('converts %d mm over a 40 mm baseline to a rise of %d percent', (heightMm, expectedPct) => {
  expect(calculateRisePct(heightMm, 40)).toBe(expectedPct);
});
