import { buildPlan, SOURDOUGH } from '@test/plannerFactories';

import {
  getOppositeAnchor,
  getPlannedRecipe,
  getPlanSchedule,
  getPlanTimes,
  getPlanWarning,
} from './plan';
import { DEFAULT_QUIET_HOURS } from './quietHours';

const plan = buildPlan();

function editStage(id, changes) {
  const stages = SOURDOUGH.stages.map((stage) =>
    stage.id === id ? { ...stage, ...changes } : stage,
  );
  return { plan, recipe: { ...SOURDOUGH, stages } };
}

it('maps each anchor to the other', () => {
  expect(['ready', 'start'].map(getOppositeAnchor)).toEqual(['start', 'ready']);
});

it('stores only the changed cold proofs', () => {
  const schedule = getPlanSchedule({ plan: buildPlan({ doughTempC: 20 }), recipe: SOURDOUGH });
  expect(getPlanTimes(SOURDOUGH, schedule).coldProofDurationsMin).toEqual({ retard: 1020 });
});

describe('after its recipe is edited', () => {
  it('takes the new duration of a stage', () => {
    expect(getPlannedRecipe(editStage('bulk', { durationMin: 240 })).stages[1].durationMin).toBe(
      240,
    );
  });

  it('keeps a planned cold proof within the new bounds', () => {
    expect(getPlannedRecipe(editStage('retard', { durationMin: 240 })).stages[3].durationMin).toBe(
      360,
    );
  });

  it('does not lengthen a stage that is no longer a cold proof', () => {
    expect(getPlannedRecipe(editStage('retard', { kind: 'proof' })).stages[3].durationMin).toBe(
      720,
    );
  });

  it.each([
    [{ durationMin: 240 }, 'recipeChanged'],
    [{ title: 'First rise' }, undefined],
  ])('answers the change %j with the warning %s', (changes, expected) => {
    expect(getPlanWarning(editStage('bulk', changes), DEFAULT_QUIET_HOURS)).toBe(expected);
  });
});

it('warns when new quiet hours cover an action', () => {
  const quietHours = { ...DEFAULT_QUIET_HOURS, endMinuteOfDay: 540 };
  expect(getPlanWarning({ plan, recipe: SOURDOUGH }, quietHours)).toBe('quietHours');
});
