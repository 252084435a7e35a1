import { createNameSchema } from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import {
  formatRangeError,
  isInputBlank,
  type NumberInput,
  readNumberInput,
} from '@/i18n/numberInput';
import {
  BAKERS_PCT_RANGE,
  DOUGH_GRAMS_RANGE,
  HYDRATION_PCT_RANGE,
  INGREDIENT_GRAMS_RANGE,
  isInRange,
  type NumberRange,
  WATER_CONTENT_PCT_RANGE,
} from '@/lib/limits';
import { hasOwnHydration, type Ingredient } from '@/lib/recipe';

import type { IngredientValues, RecipeValues } from './formValues';
import { type IngredientRows, readIngredientRows } from './ingredientRows';

interface FieldIssue {
  path: (string | number)[];
  /** Undefined when the field is valid. */
  message: string | undefined;
}

function checkRange(
  formatter: Formatter,
  input: NumberInput,
  range: NumberRange,
): string | undefined {
  return readNumberInput(formatter, input, range) === undefined
    ? formatRangeError(formatter, range)
    : undefined;
}

function checkOptionalRange(
  formatter: Formatter,
  input: NumberInput,
  range: NumberRange,
): string | undefined {
  return isInputBlank(input) ? undefined : checkRange(formatter, input, range);
}

function checkPercent(
  formatter: Formatter,
  row: IngredientValues,
  index: number,
  { ingredients, remainderIndex }: IngredientRows,
): string | undefined {
  const isWeightValid = isInRange(ingredients[index]?.grams ?? 0, INGREDIENT_GRAMS_RANGE);
  if (index === remainderIndex) return isWeightValid ? undefined : t('editor.errors.noFlourLeft');
  return (
    checkRange(formatter, row.percent, BAKERS_PCT_RANGE) ??
    (isWeightValid ? undefined : t('editor.errors.unweighable'))
  );
}

function isRowBlank({ entryMode }: RecipeValues, row: IngredientValues): boolean {
  return row.name.trim() === '' && isInputBlank(row[entryMode]);
}

/** Returns the ingredients to save, without blank rows, and an issue for each invalid field. */
export function validateIngredients(
  formatter: Formatter,
  values: RecipeValues,
): { ingredients: Ingredient[]; issues: FieldIssue[] } {
  const rows = readIngredientRows(formatter, values);
  const isPercentEntry = values.entryMode === 'percent';
  const totalFlourError =
    rows.remainderIndex === -1
      ? t('recipes.formula.noFlour')
      : checkRange(formatter, values.totalFlour, DOUGH_GRAMS_RANGE);

  const issues = values.ingredients.flatMap((row, index): FieldIssue[] => {
    if (isRowBlank(values, row) && index !== rows.remainderIndex) return [];
    const messages = {
      name: createNameSchema(t('editor.errors.ingredientName')).safeParse(row.name).error?.issues[0]
        ?.message,
      weight: isPercentEntry
        ? undefined
        : checkRange(formatter, row.weight, INGREDIENT_GRAMS_RANGE),
      percent:
        isPercentEntry && !totalFlourError ? checkPercent(formatter, row, index, rows) : undefined,
      hydration: hasOwnHydration(row.role)
        ? checkOptionalRange(formatter, row.hydration, HYDRATION_PCT_RANGE)
        : undefined,
      waterContent:
        row.role === 'other'
          ? checkOptionalRange(formatter, row.waterContent, WATER_CONTENT_PCT_RANGE)
          : undefined,
    };
    return Object.entries(messages).map(([field, message]) => ({
      path: ['ingredients', index, field],
      message,
    }));
  });
  if (isPercentEntry) issues.push({ path: ['totalFlour'], message: totalFlourError });
  if (values.ingredients.every((row) => isRowBlank(values, row))) {
    issues.push({ path: ['entryMode'], message: t('editor.errors.noIngredients') });
  }

  return {
    ingredients: rows.ingredients.filter((ingredient) => ingredient.name !== ''),
    issues: issues.filter((issue) => issue.message !== undefined),
  };
}
