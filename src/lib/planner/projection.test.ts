import { getTimeAfter, NOW } from '@test/clock';
import { buildBulk } from '@test/plannerFactories';

import { createStageTimer } from '../bake';
import { extendTimer, pauseTimer, startTimer } from '../timer';
import { projectBake } from './projection';

const { bake, stage } = buildBulk();
const timer = startTimer(createStageTimer(bake, stage, 'Fold', NOW), NOW);
const LATER_STAGES_MIN = 795;

it.each([
  ['running', timer, 100, 300],
  ['extended', extendTimer(timer, NOW), 100, 305],
  ['overdue', timer, 360, 360],
  ['paused at minute 60', pauseTimer(timer, getTimeAfter(60)), 100, 340],
  ['absent', undefined, 100, 100],
])('projects the finish from a timer that is %s', (_, stageTimer, minute, expectedEndMin) => {
  expect(projectBake(bake, stageTimer, getTimeAfter(minute)).readyAt).toBe(
    getTimeAfter(expectedEndMin + LATER_STAGES_MIN),
  );
});

it('lists only the actions that are still ahead', () => {
  const { laterActions } = projectBake(bake, timer, getTimeAfter(100));
  expect(laterActions.map(({ time }) => time)).toEqual(
    [120, 300, 330, 990, 1050, 1095].map(getTimeAfter),
  );
});
