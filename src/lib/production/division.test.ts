import * as fc from 'fast-check';

import { sumBy } from '../math';
import { calculateOrderGrams } from '../scaling';
import { GRAMS_PER_OUNCE } from '../units';
import { divideBatches } from './division';
import { MAX_BATCH_COUNT } from './productionSheet';

function buildPieces(pieceCount, pieceGrams) {
  return { pieceCount, pieceGrams };
}

function countPieces(entries, pieceGrams) {
  return sumBy(entries, (entry) => (entry.pieceGrams === pieceGrams ? entry.pieceCount : 0));
}

it('gives each batch an equal share when the counts divide evenly', () => {
  const expectedDivision = {
    pieces: [buildPieces(12, 900), buildPieces(20, 90)],
    carryInGrams: 0,
    carryOutGrams: 0,
  };
  expect(divideBatches([buildPieces(40, 90), buildPieces(24, 900)], 2)).toEqual([
    expectedDivision,
    expectedDivision,
  ]);
});

it('merges lines of the same piece weight', () => {
  const [division] = divideBatches([buildPieces(24, 900), buildPieces(6, 900)], 1);
  expect(division.pieces).toEqual([buildPieces(30, 900)]);
});

it('carries a partial piece to the next batch', () => {
  expect(divideBatches([buildPieces(25, 900)], 2)).toEqual([
    { pieces: [buildPieces(12, 900)], carryInGrams: 0, carryOutGrams: 450 },
    { pieces: [buildPieces(13, 900)], carryInGrams: 450, carryOutGrams: 0 },
  ]);
});

it('fills a batch with lighter pieces before carrying dough', () => {
  expect(divideBatches([buildPieces(25, 900), buildPieces(40, 90)], 2)).toMatchObject([
    { pieces: [buildPieces(12, 900), buildPieces(25, 90)], carryOutGrams: 0 },
    { pieces: [buildPieces(13, 900), buildPieces(15, 90)] },
  ]);
});

it('combines batches for a piece that is heavier than one batch', () => {
  expect(divideBatches([buildPieces(1, 2000)], 2)).toMatchObject([
    { pieces: [], carryOutGrams: 1000 },
    { pieces: [buildPieces(1, 2000)], carryInGrams: 1000 },
  ]);
});

describe('for any order', () => {
  const weights = fc.oneof(
    fc.integer({ min: 1, max: 3000 }),
    fc.integer({ min: 1, max: 100 }).map((ounces) => ounces * GRAMS_PER_OUNCE),
  );
  const orders = fc.array(
    fc.record({ pieceCount: fc.integer({ min: 1, max: 3000 }), pieceGrams: weights }),
    { minLength: 1 },
  );
  const batchCounts = fc.integer({ min: 1, max: MAX_BATCH_COUNT });

  function assertProperty(assertDivisions) {
    fc.assert(
      fc.property(orders, batchCounts, (lines, batchCount) => {
        assertDivisions(lines, divideBatches(lines, batchCount));
      }),
    );
  }

  it('assigns every piece exactly once', () => {
    assertProperty((lines, divisions) => {
      const assignedPieces = divisions.flatMap((division) => division.pieces);
      for (const { pieceGrams } of lines) {
        expect(countPieces(assignedPieces, pieceGrams)).toBe(countPieces(lines, pieceGrams));
      }
    });
  });

  it("accounts for each batch's weight to within 1 g", () => {
    assertProperty((lines, divisions) => {
      const expectedGrams = sumBy(lines, calculateOrderGrams) / divisions.length;
      for (const { pieces, carryInGrams, carryOutGrams } of divisions) {
        const grams = sumBy(pieces, calculateOrderGrams) + carryOutGrams - carryInGrams;
        expect(Math.abs(grams - expectedGrams)).toBeLessThanOrEqual(1);
      }
    });
  });

  it('never carries more than one piece', () => {
    assertProperty((lines, divisions) => {
      const maxPieceGrams = Math.max(...lines.map((line) => line.pieceGrams));
      const maxCarryGrams = Math.max(...divisions.map((division) => division.carryOutGrams));
      expect(maxCarryGrams).toBeLessThanOrEqual(Math.round(maxPieceGrams));
    });
  });
});
