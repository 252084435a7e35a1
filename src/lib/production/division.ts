// Assigns the ordered pieces to equal batches. The loss is not assigned: each batch keeps its share.
import { sumBy } from '../math';
import { calculateOrderGrams } from '../scaling';
import type { Pieces } from './productionSheet';

/** Absorbs floating-point error when a piece fits exactly. */
const FIT_TOLERANCE_GRAMS = 0.001;

export interface BatchDivision {
  /** Heaviest first. Empty when one piece needs more than one batch. */
  pieces: Pieces[];
  /** Dough that the previous batch left over, in whole grams. */
  carryInGrams: number;
  /** Dough that is too little for another piece and joins the next batch, in whole grams. */
  carryOutGrams: number;
}

/** Returns one entry for each piece weight, heaviest first, without those whose counts sum to 0. */
function sumPiecesByWeight(entries: readonly Pieces[]): Pieces[] {
  const counts = new Map<number, number>();
  for (const { pieceGrams, pieceCount } of entries) {
    counts.set(pieceGrams, (counts.get(pieceGrams) ?? 0) + pieceCount);
  }
  return [...counts]
    .map(([pieceGrams, pieceCount]) => ({ pieceCount, pieceGrams }))
    .filter(({ pieceCount }) => pieceCount > 0)
    .sort((first, second) => second.pieceGrams - first.pieceGrams);
}

function subtractPieces(remaining: readonly Pieces[], selected: readonly Pieces[]): Pieces[] {
  const negated = selected.map((entry) => ({ ...entry, pieceCount: -entry.pieceCount }));
  return sumPiecesByWeight([...remaining, ...negated]);
}

/** Selects an equal share of each weight, rounded down, then the heaviest pieces that still fit. */
function selectBatchPieces(
  remaining: readonly Pieces[],
  remainingBatchCount: number,
  availableGrams: number,
): Pieces[] {
  function getShareCount({ pieceCount }: Pieces): number {
    return Math.floor(pieceCount / remainingBatchCount);
  }

  const shareGrams = sumBy(remaining, (entry) => getShareCount(entry) * entry.pieceGrams);
  let surplusGrams = availableGrams - shareGrams + FIT_TOLERANCE_GRAMS;
  const selected: Pieces[] = [];
  for (const entry of remaining) {
    const shareCount = getShareCount(entry);
    const extraCount = Math.min(
      entry.pieceCount - shareCount,
      Math.floor(surplusGrams / entry.pieceGrams),
    );
    surplusGrams -= extraCount * entry.pieceGrams;
    selected.push({ ...entry, pieceCount: shareCount + extraCount });
  }
  return selected.filter(({ pieceCount }) => pieceCount > 0);
}

export function divideBatches(lines: readonly Pieces[], batchCount: number): BatchDivision[] {
  const netBatchGrams = sumBy(lines, calculateOrderGrams) / batchCount;
  const divisions: BatchDivision[] = [];
  let remaining = sumPiecesByWeight(lines);
  let carryInGrams = 0;

  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const availableGrams = carryInGrams + netBatchGrams;
    const pieces = selectBatchPieces(remaining, batchCount - batchIndex, availableGrams);
    const carryOutGrams = Math.max(0, availableGrams - sumBy(pieces, calculateOrderGrams));
    divisions.push({
      pieces,
      carryInGrams: Math.round(carryInGrams),
      carryOutGrams: Math.round(carryOutGrams),
    });
    remaining = subtractPieces(remaining, pieces);
    carryInGrams = carryOutGrams;
  }
  return divisions;
}
