import { convertHeightToRisePct, getLatestValue, insertReading } from './readings';

it.each([
  [120, 50],
  [75, 0],
])('converts %d mm, from a start of 80 mm, to a rise of %d%%', (heightMm, expectedPct) => {
  expect(convertHeightToRisePct(heightMm, 80)).toBe(expectedPct);
});

it('inserts a reading in time order', () => {
  const log = { readings: [{ loggedAt: 2, risePct: 20 }] };
  expect(insertReading(log, { loggedAt: 1, risePct: 10 }).map(({ risePct }) => risePct)).toEqual([
    10, 20,
  ]);
});

it('omits a reading without a measurement', () => {
  expect(insertReading({}, { loggedAt: 1 })).toEqual([]);
});

it('takes the latest value from the last reading that has one', () => {
  const readings = [
    { loggedAt: 1, doughTempC: 22 },
    { loggedAt: 2, risePct: 10 },
  ];
  expect(getLatestValue({ readings }, 'doughTempC')).toBe(22);
});

it('has no latest value before the first reading', () => {
  expect(getLatestValue({}, 'risePct')).toBeUndefined();
});
