import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { type BakersPercentInputs, calculateBakersPercent } from '@/lib/calculators/bakersPercent';
import { mergeCalculatedRows } from '@/lib/calculators/formulaRows';
import type { Dough } from '@/lib/calculators/ingredientEdits';
import { calculateFormula } from '@/lib/formula';
import type { Ingredient } from '@/lib/recipe';
import { roundWeight } from '@/lib/roundWeight';

import {
  type Answer,
  type Calculation,
  createFigure,
  INCOMPLETE_CALCULATION,
  NO_FLOUR_CALCULATION,
} from '../shared/calculation';

const FAILED_CALCULATIONS = {
  incomplete: INCOMPLETE_CALCULATION,
  noFlour: NO_FLOUR_CALCULATION,
  noFlourLeft: { prompt: t('editor.errors.noFlourLeft') },
};

export function getRowName(name: string, index: number): string {
  return name.trim() || t('editor.unnamedIngredient', { position: index + 1 });
}

export function getWeightLabel(
  basis: BakersPercentInputs['batchBasis'],
  isAddedFlourBasis: boolean,
): string {
  if (basis === 'dough') return t('calculators.bakersPercent.doughWeight');
  return t(isAddedFlourBasis ? 'calculators.bakersPercent.addedFlour' : 'editor.totalFlour');
}

/** From weights the answer is the hydration; from percentages, the batch weight that was not typed. */
function buildAnswer(
  formatter: Formatter,
  inputs: BakersPercentInputs,
  ingredients: Ingredient[],
  flourGrams: number,
): Answer {
  const { hydrationPct, effectiveHydrationPct = 0, totalGrams } = calculateFormula(ingredients);
  const grams = {
    flour: roundWeight(flourGrams, formatter.units),
    dough: roundWeight(totalGrams, formatter.units),
  };
  const liquid = hydrationPct
    ? { label: t('recipes.hydration'), pct: hydrationPct }
    : { label: t('recipes.liquids'), pct: effectiveHydrationPct };

  if (inputs.entryMode === 'weight') {
    return {
      label: liquid.label,
      ...createFigure(formatter, liquid.pct, 'percent'),
      detail: t('calculators.bakersPercent.weights', {
        flour: formatter.formatWeight(grams.flour),
        dough: formatter.formatWeight(grams.dough),
      }),
    };
  }
  const answerBasis = inputs.batchBasis === 'flour' ? 'dough' : 'flour';
  return {
    label: getWeightLabel(answerBasis, inputs.isAddedFlourBasis),
    ...createFigure(formatter, grams[answerBasis], 'weight'),
    detail: joinDetails(liquid.label, formatter.formatPercent(liquid.pct)),
  };
}

export function buildBakersPercentCalculation(
  formatter: Formatter,
  inputs: BakersPercentInputs,
  loadedRecipe: Dough | undefined,
): Calculation {
  const result = calculateBakersPercent(inputs);
  if (result.error) return FAILED_CALCULATIONS[result.error];

  const namedRows = result.ingredients.map((row, index) => ({
    ...row,
    name: getRowName(row.name, index),
  }));
  function applyRows({ ingredients, stages }: Dough): Dough {
    return {
      ingredients: mergeCalculatedRows(ingredients, namedRows, inputs.knownRowIds),
      stages,
    };
  }

  return {
    answer: buildAnswer(formatter, inputs, result.ingredients, result.flourGrams),
    saveOptions: {
      summary: t('calculators.bakersPercent.saveSummary'),
      newRecipe: applyRows(loadedRecipe ?? { ingredients: [], stages: [] }),
      getRecipeUpdate: applyRows,
      isLimitedToLoadedRecipe: true,
    },
  };
}
