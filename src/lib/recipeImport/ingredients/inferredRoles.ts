// Infers what a row is from the other rows of the recipe. Every inference is marked for review.
import { calculateFormula } from '../../formula';
import { markForReview, type ParsedRow } from './ingredientRow';

/** With more water than flour, the heaviest unknown row is a flour: "500 g Caputo Nuvola". */
export function inferFlourRole(rows: readonly ParsedRow[]): readonly ParsedRow[] {
  const { totalFlourGrams, totalWaterGrams } = calculateFormula(rows);
  const missingGrams = totalWaterGrams - totalFlourGrams;
  if (missingGrams <= 0) return rows;
  const [heaviestRow] = rows
    .filter((row) => !row.entry && !row.isExcludedFromDough && row.grams >= missingGrams)
    .sort((first, second) => second.grams - first.grams);
  return rows.map((row) => (row === heaviestRow ? { ...row, role: 'flour', reason: 'role' } : row));
}

/** Coarse salt is a topping only when the dough has another salt. */
export function inferToppings(rows: readonly ParsedRow[]): ParsedRow[] {
  const hasFineSalt = rows.some(
    (row) => row.role === 'salt' && !row.isExcludedFromDough && !row.entry?.isUsuallyTopping,
  );
  return rows.map((row) => {
    const isTopping = row.entry?.isUsuallyTopping && (row.role !== 'salt' || hasFineSalt);
    return isTopping && !row.isExcludedFromDough
      ? markForReview({ ...row, isExcludedFromDough: true }, 'doughMembership')
      : row;
  });
}
