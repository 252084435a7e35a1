import { calculateVersionTime } from './snapshot';

describe('calculateVersionTime', () => {
  it('returns the current time when the previous version is older', () => {
    expect(calculateVersionTime(4000, 5000)).toBe(5000);
  });

  it.each([5000, 9000])('exceeds a previous time of %i at time 5000', (previousTime) => {
    expect(calculateVersionTime(previousTime, 5000)).toBeGreaterThan(previousTime);
  });

  it('differs between two changes to the same future version', () => {
    expect(calculateVersionTime(9000, 5123)).not.toBe(calculateVersionTime(9000, 6456));
  });
});
