import { buildOrderLine } from '@test/productionFactories';

import { upsertOrderLine } from './productionSheet';

describe('upsertOrderLine', () => {
  const loaves = buildOrderLine({ id: 'loaves' });
  const rolls = buildOrderLine({ id: 'rolls' });

  it('appends a new line', () => {
    expect(upsertOrderLine([loaves], rolls)).toEqual([loaves, rolls]);
  });

  it('inserts a new line at insertIndex', () => {
    expect(upsertOrderLine([loaves], rolls, 0)).toEqual([rolls, loaves]);
  });

  it('replaces an existing line at its index', () => {
    const updatedLoaves = { ...loaves, pieceCount: 30 };
    expect(upsertOrderLine([loaves, rolls], updatedLoaves)).toEqual([updatedLoaves, rolls]);
  });
});
