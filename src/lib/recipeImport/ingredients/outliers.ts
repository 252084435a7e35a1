// The last check against a misread number: proportions that no dough has.
import { calculateFormula } from '../../formula';
import { hasOwnHydration, type IngredientRole } from '../../recipe';
import { markForReview, type ParsedRow } from './ingredientRow';

const MAX_SALT_PCT = 4;
const MIN_HYDRATION_PCT = 42;
const MAX_HYDRATION_PCT = 115;
/** More flour than this outside the dough suggests a misread heading. */
const MAX_EXCLUDED_FLOUR_SHARE = 0.25;
/** Read as 1,125 g, which is far likelier for flour or water than for salt or yeast. */
const AMBIGUOUS_GRAMS = /\b[1-9][.,]\d{3} ?g/i;

export function markOutliers(rows: readonly ParsedRow[]): ParsedRow[] {
  const { totalFlourGrams, saltPct = 0, effectiveHydrationPct = 0 } = calculateFormula(rows);
  const isHydrationUnusual =
    effectiveHydrationPct > 0 &&
    (effectiveHydrationPct < MIN_HYDRATION_PCT || effectiveHydrationPct > MAX_HYDRATION_PCT);
  const unusualRoles: Partial<Record<IngredientRole, boolean>> = {
    flour: isHydrationUnusual,
    water: isHydrationUnusual || (totalFlourGrams === 0 && rows.length > 1),
    salt: saltPct > MAX_SALT_PCT,
  };

  function isOutlier({ role, grams, isExcludedFromDough, sourceText }: ParsedRow): boolean {
    if (isExcludedFromDough) {
      return role === 'flour' && grams > totalFlourGrams * MAX_EXCLUDED_FLOUR_SHARE;
    }
    if (unusualRoles[role]) return true;
    const isMinorRole = role === 'other' || role === 'salt';
    return (
      isMinorRole &&
      (AMBIGUOUS_GRAMS.test(sourceText) || (totalFlourGrams > 0 && grams > totalFlourGrams))
    );
  }

  // The first of a table's columns may be the total, which includes the preferment.
  const hasFlourColumns = rows.some(
    (row) =>
      row.role === 'flour' && row.reason === 'multipleAmounts' && row.sourceText.includes('|'),
  );
  return rows.map((row) => {
    if (hasFlourColumns && hasOwnHydration(row.role)) return markForReview(row, 'possibleRepeat');
    return isOutlier(row) ? markForReview(row, 'outlier') : row;
  });
}
