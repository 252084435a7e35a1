import { buildRecipe } from '@test/factories';
import { buildSnapshot } from '@test/snapshots';

import { mergeSnapshots } from './mergeSnapshots';

const original = buildRecipe({ id: 'loaf', updatedAt: 10 });
const edited = { ...original, name: 'Edited', updatedAt: 20 };
const deletion = { id: 'loaf', deletedAt: 15 };

function merge(local, incoming, options = {}) {
  return mergeSnapshots(buildSnapshot(local), buildSnapshot(incoming), {
    isVersionShared: () => true,
    conflictSuffix: '(other)',
    ...options,
  });
}

it.each([
  ['adds a missing record', [], [original], [original]],
  ['takes a newer incoming record', [original], [edited], [edited]],
  ['keeps a newer local record', [edited], [original], []],
  ['changes nothing for an equal record', [original], [{ ...original }], []],
])('%s', (_, localRecipes, incomingRecipes, expectedUpserts) => {
  expect(merge({ recipes: localRecipes }, { recipes: incomingRecipes }).upserts.recipes).toEqual(
    expectedUpserts,
  );
});

describe('deletions', () => {
  it('does not restore a record that was deleted locally', () => {
    expect(merge({ deletedRecords: [deletion] }, { recipes: [original] }).upserts.recipes).toEqual(
      [],
    );
  });

  it('removes a record that was deleted elsewhere, with its children', () => {
    const children = Object.fromEntries(
      ['notes', 'bakes', 'plans'].map((id) => [id, [{ id, recipeId: 'loaf', updatedAt: 10 }]]),
    );
    expect(
      merge({ recipes: [original], ...children }, { deletedRecords: [deletion] }).removedIds,
    ).toEqual(['loaf', 'notes', 'bakes', 'plans']);
  });

  it('drops an incoming log whose starter does not exist', () => {
    expect(
      merge({}, { starterLogs: [{ id: 'log', starterId: 'deleted', updatedAt: 10 }] }).upserts
        .starterLogs,
    ).toEqual([]);
  });

  it('keeps a record that was edited after its deletion', () => {
    expect(merge({ deletedRecords: [deletion] }, { recipes: [edited] })).toMatchObject({
      upserts: { recipes: [edited] },
      deletedRecords: [],
    });
  });

  it('keeps the later of two deletions', () => {
    expect(
      merge({ deletedRecords: [deletion] }, { deletedRecords: [{ id: 'loaf', deletedAt: 5 }] })
        .deletedRecords,
    ).toEqual([deletion]);
  });

  it('restores a deleted record with a new time when asked to', () => {
    const { upserts } = merge(
      { deletedRecords: [deletion] },
      { recipes: [original] },
      { restoreDeletedAt: 99 },
    );
    expect(upserts.recipes).toEqual([{ ...original, updatedAt: 99 }]);
  });
});

describe('a recipe changed on both sides', () => {
  const options = { isVersionShared: () => false };
  const copy = { ...original, id: 'loaf.10', name: 'White loaf (other)' };

  it.each([
    ['local', original, edited],
    ['incoming', edited, original],
  ])('keeps the older %s version as a copy', (_, local, incoming) => {
    expect(
      merge({ recipes: [local] }, { recipes: [incoming] }, options).upserts.recipes,
    ).toContainEqual(copy);
  });

  it('makes no second copy when merged again', () => {
    expect(merge({ recipes: [edited, copy] }, { recipes: [original] }, options)).toMatchObject({
      upserts: { recipes: [] },
      conflictCount: 0,
    });
  });

  it('makes no copy when both changes are the same', () => {
    expect(
      merge({ recipes: [edited] }, { recipes: [{ ...edited, updatedAt: 30 }] }, options)
        .conflictCount,
    ).toBe(0);
  });
});
