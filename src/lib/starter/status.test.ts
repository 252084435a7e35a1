import { NOW } from '@test/clock';
import { buildCycle, buildStarter, getTimeAtHour } from '@test/starterFactories';

import { getStarterStatus, sortByNextFeeding } from './status';

function getStatusAtHour(hour, { cycles = [buildCycle(0)], ...overrides } = {}) {
  return getStarterStatus({ starter: buildStarter(overrides), cycles }, getTimeAtHour(hour));
}

describe('getStarterStatus', () => {
  it.each([
    [5, 'rising'],
    [6, 'peak'],
    [8, 'peak'],
    [11.9, 'falling'],
    [12, 'overdue'],
  ])('reports %d hours after a feeding as %s', (hour, expectedPhase) => {
    expect(getStatusAtHour(hour).phase).toBe(expectedPhase);
  });

  it('is falling as soon as a reading shows it', () => {
    const cycles = [buildCycle(0, { 3: 120, 4: 80 })];
    expect(getStatusAtHour(4, { cycles }).phase).toBe('falling');
  });

  it('is immature at the forecast time of a new culture', () => {
    expect(getStatusAtHour(6, { establishedAt: NOW }).phase).toBe('immature');
  });

  it('reports the peak of a new culture that has doubled', () => {
    const cycles = [buildCycle(0, { 5: 100 })];
    expect(getStatusAtHour(6, { cycles, establishedAt: NOW }).phase).toBe('peak');
  });

  it('is unfed without a feeding', () => {
    expect(getStatusAtHour(1, { cycles: [] }).phase).toBe('unfed');
  });

  it('is never overdue while archived', () => {
    expect(getStatusAtHour(99, { isArchived: true }).phase).toBe('archived');
  });

  it('has no forecast in the fridge', () => {
    expect(getStatusAtHour(1, { storageLocation: 'fridge' }).forecast).toBeUndefined();
  });

  it('is overdue after a week in the fridge', () => {
    expect(getStatusAtHour(168, { storageLocation: 'fridge' }).phase).toBe('overdue');
  });

  it('resets the latest rise at a feeding', () => {
    const cycles = [buildCycle(-12, { 6: 150 }), buildCycle(0)];
    expect(getStatusAtHour(0, { cycles })).toMatchObject({ lastFedAt: NOW, latestRisePct: 0 });
  });
});

it('sorts starters by their next feeding', () => {
  const [later, sooner] = [0, -5].map((hour) => ({
    starter: buildStarter(),
    cycles: [buildCycle(hour)],
  }));
  expect(sortByNextFeeding([later, sooner])).toEqual([sooner, later]);
});
