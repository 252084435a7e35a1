import { buildStarter, getTimeAtHour } from '@test/starterFactories';

import { getFeedDueAt } from './starter';

describe('getFeedDueAt', () => {
  it('adds the interval to the last feeding', () => {
    expect(getFeedDueAt(buildStarter(), getTimeAtHour(-3))).toBe(getTimeAtHour(9));
  });

  it('uses one week in the fridge', () => {
    const starter = buildStarter({ storageLocation: 'fridge' });
    expect(getFeedDueAt(starter, getTimeAtHour(0))).toBe(getTimeAtHour(168));
  });

  it('counts from createdAt without a feeding', () => {
    expect(getFeedDueAt(buildStarter(), undefined)).toBe(getTimeAtHour(12));
  });
});
