// Turns baker's percentages of a total flour weight into grams.
import {
  calculateFormula,
  type FormulaIngredient,
  type FormulaStage,
  isWeighedInPreferment,
} from './formula';
import { removeFloatError } from './math';

export type PercentRow = Omit<FormulaIngredient, 'grams'> & { bakersPct: number };

/** Returns the first flour of the final mix, else the first flour of the dough, else -1. */
export function findMainFlourIndex(
  rows: readonly Omit<FormulaIngredient, 'grams'>[],
  stages: readonly FormulaStage[],
): number {
  const flours = rows.filter((row) => row.role === 'flour' && !row.isExcludedFromDough);
  const mainFlour = flours.find((row) => !isWeighedInPreferment(row, stages)) ?? flours[0];
  return rows.findIndex((row) => row === mainFlour);
}

/**
 * Adds `grams` to each row. The main flour ignores its own percentage and takes the flour that the
 * other rows leave, which is zero or negative when they hold 100% or more.
 */
export function calculateGramsFromPercents<Row extends PercentRow>(
  rows: readonly Row[],
  totalFlourGrams: number,
  stages: readonly FormulaStage[] = [],
): (Row & { grams: number })[] {
  const mainFlourIndex = findMainFlourIndex(rows, stages);
  const weighedRows = rows.map((row) => ({
    ...row,
    grams: removeFloatError((row.bakersPct * totalFlourGrams) / 100),
  }));
  const otherRows = weighedRows.filter((_, index) => index !== mainFlourIndex);
  const remainderGrams = totalFlourGrams - calculateFormula(otherRows).totalFlourGrams;
  return weighedRows.map((row, index) =>
    index === mainFlourIndex ? { ...row, grams: removeFloatError(remainderGrams) } : row,
  );
}
