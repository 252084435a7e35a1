import { NOW } from '@test/clock';

import { parseClockTime, setMinuteOfDay } from '../clockTime';
import { DEFAULT_QUIET_HOURS, isInQuietHours } from './quietHours';

function getTime(text) {
  return setMinuteOfDay(NOW, parseClockTime(text));
}

it.each([
  ['23:00', false],
  ['23:01', true],
  ['06:59', true],
  ['07:00', false],
])('includes %s by default: %s', (text, expected) => {
  expect(isInQuietHours(getTime(text), DEFAULT_QUIET_HOURS)).toBe(expected);
});

it.each([
  ['08:00', false],
  ['12:00', true],
  ['18:00', false],
])('includes %s in a period from 09:00 to 17:00: %s', (text, expected) => {
  const quietHours = { isEnabled: true, startMinuteOfDay: 540, endMinuteOfDay: 1020 };
  expect(isInQuietHours(getTime(text), quietHours)).toBe(expected);
});

it('includes nothing when disabled', () => {
  expect(isInQuietHours(getTime('03:00'), { ...DEFAULT_QUIET_HOURS, isEnabled: false })).toBe(
    false,
  );
});
