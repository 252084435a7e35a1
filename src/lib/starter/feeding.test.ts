import * as fc from 'fast-check';

import { STANDARD_FEEDING } from '@test/starterFactories';

import {
  applyRatio,
  calculateBuild,
  calculateFeedingHydration,
  getFeedingRatio,
  getTotalGrams,
  listRatioOptions,
} from './feeding';

const STIFF_FEEDING = { retainedStarterGrams: 20, flourGrams: 90, waterGrams: 45 };

describe('getFeedingRatio', () => {
  it('divides flour and water by the retained starter', () => {
    expect(getFeedingRatio(STIFF_FEEDING)).toEqual({ flourParts: 4.5, waterParts: 2.25 });
  });

  it.each([undefined, { retainedStarterGrams: 20, flourGrams: 40 }])(
    'returns undefined for %j',
    (feeding) => {
      expect(getFeedingRatio(feeding)).toBeUndefined();
    },
  );
});

describe('listRatioOptions', () => {
  it('appends a ratio that is not a preset', () => {
    const ratio = { flourParts: 2, waterParts: 1 };
    expect(listRatioOptions(ratio).slice(3)).toEqual([ratio]);
  });

  it.each([undefined, { flourParts: 1.98, waterParts: 1.98 }])(
    'lists only the presets for %j',
    (ratio) => {
      expect(listRatioOptions(ratio).map(({ flourParts }) => flourParts)).toEqual([1, 2, 5]);
    },
  );
});

it('applies a ratio to the retained starter', () => {
  expect(applyRatio(20, { flourParts: 4.5, waterParts: 2.25 }, { weightUnit: 'g' })).toEqual(
    STIFF_FEEDING,
  );
});

describe('calculateBuild', () => {
  it('splits the total by the ratio', () => {
    expect(calculateBuild(220, { flourParts: 5, waterParts: 5 })).toEqual({
      retainedStarterGrams: 20,
      flourGrams: 100,
      waterGrams: 100,
    });
  });

  it('makes at least the total, and less than 3 g more', () => {
    const parts = fc.double({ min: 0.1, max: 20, noNaN: true });
    const ratios = fc.record({ flourParts: parts, waterParts: parts });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 200_000 }), ratios, (totalGrams, ratio) => {
        const excessGrams = getTotalGrams(calculateBuild(totalGrams, ratio)) - totalGrams;
        return excessGrams >= 0 && excessGrams < 3;
      }),
    );
  });
});

describe('calculateFeedingHydration', () => {
  it('counts the flour and water inside the retained starter', () => {
    expect(calculateFeedingHydration(STIFF_FEEDING, STANDARD_FEEDING)).toBe(55);
  });

  it('equals water over flour without a previous feeding', () => {
    expect(calculateFeedingHydration(STIFF_FEEDING)).toBeCloseTo(50);
  });
});
