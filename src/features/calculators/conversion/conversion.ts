// What the converter's modes have in common.
import { t } from '@/i18n/i18n';
import type { ConversionInputs } from '@/lib/calculators/conversion';
import { getCatalogProperties } from '@/lib/calculators/formulaRows';
import { appendIngredient, type Dough } from '@/lib/calculators/ingredientEdits';

import type { Calculation, Figure, RecipeUpdate, SaveOptions } from '../shared/calculation';

/** `equivalents` is the same amount in the units that neither the input nor the answer has. */
export type Conversion = Calculation & { equivalents?: Figure[] };

export interface ModeFieldsProps<Mode extends ConversionInputs['mode']> {
  inputs: ConversionInputs[Mode];
  onChange: (changes: Partial<ConversionInputs[Mode]>) => void;
}

export function buildNoteOptions(source: string, target: string): SaveOptions {
  return {
    summary: t('calculators.conversion.saveNote'),
    note: { text: t('calculators.conversion.equation', { source, target }) },
  };
}

export function addCatalogIngredient(recipe: Dough, name: string, grams: number): RecipeUpdate {
  return {
    ingredients: appendIngredient(recipe.ingredients, {
      name,
      grams,
      ...getCatalogProperties(name),
    }),
  };
}
