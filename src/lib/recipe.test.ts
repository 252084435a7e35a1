import { buildIngredient, buildStage } from '@test/factories';

import {
  appendNameSuffix,
  getStageIngredients,
  getTotalDurationMin,
  isProofStage,
  STAGE_KINDS,
} from './recipe';

const levain = buildStage('Levain', 600, { kind: 'preferment' });
const mix = buildStage('Mix', 15);
const ingredients = [
  buildIngredient('Flour', 500, 'flour'),
  buildIngredient('Salt', 10, 'salt', { stageId: 'deleted' }),
];

it('weighs unassigned rows at the first stage that is not a preferment', () => {
  expect(getStageIngredients({ ingredients, stages: [levain, mix] }, 'mix')).toEqual(ingredients);
});

it('weighs unassigned rows at a preferment when there is no other stage', () => {
  expect(getStageIngredients({ ingredients, stages: [levain] }, 'levain')).toEqual(ingredients);
});

it('adds up the stage durations', () => {
  expect(getTotalDurationMin([levain, mix])).toBe(615);
});

it('treats warm and cold proofs as proof stages', () => {
  expect(STAGE_KINDS.filter(isProofStage)).toEqual(['proof', 'coldProof']);
});

it('shortens a long name to make room for a suffix', () => {
  expect(appendNameSuffix('a'.repeat(80), '(copy)')).toBe(`${'a'.repeat(73)} (copy)`);
});

it('does not split an emoji when it shortens a name', () => {
  expect(appendNameSuffix('🍞'.repeat(40), '(copy)')).toBe(`${'🍞'.repeat(36)} (copy)`);
});
