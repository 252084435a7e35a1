import { adjustDurationForTemperature, isTemperatureReliable } from './fermentation';

// Hours of bulk fermentation with 20% starter.
describe.each([
  {
    source: 'The Sourdough Journey',
    referenceHours: 7,
    rows: [
      [18.3, 16],
      [21.1, 12],
      [26.7, 5.5],
    ],
  },
  {
    source: "TXCraig1's sourdough model",
    referenceHours: 8.1,
    rows: [
      [18.3, 16.2],
      [21.1, 11],
      [26.7, 6.6],
    ],
  },
])('against $source', ({ referenceHours, rows }) => {
  it.each(rows)('at %d °C is within 20%% of %d hours', (actualTempC, expectedHours) => {
    const durationMin = adjustDurationForTemperature({
      durationMin: referenceHours * 60,
      referenceTempC: 23.9,
      actualTempC,
    });
    expect(Math.abs(durationMin / 60 / expectedHours - 1)).toBeLessThan(0.2);
  });
});

it('gets no faster above 32 °C', () => {
  expect(
    adjustDurationForTemperature({ durationMin: 200, referenceTempC: 32, actualTempC: 40 }),
  ).toBe(200);
});

it.each([
  [14.9, false],
  [15, true],
  [32, true],
  [32.1, false],
])('is reliable at %d °C: %s', (tempC, expected) => {
  expect(isTemperatureReliable(tempC)).toBe(expected);
});
