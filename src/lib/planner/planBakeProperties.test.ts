import { readdirSync, readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { NOW } from '@test/clock';
import { buildStage } from '@test/factories';

import { createStageTimer } from '../bake';
import { getTotalDurationMin, STAGE_KINDS } from '../recipe';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MIN } from '../time';
import { getOpenEvents } from '../timerEvents';
import { getAnchorTime, planBake } from './planBake';
import { DEFAULT_QUIET_HOURS } from './quietHours';

const RECIPE_DIRECTORY = 'src/data/recipes';
const clockFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

// The fake Date constructor is too slow for this many schedules, and the planner reads no clock.
beforeEach(() => {
  jest.useRealTimers();
});

/** Derives the times from the Guided Bake's own timers, independently of the planner. */
function listAlertTimes({ startAt, stages }) {
  const times = [startAt];
  for (const stage of stages) {
    const timer = createStageTimer({}, stage, 'Fold', times.at(-1));
    times.push(...getOpenEvents(timer).map((event) => event.triggerAt));
  }
  const isCooling = stages.at(-1).kind === 'other' && stages.some(({ kind }) => kind === 'bake');
  return isCooling ? times.slice(0, -1) : times;
}

function listQuietAlertTimes(schedule, { startMinuteOfDay, endMinuteOfDay }) {
  const getOffsetMin = (minuteOfDay) => (minuteOfDay - startMinuteOfDay + 1440) % 1440;
  return listAlertTimes(schedule).filter((time) => {
    const [hours, minutes] = clockFormat.format(time).split(':').map(Number);
    const offsetMin = getOffsetMin(hours * 60 + minutes);
    return offsetMin > 0 && offsetMin < getOffsetMin(endMinuteOfDay);
  });
}

/** Returns the accepted schedule, or else the alternatives. */
function listOfferedSchedules(request) {
  const { schedule, conflict } = planBake(request);
  return conflict?.alternatives ?? [schedule];
}

const stagesArbitrary = fc
  .array(
    fc.oneof(
      fc.record(
        {
          kind: fc.constantFrom(...STAGE_KINDS),
          durationMin: fc.integer({ min: 0, max: 400 }),
          reminderIntervalMin: fc.integer({ min: 20, max: 90 }),
          reminderCount: fc.integer({ min: 1, max: 6 }),
        },
        { requiredKeys: ['kind', 'durationMin'] },
      ),
      fc.record({
        kind: fc.constant('coldProof'),
        durationMin: fc.integer({ min: 480, max: 1500 }),
        preheatLeadMin: fc.integer({ min: 1, max: 90 }),
      }),
    ),
    { minLength: 1, maxLength: 5 },
  )
  .map((rows) => rows.map((row, index) => buildStage(`Stage ${index}`, row.durationMin, row)));

describe.each([
  ['across the start of daylight-saving time', Date.parse('2027-03-26T20:07:00+01:00')],
  ['across the end of daylight-saving time', Date.parse('2027-10-29T20:07:00+02:00')],
])('a random request %s', (_, now) => {
  const requestArbitrary = fc.record({
    stages: stagesArbitrary,
    anchor: fc.constantFrom('ready', 'start'),
    anchorAt: fc
      .noBias(fc.integer({ min: -60, max: 4320 }))
      .map((minute) => now + minute * MS_PER_MIN),
    quietHours: fc.oneof(
      fc.constant(DEFAULT_QUIET_HOURS),
      fc.tuple(fc.nat(1439), fc.integer({ min: 1, max: 720 })).map(([start, lengthMin]) => ({
        isEnabled: true,
        startMinuteOfDay: start,
        endMinuteOfDay: (start + lengthMin) % 1440,
      })),
    ),
    now: fc.constant(now),
  });

  function assertForOfferedSchedules(check) {
    const property = fc.property(requestArbitrary, (request) => {
      listOfferedSchedules(request).forEach((schedule) => check(schedule, request));
    });
    fc.assert(property);
  }

  it('starts or finishes exactly on time when it is accepted', () => {
    const property = fc.property(requestArbitrary, (request) => {
      const { schedule, conflict } = planBake(request);
      fc.pre(!conflict);
      const offsetMin = request.anchor === 'ready' ? getTotalDurationMin(schedule.stages) : 0;
      expect(schedule.startAt + offsetMin * MS_PER_MIN).toBe(request.anchorAt);
    });
    fc.assert(property);
  });

  it('never starts in the past', () => {
    assertForOfferedSchedules(({ startAt }) => expect(startAt).toBeGreaterThanOrEqual(now));
  });

  it('keeps the order of the stages', () => {
    assertForOfferedSchedules(({ stages }, request) =>
      expect(stages.map(({ id }) => id)).toEqual(request.stages.map(({ id }) => id)),
    );
  });

  it('has no alert in quiet hours', () => {
    assertForOfferedSchedules((schedule, { quietHours }) =>
      expect(listQuietAlertTimes(schedule, quietHours)).toEqual([]),
    );
  });

  it('changes only cold proofs, to between 2/3 and 3/2 of their duration', () => {
    assertForOfferedSchedules(({ stages }, request) =>
      request.stages.forEach(({ kind, durationMin }, index) => {
        const factor = kind === 'coldProof' ? 1.5 : 1;
        expect(stages[index].durationMin).toBeGreaterThanOrEqual(durationMin / factor);
        expect(stages[index].durationMin).toBeLessThanOrEqual(durationMin * factor);
      }),
    );
  });

  it('is accepted at each time that it offers', () => {
    assertForOfferedSchedules((schedule, request) => {
      const anchorAt = getAnchorTime(schedule, request.anchor);
      expect(planBake({ ...request, anchorAt })).toEqual({ schedule });
    });
  });
});

describe.each(readdirSync(RECIPE_DIRECTORY))('%s', (fileName) => {
  const { stages } = JSON.parse(readFileSync(`${RECIPE_DIRECTORY}/${fileName}`, 'utf8'));
  const anchorTimes = [NOW, NOW + 5 * MS_PER_DAY].flatMap((firstTime) =>
    Array.from({ length: 24 }, (_, hour) => firstTime + hour * MS_PER_HOUR),
  );

  it.each(['ready', 'start'])('has a valid plan or alternative for every %s hour', (anchor) => {
    for (const anchorAt of anchorTimes) {
      const quietHours = DEFAULT_QUIET_HOURS;
      const schedules = listOfferedSchedules({ stages, anchor, anchorAt, quietHours, now: NOW });
      expect(schedules).not.toEqual([]);
      expect(schedules.flatMap((schedule) => listQuietAlertTimes(schedule, quietHours))).toEqual(
        [],
      );
    }
  });
});
