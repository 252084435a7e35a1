// Baker's math. Percentages are relative to total flour, including the flour in starters and
// preferments, and are undefined when there is no flour.
import { sumBy } from './math';
import { hasOwnHydration, type Ingredient, type RecipeContent, type Stage } from './recipe';

export const DEFAULT_HYDRATION_PCT = 100;

export type FormulaIngredient = Omit<Ingredient, 'id' | 'name'>;
export type FormulaStage = Pick<Stage, 'id' | 'kind'>;

export interface FlourAndWater {
  flourGrams: number;
  waterGrams: number;
}

export interface Formula {
  /** Dough weight, without toppings and fillings. */
  totalGrams: number;
  totalFlourGrams: number;
  totalWaterGrams: number;
  hydrationPct: number | undefined;
  /** Hydration that also counts the water inside milk, eggs and similar ingredients. */
  effectiveHydrationPct: number | undefined;
  /** Final-mix water over final-mix flour, as many books print it. */
  addedFlourBasisWaterPct: number | undefined;
  prefermentedFlourPct: number | undefined;
  saltPct: number | undefined;
}

export function calculateBakersPct(grams: number, flourGrams: number): number | undefined {
  return flourGrams > 0 ? (grams * 100) / flourGrams : undefined;
}

export function getFlourAndWater({
  role,
  grams,
  hydrationPct = DEFAULT_HYDRATION_PCT,
}: FormulaIngredient): FlourAndWater {
  if (hasOwnHydration(role)) {
    const flourGrams = grams / (1 + hydrationPct / 100);
    return { flourGrams, waterGrams: grams - flourGrams };
  }
  return { flourGrams: role === 'flour' ? grams : 0, waterGrams: role === 'water' ? grams : 0 };
}

export function isWeighedInPreferment(
  ingredient: Pick<Ingredient, 'stageId'>,
  stages: readonly FormulaStage[],
): boolean {
  return stages.some((stage) => stage.kind === 'preferment' && stage.id === ingredient.stageId);
}

function sumFlourAndWater(rows: readonly FormulaIngredient[]): FlourAndWater {
  const parts = rows.map(getFlourAndWater);
  return {
    flourGrams: sumBy(parts, (part) => part.flourGrams),
    waterGrams: sumBy(parts, (part) => part.waterGrams),
  };
}

/** `stages` identifies the rows that build a preferment; it affects no total and not `hydrationPct`. */
export function calculateFormula(
  ingredients: readonly FormulaIngredient[],
  stages: readonly FormulaStage[] = [],
): Formula {
  const doughRows = ingredients.filter((row) => !row.isExcludedFromDough);
  const total = sumFlourAndWater(doughRows);
  const added = sumFlourAndWater(
    doughRows.filter((row) => !hasOwnHydration(row.role) && !isWeighedInPreferment(row, stages)),
  );
  const saltGrams = sumBy(doughRows, (row) => (row.role === 'salt' ? row.grams : 0));
  const containedWaterGrams = sumBy(doughRows, ({ role, grams, waterContentPct = 0 }) =>
    role === 'other' ? (grams * waterContentPct) / 100 : 0,
  );

  return {
    totalGrams: sumBy(doughRows, (row) => row.grams),
    totalFlourGrams: total.flourGrams,
    totalWaterGrams: total.waterGrams,
    hydrationPct: calculateBakersPct(total.waterGrams, total.flourGrams),
    effectiveHydrationPct: calculateBakersPct(
      total.waterGrams + containedWaterGrams,
      total.flourGrams,
    ),
    addedFlourBasisWaterPct: calculateBakersPct(added.waterGrams, added.flourGrams),
    prefermentedFlourPct: calculateBakersPct(total.flourGrams - added.flourGrams, total.flourGrams),
    saltPct: calculateBakersPct(saltGrams, total.flourGrams),
  };
}

export interface IngredientGroups {
  preferments: { stage: Stage; ingredients: Ingredient[] }[];
  finalMix: Ingredient[];
  /** Toppings and fillings. */
  excluded: Ingredient[];
}

export function groupIngredients({
  ingredients,
  stages,
}: Pick<RecipeContent, 'ingredients' | 'stages'>): IngredientGroups {
  const doughRows = ingredients.filter((row) => !row.isExcludedFromDough);
  return {
    preferments: stages
      .filter((stage) => stage.kind === 'preferment')
      .map((stage) => ({ stage, ingredients: doughRows.filter((row) => row.stageId === stage.id) }))
      .filter((group) => group.ingredients.length > 0),
    finalMix: doughRows.filter((row) => !isWeighedInPreferment(row, stages)),
    excluded: ingredients.filter((row) => row.isExcludedFromDough),
  };
}
