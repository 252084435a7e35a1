import { buildIngredient, buildRecipe } from '@test/factories';
import { buildSnapshot } from '@test/snapshots';

import { parseSnapshotText } from './parseSnapshot';
import { SNAPSHOT_HEADER } from './snapshot';

const recipe = buildRecipe({ id: 'loaf', createdAt: 1, updatedAt: 1 });
const flour = buildIngredient('Flour', 500, 'flour');

function buildText(overrides = {}) {
  return JSON.stringify({
    ...SNAPSHOT_HEADER,
    ...buildSnapshot({ recipes: [recipe] }),
    ...overrides,
  });
}

it('reads a file that starts with a byte order mark', () => {
  expect(parseSnapshotText(`\ufeff${buildText()}\r\n`).snapshot.recipes).toEqual([recipe]);
});

it.each([
  ['text that is not JSON', 'Flour 500 g', 'wrongFormat'],
  ['JSON from another app', '{"recipes": []}', 'wrongFormat'],
  ['a truncated file', buildText().slice(0, 120), 'damaged'],
  ['a missing collection', buildText({ notes: undefined }), 'damaged'],
  [
    'a negative weight',
    buildText({ recipes: [{ ...recipe, ingredients: [{ ...flour, grams: -1 }] }] }),
    'damaged',
  ],
  [
    'two ingredients with one id',
    buildText({ recipes: [{ ...recipe, ingredients: [flour, flour] }] }),
    'damaged',
  ],
  ['a later format', buildText({ formatVersion: 2, recipes: 'changed' }), 'newerVersion'],
])('refuses %s', (_, text, expectedError) => {
  expect(parseSnapshotText(text)).toEqual({ error: expectedError });
});
