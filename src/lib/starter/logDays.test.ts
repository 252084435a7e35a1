import { NOW } from '@test/clock';
import { buildLog, getTimeAtHour } from '@test/starterFactories';

import { groupLogsByDay, listSelectableDays } from './logDays';

function getDayStart(date) {
  return Date.parse(`${date}T00:00:00`);
}

describe('listSelectableDays', () => {
  it('starts at today for a new entry', () => {
    expect(listSelectableDays(NOW, NOW)[0]).toBe(getDayStart('2027-01-08'));
  });

  it('starts on the day after an old entry', () => {
    expect(listSelectableDays(getTimeAtHour(-24 * 365), NOW)[0]).toBe(getDayStart('2026-01-09'));
  });

  it('stays on midnight across a daylight-saving change', () => {
    const now = getDayStart('2027-03-29');
    expect(listSelectableDays(now, now)[2]).toBe(getDayStart('2027-03-27'));
  });
});

it('groups logs by calendar day, newest first', () => {
  const [yesterday, midnight, morning] = [-10, -9, -1].map((hour) => buildLog('feed', hour));
  expect(groupLogsByDay([yesterday, midnight, morning])).toEqual([
    { day: getDayStart('2027-01-08'), logs: [morning, midnight] },
    { day: getDayStart('2027-01-07'), logs: [yesterday] },
  ]);
});
