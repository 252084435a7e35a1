import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import type { Dough } from '@/lib/calculators/ingredientEdits';
import {
  getPrefermentRows,
  type PrefermentError,
  type PrefermentSplit,
  type PrefermentTemplate,
  splitPreferment,
} from '@/lib/calculators/preferment';
import {
  PREFERMENT_DURATION_MIN,
  type PrefermentInputs,
  type PrefermentStyle,
} from '@/lib/calculators/prefermentInputs';
import { calculateFormula } from '@/lib/formula';

import {
  type Calculation,
  createFigure,
  INCOMPLETE_CALCULATION,
  type RecipeUpdate,
} from '../shared/calculation';

const ROW_NAMES = { flour: t('editor.roles.flour'), water: t('editor.roles.water') };

function createTemplate(style: PrefermentStyle): PrefermentTemplate {
  return {
    stage: {
      title: t(`calculators.preferment.styles.${style}`),
      instructions: t(`calculators.preferment.instructions.${style}`),
      durationMin: PREFERMENT_DURATION_MIN[style],
    },
    mixStage: {
      title: t('editor.stageKinds.mix'),
      instructions: t('calculators.preferment.mixInstructions'),
    },
    rowNames: ROW_NAMES,
  };
}

function createTypedDough({ flourGrams, waterGrams }: PrefermentInputs): Dough | undefined {
  if (flourGrams === undefined || waterGrams === undefined) return undefined;
  return {
    ingredients: [
      { id: 'flour', name: ROW_NAMES.flour, role: 'flour', grams: flourGrams },
      { id: 'water', name: ROW_NAMES.water, role: 'water', grams: waterGrams },
    ],
    stages: [],
  };
}

function describeError(error: PrefermentError): string {
  return t(
    error === 'noFlour' ? 'recipes.formula.noFlour' : `calculators.preferment.errors.${error}`,
  );
}

function convertToUpdate(split: PrefermentSplit): RecipeUpdate {
  return split.error ? { refusal: describeError(split.error) } : split.dough;
}

export function buildPrefermentCalculation(
  formatter: Formatter,
  inputs: PrefermentInputs,
  loadedRecipe: Dough | undefined,
): Calculation & { split?: PrefermentSplit } {
  const { style, flourPct, hydrationPct } = inputs;
  const dough = loadedRecipe ?? createTypedDough(inputs);
  if (!dough || flourPct === undefined || hydrationPct === undefined) return INCOMPLETE_CALCULATION;

  const target = { flourPct, hydrationPct };
  const template = createTemplate(style);
  const split = splitPreferment(dough, target, template, formatter.units);
  if (split.error) return { prompt: describeError(split.error), split };

  const preferment = calculateFormula(getPrefermentRows(split.dough, split.stage));
  return {
    split,
    answer: {
      label: split.stage.title,
      ...createFigure(formatter, preferment.totalGrams, 'weight'),
      detail: t('recipes.formula.contents', {
        flour: formatter.formatWeight(preferment.totalFlourGrams),
        water: formatter.formatWeight(preferment.totalWaterGrams),
      }),
    },
    saveOptions: {
      summary: t('calculators.preferment.saveSummary', {
        flourPct: formatter.formatPercent(flourPct),
        hydrationPct: formatter.formatPercent(hydrationPct),
      }),
      newRecipe: split.dough,
      getRecipeUpdate: (recipe) =>
        convertToUpdate(splitPreferment(recipe, target, template, formatter.units)),
    },
  };
}
