import { z } from 'zod';

import {
  createNameSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from '@/i18n/fieldSchemas';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { KITCHEN_TEMP_C_RANGE, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/lib/limits';
import { CATEGORIES, type RecipeContent } from '@/lib/recipe';

import type { RecipeValues } from './formValues';
import { validateIngredients } from './ingredientValidation';
import { createStageSchema } from './stageSchema';

export function createRecipeSchema(formatter: Formatter): z.ZodType<RecipeContent, RecipeValues> {
  // An ingredient's weight can depend on every other row, so the rows are validated together.
  const ingredientsSchema = z.custom<RecipeValues>().transform((values, context) => {
    const { ingredients, issues } = validateIngredients(formatter, values);
    issues.forEach((issue) => context.addIssue({ code: 'custom', ...issue }));
    return { ingredients };
  });

  return z
    .object({
      name: createNameSchema(t('editor.errors.recipeName')),
      category: z.enum(CATEGORIES),
      yieldNote: createOptionalTextSchema(MAX_NAME_LENGTH),
      doughTempC: createOptionalNumberSchema(formatter, KITCHEN_TEMP_C_RANGE),
      equipment: createOptionalTextSchema(MAX_TEXT_LENGTH),
      sourcePackId: createOptionalTextSchema(MAX_NAME_LENGTH),
      stages: z.array(createStageSchema(formatter)),
    })
    .and(ingredientsSchema);
}
