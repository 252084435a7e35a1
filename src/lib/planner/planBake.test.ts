import { NOW } from '@test/clock';
import { buildStage } from '@test/factories';
import { parseJanuaryTime, SOURDOUGH } from '@test/plannerFactories';

import { getAnchorTime, planBake, suggestReadyAt } from './planBake';
import { DEFAULT_QUIET_HOURS } from './quietHours';

const BAKE = buildStage('Bake', 60, { kind: 'bake' });
const DIRECT_STAGES = [buildStage('Bulk', 120, { kind: 'bulk' }), BAKE];
const HOURLY_STAGES = [buildStage('Feed', 1440, { reminderIntervalMin: 60 })];

function requestPlan(anchor, timeText, overrides = {}) {
  return planBake({
    stages: SOURDOUGH.stages,
    anchor,
    anchorAt: parseJanuaryTime(timeText),
    quietHours: DEFAULT_QUIET_HOURS,
    now: NOW,
    ...overrides,
  });
}

function listAlternativeTimes({ conflict }, anchor) {
  return conflict.alternatives.map((schedule) => getAnchorTime(schedule, anchor));
}

it("keeps the recipe's durations when they fit", () => {
  expect(requestPlan('ready', '09 09:00')).toEqual({
    schedule: { startAt: parseJanuaryTime('08 14:30'), stages: SOURDOUGH.stages },
  });
});

it('lengthens the cold proof just enough to preheat at 07:00', () => {
  expect(requestPlan('start', '08 10:00').schedule.stages[3].durationMin).toBe(975);
});

it('shortens the cold proof when the start would otherwise be before 07:00', () => {
  expect(requestPlan('ready', '09 23:00').schedule.stages[3].durationMin).toBe(570);
});

it('changes nothing when quiet hours are off', () => {
  const quietHours = { ...DEFAULT_QUIET_HOURS, isEnabled: false };
  expect(requestPlan('start', '08 10:00', { quietHours }).schedule.stages).toEqual(
    SOURDOUGH.stages,
  );
});

it('lets a final cooling stage end in quiet hours', () => {
  const stages = [BAKE, buildStage('Cool', 180)];
  expect(requestPlan('start', '08 21:30', { stages }).conflict).toBeUndefined();
});

it('reports a final baking stage that ends in quiet hours', () => {
  expect(requestPlan('start', '08 22:30', { stages: [BAKE] }).conflict.action).toEqual({
    kind: 'end',
    time: parseJanuaryTime('08 23:30'),
    stage: BAKE,
  });
});

it('reports the first fold in quiet hours', () => {
  expect(requestPlan('start', '08 22:00').conflict.action).toMatchObject({
    kind: 'reminder',
    time: parseJanuaryTime('08 23:15'),
  });
});

it('reports the quiet hours when a shorter cold proof could still start in time', () => {
  expect(requestPlan('ready', '09 03:00').conflict.action).toMatchObject({ kind: 'preheat' });
});

it('offers the nearest valid time on each side', () => {
  const result = requestPlan('ready', '09 08:00', { stages: DIRECT_STAGES });
  expect(listAlternativeTimes(result, 'ready')).toEqual(
    ['08 23:00', '09 10:00'].map(parseJanuaryTime),
  );
});

it('offers only the earliest finish when the start has passed', () => {
  const result = requestPlan('ready', '08 10:00', { stages: DIRECT_STAGES });
  expect(listAlternativeTimes(result, 'ready')).toEqual([parseJanuaryTime('08 12:00')]);
});

it('offers nothing for a recipe with actions around the clock', () => {
  expect(requestPlan('start', '12 10:00', { stages: HOURLY_STAGES }).conflict.alternatives).toEqual(
    [],
  );
});

it.each([
  ['the next reachable 09:00', SOURDOUGH, '09 09:00'],
  ['19:00 for pizza', { category: 'pizza', stages: DIRECT_STAGES }, '08 19:00'],
  ['the next valid time after 09:00', { stages: DIRECT_STAGES }, '09 10:00'],
  ['09:00 when no time is valid', { stages: HOURLY_STAGES }, '10 09:00'],
])('suggests %s', (_, recipe, expected) => {
  expect(suggestReadyAt(recipe, DEFAULT_QUIET_HOURS, NOW)).toBe(parseJanuaryTime(expected));
});
