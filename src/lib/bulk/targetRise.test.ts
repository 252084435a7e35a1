import { buildRecipe, buildStage } from '@test/factories';
import { buildBulk, SOURDOUGH } from '@test/plannerFactories';

import { getTargetRisePct } from './targetRise';

const [mix, bulk, shape, coldProof] = SOURDOUGH.stages;

it.each([
  [16, 100],
  [18.3, 100],
  [21.1, 75],
  [22, 65],
  [23.9, 50],
  [26.7, 30],
  [30, 30],
])('gives a cold-proofed sourdough at %d °C a target of %d%%', (doughTempC, expectedPct) => {
  expect(getTargetRisePct(buildBulk({ readings: [{ minute: 0, doughTempC }] }))).toBe(expectedPct);
});

it.each([
  ['has no starter row', { category: 'sourdough', ingredients: buildRecipe().ingredients }, 100],
  ['has no cold proof', { stages: [mix, bulk, shape] }, 100],
  ['is chilled only before its bulk', { stages: [coldProof, bulk] }, 100],
  [
    'has a warm proof before its cold proof',
    { stages: [mix, bulk, buildStage('Proof', 90, { kind: 'proof' }), coldProof] },
    50,
  ],
])('selects the target of a dough that %s', (_, overrides, expectedPct) => {
  expect(getTargetRisePct(buildBulk({ recipe: { ...SOURDOUGH, ...overrides } }))).toBe(expectedPct);
});

it('prefers a stored target', () => {
  expect(getTargetRisePct(buildBulk({ targetRisePct: 80 }))).toBe(80);
});
