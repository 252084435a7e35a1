import { findBatchBakes, getBakeIdPrefix } from './batchBakes';

const DOUGH = { sheetId: 'market', recipeId: 'rye', batchCount: 2 };

function buildBake(dough, batchIndex, idSuffix = 'first') {
  return { id: getBakeIdPrefix(dough, batchIndex) + idSuffix, recipeId: dough.recipeId };
}

it('finds the latest bake of each batch', () => {
  const bakes = [buildBake(DOUGH, 1), buildBake(DOUGH, 1, 'second')];
  expect(findBatchBakes(DOUGH, bakes)).toEqual([undefined, bakes[1]]);
});

it.each(['sheetId', 'recipeId'])('ignores a bake with another %s', (property) => {
  const bakes = [buildBake({ ...DOUGH, [property]: 'other' }, 0)];
  expect(findBatchBakes(DOUGH, bakes)).toEqual([undefined, undefined]);
});
