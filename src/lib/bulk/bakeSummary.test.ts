import { getTimeAfter } from '@test/clock';
import { buildBulk } from '@test/plannerFactories';

import { advanceStage } from '../bake';
import { summarizeBake } from './bakeSummary';

it('summarises the bulk by its actual duration and mean temperature', () => {
  const readings = [
    { minute: 0, doughTempC: 23 },
    { minute: 200, doughTempC: 21 },
  ];
  const bake = advanceStage(buildBulk({ readings }).bake, false, getTimeAfter(370));
  expect(summarizeBake(bake)).toMatchObject({ durationMin: 370, doughTempC: 22 });
});

it('has no dough temperature without readings', () => {
  expect(summarizeBake(buildBulk().bake).doughTempC).toBeUndefined();
});

it('summarises the whole bake when its bulk was skipped', () => {
  const skippedBake = advanceStage(buildBulk().bake, true, getTimeAfter(1));
  expect(summarizeBake(advanceStage(skippedBake, false, getTimeAfter(30)))).toEqual({
    durationMin: 30,
  });
});
