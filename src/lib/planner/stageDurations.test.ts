import { buildStage } from '@test/factories';
import { SOURDOUGH } from '@test/plannerFactories';

import { applyDoughTemperature, getDurationBounds } from './stageDurations';

function listDurationsMin(recipe, doughTempC) {
  return applyDoughTemperature(recipe, doughTempC).stages.map((stage) => stage.durationMin);
}

it.each([
  [720, 480, 1080],
  [960, 645, 1440],
  [2880, 2160, 3600],
  [4300, 3580, 4315],
  [0, 0, 0],
])('bounds a cold proof of %d min to [%d, %d]', (durationMin, min, max) => {
  const stage = buildStage('Retard', durationMin, { kind: 'coldProof' });
  expect(getDurationBounds(stage)).toEqual({ min, max });
});

it('scales only the warm rises for the dough temperature', () => {
  expect(listDurationsMin(SOURDOUGH, 20)).toEqual([15, 490, 30, 720, 45]);
});

it("keeps an uneven duration at the recipe's own temperature", () => {
  const stages = [buildStage('Proof', 47, { kind: 'proof' })];
  expect(listDurationsMin({ doughTempC: 21, stages }, 21)).toEqual([47]);
});

it('caps a scaled duration at 72 hours', () => {
  const stages = [buildStage('Bulk', 4000, { kind: 'bulk' })];
  expect(listDurationsMin({ stages }, 15)).toEqual([4320]);
});

it('does not scale from a reference temperature outside the reliable range', () => {
  const recipe = { ...SOURDOUGH, doughTempC: 4 };
  expect(applyDoughTemperature(recipe, 20)).toBe(recipe);
});
