import { NOW } from '@test/clock';
import { parseJanuaryTime } from '@test/plannerFactories';
import { createTestFormatter, normalizeSpaces } from '@test/testFormatter';

import { formatDayAtTime } from './planText';

it.each([
  ['07 23:45', 'yesterday at 11:45 PM'],
  ['08 23:45', 'today at 11:45 PM'],
  ['09 07:00', 'tomorrow at 7:00 AM'],
  ['10 00:00', 'Sun 10 at 12:00 AM'],
  ['23 09:00', 'Jan 23 at 9:00 AM'],
])('formatDayAtTime gives January %s as "%s"', (time, expectedText) => {
  const text = formatDayAtTime(createTestFormatter(), parseJanuaryTime(time), NOW);
  expect(normalizeSpaces(text)).toBe(expectedText);
});
