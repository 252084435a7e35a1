import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { adjustWater, getHydrationRows, type HydrationInputs } from '@/lib/calculators/hydration';
import type { Dough } from '@/lib/calculators/ingredientEdits';
import { calculateFormula } from '@/lib/formula';
import { roundWeight } from '@/lib/roundWeight';

import {
  type Calculation,
  createFigure,
  INCOMPLETE_CALCULATION,
  NO_FLOUR_CALCULATION,
  type RecipeUpdate,
} from '../shared/calculation';

const WATER_NAME = t('editor.roles.water');
const REFUSALS = {
  noFlour: t('recipes.formula.noFlour'),
  excessWater: t('calculators.hydration.excessWater'),
};

function getWaterUpdate(formatter: Formatter, recipe: Dough, targetPct: number): RecipeUpdate {
  const adjustment = adjustWater(recipe, targetPct, WATER_NAME, formatter.units);
  return adjustment.error
    ? { refusal: REFUSALS[adjustment.error] }
    : { ingredients: adjustment.ingredients };
}

function describeAdjustment({ formatWeight }: Formatter, deltaGrams: number, pct: string): string {
  if (deltaGrams === 0) return t('calculators.hydration.onTarget');
  const weight = formatWeight(Math.abs(deltaGrams));
  return t(`calculators.hydration.${deltaGrams > 0 ? 'add' : 'remove'}`, { weight, pct });
}

/** A saved recipe gets the target hydration, or without a target the calculated one. */
export function buildHydrationCalculation(
  formatter: Formatter,
  inputs: HydrationInputs,
): Calculation {
  const rows = getHydrationRows(inputs);
  if (!rows) return inputs.flourGrams === undefined ? NO_FLOUR_CALCULATION : INCOMPLETE_CALCULATION;
  const { hydrationPct, totalFlourGrams, totalWaterGrams } = calculateFormula(rows);
  if (hydrationPct === undefined) return NO_FLOUR_CALCULATION;

  const { targetPct = hydrationPct } = inputs;
  const pct = formatter.formatPercent(targetPct);
  const answer = {
    label: t('recipes.hydration'),
    ...createFigure(formatter, hydrationPct, 'percent'),
    detail: t('calculators.hydration.ratio', {
      water: formatter.formatWeight(roundWeight(totalWaterGrams, formatter.units)),
      flour: formatter.formatWeight(roundWeight(totalFlourGrams, formatter.units)),
    }),
  };
  const saveOptions = {
    summary: t('calculators.hydration.saveSummary', { pct }),
    getRecipeUpdate: (recipe: Dough): RecipeUpdate => getWaterUpdate(formatter, recipe, targetPct),
  };

  const ingredients = rows.map((row) => ({
    ...row,
    id: row.role,
    name: t(`editor.roles.${row.role}`),
  }));
  const adjustment = adjustWater(
    { ingredients, stages: [] },
    targetPct,
    WATER_NAME,
    formatter.units,
  );
  if (adjustment.error) {
    return {
      answer: { ...answer, warning: t('calculators.hydration.unreachable', { pct }) },
      saveOptions,
    };
  }
  const detail =
    inputs.targetPct === undefined
      ? answer.detail
      : describeAdjustment(formatter, adjustment.deltaGrams, pct);
  return {
    answer: { ...answer, detail },
    saveOptions: { ...saveOptions, newRecipe: { ingredients: adjustment.ingredients, stages: [] } },
  };
}
