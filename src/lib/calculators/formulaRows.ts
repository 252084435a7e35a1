// The rows of the baker's percentage calculator: from a recipe, while edited, and back.
import { DEFAULT_HYDRATION_PCT } from '../formula';
import { findCatalogEntry } from '../ingredientCatalog';
import { hasOwnHydration, type Ingredient, type IngredientRole } from '../recipe';
import type { BakersPercentInputs, FormulaRow } from './bakersPercent';
import { type Dough, isNegligible } from './ingredientEdits';

type CatalogProperties = Pick<Ingredient, 'role' | 'hydrationPct' | 'waterContentPct'>;

export function getCatalogProperties(name: string): CatalogProperties {
  const entry = findCatalogEntry(name);
  return {
    role: entry?.role ?? 'other',
    hydrationPct: entry?.hydrationPct,
    waterContentPct: entry?.waterContentPct,
  };
}

export function setRowRole(row: FormulaRow, role: IngredientRole): FormulaRow {
  return {
    ...row,
    role,
    hydrationPct: hasOwnHydration(role) ? (row.hydrationPct ?? DEFAULT_HYDRATION_PCT) : undefined,
    waterContentPct: role === 'other' ? row.waterContentPct : undefined,
  };
}

/** The role follows the name, unless the row already differs from its catalog entry. */
export function renameRow(row: FormulaRow, name: string): FormulaRow {
  const { role, hydrationPct, waterContentPct } = getCatalogProperties(row.name);
  const hasCatalogProperties =
    row.role === role &&
    row.hydrationPct === hydrationPct &&
    row.waterContentPct === waterContentPct;
  return hasCatalogProperties ? { ...row, ...getCatalogProperties(name), name } : { ...row, name };
}

/** Toppings and fillings stay out of the calculator. */
export function createBakersPercentInputs({ ingredients, stages }: Dough): BakersPercentInputs {
  const rows = ingredients
    .filter((row) => !row.isExcludedFromDough)
    .map(({ grams, ...row }) => setRowRole({ ...row, amount: grams }, row.role));
  return {
    entryMode: 'weight',
    batchBasis: 'flour',
    isAddedFlourBasis: false,
    rows,
    stages: stages.map(({ id, kind }) => ({ id, kind })),
    knownRowIds: rows.map((row) => row.id),
  };
}

/**
 * Applies the calculator's rows to a recipe that may have been edited since it was loaded. The
 * recipe keeps its order, its stage assignments and every row that is not in `knownRowIds`.
 */
export function mergeCalculatedRows(
  recipeRows: readonly Ingredient[],
  calculatedRows: readonly Ingredient[],
  knownRowIds: readonly string[],
): Ingredient[] {
  const retainedRows = recipeRows.flatMap((row) => {
    const calculatedRow = calculatedRows.find(({ id }) => id === row.id);
    if (!calculatedRow) return knownRowIds.includes(row.id) ? [] : row;
    return { ...calculatedRow, stageId: row.stageId, isExcludedFromDough: row.isExcludedFromDough };
  });
  const addedRows = calculatedRows
    .filter((row) => !recipeRows.some(({ id }) => id === row.id))
    .map(({ stageId, ...row }) => row);
  return [...retainedRows, ...addedRows].filter((row) => !isNegligible(row.grams));
}

export const DEFAULT_BAKERS_PERCENT_INPUTS = createBakersPercentInputs({
  ingredients: [
    { id: 'flour', name: 'Bread flour', role: 'flour', grams: 900 },
    { id: 'water', name: 'Water', role: 'water', grams: 600 },
    { id: 'starter', name: 'Starter', role: 'starter', grams: 200 },
    { id: 'salt', name: 'Salt', role: 'salt', grams: 20 },
  ],
  stages: [],
});
