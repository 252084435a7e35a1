// Converts a formula between weights and percentages, of the total flour or of the added flour.
import {
  calculateBakersPct,
  calculateFormula,
  type FormulaStage,
  isWeighedInPreferment,
} from '../formula';
import { sumBy } from '../math';
import { calculateGramsFromPercents, findMainFlourIndex } from '../percentEntry';
import { hasOwnHydration, type Ingredient } from '../recipe';
import { isNegligible } from './ingredientEdits';

export interface FormulaRow extends Omit<Ingredient, 'grams'> {
  /** Grams or a percentage, according to `entryMode`. */
  amount?: number;
}

export interface BakersPercentInputs {
  entryMode: 'weight' | 'percent';
  /** What `batchGrams` is the weight of. Both apply in percent entry only. */
  batchBasis: 'flour' | 'dough';
  batchGrams?: number;
  /** 100% leaves out the flour in starters and preferments, as in many books. */
  isAddedFlourBasis: boolean;
  rows: FormulaRow[];
  /** The loaded recipe's stages, as they were when it was loaded. */
  stages: FormulaStage[];
  /** Every row that was loaded or added here, including those removed since. */
  knownRowIds: string[];
}

type BakersPercentResult =
  | { error: 'incomplete' | 'noFlour' | 'noFlourLeft' }
  /** `flourGrams` is the weight that counts as 100%. */
  | { error?: undefined; ingredients: Ingredient[]; flourGrams: number };

type CompleteRow = FormulaRow & { amount: number };

/** Marks the rows whose flour is not part of 100%, which the shared formulas then leave out. */
function applyFlourBasis<Row extends FormulaRow>(rows: Row[], inputs: BakersPercentInputs): Row[] {
  if (!inputs.isAddedFlourBasis) return rows;
  return rows.map((row) => ({
    ...row,
    isExcludedFromDough: hasOwnHydration(row.role) || isWeighedInPreferment(row, inputs.stages),
  }));
}

/** In percent entry, returns the flour whose percentage is whatever the other flours leave. */
export function findRemainderRow(inputs: BakersPercentInputs): FormulaRow | undefined {
  if (inputs.entryMode === 'weight') return undefined;
  return inputs.rows[findMainFlourIndex(applyFlourBasis(inputs.rows, inputs), inputs.stages)];
}

function isRowComplete(row: FormulaRow): row is CompleteRow {
  return row.amount !== undefined && (!hasOwnHydration(row.role) || row.hydrationPct !== undefined);
}

function calculateFromWeights(rows: CompleteRow[]): BakersPercentResult {
  const ingredients = rows.map(({ amount, ...row }) => ({ ...row, grams: amount }));
  const flourGrams = calculateFormula(ingredients).totalFlourGrams;
  return flourGrams > 0 ? { ingredients, flourGrams } : { error: 'noFlour' };
}

function calculateFromPercents(
  rows: CompleteRow[],
  inputs: BakersPercentInputs,
): BakersPercentResult {
  const { batchBasis, batchGrams, stages } = inputs;
  if (!findRemainderRow(inputs)) return { error: 'noFlour' };
  if (batchGrams === undefined) return { error: 'incomplete' };

  const percentRows = rows.map(({ amount, ...row }) => ({ ...row, bakersPct: amount }));
  const totalPct = sumBy(calculateGramsFromPercents(percentRows, 100, stages), (row) => row.grams);
  const flourGrams = batchBasis === 'flour' ? batchGrams : (batchGrams * 100) / totalPct;
  const ingredients = calculateGramsFromPercents(percentRows, flourGrams, stages).map(
    ({ bakersPct, ...row }) => row,
  );
  const hasNegativeRemainder = ingredients.some(({ grams }) => grams < 0 && !isNegligible(grams));
  return hasNegativeRemainder ? { error: 'noFlourLeft' } : { ingredients, flourGrams };
}

/** Ignores the rows that have neither a name nor an amount. */
export function calculateBakersPercent(inputs: BakersPercentInputs): BakersPercentResult {
  const remainderRow = findRemainderRow(inputs);
  const rows = inputs.rows
    .map((row) => (row === remainderRow ? { ...row, amount: 0 } : row))
    .filter((row) => row.name.trim() !== '' || row.amount !== undefined);
  if (!rows.every(isRowComplete)) return { error: 'incomplete' };

  const basisRows = applyFlourBasis(rows, inputs);
  const result =
    inputs.entryMode === 'weight'
      ? calculateFromWeights(basisRows)
      : calculateFromPercents(basisRows, inputs);
  if (result.error) return result;
  return {
    ...result,
    ingredients: result.ingredients.map(({ isExcludedFromDough, ...row }) => row),
  };
}

/** Converts the amounts that are filled in. Returns undefined when they give no formula. */
export function switchEntryMode(
  inputs: BakersPercentInputs,
  entryMode: BakersPercentInputs['entryMode'],
): BakersPercentInputs | undefined {
  const remainderRow = findRemainderRow(inputs);
  const result = calculateBakersPercent({
    ...inputs,
    rows: inputs.rows.filter((row) => row.amount !== undefined || row === remainderRow),
  });
  if (result.error) return undefined;

  const { ingredients, flourGrams } = result;
  const amountsById = new Map(
    ingredients.map(({ id, grams }) => [
      id,
      entryMode === 'weight' ? grams : calculateBakersPct(grams, flourGrams),
    ]),
  );
  return {
    ...inputs,
    entryMode,
    batchGrams:
      inputs.batchBasis === 'flour' ? flourGrams : calculateFormula(ingredients).totalGrams,
    rows: inputs.rows.map((row) => ({ ...row, amount: amountsById.get(row.id) })),
  };
}
