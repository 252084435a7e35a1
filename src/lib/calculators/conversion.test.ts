import {
  calculateEquivalentYeastGrams,
  convertDegrees,
  findNearestGasMark,
  GAS_MARKS,
  getGramsPerMeasureUnit,
  isMassUnit,
  roundToDialSetting,
  selectVolumeUnit,
} from './conversion';

test('getGramsPerMeasureUnit derives the spoons from the cup', () => {
  expect(getGramsPerMeasureUnit(288)).toMatchObject({ cup: 288, tbsp: 18, tsp: 6, lb: 453.59237 });
});

test.each([
  ['oz', true],
  ['cup', false],
])('isMassUnit(%s) is %s', (unit, expected) => {
  expect(isMassUnit(unit)).toBe(expected);
});

test.each([
  [0.25, 'cup'],
  [0.0625, 'tbsp'],
  [0.06, 'tsp'],
])('selectVolumeUnit measures %d cups in %s', (cupCount, expectedUnit) => {
  expect(selectVolumeUnit(cupCount)).toBe(expectedUnit);
});

test.each([
  [100, 'fresh', 'activeDry', 40],
  [100, 'fresh', 'instant', 33],
  [33, 'instant', 'activeDry', 40],
])(
  'calculateEquivalentYeastGrams turns %d g %s into %s',
  (grams, sourceType, targetType, expectedGrams) => {
    expect(calculateEquivalentYeastGrams(grams, sourceType, targetType)).toBe(expectedGrams);
  },
);

test.each([
  [200, 'C'],
  [392, 'F'],
])('convertDegrees gives %d °%s on both scales', (degrees, scale) => {
  expect(convertDegrees(degrees, scale)).toEqual({ C: 200, F: 392 });
});

test.each([
  [450, 'F', 230, 'C'],
  [350, 'F', 180, 'C'],
  [500, 'F', 260, 'C'],
  [200, 'C', 400, 'F'],
  [250, 'C', 475, 'F'],
  [77, 'F', 25, 'C'],
  [100, 'C', 212, 'F'],
])('roundToDialSetting turns %d °%s into %d °%s', (degrees, scale, expected, targetScale) => {
  expect(roundToDialSetting(convertDegrees(degrees, scale), targetScale)).toBe(expected);
});

describe('findNearestGasMark', () => {
  it.each(GAS_MARKS)('finds mark $mark from its Celsius setting', ({ mark, degrees }) => {
    expect(findNearestGasMark(convertDegrees(degrees.C, 'C').F).mark).toBe(mark);
  });

  it.each([200, 500])('is undefined at %d °F', (tempF) => {
    expect(findNearestGasMark(tempF)).toBeUndefined();
  });
});
