import { getTimeAfter, NOW } from '@test/clock';
import { createTestFormatter, GERMAN_LOCALE, normalizeSpaces } from '@test/testFormatter';

const DAY_MIN = 24 * 60;

it.each([
  [{}, 1770, '1,770 g'],
  [{}, 21.6, '21.6 g'],
  [{}, 0.03, '0.03 g'],
  [{ locale: GERMAN_LOCALE }, 1770.5, '1.770,5 g'],
  [{ weightUnit: 'oz' }, 1000, '35.27 oz'],
  [{ weightUnit: 'oz' }, 0.01, '0.00035 oz'],
])('with %j formats %d g as %s', (options, grams, expected) => {
  expect(normalizeSpaces(createTestFormatter(options).formatWeight(grams))).toBe(expected);
});

it('shows no sign on a value that rounds to zero', () => {
  expect(createTestFormatter().formatValue(-0.01, 'temperature')).toBe('0');
});

it.each([
  ['C', '230 °C and 24 °C'],
  ['F', '450 °F and 75 °F'],
])('replaces temperature tokens in °%s', (tempUnit, expected) => {
  expect(
    normalizeSpaces(
      createTestFormatter({ tempUnit }).formatTemperatureTokens('{tempC:230} and {tempC:24}'),
    ),
  ).toBe(expected);
});

it('follows a 24-hour clock', () => {
  expect(createTestFormatter({ locale: GERMAN_LOCALE }).formatTime(getTimeAfter(330))).toBe(
    '14:30',
  );
});

it('formats a time when the device reports a time zone that Intl rejects', () => {
  const locale = { ...GERMAN_LOCALE, timeZone: 'GMT+01:00' };
  expect(createTestFormatter({ locale }).formatTime(getTimeAfter(330))).toBe('14:30');
});

it.each([
  [330, '2:30 PM'],
  [DAY_MIN, 'Sat 9:00 AM'],
  [10 * DAY_MIN, 'Jan 18, 9:00 AM'],
])('formats a time %d minutes ahead as %s', (minutes, expected) => {
  expect(normalizeSpaces(createTestFormatter().formatDayAndTime(getTimeAfter(minutes), NOW))).toBe(
    expected,
  );
});

it.each([
  [0, 'today'],
  [1, 'yesterday'],
  [3, '3 days ago'],
  [11, 'Dec 28'],
  [365, 'Jan 8, 2026'],
])('formats %d days ago as %s', (dayCount, expected) => {
  expect(createTestFormatter().formatPastDay(getTimeAfter(-dayCount * DAY_MIN), NOW)).toBe(
    expected,
  );
});
