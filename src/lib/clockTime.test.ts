import { getTimeAfter, NOW } from '@test/clock';

import { getMinuteOfDay, parseClockTime, setMinuteOfDay, stepTime } from './clockTime';

// The typed inputs are model-written and model-labelled.
it.each([
  ['9', 9, 0],
  ['21', 21, 0],
  ['930', 9, 30],
  ['0930', 9, 30],
  ['2130', 21, 30],
  [' 9:30 ', 9, 30],
  ['9.30', 9, 30],
  ['9,30', 9, 30],
  ['9 30', 9, 30],
  ['21h30', 21, 30],
  ['21h', 21, 0],
  ['21:30 Uhr', 21, 30],
  ['9pm', 21, 0],
  ['930p', 21, 30],
  ['9:30\u00a0PM', 21, 30],
  ['9:30 p.m.', 21, 30],
  ['21:30 pm', 21, 30],
  ['12 am', 0, 0],
  ['12:15 pm', 12, 15],
  ['Noon', 12, 0],
  ['midnight', 0, 0],
])('parses %j as %d h %d min', (text, hours, minutes) => {
  expect(parseClockTime(text)).toBe(hours * 60 + minutes);
});

it.each(['', 'soon', '24:00', '9:60', '9:3', '13 am', '-9', '12345'])('rejects %j', (text) => {
  expect(parseClockTime(text)).toBeUndefined();
});

it.each([
  ['7:00', 'pm', 19],
  ['12', 'am', 0],
  ['07:00', 'pm', 7],
  ['7 am', 'pm', 7],
  ['19:00', 'am', 19],
])('parses %j with the default period %s as hour %d', (text, defaultPeriod, hours) => {
  expect(parseClockTime(text, defaultPeriod)).toBe(hours * 60);
});

it('sets the wall-clock time on a day that has 23 hours', () => {
  const time = setMinuteOfDay(Date.parse('2027-03-28T00:00:00+01:00'), 540);
  expect(getMinuteOfDay(time)).toBe(540);
});

it.each([
  [0, 1, 15],
  [0, -1, -15],
  [7, 1, 15],
  [7, -1, 0],
])('steps from minute %d in direction %d to minute %d', (minute, direction, expectedMinute) => {
  expect(stepTime(NOW + minute * 60_000, direction)).toBe(getTimeAfter(expectedMinute));
});
