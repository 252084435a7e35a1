// Reads the editor's ingredient rows as far as they are readable, for the live preview and for saving.
import type { Formatter } from '@/i18n/formatter';
import { createNumberInput, readNumberInput } from '@/i18n/numberInput';
import { calculateBakersPct, calculateFormula, type FormulaStage } from '@/lib/formula';
import {
  BAKERS_PCT_RANGE,
  DOUGH_GRAMS_RANGE,
  HYDRATION_PCT_RANGE,
  INGREDIENT_GRAMS_RANGE,
  WATER_CONTENT_PCT_RANGE,
} from '@/lib/limits';
import { calculateGramsFromPercents, findMainFlourIndex } from '@/lib/percentEntry';
import { hasOwnHydration, type Ingredient } from '@/lib/recipe';
import { findStageIdForRole, getStageTemplate } from '@/lib/stageTemplates';

import type { EntryMode, IngredientValues, RecipeValues } from './formValues';

export interface IngredientRows {
  /** One for each row of the form. An unreadable amount counts as 0 g. */
  ingredients: Ingredient[];
  /** In percent entry, the row that takes the remaining flour; otherwise -1. */
  remainderIndex: number;
}

function resolveStageId(
  { stages, templateCategory }: RecipeValues,
  row: IngredientValues,
): string | undefined {
  const templateStageId =
    templateCategory && findStageIdForRole(getStageTemplate(templateCategory), row.role);
  return stages.find((stage) => stage.rowId === (row.stageId || templateStageId))?.rowId;
}

function readRow(formatter: Formatter, values: RecipeValues, row: IngredientValues): Ingredient {
  return {
    id: row.rowId,
    name: row.name.trim(),
    role: row.role,
    grams: readNumberInput(formatter, row.weight, INGREDIENT_GRAMS_RANGE) ?? 0,
    hydrationPct: hasOwnHydration(row.role)
      ? readNumberInput(formatter, row.hydration, HYDRATION_PCT_RANGE)
      : undefined,
    waterContentPct:
      row.role === 'other'
        ? readNumberInput(formatter, row.waterContent, WATER_CONTENT_PCT_RANGE)
        : undefined,
    isExcludedFromDough: row.isExcludedFromDough || undefined,
    stageId: resolveStageId(values, row),
  };
}

export function readIngredientRows(formatter: Formatter, values: RecipeValues): IngredientRows {
  if (values.entryMode === 'weight') {
    return {
      ingredients: values.ingredients.map((row) => readRow(formatter, values, row)),
      remainderIndex: -1,
    };
  }
  const stages: FormulaStage[] = values.stages.map(({ rowId, kind }) => ({ id: rowId, kind }));
  const totalFlourGrams = readNumberInput(formatter, values.totalFlour, DOUGH_GRAMS_RANGE) ?? 0;
  const percentRows = values.ingredients.map((row) => ({
    ...readRow(formatter, values, row),
    bakersPct: readNumberInput(formatter, row.percent, BAKERS_PCT_RANGE) ?? 0,
  }));
  return {
    ingredients: calculateGramsFromPercents(percentRows, totalFlourGrams, stages).map(
      ({ bakersPct, ...ingredient }) => ingredient,
    ),
    remainderIndex: findMainFlourIndex(percentRows, stages),
  };
}

/** Fills the amounts of `entryMode` from the current ones. An amount that cannot be converted is left as it was. */
export function convertEntryMode(
  formatter: Formatter,
  values: RecipeValues,
  entryMode: EntryMode,
): Pick<RecipeValues, 'totalFlour' | 'ingredients'> {
  const { ingredients } = readIngredientRows(formatter, values);
  const { totalFlourGrams } = calculateFormula(ingredients);
  return {
    totalFlour:
      totalFlourGrams > 0
        ? createNumberInput(formatter, totalFlourGrams, 'weight')
        : values.totalFlour,
    ingredients: values.ingredients.map((row, index) => {
      const grams = ingredients[index]?.grams ?? 0;
      const amount =
        entryMode === 'weight' ? grams : (calculateBakersPct(grams, totalFlourGrams) ?? 0);
      return amount > 0
        ? { ...row, [entryMode]: createNumberInput(formatter, amount, entryMode) }
        : row;
    }),
  };
}
