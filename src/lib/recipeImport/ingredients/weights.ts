// Converts a line's amounts to grams, from the most reliable one.
import type { CatalogEntry } from '../../ingredientCatalog';
import { removeFloatError } from '../../math';
import { roundGrams } from '../../scaling';
import type { ReviewReason } from '../importedRecipe';
import { isMetric, type Measurement } from '../text/measurements';
import type { LineAmounts } from './amounts';

/** The flour weight that a percentage refers to, unless the recipe states one. */
export const DEFAULT_FLOUR_GRAMS = 1000;

const MILLILITRES_PER_CUP = 236.6;
/** Between flour and water, for an ingredient whose density the catalog lacks. */
const DEFAULT_GRAMS_PER_CUP = 170;
/** Authors round when they give two units, as in "500 g (1 lb)". */
const EQUIVALENCE_TOLERANCE = 0.25;
/** From the most reliable source of a weight to the least. A stated weight has no reason. */
const REASON_ORDER: (ReviewReason | undefined)[] = [
  undefined,
  'volume',
  'count',
  'missingUnit',
  'percent',
];

interface Weight {
  grams: number;
  reason?: ReviewReason;
}

function convertVolume(millilitres: number, amount: Measurement, entry?: CatalogEntry): Weight {
  const { role, gramsPerCup, waterContentPct = 0 } = entry ?? {};
  if (isMetric(amount) && role === 'water') return { grams: millilitres };
  const isLikeWater = isMetric(amount) && (gramsPerCup === undefined || waterContentPct > 50);
  const density = isLikeWater ? 1 : (gramsPerCup ?? DEFAULT_GRAMS_PER_CUP) / MILLILITRES_PER_CUP;
  return { grams: roundGrams(millilitres * density), reason: 'volume' };
}

function convertCount(
  count: number,
  { dimension }: Measurement,
  entry: CatalogEntry,
): Weight | undefined {
  const gramsEach = dimension === 'packet' ? entry.gramsPerPacket : entry.gramsPerPiece;
  if (gramsEach !== undefined) return { grams: count * gramsEach, reason: 'count' };
  const isUncountable = entry.role !== 'other' || entry.gramsPerCup !== undefined;
  return dimension === 'unitless' && isUncountable
    ? { grams: count, reason: 'missingUnit' }
    : undefined;
}

function convertValue(
  value: number,
  amount: Measurement,
  entry?: CatalogEntry,
): Weight | undefined {
  switch (amount.dimension) {
    case 'mass':
      return { grams: value };
    case 'volume':
      return convertVolume(value, amount, entry);
    case 'percent':
      return entry && { grams: (value * DEFAULT_FLOUR_GRAMS) / 100, reason: 'percent' };
    default:
      return entry && convertCount(value, amount, entry);
  }
}

function convertAmount(amount: Measurement, entry?: CatalogEntry): (Weight & Measurement)[] {
  const weight = convertValue((amount.min + amount.max) / 2, amount, entry);
  return weight ? [{ ...amount, ...weight, grams: removeFloatError(weight.grams) }] : [];
}

/** Cups and counts are too rough to contradict a stated weight. */
function contradictsWeight(other: Weight & Measurement, statedGrams: number): boolean {
  if (other.reason && !isMetric(other)) return false;
  const tolerance = isMetric(other) && other.dimension === 'mass' ? 0 : EQUIVALENCE_TOLERANCE;
  return Math.abs(other.grams - statedGrams) > statedGrams * tolerance;
}

/** Returns undefined when no amount can be converted, as in "2 onions". */
export function calculateWeight(
  { equivalents, hasOtherAmount, addition }: LineAmounts,
  entry: CatalogEntry | undefined,
): Weight | undefined {
  const [best, ...others] = equivalents
    .flatMap((amount) => convertAmount(amount, entry))
    .sort(
      (first, second) =>
        REASON_ORDER.indexOf(first.reason) - REASON_ORDER.indexOf(second.reason) ||
        Number(isMetric(second)) - Number(isMetric(first)),
    );
  if (!best) return undefined;
  if (best.reason || best.min !== best.max) {
    return { grams: best.grams, reason: best.reason ?? 'range' };
  }

  // Further water goes into the dough, whereas further flour is for dusting.
  if (addition && isMetric(addition) && entry?.role === 'water') {
    return { grams: best.grams + addition.min, reason: 'multipleAmounts' };
  }

  const hasConflict = others.some((other) => contradictsWeight(other, best.grams));
  // In "2 sachets (7 g)" the weight may be that of one sachet or of both.
  const hasMultiplePieces = equivalents.some(
    ({ dimension, max }) => ['unitless', 'packet', 'other'].includes(dimension) && max > 1,
  );
  const isAmbiguous = hasOtherAmount || hasConflict || hasMultiplePieces;
  return { grams: best.grams, reason: isAmbiguous ? 'multipleAmounts' : undefined };
}
