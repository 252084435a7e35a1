import { NOW } from '@test/clock';

import { MS_PER_DAY } from '../time';
import { getAge, getEstablishedAt } from './age';

describe('getAge', () => {
  it.each([
    [-1, 0, 'days'],
    [13.9, 13, 'days'],
    [14, 2, 'weeks'],
    [245, 8, 'months'],
    [731, 2, 'years'],
  ])('expresses %d days as %d %s', (ageDays, count, unit) => {
    expect(getAge(NOW - ageDays * MS_PER_DAY, NOW)).toEqual({ count, unit });
  });
});

describe('getEstablishedAt', () => {
  it('is the inverse of getAge for a culture older than the epoch', () => {
    const age = { count: 120, unit: 'years' };
    expect(getAge(getEstablishedAt(age, NOW), NOW)).toEqual(age);
  });

  it('keeps the stored time when the age is unchanged', () => {
    const storedTime = NOW - 250 * MS_PER_DAY;
    expect(getEstablishedAt({ count: 8, unit: 'months' }, NOW, storedTime)).toBe(storedTime);
  });

  it('replaces the stored time when only the unit changes', () => {
    const storedTime = NOW - 250 * MS_PER_DAY;
    expect(getEstablishedAt({ count: 8, unit: 'days' }, NOW, storedTime)).toBe(
      NOW - 8 * MS_PER_DAY,
    );
  });
});
