// Turns a sheet's order lines into doughs, each mixed in equal batches.
import { calculateFormula } from '../formula';
import { removeFloatError, sumBy } from '../math';
import type { Recipe } from '../recipe';
import { calculateOrderGrams, isScaleFactorAllowed, scaleRecipe } from '../scaling';
import { MAX_BATCH_COUNT, type OrderLine, type ProductionSheet } from './productionSheet';

interface OrderGroup {
  recipeId: string;
  name: string;
  lines: OrderLine[];
}

export interface Dough extends OrderGroup {
  error?: undefined;
  sheetId: string;
  /** Includes the loss, as does `batchGrams`. Neither is rounded. */
  totalGrams: number;
  batchGrams: number;
  batchCount: number;
  /** Scales the saved recipe to `batchRecipe`. */
  scaleFactor: number;
  batchRecipe: Recipe;
}

export interface InvalidDough extends OrderGroup {
  error: 'recipeDeleted' | 'noIngredients' | 'tooManyBatches' | 'batchTooHeavy';
}

export interface Production {
  /** One entry for each recipe, in the order of its first line. */
  orderGroups: (Dough | InvalidDough)[];
  /** The groups without an error. Only these count in the totals. */
  doughs: Dough[];
  totalGrams: number;
  pieceCount: number;
  batchCount: number;
}

function groupLinesByRecipe(lines: readonly OrderLine[]): OrderGroup[] {
  const groups = new Map<string, OrderGroup>();
  for (const line of lines) {
    const { recipeId, recipeName } = line;
    const earlierLines = groups.get(recipeId)?.lines ?? [];
    groups.set(recipeId, { recipeId, name: recipeName, lines: [...earlierLines, line] });
  }
  return [...groups.values()];
}

function calculateDough(
  { id: sheetId, lossPct, mixerCapacityGrams }: ProductionSheet,
  recipe: Recipe,
  lines: OrderLine[],
): Dough | InvalidDough {
  const group = { recipeId: recipe.id, name: recipe.name, lines };
  const recipeGrams = calculateFormula(recipe.ingredients).totalGrams;
  if (recipeGrams === 0) return { ...group, error: 'noIngredients' };

  const totalGrams = sumBy(lines, (line) => calculateOrderGrams({ ...line, lossPct }));
  const batchCount =
    mixerCapacityGrams === undefined
      ? 1
      : Math.ceil(removeFloatError(totalGrams / mixerCapacityGrams));
  if (batchCount > MAX_BATCH_COUNT) return { ...group, error: 'tooManyBatches' };

  const batchGrams = totalGrams / batchCount;
  const scaleFactor = batchGrams / recipeGrams;
  if (!isScaleFactorAllowed(recipe.ingredients, scaleFactor)) {
    return { ...group, error: 'batchTooHeavy' };
  }

  return {
    ...group,
    sheetId,
    totalGrams,
    batchGrams,
    batchCount,
    scaleFactor,
    batchRecipe: scaleRecipe(recipe, scaleFactor),
  };
}

/** A line whose recipe is not in `recipes` is reported as `recipeDeleted`. */
export function calculateProduction(
  sheet: ProductionSheet,
  recipes: readonly Recipe[],
): Production {
  const orderGroups = groupLinesByRecipe(sheet.lines).map((group): Dough | InvalidDough => {
    const recipe = recipes.find(({ id }) => id === group.recipeId);
    return recipe
      ? calculateDough(sheet, recipe, group.lines)
      : { ...group, error: 'recipeDeleted' };
  });
  const doughs = orderGroups.filter((group) => group.error === undefined);
  const validLines = doughs.flatMap((dough) => dough.lines);

  return {
    orderGroups,
    doughs,
    totalGrams: sumBy(doughs, (dough) => dough.totalGrams),
    pieceCount: sumBy(validLines, (line) => line.pieceCount),
    batchCount: sumBy(doughs, (dough) => dough.batchCount),
  };
}
