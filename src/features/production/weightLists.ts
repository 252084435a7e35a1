// The lists of weights that the screens and the PDF both show.
import { formatDurationMin } from '@/i18n/durations';
import type { Formatter } from '@/i18n/formatter';
import { t } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { groupIngredients } from '@/lib/formula';
import { listFinalMixWeights } from '@/lib/production/finalMix';
import type { Dough } from '@/lib/production/production';
import {
  calculateIngredientTotals,
  calculateStarterTotals,
  type IngredientTotal,
  listPrefermentBuilds,
  type PrefermentBuild,
} from '@/lib/production/totals';

import { formatDoughWeight } from './productionText';

export interface WeightList {
  id: string;
  title: string;
  subtitle: string;
  rows: (IngredientTotal & { description?: string })[];
  totalGrams?: number;
}

function createStarterList({ formatPercent }: Formatter, doughs: readonly Dough[]): WeightList {
  return {
    id: 'starters',
    title: t('production.builds.starters'),
    subtitle: t('production.builds.startersHint'),
    rows: calculateStarterTotals(doughs).map(({ name, grams, hydrationPct }) => ({
      name,
      grams,
      description: t('production.builds.hydration', { pct: formatPercent(hydrationPct) }),
    })),
  };
}

function createPrefermentList({
  dough,
  stage,
  ingredients,
  totalGrams,
}: PrefermentBuild): WeightList {
  return {
    id: `${dough.recipeId}.${stage.id}`,
    title: stage.title,
    subtitle: joinDetails(
      t('production.builds.dough', { name: dough.name }),
      stage.durationMin > 0 &&
        t('production.builds.duration', { duration: formatDurationMin(stage.durationMin) }),
    ),
    rows: ingredients,
    totalGrams,
  };
}

/** The starters come first, because a preferment may be built from one. */
export function createBuildLists(formatter: Formatter, doughs: readonly Dough[]): WeightList[] {
  const prefermentLists = listPrefermentBuilds(doughs).map(createPrefermentList);
  return [createStarterList(formatter, doughs), ...prefermentLists].filter(
    ({ rows }) => rows.length > 0,
  );
}

export function createFinalMixList(
  formatter: Formatter,
  { batchRecipe, batchGrams }: Dough,
): WeightList {
  const { doughTempC } = batchRecipe;
  return {
    id: 'finalMix',
    title: t('production.batch.weigh'),
    subtitle: joinDetails(
      t('production.batch.doughWeight', { weight: formatDoughWeight(formatter, batchGrams) }),
      doughTempC !== undefined &&
        t('production.batch.doughTemp', { temp: formatter.formatTemperature(doughTempC) }),
    ),
    rows: listFinalMixWeights(batchRecipe),
  };
}

export function createToppingsList({ batchRecipe }: Dough): WeightList {
  return {
    id: 'toppings',
    title: t('recipes.formula.excluded'),
    subtitle: t('production.batch.toppingsHint'),
    rows: groupIngredients(batchRecipe).excluded,
  };
}

export function createTotalsList(doughs: readonly Dough[]): WeightList {
  return {
    id: 'totals',
    title: t('production.totals.title'),
    subtitle: t('production.totals.hint'),
    rows: calculateIngredientTotals(doughs),
  };
}
