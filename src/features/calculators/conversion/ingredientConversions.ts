import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { calculateEquivalentYeastGrams, type ConversionInputs } from '@/lib/calculators/conversion';
import type { Dough } from '@/lib/calculators/ingredientEdits';
import { calculateBakersPct, calculateFormula } from '@/lib/formula';
import { roundGrams } from '@/lib/scaling';

import {
  createFigure,
  INCOMPLETE_CALCULATION,
  NO_FLOUR_CALCULATION,
  type RecipeUpdate,
} from '../shared/calculation';
import { addCatalogIngredient, buildNoteOptions, type Conversion } from './conversion';

function addIngredientByPercent(recipe: Dough, name: string, bakersPct: number): RecipeUpdate {
  const { totalFlourGrams } = calculateFormula(recipe.ingredients);
  if (totalFlourGrams === 0) return { refusal: t('recipes.formula.noFlour') };
  return addCatalogIngredient(recipe, name, roundGrams((totalFlourGrams * bakersPct) / 100));
}

export function buildPercentConversion(
  formatter: Formatter,
  { grams, flourGrams = 0, ingredientName: name }: ConversionInputs['percent'],
): Conversion {
  if (grams === undefined) return INCOMPLETE_CALCULATION;
  const bakersPct = calculateBakersPct(grams, flourGrams);
  if (bakersPct === undefined) return NO_FLOUR_CALCULATION;

  const weight = formatter.formatWeight(grams);
  const flour = formatter.formatWeight(flourGrams);
  const pct = formatter.formatPercent(bakersPct);
  return {
    answer: {
      label: name,
      ...createFigure(formatter, bakersPct, 'percent'),
      detail: t('calculators.conversion.ratio', { weight, flour }),
    },
    saveOptions: {
      ...buildNoteOptions(
        `${weight} ${name}`,
        t('calculators.conversion.percentOfFlour', { pct, flour }),
      ),
      summary: t('calculators.conversion.savePercent', { name, pct }),
      getRecipeUpdate: (recipe) => addIngredientByPercent(recipe, name, bakersPct),
    },
  };
}

export function buildYeastConversion(
  formatter: Formatter,
  { grams, sourceType, targetType }: ConversionInputs['yeast'],
): Conversion {
  if (grams === undefined) return INCOMPLETE_CALCULATION;
  // Not rounded to 0.1 g, which can be half the yeast of a long ferment.
  const targetGrams = calculateEquivalentYeastGrams(grams, sourceType, targetType);
  const name = t(`calculators.conversion.yeastNames.${targetType}`);
  const weight = formatter.formatWeight(targetGrams);
  const source = t(`calculators.conversion.yeastAmounts.${sourceType}`, {
    weight: formatter.formatWeight(grams),
  });

  return {
    answer: {
      label: name,
      ...createFigure(formatter, targetGrams, 'weight'),
      detail: t('calculators.conversion.replaces', { source }),
    },
    saveOptions: {
      ...buildNoteOptions(
        source,
        t(`calculators.conversion.yeastAmounts.${targetType}`, { weight }),
      ),
      summary: t('calculators.conversion.saveIngredient', { name, weight }),
      getRecipeUpdate: (recipe) => addCatalogIngredient(recipe, name, targetGrams),
    },
  };
}
