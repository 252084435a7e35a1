import { parseNumber } from './parseNumber';

it.each([
  ['2,5', '.', 2.5],
  ['2.5', ',', 2.5],
  [' .5 ', '.', 0.5],
  ['5.', '.', 5],
  ['0,125', '.', 0.125],
  ['1,000', '.', 1000],
  ['1.000', ',', 1000],
  ['1,000', ',', 1],
  ['1.125', '.', 1.125],
  ['1234,567', '.', 1234.567],
  ['1 250,5', ',', 1250.5],
  ['1\u202f250', ',', 1250],
  ["1'250.5", '.', 1250.5],
  ['1.250,5', '.', 1250.5],
  ['1,000,000', ',', 1_000_000],
])('parses %j with decimal separator %j as %d', (text, decimalSeparator, expected) => {
  expect(parseNumber(text, decimalSeparator)).toBe(expected);
});

it.each(['', '.', '-20', '1e3', '1.2.3', '1,000,5', '1 2', '0x10', '12 g', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseNumber(text, '.')).toBeUndefined();
  },
);

it.each([
  ['2٫5', 2.5],
  ['1٫125', 1.125],
  ['٦٥٠٫٥', 650.5],
  ['۶۵۰', 650],
])('parses %s as %d in a region with the Arabic decimal separator', (text, expected) => {
  expect(parseNumber(text, '٫')).toBe(expected);
});
